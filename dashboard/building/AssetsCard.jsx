import { computeAssetWatts } from "../../domain/assets/assets.js";
import { getAssetName } from "../../domain/assets/library.js";
import { CONDITION_LABELS } from "../../domain/schemas/assets.js";
import { formatWatts } from "../../domain/units.js";
import { Card, Table } from "../components/layout.jsx";
import { CsvButton } from "./CsvButton.jsx";

function RatingPlate({ asset }) {
  const photoUrl = `/coordinator/areas/${asset.areaId}/photos/${asset.id}`;
  return (
    <div className="flex items-center gap-3">
      {asset.ratingPhotoPath && (
        <a href={photoUrl} target="_blank" rel="noreferrer" className="shrink-0">
          <img
            src={photoUrl}
            loading="lazy"
            alt={`Rating plate of ${getAssetName(asset)}`}
            className="h-16 w-24 rounded-control object-cover"
          />
        </a>
      )}
      <span className="min-w-0 whitespace-pre-wrap text-caption">{asset.ratingPlate}</span>
    </div>
  );
}

export function AssetsCard({ job, areas }) {
  const columns = [
    { header: "Area", renderCell: ({ areaId }) => areas.find((area) => area.id === areaId).name },
    { header: "Type", renderCell: (asset) => <span className="font-semibold">{getAssetName(asset)}</span> },
    { header: "Make and model", renderCell: ({ make, model }) => `${make} ${model}` },
    { header: "Power", isNumeric: true, renderCell: ({ quantity, watts }) => `${quantity} × ${formatWatts(watts)}` },
    { header: "Total", isNumeric: true, renderCell: (asset) => formatWatts(computeAssetWatts(asset)) },
    { header: "Hours per day", isNumeric: true, renderCell: ({ hoursPerDay }) => hoursPerDay ?? "Unknown" },
    { header: "Age in years", isNumeric: true, renderCell: ({ ageYears }) => ageYears ?? "Unknown" },
    { header: "Condition", renderCell: ({ condition }) => CONDITION_LABELS[condition] },
    { header: "Rating plate", renderCell: (asset) => <RatingPlate asset={asset} /> },
  ];
  return (
    <Card title="Appliances" actions={<CsvButton job={job} fileName="assets.csv" />}>
      <Table
        label="Appliance list"
        columns={columns}
        rows={areas.flatMap((area) => area.assets)}
        emptyMessage="No appliances declared."
      />
    </Card>
  );
}
