import { groupBy } from "../../domain/collections.js";
import { getNextStatus, JOB_STATUS_LABELS } from "../../domain/jobs/status.js";
import { normalizeSearchText } from "../../domain/text.js";
import { ApiError, requireFound } from "../errors.js";

export const createSearchText = (addressLabel, auditor) =>
  normalizeSearchText(`${addressLabel} ${auditor.displayName}`);

async function listPlannedRoomsByJob(database, jobIds) {
  const receivedAreaId = database("areas")
    .select("areas.id")
    .where({ "areas.jobId": database.ref("plannedRooms.jobId"), plannedRoomId: database.ref("plannedRooms.id") })
    .limit(1);
  const rooms = await database("plannedRooms")
    .select("id", "jobId", "name", { areaId: receivedAreaId })
    .whereRaw("job_id = any(?)", [jobIds])
    .orderBy("position");
  return groupBy(rooms, (room) => room.jobId);
}

/** Converts job rows to the API's job shape, with planned rooms. */
export async function serializeJobs(database, rows) {
  const roomsByJobId = await listPlannedRoomsByJob(
    database,
    rows.map((row) => row.id),
  );
  return rows.map((row) => ({
    id: row.id,
    remoteAssignmentId: row.isAssigned ? row.id : null,
    userId: row.userId,
    auditorName: row.auditorName,
    addressLabel: row.addressLabel,
    notes: row.notes,
    status: row.status,
    mismatchNote: row.mismatchNote,
    designTemperature: row.designTemperature,
    plannedRooms: (roomsByJobId.get(row.id) ?? []).map(({ id, name, areaId }) => ({
      id,
      name,
      areaId,
      done: areaId !== null,
    })),
    revision: row.revision,
    updatedAt: row.updatedAt,
  }));
}

export const selectJobs = (database) =>
  database("jobs").join("users", "users.id", "jobs.userId").select("jobs.*", { auditorName: "users.displayName" });

export async function getJob(database, id) {
  const [job] = await serializeJobs(database, await selectJobs(database).where("jobs.id", id));
  return requireFound(job);
}

export async function listAuditorJobs(database, userId) {
  return serializeJobs(database, await selectJobs(database).where({ userId }).orderBy("updatedAt", "desc"));
}

export const lockJob = async (transaction, conditions) =>
  requireFound(await transaction("jobs").where(conditions).forNoKeyUpdate().first());

export const updateJobRow = (transaction, id, changes) =>
  transaction("jobs")
    .where({ id })
    .update({ ...changes, revision: transaction.raw("revision + 1"), updatedAt: transaction.fn.now() });

/** Applies a status event to a locked job row, or throws if its status does not allow the event. */
export function transitionJob(transaction, row, eventType, changes) {
  const status = getNextStatus(row.status, eventType);
  if (status === null)
    throw new ApiError("wrong_status", `The job is “${JOB_STATUS_LABELS[row.status]}”, which doesn't allow this.`);
  return updateJobRow(transaction, row.id, { status, ...changes });
}

async function isRepeatedAction(transaction, jobId, actionId, type) {
  if (!actionId) return false;
  const inserted = await transaction("jobActions")
    .insert({ jobId, actionId, type })
    .onConflict()
    .ignore()
    .returning("actionId");
  return inserted.length === 0;
}

/** Applies an auditor's action at most once per `actionId`. */
export const applyJobAction = (database, user, id, type, { actionId, note, designTemperature }) =>
  database.transaction(async (transaction) => {
    const row = await lockJob(transaction, { id, userId: user.id });
    if (!(await isRepeatedAction(transaction, id, actionId, type))) {
      await transitionJob(transaction, row, type, { mismatchNote: note, designTemperature });
    }
    return getJob(transaction, id);
  });
