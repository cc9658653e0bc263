import { text as readText } from "node:stream/consumers";
import promptPassword from "@inquirer/password";
import { newPasswordSchema, newUserSchema } from "../domain/schemas/accounts.js";
import { runCommand, UsageError } from "./command.js";
import { openMigratedDatabase } from "./database.js";
import { ApiError, describeZodError } from "./errors.js";
import { hashPassword } from "./passwords.js";
import { createUser } from "./queries/users.js";
import { loadEnvFile, readSetting } from "./settings.js";

function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) throw new UsageError(describeZodError(error));
  return data;
}

async function readPassword() {
  if (process.stdin.isTTY) return promptPassword({ message: "Password:" });
  return (await readText(process.stdin)).split(/\r?\n/)[0];
}

await runCommand(async () => {
  loadEnvFile();
  const args = process.argv.slice(2);
  if (args.length !== 3) throw new UsageError('Usage: npm run user:add -- EMAIL "NAME" auditor|coordinator');
  const [email, displayName, role] = args;
  const fields = parseInput(newUserSchema, { email, displayName, role: role.toLowerCase() });
  const database = await openMigratedDatabase(readSetting("DATABASE_URL"));
  try {
    const { password } = parseInput(newPasswordSchema, { password: await readPassword() });
    await createUser(database, { ...fields, passwordHash: await hashPassword(password) });
    console.log(`Added ${fields.role} ${fields.email}.`);
  } catch (error) {
    throw error instanceof ApiError ? new UsageError(error.message) : error;
  } finally {
    await database.destroy();
  }
});
