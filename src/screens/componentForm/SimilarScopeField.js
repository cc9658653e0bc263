import { View } from "react-native";
import { listSimilarPatches } from "../../../domain/components/bulk.js";
import { AppText, ChoiceField } from "../../components/index.js";

export function SimilarScopeField({ record, source, value, onChange }) {
  const [areaCount, buildingCount] = ["area", "building"].map(
    (scope) => listSimilarPatches(record, source, scope).length,
  );
  if (buildingCount === 0) return null;
  const options = [
    { value: null, label: "No" },
    { value: "area", label: `This area (${areaCount})` },
    { value: "building", label: `Building (${buildingCount})` },
  ];
  return (
    <View className="gap-1">
      <ChoiceField label="Apply to similar" options={options} value={value} onChange={onChange} />
      <AppText variant="caption">
        Saving also fills their unanswered fields. Sides and measurements are never copied.
      </AppText>
    </View>
  );
}
