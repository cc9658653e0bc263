import { UsageError } from "../../server/command.js";
import { connectDatabase } from "../../server/database.js";

const LOCAL_SERVER_URL = "postgres://localhost/postgres";

const getAdminUrl = () => process.env.DATABASE_URL || LOCAL_SERVER_URL;

function getDatabaseUrl(databaseName) {
  const url = new URL(getAdminUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function withAdminConnection(action) {
  const database = await connectDatabase(getAdminUrl());
  try {
    return await action(database);
  } finally {
    await database.destroy();
  }
}

/** Creates `databaseName` if it is missing, and returns its URL. */
export async function ensureDatabase(databaseName) {
  await withAdminConnection(async (database) => {
    if (await database("pg_database").where({ datname: databaseName }).first("datname")) return;
    try {
      await database.raw("create database ?? template template0 encoding 'UTF8'", [databaseName]);
    } catch (error) {
      throw new UsageError(
        `Cannot create the database ${databaseName}: grant CREATEDB to this PostgreSQL user, or set DATABASE_URL.`,
        { cause: error },
      );
    }
  });
  return getDatabaseUrl(databaseName);
}
