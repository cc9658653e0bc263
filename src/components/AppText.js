import { Text } from "react-native";
import { mergeClasses } from "../../theme/classNames.js";

const VARIANT_CLASSES = {
  title: "text-title font-extrabold text-ink",
  heading: "text-heading font-extrabold text-ink",
  strong: "text-body font-semibold text-ink",
  body: "text-body text-ink",
  label: "text-label font-semibold text-ink-soft",
  secondary: "text-label text-muted",
  caption: "text-caption text-muted",
};

export function AppText({ variant = "body", className, ...props }) {
  return <Text maxFontSizeMultiplier={1.6} className={mergeClasses(VARIANT_CLASSES[variant], className)} {...props} />;
}
