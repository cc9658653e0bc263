import { MathUtils, PerspectiveCamera, Raycaster, Vector2, Vector3 } from "three";
import { applyPose, fitPose, getBasis, getDistance, interpolatePose } from "./cameraPose.js";

const POLAR_RANGE = [0.02, 2.75];
export const ORBIT_RADIANS_PER_PIXEL = 0.008;
export const PERSPECTIVE_DIRECTION = { azimuth: 0.55, polar: 0.92, focalLength: 1300 };
// Steeper, so that one room's walls hide less of the next.
export const LEVEL_DIRECTION = { ...PERSPECTIVE_DIRECTION, azimuth: 0.25, polar: 0.62 };
export const PLAN_DIRECTION = { azimuth: 0, polar: 0, focalLength: 12_000 };

const METRES_PER_PIXEL_RANGE = [0.0004, 1];
const ZOOM_PER_WHEEL_PIXEL = 0.002;
const TRANSITION_SECONDS = 0.35;
const INERTIA_DECAY_PER_SECOND = 7;
const MIN_INERTIA_SPEED = 40;
const MIN_FREE_SIZE = 60;

/** An orbit camera in screen units. Gestures write to it directly, so no React state changes while it moves. */
export function createCameraRig() {
  // `manual` stops fiber from overwriting the projection.
  const camera = Object.assign(new PerspectiveCamera(), { manual: true });
  const listeners = new Set();
  const inertia = new Vector2();
  let viewport = { width: 1, height: 1, insets: { left: 0, top: 0, right: 0, bottom: 0 } };
  let pose = { ...PERSPECTIVE_DIRECTION, target: new Vector3(), metresPerPixel: 0.02, centreX: 0, centreY: 0 };
  let transition = null;

  function setPose(changes) {
    pose = { ...pose, ...changes };
    applyPose(camera, pose, viewport);
    listeners.forEach((listener) => listener());
  }

  function stopMotion() {
    transition = null;
    inertia.set(0, 0);
  }

  function moveTo(nextPose, isAnimated) {
    stopMotion();
    if (isAnimated) transition = { from: pose, to: nextPose, elapsedSeconds: 0 };
    setPose(isAnimated ? {} : nextPose);
  }

  function getFreeRect() {
    const { width, height, insets } = viewport;
    return {
      left: insets.left,
      top: insets.top,
      width: Math.max(MIN_FREE_SIZE, width - insets.left - insets.right),
      height: Math.max(MIN_FREE_SIZE, height - insets.top - insets.bottom),
    };
  }

  function projectPoint(point) {
    const { x, y, z } = point.clone().project(camera);
    return { x: ((x + 1) / 2) * viewport.width, y: ((1 - y) / 2) * viewport.height, isInFront: Math.abs(z) <= 1 };
  }

  function isPointInView(point) {
    const { left, top, width, height } = getFreeRect();
    const { x, y, isInFront } = projectPoint(point);
    return isInFront && x >= left && x <= left + width && y >= top && y <= top + height;
  }

  function orbitBy(deltaX, deltaY) {
    setPose({
      azimuth: pose.azimuth - deltaX * ORBIT_RADIANS_PER_PIXEL,
      polar: MathUtils.clamp(pose.polar - deltaY * ORBIT_RADIANS_PER_PIXEL, ...POLAR_RANGE),
    });
  }

  function getShiftedTarget(deltaX, deltaY, metresPerPixel) {
    const { right, up } = getBasis(pose);
    return pose.target
      .clone()
      .addScaledVector(right, -deltaX * metresPerPixel)
      .addScaledVector(up, deltaY * metresPerPixel);
  }

  /** Magnifies by `factor`, keeping the point under (focusX, focusY) fixed. */
  function zoomBy(factor, focusX = pose.centreX, focusY = pose.centreY) {
    const metresPerPixel = MathUtils.clamp(pose.metresPerPixel / factor, ...METRES_PER_PIXEL_RANGE);
    const target = getShiftedTarget(focusX - pose.centreX, focusY - pose.centreY, metresPerPixel - pose.metresPerPixel);
    setPose({ metresPerPixel, target });
  }

  return {
    camera,
    orbitBy,
    zoomBy,
    projectPoint,
    getPose: () => pose,
    getViewport: () => viewport,
    requestFrame: () => setPose({}),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** `insets` are the margins that controls cover. They take effect at the next fit. */
    setViewport(nextViewport) {
      viewport = nextViewport;
      setPose({});
    },

    /** Ends inertia and completes any transition, because a half-finished one leaves a tilted plan. */
    beginGesture: () => moveTo(transition?.to ?? pose, false),

    panBy: (deltaX, deltaY) => setPose({ target: getShiftedTarget(deltaX, deltaY, pose.metresPerPixel) }),

    zoomByWheel: ({ deltaY, offsetX, offsetY }) => zoomBy(Math.exp(-deltaY * ZOOM_PER_WHEEL_PIXEL), offsetX, offsetY),

    startInertia(velocityX, velocityY) {
      inertia.set(velocityX, velocityY).clampLength(0, 1500);
      setPose({});
    },

    fitPoints(points, { direction, isAnimated = false } = {}) {
      if (points.length > 0)
        moveTo(fitPose({ ...(transition?.to ?? pose), ...direction }, points, getFreeRect()), isAnimated);
    },

    /** Brings `points` into the free area, zooming in no further than `contextPoints` allow. */
    revealPoints(points, { direction, contextPoints }) {
      if (!direction && !transition && points.every(isPointInView)) return;
      const start = { ...(transition?.to ?? pose), ...direction };
      const [close, wide] = [points, contextPoints].map((subject) => fitPose(start, subject, getFreeRect()));
      const metresPerPixel = Math.max(close.metresPerPixel * 1.25, Math.min(start.metresPerPixel, wide.metresPerPixel));
      moveTo({ ...close, metresPerPixel }, true);
    },

    getRay(x, y) {
      const raycaster = new Raycaster();
      raycaster.setFromCamera(new Vector2((x / viewport.width) * 2 - 1, 1 - (y / viewport.height) * 2), camera);
      // Geometry nearer than the near plane is not drawn, so it must not be picked.
      return raycaster.ray.recast(getDistance(pose) / 10);
    },

    /** Advances a transition or inertia. Listeners are notified only while something moves. */
    advanceMotion(deltaSeconds) {
      if (transition) {
        const { from, to } = transition;
        transition.elapsedSeconds += deltaSeconds;
        const fraction = MathUtils.smoothstep(transition.elapsedSeconds, 0, TRANSITION_SECONDS);
        if (fraction === 1) transition = null;
        setPose(interpolatePose(from, to, fraction));
      } else if (inertia.length() > MIN_INERTIA_SPEED) {
        inertia.multiplyScalar(Math.exp(-INERTIA_DECAY_PER_SECOND * deltaSeconds));
        orbitBy(inertia.x * deltaSeconds, inertia.y * deltaSeconds);
      }
    },
  };
}
