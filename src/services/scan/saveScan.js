import { RuleError } from "../../../domain/errors.js";
import { applyScan, getArea, parkArea, updateArea } from "../../../domain/jobs/areas.js";
import { createCapture } from "../../../domain/scan/capture.js";
import { encodeCompletedGlb } from "../../../domain/scan/completedGlb.js";
import { decodeObservedGlb } from "../../../domain/scan/observedGlb.js";
import { createTimeSlicer } from "../../../domain/timeSlicer.js";

const sealIfPresent = async (sealFile, bytes) => bytes && (await sealFile(bytes)).path;

/** Builds the area's record from a capture and stores it. The previous scan is replaced in the same write. */
export async function saveScan({ jobStore, createId }, { jobId, areaId, capture, frameId, hadTrackingLoss }) {
  const result = await capture.buildResult(areaId, createId);
  if (!result.observedGlb && result.components.length === 0) throw new RuleError("Nothing was captured yet.");
  await jobStore.updateRecord(jobId, async (record, sealFile) =>
    applyScan(record, areaId, {
      ...result,
      frameId,
      hadTrackingLoss,
      meshObservedPath: await sealIfPresent(sealFile, result.observedGlb),
      meshCompletedPath: await sealIfPresent(sealFile, result.completedGlb),
    }),
  );
}

/** Turns an area's autosave into its scan. A damaged file is skipped, which lowers the coverage. */
export async function recoverScan(services, jobId, areaId) {
  const { jobStore } = services;
  const { roomPath, chunkPaths, frameId, hadTrackingLoss } = getArea(jobStore.getRecord(jobId), areaId).autosave;
  const readIfIntact = (path) => jobStore.readSealedFile(jobId, path).catch(() => null);
  const capture = createCapture();
  for (const [id, path] of Object.entries(chunkPaths)) {
    const bytes = await readIfIntact(path);
    if (bytes) await capture.addChunks(id, decodeObservedGlb(bytes), createTimeSlicer());
  }
  const roomBytes = roomPath && (await readIfIntact(roomPath));
  if (roomBytes) await capture.applyChanges({ roomJson: new TextDecoder().decode(roomBytes) });
  await saveScan(services, { jobId, areaId, capture, frameId, hadTrackingLoss });
}

export const discardAutosave = (jobStore, jobId, areaId) =>
  jobStore.updateRecord(jobId, (record) => updateArea(record, areaId, { autosave: null }));

/** Parks an area and exports its completed model again, with the auditor's edits. */
export const parkScannedArea = (jobStore, jobId, areaId) =>
  jobStore.updateRecord(jobId, async (record, sealFile) => {
    const parked = parkArea(record, areaId);
    const completedGlb = encodeCompletedGlb(getArea(record, areaId).components);
    return updateArea(parked, areaId, { meshCompletedPath: await sealIfPresent(sealFile, completedGlb) });
  });
