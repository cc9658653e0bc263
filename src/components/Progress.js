import { View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { usePalette } from "../utils/usePalette.js";
import { AppText } from "./AppText.js";

const RING_SIZE = 76;
const RING_STROKE = 8;

const getProgressProps = (label, percent) => ({
  accessible: true,
  role: "progressbar",
  "aria-label": label,
  "aria-valuemin": 0,
  "aria-valuemax": 100,
  "aria-valuenow": Math.floor(percent),
});

export function ProgressBar({ label, percent, color = "primary" }) {
  return (
    <View className="h-2 overflow-hidden rounded-full bg-track" {...getProgressProps(label, percent)}>
      <View className="h-2 rounded-full" style={{ width: `${percent}%`, backgroundColor: usePalette()[color] }} />
    </View>
  );
}

export function ProgressRing({ label, percent, color }) {
  const palette = usePalette();
  const centre = RING_SIZE / 2;
  const circle = { cx: centre, cy: centre, r: centre - RING_STROKE / 2, fill: "none", strokeWidth: RING_STROKE };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View {...getProgressProps(label, percent)}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...circle} stroke={palette.track} />
        <Circle
          {...circle}
          stroke={palette[color]}
          strokeLinecap="round"
          strokeDasharray={[(circumference * percent) / 100, circumference]}
          transform={`rotate(-90 ${centre} ${centre})`}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <AppText variant="strong" className="font-extrabold" maxFontSizeMultiplier={1.1}>
          {percent}%
        </AppText>
      </View>
    </View>
  );
}
