import { hashPassword } from "../../server/passwords.js";
import { createAssignment } from "../../server/queries/assignments.js";
import { createUser } from "../../server/queries/users.js";
import { SAMPLE_ROOMS } from "../scanner/sampleHouse.js";
import { SAMPLE_PASSWORD, SAMPLE_USERS } from "./sampleAccounts.js";

/** Adds the sample accounts and one assignment to a database that has no users. */
export async function seedDatabase(database) {
  if (await database("users").first("id")) return;
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  const [auditor] = await Promise.all(SAMPLE_USERS.map((user) => createUser(database, { ...user, passwordHash })));
  await createAssignment(database, {
    auditorId: auditor.id,
    addressLabel: "12 Sample Lane, Ottawa",
    notes: "Use the side door. The furnace is in the basement.",
    plannedRooms: SAMPLE_ROOMS.map((room) => room.name),
  });
}
