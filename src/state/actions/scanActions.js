import { decodeObservedGlb } from "../../../domain/scan/observedGlb.js";
import { discardAutosave, recoverScan } from "../../services/scan/saveScan.js";

export const createScanActions = (account) => ({
  openScanSession: account.openScanSession,
  recoverScan: (jobId, areaId) => recoverScan(account, jobId, areaId),
  discardAutosave: (jobId, areaId) => discardAutosave(account.jobStore, jobId, areaId),
  readObservedMesh: async (jobId, path) => decodeObservedGlb(await account.jobStore.readSealedFile(jobId, path)),
});
