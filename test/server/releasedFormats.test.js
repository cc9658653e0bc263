import { cpSync, readFileSync } from "node:fs";
import { afterAll, describe, expect, test } from "vitest";
import { computeBlockLoad } from "../../domain/checks/blockLoad.js";
import { decodeObservedGlb } from "../../domain/scan/observedGlb.js";
import { connectDatabase } from "../../server/database.js";
import { getComponent } from "../support/builders.js";
import { nodeCipher } from "../support/nodeCipher.js";
import { startServerProcess } from "../support/serverProcess.js";
import { createTestPhone } from "../support/testPhone.js";
import { createServerDriver, createTestEnvironment, TEST_PASSWORD } from "../support/testServer.js";

// Written by release 1.0.0 from the sample house, and never regenerated. The bathroom is uploaded, the loft bedroom is
// in a frozen handoff, and the hall is an autosave.
const FIXTURE_DIRECTORY = "test/fixtures/v1";

const readFixture = (name) => readFileSync(`${FIXTURE_DIRECTORY}/${name}`);
const manifest = JSON.parse(readFixture("handoff/manifest.json"));
const jobId = manifest.job.id;

describe("a version 1 phone store", () => {
  async function openStore() {
    const phone = await createTestPhone();
    cpSync(`${FIXTURE_DIRECTORY}/phone`, phone.directory, { recursive: true });
    phone.keychainItems = new Map(Object.entries(JSON.parse(readFixture("keychain.json"))));
    await phone.launchApp();
    return phone;
  }

  test("keeps its form entries", async () => {
    const record = (await openStore()).getRecord(jobId);
    expect(getComponent(record, "Window 1", "Loft bedroom")).toMatchObject({
      widthM: 1,
      heightM: 1.3,
      side: "exterior",
      attributes: { glazingLayers: 2 },
    });
  });

  test("keeps its preferences", async () => {
    expect((await openStore()).getState().preferences.unitSystem).toBe("imperial");
  });

  test("opens every sealed file", async () => {
    const phone = await openStore();
    const sealedFiles = Object.entries(phone.getRecord(jobId).sealedFiles);
    expect(sealedFiles).toHaveLength(11);
    for (const [path, { sha256 }] of sealedFiles)
      expect(await nodeCipher.computeSha256(await phone.getActions().readSealedFile(jobId, path))).toBe(sha256);
  });

  test("recovers its autosave", async () => {
    const phone = await openStore();
    await phone.getActions().recoverScan(jobId, phone.getRecord(jobId).areas[2].id);
    expect(getComponent(phone.getRecord(jobId), "Floor 1", "Hall").areaM2).toBeCloseTo(3.08 * 2.68);
  });
});

describe("a version 1 database", async () => {
  const { environment, destroyEnvironment } = await createTestEnvironment();
  // The dump changes its connection's search path, so that connection is not reused.
  const restoreConnection = await connectDatabase(environment.DATABASE_URL);
  await restoreConnection.raw(readFixture("database.sql").toString()).finally(() => restoreConnection.destroy());
  cpSync(`${FIXTURE_DIRECTORY}/media`, environment.MEDIA_DIR, { recursive: true });
  const { url, stopProcess } = await startServerProcess(environment);
  const server = createServerDriver(await connectDatabase(environment.DATABASE_URL), url);
  const coordinator = await server.addUser("coordinator");
  const sendAsCoordinator = (route) => server.sendRequest(route, { user: coordinator });
  const { job, areas } = (await sendAsCoordinator(`GET /coordinator/jobs/${jobId}`)).body;
  afterAll(() => Promise.all([stopProcess(), server.database.destroy()]).then(destroyEnvironment));

  test("gives the same block load", () => {
    // 750 W, plus (5.9 m² × 0.47 and 0.8 m² × 2.16) × 47 K.
    expect(computeBlockLoad(areas, job.designTemperature).blockLoadW).toBe(961);
  });

  test("serves its mesh", async () => {
    const { bytes } = await sendAsCoordinator(`GET /coordinator/areas/${areas[0].id}/observed.glb`);
    expect(decodeObservedGlb(new Uint8Array(bytes))).toHaveLength(2);
  });

  test("signs its auditor in and accepts a version 1 handoff", async () => {
    const { body: auditor } = await server.sendRequest("POST /auth/login", {
      body: { email: "auditor@example.com", password: TEST_PASSWORD },
    });
    const contents = manifest.files.map(({ key }) => [key, readFixture(`handoff/${key}`)]);
    expect((await server.sendHandoff(auditor, { manifest, contents })).body).toMatchObject({
      state: "committed",
      fileCount: 4,
    });
  });
});
