import { replaceById } from "../collections.js";
import { RuleError } from "../errors.js";
import { editArea } from "../jobs/areas.js";
import { LIMITS } from "../limits.js";
import { formatArea, formatLength } from "../units.js";
import { pickValidAttributes } from "./attributes.js";
import { findHostWall } from "./hostWall.js";
import { findComponent, listActiveComponents } from "./measure.js";
import { placeCutOut } from "./placeCutOut.js";
import { createComponent, isCutOutType } from "./types.js";

const FIT_TOLERANCE = 0.005;
const COMPARATIVE_BY_KEY = { widthM: "wider", heightM: "taller" };

function assertCutOutFits(cutOut, wall, unitSystem) {
  for (const [key, comparative] of Object.entries(COMPARATIVE_BY_KEY)) {
    // A scanned overhang is not the auditor's error; only the part that lies on the wall is deducted.
    const isTyped = cutOut.typed[key] !== undefined || wall.typed[key] !== undefined;
    if (isTyped && cutOut[key] > wall[key] + FIT_TOLERANCE) {
      const describe = (component) => `${component.name} (${formatLength(component[key], unitSystem)})`;
      throw new RuleError(`${describe(cutOut)} would be ${comparative} than ${describe(wall)}.`);
    }
  }
}

/** Throws a RuleError if the wall that `componentId` is, or lies in, is smaller than its cut-outs. */
function assertCutOutsFit(components, componentId, unitSystem) {
  const activeComponents = listActiveComponents(components);
  const findActive = (id) => activeComponents.find((component) => component.id === id);
  const edited = findActive(componentId);
  const wall = edited?.hostWall ? findActive(edited.hostWall.id) : edited;
  if (!wall) return;
  activeComponents
    .filter((component) => component.hostWall?.id === wall.id && component.type !== "object")
    .forEach((cutOut) => assertCutOutFits(cutOut, wall, unitSystem));
  if (wall.cutOutAreaM2 > wall.grossAreaM2 + FIT_TOLERANCE) {
    const [cutOutArea, wallArea] = [wall.cutOutAreaM2, wall.grossAreaM2].map((areaM2) =>
      formatArea(areaM2, unitSystem),
    );
    throw new RuleError(`The cut-outs (${cutOutArea}) would be larger than ${wall.name} (${wallArea}).`);
  }
}

function updateComponent(record, componentId, unitSystem, update) {
  const { area } = findComponent(record.areas, componentId);
  if (!area) throw new RuleError("This component no longer exists.");
  const components = replaceById(area.components, componentId, (component) => update(component, area));
  assertCutOutsFit(components, componentId, unitSystem);
  return editArea(record, area.id, { components });
}

/**
 * Returns `component` as it would be after saving `edit`.
 * @param {import("./form.js").ComponentEdit} edit
 */
function applyEdit(component, area, edit) {
  const others = area.components.filter(
    ({ id, type, isExcluded }) => id !== component.id && !isExcluded && type !== "object",
  );
  let hostWall = others.find(({ id }) => id === component.parentId);
  if (!hostWall && component.detectedType === "object" && isCutOutType(edit.type)) {
    hostWall = findHostWall(
      component.geometry,
      others.filter(({ type }) => type === "wall"),
    );
  }
  const isAssetLinked = edit.type === "object" && area.assets.some((asset) => asset.id === edit.assetId);
  return {
    ...component,
    type: edit.type,
    parentId: hostWall?.id ?? component.parentId,
    typed: edit.typed,
    attributes: pickValidAttributes({ ...edit, hostWall }),
    assetId: isAssetLinked ? edit.assetId : null,
    confirmed: true,
  };
}

/** Returns the resolved component as it would be after saving `edit`, without validating the edit. */
export function previewEdit(area, componentId, edit) {
  const components = replaceById(area.components, componentId, (component) => applyEdit(component, area, edit));
  return findComponent([{ components }], componentId).component;
}

export const saveComponent = (record, componentId, edit, unitSystem) =>
  updateComponent(record, componentId, unitSystem, (component, area) => applyEdit(component, area, edit));

export const setComponentExcluded = (record, componentId, isExcluded, unitSystem) =>
  updateComponent(record, componentId, unitSystem, (component) => ({ ...component, isExcluded }));

export function addCutOut(record, wallId, { id, type, widthM, heightM }, unitSystem) {
  const { area, component: wall } = findComponent(record.areas, wallId);
  if (area.components.length >= LIMITS.componentsPerArea) {
    throw new RuleError(`An area holds at most ${LIMITS.componentsPerArea} components.`);
  }
  const typed = { widthM, heightM };
  assertCutOutFits({ name: `This ${type}`, typed, ...typed }, wall, unitSystem);
  const geometry = placeCutOut(wall, type, widthM, heightM);
  if (!geometry) throw new RuleError(`${wall.name} has no free space that large. Check its other cut-outs first.`);
  const cutOut = createComponent({
    id,
    areaId: area.id,
    parentId: wallId,
    type,
    geometry,
    typed,
    isAdded: true,
    confidence: 1,
    confidenceReason: "Added on site",
  });
  return editArea(record, area.id, { components: [...area.components, cutOut] });
}
