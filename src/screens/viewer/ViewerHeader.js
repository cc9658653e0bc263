import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { View } from "react-native";
import { AREA_STATUS_LABELS, getReadOnlyReason } from "../../../domain/jobs/areas.js";
import { listWarnings } from "../../../domain/report/warnings.js";
import { formatCount } from "../../../domain/text.js";
import { listLegendEntries } from "../../../scene/legend.js";
import { describeObservedArea, MESH_UNAVAILABLE_NOTICE } from "../../../scene/views.js";
import { AppText, Banner, Icon, StageHeader } from "../../components/index.js";
import { useTask } from "../shared/useTask.js";
import { AreaMenuButton } from "./AreaMenuButton.js";

const UNDO_TIMEOUT_MS = 12_000;

function Legend({ entries }) {
  return (
    <View className="flex-row flex-wrap gap-x-3 px-1" style={{ pointerEvents: "none" }}>
      {entries.map(({ label, color }) => (
        <View key={label} className="flex-row items-center gap-1">
          {color ? (
            <View className="h-3 w-3 rounded-full border border-field-line" style={{ backgroundColor: color }} />
          ) : (
            <Icon name="apps" size={12} color="ink-soft" />
          )}
          <AppText variant="caption" className="text-ink-soft">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function UndoBanner({ bulkChange, onBulkChange }) {
  const { runTask } = useTask();
  useEffect(() => {
    const timer = setTimeout(() => onBulkChange(null), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [bulkChange, onBulkChange]);

  async function undoChange() {
    await bulkChange.undoChanges();
    onBulkChange(null);
  }

  return (
    <Banner
      tone="success"
      message={bulkChange.message}
      action={{ label: "Undo", onPress: () => runTask(undoChange) }}
    />
  );
}

function MeshNotice({ viewer: { isMeshUnavailable, focusedArea, placedAreas }, view }) {
  if (isMeshUnavailable && focusedArea?.scannedAt) return <Banner tone="warning" message={MESH_UNAVAILABLE_NOTICE} />;
  return (
    view.mesh === "observed" &&
    placedAreas.length > 1 && <Banner tone="surface" message={describeObservedArea(focusedArea)} />
  );
}

function AreaNotices({ record, area }) {
  const scanWarnings = listWarnings(area).filter(({ code }) => code === "low_coverage" || code === "tracking_lost");

  return (
    <>
      <Banner icon="lock-closed" tone="surface" message={getReadOnlyReason(record, area)} />
      <Banner tone="warning" message={scanWarnings.map(({ message }) => message).join(" ")} />
    </>
  );
}

export function ViewerHeader({
  record,
  area,
  viewer,
  view,
  isSheetOpen,
  bulkChange,
  onBulkChange,
  rightInset,
  onLayout,
}) {
  const navigation = useNavigation();
  const canEditArea = area && !getReadOnlyReason(record, area);
  return (
    <StageHeader
      title={area?.name ?? record.job.addressLabel}
      subtitle={
        area
          ? `${area.coveragePct}% coverage · ${AREA_STATUS_LABELS[area.status]}`
          : formatCount(viewer.placedAreas.length, "area")
      }
      onBack={navigation.goBack}
      action={canEditArea && !isSheetOpen && <AreaMenuButton area={area} />}
      rightInset={rightInset}
      onLayout={onLayout}
    >
      {bulkChange && <UndoBanner bulkChange={bulkChange} onBulkChange={onBulkChange} />}
      {!isSheetOpen && area && <AreaNotices record={record} area={area} />}
      {!isSheetOpen && <MeshNotice viewer={viewer} view={view} />}
      {!isSheetOpen && !bulkChange && <Legend entries={listLegendEntries(viewer, view)} />}
    </StageHeader>
  );
}
