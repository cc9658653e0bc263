import { MathUtils, Vector3 } from "three";

/**
 * @typedef {object} Pose
 * @property {Vector3} target
 * @property {number} azimuth Radians about +Y; 0 puts the camera on +Z.
 * @property {number} polar Radians from straight above.
 * @property {number} metresPerPixel Scale at the target's depth.
 * @property {number} focalLength In pixels. A long one approximates an orthographic projection.
 * @property {number} centreX Screen position of the target, in pixels.
 * @property {number} centreY
 *
 * @typedef {{ left: number, top: number, width: number, height: number }} ScreenRect
 */

const SCALAR_KEYS = ["azimuth", "polar", "metresPerPixel", "centreX", "centreY"];

export const getDistance = (pose) => pose.metresPerPixel * pose.focalLength;

export function getBasis({ azimuth, polar }) {
  const backward = new Vector3().setFromSphericalCoords(1, polar, azimuth);
  const right = new Vector3(Math.cos(azimuth), 0, -Math.sin(azimuth));
  return { right, up: backward.clone().cross(right), backward };
}

function findMaxDot(points, direction) {
  let max = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const dot = points[index].dot(direction);
    if (dot > max) max = dot;
  }
  return max;
}

/** Returns the closest pose, in the direction of `pose`, at which all `points` project inside `rect`. */
export function fitPose(pose, points, rect) {
  const { right, up, backward } = getBasis(pose);
  const origin = points.reduce((sum, point) => sum.add(point), new Vector3()).divideScalar(points.length);

  // Each point needs |lateral - shift| <= tangent * (distance - depth), which is linear in shift and distance.
  const solveAxis = (axis, sizePx) => {
    const tangent = sizePx / 2 / pose.focalLength;
    const measureExtent = (direction) => findMaxDot(points, direction) - origin.dot(direction);
    const upper = measureExtent(axis.clone().addScaledVector(backward, tangent));
    const lower = -measureExtent(axis.clone().negate().addScaledVector(backward, tangent));
    return { shift: (upper + lower) / 2, distance: (upper - lower) / (2 * tangent) };
  };
  const horizontal = solveAxis(right, rect.width);
  const vertical = solveAxis(up, rect.height);
  return {
    ...pose,
    target: origin.addScaledVector(right, horizontal.shift).addScaledVector(up, vertical.shift),
    metresPerPixel: Math.max(horizontal.distance, vertical.distance) / pose.focalLength,
    centreX: rect.left + rect.width / 2,
    centreY: rect.top + rect.height / 2,
  };
}

export function interpolatePose(from, to, fraction) {
  const shortestTurn = MathUtils.euclideanModulo(to.azimuth - from.azimuth + Math.PI, 2 * Math.PI) - Math.PI;
  const end = { ...to, azimuth: from.azimuth + shortestTurn };
  return {
    ...Object.fromEntries(SCALAR_KEYS.map((key) => [key, MathUtils.lerp(from[key], end[key], fraction)])),
    // Perspective is proportional to the reciprocal of the focal length.
    focalLength: 1 / MathUtils.lerp(1 / from.focalLength, 1 / to.focalLength, fraction),
    target: from.target.clone().lerp(to.target, fraction),
  };
}

export function applyPose(camera, pose, { width, height }) {
  const { up, backward } = getBasis(pose);
  const distance = getDistance(pose);
  camera.position.copy(pose.target).addScaledVector(backward, distance);
  camera.up.copy(up);
  camera.lookAt(pose.target);
  camera.fov = MathUtils.radToDeg(2 * Math.atan(height / 2 / pose.focalLength));
  camera.near = distance / 10;
  camera.far = distance * 2 + 200;
  camera.setViewOffset(width, height, width / 2 - pose.centreX, height / 2 - pose.centreY, width, height);
  camera.updateMatrixWorld();
}
