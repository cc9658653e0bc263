import { once } from "node:events";
import http from "node:http";
import { createApp } from "./app.js";
import { UsageError } from "./command.js";
import { openMigratedDatabase } from "./database.js";
import { openMediaStorage } from "./media/storage.js";
import { deleteExpiredTokens } from "./queries/tokens.js";

const DEFAULT_TIMEOUTS = { idleMs: 60_000, jsonDeadlineMs: 30_000, shutdownGraceMs: 20_000 };
const CLEANUP_INTERVAL_MS = 15 * 60 * 1000;

export async function listenOnPort(server, port, host, remedy = "stop the program that uses it, or set PORT") {
  try {
    await once(server.listen(port, host), "listening");
    return server.address().port;
  } catch (error) {
    const message =
      error.code === "EADDRINUSE"
        ? `Port ${port} is busy: ${remedy}.`
        : `Cannot listen on ${host}:${port} (${error.code}): check HOST and PORT.`;
    throw new UsageError(message, { cause: error });
  }
}

/** Migrates the database and starts serving. `middleware` runs before every route. */
export async function startServer(settings, { logger, timeouts = DEFAULT_TIMEOUTS, middleware = [] }) {
  const media = await openMediaStorage(settings.MEDIA_DIR);
  const database = await openMigratedDatabase(settings.DATABASE_URL);
  const app = createApp({ settings, database, media, logger, timeouts, middleware });

  // Node's default requestTimeout would end a slow but steady upload, so only idle sockets are closed.
  const server = http.createServer({ requestTimeout: 0, headersTimeout: timeouts.jsonDeadlineMs }, app);
  server.setTimeout(timeouts.idleMs);
  const port = await listenOnPort(server, settings.PORT, settings.HOST);

  const runCleanup = () =>
    Promise.all([media.deleteAbandonedFiles(), deleteExpiredTokens(database)]).catch((error) =>
      logger.error({ err: error }, "Cleanup failed"),
    );
  await runCleanup();
  const cleanupTimer = setInterval(runCleanup, CLEANUP_INTERVAL_MS);

  /** Stops accepting connections, and gives requests in progress `shutdownGraceMs` to finish. */
  async function stopServer() {
    clearInterval(cleanupTimer);
    const idleTimer = setInterval(() => server.closeIdleConnections(), 100);
    const graceTimer = setTimeout(() => server.closeAllConnections(), timeouts.shutdownGraceMs);
    await once(server.close(), "close");
    clearInterval(idleTimer);
    clearTimeout(graceTimer);
    await database.destroy();
  }

  return { app, database, port, stopServer };
}
