import { Matrix4, Vector3 } from "three";
import { toMatrix } from "../geometry/shapes.js";

/**
 * @typedef {object} ScannerChunk One mesh anchor as the scanner delivers it.
 * @property {string} id
 * @property {number[]} transform Local-to-world matrix, column-major.
 * @property {Float32Array} vertices Three coordinates per vertex, in metres.
 * @property {Uint32Array} indices Three per triangle.
 *
 * @typedef {object} MeshChunk A quantized chunk, in the layout that both the GLB file and the GPU use.
 * @property {number[]} transform Maps `positions` to world metres.
 * @property {Uint16Array} positions POSITION_STRIDE values per vertex: x, y and z in millimetres, then padding.
 * @property {Uint16Array} indices
 * @property {number[]} min Lower bounds of `positions`.
 * @property {number[]} max Upper bounds of `positions`.
 * @property {Uint16Array} [samples] Present while the chunk is part of a capture.
 */

// glTF requires each vertex to start on a 4-byte boundary.
export const POSITION_STRIDE = 4;

const UNITS_PER_METRE = 1000;
// Index 65535 is reserved for primitive restart.
const UINT16_MAX = 65535;
const UINT16_MIDPOINT = 32768;
const MAX_SPLIT_RADIUS_M = 32;

// The per-vertex loops in this file avoid calls and allocation because Hermes interprets them.

function computePositionBounds(positions) {
  const min = [];
  const max = [];
  for (let axis = 0; axis < 3; axis++) {
    let lowest = UINT16_MAX;
    let highest = 0;
    for (let offset = axis, length = positions.length; offset < length; offset += 4) {
      const value = positions[offset];
      if (value < lowest) lowest = value;
      if (value > highest) highest = value;
    }
    min.push(lowest);
    max.push(highest);
  }
  return { min, max };
}

/** Quantizes around the first vertex. Returns null if a vertex is non-finite or outside the 16-bit range. */
function quantizeVertices({ transform, vertices, indices }) {
  const positions = new Uint16Array((vertices.length / 3) * POSITION_STRIDE);
  const origin = new Vector3().fromArray(vertices).subScalar(UINT16_MIDPOINT / UNITS_PER_METRE);
  const scale = UNITS_PER_METRE;
  const [offsetX, offsetY, offsetZ] = origin.toArray().map((value) => 0.5 - value * scale);
  for (let source = 0, target = 0, length = vertices.length; source < length; source += 3, target += 4) {
    // `| 0` truncates, and maps NaN and Infinity to 0.
    const x = (vertices[source] * scale + offsetX) | 0;
    const y = (vertices[source + 1] * scale + offsetY) | 0;
    const z = (vertices[source + 2] * scale + offsetZ) | 0;
    if (x === 0 || y === 0 || z === 0 || (x | y | z) >>> 16 !== 0) return null;
    positions[target] = x;
    positions[target + 1] = y;
    positions[target + 2] = z;
  }
  const dequantization = new Matrix4().makeScale(1 / scale, 1 / scale, 1 / scale).setPosition(origin);
  return {
    transform: toMatrix(transform).multiply(dequantization).toArray(),
    positions,
    indices: new Uint16Array(indices),
    ...computePositionBounds(positions),
  };
}

/** Splits a chunk into parts that fit 16 bits, dropping triangles that have a non-finite vertex. */
function splitChunk({ transform, vertices, indices }) {
  const isWithinRadius = (vertexIndex, originIndex) =>
    [0, 1, 2].every(
      (axis) => Math.abs(vertices[vertexIndex * 3 + axis] - vertices[originIndex * 3 + axis]) < MAX_SPLIT_RADIUS_M,
    );
  const parts = [];
  for (let offset = 0; offset < indices.length; offset += 3) {
    const triangle = [indices[offset], indices[offset + 1], indices[offset + 2]];
    const fitsAround = (originIndex) => triangle.every((vertexIndex) => isWithinRadius(vertexIndex, originIndex));
    let part = parts.at(-1);
    if (!part || part.indexMap.size + 3 > UINT16_MAX || !fitsAround(part.originIndex)) {
      if (!fitsAround(triangle[0])) continue;
      part = { transform, originIndex: triangle[0], indexMap: new Map(), vertices: [], indices: [] };
      parts.push(part);
    }
    for (const vertexIndex of triangle) {
      if (!part.indexMap.has(vertexIndex)) {
        part.indexMap.set(vertexIndex, part.indexMap.size);
        part.vertices.push(...vertices.subarray(vertexIndex * 3, vertexIndex * 3 + 3));
      }
      part.indices.push(part.indexMap.get(vertexIndex));
    }
  }
  return parts;
}

/**
 * @param {ScannerChunk} scannerChunk
 * @returns {MeshChunk[]} One chunk, unless the input is empty or exceeds the 16-bit range.
 */
export function quantizeChunk(scannerChunk) {
  if (scannerChunk.indices.length === 0 || !scannerChunk.transform.every(Number.isFinite)) return [];
  const chunk = scannerChunk.vertices.length / 3 <= UINT16_MAX ? quantizeVertices(scannerChunk) : null;
  return chunk ? [chunk] : splitChunk(scannerChunk).map(quantizeVertices).filter(Boolean);
}

/** Keeps the triangles that have a vertex flagged in `vertexMask`. Returns null if none remains. */
export function filterTriangles(chunk, vertexMask) {
  const { positions: sourcePositions, indices: sourceIndices } = chunk;
  const indexMap = new Int32Array(vertexMask.length).fill(-1);
  const positions = new Uint16Array(sourcePositions.length);
  const indices = new Uint16Array(sourceIndices.length);
  let vertexCount = 0;
  let indexCount = 0;
  for (let offset = 0, length = sourceIndices.length; offset < length; offset += 3) {
    const isKept =
      vertexMask[sourceIndices[offset]] ||
      vertexMask[sourceIndices[offset + 1]] ||
      vertexMask[sourceIndices[offset + 2]];
    if (!isKept) continue;
    for (let corner = offset; corner < offset + 3; corner++) {
      const source = sourceIndices[corner];
      let target = indexMap[source];
      if (target < 0) {
        target = indexMap[source] = vertexCount++;
        positions[target * 4] = sourcePositions[source * 4];
        positions[target * 4 + 1] = sourcePositions[source * 4 + 1];
        positions[target * 4 + 2] = sourcePositions[source * 4 + 2];
      }
      indices[indexCount++] = target;
    }
  }
  if (indexCount === 0) return null;
  const keptPositions = positions.subarray(0, vertexCount * POSITION_STRIDE);
  return {
    transform: chunk.transform,
    positions: keptPositions,
    indices: indices.subarray(0, indexCount),
    ...computePositionBounds(keptPositions),
  };
}
