import { once } from "node:events";
import net from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import cors from "cors";
import { build as buildWithVite } from "vite";
import { runCommand } from "../server/command.js";
import { createLogger } from "../server/logger.js";
import { listenOnPort, startServer } from "../server/server.js";
import { loadEnvFile, readSetting, readSettings } from "../server/settings.js";
import { ensureDatabase } from "./server/databases.js";
import { ROOT_DIRECTORY, spawnExpo } from "./server/expo.js";
import { startMailSink } from "./server/mailSink.js";
import { SAMPLE_PASSWORD, SAMPLE_USERS } from "./server/sampleAccounts.js";
import { seedDatabase } from "./server/seed.js";

const APP_PORT = 8081;
const APP_URL = `http://localhost:${APP_PORT}`;

async function assertAppPortFree() {
  const probe = net.createServer();
  await listenOnPort(probe, APP_PORT, "localhost", "stop the program that uses it");
  await once(probe.close(), "close");
}

async function waitForBundler(bundler) {
  const isListening = () =>
    fetch(`${APP_URL}/status`).then(
      (response) => response.ok,
      () => false,
    );
  while (bundler.exitCode === null && bundler.signalCode === null && !(await isListening())) await sleep(250);
}

function printInstructions(dashboardUrl) {
  const listEmails = (role) =>
    SAMPLE_USERS.filter((user) => user.role === role)
      .map((user) => user.email)
      .join(" or ");
  console.log(`
Sillmark is running. Ctrl-C stops it.

  Phone app  ${APP_URL}  ${listEmails("auditor")}
  Dashboard  ${dashboardUrl}  ${listEmails("coordinator")}
  Password   ${SAMPLE_PASSWORD}

The phone app's first load compiles it, which takes a while. Links in mail are printed here.
`);
}

await runCommand(async () => {
  loadEnvFile();
  await assertAppPortFree();
  const { smtpUrl, stopMailSink } = await startMailSink(({ to, subject, link }) =>
    console.log(`Mail to ${to}: ${subject}\n  ${link}`),
  );
  const settings = readSettings({
    MEDIA_DIR: `${ROOT_DIRECTORY}dev/.media`,
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || (await ensureDatabase("sillmark_dev")),
    PUBLIC_URL: `http://localhost:${readSetting("PORT")}`,
    SMTP_URL: smtpUrl,
    MAIL_FROM: "Sillmark <sillmark@example.com>",
  });
  // Only the browser build of the phone app calls the API from another origin.
  const { database, port, stopServer } = await startServer(settings, {
    logger: createLogger("warn"),
    middleware: [cors({ origin: new RegExp(`:${APP_PORT}$`) })],
  });
  await seedDatabase(database);

  const hostFlag = process.env.HOST && !["127.0.0.1", "localhost"].includes(process.env.HOST) ? "--lan" : "--localhost";
  const bundler = spawnExpo(["start", "--web", hostFlag, "--port", String(APP_PORT), "dev"], {
    environment: { EXPO_PUBLIC_API_PORT: String(port) },
  });
  const bundlerExit = once(bundler, "exit");
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => bundler.kill(signal));

  await buildWithVite({ root: `${ROOT_DIRECTORY}dashboard`, logLevel: "warn" });
  await waitForBundler(bundler);
  printInstructions(settings.PUBLIC_URL);

  const [exitCode] = await bundlerExit;
  await Promise.all([stopServer(), stopMailSink()]);
  process.exit(exitCode ?? 0);
});
