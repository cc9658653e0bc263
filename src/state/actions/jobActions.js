import { addArea, countUnsentAreas, discardArea, editArea, reopenArea } from "../../../domain/jobs/areas.js";
import { sumBy } from "../../../domain/collections.js";
import {
  createJobRecord,
  enqueueAction,
  isCompletionQueued,
  setDesignTemperature,
  setLevelFullyScanned,
} from "../../../domain/jobs/record.js";
import { parkScannedArea } from "../../services/scan/saveScan.js";

export function createJobActions({ jobStore, createId, flushOutbox, allLoaded }, user) {
  const { updateRecord } = jobStore;

  async function updateAndSend(jobId, update) {
    await updateRecord(jobId, update);
    flushOutbox();
  }

  const queueAction = (jobId, type, payload) =>
    updateAndSend(jobId, (record) => enqueueAction(record, { id: createId(), type, payload }));

  return {
    async createBuilding({ addressLabel }) {
      const { job } = await jobStore.createRecord(createJobRecord({ id: createId(), userId: user.id, addressLabel }));
      return job.id;
    },
    confirmProperty: (jobId) => queueAction(jobId, "confirm"),
    reportMismatch: (jobId, { note }) => queueAction(jobId, "mismatch", { note }),
    completeJob: (jobId) =>
      updateAndSend(jobId, (record) =>
        isCompletionQueued(record) ? record : enqueueAction(record, { id: createId(), type: "complete" }),
      ),
    dismissNotice: (jobId) => updateRecord(jobId, (record) => ({ ...record, notice: null })),
    setDesignTemperature: (jobId, designTemperature) =>
      updateAndSend(jobId, (record) => setDesignTemperature(record, designTemperature, createId())),
    setLevelFullyScanned: (jobId, level, isFullyScanned) =>
      updateRecord(jobId, (record) => setLevelFullyScanned(record, level, isFullyScanned)),

    async addArea(jobId, fields) {
      const id = createId();
      await updateAndSend(jobId, (record) => addArea(record, { id, ...fields }, createId()));
      return id;
    },
    editAreaDetails: (jobId, areaId, fields) => updateRecord(jobId, (record) => editArea(record, areaId, fields)),
    parkArea: (jobId, areaId) => parkScannedArea(jobStore, jobId, areaId),
    reopenArea: (jobId, areaId) => updateRecord(jobId, (record) => reopenArea(record, areaId)),
    discardArea: (jobId, areaId) => updateRecord(jobId, (record) => discardArea(record, areaId)),

    async countAllUnsentAreas() {
      await allLoaded;
      return sumBy(jobStore.listRecords(), countUnsentAreas);
    },
  };
}
