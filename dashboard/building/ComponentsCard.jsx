import { useState } from "react";
import { summarizeAttributes } from "../../domain/components/attributes.js";
import { formatMeasurement } from "../../domain/components/form.js";
import { listAreaComponents } from "../../domain/components/measure.js";
import { Card, Table } from "../components/layout.jsx";
import { Pager } from "../components/Pager.jsx";
import { useUnitSystem } from "../units.js";
import { ReviewPill } from "./ComponentDetails.jsx";
import { CsvButton } from "./CsvButton.jsx";

const PAGE_SIZE = 100;
const MEASUREMENT_HEADERS = { widthM: "Width", heightM: "Height or length", areaM2: "Net area" };

export function ComponentsCard({ job, areas }) {
  const unitSystem = useUnitSystem();
  const [page, setPage] = useState(1);
  const components = listAreaComponents(areas);
  const columns = [
    { header: "Area", renderCell: ({ areaId }) => areas.find((area) => area.id === areaId).name },
    { header: "Component", renderCell: ({ name }) => <span className="font-semibold">{name}</span> },
    ...Object.entries(MEASUREMENT_HEADERS).map(([key, header]) => ({
      header,
      isNumeric: true,
      renderCell: (component) =>
        `${key in component.typed ? "Typed: " : ""}${formatMeasurement(key, component[key], unitSystem)}`,
    })),
    { header: "Description", renderCell: summarizeAttributes },
    { header: "Review", renderCell: (component) => <ReviewPill component={component} /> },
  ];
  return (
    <Card title="Components" actions={<CsvButton job={job} fileName="components.csv" />}>
      <Table
        label="Component list"
        columns={columns}
        rows={components.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)}
        emptyMessage="The scans found no components."
      />
      <Pager page={page} pageCount={Math.ceil(components.length / PAGE_SIZE)} onChange={setPage} />
    </Card>
  );
}
