import { View } from "react-native";
import { countToCheck } from "../../../domain/components/review.js";
import { AREA_STATUS_LABELS } from "../../../domain/jobs/areas.js";
import { buildPlan } from "../../../domain/report/plan.js";
import { computeTotals } from "../../../domain/report/totals.js";
import { formatArea } from "../../../domain/units.js";
import { Icon, Pill, PlanView, Row } from "../../components/index.js";
import { useUnitSystem } from "../../state/hooks.js";

const STATUS_PILLS = {
  scanning: { tone: "neutral", icon: "scan" },
  parked: { tone: "primary", icon: "archive" },
  uploading: { tone: "primary", icon: "cloud-upload" },
  uploaded: { tone: "success", icon: "cloud-done" },
  failed: { tone: "danger", icon: "alert-circle" },
};

export function AreaRow({ area, ...props }) {
  const unitSystem = useUnitSystem();
  const toCheckCount = countToCheck([area]);
  const floorArea = formatArea(computeTotals([area]).floor.areaM2, unitSystem);
  return (
    <Row
      title={area.name}
      subtitle={area.scannedAt ? `${floorArea} · ${area.coveragePct}% coverage` : "Not scanned yet"}
      leading={
        <View className="h-16 w-16 items-center justify-center">
          {area.components.length > 0 ? (
            <PlanView plan={buildPlan(area.components)} size={64} />
          ) : (
            <Icon name="scan" size={36} color="muted" />
          )}
        </View>
      }
      {...props}
    >
      <View className="mt-1 flex-row flex-wrap gap-1">
        <Pill label={AREA_STATUS_LABELS[area.status]} {...STATUS_PILLS[area.status]} />
        {area.autosave && <Pill tone="warning" icon="refresh" label="Scan to recover" />}
        {toCheckCount > 0 && <Pill tone="warning" label={`${toCheckCount} to check`} />}
      </View>
    </Row>
  );
}
