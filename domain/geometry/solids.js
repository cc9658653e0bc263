import { ShapeUtils, Vector2 } from "three";
import { listEdges, subtractToPolygons } from "./polygons.js";
import { computeFacePlane, liftRing } from "./shapes.js";

/** @typedef {{ triangles: number[][], edges: number[][] }} Solid Local points, three per triangle and two per edge. */

function triangulatePolygon(outline, holes = []) {
  const toVectors = (ring) => ring.map((point) => new Vector2(point[0], point[1]));
  const points = outline.concat(...holes);
  return ShapeUtils.triangulateShape(toVectors(outline), holes.map(toVectors))
    .flat()
    .map((index) => points[index]);
}

function cutFace(face, cutOutRings) {
  if (cutOutRings.length === 0) return [{ outline: face, holes: [] }];
  const plane = computeFacePlane(face);
  return subtractToPolygons([face], cutOutRings).map(({ outline, holes }) => ({
    outline: liftRing(outline, plane),
    holes: holes.map((hole) => liftRing(hole, plane)),
  }));
}

/**
 * Triangulates `faces` minus `cutOutRings`, extruded along local Z from `backZ` to `frontZ`.
 * @returns {Solid}
 */
export function buildSolid(faces, cutOutRings, backZ, frontZ) {
  const toFront = (point) => [point[0], point[1], point[2] + frontZ];
  const toBack = (point) => [point[0], point[1], point[2] + backZ];
  const triangles = [];
  const edges = [];
  for (const { outline, holes } of faces.flatMap((face) => cutFace(face, cutOutRings))) {
    const cap = triangulatePolygon(outline, holes);
    const boundary = [outline, ...holes].flatMap(listEdges);
    triangles.push(...cap.map(toFront));
    edges.push(...boundary.flat().map(toFront));
    if (backZ === frontZ) continue;
    triangles.push(...cap.map(toBack).reverse());
    for (const [start, end] of boundary) {
      triangles.push(toFront(start), toBack(start), toBack(end), toFront(start), toBack(end), toFront(end));
      edges.push(toBack(start), toBack(end), toFront(start), toBack(start));
    }
  }
  return { triangles, edges };
}
