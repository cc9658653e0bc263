import { useNavigation } from "@react-navigation/native";
import { ScrollView, View } from "react-native";
import { countToCheck, findNextToCheck } from "../../../domain/components/review.js";
import { canParkArea, groupAreasByLevel, isAreaEditable, listEditableAreas } from "../../../domain/jobs/areas.js";
import { formatLevel } from "../../../domain/text.js";
import { APPEARANCE_OPTIONS, MESH_OPTIONS, PROJECTION_OPTIONS } from "../../../scene/views.js";
import { Banner, Button, IconButton, Overlay, SegmentedControl, StageFooter } from "../../components/index.js";
import { useActions } from "../../state/hooks.js";
import { playSuccessHaptic } from "../../utils/haptics.js";
import { useTask } from "../shared/useTask.js";
import { createTurningForm } from "./useViewerSheet.js";

function AreaStatusButton({ record, area }) {
  const navigation = useNavigation();
  const { parkArea, reopenArea } = useActions();
  const { runTask, isRunning } = useTask();

  async function parkAndLeave() {
    await parkArea(area.jobId, area.id);
    playSuccessHaptic();
    navigation.goBack();
  }

  if (canParkArea(area))
    return (
      <Button
        className="flex-1"
        icon="archive"
        label="Park area"
        isBusy={isRunning}
        onPress={() => runTask(parkAndLeave)}
      />
    );
  if (area.status === "scanning" || !isAreaEditable(record, area)) return null;
  return (
    <Button
      className="flex-1"
      tone="surface"
      icon="arrow-undo"
      label="Reopen"
      onPress={() => runTask(() => reopenArea(area.jobId, area.id))}
    />
  );
}

function LevelPicker({ record, level, onLevelChange }) {
  const levels = groupAreasByLevel(record.areas.filter((area) => area.scannedAt)).map(([value]) => ({
    value,
    label: formatLevel(value),
  }));
  if (levels.length < 2) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="grow">
      <SegmentedControl
        className="grow flex-nowrap"
        label="Level"
        options={[{ value: null, label: "All" }, ...levels.reverse()]}
        value={level}
        onChange={onLevelChange}
      />
    </ScrollView>
  );
}

function ReviewShortcuts({ areas, isEditable, isFilterOn, onFilterChange, onOpenSuggestions }) {
  const toCheckCount = countToCheck(areas);
  const idleTone = toCheckCount > 0 ? "warning" : "surface";
  return (
    <>
      {isFilterOn && toCheckCount === 0 && <Banner tone="success" message="Nothing here needs review." />}
      <Overlay className="flex-row flex-wrap justify-between gap-2">
        <Button
          isCompact
          role="switch"
          aria-checked={isFilterOn}
          className="rounded-full"
          tone={isFilterOn ? "filled" : idleTone}
          icon={isFilterOn ? "close-circle" : "alert-circle"}
          label={`Needs review (${toCheckCount})`}
          onPress={() => onFilterChange(!isFilterOn)}
        />
        {isEditable && (
          <Button
            isCompact
            className="rounded-full"
            tone="surface"
            icon="sparkles"
            label="Suggestions"
            onPress={onOpenSuggestions}
          />
        )}
      </Overlay>
    </>
  );
}

export function ViewerControls({
  record,
  area,
  areas,
  view,
  level,
  setSheet,
  onViewChange,
  onLevelChange,
  onFit,
  onLayout,
}) {
  const editableAreas = listEditableAreas(record, areas);
  const nextToCheck = findNextToCheck(editableAreas);
  const bindView = (key) => ({ value: view[key], onChange: (value) => onViewChange({ ...view, [key]: value }) });
  return (
    <StageFooter
      onLayout={onLayout}
      accessory={
        <ReviewShortcuts
          areas={areas}
          isEditable={editableAreas.length > 0}
          isFilterOn={view.isReviewFilterOn}
          onFilterChange={bindView("isReviewFilterOn").onChange}
          onOpenSuggestions={() => setSheet({ kind: "suggestions" })}
        />
      }
    >
      <SegmentedControl label="Appearance" options={APPEARANCE_OPTIONS} {...bindView("appearance")} />
      {!area && <LevelPicker record={record} level={level} onLevelChange={onLevelChange} />}
      <View className="flex-row gap-2">
        <SegmentedControl className="flex-1" label="Mesh" options={MESH_OPTIONS} {...bindView("mesh")} />
        <Button isCompact tone="neutral" label="Fit" className="px-4" onPress={onFit} />
        <IconButton
          className="rounded-control"
          icon="list"
          label="Component list"
          onPress={() => setSheet({ kind: "list" })}
        />
      </View>
      {(!area || canParkArea(area) || editableAreas.length > 0) && (
        <View className="flex-row items-center gap-2">
          {!area && (
            <SegmentedControl
              className="flex-1"
              label="Projection"
              options={PROJECTION_OPTIONS}
              {...bindView("isPlan")}
            />
          )}
          {nextToCheck && (
            <Button
              className="flex-1"
              tone={area ? "primary" : "filled"}
              label="Check next"
              onPress={() => setSheet(createTurningForm(nextToCheck.id))}
            />
          )}
          {area && <AreaStatusButton record={record} area={area} />}
        </View>
      )}
    </StageFooter>
  );
}
