import { Box3, Matrix4, Vector3 } from "three";

/** The sweep makes three turns: the walls, the floor, then the ceiling. */
export const TURN_COUNT = 3;

const EYE_HEIGHT_M = 1.4;
const FLOOR_BAND_M = 0.25;
const CEILING_BAND_M = 2.1;

/** Returns the fraction of a full turn at which a camera at `eye` faces the point (x, z). */
export const getTurnFraction = (eye, x, z) => Math.atan2(z - eye.z, x - eye.x) / (2 * Math.PI) + 0.5;

function extractChunk({ vertices, indices }, triangles, id) {
  const indexMap = new Map();
  const chunkIndices = Uint32Array.from({ length: triangles.length * 3 }, (_, offset) => {
    const source = indices[triangles[Math.floor(offset / 3)] * 3 + (offset % 3)];
    if (!indexMap.has(source)) indexMap.set(source, indexMap.size);
    return indexMap.get(source);
  });
  const points = [...indexMap.keys()].map((source) => new Vector3().fromArray(vertices, source * 3));
  const origin = new Box3().setFromPoints(points).getCenter(new Vector3());
  return {
    id,
    transform: new Matrix4().setPosition(origin).toArray(),
    vertices: new Float32Array(points.flatMap((point) => point.sub(origin).toArray())),
    indices: chunkIndices,
  };
}

/** Splits a mesh into scanner chunks of equal size, in the order in which a person at its centre would see them. */
export function planSweep(mesh, chunkCount = 33) {
  const { vertices, indices } = mesh;
  const bounds = new Box3().setFromArray(vertices);
  const floorY = bounds.isEmpty() ? 0 : bounds.min.y;
  const eye = bounds.getCenter(new Vector3()).setY(floorY + EYE_HEIGHT_M);
  const sweepPositions = Float64Array.from({ length: indices.length / 3 }, (_, triangle) => {
    const offset = indices[triangle * 3] * 3;
    const heightM = vertices[offset + 1] - floorY;
    const turnIndex = Number(heightM < FLOOR_BAND_M) + 2 * Number(heightM > CEILING_BAND_M);
    return turnIndex + getTurnFraction(eye, vertices[offset], vertices[offset + 2]);
  });
  const order = Uint32Array.from(sweepPositions.keys()).sort(
    (first, second) => sweepPositions[first] - sweepPositions[second],
  );
  const chunkSize = Math.ceil(order.length / chunkCount);
  const chunks = [];
  for (let start = 0; start < order.length; start += chunkSize) {
    chunks.push(extractChunk(mesh, order.slice(start, start + chunkSize).sort(), `chunk-${chunks.length}`));
  }
  /** Returns how many turns have been made once `progress`, from 0 to 1, of the mesh has been seen. */
  const getTurns = (progress) => sweepPositions[order[Math.floor(progress * order.length)]] ?? progress * TURN_COUNT;
  return { eye, chunks, getTurns };
}
