import { enqueueDesignTemperature, updateJob } from "./record.js";
import { getNextStatus } from "./status.js";

/**
 * @typedef {object} LocalHandoff
 * @property {object} manifest Frozen before the first request.
 * @property {Record<string, string>} filePaths Sealed file path by file key.
 * @property {boolean} isCommitSent While true the server may have committed, so the areas stay locked.
 */

export const isInHandoff = (record, areaId) => record.handoff?.manifest.areas.some(({ id }) => id === areaId) ?? false;

export const listSendableAreas = (record) =>
  record.areas.filter(({ status }) => status === "parked" || status === "failed");

function updateHandoffAreas(record, changes) {
  const areaIds = new Set(record.handoff.manifest.areas.map(({ id }) => id));
  return { ...record, areas: record.areas.map((area) => (areaIds.has(area.id) ? { ...area, ...changes } : area)) };
}

export function setHandoffAreaStatus(record, status) {
  const firstArea = record.areas.find((area) => isInHandoff(record, area.id));
  return firstArea.status === status ? record : updateHandoffAreas(record, { status });
}

export const beginHandoff = (record, manifest, filePaths) =>
  updateHandoffAreas({ ...record, handoff: { manifest, filePaths, isCommitSent: false } }, { status: "uploading" });

export const setCommitSent = (record, isCommitSent) =>
  record.handoff.isCommitSent === isCommitSent ? record : { ...record, handoff: { ...record.handoff, isCommitSent } };

export const dropHandoff = (record) => ({ ...updateHandoffAreas(record, { status: "parked" }), handoff: null });

export function applyReceipt(record, receipt, actionId) {
  const uploaded = updateHandoffAreas(record, { status: "uploaded", uploadedAt: receipt.committedAt });
  const status = receipt.receivedAfterCancellation ? "cancelled" : getNextStatus(record.job.status, "handoff");
  const updated = updateJob({ ...uploaded, handoff: null, receipts: [...record.receipts, receipt] }, { status });
  const [sent, current] = [record.handoff.manifest.job, record.job].map((job) => job.designTemperature);
  const isTemperatureCurrent = sent?.outdoorC === current?.outdoorC && sent?.city === current?.city;
  return isTemperatureCurrent ? updated : enqueueDesignTemperature(updated, actionId);
}
