import { randomUUID } from "node:crypto";
import { groupBy } from "../../domain/collections.js";
import { normalizeSearchText, splitSearchTerms } from "../../domain/text.js";
import { ApiError } from "../errors.js";
import { createSearchText, getJob, lockJob, selectJobs, serializeJobs, transitionJob, updateJobRow } from "./jobs.js";

const PAGE_SIZE = 25;

// A room whose name is still listed keeps its id, so that areas linked to it stay linked.
async function replacePlannedRooms(transaction, jobId, names) {
  const previousRooms = await transaction("plannedRooms").where({ jobId }).orderBy("position");
  const previousByName = groupBy(previousRooms, (room) => normalizeSearchText(room.name));
  const rooms = names.map((name, position) => {
    const id = previousByName.get(normalizeSearchText(name))?.shift()?.id ?? randomUUID();
    return { id, jobId, name, position };
  });
  await transaction("plannedRooms").where({ jobId }).delete();
  await transaction.batchInsert("plannedRooms", rooms);
}

export const createAssignment = (database, { auditorId, addressLabel, notes, plannedRooms }) =>
  database.transaction(async (transaction) => {
    const auditor = await transaction("users").where({ id: auditorId, role: "auditor", isDisabled: false }).first();
    if (!auditor) throw new ApiError("invalid", "Choose an auditor whose account is enabled.");
    const searchText = createSearchText(addressLabel, auditor);
    const [{ id }] = await transaction("jobs")
      .insert({ userId: auditorId, isAssigned: true, status: "assigned", addressLabel, notes, searchText })
      .returning("id");
    await replacePlannedRooms(transaction, id, plannedRooms);
    return getJob(transaction, id);
  });

export const editAssignment = (database, id, { addressLabel, notes, plannedRooms }) =>
  database.transaction(async (transaction) => {
    const row = await lockJob(transaction, { id });
    if (row.status === "cancelled") throw new ApiError("wrong_status", "A cancelled job can't be edited.");
    const auditor = await transaction("users").where({ id: row.userId }).first();
    await updateJobRow(transaction, id, { addressLabel, notes, searchText: createSearchText(addressLabel, auditor) });
    await replacePlannedRooms(transaction, id, plannedRooms);
    return getJob(transaction, id);
  });

/** @param {"cancel" | "reissue"} eventType */
export const applyCoordinatorEvent = (database, id, eventType) =>
  database.transaction(async (transaction) => {
    const changes = eventType === "reissue" ? { mismatchNote: null } : {};
    await transitionJob(transaction, await lockJob(transaction, { id }), eventType, changes);
    return getJob(transaction, id);
  });

export async function searchJobs(database, { search, status, page }) {
  const applyFilters = (query) => {
    if (status) query.where({ status });
    for (const term of splitSearchTerms(search)) query.whereRaw("strpos(search_text, ?) > 0", [term]);
  };
  const [{ count }, rows] = await Promise.all([
    database("jobs").modify(applyFilters).count().first(),
    selectJobs(database)
      .modify(applyFilters)
      .orderBy("updatedAt", "desc")
      .orderBy("jobs.id", "desc")
      .limit(PAGE_SIZE)
      .offset((page - 1) * PAGE_SIZE),
  ]);
  const totalCount = Number(count);
  return {
    jobs: await serializeJobs(database, rows),
    totalCount,
    pageCount: Math.max(1, Math.ceil(totalCount / PAGE_SIZE)),
  };
}
