import { randomBytes } from "node:crypto";
import { addToNow } from "../database.js";
import { hashText } from "../hash.js";

const LIFETIMES = { access: "1 hour", refresh: "90 days", dashboard: "7 days", reset: "1 hour", invite: "3 days" };

const selectValidToken = (database, kinds, token) =>
  database("tokens").where("hash", hashText(token)).whereIn("kind", kinds).where("expiresAt", ">", database.fn.now());

/** Creates a random token and stores its hash. Revoking `parentToken` also revokes the new token. */
export async function issueToken(database, kind, userId, parentToken) {
  const token = randomBytes(32).toString("base64url");
  await database("tokens").insert({
    hash: hashText(token),
    kind,
    userId,
    parentHash: parentToken ? hashText(parentToken) : null,
    expiresAt: addToNow(database, LIFETIMES[kind]),
  });
  return token;
}

export const findTokenUser = (database, kind, token) =>
  selectValidToken(database, [kind], token)
    .join("users", "users.id", "tokens.userId")
    .where("isDisabled", false)
    .first("users.*");

export const extendToken = (database, kind, token) =>
  selectValidToken(database, [kind], token).update({ expiresAt: addToNow(database, LIFETIMES[kind]) });

/** Deletes a reset or invitation token. Returns its user's id, or undefined if it was used or has expired. */
export async function consumePasswordToken(database, token) {
  const [row] = await selectValidToken(database, ["reset", "invite"], token).delete(["userId"]);
  return row?.userId;
}

export const revokeToken = (database, token) => database("tokens").where("hash", hashText(token)).delete();

export const revokeUserTokens = (database, userId) => database("tokens").where({ userId }).delete();

export const deleteExpiredTokens = (database) => database("tokens").where("expiresAt", "<", database.fn.now()).delete();
