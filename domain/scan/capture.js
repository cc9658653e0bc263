import { sumBy } from "../collections.js";
import { LIMITS } from "../limits.js";
import { roundTo } from "../numbers.js";
import { createTimeSlicer } from "../timeSlicer.js";
import { buildComponents } from "./buildComponents.js";
import { encodeCompletedGlb } from "./completedGlb.js";
import { createCoverageMeter } from "./coverage.js";
import { cropChunks } from "./crop.js";
import { quantizeChunk } from "./meshChunk.js";
import { attachSamples } from "./meshSamples.js";
import { encodeObservedGlb } from "./observedGlb.js";
import { parseRoom } from "./parseRoom.js";
import { buildShell } from "./shell.js";

/**
 * @typedef {object} ScanChanges What changed in the scanner since the previous call.
 * @property {string | null} [roomJson] The whole room in RoomPlan's encoding, or null if it is unchanged.
 * @property {import("./meshChunk.js").ScannerChunk[]} [chunks] Added or replaced.
 * @property {string[]} [removedChunkIds]
 *
 * @typedef {object} ScanResult
 * @property {object[]} components
 * @property {number} coveragePct
 * @property {{ wallsPct: number, floorPct: number, ceilingPct: number }} surfaceCoverage
 * @property {number} walledFraction
 * @property {Uint8Array | null} observedGlb null when the scan produced no mesh.
 * @property {Uint8Array | null} completedGlb null when the scan produced no components.
 */

// Upper bound on the node, mesh, accessor and bufferView JSON of one chunk.
const CHUNK_JSON_BYTES = 1024;

const measureGlbBytes = (chunks) =>
  sumBy(chunks, (chunk) => chunk.positions.byteLength + chunk.indices.byteLength + CHUNK_JSON_BYTES);

/** Accumulates one scan. Each chunk is quantized and sampled on arrival, which leaves little work for `buildResult`. */
export function createCapture({ maxMeshBytes = LIMITS.meshBytes } = {}) {
  /** @type {Map<string, import("./meshChunk.js").MeshChunk[]>} */
  const chunksById = new Map();
  let roomJson = null;
  let measureShell = createCoverageMeter(buildShell([]));
  let meshBytes = 0;
  let isMeshFull = false;

  const listChunks = () => [...chunksById.values()].flat();

  function setChunks(id, chunks) {
    const nextMeshBytes = meshBytes - measureGlbBytes(chunksById.get(id) ?? []) + measureGlbBytes(chunks);
    if (nextMeshBytes > maxMeshBytes) {
      isMeshFull = true;
      return;
    }
    meshBytes = nextMeshBytes;
    if (chunks.length > 0) chunksById.set(id, chunks);
    else chunksById.delete(id);
  }

  async function addChunks(id, unsampledChunks, yieldIfDue) {
    const chunks = [];
    for (const chunk of unsampledChunks) chunks.push(await attachSamples(chunk, yieldIfDue));
    setChunks(id, chunks);
  }

  return {
    addChunks,
    /** Puts back chunks that getChunksById returned earlier. */
    restoreChunks: setChunks,
    getRoomJson: () => roomJson,
    getChunksById: () => new Map(chunksById),
    countTriangles: () => sumBy(listChunks(), (chunk) => chunk.indices.length / 3),
    isMeshFull: () => isMeshFull,

    /**
     * Throws a RuleError if `changes.roomJson` is invalid; the chunks are applied and the previous room is kept.
     * @param {ScanChanges} changes
     */
    async applyChanges(changes, yieldIfDue = createTimeSlicer()) {
      for (const id of changes.removedChunkIds ?? []) setChunks(id, []);
      for (const scannerChunk of changes.chunks ?? []) {
        await addChunks(scannerChunk.id, quantizeChunk(scannerChunk), yieldIfDue);
      }
      if (typeof changes.roomJson !== "string" || changes.roomJson === roomJson) return;
      const elements = parseRoom(changes.roomJson);
      // A failed capture can end with an empty room, which must not replace the last live one.
      if (elements.length === 0) return;
      await yieldIfDue();
      measureShell = createCoverageMeter(buildShell(elements));
      roomJson = changes.roomJson;
      await yieldIfDue();
    },

    measureCoverage: (yieldIfDue = createTimeSlicer()) => measureShell(listChunks(), yieldIfDue),

    /** @returns {Promise<ScanResult>} */
    async buildResult(areaId, createId) {
      const yieldIfDue = createTimeSlicer();
      const shell = await measureShell(listChunks(), yieldIfDue);
      const components = buildComponents(shell, areaId, createId);
      const croppedChunks = await cropChunks(listChunks(), shell, yieldIfDue);
      const completedGlb = encodeCompletedGlb(components);
      await yieldIfDue();
      return {
        components,
        coveragePct: shell.coveragePct,
        surfaceCoverage: shell.surfaceCoverage,
        walledFraction: roundTo(shell.walledFraction, 4),
        observedGlb: croppedChunks.length > 0 ? encodeObservedGlb(croppedChunks) : null,
        completedGlb,
      };
    },
  };
}
