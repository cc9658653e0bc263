import { View } from "react-native";
import { mergeClasses } from "../../theme/classNames.js";
import { TONES } from "../../theme/tones.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";

/** An icon in a tinted circle over centred text. */
export function Message({ icon, tone = "primary", title, message, className }) {
  return (
    <View className={mergeClasses("items-center gap-2", className)}>
      {icon && (
        <View
          className={mergeClasses("mb-1 h-14 w-14 items-center justify-center rounded-full", TONES[tone].background)}
        >
          <Icon name={icon} size={28} color={TONES[tone].color} />
        </View>
      )}
      {title && (
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
      )}
      {message && <AppText className="max-w-[420px] text-center text-label text-ink-soft">{message}</AppText>}
    </View>
  );
}

export function EmptyState(props) {
  return <Message className="grow justify-center px-6 py-8" {...props} />;
}
