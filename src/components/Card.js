import { Children } from "react";
import { View } from "react-native";
import { mergeClasses } from "../../theme/classNames.js";
import { AppText } from "./AppText.js";

export function Card({ className, ...props }) {
  return <View className={mergeClasses("gap-3 rounded-card bg-surface p-4", className)} {...props} />;
}

export function SectionTitle({ title, detail }) {
  return (
    <View className="flex-row items-end justify-between gap-3 px-1">
      <AppText variant="strong" role="heading" className="shrink font-extrabold">
        {title}
      </AppText>
      {detail && <AppText variant="secondary">{detail}</AppText>}
    </View>
  );
}

/** A card of rows with separators, under an optional title. Renders nothing without rows. */
export function RowGroup({ title, detail, children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View className="gap-2">
      {title && <SectionTitle title={title} detail={detail} />}
      <View className="overflow-hidden rounded-card bg-surface">
        {rows.map((row, index) => (
          <View key={row.key} className={index > 0 ? "border-t border-line" : undefined}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}
