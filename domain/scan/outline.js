import { Line3, Vector3 } from "three";
import { sumBy } from "../collections.js";
import {
  containsPoint,
  interpolatePoint,
  isOuterRing,
  listEdges,
  measureSegment,
  offsetRings,
  offsetSegments,
} from "../geometry/polygons.js";

const WALL_DISTANCE_M = 0.1;
const JOINT_RADIUS_M = 0.15;
const SLIVER_RADIUS_M = 0.03;
const MIN_ENCLOSED_FRACTION = 0.9;

export const isOpenOutline = (walledFraction) => walledFraction < 2 / 3;

// A morphological closing: dilate the segments, fill the holes, erode. The extra erosion removes dangling walls.
function encloseSegments(segments) {
  const filledRings = offsetSegments(segments, JOINT_RADIUS_M).filter(isOuterRing);
  const erodedRings = offsetRings(filledRings, -JOINT_RADIUS_M - SLIVER_RADIUS_M);
  return offsetRings(erodedRings, SLIVER_RADIUS_M).filter(isOuterRing);
}

function measureDistanceToSegment([x, y], [start, end]) {
  const point = new Vector3(x, y);
  const line = new Line3(new Vector3(start[0], start[1]), new Vector3(end[0], end[1]));
  return line.closestPointToPoint(point, true, new Vector3()).distanceTo(point);
}

function listFreeEndpoints(segments) {
  return segments.flatMap((segment) =>
    segment.filter((endpoint) =>
      segments.every((other) => other === segment || measureDistanceToSegment(endpoint, other) > WALL_DISTANCE_M),
    ),
  );
}

/** Derives floor rings from wall baselines. Free wall ends are bridged when the walls alone enclose too little. */
export function closeOutline(wallSegments) {
  const rings = encloseSegments(wallSegments);
  const paddedRings = offsetRings(rings, JOINT_RADIUS_M);
  const enclosedSegments = wallSegments.filter(([start, end]) =>
    containsPoint(paddedRings, interpolatePoint(start, end, 0.5)),
  );
  if (sumBy(enclosedSegments, measureSegment) >= MIN_ENCLOSED_FRACTION * sumBy(wallSegments, measureSegment)) {
    return rings;
  }
  const endpoints = listFreeEndpoints(wallSegments);
  const bridges = endpoints.flatMap((start, index) => endpoints.slice(index + 1).map((end) => [start, end]));
  return encloseSegments([...wallSegments, ...bridges]);
}

/** Returns the distances along `edge` between which `wallSegment` is within WALL_DISTANCE_M, or null. */
function findWalledInterval(edge, wallSegment) {
  const [[startX, startY], [endX, endY]] = edge;
  const length = measureSegment(edge);
  const [first, second] = wallSegment.map(([x, y]) => ({
    along: ((x - startX) * (endX - startX) + (y - startY) * (endY - startY)) / length,
    across: ((y - startY) * (endX - startX) - (x - startX) * (endY - startY)) / length,
  }));
  if (Math.min(first.across, second.across) > WALL_DISTANCE_M) return null;
  if (Math.max(first.across, second.across) < -WALL_DISTANCE_M) return null;
  const clipEndpoint = (endpoint, opposite) => {
    const excess = Math.abs(endpoint.across) - WALL_DISTANCE_M;
    if (excess <= 0) return endpoint.along;
    return endpoint.along + ((opposite.along - endpoint.along) * excess) / Math.abs(opposite.across - endpoint.across);
  };
  const distances = [clipEndpoint(first, second), clipEndpoint(second, first)];
  const interval = [Math.max(0, Math.min(...distances)), Math.min(length, Math.max(...distances))];
  return interval[0] <= interval[1] ? interval : null;
}

function listOpenSegments(edge, wallSegments) {
  const length = measureSegment(edge);
  const intervals = wallSegments.map((segment) => findWalledInterval(edge, segment)).filter(Boolean);
  intervals.sort((first, second) => first[0] - second[0]);
  const openSegments = [];
  let walledUntil = 0;
  for (const [from, to] of [...intervals, [length, length]]) {
    if (from - walledUntil > 2 * WALL_DISTANCE_M || intervals.length === 0) {
      openSegments.push([walledUntil, from].map((distance) => interpolatePoint(edge[0], edge[1], distance / length)));
    }
    walledUntil = Math.max(walledUntil, to);
  }
  return openSegments;
}

/** Finds the segments of a floor outline that have no wall, and the fraction of the perimeter that has one. */
export function analyzeOutline(floorRings, wallSegments) {
  const edges = floorRings.flatMap(listEdges).filter((edge) => measureSegment(edge) > 0);
  const openSegments = edges.flatMap((edge) => listOpenSegments(edge, wallSegments));
  const perimeterM = sumBy(edges, measureSegment);
  const walledM = Math.max(0, perimeterM - sumBy(openSegments, measureSegment));
  return { openSegments, walledFraction: perimeterM > 0 ? walledM / perimeterM : 0 };
}
