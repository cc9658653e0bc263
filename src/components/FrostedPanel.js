import { BlurView } from "expo-blur";
import { StyleSheet, View } from "react-native";
import { mergeClasses } from "../../theme/classNames.js";
import { RADII, SHADOWS } from "../../theme/tokens.js";

/** A floating panel. `isDense` is for panels with body text. `className` styles the content, `style` the frame. */
export function FrostedPanel({ radius = RADII.panel, isDense = false, className, style, children, ...props }) {
  return (
    <View style={{ borderRadius: radius, boxShadow: SHADOWS.panel, ...style }} {...props}>
      <BlurView intensity={45} style={[StyleSheet.absoluteFill, { borderRadius: radius, overflow: "hidden" }]} />
      <View
        style={{ borderRadius: radius }}
        className={mergeClasses(
          "shrink grow overflow-hidden border border-frost-line",
          isDense ? "bg-frost-dense" : "bg-frost",
          className,
        )}
      >
        {children}
      </View>
    </View>
  );
}
