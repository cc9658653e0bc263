import { View } from "react-native";
import { computeTotals, describeCounts, TOTAL_LABELS } from "../../../domain/report/totals.js";
import { formatArea } from "../../../domain/units.js";
import { AppText } from "../../components/index.js";
import { useUnitSystem } from "../../state/hooks.js";

export function Totals({ areas }) {
  const unitSystem = useUnitSystem();
  const totals = computeTotals(areas);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-y-2">
        {Object.entries(TOTAL_LABELS).map(([type, label]) => (
          <View key={type} accessible className="w-1/3">
            <AppText variant="caption">{label}</AppText>
            <AppText variant="label" className="text-ink">
              {formatArea(totals[type].areaM2, unitSystem)}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption">{describeCounts(totals)}</AppText>
    </View>
  );
}
