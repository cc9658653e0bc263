import { ActivityIndicator } from "react-native";
import { mergeClasses } from "../../theme/classNames.js";
import { TONES } from "../../theme/tones.js";
import { usePalette } from "../utils/usePalette.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { useLayout } from "./LayoutProvider.js";
import { Touchable } from "./Touchable.js";

export function Button({
  label,
  icon,
  tone = "filled",
  isCompact = false,
  isBusy = false,
  disabled = false,
  className,
  ...props
}) {
  const { background, text, color } = TONES[tone];
  const palette = usePalette();
  const heightClass = useLayout().isTablet ? "min-h-[60px]" : "min-h-[52px]";
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || isBusy}
      className={mergeClasses(
        "flex-row items-center justify-center gap-2 py-1",
        isCompact ? "min-h-11 rounded-control px-3" : `${heightClass} rounded-button px-4`,
        background,
        disabled && "opacity-50",
        className,
      )}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <AppText variant={isCompact ? "label" : "strong"} className={mergeClasses("shrink text-center font-bold", text)}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function IconButton({ label, icon, tone = "neutral", className, ...props }) {
  const sizeClass = useLayout().isTablet ? "h-[52px] w-[52px]" : "h-11 w-11";
  return (
    <Touchable
      aria-label={label}
      className={mergeClasses("items-center justify-center rounded-full", sizeClass, TONES[tone].background, className)}
      {...props}
    >
      <Icon name={icon} color={TONES[tone].color} />
    </Touchable>
  );
}
