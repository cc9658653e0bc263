import { Box3, Vector3 } from "three";
import { memoizeByIdentity } from "../collections.js";
import { toMatrix } from "../geometry/shapes.js";
import { POSITION_STRIDE } from "./meshChunk.js";

// Coverage is computed from one point per occupied 64 mm voxel, so its cost follows surface area, not triangle count.
// Lengths in this module are quantized millimetres.
const VOXEL_SIZE = 64;
const MAX_UNDIVIDED_EDGE = 110;
const INDICES_PER_BATCH = 3000;

// Packs three 10-bit voxel coordinates; shifting by 6 divides by VOXEL_SIZE.
const toVoxelKey = (x, y, z) => (x >> 6) | ((y >> 6) << 10) | ((z >> 6) << 20);

function measureSquaredEdge(positions, start, end) {
  const deltaX = positions[start] - positions[end];
  const deltaY = positions[start + 1] - positions[end + 1];
  const deltaZ = positions[start + 2] - positions[end + 2];
  return deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
}

/** Visits points on rows parallel to the edge from `left` to `right`. The corners are offsets into `positions`. */
function sampleTriangle(positions, apex, left, right, addSample) {
  const sideLength = Math.sqrt(
    Math.max(measureSquaredEdge(positions, apex, left), measureSquaredEdge(positions, apex, right)),
  );
  const baseLength = Math.sqrt(measureSquaredEdge(positions, left, right));
  const interpolateAxis = (axis, rowFraction, baseFraction) =>
    positions[apex + axis] +
    (positions[left + axis] - positions[apex + axis]) * rowFraction +
    (positions[right + axis] - positions[left + axis]) * baseFraction;
  const rowCount = Math.ceil(sideLength / VOXEL_SIZE);
  for (let row = 1; row <= rowCount; row++) {
    const rowFraction = row / rowCount;
    const columnCount = Math.ceil((baseLength * rowFraction) / VOXEL_SIZE) || 1;
    for (let column = 0; column < columnCount; column++) {
      const baseFraction = (rowFraction * (column + 0.5)) / columnCount;
      addSample(
        interpolateAxis(0, rowFraction, baseFraction),
        interpolateAxis(1, rowFraction, baseFraction),
        interpolateAxis(2, rowFraction, baseFraction),
      );
    }
  }
}

/** Returns a function that samples the triangles `indices`, and the array that it appends coordinates to. */
function createSampler(positions) {
  const vertexKeys = new Int32Array(positions.length / POSITION_STRIDE);
  for (let vertex = 0, offset = 0; offset < positions.length; vertex++, offset += 4) {
    vertexKeys[vertex] = toVoxelKey(positions[offset], positions[offset + 1], positions[offset + 2]);
  }
  const occupiedKeys = new Set();
  const coordinates = [];
  const addSample = (x, y, z) => {
    const key = toVoxelKey(x, y, z);
    if (occupiedKeys.has(key)) return;
    occupiedKeys.add(key);
    coordinates.push(x, y, z);
  };
  const addVertex = (offset) => addSample(positions[offset], positions[offset + 1], positions[offset + 2]);
  const maxSquaredEdge = MAX_UNDIVIDED_EDGE ** 2;

  function sampleTriangles(indices) {
    for (let offset = 0, length = indices.length; offset < length; offset += 3) {
      const a = indices[offset];
      const b = indices[offset + 1];
      const c = indices[offset + 2];
      const keyA = vertexKeys[a];
      const keyB = vertexKeys[b];
      const keyC = vertexKeys[c];
      if (!occupiedKeys.has(keyA)) addVertex(a * 4);
      if (keyA === keyB && keyA === keyC) continue;
      if (!occupiedKeys.has(keyB)) addVertex(b * 4);
      if (!occupiedKeys.has(keyC)) addVertex(c * 4);

      const edgeAB = keyA === keyB ? 0 : measureSquaredEdge(positions, a * 4, b * 4);
      const edgeBC = keyB === keyC ? 0 : measureSquaredEdge(positions, b * 4, c * 4);
      const edgeCA = keyC === keyA ? 0 : measureSquaredEdge(positions, c * 4, a * 4);
      if (edgeAB <= maxSquaredEdge && edgeBC <= maxSquaredEdge && edgeCA <= maxSquaredEdge) continue;
      // Rows parallel to the shortest edge keep the sample count of a thin triangle proportional to its length.
      if (edgeBC <= edgeAB && edgeBC <= edgeCA) sampleTriangle(positions, a * 4, b * 4, c * 4, addSample);
      else if (edgeCA <= edgeAB) sampleTriangle(positions, b * 4, c * 4, a * 4, addSample);
      else sampleTriangle(positions, c * 4, a * 4, b * 4, addSample);
    }
  }

  return { sampleTriangles, coordinates };
}

/** Returns the chunk with `samples`: flat x, y, z coordinates in its quantized space, spread evenly over its triangles. */
export async function attachSamples(chunk, yieldIfDue) {
  const { sampleTriangles, coordinates } = createSampler(chunk.positions);
  for (let offset = 0; offset < chunk.indices.length; offset += INDICES_PER_BATCH) {
    await yieldIfDue();
    sampleTriangles(chunk.indices.subarray(offset, offset + INDICES_PER_BATCH));
  }
  return { ...chunk, samples: new Uint16Array(coordinates) };
}

export const getChunkWorldBox = memoizeByIdentity((chunk) =>
  new Box3(new Vector3(...chunk.min), new Vector3(...chunk.max)).applyMatrix4(toMatrix(chunk.transform)),
);
