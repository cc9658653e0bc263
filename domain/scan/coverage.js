import { findMaxBy, memoizeByIdentity, sumBy } from "../collections.js";
import { computeBounds, createRectangle } from "../geometry/polygons.js";
import { convertPoints, isCoplanar, listBoxCorners, projectFaces } from "../geometry/shapes.js";
import { createLevelPlane } from "./ceiling.js";
import { createFaceTarget, measureFaceEvidence, OBSERVED_DISTANCE_M } from "./faceEvidence.js";
import { buildCeilings } from "./shell.js";

/**
 * @typedef {object} Evidence
 * @property {number} expectedM2 Area that LiDAR could see.
 * @property {number} observedM2
 * @property {number | null} observedFraction null when the whole surface is hidden.
 * @property {() => number[][]} listUnobservedPatches
 */

const MIN_OBSERVED_FRACTION = 0.5;

const FURNITURE_GAP_M = 0.35;
const MIN_CEILING_HEIGHT_M = 1.8;
const HEIGHT_BIN_M = 0.1;

export const isUnderObserved = ({ observedFraction }) =>
  observedFraction !== null && observedFraction < MIN_OBSERVED_FRACTION;

const projectBox = (object, transform) =>
  convertPoints(listBoxCorners(object.geometry), object.geometry.transform, transform);

function listHiddenWallRings(geometry, shell) {
  const cutOutRings = shell.cutOuts
    .filter((cutOut) => isCoplanar(cutOut.geometry, geometry, OBSERVED_DISTANCE_M))
    .flatMap((cutOut) => projectFaces(cutOut.geometry, geometry.transform));
  const furnitureRings = shell.objects
    .map((object) => projectBox(object, geometry.transform))
    .filter(
      (corners) => corners.some((corner) => corner[2] < FURNITURE_GAP_M) && corners.some((corner) => corner[2] > 0),
    )
    .map(computeBounds)
    .map(({ minX, minY, maxX, maxY }) => createRectangle(minX, minY, maxX, maxY));
  return [...cutOutRings, ...furnitureRings];
}

function getTargetOptions({ type, geometry }, shell) {
  if (type === "wall") return { hiddenRings: listHiddenWallRings(geometry, shell) };
  if (type === "floor") {
    const hiddenRings = shell.objects.map((object) => projectBox(object, geometry.transform).slice(0, 4));
    return { hiddenRings, insetM: OBSERVED_DISTANCE_M };
  }
  // A flat ceiling over walls of different heights is stepped, so mesh at any of those heights backs it.
  const heightsM = geometry.faces.flat().map((corner) => -corner[2]);
  const isFlat = heightsM.every((heightM) => heightM === heightsM[0]);
  const stepHeightsM = isFlat ? shell.wallTopHeightsM.filter((heightM) => heightM >= MIN_CEILING_HEIGHT_M) : [];
  return { insetM: OBSERVED_DISTANCE_M, depthOffsetsM: stepHeightsM.map((heightM) => heightsM[0] - heightM) };
}

function sumEvidence(parts) {
  const expectedM2 = sumBy(parts, (part) => part.expectedM2);
  const observedM2 = sumBy(parts, (part) => part.observedM2);
  return {
    expectedM2,
    observedM2,
    observedFraction: expectedM2 > 0 ? Math.min(1, observedM2 / expectedM2) : null,
    listUnobservedPatches: () => parts.flatMap((part) => part.listUnobservedPatches()),
  };
}

const sumElementEvidence = (elements) => sumEvidence(elements.map((element) => element.evidence));

export const toPercent = (fraction) => Math.floor((fraction ?? 0) * 100 + 1e-6);

/** Returns the height above the floor at which the mesh has most samples, or undefined if it has none overhead. */
async function findMeshCeilingHeight(chunks, floorY, yieldIfDue) {
  const sampleCounts = new Map();
  for (const chunk of chunks) {
    const { 1: scaleX, 5: scaleY, 9: scaleZ, 13: originY } = chunk.transform;
    const { samples } = chunk;
    for (let offset = 0; offset < samples.length; offset += 3) {
      const worldY = scaleX * samples[offset] + scaleY * samples[offset + 1] + scaleZ * samples[offset + 2] + originY;
      if (worldY - floorY < MIN_CEILING_HEIGHT_M) continue;
      const bin = Math.round((worldY - floorY) / HEIGHT_BIN_M);
      sampleCounts.set(bin, (sampleCounts.get(bin) ?? 0) + 1);
    }
    await yieldIfDue();
  }
  const bins = [...sampleCounts.keys()].sort((first, second) => second - first);
  return bins.length > 0 ? findMaxBy(bins, (bin) => sampleCounts.get(bin)) * HEIGHT_BIN_M : undefined;
}

/**
 * Returns a function that compares `shell` with a list of mesh chunks. Its result is the shell with `evidence` on
 * each wall, floor and ceiling, plus the coverage percentages. Work for an unchanged chunk is not repeated.
 * @param {import("./shell.js").Shell} shell
 */
export function createCoverageMeter(shell) {
  const getTargets = memoizeByIdentity((element) => {
    const options = getTargetOptions(element, shell);
    return element.geometry.faces.map((face) => createFaceTarget(element.geometry.transform, face, options));
  });
  const openSideElements = shell.openSides.map((geometry) => ({ type: "wall", geometry }));
  const ceilingsByHeight = new Map();

  async function attachEvidence(elements, chunks, yieldIfDue) {
    const measuredElements = [];
    for (const element of elements) {
      const parts = [];
      for (const target of getTargets(element)) parts.push(await measureFaceEvidence(target, chunks, yieldIfDue));
      measuredElements.push({ ...element, evidence: sumEvidence(parts) });
      await yieldIfDue();
    }
    return measuredElements;
  }

  // RoomPlan's walls can stop short of a high ceiling or extend past a dropped one; the mesh then sets the height.
  async function measureCeilings(chunks, yieldIfDue) {
    const atWallTops = await attachEvidence(shell.ceilings, chunks, yieldIfDue);
    if (!isUnderObserved(sumElementEvidence(atWallTops))) return atWallTops;
    const heightM = await findMeshCeilingHeight(chunks, shell.planTransform[13], yieldIfDue);
    if (heightM === undefined) return atWallTops;
    if (!ceilingsByHeight.has(heightM)) {
      ceilingsByHeight.set(heightM, buildCeilings(shell.floors, [createLevelPlane(heightM)], shell.planTransform));
    }
    const atMeshHeight = await attachEvidence(ceilingsByHeight.get(heightM), chunks, yieldIfDue);
    return isUnderObserved(sumElementEvidence(atMeshHeight)) ? atWallTops : atMeshHeight;
  }

  return async function measureCoverage(chunks, yieldIfDue) {
    const walls = await attachEvidence(shell.walls, chunks, yieldIfDue);
    const sides = [...walls, ...(await attachEvidence(openSideElements, chunks, yieldIfDue))];
    const floors = await attachEvidence(shell.floors, chunks, yieldIfDue);
    const ceilings = await measureCeilings(chunks, yieldIfDue);
    const computePercent = (elements) => toPercent(sumElementEvidence(elements).observedFraction);
    return {
      ...shell,
      walls,
      floors,
      ceilings,
      // Without a floor outline the expected area is unknown, and a lone wall must not score well.
      coveragePct: floors.length > 0 ? computePercent([...sides, ...floors, ...ceilings]) : 0,
      surfaceCoverage: {
        wallsPct: computePercent(sides),
        floorPct: computePercent(floors),
        ceilingPct: computePercent(ceilings),
      },
    };
  };
}
