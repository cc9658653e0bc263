import { Box3, Vector3 } from "three";
import { memoizeByIdentity } from "../collections.js";
import { computeRingsArea, offsetRings } from "../geometry/polygons.js";
import { computeFacePlane, toMatrix, transformPoints } from "../geometry/shapes.js";
import { createGrid, fillRing, mergeCells } from "./grid.js";
import { getChunkWorldBox } from "./meshSamples.js";

export const OBSERVED_DISTANCE_M = 0.15;

const CELL_SIZE_M = 0.15;
// A face narrower than the sample spacing would otherwise contain no sample.
const EDGE_MARGIN_M = 0.05;

/** Returns the indices of the cells that have a sample of `chunk` within the target's depth range. */
function findObservedCells({ grid, plane, worldToLocal, minDepth, maxDepth }, chunk) {
  const [xx, yx, zx, , xy, yy, zy, , xz, yz, zz, , xOffset, yOffset, zOffset] = toMatrix(chunk.transform).premultiply(
    worldToLocal,
  ).elements;
  const { minX, minY, cellWidth, cellHeight, columnCount, rowCount } = grid;
  const { slopeX, slopeY, offset: planeOffset } = plane;
  const margin = EDGE_MARGIN_M;
  const maxX = minX + cellWidth * columnCount;
  const maxY = minY + cellHeight * rowCount;
  const { samples } = chunk;
  const cellIndices = new Set();
  // The matrix product is inlined: Vector3.applyMatrix4 costs several times as much without a JIT.
  for (let offset = 0, length = samples.length; offset < length; offset += 3) {
    const sampleX = samples[offset];
    const sampleY = samples[offset + 1];
    const sampleZ = samples[offset + 2];
    const x = xx * sampleX + xy * sampleY + xz * sampleZ + xOffset;
    const y = yx * sampleX + yy * sampleY + yz * sampleZ + yOffset;
    const depth = zx * sampleX + zy * sampleY + zz * sampleZ + zOffset - (slopeX * x + slopeY * y + planeOffset);
    if (depth < minDepth || depth > maxDepth) continue;
    if (x < minX - margin || x > maxX + margin || y < minY - margin || y > maxY + margin) continue;
    const column = x <= minX ? 0 : Math.min(columnCount - 1, ((x - minX) / cellWidth) | 0);
    const row = y <= minY ? 0 : Math.min(rowCount - 1, ((y - minY) / cellHeight) | 0);
    cellIndices.add(row * columnCount + column);
  }
  return [...cellIndices];
}

/**
 * Prepares one planar face for comparison with the mesh.
 * @param {object} options
 * @param {number[][][]} [options.hiddenRings] Regions that LiDAR cannot see, in the face's local XY.
 * @param {number} [options.insetM] Border that is not sampled, because the adjoining walls' mesh falls in it.
 * @param {number[]} [options.depthOffsetsM] Further local Z offsets at which the surface may lie.
 */
export function createFaceTarget(transform, face, { hiddenRings = [], insetM = 0, depthOffsetsM = [] } = {}) {
  const insetRings = insetM > 0 ? offsetRings([face], -insetM) : [];
  const sampledRings = computeRingsArea(insetRings) > CELL_SIZE_M ** 2 ? insetRings : [face];
  const grid = createGrid(sampledRings, CELL_SIZE_M);
  for (const ring of hiddenRings) fillRing(grid, ring, 0);

  const plane = computeFacePlane(face);
  const slopeFactor = Math.hypot(1, plane.slopeX, plane.slopeY);
  const minDepth = Math.min(0, ...depthOffsetsM) - OBSERVED_DISTANCE_M * slopeFactor;
  const maxDepth = Math.max(0, ...depthOffsetsM) + OBSERVED_DISTANCE_M * slopeFactor;
  const corners = transformPoints(face, toMatrix(transform)).map((point) => new Vector3(...point));
  const worldBox = new Box3().setFromPoints(corners).expandByScalar(Math.max(-minDepth, maxDepth));
  const projection = { grid, plane, worldToLocal: toMatrix(transform).invert(), minDepth, maxDepth };
  const insetFactor = computeRingsArea([face]) / computeRingsArea(sampledRings);
  return {
    grid,
    cellAreaM2: grid.cellWidth * grid.cellHeight * slopeFactor * insetFactor,
    expectedCellCount: grid.cells.reduce((count, cell) => count + cell, 0),
    getObservedCells: memoizeByIdentity((chunk) =>
      worldBox.intersectsBox(getChunkWorldBox(chunk)) ? findObservedCells(projection, chunk) : null,
    ),
  };
}

/** Measures how much of a face target the chunks cover. Only chunks that the target has not seen are projected. */
export async function measureFaceEvidence(target, chunks, yieldIfDue) {
  const { grid, cellAreaM2, expectedCellCount, getObservedCells } = target;
  const unobservedCells = grid.cells.slice();
  let observedCellCount = 0;
  for (const chunk of chunks) {
    const cellIndices = getObservedCells(chunk);
    if (cellIndices === null) continue;
    for (let index = 0; index < cellIndices.length; index++) {
      observedCellCount += unobservedCells[cellIndices[index]];
      unobservedCells[cellIndices[index]] = 0;
    }
    await yieldIfDue();
  }
  return {
    expectedM2: expectedCellCount * cellAreaM2,
    observedM2: observedCellCount * cellAreaM2,
    listUnobservedPatches: () => mergeCells(grid, (cellIndex) => unobservedCells[cellIndex] === 1),
  };
}
