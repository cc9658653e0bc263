import { Plane, Vector3 } from "three";
import { memoizeByIdentity } from "../domain/collections.js";
import { computeBounds } from "../domain/geometry/polygons.js";
import { convertPoints, getShapeBounds, isUpright, listBoxCorners, toMatrix } from "../domain/geometry/shapes.js";

/** The observed mesh is removed up to this distance in front of a culled wall. */
export const WALL_CUT_DEPTH_M = 0.18;

const MAX_WALL_GAP_M = 0.2;
const MAX_CABINET_DEPTH_M = 0.75;
const TALL_OBJECT_HEIGHT_M = 1.9;
const NEVER_CULLED = { cutPlane: new Plane(new Vector3(), 1), cutSegment: null };

const isCullableWall = (component) => component.detectedType === "wall" && !component.isPartition;

const listCullableWalls = memoizeByIdentity((components) => components.filter(isCullableWall));

function createWallCut(wall, placement, { minX, maxX }, offsetZ = 0) {
  const matrix = toMatrix(wall.geometry.transform).premultiply(placement);
  const endpoints = [minX, maxX].map((x) => new Vector3(x, 0, offsetZ).applyMatrix4(matrix));
  return {
    cutPlane: new Plane(new Vector3(0, 0, 1)).applyMatrix4(matrix),
    cutSegment: endpoints.flatMap(({ x, z }) => [x, z]),
  };
}

// A bookcase would hide the room once its wall is culled, and a wall-mounted screen would float.
function findObjectCut({ shape, heightM }, placement, siblings) {
  const { 12: x, 14: z } = shape.transform;
  for (const wall of listCullableWalls(siblings)) {
    const { 8: normalX, 10: normalZ, 12: wallX, 14: wallZ } = wall.geometry.transform;
    const distanceM = (x - wallX) * normalX + (z - wallZ) * normalZ;
    if (
      distanceM < -MAX_WALL_GAP_M ||
      distanceM > MAX_CABINET_DEPTH_M ||
      Math.hypot(x - wallX, z - wallZ) > wall.widthM
    )
      continue;
    const corners = convertPoints(listBoxCorners(shape), shape.transform, wall.geometry.transform);
    const [bounds, wallBounds] = [computeBounds(corners), getShapeBounds(wall.geometry)];
    const [backZ, frontZ] = [Math.min, Math.max].map((select) => select(...corners.map((corner) => corner[2])));
    const centreX = (bounds.minX + bounds.maxX) / 2;
    const isAgainstWall = Math.abs(backZ) < MAX_WALL_GAP_M && centreX > wallBounds.minX && centreX < wallBounds.maxX;
    if (isAgainstWall && frontZ < (heightM >= TALL_OBJECT_HEIGHT_M ? MAX_CABINET_DEPTH_M : WALL_CUT_DEPTH_M)) {
      return createWallCut(wall, placement, bounds, frontZ);
    }
  }
  return NEVER_CULLED;
}

/**
 * Decides when a component is culled so that the camera can see into the room.
 * @returns {{ cutPlane: Plane, cutSegment: number[] | null }} The component is culled while the camera is on the
 *   plane's negative side. `cutSegment` is the [x, z, x, z] line along which the observed mesh is removed with it.
 */
export function findCut(component, placement, corners, siblings) {
  const surface = component.hostWall ?? component;
  if (isCullableWall(surface)) return createWallCut(surface, placement, getShapeBounds(surface.geometry));
  if (component.shape.depthM > 0) return findObjectCut(component, placement, siblings);
  if (isUpright(component.shape)) return NEVER_CULLED;
  const normalY = Math.sign(component.shape.transform[9]);
  const lowestY = Math.min(...corners.map((corner) => corner.y));
  return { cutPlane: new Plane(new Vector3(0, normalY, 0), -normalY * lowestY), cutSegment: null };
}

export const isPartCulled = (part, cameraPosition) => part.cutPlane.distanceToPoint(cameraPosition) < 0;
