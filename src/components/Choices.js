import { View } from "react-native";
import { mergeClasses } from "../../theme/classNames.js";
import { SHADOWS } from "../../theme/tokens.js";
import { AppText } from "./AppText.js";
import { useLayout } from "./LayoutProvider.js";
import { Touchable } from "./Touchable.js";

/** A white thumb on a grey track. Options that do not fit on one line wrap. */
export function SegmentedControl({ label, options, value, onChange, disabled, className }) {
  const heightClass = useLayout().isTablet ? "min-h-[52px]" : "min-h-11";
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses("flex-row flex-wrap rounded-control bg-track", className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className={mergeClasses("min-w-11 max-w-full grow p-0.5", heightClass)}
          >
            <View
              style={isSelected ? { boxShadow: SHADOWS.thumb } : undefined}
              className={mergeClasses("grow justify-center rounded-control px-2.5", isSelected && "bg-thumb")}
            >
              <AppText variant="label" className={mergeClasses("text-center", isSelected ? "text-ink" : "text-muted")}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function ChoiceField(props) {
  return (
    <View className="gap-1">
      <AppText variant="label">{props.label}</AppText>
      <SegmentedControl {...props} />
    </View>
  );
}
