import { groupBy, replaceById } from "../collections.js";
import { RuleError } from "../errors.js";
import { dropHandoff, isInHandoff } from "./handoff.js";
import {
  assertJobEditable,
  CANCELLED_NOTICE,
  enqueueAction,
  isJobCancelled,
  needsPropertyConfirmation,
  updateJob,
} from "./record.js";

/**
 * @typedef {object} Area
 * @property {string} id
 * @property {string} jobId
 * @property {string} name
 * @property {number} level
 * @property {string | null} plannedRoomId
 * @property {"scanning" | "parked" | "uploading" | "uploaded" | "failed"} status
 * @property {string} createdAt
 * @property {string | null} scannedAt null until a scan is finished.
 * @property {string | null} uploadedAt
 * @property {string | null} frameId Areas with the same id share one coordinate frame.
 * @property {number} coveragePct
 * @property {{ wallsPct: number, floorPct: number, ceilingPct: number } | null} surfaceCoverage
 * @property {boolean} hadTrackingLoss
 * @property {string | null} meshObservedPath
 * @property {string | null} meshCompletedPath
 * @property {string[]} missingPaths Sealed files that the last pre-upload check could not read.
 * @property {Autosave | null} autosave An unfinished scan.
 * @property {import("../components/types.js").Component[]} components
 * @property {import("../assets/assets.js").Asset[]} assets
 *
 * @typedef {object} Autosave
 * @property {string} savedAt
 * @property {string} frameId
 * @property {boolean} hadTrackingLoss
 * @property {string | null} roomPath
 * @property {Record<string, string>} chunkPaths One GLB per scanner chunk id.
 */

export const AREA_STATUS_LABELS = {
  scanning: "Scanning",
  parked: "Parked",
  uploading: "Uploading",
  uploaded: "Uploaded",
  failed: "Upload failed",
};

export const findArea = (record, areaId) => record?.areas.find((area) => area.id === areaId);

export function getArea(record, areaId) {
  const area = findArea(record, areaId);
  if (!area) throw new RuleError("This area no longer exists.");
  return area;
}

/** Returns why the area's content is frozen by a handoff, or null. */
function getLockReason(record, area) {
  if (area.status === "uploaded") return "This area was uploaded, so it is read-only.";
  if (area.status === "uploading") return "This area is being uploaded, so it is read-only.";
  const isAwaitingCommit = isInHandoff(record, area.id) && record.handoff.isCommitSent;
  return isAwaitingCommit ? "This area is read-only until the server answers. Retry the upload." : null;
}

export const getReadOnlyReason = (record, area) =>
  getLockReason(record, area) ?? (isJobCancelled(record) ? CANCELLED_NOTICE : null);

export const isAreaEditable = (record, area) => getReadOnlyReason(record, area) === null;

export const listEditableAreas = (record, areas) => areas.filter((area) => isAreaEditable(record, area));

// A manifest is frozen, so changing one of its areas invalidates the whole local handoff.
function releaseArea(record, areaId) {
  const lockReason = getLockReason(record, getArea(record, areaId));
  if (lockReason) throw new RuleError(lockReason);
  return isInHandoff(record, areaId) ? dropHandoff(record) : record;
}

/** Changes an unlocked area, also in a cancelled job. It is for saving and parking scans; edits use editArea. */
export function updateArea(record, areaId, changes) {
  const released = releaseArea(record, areaId);
  return { ...released, areas: replaceById(released.areas, areaId, (area) => ({ ...area, ...changes })) };
}

export function editArea(record, areaId, changes) {
  assertJobEditable(record);
  return updateArea(record, areaId, changes);
}

/** @returns {Area} */
export const createArea = (fields) => ({
  plannedRoomId: null,
  status: "scanning",
  createdAt: new Date().toISOString(),
  scannedAt: null,
  uploadedAt: null,
  frameId: null,
  coveragePct: 0,
  surfaceCoverage: null,
  hadTrackingLoss: false,
  meshObservedPath: null,
  meshCompletedPath: null,
  missingPaths: [],
  autosave: null,
  components: [],
  assets: [],
  ...fields,
});

export function addArea(record, fields, actionId) {
  assertJobEditable(record);
  if (needsPropertyConfirmation(record)) throw new RuleError("Confirm the property before adding an area.");
  const updated = { ...record, areas: [...record.areas, createArea({ ...fields, jobId: record.job.id })] };
  if (record.job.status !== "confirmed") return updated;
  return record.job.remoteAssignmentId
    ? enqueueAction(updated, { id: actionId, type: "start" })
    : updateJob(updated, { status: "in_progress" });
}

/** Replaces the area's scan and components. Its assets are kept. */
export function applyScan(record, areaId, scan) {
  const { components, coveragePct, surfaceCoverage, frameId, hadTrackingLoss, meshObservedPath, meshCompletedPath } =
    scan;
  return updateArea(record, areaId, {
    status: "scanning",
    scannedAt: new Date().toISOString(),
    autosave: null,
    components,
    coveragePct,
    surfaceCoverage,
    frameId,
    hadTrackingLoss,
    meshObservedPath,
    meshCompletedPath,
  });
}

export const canParkArea = (area) => area.status === "scanning" && area.scannedAt !== null && area.autosave === null;

export function parkArea(record, areaId) {
  if (!canParkArea(getArea(record, areaId)))
    throw new RuleError("Finish or recover this area's scan before parking it.");
  return updateArea(record, areaId, { status: "parked" });
}

export const reopenArea = (record, areaId) => editArea(record, areaId, { status: "scanning" });

export function discardArea(record, areaId) {
  assertJobEditable(record);
  const released = releaseArea(record, areaId);
  return { ...released, areas: released.areas.filter((area) => area.id !== areaId) };
}

const hasContent = (area) => area.scannedAt !== null || area.autosave !== null || area.assets.length > 0;

export const countUnsentAreas = (record) =>
  record.areas.filter((area) => area.status !== "uploaded" && hasContent(area)).length;

/** Returns `[level, areas]` pairs, highest level first. */
export const groupAreasByLevel = (areas) =>
  [...groupBy(areas, (area) => area.level)].sort(([first], [second]) => second - first);

/** Returns the planned rooms with `areaId` and `done` updated from the local areas. */
export const listPlannedRooms = (record) =>
  record.job.plannedRooms.map((room) => {
    const area = record.areas.find(({ plannedRoomId }) => plannedRoomId === room.id);
    return area ? { ...room, areaId: area.id, done: area.status !== "scanning" } : room;
  });
