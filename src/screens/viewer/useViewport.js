import { useMemo, useState } from "react";
import { useLayout, useSheetInsets } from "../../components/index.js";

const MARGIN = 16;

/** Measures the space that the floating controls leave free. `viewport` is null until they have been laid out. */
export function useViewport(isSheetOpen) {
  const { width, height } = useLayout();
  const sheetInsets = useSheetInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [controlsHeight, setControlsHeight] = useState(0);
  const { right, bottom } = isSheetOpen ? sheetInsets : { right: 0, bottom: controlsHeight };
  const isMeasured = headerHeight > 0 && (isSheetOpen || controlsHeight > 0);

  const viewport = useMemo(() => {
    const insets = { left: MARGIN, top: headerHeight + MARGIN, right: right + MARGIN, bottom: bottom + MARGIN };
    return isMeasured ? { width, height, insets } : null;
  }, [isMeasured, width, height, headerHeight, right, bottom]);

  // A covered screen can report a height of 0, which must not reset the camera.
  const createMeasurer =
    (setHeight) =>
    ({ nativeEvent: { layout } }) =>
      layout.height > 0 && setHeight(layout.height);
  return {
    viewport,
    rightInset: right,
    measureHeader: createMeasurer(setHeaderHeight),
    measureControls: createMeasurer(setControlsHeight),
  };
}
