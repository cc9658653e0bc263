import { requireFound } from "../errors.js";
import { getJob } from "./jobs.js";

const listReceivedAreas = (database, jobId) => database("areas").where({ jobId }).orderBy(["createdAt", "id"]);

export const getReceivedArea = async (database, id) => requireFound(await database("areas").where({ id }).first());

/** Returns a job with everything that its committed handoffs delivered. */
export async function getBuilding(database, jobId) {
  const [job, areas, receipts] = await Promise.all([
    getJob(database, jobId),
    listReceivedAreas(database, jobId),
    database("handoffs").where({ jobId }).whereNotNull("receipt").orderBy("openedAt").pluck("receipt"),
  ]);
  return { job, areas, receipts };
}
