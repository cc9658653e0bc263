import { Box3, Sphere, Vector3 } from "three";
import { createResizer } from "../domain/components/resize.js";
import { getReviewState } from "../domain/components/review.js";
import { COMPONENT_TYPES } from "../domain/components/types.js";
import { containsPoint, createRectangle } from "../domain/geometry/polygons.js";
import {
  computeFacePlane,
  getShapeBounds,
  getShapeNormal,
  isUpright,
  liftRing,
  listBoxCorners,
  toMatrix,
} from "../domain/geometry/shapes.js";
import { buildSolid } from "../domain/geometry/solids.js";
import { findCut } from "./cutaway.js";

/**
 * A component as it is drawn and picked, in scene coordinates.
 * @typedef {object} Part
 * @property {import("../domain/components/measure.js").ResolvedComponent} component
 * @property {import("three").Matrix4} matrix Maps the component's local space to the scene.
 * @property {Vector3} normal Points into the room.
 * @property {import("three").Plane} cutPlane See findCut.
 * @property {number[] | null} cutSegment
 * @property {Vector3[]} corners
 * @property {Sphere} boundingSphere
 * @property {Record<"solid" | "edges" | "footprint" | "patches" | "badge", Float32Array>} vertices
 */

/** Floats per vertex: the position (3), the cut plane (4), the type index and the review state index. */
export const VERTEX_STRIDE = 9;
export const REVIEW_STATES = ["detected", "toCheck", "confirmed"];

// RoomPlan measures no thickness; these are for display only.
const WALL_THICKNESS_M = 0.07;
const PANEL_THICKNESS_M = 0.03;
const PATCH_OFFSET_M = 0.006;
const BADGE_OFFSET_M = 0.1;

const triangulateQuad = ([first, second, third, fourth]) => [first, second, third, first, third, fourth];

function getDepthRange({ shape, detectedType, isPartition }) {
  if (shape.depthM > 0) return [-shape.depthM / 2, shape.depthM / 2];
  if (detectedType === "wall")
    return isPartition ? [-WALL_THICKNESS_M / 2, WALL_THICKNESS_M / 2] : [-WALL_THICKNESS_M, 0];
  if (!isUpright(shape)) return [-WALL_THICKNESS_M, 0];
  return detectedType === "door" ? [-PANEL_THICKNESS_M / 2, PANEL_THICKNESS_M / 2] : [0, 0];
}

const getBottomY = (shape) => shape.transform[13] + getShapeBounds(shape).minY;

/** Returns the strip on the floor that marks a wall or cut-out in the plan view, and while the wall is culled. */
function buildFootprint({ shape, hostWall, isPartition }) {
  if (shape.depthM > 0 || !isUpright(shape)) return [];
  const { minX, maxX } = getShapeBounds(shape);
  const y = getBottomY(hostWall?.geometry ?? shape) - shape.transform[13] + (hostWall ? 0.03 : 0.015);
  const frontZ = hostWall ? WALL_THICKNESS_M : Number(isPartition) * (WALL_THICKNESS_M / 2);
  const backZ = hostWall ? -WALL_THICKNESS_M - 0.01 : frontZ - WALL_THICKNESS_M;
  return triangulateQuad([
    [minX, y, frontZ],
    [maxX, y, frontZ],
    [maxX, y, backZ],
    [minX, y, backZ],
  ]);
}

function buildPatches(component, [backZ, frontZ]) {
  const { geometry, unobservedPatches, isPartition } = component;
  const resizePoint = createResizer(component);
  const offsets = isPartition ? [frontZ + PATCH_OFFSET_M, backZ - PATCH_OFFSET_M] : [frontZ + PATCH_OFFSET_M];
  return unobservedPatches.flatMap(([minX, minY, maxX, maxY]) => {
    const centre = [(minX + maxX) / 2, (minY + maxY) / 2];
    const face = geometry.faces.find((ring) => containsPoint([ring], centre)) ?? geometry.faces[0];
    const quad = liftRing(createRectangle(minX, minY, maxX, maxY), computeFacePlane(face)).map(resizePoint);
    return offsets.flatMap((offset) => triangulateQuad(quad.map(([x, y, z]) => [x, y, z + offset])));
  });
}

function getBadgePoint({ shape, detectedType }, frontZ) {
  const { minX, minY, maxX, maxY } = getShapeBounds(shape);
  const centreX = (minX + maxX) / 2;
  if (shape.depthM > 0) return [centreX, maxY + BADGE_OFFSET_M, 0];
  // A wall's centre is often inside a window.
  if (detectedType === "wall") return [centreX, maxY - 2 * BADGE_OFFSET_M, frontZ + BADGE_OFFSET_M];
  return [centreX, (minY + maxY) / 2, Math.max(...shape.faces.flat().map((corner) => corner[2])) + BADGE_OFFSET_M / 2];
}

function interleaveVertices(points, matrix, constants) {
  const vertices = new Float32Array(points.length * VERTEX_STRIDE);
  const position = new Vector3();
  for (let index = 0; index < points.length; index++) {
    position
      .fromArray(points[index])
      .applyMatrix4(matrix)
      .toArray(vertices, index * VERTEX_STRIDE);
    vertices.set(constants, index * VERTEX_STRIDE + 3);
  }
  return vertices;
}

function buildPart(component, placement, siblings) {
  const { shape, cutOutRings, hostWall } = component;
  const matrix = toMatrix(shape.transform).premultiply(placement);
  const normal = getShapeNormal((hostWall ?? component).geometry).transformDirection(placement);
  const localCorners = shape.depthM > 0 ? listBoxCorners(shape) : shape.faces.flat();
  const corners = localCorners.map((corner) => new Vector3(...corner).applyMatrix4(matrix));
  const { cutPlane, cutSegment } = findCut(component, placement, corners, siblings);
  const depthRange = getDepthRange(component);
  const { triangles, edges } = buildSolid(shape.faces, cutOutRings, ...depthRange);
  const reviewState = getReviewState(component);
  const constants = Float32Array.of(
    ...cutPlane.normal,
    cutPlane.constant,
    COMPONENT_TYPES.indexOf(component.type),
    REVIEW_STATES.indexOf(reviewState),
  );
  const interleavePoints = (points) => interleaveVertices(points, matrix, constants);
  return {
    component,
    placement,
    matrix,
    normal,
    cutPlane,
    cutSegment,
    corners,
    boundingSphere: new Box3().setFromPoints(corners).expandByScalar(WALL_THICKNESS_M).getBoundingSphere(new Sphere()),
    vertices: {
      solid: interleavePoints(triangles),
      edges: interleavePoints(edges),
      footprint: interleavePoints(buildFootprint(component)),
      patches: interleavePoints(buildPatches(component, depthRange)),
      badge: interleavePoints(reviewState === "detected" ? [] : [getBadgePoint(component, depthRange[1])]),
    },
  };
}

// A component has a different placement in its own area's view, its level's and the building's.
const MAX_CACHED_PLACEMENTS = 3;
const partCache = new WeakMap();

/** @returns {Part} The same object for as long as the component and its placement are unchanged. */
export function getPart(component, placement, siblings) {
  const cachedParts = partCache.get(component) ?? [];
  const cachedPart = cachedParts.find((candidate) => candidate.placement.equals(placement));
  if (cachedPart) return cachedPart;
  const part = buildPart(component, placement, siblings);
  partCache.set(component, [part, ...cachedParts].slice(0, MAX_CACHED_PLACEMENTS));
  return part;
}
