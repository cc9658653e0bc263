import { FlatList, View } from "react-native";
import { SectionTitle } from "./Card.js";
import { COLUMN_CLASSES } from "./Screen.js";

/**
 * A virtualized list of cards. Sections without items are left out.
 * @param {{ key?: string, title?: string, detail?: string, items: object[] }[]} props.sections
 */
export function List({ sections, getKey, renderItem, header, footer, emptyState, ...props }) {
  const rows = sections
    .filter((section) => section.items.length > 0)
    .flatMap((section) => [
      ...(section.title ? [{ key: `section:${section.key ?? section.title}`, section }] : []),
      ...section.items.map((item) => ({ key: getKey(item), item })),
    ]);
  const renderRow = ({ item: { section, item } }) =>
    section ? (
      <View className="pt-2">
        <SectionTitle title={section.title} detail={section.detail} />
      </View>
    ) : (
      <View className="overflow-hidden rounded-card bg-surface">{renderItem(item)}</View>
    );
  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`${COLUMN_CLASSES} grow gap-2 pb-6`}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      {...props}
    />
  );
}
