import {
  BLOCK_LOAD_CAVEAT,
  computeBlockLoad,
  INDOOR_DESIGN_C,
  PRELIMINARY_BANNER,
} from "../../domain/checks/blockLoad.js";
import { listReadinessItems, UNCOLLECTED_F280_INPUTS } from "../../domain/checks/readiness.js";
import { formatHeatLossFactors, formatTemperature, formatWatts } from "../../domain/units.js";
import { Notice, Pill } from "../components/controls.jsx";
import { Card, Facts, Table } from "../components/layout.jsx";
import { useUnitSystem } from "../units.js";

const READINESS_COLUMNS = [
  { header: "Input", renderCell: (item) => item.label },
  { header: "Note", renderCell: (item) => <span className="text-muted">{item.note}</span> },
  {
    header: "State",
    isNumeric: true,
    renderCell: ({ ready }) => <Pill tone={ready ? "success" : "warning"}>{ready ? "Ready" : "Not ready"}</Pill>,
  },
];

const toTableRows = (items) => items.map((item) => ({ ...item, id: item.key }));

export function ChecksSection({ job, areas }) {
  const unitSystem = useUnitSystem();
  const load = computeBlockLoad(areas, job.designTemperature);
  const lossColumns = [
    { header: "Surface", renderCell: (row) => row.label },
    { header: "Area × U × ΔT", renderCell: (row) => formatHeatLossFactors(row, unitSystem) },
    { header: "Heat loss", isNumeric: true, renderCell: (row) => formatWatts(row.watts) },
  ];
  return (
    <>
      <Notice tone="warning" className="sticky top-2 z-10 font-bold">
        {PRELIMINARY_BANNER}
      </Notice>
      <div className="grid items-start gap-4 lg:grid-cols-2">
        <Card
          title="Block load"
          actions={<span className="text-title font-extrabold">{formatWatts(load.blockLoadW)}</span>}
        >
          <Facts
            entries={[
              ["Connected appliances", formatWatts(load.appliancesW)],
              ["Envelope heat loss", formatWatts(load.envelopeW)],
              [
                "Outdoor design temperature",
                `${formatTemperature(load.outdoorC, unitSystem)} (${load.temperatureSource})`,
              ],
              ["Indoor design temperature", formatTemperature(INDOOR_DESIGN_C, unitSystem)],
            ]}
          />
          <p className="text-muted">{BLOCK_LOAD_CAVEAT}</p>
          <Table
            label="Envelope heat loss"
            columns={lossColumns}
            rows={toTableRows(load.envelopeRows)}
            emptyMessage="No surface is classified as exterior."
          />
          <h3 className="mt-2 text-body font-extrabold">Not in the block load</h3>
          {load.omittedRows.length > 0 && (
            <Table label="Not in the block load" columns={lossColumns} rows={toTableRows(load.omittedRows)} />
          )}
          <p className="text-muted">{load.omittedNotes.join(" · ")}</p>
        </Card>
        <Card title="CSA F280 readiness">
          <Table
            label="Readiness items"
            columns={READINESS_COLUMNS}
            rows={toTableRows(listReadinessItems({ job, areas }))}
          />
          <h3 className="mt-2 text-body font-extrabold">F280 inputs that Sillmark does not collect</h3>
          <ul className="list-disc pl-5 text-muted">
            {UNCOLLECTED_F280_INPUTS.map((input) => (
              <li key={input}>{input}</li>
            ))}
          </ul>
        </Card>
      </div>
    </>
  );
}
