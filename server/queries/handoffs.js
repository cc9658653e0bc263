import { sumBy } from "../../domain/collections.js";
import { ApiError, requireFound } from "../errors.js";
import { hashText } from "../hash.js";
import { createSearchText, lockJob, transitionJob } from "./jobs.js";

/** Throws 404 if the manifest names another user's job, area or planned room, and 409 for an area already received. */
async function assertManifestIsAcceptable(database, user, { job, areas }) {
  const jobRow = await database("jobs").where({ id: job.id }).first("userId");
  const isJobOwned = jobRow ? jobRow.userId === user.id : job.remoteAssignmentId === null;
  requireFound(isJobOwned && (job.remoteAssignmentId ?? job.id) === job.id);

  const plannedRoomIds = areas.map((area) => area.plannedRoomId).filter(Boolean);
  const foreignRoom = await database("plannedRooms")
    .whereIn("id", plannedRoomIds)
    .whereNot({ jobId: job.id })
    .first("id");
  const receivedAreas = await database("areas")
    .whereIn(
      "id",
      areas.map((area) => area.id),
    )
    .select("jobId", "name");
  requireFound(!foreignRoom && receivedAreas.every((area) => area.jobId === job.id));
  if (receivedAreas.length > 0) {
    throw new ApiError(
      "area_already_received",
      `“${receivedAreas[0].name}” was already received in an earlier handoff.`,
    );
  }
}

const listReceivedKeys = (database, handoffId) =>
  database("handoffFiles").where({ handoffId, isReceived: true }).orderBy("key").pluck("key");

export const openHandoff = (database, user, manifest) =>
  database.transaction(async (transaction) => {
    const { id } = manifest;
    const manifestJson = JSON.stringify(manifest);
    const manifestSha256 = hashText(manifestJson);
    const inserted = await transaction("handoffs")
      .insert({ id, userId: user.id, jobId: manifest.job.id, manifest: manifestJson, manifestSha256 })
      .onConflict("id")
      .ignore()
      .returning("id");
    if (inserted.length > 0) {
      await assertManifestIsAcceptable(transaction, user, manifest);
      await transaction.batchInsert(
        "handoffFiles",
        manifest.files.map((file) => ({ handoffId: id, ...file })),
      );
    }
    const handoff = requireFound(
      await transaction("handoffs").where({ id, userId: user.id }).first("manifestSha256", "receipt"),
    );
    if (handoff.manifestSha256 !== manifestSha256) throw new ApiError("manifest_conflict");
    return { id, state: handoff.receipt ? "committed" : "open", receivedKeys: await listReceivedKeys(transaction, id) };
  });

export const getHandoff = async (database, user, id) =>
  requireFound(await database("handoffs").where({ id, userId: user.id }).first());

export async function getExpectedFile(database, user, handoffId, key) {
  const file = await database("handoffFiles")
    .join("handoffs", "handoffs.id", "handoffId")
    .where({ handoffId, key, userId: user.id })
    .first("key", "bytes", "sha256");
  return requireFound(file);
}

export const setFilesReceived = (database, handoffId, keys, isReceived) =>
  database("handoffFiles").where({ handoffId }).whereIn("key", keys).update({ isReceived });

function insertUnassignedJob(transaction, user, { id, addressLabel }) {
  const searchText = createSearchText(addressLabel, user);
  return transaction("jobs")
    .insert({ id, userId: user.id, isAssigned: false, status: "in_progress", addressLabel, searchText })
    .onConflict("id")
    .ignore();
}

/**
 * Stores every area and the receipt in one transaction. A concurrent commit waits and returns the same receipt.
 * @param {(area: object) => Promise<{ components, assets, warnings }>} readAreaContent
 */
export const commitHandoff = (database, user, manifest, readAreaContent) =>
  database.transaction(async (transaction) => {
    const { id, job, areas, files } = manifest;
    const handoff = await transaction("handoffs").where({ id }).forNoKeyUpdate().first("receipt");
    if (handoff.receipt) return handoff.receipt;

    if (job.remoteAssignmentId === null) await insertUnassignedJob(transaction, user, job);
    const jobRow = await lockJob(transaction, { id: job.id, userId: user.id });
    await assertManifestIsAcceptable(transaction, user, manifest);
    // One area at a time bounds memory: a handoff may hold 300 areas of 8 MiB each.
    for (const area of areas) {
      const { components, assets, warnings } = await readAreaContent(area);
      await transaction("areas").insert({
        ...area,
        jobId: job.id,
        handoffId: id,
        components: JSON.stringify(components),
        assets: JSON.stringify(assets),
        warnings: JSON.stringify(warnings),
      });
    }
    await transitionJob(transaction, jobRow, "handoff", { designTemperature: job.designTemperature ?? undefined });

    const receipt = {
      id,
      state: "committed",
      committedAt: new Date().toISOString(),
      areaIds: areas.map((area) => area.id),
      fileCount: files.length,
      totalBytes: sumBy(files, (file) => file.bytes),
      receivedAfterCancellation: jobRow.status === "cancelled",
    };
    await transaction("handoffs").where({ id }).update({ receipt });
    return receipt;
  });
