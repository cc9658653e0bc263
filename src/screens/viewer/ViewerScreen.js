import { useMemo, useState } from "react";
import { View } from "react-native";
import { listSuggestions } from "../../../domain/components/suggestions.js";
import { findArea, listEditableAreas } from "../../../domain/jobs/areas.js";
import { listAreaLabels, listDimensionLabels, listSuggestionLabels } from "../../../scene/labels.js";
import { useModelViewer } from "../../../scene/useModelViewer.js";
import { DEFAULT_VIEW } from "../../../scene/views.js";
import { useActions, useJobRecord, useUnitSystem } from "../../state/hooks.js";
import { playTapHaptic } from "../../utils/haptics.js";
import { usePalette } from "../../utils/usePalette.js";
import { ComponentForm } from "../componentForm/ComponentForm.js";
import { CutOutForm } from "../componentForm/CutOutForm.js";
import { ComponentList } from "./ComponentList.js";
import { ModelCanvas } from "./ModelCanvas.js";
import { SuggestionsSheet } from "./SuggestionsSheet.js";
import { useViewerSheet } from "./useViewerSheet.js";
import { useViewport } from "./useViewport.js";
import { ViewerControls } from "./ViewerControls.js";
import { ViewerHeader } from "./ViewerHeader.js";

const SHEETS = { form: ComponentForm, cutOut: CutOutForm, list: ComponentList, suggestions: SuggestionsSheet };

/** Shows one area, or the whole building when the route has no `areaId`. */
export function ViewerScreen({ route }) {
  const { jobId, areaId, componentId } = route.params;
  const record = useJobRecord(jobId);
  const area = findArea(record, areaId);
  const unitSystem = useUnitSystem();
  const palette = usePalette();
  const { readObservedMesh } = useActions();
  const [view, setView] = useState(DEFAULT_VIEW);
  const [level, setLevel] = useState(null);
  const [bulkChange, setBulkChange] = useState(null);
  const { sheet, ...sheetControls } = useViewerSheet(componentId);
  const { viewport, rightInset, measureHeader, measureControls } = useViewport(sheet !== null);

  const areas = useMemo(
    () =>
      record.areas.filter((candidate) =>
        areaId ? candidate.id === areaId : level === null || candidate.level === level,
      ),
    [record.areas, areaId, level],
  );
  const loadMesh = (id) => readObservedMesh(jobId, findArea(record, id).meshObservedPath);
  const selection = sheet?.componentId ? sheet : null;
  const viewer = useModelViewer({
    areas,
    view,
    selection,
    viewport,
    palette,
    loadMesh,
    fitKey: sheet?.kind === "suggestions",
  });

  // Suggestions are hidden behind a form, so they are not recomputed on each save.
  const hasSelection = selection !== null;
  const suggestions = useMemo(
    () => (hasSelection ? [] : listSuggestions(record, listEditableAreas(record, areas))),
    [record, areas, hasSelection],
  );
  const labels = [
    ...listDimensionLabels(viewer.selectedPart, unitSystem),
    ...(areaId || sheet
      ? listSuggestionLabels(viewer.parts, view.isReviewFilterOn ? [] : suggestions)
      : listAreaLabels(viewer.placedAreas)),
  ];

  function handleTap(x, y) {
    const component = viewer.pickComponent(x, y);
    if (!component || component.id === selection?.componentId) return;
    playTapHaptic();
    sheetControls.requestSheet({ kind: "form", componentId: component.id });
  }

  const shared = { record, areas, suggestions, view, ...sheetControls };
  const OpenSheet = SHEETS[sheet?.kind];
  return (
    <View className="flex-1 bg-stage">
      <ModelCanvas viewer={viewer} labels={labels} isPlan={view.isPlan} onTap={handleTap} />
      <ViewerHeader
        {...shared}
        area={area}
        viewer={viewer}
        isSheetOpen={sheet !== null}
        bulkChange={bulkChange}
        onBulkChange={setBulkChange}
        rightInset={rightInset}
        onLayout={measureHeader}
      />
      {OpenSheet ? (
        <OpenSheet key={sheet.componentId} {...shared} componentId={sheet.componentId} onBulkChange={setBulkChange} />
      ) : (
        <ViewerControls
          {...shared}
          area={area}
          level={level}
          onLevelChange={setLevel}
          onViewChange={setView}
          onFit={viewer.fitModel}
          onLayout={measureControls}
        />
      )}
    </View>
  );
}
