import { userInfo } from "node:os";
import { fileURLToPath } from "node:url";
import knex from "knex";
import pg from "pg";
import { UsageError } from "./command.js";

const CONNECT_TIMEOUT_MS = 5000;

// pg takes its default user from USER, which is unset in many containers and services.
pg.defaults.user ??= userInfo().username;

const toSnakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const toCamelCase = (name) => name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());

function convertRowKeys(row) {
  if (row === null || typeof row !== "object") return row;
  return Object.fromEntries(Object.entries(row).map(([column, value]) => [toCamelCase(column), value]));
}

/** Connects to PostgreSQL. Identifiers are camelCase in JavaScript and snake_case in the database. */
export async function connectDatabase(databaseUrl) {
  const database = knex({
    client: "pg",
    connection: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECT_TIMEOUT_MS },
    pool: { min: 0, max: 10 },
    acquireConnectionTimeout: CONNECT_TIMEOUT_MS * 2,
    // Error messages would otherwise contain bound values such as addresses.
    compileSqlOnError: false,
    // Knex prints a stack trace for each failed connection, and then throws the same error to the caller.
    log: { warn: () => {} },
    migrations: { directory: fileURLToPath(new URL("./migrations", import.meta.url)) },
    wrapIdentifier: (identifier, wrap) => wrap(toSnakeCase(identifier)),
    postProcessResponse: (result) => (Array.isArray(result) ? result.map(convertRowKeys) : convertRowKeys(result)),
  });
  try {
    await database.raw("select 1");
    return database;
  } catch (error) {
    await database.destroy();
    const reason = error.message || error.code;
    throw new UsageError(
      `Cannot connect to PostgreSQL (${reason}): start it, or set DATABASE_URL to a server and login that work.`,
      { cause: error },
    );
  }
}

export async function openMigratedDatabase(databaseUrl) {
  const database = await connectDatabase(databaseUrl);
  // Knex's own lock is a table, which does not exist yet when several processes start on an empty database.
  await database.transaction(async (transaction) => {
    await transaction.raw("select pg_advisory_xact_lock(hashtext('sillmark.migrate'))");
    await database.migrate.latest();
  });
  return database;
}

/** Returns SQL for the database's current time plus a PostgreSQL interval such as "1 hour". */
export const addToNow = (database, interval) => database.raw("now() + ?::interval", [interval]);
