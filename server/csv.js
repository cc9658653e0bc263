import { stringify } from "csv-stringify/sync";
import { computeAssetWatts } from "../domain/assets/assets.js";
import { getAssetName } from "../domain/assets/library.js";
import { describeAttributes } from "../domain/components/attributes.js";
import { listActiveComponents } from "../domain/components/measure.js";
import { describeReviewState, getMeasurementSource } from "../domain/components/review.js";
import { roundTo } from "../domain/numbers.js";
import { createAreaCounter } from "../domain/report/totals.js";

// Excel needs the byte order mark to read UTF-8. `escape_formulas` keeps a cell such as "=1+1" as text.
const CSV_OPTIONS = {
  bom: true,
  record_delimiter: "windows",
  quoted_string: true,
  escape_formulas: true,
  cast: { number: (value) => ({ value: String(roundTo(value, 3)), escape_formulas: false }) },
};

function buildCsv(areas, listItems, columns) {
  const rows = areas.flatMap((area) =>
    listItems(area).map((item) => [area.name, area.level, ...Object.values(columns).map((getCell) => getCell(item))]),
  );
  return stringify([["Area", "Level", ...Object.keys(columns)], ...rows], CSV_OPTIONS);
}

const createAnswerColumn = (key) => (component) =>
  describeAttributes(component).find((field) => field.key === key)?.text;

export const buildComponentsCsv = (areas) =>
  buildCsv(areas, (area) => listActiveComponents(area.components), {
    Component: (component) => component.name,
    Type: (component) => component.type,
    "Detected type": (component) => component.detectedType,
    "Width (m)": (component) => component.widthM,
    "Height (m)": (component) => component.heightM,
    "Gross area (m²)": (component) => component.grossAreaM2,
    "Net area (m²)": (component) => component.areaM2,
    "Counted in building total (m²)": createAreaCounter(areas),
    "Width source": (component) => getMeasurementSource(component, "widthM"),
    "Height source": (component) => getMeasurementSource(component, "heightM"),
    "Area source": (component) => getMeasurementSource(component, "areaM2"),
    Side: (component) => component.side,
    Faces: createAnswerColumn("facing"),
    "Above or below": createAnswerColumn("adjacentSpace"),
    Insulation: createAnswerColumn("insulation"),
    "Insulation note": createAnswerColumn("insulationNote"),
    Glazing: createAnswerColumn("glazingLayers"),
    Frame: createAnswerColumn("frame"),
    Coating: createAnswerColumn("lowE"),
    Confidence: (component) => component.confidence,
    Evidence: (component) => component.confidenceReason,
    Review: describeReviewState,
    "Component id": (component) => component.id,
    "Wall id": (component) => component.parentId,
    "Asset id": (component) => component.assetId,
  });

export const buildAssetsCsv = (areas) =>
  buildCsv(areas, (area) => area.assets, {
    Type: getAssetName,
    Quantity: (asset) => asset.quantity,
    Make: (asset) => asset.make,
    Model: (asset) => asset.model,
    "Rating plate": (asset) => asset.ratingPlate,
    "Watts each": (asset) => asset.watts,
    "Total watts": computeAssetWatts,
    "Age (years)": (asset) => asset.ageYears,
    Condition: (asset) => asset.condition,
    "Hours per day": (asset) => asset.hoursPerDay,
    "Asset id": (asset) => asset.id,
  });
