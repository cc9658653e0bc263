const DRAG_THRESHOLD_PX = 4;
const KEY_STEP_PX = 30;

const KEY_ACTIONS = {
  ArrowLeft: (rig) => rig.orbitBy(KEY_STEP_PX, 0),
  ArrowRight: (rig) => rig.orbitBy(-KEY_STEP_PX, 0),
  "+": (rig) => rig.zoomBy(1.2),
  "-": (rig) => rig.zoomBy(1 / 1.2),
};

const measureDistance = (first, second) => Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);

/** Drag orbits; right-drag, shift-drag and two fingers pan; the wheel and a pinch zoom. Returns a detach function. */
export function attachPointerInput(element, rig, { isPlan, onClick }) {
  const listeners = new AbortController();
  const addListener = (type, listener) =>
    element.addEventListener(type, listener, { signal: listeners.signal, passive: false });
  const lastEventsByPointer = new Map();
  let clickStart = null;

  addListener("pointerdown", (event) => {
    element.setPointerCapture(event.pointerId);
    lastEventsByPointer.set(event.pointerId, event);
    clickStart = lastEventsByPointer.size === 1 && event.button === 0 ? event : null;
    rig.beginGesture();
  });

  addListener("pointermove", (event) => {
    const previous = lastEventsByPointer.get(event.pointerId);
    if (!previous || (clickStart && measureDistance(event, clickStart) < DRAG_THRESHOLD_PX)) return;
    clickStart = null;
    lastEventsByPointer.set(event.pointerId, event);
    const other = [...lastEventsByPointer.values()].find((candidate) => candidate !== event);
    const delta = [event.clientX - previous.clientX, event.clientY - previous.clientY].map(
      (px) => px / lastEventsByPointer.size,
    );
    if (other) rig.zoomBy(Math.max(1, measureDistance(event, other)) / Math.max(1, measureDistance(previous, other)));
    if (other || isPlan || event.shiftKey || event.buttons > 1) rig.panBy(...delta);
    else rig.orbitBy(...delta);
  });

  addListener("pointerup", (event) => clickStart && onClick(event.offsetX, event.offsetY));
  addListener("lostpointercapture", (event) => lastEventsByPointer.delete(event.pointerId));
  addListener("contextmenu", (event) => event.preventDefault());
  addListener("keydown", (event) => KEY_ACTIONS[event.key]?.(rig));
  addListener("wheel", (event) => {
    event.preventDefault();
    rig.zoomByWheel(event);
  });

  return () => listeners.abort();
}
