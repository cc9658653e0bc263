import { groupAreasByLevel } from "../../domain/jobs/areas.js";
import { computeTotals } from "../../domain/report/totals.js";
import { groupWarnings } from "../../domain/report/warnings.js";
import { formatLevel } from "../../domain/text.js";
import { formatArea } from "../../domain/units.js";
import { Card, Table } from "../components/layout.jsx";
import { useUnitSystem } from "../units.js";

const DOWNLOAD_LABELS = {
  "observed.glb": "Observed GLB",
  "completed.glb": "Completed GLB",
  "components.json": "Components JSON",
  "assets.json": "Assets JSON",
};

function Warnings({ area }) {
  if (area.warnings.length === 0) return <span className="text-muted">None</span>;
  return groupWarnings(area.warnings, area.components).map(({ key, message, warnings }) =>
    warnings.length === 1 ? (
      <p key={key} className="text-warning-text">
        {message}
      </p>
    ) : (
      <details key={key}>
        <summary className="cursor-pointer text-warning-text">{message}</summary>
        {warnings.map((warning) => (
          <p key={warning.id} className="text-caption text-muted">
            {warning.message}
          </p>
        ))}
      </details>
    ),
  );
}

function Downloads({ area }) {
  return (
    <div className="inline-grid grid-cols-[auto_auto] gap-x-4 text-caption">
      {Object.entries(DOWNLOAD_LABELS).map(([fileName, label]) => (
        <a
          key={fileName}
          download
          href={`/coordinator/areas/${area.id}/${fileName}`}
          className="py-1 font-semibold text-primary-text hover:underline"
        >
          {label}
        </a>
      ))}
    </div>
  );
}

export function AreasCard({ areas }) {
  const unitSystem = useUnitSystem();
  const columns = [
    { header: "Level", renderCell: (area) => formatLevel(area.level) },
    { header: "Area", renderCell: (area) => <span className="font-semibold">{area.name}</span> },
    {
      header: "Floor",
      isNumeric: true,
      renderCell: (area) => formatArea(computeTotals([area]).floor.areaM2, unitSystem),
    },
    { header: "Coverage", isNumeric: true, renderCell: (area) => `${area.coveragePct}%` },
    { header: "Warnings", renderCell: (area) => <Warnings area={area} /> },
    { header: "Downloads", isNumeric: true, renderCell: (area) => <Downloads area={area} /> },
  ];
  return (
    <Card title="Areas">
      <Table
        label="Areas by level"
        columns={columns}
        rows={groupAreasByLevel(areas).flatMap(([, levelAreas]) => levelAreas)}
      />
    </Card>
  );
}
