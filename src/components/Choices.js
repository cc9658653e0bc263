import { View } from "react-native";
import { mergeClasses } from "../../theme/classNames.js";
import { SHADOWS } from "../../theme/tokens.js";
import { AppText } from "./AppText.js";
import { Button } from "./Button.js";
import { useLayout } from "./LayoutProvider.js";
import { Touchable } from "./Touchable.js";

const MAX_SEGMENT_COUNT = 3;

/** A white thumb on a grey track. */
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

function ChipGroup({ label, options, value, onChange, disabled }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
      {options.map((option) => (
        <Button
          key={String(option.value)}
          isCompact
          role="radio"
          aria-checked={option.value === value}
          className="min-w-16 max-w-full"
          tone={option.value === value ? "filled" : "neutral"}
          label={option.label}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** A labelled choice. Options that would not fit in one row of segments are wrapping chips. */
export function ChoiceField(props) {
  const Control = props.options.length > MAX_SEGMENT_COUNT ? ChipGroup : SegmentedControl;
  return (
    <View className="gap-1">
      <AppText variant="label">{props.label}</AppText>
      <Control {...props} />
    </View>
  );
}
