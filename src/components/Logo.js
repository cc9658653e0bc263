import { Path, Rect, Svg } from "react-native-svg";
import { LOGO_PATHS } from "../../theme/logo.js";
import { usePalette } from "../utils/usePalette.js";

export function Logo({ size = 80 }) {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={23} fill={palette["primary-fill"]} />
      {LOGO_PATHS.map((path) => (
        <Path key={path.d} {...path} fill="none" stroke={palette["on-fill"]} strokeLinecap="round" />
      ))}
    </Svg>
  );
}
