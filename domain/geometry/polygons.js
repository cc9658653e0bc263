import {
  booleanOpWithPolyTree,
  ClipType,
  difference,
  EndType,
  FillRule,
  inflatePaths,
  intersect,
  JoinType,
  PolyTree64,
  simplifyPaths,
  union,
} from "clipper2-ts";
import { sumBy } from "../collections.js";

/**
 * @typedef {number[]} Point [x, y] or [x, y, z] in metres. This module ignores z.
 * @typedef {Point[]} Ring A closed outline. Counter-clockwise encloses area; clockwise is a hole.
 */

// Clipper operates on integers; one unit is 0.1 mm.
const CLIPPER_SCALE = 10_000;
const SIMPLIFY_TOLERANCE = 20;

const toPaths = (rings) =>
  rings.map((ring) => ring.map(([x, y]) => ({ x: Math.round(x * CLIPPER_SCALE), y: Math.round(y * CLIPPER_SCALE) })));
const toRing = (path) => path.map(({ x, y }) => [x / CLIPPER_SCALE, y / CLIPPER_SCALE]);

export const listEdges = (ring) => ring.map((point, index) => [point, ring[(index + 1) % ring.length]]);

export const computeSignedArea = (ring) =>
  sumBy(listEdges(ring), ([start, end]) => start[0] * end[1] - end[0] * start[1]) / 2;

export const computeRingsArea = (rings) => sumBy(rings, computeSignedArea);

export const isOuterRing = (ring) => computeSignedArea(ring) > 0;

export const orientCounterClockwise = (ring) => (isOuterRing(ring) ? ring : [...ring].reverse());

export const uniteRings = (rings) => union(toPaths(rings), FillRule.NonZero).map(toRing);

export const intersectRings = (subject, clip) =>
  intersect(toPaths(subject), toPaths(clip), FillRule.NonZero).map(toRing);

export const subtractRings = (subject, clip) =>
  difference(toPaths(subject), toPaths(clip), FillRule.NonZero).map(toRing);

/** Subtracts `clip` and groups the result as `{ outline, holes }`, the input that a triangulator needs. */
export function subtractToPolygons(subject, clip) {
  const tree = new PolyTree64();
  booleanOpWithPolyTree(ClipType.Difference, toPaths(subject), toPaths(clip), tree, FillRule.NonZero);
  const listChildren = (node) => Array.from({ length: node.count }, (_, index) => node.child(index));
  return listChildren(tree).map((outer) => ({
    outline: toRing(outer.poly),
    holes: listChildren(outer).map((hole) => toRing(hole.poly)),
  }));
}

function offsetPaths(rings, distanceM, endType) {
  const paths = inflatePaths(toPaths(rings), distanceM * CLIPPER_SCALE, JoinType.Miter, endType, 4);
  return simplifyPaths(paths, SIMPLIFY_TOLERANCE, true).map(toRing);
}

export const offsetRings = (rings, distanceM) => offsetPaths(rings, distanceM, EndType.Polygon);

export const offsetSegments = (segments, distanceM) => offsetPaths(segments, distanceM, EndType.Square);

export function computeBounds(points) {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const point of points) {
    bounds.minX = Math.min(bounds.minX, point[0]);
    bounds.minY = Math.min(bounds.minY, point[1]);
    bounds.maxX = Math.max(bounds.maxX, point[0]);
    bounds.maxY = Math.max(bounds.maxY, point[1]);
  }
  return bounds;
}

export const doBoundsOverlap = (first, second) =>
  first.minX <= second.maxX && second.minX <= first.maxX && first.minY <= second.maxY && second.minY <= first.maxY;

export const createRectangle = (minX, minY, maxX, maxY) => [
  [minX, minY, 0],
  [maxX, minY, 0],
  [maxX, maxY, 0],
  [minX, maxY, 0],
];

export const createCentredRectangle = (width, height) =>
  createRectangle(-width / 2, -height / 2, width / 2, height / 2);

/** Returns the sorted x coordinates at which the ring crosses the horizontal line at `y`. */
export function listCrossings(ring, y) {
  const crossings = [];
  let start = ring[ring.length - 1];
  for (const end of ring) {
    if (start[1] > y !== end[1] > y) {
      crossings.push(start[0] + ((y - start[1]) / (end[1] - start[1])) * (end[0] - start[0]));
    }
    start = end;
  }
  return crossings.sort((first, second) => first - second);
}

export const containsPoint = (rings, [x, y]) =>
  rings.some((ring) => listCrossings(ring, y).filter((crossing) => crossing < x).length % 2 === 1);

export const measureSegment = ([start, end]) => Math.hypot(end[0] - start[0], end[1] - start[1]);

export const interpolatePoint = (start, end, fraction) =>
  start.map((coordinate, axis) => coordinate + (end[axis] - coordinate) * fraction);
