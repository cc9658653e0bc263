import { useState } from "react";
import { searchAssetTypes } from "../../../domain/assets/library.js";
import { groupBy } from "../../../domain/collections.js";
import { formatWatts } from "../../../domain/units.js";
import { EmptyState, List, Row, Screen, TextField } from "../../components/index.js";

export function AssetTypePicker({ onSelect, onBack }) {
  const [query, setQuery] = useState("");
  return (
    <Screen
      title="Appliance type"
      onBack={onBack}
      isScrollable={false}
      banners={
        <TextField label="Search" inputMode="search" autoCorrect={false} value={query} onChangeText={setQuery} />
      }
    >
      <List
        sections={[...groupBy(searchAssetTypes(query), (type) => type.category)].map(([title, items]) => ({
          title,
          items,
        }))}
        getKey={(type) => type.id}
        renderItem={({ id, name, defaultWatts }) => (
          <Row
            title={name}
            subtitle={defaultWatts === null ? "You enter the wattage" : `Typically ${formatWatts(defaultWatts)}`}
            onPress={() => onSelect(id)}
          />
        )}
        emptyState={
          <EmptyState icon="search" title="No such type" message="Try another word, or search for “other”." />
        }
      />
    </Screen>
  );
}
