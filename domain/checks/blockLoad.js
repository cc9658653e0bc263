import { sumAssetWatts } from "../assets/assets.js";
import { groupBy, sumBy } from "../collections.js";
import { listAreaComponents } from "../components/measure.js";
import { createAreaCounter } from "../report/totals.js";
import { formatCount } from "../text.js";
import { isExposed, isUnclassified } from "./exposure.js";
import { lookUpUValue } from "./uValues.js";

export const INDOOR_DESIGN_C = 22;
// The median of the listed cities.
const ASSUMED_OUTDOOR_C = -25;

export const PRELIMINARY_BANNER = "Preliminary estimate — not a compliance certificate or engineering sign-off";
export const BLOCK_LOAD_CAVEAT = "This sum is not an equipment size.";

const ENVELOPE_LABELS = { wall: "Exterior walls", window: "Windows", ceiling: "Exposed ceilings" };
const OMITTED_LABELS = { door: "Exterior doors", floor: "Exposed floors" };

/** Rounds to whole watts, so that the displayed rows add up to the displayed total. */
export const computeHeatLossW = (areaM2, uValue, deltaK) => Math.round(areaM2 * uValue * deltaK);

function buildRows(labelsByType, components, getCountedAreaM2, deltaK) {
  return Object.entries(labelsByType).flatMap(([type, label]) => {
    const surfaces = components
      .filter((component) => component.type === type && isExposed(component))
      .map((component) => ({ areaM2: getCountedAreaM2(component), ...lookUpUValue(component) }));
    return [...groupBy(surfaces, ({ uValue, isAssumed }) => `${type}:${uValue}:${isAssumed}`)]
      .map(([key, group]) => {
        const { uValue, isAssumed } = group[0];
        const areaM2 = sumBy(group, (surface) => surface.areaM2);
        return {
          key,
          label,
          count: group.length,
          areaM2,
          uValue,
          isAssumed,
          deltaK,
          watts: computeHeatLossW(areaM2, uValue, deltaK),
        };
      })
      .sort((first, second) => second.watts - first.watts);
  });
}

/** Computes the preliminary block load with every input that it used. */
export function computeBlockLoad(areas, designTemperature) {
  const outdoorC = designTemperature?.outdoorC ?? ASSUMED_OUTDOOR_C;
  const deltaK = INDOOR_DESIGN_C - outdoorC;
  const components = listAreaComponents(areas);
  const getCountedAreaM2 = createAreaCounter(areas);
  const envelopeRows = buildRows(ENVELOPE_LABELS, components, getCountedAreaM2, deltaK);
  const envelopeW = sumBy(envelopeRows, (row) => row.watts);
  const appliancesW = Math.round(sumAssetWatts(areas.flatMap((area) => area.assets)));
  const unclassifiedCount = components.filter(isUnclassified).length;
  const exteriorOpeningCount = components.filter(
    (component) => component.type === "opening" && isExposed(component),
  ).length;
  return {
    blockLoadW: appliancesW + envelopeW,
    appliancesW,
    envelopeW,
    outdoorC,
    temperatureSource: designTemperature ? (designTemperature.city ?? "Typed") : "Assumed",
    envelopeRows,
    omittedRows: buildRows(OMITTED_LABELS, components, getCountedAreaM2, deltaK),
    omittedNotes: [
      "Air leakage and ventilation",
      unclassifiedCount > 0 && formatCount(unclassifiedCount, "unclassified surface"),
      exteriorOpeningCount > 0 && `${formatCount(exteriorOpeningCount, "opening")} in exterior walls`,
    ].filter(Boolean),
  };
}
