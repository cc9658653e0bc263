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
