import { getArea, updateArea } from "../../../domain/jobs/areas.js";
import { encodeObservedGlb } from "../../../domain/scan/observedGlb.js";
import { createTimeSlicer } from "../../../domain/timeSlicer.js";

/** Saves a scan in progress as one sealed file per chunk, so that each autosave writes only what changed. */
export function createAutosaver({ jobStore, jobId, areaId, capture }) {
  let saved = { chunksById: new Map(), triangleCount: 0, roomJson: null, hadTrackingLoss: false };

  // A tracking correction can make ARKit drop most of its mesh anchors at once.
  const hasMeshCollapsed = () => saved.triangleCount > 0 && capture.countTriangles() <= saved.triangleCount / 2;

  function takeSnapshot(hadTrackingLoss) {
    const { chunksById, triangleCount } = hasMeshCollapsed()
      ? saved
      : { chunksById: capture.getChunksById(), triangleCount: capture.countTriangles() };
    return { chunksById, triangleCount, roomJson: capture.getRoomJson(), hadTrackingLoss };
  }

  const isChunkSaved = ([id, chunks]) => saved.chunksById.get(id) === chunks;

  const isSnapshotSaved = (snapshot) =>
    ["triangleCount", "roomJson", "hadTrackingLoss"].every((key) => snapshot[key] === saved[key]) &&
    [...snapshot.chunksById].every(isChunkSaved);

  async function sealSnapshot({ chunksById, roomJson }, previousAutosave, sealFile) {
    const yieldIfDue = createTimeSlicer();
    const chunkPaths = {};
    for (const [id, chunks] of chunksById) {
      chunkPaths[id] = isChunkSaved([id, chunks])
        ? previousAutosave.chunkPaths[id]
        : (await sealFile(encodeObservedGlb(chunks))).path;
      await yieldIfDue();
    }
    return { chunkPaths, roomPath: roomJson && (await sealFile(new TextEncoder().encode(roomJson))).path };
  }

  const hasContent = ({ triangleCount, roomJson }) => triangleCount > 0 || roomJson !== null;

  return {
    hasAutosave: () => hasContent(saved),

    async saveAutosave({ frameId, hadTrackingLoss }) {
      const snapshot = takeSnapshot(hadTrackingLoss || hasMeshCollapsed());
      if (!hasContent(snapshot) || isSnapshotSaved(snapshot)) return;
      await jobStore.updateRecord(jobId, async (record, sealFile) => {
        const paths = await sealSnapshot(snapshot, getArea(record, areaId).autosave, sealFile);
        const autosave = {
          savedAt: new Date().toISOString(),
          frameId,
          hadTrackingLoss: snapshot.hadTrackingLoss,
          ...paths,
        };
        return updateArea(record, areaId, { status: "scanning", autosave });
      });
      saved = snapshot;
    },

    /** Puts the autosaved chunks back into a capture whose mesh has collapsed. Returns whether it had. */
    restoreCollapsedMesh() {
      if (!hasMeshCollapsed()) return false;
      saved.chunksById.forEach((chunks, id) => capture.restoreChunks(id, chunks));
      return true;
    },
  };
}
