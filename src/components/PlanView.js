import { View } from "react-native";
import { Circle, G, Line, Path, Polygon, Svg } from "react-native-svg";
import { computeBounds } from "../../domain/geometry/polygons.js";
import { usePalette } from "../utils/usePalette.js";

const PADDING = 6;
const SEGMENT_COLORS = { wall: "ink", unseen: "warning-text", window: "window", door: "door", opening: "opening" };

/**
 * @param {import("../../domain/report/plan.js").Plan} props.plan
 * @param {{ point: number[], headingDegrees: number }} [props.marker] The heading is clockwise from the top.
 */
export function PlanView({ plan: { floorRings, segments }, size, marker, label }) {
  const palette = usePalette();
  const points = [
    ...floorRings.flat(),
    ...segments.flatMap((segment) => segment.points),
    ...(marker ? [marker.point] : []),
  ];
  const { minX, minY, maxX, maxY } = computeBounds(points);
  const scale = (size - 2 * PADDING) / Math.max(maxX - minX, maxY - minY, 1);
  const toPixels = ([x, y]) => [size / 2 + (x - (minX + maxX) / 2) * scale, size / 2 - (y - (minY + maxY) / 2) * scale];
  const accessibilityProps = label ? { accessible: true, role: "img", "aria-label": label } : { "aria-hidden": true };

  return (
    <View {...accessibilityProps}>
      <Svg width={size} height={size}>
        {floorRings.map((ring, index) => (
          <Polygon key={index} points={ring.map(toPixels).join(" ")} fill={palette["primary-tint"]} />
        ))}
        {segments.map(({ kind, points: endpoints }, index) => {
          const [[x1, y1], [x2, y2]] = endpoints.map(toPixels);
          const stroke = {
            stroke: palette[SEGMENT_COLORS[kind]],
            strokeWidth: kind === "wall" ? 2 : 3,
            strokeLinecap: kind === "wall" ? "square" : "butt",
          };
          return (
            <Line
              key={index}
              {...{ x1, y1, x2, y2 }}
              {...stroke}
              strokeDasharray={kind === "unseen" ? [4, 3] : undefined}
            />
          );
        })}
        {marker && (
          <G transform={`translate(${toPixels(marker.point).join(" ")}) rotate(${marker.headingDegrees})`}>
            <Path d="M0 0 L-11 -19 A22 22 0 0 1 11 -19 Z" fill={palette.primary} opacity={0.35} />
            <Circle r={5} fill={palette.primary} stroke={palette["on-fill"]} strokeWidth={2} />
          </G>
        )}
      </Svg>
    </View>
  );
}
