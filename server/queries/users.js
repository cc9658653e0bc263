import { ApiError, requireFound } from "../errors.js";
import { consumePasswordToken, revokeUserTokens } from "./tokens.js";

export const toPublicUser = ({ id, email, displayName, role }) => ({ id, email, displayName, role });

export const toManagedUser = (user) => ({
  ...toPublicUser(user),
  isDisabled: user.isDisabled,
  isInvited: user.passwordHash === null,
});

export const findUserByEmail = (database, email) => database("users").where({ email }).first();

export const listUsers = (database) => database("users").orderBy(["displayName", "email"]);

export async function createUser(database, fields) {
  const [user] = await database("users").insert(fields).onConflict("email").ignore().returning("*");
  if (!user) throw new ApiError("email_taken");
  return user;
}

export const deleteUser = (database, id) => database("users").where({ id }).delete();

export const resetPassword = (database, token, passwordHash) =>
  database.transaction(async (transaction) => {
    const userId = await consumePasswordToken(transaction, token);
    if (!userId) throw new ApiError("invalid_link");
    await transaction("users").where({ id: userId }).update({ passwordHash });
    await revokeUserTokens(transaction, userId);
  });

export const setUserDisabled = (database, id, isDisabled) =>
  database.transaction(async (transaction) => {
    // The row locks prevent two coordinators from disabling each other concurrently.
    const coordinators = await transaction("users")
      .where({ role: "coordinator", isDisabled: false })
      .whereNotNull("passwordHash")
      .orderBy("id")
      .forNoKeyUpdate();
    if (isDisabled && coordinators.length === 1 && coordinators[0].id === id) throw new ApiError("last_coordinator");
    const [user] = await transaction("users").where({ id }).update({ isDisabled }).returning("*");
    if (isDisabled) await revokeUserTokens(transaction, id);
    return requireFound(user);
  });
