import { getAssetName } from "../assets/library.js";
import { groupBy, memoizeByIdentity } from "../collections.js";
import { listActiveComponents } from "../components/measure.js";
import { isToCheck } from "../components/review.js";
import { LOW_COVERAGE_PCT } from "../scan/guidance.js";
import { formatCount } from "../text.js";

/**
 * @typedef {object} Warning
 * @property {string} id
 * @property {string} areaId
 * @property {string} code
 * @property {string} message
 * @property {string} [componentId]
 * @property {string} [assetId]
 */

export const WARNING_CODES = ["missing_file", "low_coverage", "tracking_lost", "unconfirmed_low_confidence"];

const isReadable = (area, path) => path !== null && !area.missingPaths.includes(path);

export const hasReadableMesh = (area) => isReadable(area, area.meshObservedPath);

export const hasReadablePhoto = (area, asset) => isReadable(area, asset.ratingPhotoPath);

/** @type {(area: import("../jobs/areas.js").Area) => Warning[]} */
export const listWarnings = memoizeByIdentity((area) => {
  const warnings = [];
  const addWarning = (code, message, subject = {}) => {
    const subjectId = subject.componentId ?? subject.assetId ?? area.id;
    warnings.push({ id: `${subjectId}:${code}`, areaId: area.id, code, message, ...subject });
  };
  if (area.scannedAt === null) return warnings;

  if (!hasReadableMesh(area))
    addWarning("missing_file", "The 3D mesh is missing or damaged. Rescan this area to send it.");
  if (area.coveragePct < LOW_COVERAGE_PCT)
    addWarning("low_coverage", `Low coverage: only ${area.coveragePct}% of this area was scanned.`);
  if (area.hadTrackingLoss) addWarning("tracking_lost", "Tracking was lost during the scan. Check the measurements.");
  for (const asset of area.assets) {
    if (asset.ratingPhotoPath === null || hasReadablePhoto(area, asset)) continue;
    addWarning("missing_file", `${getAssetName(asset)}: the rating-plate photo is lost.`, { assetId: asset.id });
  }
  for (const { id, name, confidenceReason } of listActiveComponents(area.components).filter(isToCheck)) {
    addWarning("unconfirmed_low_confidence", `${name}: ${confidenceReason}.`, { componentId: id });
  }
  return warnings;
});

/**
 * Groups low-confidence warnings by component type, keeping their order. Other warnings stand alone.
 * @returns {{ key: string, message: string, warnings: Warning[] }[]}
 */
export function groupWarnings(warnings, components) {
  const typesById = new Map(components.map(({ id, type }) => [id, type]));
  const groups = groupBy(warnings, (warning) => typesById.get(warning.componentId) ?? warning.id);
  return [...groups].map(([key, members]) => ({
    key,
    message: members.length === 1 ? members[0].message : `${formatCount(members.length, key)} with low confidence`,
    warnings: members,
  }));
}
