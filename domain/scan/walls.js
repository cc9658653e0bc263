import { computeRingsArea, containsPoint, interpolatePoint, isOuterRing, subtractRings } from "../geometry/polygons.js";
import {
  createShape,
  flipShape,
  hasComponentSize,
  isCoplanar,
  measureShape,
  projectBaseline,
  projectFaces,
} from "../geometry/shapes.js";
import { compareStrings } from "../text.js";

// Below the thickness of any real partition, so the two faces of one partition are not merged.
const OVERLAP_TOLERANCE_M = 0.04;
const MIN_OVERLAP_M2 = 0.005;
const FLOOR_PROBE_DISTANCE_M = 0.2;

/** Sorts largest first. The order is independent of input order and of the room's pose. */
export function sortBySize(elements) {
  const areas = new Map(elements.map((element) => [element, measureShape(element.geometry).areaM2]));
  return [...elements].sort(
    (first, second) => areas.get(second) - areas.get(first) || compareStrings(first.sourceId, second.sourceId),
  );
}

/** Returns the part of `geometry` that no larger coplanar shape covers, or null if nothing remains. */
function trimOverlap(geometry, largerShapes) {
  const overlapRings = largerShapes
    .filter((larger) => isCoplanar(geometry, larger, OVERLAP_TOLERANCE_M))
    .flatMap((larger) => projectFaces(larger, geometry.transform));
  if (overlapRings.length === 0) return geometry;
  const remainder = subtractRings(geometry.faces, overlapRings);
  if (computeRingsArea(geometry.faces) - computeRingsArea(remainder) < MIN_OVERLAP_M2) return geometry;
  const faces = remainder.filter(
    (ring) => isOuterRing(ring) && hasComponentSize(createShape(geometry.transform, [ring])),
  );
  return faces.length > 0 ? createShape(geometry.transform, faces) : null;
}

/** Trims coplanar elements so that shared area counts once, and drops those that lie wholly on another. */
export function removeOverlaps(elements) {
  const trimmedShapes = new Map();
  for (const element of sortBySize(elements)) {
    const geometry = trimOverlap(element.geometry, [...trimmedShapes.values()]);
    if (geometry) trimmedShapes.set(element, geometry);
  }
  return elements
    .filter((element) => trimmedShapes.has(element))
    .map((element) => ({ ...element, geometry: trimmedShapes.get(element) }));
}

/** Turns the wall's +Z towards the floor, and sets `isPartition` when there is floor on both sides. */
export function orientWall(wall, floorRings, planTransform) {
  const countFloorHits = (offsetZ) => {
    const [start, end] = projectBaseline(wall.geometry, planTransform, offsetZ);
    return [0.2, 0.5, 0.8].filter((fraction) => containsPoint(floorRings, interpolatePoint(start, end, fraction)))
      .length;
  };
  const frontHitCount = countFloorHits(FLOOR_PROBE_DISTANCE_M);
  const backHitCount = countFloorHits(-FLOOR_PROBE_DISTANCE_M);
  return {
    ...wall,
    geometry: backHitCount > frontHitCount ? flipShape(wall.geometry) : wall.geometry,
    isPartition: Math.min(frontHitCount, backHitCount) >= 2,
  };
}
