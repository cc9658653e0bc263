import { computeBounds, computeRingsArea, createRectangle, subtractRings } from "../geometry/polygons.js";
import { createShape, getShapeBounds } from "../geometry/shapes.js";

const SILL_HEIGHT_M = 0.9;
const NEIGHBOUR_GAP_M = 0.1;
const MAX_OVERHANG_FRACTION = 0.005;

/**
 * Finds a position for an added cut-out: on the wall, clear of its other cut-outs, and central where possible.
 * The position is for display only and affects no measurement. Returns null if the cut-out fits nowhere.
 */
export function placeCutOut(wall, type, widthM, heightM) {
  const { minX, minY, maxX, maxY } = getShapeBounds(wall.shape);
  const neighbours = wall.cutOutRings.map(computeBounds);
  const listAdjacentLefts = (gapM) => neighbours.flatMap((bounds) => [bounds.maxX + gapM, bounds.minX - gapM - widthM]);
  const lefts = [
    (minX + maxX - widthM) / 2,
    ...listAdjacentLefts(NEIGHBOUR_GAP_M),
    ...listAdjacentLefts(0),
    minX,
    maxX - widthM,
  ];
  const bottoms =
    type === "window" ? [minY + SILL_HEIGHT_M, (minY + maxY - heightM) / 2, maxY - heightM, minY] : [minY];

  const freeRings = subtractRings(wall.shape.faces, wall.cutOutRings);
  const face = bottoms
    .flatMap((bottom) => lefts.map((left) => createRectangle(left, bottom, left + widthM, bottom + heightM)))
    .find(
      (candidate) =>
        computeRingsArea(subtractRings([candidate], freeRings)) <= widthM * heightM * MAX_OVERHANG_FRACTION,
    );
  return face ? createShape(wall.shape.transform, [face]) : null;
}
