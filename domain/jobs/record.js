import { RuleError } from "../errors.js";
import { compareStrings } from "../text.js";
import { getNextStatus, JOB_STATUS_LABELS } from "./status.js";

/**
 * Everything the phone stores about one job. Records are immutable: each rule returns a new one.
 * @typedef {object} JobRecord
 * @property {Job} job
 * @property {import("./areas.js").Area[]} areas
 * @property {OutboxAction[]} outbox Sent in order.
 * @property {import("./handoff.js").LocalHandoff | null} handoff
 * @property {object[]} receipts One per committed handoff.
 * @property {string | null} notice Why the server refused an outbox action.
 * @property {Record<string, { key: string, bytes: number, sha256: string }>} sealedFiles Keyed by path.
 *
 * @typedef {object} Job
 * @property {string} id
 * @property {string | null} remoteAssignmentId null for a building that the auditor created.
 * @property {string} userId
 * @property {string} addressLabel
 * @property {string} notes
 * @property {string} status
 * @property {string | null} mismatchNote
 * @property {{ id: string, name: string }[]} plannedRooms
 * @property {{ city: string | null, outdoorC: number } | null} designTemperature
 * @property {number[]} fullyScannedLevels
 * @property {number} revision The newest server revision merged so far.
 * @property {string} updatedAt
 *
 * @typedef {{ id: string, type: string, payload?: object }} OutboxAction
 */

export const CANCELLED_NOTICE = "This assignment was cancelled, so it is read-only. Finished scans can still be sent.";

/** @returns {JobRecord} */
export const createJobRecord = (jobFields) => ({
  job: {
    remoteAssignmentId: null,
    notes: "",
    status: "confirmed",
    mismatchNote: null,
    plannedRooms: [],
    designTemperature: null,
    fullyScannedLevels: [],
    revision: 0,
    updatedAt: new Date().toISOString(),
    ...jobFields,
  },
  areas: [],
  outbox: [],
  handoff: null,
  receipts: [],
  notice: null,
  sealedFiles: {},
});

export const updateJob = (record, changes) => ({ ...record, job: { ...record.job, ...changes } });

export const sortByRecency = (records) =>
  [...records].sort((first, second) => compareStrings(second.job.updatedAt, first.job.updatedAt));

export const isJobCancelled = (record) => record.job.status === "cancelled";

export const needsPropertyConfirmation = (record) => ["assigned", "mismatch"].includes(record.job.status);

export function assertJobEditable(record) {
  if (isJobCancelled(record)) throw new RuleError(CANCELLED_NOTICE);
}

/** Applies the local effect of an action. Completion has none until the server accepts it. */
function applyAction(record, { type, payload }) {
  const status = getNextStatus(record.job.status, type);
  if (type === "complete" || status === null) return record;
  return updateJob(record, type === "mismatch" ? { status, mismatchNote: payload.note } : { status });
}

export function enqueueAction(record, action) {
  if (getNextStatus(record.job.status, action.type) === null) {
    throw new RuleError(`That isn't possible while the job is “${JOB_STATUS_LABELS[record.job.status]}”.`);
  }
  return applyAction({ ...record, outbox: [...record.outbox, action] }, action);
}

export const isCompletionQueued = (record) => record.outbox.some((action) => action.type === "complete");

export const canCompleteJob = (record) => record.job.status === "uploaded" && !isCompletionQueued(record);

/** Takes the coordinator's fields from the server, then replays what the server has not seen yet. */
export function mergeRemoteJob(record, remoteJob) {
  if (remoteJob.revision <= record.job.revision) return record;
  const { addressLabel, notes, mismatchNote, revision } = remoteJob;
  const merged = updateJob(record, {
    addressLabel,
    notes,
    mismatchNote,
    revision,
    status: record.receipts.length > 0 ? getNextStatus(remoteJob.status, "handoff") : remoteJob.status,
    plannedRooms: remoteJob.plannedRooms,
  });
  return record.outbox.reduce(applyAction, merged);
}

export function createRecordFromRemote(remoteJob, userId) {
  const { id, remoteAssignmentId, updatedAt } = remoteJob;
  return mergeRemoteJob(createJobRecord({ id, remoteAssignmentId, userId, updatedAt }), remoteJob);
}

const removeAction = (record, actionId) => ({ ...record, outbox: record.outbox.filter(({ id }) => id !== actionId) });

export const acknowledgeAction = (record, actionId, remoteJob) =>
  mergeRemoteJob(removeAction(record, actionId), remoteJob);

/** Drops a refused action. Resetting `revision` lets the next sync undo the action's local effect. */
export const rejectAction = (record, actionId, notice) =>
  updateJob({ ...removeAction(record, actionId), notice }, { revision: 0 });

export const enqueueDesignTemperature = (record, actionId) =>
  enqueueAction(record, {
    id: actionId,
    type: "design-temperature",
    payload: { designTemperature: record.job.designTemperature },
  });

export function setDesignTemperature(record, designTemperature, actionId) {
  assertJobEditable(record);
  const updated = updateJob(record, { designTemperature });
  // Before the first receipt, the manifest carries the value.
  return record.receipts.length > 0 ? enqueueDesignTemperature(updated, actionId) : updated;
}

export function setLevelFullyScanned(record, level, isFullyScanned) {
  assertJobEditable(record);
  const otherLevels = record.job.fullyScannedLevels.filter((other) => other !== level);
  return updateJob(record, { fullyScannedLevels: isFullyScanned ? [...otherLevels, level] : otherLevels });
}

/** Lists every sealed file that the record refers to. The store deletes the rest. */
export function listReferencedPaths(record) {
  const areaPaths = record.areas.flatMap(({ meshObservedPath, meshCompletedPath, autosave, assets }) => [
    meshObservedPath,
    meshCompletedPath,
    autosave?.roomPath,
    ...Object.values(autosave?.chunkPaths ?? {}),
    ...assets.map((asset) => asset.ratingPhotoPath),
  ]);
  return [...areaPaths, ...Object.values(record.handoff?.filePaths ?? {})].filter(Boolean);
}
