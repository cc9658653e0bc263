import { sumBy } from "../collections.js";
import {
  computeSignedArea,
  interpolatePoint,
  intersectRings,
  listEdges,
  measureSegment,
} from "../geometry/polygons.js";
import { convertPoints, evaluatePlane, liftRing } from "../geometry/shapes.js";

// All coordinates in this module are in the room's plan frame: z is the height above the floor.

const DEFAULT_HEIGHT_M = 2.4;
const MIN_EDGE_RUN_M = 0.04;
const MIN_SLOPE_RUN_M = 0.3;
const MIN_SLOPE_RISE_M = 0.2;
const PLANE_TOLERANCE_M = 0.15;
const HALF_PLANE_EXTENT_M = 500;
const MIN_FACE_AREA_M2 = 0.01;

export const createLevelPlane = (heightM) => ({ slopeX: 0, slopeY: 0, offset: heightM });

/** Returns the walls' top edges. In a counter-clockwise ring those are the edges that run towards -X. */
export function listTopEdges(walls, planTransform) {
  return walls.flatMap(({ geometry }) =>
    geometry.faces
      .flatMap(listEdges)
      .filter(([start, end]) => start[0] - end[0] > MIN_EDGE_RUN_M)
      .map((edge) => convertPoints(edge, geometry.transform, planTransform)),
  );
}

const getMidpoint = ([start, end]) => interpolatePoint(start, end, 0.5);
const measureHeightAbove = (plane, point) => point[2] - evaluatePlane(plane, point);
const isEdgeOnPlane = (edge, plane) =>
  edge.every((point) => Math.abs(measureHeightAbove(plane, point)) <= PLANE_TOLERANCE_M);

/** Returns the length-weighted median height of the wall tops. */
export function computeWallHeight(topEdges) {
  const sortedEdges = [...topEdges].sort((first, second) => getMidpoint(first)[2] - getMidpoint(second)[2]);
  let remainingM = sumBy(topEdges, measureSegment) / 2;
  for (const edge of sortedEdges) {
    remainingM -= measureSegment(edge);
    if (remainingM < -1e-3) return getMidpoint(edge)[2];
  }
  return DEFAULT_HEIGHT_M;
}

function createSlopedPlane([start, end]) {
  const gradientScale = (end[2] - start[2]) / measureSegment([start, end]) ** 2;
  const slopeX = (end[0] - start[0]) * gradientScale;
  const slopeY = (end[1] - start[1]) * gradientScale;
  return { slopeX, slopeY, offset: start[2] - slopeX * start[0] - slopeY * start[1] };
}

// A local slope, such as the underside of a stair, has more wall above its plane than on it.
function isRoofPlane(plane, topEdges) {
  const edgesOnPlane = topEdges.filter((edge) => isEdgeOnPlane(edge, plane));
  const edgesAbovePlane = topEdges.filter((edge) => measureHeightAbove(plane, getMidpoint(edge)) > PLANE_TOLERANCE_M);
  return sumBy(edgesOnPlane, measureSegment) > sumBy(edgesAbovePlane, measureSegment);
}

function findRoofPlanes(topEdges) {
  const planes = [];
  for (const edge of topEdges) {
    const isSloped = measureSegment(edge) >= MIN_SLOPE_RUN_M && Math.abs(edge[1][2] - edge[0][2]) >= MIN_SLOPE_RISE_M;
    if (!isSloped || planes.some((plane) => isEdgeOnPlane(edge, plane))) continue;
    const plane = createSlopedPlane(edge);
    if (isRoofPlane(plane, topEdges)) planes.push(plane);
  }
  return planes;
}

/** Returns the planes whose lower envelope is the ceiling. */
export function findCeilingPlanes(topEdges) {
  const roofPlanes = findRoofPlanes(topEdges);
  if (roofPlanes.length === 0) return [createLevelPlane(computeWallHeight(topEdges))];
  return [...roofPlanes, createLevelPlane(Math.max(...topEdges.flat().map((point) => point[2])))];
}

/** Clips `rings` to the region in which `plane` is lower than `otherPlane`. */
function clipToLowerRegion(rings, plane, otherPlane) {
  const deltaX = otherPlane.slopeX - plane.slopeX;
  const deltaY = otherPlane.slopeY - plane.slopeY;
  const deltaOffset = otherPlane.offset - plane.offset;
  const gradient = Math.hypot(deltaX, deltaY);
  if (Math.abs(deltaOffset) >= gradient * HALF_PLANE_EXTENT_M) return deltaOffset > 0 ? rings : [];
  const toPlanPoint = (along, across) => [
    (deltaX * along - deltaY * across) / gradient,
    (deltaY * along + deltaX * across) / gradient,
  ];
  const boundary = -deltaOffset / gradient;
  const halfPlane = [
    toPlanPoint(boundary, -HALF_PLANE_EXTENT_M),
    toPlanPoint(HALF_PLANE_EXTENT_M, -HALF_PLANE_EXTENT_M),
    toPlanPoint(HALF_PLANE_EXTENT_M, HALF_PLANE_EXTENT_M),
    toPlanPoint(boundary, HALF_PLANE_EXTENT_M),
  ];
  return intersectRings(rings, [halfPlane]);
}

/** Splits the floor outline into one face per ceiling plane, lifted onto that plane. */
export function buildCeilingFaces(floorRings, planes) {
  if (planes.length === 1) return floorRings.map((ring) => liftRing(ring, planes[0]));
  return planes.flatMap((plane) =>
    planes
      .filter((otherPlane) => otherPlane !== plane)
      .reduce((rings, otherPlane) => clipToLowerRegion(rings, plane, otherPlane), floorRings)
      .filter((ring) => computeSignedArea(ring) >= MIN_FACE_AREA_M2)
      .map((ring) => liftRing(ring, plane)),
  );
}
