import { Matrix4, Vector3 } from "three";
import { sumBy } from "../collections.js";
import { isInRange, LENGTH_RANGE_M } from "../limits.js";
import { roundTo } from "../numbers.js";
import { computeBounds, isOuterRing, listEdges, orientCounterClockwise } from "./polygons.js";

/**
 * The geometry of one component. Local X is its width, local Y its height, and local +Z faces the room.
 * @typedef {object} Shape
 * @property {number[]} transform Rigid local-to-world matrix, column-major. World Y is up.
 * @property {number[][][]} faces Planar counter-clockwise rings of local [x, y, z]. z is 0 except on sloped ceilings.
 * @property {number} depthM Extent along local Z, centred on z = 0. It is 0 for surfaces.
 */

/** The horizontal frame in which areas are compared: local X is world X, and local Z is up. */
export const WORLD_PLAN = [1, 0, 0, 0, 0, 0, -1, 0, 0, 1, 0, 0, 0, 0, 0, 1];

export const toMatrix = (transform) => new Matrix4().fromArray(transform);

export function transformPoints(points, matrix) {
  const vector = new Vector3();
  return points.map((point) =>
    vector
      .set(point[0], point[1], point[2] ?? 0)
      .applyMatrix4(matrix)
      .toArray(),
  );
}

/** Converts points from the local space of `sourceTransform` to that of `targetTransform`. */
export const convertPoints = (points, sourceTransform, targetTransform) =>
  transformPoints(points, toMatrix(targetTransform).invert().multiply(toMatrix(sourceTransform)));

/** Returns the shape's faces as counter-clockwise rings in the local space of `targetTransform`. */
export const projectFaces = (shape, targetTransform) =>
  shape.faces.map((face) => orientCounterClockwise(convertPoints(face, shape.transform, targetTransform)));

export const getShapeBounds = (shape) => computeBounds(shape.faces.flat());

/** Returns the bottom edge of an upright shape, offset by `offsetZ`, in the local space of `planTransform`. */
export function projectBaseline(shape, planTransform, offsetZ = 0) {
  const { minX, maxX, minY } = getShapeBounds(shape);
  const endpoints = [minX, maxX].map((x) => [x, minY, offsetZ]);
  return convertPoints(endpoints, shape.transform, planTransform);
}

/** Returns the eight local corners of the shape's bounding box. The first four are its bottom ring. */
export function listBoxCorners(shape) {
  const { minX, minY, maxX, maxY } = getShapeBounds(shape);
  const halfDepth = shape.depthM / 2;
  return [minY, maxY].flatMap((y) => [
    [minX, y, -halfDepth],
    [maxX, y, -halfDepth],
    [maxX, y, halfDepth],
    [minX, y, halfDepth],
  ]);
}

export const getShapeNormal = (shape) => new Vector3().fromArray(shape.transform, 8);

export const isUpright = (shape) => Math.abs(shape.transform[9]) < 0.5;

// Newell's method: the result is normal to the face, and its length is the face's area.
function computeAreaVector(face) {
  const sum = new Vector3();
  for (const [start, end] of listEdges(face)) sum.add(new Vector3(...start).cross(new Vector3(...end)));
  return sum.multiplyScalar(0.5);
}

/** Returns the face's plane as the coefficients of z = slopeX * x + slopeY * y + offset. */
export function computeFacePlane(face) {
  const normal = computeAreaVector(face);
  const slopeX = -normal.x / normal.z;
  const slopeY = -normal.y / normal.z;
  const [x, y, z] = face[0];
  return { slopeX, slopeY, offset: z - slopeX * x - slopeY * y };
}

export const evaluatePlane = (plane, [x, y]) => plane.slopeX * x + plane.slopeY * y + plane.offset;

export const liftRing = (ring, plane) => ring.map((point) => [point[0], point[1], evaluatePlane(plane, point)]);

export function measureShape(shape) {
  const { minX, minY, maxX, maxY } = getShapeBounds(shape);
  const areaM2 = sumBy(shape.faces, (face) => computeAreaVector(face).length());
  return { widthM: roundTo(maxX - minX, 6), heightM: roundTo(maxY - minY, 6), areaM2: roundTo(areaM2, 6) };
}

export function hasComponentSize(shape) {
  const { widthM, heightM, areaM2 } = measureShape(shape);
  const meanThicknessM = areaM2 / Math.max(widthM, heightM);
  const isSliver = meanThicknessM < LENGTH_RANGE_M.min / 2;
  return isInRange(widthM, LENGTH_RANGE_M) && isInRange(heightM, LENGTH_RANGE_M) && !isSliver;
}

/** Builds a Shape, rounded to a precision that keeps stored records short. A face without area is dropped. */
export const createShape = (transform, faces, depthM = 0) => ({
  transform: transform.map((value) => roundTo(value, 7)),
  faces: faces
    .map((face) => orientCounterClockwise(face).map(([x, y, z = 0]) => [roundTo(x, 5), roundTo(y, 5), roundTo(z, 5)]))
    .filter(isOuterRing),
  depthM: roundTo(depthM, 5),
});

/** Reverses local +Z without moving the shape. */
export function flipShape(shape) {
  const transform = toMatrix(shape.transform)
    .scale(new Vector3(-1, 1, -1))
    .toArray();
  const faces = shape.faces.map((face) => face.map(([x, y, z]) => [-x, y, -z]));
  return createShape(transform, faces, shape.depthM);
}

const PARALLEL_COSINE = Math.cos((5 * Math.PI) / 180);

/** True when `shape` is parallel to `reference` and all its corners are within `toleranceM` of that plane. */
export function isCoplanar(shape, reference, toleranceM) {
  if (Math.abs(getShapeNormal(shape).dot(getShapeNormal(reference))) < PARALLEL_COSINE) return false;
  const corners = convertPoints(shape.faces.flat(), shape.transform, reference.transform);
  return corners.every((corner) => Math.abs(corner[2]) <= toleranceM);
}
