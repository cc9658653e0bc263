import { offsetRings } from "../geometry/polygons.js";
import { toMatrix } from "../geometry/shapes.js";
import { createGrid } from "./grid.js";
import { filterTriangles, POSITION_STRIDE } from "./meshChunk.js";

const CROP_MARGIN_M = 0.4;
const MASK_CELL_SIZE_M = 0.1;

/** Returns 1 for each point in `coordinates` whose plan position is in a set cell of `grid`, and 0 otherwise. */
function maskPoints(coordinates, stride, toPlanMatrix, grid) {
  const [xx, yx, , , xy, yy, , , xz, yz, , , xOffset, yOffset] = toPlanMatrix.elements;
  const { minX, minY, cellWidth, cellHeight, columnCount, rowCount, cells } = grid;
  const mask = new Uint8Array(coordinates.length / stride);
  for (let point = 0, offset = 0, count = mask.length; point < count; point++, offset += stride) {
    const x = coordinates[offset];
    const y = coordinates[offset + 1];
    const z = coordinates[offset + 2];
    const column = (xx * x + xy * y + xz * z + xOffset - minX) / cellWidth;
    const row = (yx * x + yy * y + yz * z + yOffset - minY) / cellHeight;
    if (column >= 0 && column < columnCount && row >= 0 && row < rowCount) {
      mask[point] = cells[(row | 0) * columnCount + (column | 0)];
    }
  }
  return mask;
}

/** Removes mesh farther than CROP_MARGIN_M outside the floor outline. Without an outline the mesh is kept whole. */
export async function cropChunks(chunks, shell, yieldIfDue) {
  const floorRings = shell.floors.flatMap((floor) => floor.geometry.faces);
  if (floorRings.length === 0) return chunks;
  const grid = createGrid(offsetRings(floorRings, CROP_MARGIN_M), MASK_CELL_SIZE_M);
  const worldToPlan = toMatrix(shell.planTransform).invert();
  const croppedChunks = [];
  for (const chunk of chunks) {
    const toPlanMatrix = toMatrix(chunk.transform).premultiply(worldToPlan);
    // The samples classify most chunks as wholly inside or outside without a pass over their vertices.
    const sampleMask = maskPoints(chunk.samples, 3, toPlanMatrix, grid);
    if (!sampleMask.includes(0)) {
      croppedChunks.push(chunk);
    } else if (sampleMask.includes(1)) {
      croppedChunks.push(filterTriangles(chunk, maskPoints(chunk.positions, POSITION_STRIDE, toPlanMatrix, grid)));
    }
    await yieldIfDue();
  }
  return croppedChunks.filter(Boolean);
}
