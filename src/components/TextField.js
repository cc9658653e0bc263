import { useRef } from "react";
import { useController } from "react-hook-form";
import { TextInput, View } from "react-native";
import { mergeClasses } from "../../theme/classNames.js";
import { FONT_SIZES } from "../../theme/tokens.js";
import { AppText } from "./AppText.js";
import { useFocusReporter } from "./FormScrollView.js";

// The only iOS keyboard with digits, a minus sign, quotes and a slash on its first page.
export const MEASUREMENT_INPUT_PROPS = {
  keyboardType: "numbers-and-punctuation",
  autoCapitalize: "none",
  autoCorrect: false,
  selectTextOnFocus: true,
  returnKeyType: "done",
  inputClassName: "font-bold",
};

export const EMAIL_INPUT_PROPS = {
  inputMode: "email",
  autoComplete: "username",
  autoCapitalize: "none",
  autoCorrect: false,
};

export function TextField({ label, error, hint, className, inputClassName, onBlur, children, ...inputProps }) {
  const containerRef = useRef(null);
  const reportFocus = useFocusReporter();
  return (
    <View ref={containerRef} collapsable={false} className={mergeClasses("gap-1", className)}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        maxFontSizeMultiplier={1.4}

        // A line height would misplace the text in a single-line iOS input.
        style={{ fontSize: FONT_SIZES.body[0] }}
        className={mergeClasses(
          "rounded-control border bg-surface px-3 py-2 text-ink placeholder:text-muted",
          inputProps.multiline ? "min-h-20 align-top" : "min-h-12",
          error ? "border-danger" : "border-field-line",
          inputClassName,
        )}
        onFocus={() => reportFocus(containerRef.current)}
        onBlur={() => {
          reportFocus(null);
          onBlur?.();
        }}
        {...inputProps}
      />
      {error && (
        <AppText role="alert" variant="caption" className="font-semibold text-danger-text">
          {error}
        </AppText>
      )}
      {hint && !error && <AppText variant="caption">{hint}</AppText>}
      {children}
    </View>
  );
}

/** A TextField bound to a react-hook-form field. */
export function FormTextField({ control, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
