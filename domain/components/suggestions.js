import { groupBy } from "../collections.js";
import {
  computeBounds,
  computeRingsArea,
  containsPoint,
  doBoundsOverlap,
  interpolatePoint,
  intersectRings,
  measureSegment,
} from "../geometry/polygons.js";
import { projectBaseline, WORLD_PLAN } from "../geometry/shapes.js";
import { getFootprint, listFloorFootprints } from "../report/plan.js";
import { listActiveComponents } from "./measure.js";
import { isHorizontalType } from "./types.js";

/** @typedef {{ attributes: object, label: string, reason: string }} Suggestion */

// The farthest probe clears a wall, an unscanned closet and a second wall.
const PROBE_DEPTHS_M = [0.2, 0.55, 0.9, 1.25];
const PROBE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];

const createSideSuggestion = (side, label, reason) => ({ attributes: { side }, label, reason });
const createSpaceSuggestion = (adjacentSpace, label, reason) => ({ attributes: { adjacentSpace }, label, reason });

const SUGGESTIONS = {
  hasWindow: createSideSuggestion("exterior", "Exterior", "Has a window"),
  nothingBehind: createSideSuggestion("exterior", "Exterior", "No room lies behind"),
  roomBehind: createSideSuggestion("interior", "Interior", "A room lies behind"),
  closetBehind: createSideSuggestion("interior", "Interior", "A gap between rooms lies behind"),
  roomAbove: createSpaceSuggestion("heated", "Heated space above", "A higher level was scanned"),
  attic: createSpaceSuggestion("attic", "Attic above", "Nothing was scanned above"),
  roof: createSpaceSuggestion("roof", "Roof above", "Sloped, with nothing scanned above"),
  roomBelow: createSpaceSuggestion("heated", "Heated space below", "A lower level was scanned"),
  ground: createSpaceSuggestion("ground", "Ground below", "Nothing was scanned below"),
};

const listNearbyRings = (footprints, bounds) =>
  footprints.filter((footprint) => doBoundsOverlap(footprint.bounds, bounds)).flatMap((footprint) => footprint.rings);

function measureFloorBehind(wall, footprints) {
  const probeLines = PROBE_DEPTHS_M.map((depthM) => projectBaseline(wall.geometry, WORLD_PLAN, -depthM));
  const rings = listNearbyRings(footprints, computeBounds(probeLines.flat()));
  const hits = PROBE_FRACTIONS.filter((fraction) =>
    probeLines.some(([start, end]) => containsPoint(rings, interpolatePoint(start, end, fraction))),
  );
  return hits.length / PROBE_FRACTIONS.length;
}

/** True when the space behind the wall has a room on its left and on its right, as a long closet has. */
function isFlankedBehind(wall, footprints) {
  const baseline = projectBaseline(wall.geometry, WORLD_PLAN, -PROBE_DEPTHS_M[1]);
  return [-1, 1].every((direction) => {
    const probes = PROBE_DEPTHS_M.map((depthM) =>
      interpolatePoint(...baseline, 0.5 + (direction * depthM) / measureSegment(baseline)),
    );
    const rings = listNearbyRings(footprints, computeBounds(probes));
    return probes.some((probe) => containsPoint(rings, probe));
  });
}

function suggestWallSide(wall, { alignedFootprints, windowWallIds, isLevelComplete }) {
  const floorBehindFraction = measureFloorBehind(wall, alignedFootprints);
  const hasWindow = windowWallIds.has(wall.id);
  if (floorBehindFraction > 0.5) return hasWindow ? null : SUGGESTIONS.roomBehind;
  if (hasWindow) return SUGGESTIONS.hasWindow;
  if (isFlankedBehind(wall, alignedFootprints)) return SUGGESTIONS.closetBehind;
  return isLevelComplete && floorBehindFraction < 0.3 ? SUGGESTIONS.nothingBehind : null;
}

/** Returns "covered", "clear" or "unknown" for the space that `neighbourAreas` occupy over or under `surface`. */
function classifyAdjacentLevel(surface, area, neighbourAreas, isNeighbourLevelComplete) {
  // Without a shared frame the outlines cannot be compared, and the level number is the only evidence.
  if (neighbourAreas.some((neighbour) => neighbour.frameId !== area.frameId)) return "covered";
  const { rings, bounds } = getFootprint(surface.geometry);
  const neighbourRings = listNearbyRings(listFloorFootprints(neighbourAreas), bounds);
  const coveredFraction = computeRingsArea(intersectRings(rings, neighbourRings)) / computeRingsArea(rings);
  if (coveredFraction >= 0.5) return "covered";
  return coveredFraction < 0.2 && isNeighbourLevelComplete ? "clear" : "unknown";
}

function suggestAdjacentSpace(surface, area, { areasByLevel, fullyScannedLevels }) {
  const direction = surface.type === "ceiling" ? 1 : -1;
  const neighbourLevel = area.level + direction;
  const neighbourAreas = areasByLevel.get(neighbourLevel);
  if (neighbourAreas) {
    const state = classifyAdjacentLevel(surface, area, neighbourAreas, fullyScannedLevels.includes(neighbourLevel));
    if (state === "covered") return direction > 0 ? SUGGESTIONS.roomAbove : SUGGESTIONS.roomBelow;
    if (state === "unknown") return null;
  } else {
    const hasLevelBeyond = [...areasByLevel.keys()].some((level) => (level - area.level) * direction > 0);
    if (hasLevelBeyond || !fullyScannedLevels.includes(area.level)) return null;
  }
  if (direction < 0) return area.level <= 0 ? SUGGESTIONS.ground : null;
  const isSloped = new Set(surface.geometry.faces.flat().map((corner) => corner[2])).size > 1;
  return isSloped ? SUGGESTIONS.roof : SUGGESTIONS.attic;
}

/**
 * Lists a suggestion for each unanswered wall, floor and ceiling of `areas` that has evidence for one.
 * @returns {{ component: import("./measure.js").ResolvedComponent, suggestion: Suggestion }[]}
 */
export function listSuggestions(record, areas) {
  const { fullyScannedLevels } = record.job;
  const areasByLevel = groupBy(
    record.areas.filter((area) => area.components.length > 0),
    (area) => area.level,
  );

  return areas.flatMap((area) => {
    const components = listActiveComponents(area.components);
    const levelAreas = areasByLevel.get(area.level) ?? [];
    const alignedAreas = levelAreas.filter((other) => other.frameId === area.frameId);
    const wallContext = {
      alignedFootprints: listFloorFootprints(alignedAreas),
      windowWallIds: new Set(components.filter(({ type }) => type === "window").map(({ parentId }) => parentId)),
      isLevelComplete: fullyScannedLevels.includes(area.level) && alignedAreas.length === levelAreas.length,
    };
    const suggestAnswer = (component) => {
      if (component.type === "wall" && !component.attributes.side) return suggestWallSide(component, wallContext);
      if (!isHorizontalType(component.type) || component.attributes.adjacentSpace) return null;
      return suggestAdjacentSpace(component, area, { areasByLevel, fullyScannedLevels });
    };
    return components
      .map((component) => ({ component, suggestion: suggestAnswer(component) }))
      .filter(({ suggestion }) => suggestion);
  });
}
