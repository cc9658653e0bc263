import { Gesture } from "react-native-gesture-handler";

const DRAG_THRESHOLD_PX = 8;

/** Maps touches to camera moves. These are methods because Reanimated compiles inline gesture callbacks as worklets. */
export function createGestureHandlers(rig) {
  let options;
  let hasUsedTwoFingers = false;
  return {
    /** @param {{ isPlan: boolean, onTap: (x: number, y: number) => void }} nextOptions */
    setOptions(nextOptions) {
      options = nextOptions;
    },
    handleDragStart() {
      hasUsedTwoFingers = false;
      rig.beginGesture();
    },
    handleDrag({ changeX, changeY, numberOfPointers }) {
      // Fingers never lift together, so a two-finger pan stays a pan until it ends.
      hasUsedTwoFingers ||= numberOfPointers > 1;
      if (hasUsedTwoFingers || options.isPlan) rig.panBy(changeX, changeY);
      else rig.orbitBy(changeX, changeY);
    },
    handleDragEnd({ velocityX, velocityY }) {
      if (!hasUsedTwoFingers && !options.isPlan) rig.startInertia(velocityX, velocityY);
    },
    handlePinch: ({ scaleChange, focalX, focalY }) => rig.zoomBy(scaleChange, focalX, focalY),
    handleTap: ({ x, y }, isRecognized) => isRecognized && options.onTap(x, y),
    handleWheel: ({ nativeEvent }) => rig.zoomByWheel(nativeEvent),
  };
}

export function createModelGesture(handlers) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD_PX)
    .averageTouches(true)
    .onStart(handlers.handleDragStart)
    .onChange(handlers.handleDrag)
    .onEnd(handlers.handleDragEnd);
  const pinch = Gesture.Pinch().runOnJS(true).onChange(handlers.handlePinch);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD_PX).maxDuration(1000).onEnd(handlers.handleTap);
  return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap);
}
