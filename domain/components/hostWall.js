import { findMaxBy } from "../collections.js";
import { computeRingsArea, intersectRings } from "../geometry/polygons.js";
import { isCoplanar, projectFaces } from "../geometry/shapes.js";

const HOST_DISTANCE_M = 0.2;

function measureOverlap(shape, wall) {
  if (!isCoplanar(shape, wall.geometry, HOST_DISTANCE_M + shape.depthM / 2)) return 0;
  return computeRingsArea(intersectRings(wall.geometry.faces, projectFaces(shape, wall.geometry.transform)));
}

/** Finds the wall that most of `shape` lies on. `declaredWall` is kept unless another wall holds more of it. */
export function findHostWall(shape, walls, declaredWall) {
  if (declaredWall && measureOverlap(shape, declaredWall) >= computeRingsArea(shape.faces) / 2) return declaredWall;
  const wall = findMaxBy(walls, (candidate) => measureOverlap(shape, candidate));
  return wall && measureOverlap(shape, wall) > 0 ? wall : declaredWall;
}
