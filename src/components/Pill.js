import { View } from "react-native";
import { mergeClasses } from "../../theme/classNames.js";
import { TONES } from "../../theme/tones.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";

export function Pill({ label, icon, tone = "neutral", className }) {
  const { background, text, color } = TONES[tone];
  return (
    <View
      className={mergeClasses("shrink flex-row items-center gap-1 rounded-full px-2.5 py-1", background, className)}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="caption" className={mergeClasses("shrink font-semibold", text)}>
        {label}
      </AppText>
    </View>
  );
}
