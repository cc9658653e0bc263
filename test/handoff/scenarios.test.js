import { readdirSync, readFileSync } from "node:fs";
import { describe, expect, test, vi } from "vitest";
import { listWarnings } from "../../domain/report/warnings.js";
import { buildAsset } from "../support/builders.js";
import { FAST_TIMING, FILE_DAMAGE } from "../support/testPhone.js";
import { TEST_PASSWORD } from "../support/testServer.js";
import { connectPhone, editFirstWall, expectServerToMatchPhone } from "./support/audit.js";
import { startCluster } from "./support/cluster.js";
import { REQUEST_FAULTS } from "./support/requestFaults.js";

const cluster = await startCluster();
const dropRequest = REQUEST_FAULTS["it is dropped"];
const waitUntil = (isTrue) => vi.waitUntil(isTrue, { timeout: 20_000, interval: 10 });

async function prepareBuilding() {
  const { phone, ...connection } = await connectPhone(cluster, {
    timing: { ...FAST_TIMING, uploadIdleTimeoutMs: 30_000 },
  });
  const jobId = await phone.createParkedBuilding(["Kitchen", "Hall"], "77 Secret Crescent");
  const getRecord = () => phone.getRecord(jobId);
  return {
    ...connection,
    phone,
    jobId,
    getRecord,
    uploadAreas: () => phone.uploadAreas(jobId),
    async expectStatuses(...statuses) {
      expect(getRecord().areas.map((area) => area.status)).toEqual(statuses);
      await expectServerToMatchPhone(cluster, getRecord());
    },
  };
}

describe("a second server process finishes the handoff", () => {
  test("when the first is killed in a file", async () => {
    const { proxy, uploadAreas, expectStatuses } = await prepareBuilding();
    proxy.injectFault(/^PUT/, async (exchange) => {
      proxy.clearFault();
      await exchange.forwardHalf();
      await waitUntil(() => readdirSync(`${cluster.environment.MEDIA_DIR}/tmp`).length > 0);
      await cluster.killActiveProcess();
      exchange.dropConnection();
    });
    await uploadAreas();
    await expectStatuses("uploaded", "uploaded");
  });

  test("when the first is killed in a commit", async () => {
    const { uploadAreas, expectStatuses } = await prepareBuilding();
    let upload;
    await cluster.database.transaction(async (transaction) => {
      // The commit blocks on this lock after it has inserted the job.
      await transaction.raw("lock table areas in share mode");
      upload = uploadAreas();
      await waitUntil(() =>
        transaction("pg_locks").where({ granted: false }).whereRaw("relation = 'areas'::regclass").first(),
      );
      await cluster.killActiveProcess();
    });
    await upload;
    await expectStatuses("uploaded", "uploaded");
  });
});

describe("an edit after a failed upload", () => {
  test("before commit was sent goes up in a new handoff", async () => {
    const { phone, proxy, getRecord, uploadAreas, expectStatuses } = await prepareBuilding();
    proxy.injectFault(/\.assets$/, dropRequest);
    await uploadAreas();
    const firstHandoffId = getRecord().handoff.manifest.id;
    await editFirstWall(phone, getRecord().areas[0], 2.8);
    proxy.clearFault();
    await uploadAreas();
    expect(getRecord().receipts[0].id).not.toBe(firstHandoffId);
    await expectStatuses("uploaded", "uploaded");
  });

  test("after commit was sent is refused until the server has answered", async () => {
    const { phone, proxy, getRecord, uploadAreas, expectStatuses } = await prepareBuilding();
    proxy.injectFault(/commit$/, REQUEST_FAULTS["its response is dropped"]);
    await uploadAreas();
    await expect(editFirstWall(phone, getRecord().areas[0], 2.8)).rejects.toThrow(/until the server answers/);
    proxy.clearFault();
    await uploadAreas();
    await expectStatuses("uploaded", "uploaded");
  });
});

describe.each(Object.entries(FILE_DAMAGE))("an area whose mesh is %s", (damage, damageFile) => {
  test("stays behind with a warning while the other goes", async () => {
    const { phone, getRecord, uploadAreas, expectStatuses } = await prepareBuilding();
    damageFile(phone.resolveAccountPath(getRecord().areas[1].meshObservedPath));
    await uploadAreas();
    expect(listWarnings(getRecord().areas[1])).toMatchObject([{ code: "missing_file" }]);
    await expectStatuses("uploaded", "parked");
  });

  test("during the upload drops the handoff and gets the warning", async () => {
    const { phone, jobId, getRecord } = await prepareBuilding();
    await phone.getActions().freezeHandoff(jobId);
    damageFile(phone.resolveAccountPath(getRecord().areas[1].meshObservedPath));
    await phone.getActions().resumeUpload(jobId);
    expect(getRecord()).toMatchObject({ handoff: null, areas: [{ status: "parked" }, { status: "parked" }] });
    expect(listWarnings(getRecord().areas[1])).toMatchObject([{ code: "missing_file" }]);
  });
});

test("a lost photo only warns", async () => {
  const { phone, jobId, getRecord, uploadAreas, expectStatuses } = await prepareBuilding();
  await phone
    .getActions()
    .saveAsset(jobId, buildAsset({ areaId: getRecord().areas[0].id }), { photoBytes: Buffer.from("photo") });
  FILE_DAMAGE.deleted(phone.resolveAccountPath(getRecord().areas[0].assets[0].ratingPhotoPath));
  await uploadAreas();
  expect(listWarnings(getRecord().areas[0])).toMatchObject([{ code: "missing_file" }]);
  await expectStatuses("uploaded", "uploaded");
});

test("a job cancelled mid-upload is received after cancellation and stays cancelled", async () => {
  const { user, phone, proxy } = await connectPhone(cluster);
  const { id: jobId } = await cluster.getServer().assignJob(user);
  await phone.getActions().syncWithServer();
  await phone.getActions().confirmProperty(jobId);
  await phone.addParkedArea(jobId, "Kitchen");
  proxy.injectFault(/\.assets$/, (exchange) =>
    cluster.sendAsCoordinator(`POST /coordinator/jobs/${jobId}/cancel`).then(exchange.relayRequest),
  );
  await phone.uploadAreas(jobId);
  expect(phone.getRecord(jobId)).toMatchObject({
    job: { status: "cancelled" },
    receipts: [{ receivedAfterCancellation: true }],
  });
  await expectServerToMatchPhone(cluster, phone.getRecord(jobId));
});

test("a forgotten room joins the same building in a second handoff", async () => {
  const { phone, jobId, uploadAreas, expectStatuses } = await prepareBuilding();
  await uploadAreas();
  await phone.addParkedArea(jobId, "Attic");
  await uploadAreas();
  await expectStatuses("uploaded", "uploaded", "uploaded");
});

test("a design temperature chosen after the manifest was frozen reaches the dashboard", async () => {
  const { phone, jobId, uploadAreas, expectStatuses } = await prepareBuilding();
  await phone.getActions().freezeHandoff(jobId);
  await phone.getActions().setDesignTemperature(jobId, { city: null, outdoorC: -31 });
  await uploadAreas();
  await phone.getActions().syncWithServer();
  await expectStatuses("uploaded", "uploaded");
});

test("an interrupted upload resumes by itself on relaunch", async () => {
  const { phone, jobId, getRecord, expectStatuses } = await prepareBuilding();
  await phone.getActions().freezeHandoff(jobId);
  await phone.launchApp();
  await waitUntil(() => getRecord().handoff === null);
  await expectStatuses("uploaded", "uploaded");
});

test("a completion made offline arrives once after a relaunch", async () => {
  const { phone, proxy, jobId, getRecord, uploadAreas } = await prepareBuilding();
  await uploadAreas();
  proxy.injectFault(/./, dropRequest);
  await phone.getActions().completeJob(jobId);
  await phone.launchApp();
  expect(getRecord().job.status).toBe("uploaded");
  proxy.clearFault();
  await waitUntil(() => getRecord().job.status === "completed");
  expect(await cluster.database("jobActions").where({ jobId }).pluck("type")).toEqual(["complete"]);
});

test("a refused action leaves a notice and blocks no other job", async () => {
  const { user, phone } = await connectPhone(cluster);
  const [cancelled, open] = await Promise.all([1, 2].map(() => cluster.getServer().assignJob(user)));
  await phone.getActions().syncWithServer();
  await cluster.sendAsCoordinator(`POST /coordinator/jobs/${cancelled.id}/cancel`);
  await Promise.all([cancelled, open].map(({ id }) => phone.getActions().confirmProperty(id)));
  await waitUntil(
    () => phone.getRecord(cancelled.id).job.status === "cancelled" && phone.getRecord(open.id).outbox.length === 0,
  );
  expect(phone.getRecord(cancelled.id)).toMatchObject({
    outbox: [],
    notice: expect.stringMatching(/refused.*Cancelled/),
  });
});

describe.each([
  ["a file", /\.components$/],
  ["the commit", /commit$/],
  ["a token refresh", /refresh$/],
])("when A signs out during %s and B signs in before the response", (name, routePattern) => {
  test("nothing of A is shown to or sent as B, and A can finish later", async () => {
    const { user, phone, proxy, getRecord, uploadAreas, expectStatuses } = await prepareBuilding();
    const otherUser = await cluster.getServer().addUser();
    const switchTo = ({ email }) =>
      phone
        .getSession()
        .signOut()
        .then(() => phone.getSession().signIn({ email, password: TEST_PASSWORD }));
    let sendLateResponse;
    proxy.injectFault(routePattern, async (exchange) => {
      const response = await exchange.forwardRequest();
      sendLateResponse = () => exchange.sendResponse(response);
    });
    await cluster.expireAccessTokens(user);
    const upload = uploadAreas();
    await waitUntil(() => sendLateResponse);

    proxy.clearFault();
    proxy.exchanges.length = 0;
    await switchTo(otherUser);
    sendLateResponse();
    await upload;
    await phone.getActions().syncWithServer();
    expect(phone.getState()).toEqual(expect.objectContaining({ records: {}, uploads: {} }));
    expect(proxy.exchanges.filter(({ route }) => route.includes("/handoffs"))).toEqual([]);
    expect(JSON.parse(phone.keychainItems.get("session")).user.id).toBe(otherUser.id);

    await switchTo(user);
    await waitUntil(() => getRecord().handoff === null);
    await expectStatuses("uploaded", "uploaded");
  });
});

test("a refused refresh returns to sign-in only after the open form is released", async () => {
  const { user, phone } = await prepareBuilding();
  const releaseHold = phone.getSession().holdSession();
  await cluster.sendAsCoordinator(`POST /coordinator/users/${user.id}/disable`);
  await phone.getActions().syncWithServer();
  expect(phone.getSession().phase).toBe("ready");
  releaseHold();
  await expect.poll(() => phone.getSession().phase).toBe("signedOut");
});

test("no address, name, mesh or photo is stored unencrypted on the phone", async () => {
  const { phone, jobId, getRecord } = await prepareBuilding();
  await phone
    .getActions()
    .saveAsset(jobId, buildAsset({ areaId: getRecord().areas[0].id }), { photoBytes: Buffer.from("JFIF photo") });
  await phone.getActions().freezeHandoff(jobId);
  const contents = [
    ...phone.listStoredFiles().map((filePath) => filePath + readFileSync(filePath, "latin1")),
    ...phone.cacheItems,
    ...phone.keychainItems,
  ];
  expect(contents.length).toBeGreaterThan(12);
  expect(contents.join()).not.toMatch(/Secret Crescent|Kitchen|KHR_mesh|bufferViews|JFIF photo|components/);
});
