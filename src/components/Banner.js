import { View } from "react-native";
import { mergeClasses } from "../../theme/classNames.js";
import { TONES } from "../../theme/tones.js";
import { AppText } from "./AppText.js";
import { Button } from "./Button.js";
import { Icon } from "./Icon.js";

const ICONS_BY_TONE = { danger: "alert-circle", warning: "warning", success: "checkmark-circle" };

/** Renders nothing without a `message`. `action` holds the props of an optional button. */
export function Banner({ message, tone = "neutral", icon = ICONS_BY_TONE[tone] ?? "information-circle", action }) {
  if (!message) return null;
  const { background, text, color } = TONES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      className={mergeClasses("flex-row items-center gap-2 rounded-button px-3 py-2", background)}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant="label" className={mergeClasses("flex-1 py-1 font-medium", text)}>
        {message}
      </AppText>
      {action && <Button isCompact tone="surface" {...action} />}
    </View>
  );
}
