import { existsSync } from "node:fs";
import { runCommand } from "./command.js";
import { createLogger } from "./logger.js";
import { DASHBOARD_DIRECTORY } from "./routes/pages.js";
import { startServer } from "./server.js";
import { loadEnvFile, readSettings } from "./settings.js";

await runCommand(async () => {
  loadEnvFile();
  const settings = readSettings();
  const logger = createLogger();
  const { port, stopServer } = await startServer(settings, { logger });
  // The listeners stay registered because npm forwards the signal that the terminal has already sent.
  const signalReceived = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  logger.info({ host: settings.HOST, port }, "Listening");
  if (!existsSync(DASHBOARD_DIRECTORY)) logger.warn("The dashboard is not built: run `npm run build`");

  logger.info({ signal: await signalReceived }, "Shutting down");
  await stopServer();
});
