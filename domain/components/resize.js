import { computeBounds } from "../geometry/polygons.js";
import { convertPoints, getShapeBounds, isUpright } from "../geometry/shapes.js";

/** Returns a function that maps a local point of the scanned geometry onto the typed width and height. */
export function createResizer({ type, geometry, typed }) {
  const { minX, minY, maxX, maxY } = getShapeBounds(geometry);
  const scaleX = typed.widthM === undefined ? 1 : typed.widthM / (maxX - minX);
  const scaleY = typed.heightM === undefined ? 1 : typed.heightM / (maxY - minY);
  const anchorX = (minX + maxX) / 2;
  // Walls, doors and objects stand on the floor, so their bottom edge is fixed.
  const anchorY = isUpright(geometry) && type !== "window" ? minY : (minY + maxY) / 2;
  return ([x, y, z]) => [anchorX + (x - anchorX) * scaleX, anchorY + (y - anchorY) * scaleY, z];
}

const computeShift = (min, max, limitMin, limitMax) => Math.max(limitMin - min, Math.min(0, limitMax - max));

// An enlarged window next to a corner grows away from the corner, so that all of it is deducted from the wall.
function shiftOntoWall(shape, wallGeometry) {
  const wall = computeBounds(convertPoints(wallGeometry.faces.flat(), wallGeometry.transform, shape.transform));
  const { minX, minY, maxX, maxY } = getShapeBounds(shape);
  const shiftX = computeShift(minX, maxX, wall.minX, wall.maxX);
  const shiftY = computeShift(minY, maxY, wall.minY, wall.maxY);
  return { ...shape, faces: shape.faces.map((face) => face.map(([x, y, z]) => [x + shiftX, y + shiftY, z])) };
}

/** Returns the component's geometry at its typed width and height. */
export function resizeShape(component, hostWall) {
  const { geometry, typed } = component;
  if (typed.widthM === undefined && typed.heightM === undefined) return geometry;
  const resizePoint = createResizer(component);
  const shape = { ...geometry, faces: geometry.faces.map((face) => face.map(resizePoint)) };
  return hostWall ? shiftOntoWall(shape, resizeShape(hostWall)) : shape;
}
