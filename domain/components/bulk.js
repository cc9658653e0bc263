import { getSuggestedAssetType } from "../assets/library.js";
import { editArea, listEditableAreas } from "../jobs/areas.js";
import { pickValidAttributes } from "./attributes.js";
import { listAreaComponents } from "./measure.js";
import { isToCheck } from "./review.js";
import { isHorizontalType } from "./types.js";

/** @typedef {{ id: string, attributes?: object, confirmed?: boolean }} ComponentPatch */

/** Builds a patch that sets `attributes`, and confirms the component unless it is still to check. */
export const createAnswerPatch = (component, attributes) => ({
  id: component.id,
  attributes: pickValidAttributes({ ...component, attributes }),
  confirmed: !isToCheck(component),
});

/** @param {ComponentPatch[]} patches */
export function applyPatches(record, patches) {
  const patchesById = new Map(patches.map((patch) => [patch.id, patch]));
  const isPatched = (component) => patchesById.has(component.id);
  return record.areas
    .filter((area) => area.components.some(isPatched))
    .reduce((current, area) => {
      const components = area.components.map((component) =>
        isPatched(component) ? { ...component, ...patchesById.get(component.id) } : component,
      );
      return editArea(current, area.id, { components });
    }, record);
}

const indexComponents = (record) =>
  new Map(record.areas.flatMap((area) => area.components).map((component) => [component.id, component]));

/** Reverts the component changes between `before` and `after`, except on components that were edited again since. */
export function revertPatches(record, before, after) {
  const [beforeById, afterById] = [before, after].map(indexComponents);
  const patches = [...indexComponents(record).values()]
    .filter((component) => component === afterById.get(component.id) && component !== beforeById.get(component.id))
    .map((component) => beforeById.get(component.id));
  return applyPatches(record, patches);
}

// Answers that select a different assembly table, so that the remaining answers do not carry over.
const EXPOSURE_KEYS = ["facing", "adjacentSpace"];

function isSimilar(source, target) {
  if (target.id === source.id || target.type !== source.type || target.side !== source.side) return false;
  if (source.type === "object") return target.category === source.category;
  return EXPOSURE_KEYS.every((key) => (target.attributes[key] ?? source.attributes[key]) === source.attributes[key]);
}

/**
 * Lists the patches that fill unanswered fields from `source`. A side or a measurement is never copied.
 * @param {import("./measure.js").ResolvedComponent} source
 * @param {"area" | "building"} scope
 */
export function listSimilarPatches(record, source, scope) {
  if (source.type === "wall" && source.side === null) return [];
  const levelsByAreaId = new Map(record.areas.map((area) => [area.id, area.level]));
  // What lies above or below differs by level, so it is copied within a level only.
  const isLevelCompatible = (target) =>
    !isHorizontalType(source.type) ||
    target.attributes.adjacentSpace !== undefined ||
    levelsByAreaId.get(target.areaId) === levelsByAreaId.get(source.areaId);
  const areas = record.areas.filter((area) => scope === "building" || area.id === source.areaId);

  return listAreaComponents(listEditableAreas(record, areas))
    .filter((target) => isSimilar(source, target) && isLevelCompatible(target))
    .flatMap((target) => {
      const patch = createAnswerPatch(target, { ...source.attributes, ...target.attributes });
      const hasNewAnswer = Object.keys(patch.attributes).some((key) => target.attributes[key] === undefined);
      return hasNewAnswer || patch.confirmed !== target.confirmed ? [patch] : [];
    });
}

/** Lists the patches that confirm every unconfirmed object, split by whether it could be a declared appliance. */
export function listObjectPatches(record, areas) {
  const objects = listAreaComponents(listEditableAreas(record, areas)).filter(
    (component) => component.type === "object" && !component.confirmed,
  );
  const toPatch = ({ id }) => ({ id, confirmed: true });
  return {
    furniture: objects.filter((object) => !getSuggestedAssetType(object.category)).map(toPatch),
    appliances: objects.filter((object) => getSuggestedAssetType(object.category)).map(toPatch),
  };
}
