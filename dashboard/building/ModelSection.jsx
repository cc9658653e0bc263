import { useMemo, useState, useSyncExternalStore } from "react";
import { findComponent } from "../../domain/components/measure.js";
import { countToCheck } from "../../domain/components/review.js";
import { groupAreasByLevel } from "../../domain/jobs/areas.js";
import { computeTotals, describeCounts, TOTAL_LABELS } from "../../domain/report/totals.js";
import { decodeObservedGlb } from "../../domain/scan/observedGlb.js";
import { formatLevel } from "../../domain/text.js";
import { formatArea } from "../../domain/units.js";
import { listAreaLabels, listDimensionLabels } from "../../scene/labels.js";
import { listLegendEntries } from "../../scene/legend.js";
import { useModelViewer } from "../../scene/useModelViewer.js";
import {
  APPEARANCE_OPTIONS,
  DEFAULT_VIEW,
  describeObservedArea,
  MESH_OPTIONS,
  MESH_UNAVAILABLE_NOTICE,
  PROJECTION_OPTIONS,
} from "../../scene/views.js";
import { PALETTES } from "../../theme/tokens.js";
import { http } from "../api.js";
import { Button, Notice, SegmentedControl } from "../components/controls.jsx";
import { INPUT_CLASSES } from "../components/Form.jsx";
import { Card, Facts } from "../components/layout.jsx";
import { useUnitSystem } from "../units.js";
import { ComponentDetails } from "./ComponentDetails.jsx";
import { ModelCanvas } from "./ModelCanvas.jsx";

const darkModeQuery = matchMedia("(prefers-color-scheme: dark)");

function subscribeToDarkMode(listener) {
  darkModeQuery.addEventListener("change", listener);
  return () => darkModeQuery.removeEventListener("change", listener);
}

async function fetchObservedMesh(areaId) {
  const { data } = await http.get(`/coordinator/areas/${areaId}/observed.glb`, {
    responseType: "arraybuffer",
    timeout: 0,
  });
  return decodeObservedGlb(new Uint8Array(data));
}

/** `scope` is "", a level number as text, or an area id. */
function ScopeSelect({ areas, scope, onChange }) {
  return (
    <select
      aria-label="Show"
      className={`${INPUT_CLASSES} max-w-48`}
      value={scope}
      onChange={(event) => onChange(event.target.value)}
    >
      <option value="">Whole building</option>
      {groupAreasByLevel(areas).map(([level, levelAreas]) => (
        <optgroup key={level} label={formatLevel(level)}>
          <option value={level}>{formatLevel(level)}</option>
          {levelAreas.map((area) => (
            <option key={area.id} value={area.id}>
              {area.name}
            </option>
          ))}
        </optgroup>
      ))}
    </select>
  );
}

function Legend({ entries }) {
  return (
    <ul
      aria-label="Legend"
      className="pointer-events-none absolute bottom-3 left-4 flex flex-wrap gap-x-3 text-caption text-ink-soft"
    >
      {entries.map(({ label, color }) => (
        <li key={label} className="flex items-center gap-1">
          <span
            className={`h-3 w-3 rounded-full border-field-line ${color ? "border" : "border-4 border-dotted"}`}
            style={{ backgroundColor: color }}
          />
          {label}
        </li>
      ))}
    </ul>
  );
}

function TotalsCard({ areas }) {
  const unitSystem = useUnitSystem();
  const totals = computeTotals(areas);
  return (
    <Card title="Totals" className="grow">
      <Facts
        entries={Object.entries(TOTAL_LABELS).map(([type, label]) => [
          label,
          formatArea(totals[type].areaM2, unitSystem),
        ])}
      />
      <p className="text-muted">{describeCounts(totals)}</p>
      <Notice tone="primary" className="mt-auto">
        Click a wall, window or object in the model to see its data.
      </Notice>
    </Card>
  );
}

export function ModelSection({ areas: allAreas }) {
  const unitSystem = useUnitSystem();
  const palette = useSyncExternalStore(subscribeToDarkMode, () =>
    darkModeQuery.matches ? PALETTES.dark : PALETTES.light,
  );
  const [scope, setScope] = useState("");
  const [view, setView] = useState(DEFAULT_VIEW);
  const [selection, setSelection] = useState(null);
  const [viewport, setViewport] = useState(null);
  const areas = useMemo(
    () => allAreas.filter((area) => ["", area.id, String(area.level)].includes(scope)),
    [allAreas, scope],
  );
  const isSingleArea = areas.length === 1;
  const viewer = useModelViewer({ areas, view, selection, viewport, palette, loadMesh: fetchObservedMesh });
  const labels = [
    ...listDimensionLabels(viewer.selectedPart, unitSystem),
    ...(isSingleArea ? [] : listAreaLabels(viewer.placedAreas)),
  ];
  const bindView = (key) => ({ value: view[key], onChange: (value) => setView({ ...view, [key]: value }) });

  function changeScope(nextScope) {
    setScope(nextScope);
    setSelection(null);
  }

  function selectAt(x, y) {
    const component = viewer.pickComponent(x, y);
    setSelection(component ? { componentId: component.id } : null);
  }

  return (
    <div className="grid gap-4 lg:grid-cols-[1fr_20rem]">
      <Card className="p-3">
        <div className="flex flex-wrap items-center gap-2">
          <ScopeSelect areas={allAreas} scope={scope} onChange={changeScope} />
          <SegmentedControl label="Appearance" options={APPEARANCE_OPTIONS} {...bindView("appearance")} />
          <SegmentedControl label="Mesh" options={MESH_OPTIONS} {...bindView("mesh")} />
          <SegmentedControl label="Projection" options={PROJECTION_OPTIONS} {...bindView("isPlan")} />
        </div>
        {view.mesh === "observed" && !isSingleArea && <Notice>{describeObservedArea(viewer.focusedArea)}</Notice>}
        {viewer.isMeshUnavailable && <Notice tone="warning">{MESH_UNAVAILABLE_NOTICE}</Notice>}
        <div className="relative h-[32rem] overflow-hidden rounded-button bg-stage">
          <ModelCanvas
            viewer={viewer}
            labels={labels}
            isPlan={view.isPlan}
            onViewportChange={setViewport}
            onClick={selectAt}
          />
          <Legend entries={listLegendEntries(viewer, view)} />
          <Button className="absolute left-3 top-3 rounded-full" tone="surface" onClick={viewer.fitModel}>
            Fit
          </Button>
          <Button
            className="absolute right-3 top-3 rounded-full"
            tone={view.isReviewFilterOn ? "filled" : "surface"}
            aria-pressed={view.isReviewFilterOn}
            onClick={() => setView({ ...view, isReviewFilterOn: !view.isReviewFilterOn })}
          >
            {`Needs review (${countToCheck(areas)})`}
          </Button>
        </div>
      </Card>
      {selection ? <ComponentDetails {...findComponent(areas, selection.componentId)} /> : <TotalsCard areas={areas} />}
    </div>
  );
}
