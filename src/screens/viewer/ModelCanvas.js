import { useIsFocused } from "@react-navigation/native";
import { Canvas } from "@react-three/fiber";
import { useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { LABEL_HEIGHT_PX, useProjectedLabels } from "../../../scene/labels.js";
import { ModelScene } from "../../../scene/ModelScene.jsx";
import { mergeClasses } from "../../../theme/classNames.js";
import { TONES } from "../../../theme/tones.js";
import { AppText } from "../../components/index.js";
import { useSession } from "../../state/hooks.js";
import { useAppStateChange } from "../../utils/useAppStateChange.js";
import { createGestureHandlers, createModelGesture } from "./gestures.js";

const LABEL_SLOT_WIDTH = 280;

const styles = StyleSheet.create({
  // fiber's Canvas has a PanResponder of its own, which must not receive touches.
  untouchable: { position: "absolute", width: "100%", height: "100%", overflow: "hidden", pointerEvents: "none" },
  labelSlot: { position: "absolute", width: LABEL_SLOT_WIDTH, alignItems: "center" },
});

function ModelLabels({ labels, rig }) {
  return useProjectedLabels(labels, rig).map(({ id, text, tone, x, y }) => (
    <View key={id} style={[styles.labelSlot, { left: x - LABEL_SLOT_WIDTH / 2, top: y - LABEL_HEIGHT_PX / 2 }]}>
      <View className={mergeClasses("rounded-full px-2 py-0.5", TONES[tone].background)}>
        <AppText variant="caption" allowFontScaling={false} className={mergeClasses("font-bold", TONES[tone].text)}>
          {text}
        </AppText>
      </View>
    </View>
  ));
}

/** expo-gl loses its context in the background and on a covered screen, so the Canvas exists only while it is seen. */
function useIsCanvasVisible() {
  const [isInBackground, setIsInBackground] = useState(false);
  useAppStateChange((appState) => appState !== "inactive" && setIsInBackground(appState === "background"));
  const isAppLocked = useSession((state) => state.isAppLocked);
  return useIsFocused() && !isInBackground && !isAppLocked;
}

export function ModelCanvas({ viewer, labels, isPlan, onTap }) {
  const { rig } = viewer;
  const isVisible = useIsCanvasVisible();
  const handlers = useMemo(() => createGestureHandlers(rig), [rig]);
  const gesture = useMemo(() => createModelGesture(handlers), [handlers]);
  useEffect(() => handlers.setOptions({ isPlan, onTap }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="3D model. The component list opens the same forms."
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onWheel={handlers.handleWheel}
      >
        <View collapsable={false} style={styles.untouchable}>
          {isVisible && (
            <Canvas flat frameloop="demand" camera={rig.camera}>
              <ModelScene viewer={viewer} />
            </Canvas>
          )}
          <ModelLabels labels={labels} rig={rig} />
        </View>
      </View>
    </GestureDetector>
  );
}
