import { groupBy, memoizeByIdentity } from "../collections.js";
import { computeRingsArea, intersectRings, subtractRings } from "../geometry/polygons.js";
import { measureShape, projectFaces } from "../geometry/shapes.js";
import { roundTo } from "../numbers.js";
import { resizeShape } from "./resize.js";
import { OBJECT_LABELS, TYPE_LABELS } from "./types.js";

/**
 * A component with its derived values.
 * @typedef {import("./types.js").Component & {
 *   name: string,
 *   shape: import("../geometry/shapes.js").Shape,
 *   cutOutRings: number[][][],
 *   widthM: number,
 *   heightM: number,
 *   grossAreaM2: number,
 *   cutOutAreaM2: number,
 *   areaM2: number,
 *   needsReview: boolean,
 *   hostWall: import("./types.js").Component | undefined,
 *   side: "exterior" | "interior" | null,
 * }} ResolvedComponent
 */

export const REVIEW_CONFIDENCE = 0.5;

/** Sums the cut-outs as far as they lie on the wall. An overlap between two cut-outs is deducted once. */
function measureCutOuts(wall, wallShape, cutOuts) {
  const cutOutRings = [];
  let cutOutAreaM2 = 0;
  for (const cutOut of cutOuts) {
    const shape = resizeShape(cutOut, wall);
    const rings = projectFaces(shape, wallShape.transform);
    const uncountedRings = cutOutRings.length > 0 ? subtractRings(rings, cutOutRings) : rings;
    const typedAreaRatio = cutOut.typed.areaM2 === undefined ? 1 : cutOut.typed.areaM2 / measureShape(shape).areaM2;
    cutOutAreaM2 += computeRingsArea(intersectRings(wallShape.faces, uncountedRings)) * typedAreaRatio;
    cutOutRings.push(...rings);
  }
  return { cutOutRings, cutOutAreaM2: roundTo(Math.max(0, cutOutAreaM2), 6) };
}

function resolveComponent(component, name, hostWall, cutOuts) {
  const shape = resizeShape(component, hostWall);
  const { widthM, heightM, areaM2 } = measureShape(shape);
  const grossAreaM2 = component.typed.areaM2 ?? areaM2;
  const { cutOutRings, cutOutAreaM2 } = measureCutOuts(component, shape, cutOuts);
  return {
    ...component,
    name,
    shape,
    cutOutRings,
    widthM,
    heightM,
    grossAreaM2,
    cutOutAreaM2,
    areaM2: roundTo(Math.max(0, grossAreaM2 - cutOutAreaM2), 6),
    needsReview: component.confidence < REVIEW_CONFIDENCE || component.type !== component.detectedType,
    hostWall,
    side: (hostWall && component.type !== "wall" ? hostWall : component).attributes.side ?? null,
  };
}

const getLabel = (type, category) => (type === "object" && OBJECT_LABELS[category]) || TYPE_LABELS[type];

/** Numbers components by detected type, so that reclassifying one renames no other. */
function listNames(components) {
  const counts = new Map();
  const takeName = (label) => {
    counts.set(label, (counts.get(label) ?? 0) + 1);
    return `${label} ${counts.get(label)}`;
  };
  const detectedNames = components.map(({ detectedType, category }) => takeName(getLabel(detectedType, category)));
  return components.map(({ type, detectedType, category }, index) =>
    type === detectedType ? detectedNames[index] : takeName(getLabel(type, category)),
  );
}

// After an edit, only the edited component, its wall and its cut-outs are recomputed.
const resolutionCache = new WeakMap();

/** @type {(components: import("./types.js").Component[]) => ResolvedComponent[]} */
export const resolveComponents = memoizeByIdentity((components) => {
  const surfaces = components.filter((component) => !component.isExcluded && component.type !== "object");
  const surfacesById = new Map(surfaces.map((surface) => [surface.id, surface]));
  const cutOutsByWallId = groupBy(surfaces, (surface) => surface.parentId);
  const names = listNames(components);

  return components.map((component, index) => {
    const hostWall = surfacesById.get(component.parentId);
    const cutOuts = (surfacesById.has(component.id) && cutOutsByWallId.get(component.id)) || [];
    const inputs = [names[index], hostWall, ...cutOuts];
    const cached = resolutionCache.get(component);
    if (
      cached?.inputs.length === inputs.length &&
      inputs.every((input, inputIndex) => input === cached.inputs[inputIndex])
    ) {
      return cached.resolved;
    }
    const resolved = resolveComponent(component, names[index], hostWall, cutOuts);
    resolutionCache.set(component, { inputs, resolved });
    return resolved;
  });
});

export const listActiveComponents = memoizeByIdentity((components) =>
  resolveComponents(components).filter((component) => !component.isExcluded),
);

export const listAreaComponents = (areas) => areas.flatMap((area) => listActiveComponents(area.components));

/** Finds a component, excluded or not, with the area that holds it. */
export function findComponent(areas, componentId) {
  for (const area of areas) {
    const index = area.components.findIndex((component) => component.id === componentId);
    if (index >= 0) return { area, component: resolveComponents(area.components)[index] };
  }
  return {};
}
