import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { DevPanel } from "./DevPanel.js";

const FRAME_SIZES = {
  Phone: { width: 390, height: 844 },
  "Small phone": { width: 375, height: 667 },
  Tablet: { width: 820, height: 1180 },
};

const MIN_WORKBENCH_WIDTH = 860;

/** Shows the app in a device frame beside the dev panel. On a narrow window or a touch screen the app fills it. */
export function Workbench({ children }) {
  const [frameName, setFrameName] = useState("Phone");
  const hasPanel = useWindowDimensions().width >= MIN_WORKBENCH_WIDTH && !matchMedia("(pointer: coarse)").matches;
  return (
    <View className={hasPanel ? "flex-1 flex-row items-center justify-center gap-8 bg-stage p-4" : "flex-1"}>
      <View
        className={
          hasPanel ? "max-h-full shrink overflow-hidden rounded-panel outline outline-8 outline-camera" : "flex-1"
        }
        style={hasPanel ? FRAME_SIZES[frameName] : undefined}
      >
        {children}
      </View>
      {hasPanel && (
        <DevPanel frameNames={Object.keys(FRAME_SIZES)} frameName={frameName} onFrameChange={setFrameName} />
      )}
    </View>
  );
}
