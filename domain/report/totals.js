import { groupBy, sumBy } from "../collections.js";
import { listAreaComponents } from "../components/measure.js";
import { COMPONENT_TYPES } from "../components/types.js";
import { computeRingsArea, doBoundsOverlap, intersectRings } from "../geometry/polygons.js";
import { compareStrings, formatCount } from "../text.js";
import { getFootprint } from "./plan.js";

const MAX_FLOOR_STEP_M = 1;

// Stacked rooms share nothing, even if they were given the same level. A ceiling's origin is at its floor's height.
const isSameStorey = (first, second) =>
  Math.abs(first.geometry.transform[13] - second.geometry.transform[13]) < MAX_FLOOR_STEP_M;

function listSharedAreas(surfaces) {
  // The larger surface keeps the shared part, whatever order the areas are listed in.
  const sorted = [...surfaces].sort(
    (first, second) => second.areaM2 - first.areaM2 || compareStrings(first.id, second.id),
  );
  const footprints = sorted.map((surface) => getFootprint(surface.geometry));
  return sorted.flatMap((surface, index) => {
    const { rings, bounds } = footprints[index];
    const largerRings = footprints
      .slice(0, index)
      .filter(
        (footprint, largerIndex) =>
          doBoundsOverlap(footprint.bounds, bounds) && isSameStorey(sorted[largerIndex], surface),
      )
      .flatMap((footprint) => footprint.rings);
    const overlapM2 = largerRings.length > 0 ? computeRingsArea(intersectRings(rings, largerRings)) : 0;
    if (overlapM2 <= 0) return [];
    return [[surface.id, surface.areaM2 * Math.min(1, overlapM2 / computeRingsArea(rings))]];
  });
}

/** Returns a function that gives a component's area, less any floor or ceiling that an aligned area already counts. */
export function createAreaCounter(areas) {
  const alignedGroups = [...groupBy(areas, (area) => `${area.frameId}:${area.level}`).values()];
  const sharedM2ById = new Map(
    alignedGroups
      .filter((group) => group.length > 1)
      .map(listAreaComponents)
      .flatMap((components) =>
        ["floor", "ceiling"].flatMap((type) =>
          listSharedAreas(components.filter((component) => component.type === type)),
        ),
      ),
  );
  return (component) => component.areaM2 - (sharedM2ById.get(component.id) ?? 0);
}

export const TOTAL_LABELS = {
  floor: "Floor",
  wall: "Walls, net",
  window: "Windows",
  door: "Doors",
  ceiling: "Ceiling",
};

export const describeCounts = (totals) =>
  COMPONENT_TYPES.filter((type) => totals[type].count > 0)
    .map((type) => formatCount(totals[type].count, type))
    .join(", ");

/** @returns {Record<string, { count: number, areaM2: number }>} Keyed by component type. */
export function computeTotals(areas) {
  const getCountedAreaM2 = createAreaCounter(areas);
  const componentsByType = groupBy(listAreaComponents(areas), (component) => component.type);
  return Object.fromEntries(
    COMPONENT_TYPES.map((type) => {
      const components = componentsByType.get(type) ?? [];
      return [type, { count: components.length, areaM2: sumBy(components, getCountedAreaM2) }];
    }),
  );
}
