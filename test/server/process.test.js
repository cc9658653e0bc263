import { spawnSync } from "node:child_process";
import { mkdirSync, readdirSync, utimesSync, writeFileSync } from "node:fs";
import { afterAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { buildHandoff } from "../../dev/buildHandoff.js";
import { openMigratedDatabase } from "../../server/database.js";
import { buildScan } from "../support/builders.js";
import { putBytes } from "../support/nodeFiles.js";
import { startServerProcess } from "../support/serverProcess.js";
import { createServerDriver, createTestEnvironment } from "../support/testServer.js";

const { environment, destroyEnvironment } = await createTestEnvironment();
const database = await openMigratedDatabase(environment.DATABASE_URL);
const temporaryDirectory = `${environment.MEDIA_DIR}/tmp`;
afterAll(() => database.destroy().then(destroyEnvironment));

const runScript = (args, { input, ...overrides } = {}) =>
  spawnSync(process.execPath, args, {
    input,
    encoding: "utf8",
    timeout: 30_000,
    env: { ...process.env, ...environment, ...overrides },
  });

async function startServer() {
  const serverProcess = await startServerProcess(environment);
  onTestFinished(() => serverProcess.stopProcess());
  return { ...serverProcess, ...createServerDriver(database, serverProcess.url) };
}

test("SIGTERM lets an upload in progress finish", async () => {
  const server = await startServer();
  const user = await server.addUser();
  const { manifest, contents } = buildHandoff([await buildScan()]);
  const [[key, bytes]] = contents;
  await server.sendRequest("POST /handoffs", { user, body: manifest });
  const upload = putBytes(`${server.url}/handoffs/${manifest.id}/files/${key}`, bytes, {
    headers: { Authorization: `Bearer ${user.token}` },
    chunkDelayMs: 250,
  });
  await vi.waitUntil(() => readdirSync(temporaryDirectory).length > 0, { timeout: 10_000, interval: 10 });
  expect(await Promise.all([server.stopProcess("SIGTERM"), upload])).toMatchObject([0, { status: 200 }]);
});

test("abandoned temporary files are deleted and active ones are kept", async () => {
  mkdirSync(temporaryDirectory, { recursive: true });
  for (const name of ["abandoned", "active"]) writeFileSync(`${temporaryDirectory}/${name}`, "");
  utimesSync(`${temporaryDirectory}/abandoned`, 0, 0);
  await startServer();
  expect(readdirSync(temporaryDirectory)).toEqual(["active"]);
});

test("the log holds no token, key or address", async () => {
  const server = await startServer();
  const user = await server.addUser("coordinator");
  await server.sendRequest("GET /coordinator/jobs?search=SecretCrescent", {
    user,
    headers: { "Seal-Key": "SecretKey" },
  });
  await vi.waitUntil(() => server.logLines.join().includes("/coordinator/jobs"), 10_000);
  expect(server.logLines.join()).not.toMatch(new RegExp(`Secret|${user.token}`));
});

describe("user:add", () => {
  const addUser = (email, input) =>
    runScript(["server/addUser.js", email, "First Coordinator", "coordinator"], { input });

  test("takes the password from standard input", async () => {
    addUser("First@Example.com", "a long password\r\n");
    const body = { email: "first@example.com", password: "a long password" };
    expect((await (await startServer()).sendRequest("POST /auth/login", { body })).status).toBe(200);
  });

  test("refuses a short password", () => {
    expect(addUser("second@example.com", "short\n")).toMatchObject({
      status: 1,
      stderr: "password: Use at least 10 characters.\n",
    });
  });
});

test.each([
  ["a missing setting", { MEDIA_DIR: "" }, "Set MEDIA_DIR"],
  [
    "a database that refuses the connection",
    { DATABASE_URL: environment.DATABASE_URL.replace("sillmark_test", "absent") },
    "Cannot connect to PostgreSQL",
  ],
  ["a busy port", { PORT: new URL(environment.SMTP_URL).port }, "Port \\d+ is busy"],
])("%s gets one sentence and no stack trace", (name, overrides, expectedStart) => {
  expect(runScript(["server/main.js"], overrides)).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringMatching(new RegExp(`^${expectedStart}.*\n$`)),
  });
});
