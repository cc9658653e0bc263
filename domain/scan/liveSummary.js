import { projectBaseline, projectFaces, WORLD_PLAN } from "../geometry/shapes.js";
import { isUnderObserved } from "./coverage.js";

/**
 * What the Scan screen shows. It holds no mesh data.
 * @typedef {object} LiveSummary
 * @property {number} coveragePct
 * @property {{ wallsPct: number, floorPct: number, ceilingPct: number }} surfaceCoverage
 * @property {number} walledFraction
 * @property {boolean} hasOutline
 * @property {boolean} hasOpenSide
 * @property {number} unseenWallCount
 * @property {import("../report/plan.js").Plan} plan
 */

/** Returns the camera's plan position and its heading, clockwise from the top. A camera looks along its local -Z. */
export const locateCamera = (transform) => ({
  point: [transform[12], -transform[14]],
  headingDegrees: (Math.atan2(-transform[8], transform[10]) * 180) / Math.PI,
});

/** @returns {LiveSummary} */
export function summarizeCoverage(shell) {
  const toSegment = (geometry, kind) => ({ kind, points: projectBaseline(geometry, WORLD_PLAN) });
  return {
    coveragePct: shell.coveragePct,
    surfaceCoverage: shell.surfaceCoverage,
    walledFraction: shell.walledFraction,
    hasOutline: shell.floors.length > 0,
    hasOpenSide: shell.openSides.length > 0,
    unseenWallCount: shell.walls.filter((wall) => isUnderObserved(wall.evidence)).length,
    plan: {
      floorRings: shell.floors.flatMap((floor) => projectFaces(floor.geometry, WORLD_PLAN)),
      segments: [
        ...shell.walls.map((wall) => toSegment(wall.geometry, isUnderObserved(wall.evidence) ? "unseen" : "wall")),
        ...shell.cutOuts.map((cutOut) => toSegment(cutOut.geometry, cutOut.type)),
      ],
    },
  };
}
