import { replaceById, sumBy } from "../collections.js";
import { RuleError } from "../errors.js";
import { editArea, getArea } from "../jobs/areas.js";
import { LIMITS } from "../limits.js";

/**
 * @typedef {object} Asset
 * @property {string} id
 * @property {string} areaId
 * @property {string} assetTypeId
 * @property {number} quantity
 * @property {string} make
 * @property {string} model
 * @property {string} ratingPlate
 * @property {string | null} ratingPhotoPath
 * @property {number} watts
 * @property {number | null} ageYears null when unknown.
 * @property {"good" | "fair" | "poor" | "unknown"} condition
 * @property {number | null} hoursPerDay null when unknown.
 */

export const computeAssetWatts = (asset) => asset.watts * asset.quantity;

export const sumAssetWatts = (assets) => sumBy(assets, computeAssetWatts);

/** Adds or replaces an asset, and links it to the object `componentId` if one is given. */
export function saveAsset(record, asset, componentId) {
  const area = getArea(record, asset.areaId);
  const isNew = !area.assets.some(({ id }) => id === asset.id);
  if (isNew && area.assets.length >= LIMITS.assetsPerArea) {
    throw new RuleError(`An area holds at most ${LIMITS.assetsPerArea} appliances.`);
  }
  return editArea(record, area.id, {
    assets: isNew ? [...area.assets, asset] : replaceById(area.assets, asset.id, () => asset),
    components: componentId
      ? replaceById(area.components, componentId, (component) => ({ ...component, assetId: asset.id }))
      : area.components,
  });
}

export function deleteAsset(record, { id, areaId }) {
  const area = getArea(record, areaId);
  return editArea(record, areaId, {
    assets: area.assets.filter((asset) => asset.id !== id),
    components: area.components.map((component) =>
      component.assetId === id ? { ...component, assetId: null } : component,
    ),
  });
}
