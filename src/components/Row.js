import { View } from "react-native";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

/** A list row. With `onPress` it is a button and ends in `trailingIcon`. `children` go under the text. */
export function Row({
  title,
  subtitle,
  value,
  icon,
  iconColor = "muted",
  leading,
  trailing,
  trailingIcon = "chevron-forward",
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container className="min-h-[52px] flex-row items-center gap-3 px-4 py-3" {...props}>
      {leading}
      {icon && <Icon name={icon} color={iconColor} />}
      <View className="flex-1 gap-0.5">
        <AppText className="font-medium">{title}</AppText>
        {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
        {children}
      </View>
      {value !== undefined && <AppText variant="strong">{value}</AppText>}
      {trailing}
      {props.onPress && trailingIcon && <Icon name={trailingIcon} size={18} color="muted" />}
    </Container>
  );
}

export function CheckRow({ isChecked, onChange, ...props }) {
  return (
    <Row
      role="checkbox"
      aria-checked={isChecked}
      icon={isChecked ? "checkbox" : "square-outline"}
      iconColor={isChecked ? "primary" : "muted"}
      trailingIcon={null}
      onPress={() => onChange(!isChecked)}
      {...props}
    />
  );
}
