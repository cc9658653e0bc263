import { randomBytes } from "node:crypto";
import { expect } from "vitest";
import { computeBlockLoad } from "../../../domain/checks/blockLoad.js";
import { isAreaEditable } from "../../../domain/jobs/areas.js";
import { computeTotals } from "../../../domain/report/totals.js";
import { hasReadableMesh } from "../../../domain/report/warnings.js";
import { buildAsset } from "../../support/builders.js";
import { nodeCipher } from "../../support/nodeCipher.js";
import { createTestPhone, injectWriteFaults } from "../../support/testPhone.js";
import { TEST_PASSWORD } from "../../support/testServer.js";
import { startFaultProxy } from "./faultProxy.js";

const MAX_STEP_COUNT = 80;
const AREA_COUNT = 2;

/** Connects a phone of a new auditor to the cluster through a fault proxy. */
export async function connectPhone(cluster, phoneOptions) {
  const user = await cluster.getServer().addUser();
  const proxy = await startFaultProxy(() => cluster.getServer().url);
  const phone = await createTestPhone({ user, apiUrl: proxy.url, ...phoneOptions });
  await phone.getActions().syncWithServer();
  proxy.exchanges.length = 0;
  return { user, proxy, phone };
}

export function editFirstWall(phone, area, heightM) {
  const edit = { type: "wall", typed: { heightM }, attributes: { side: "exterior" } };
  return phone.getActions().saveComponent(area.jobId, area.components[0].id, edit);
}

function selectAreaStep(phone, record, area) {
  const actions = phone.getActions();
  const { jobId, id } = area;
  if (area.autosave) return () => actions.recoverScan(jobId, id);
  if (isAreaEditable(record, area)) {
    if (!hasReadableMesh(area)) return () => phone.scanArea(jobId, id);
    if (!area.components[0].confirmed) return () => editFirstWall(phone, area, 2.6);
    if (area === record.areas[0] && area.assets.length === 0) {
      return () => actions.saveAsset(jobId, buildAsset({ areaId: id }), { photoBytes: randomBytes(3000) });
    }
  }
  return area.status === "scanning" ? () => actions.parkArea(jobId, id) : null;
}

/** Returns what an auditor would do next, judging only by what the app shows, or null when nothing is left. */
function selectNextStep({ phone, jobId }) {
  const actions = phone.getActions();
  const record = phone.getRecord(jobId);
  if (!record || record.outbox.length > 0) return actions.syncWithServer;
  if (record.job.status === "assigned") return () => actions.confirmProperty(jobId);
  if (record.handoff) return () => actions.resumeUpload(jobId);
  if (record.areas.length < AREA_COUNT)
    return () => actions.addArea(jobId, { name: `Room ${record.areas.length}`, level: 0 });
  const areaStep = record.areas.map((area) => selectAreaStep(phone, record, area)).find(Boolean);
  if (areaStep) return areaStep;
  if (record.areas.some((area) => area.status === "parked" && hasReadableMesh(area)))
    return () => phone.uploadAreas(jobId);
  return record.job.status === "uploaded" ? () => actions.completeJob(jobId) : null;
}

async function performRequestedActions(audit) {
  const { phone, jobId, user, shouldEditArea, shouldSignOut } = audit;
  Object.assign(audit, { shouldEditArea: false, shouldSignOut: false });
  if (shouldEditArea) await editFirstWall(phone, phone.getRecord(jobId).areas[0], 2.7);
  if (!shouldSignOut) return;
  audit.isSwitchingSession = true;
  await phone.getSession().signOut();
  await phone.getSession().signIn({ email: user.email, password: TEST_PASSWORD });
  audit.isSwitchingSession = false;
}

async function relaunchApp({ phone, jobId }) {
  const shownRecord = phone.getRecord(jobId);
  await phone.launchApp();
  if (phone.isKeychainLocked) {
    expect(phone.getSession().phase).toBe("keyUnreadable");
    phone.isKeychainLocked = false;
    await phone.getSession().restoreSession();
  }
  expect(phone.getState().unreadableJobCount).toBe(0);
  // A write that completed just before the kill is newer than what the app had shown.
  const loadedRecord = phone.getRecord(jobId);
  if (shownRecord && !(loadedRecord?.job.updatedAt > shownRecord.job.updatedAt))
    expect(loadedRecord).toEqual(shownRecord);
}

const listUploadedAreas = (record) => record?.areas.filter((area) => area.status === "uploaded") ?? [];

/** Asserts that the server holds exactly the areas that read "uploaded", with the phone's bytes and figures. */
export async function expectServerToMatchPhone(cluster, record) {
  const { job, areas, receipts } = (await cluster.sendAsCoordinator(`GET /coordinator/jobs/${record.job.id}`)).body;
  const uploadedAreas = listUploadedAreas(record);
  expect(areas).toMatchObject(uploadedAreas.map(({ id, components }) => ({ id, components })));
  expect(receipts).toEqual(record.receipts);
  expect([job.userId, job.status]).toEqual([record.job.userId, record.job.status]);
  expect(computeTotals(areas)).toEqual(computeTotals(uploadedAreas));
  expect(computeBlockLoad(areas, job.designTemperature)).toEqual(
    computeBlockLoad(uploadedAreas, record.job.designTemperature),
  );
  for (const { id, meshObservedPath, assets, missingPaths } of uploadedAreas) {
    const photos = assets
      .map((asset) => [`photos/${asset.id}`, asset.ratingPhotoPath])
      .filter(([, path]) => !missingPaths.includes(path));
    for (const [name, path] of [["observed.glb", meshObservedPath], ...photos]) {
      const { bytes } = await cluster.sendAsCoordinator(`GET /coordinator/areas/${id}/${name}`);
      expect(await nodeCipher.computeSha256(bytes)).toBe(record.sealedFiles[path].sha256);
    }
  }
}

async function driveAudit(audit) {
  const { phone, cluster, jobId } = audit;
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount++) {
    if (!phone.isRunning()) await relaunchApp(audit);
    const performStep = selectNextStep(audit);
    if (!performStep) return;
    audit.lastShownRecord = phone.getRecord(jobId);
    try {
      await performStep();
      if (phone.isRunning()) await performRequestedActions(audit);
    } catch (error) {
      if (phone.isRunning()) expect(["WriteError", "RuleError"], error.stack).toContain(error.name);
    }
    const shownAsUploaded = listUploadedAreas(phone.getRecord(jobId)).map((area) => area.id);
    expect(await cluster.database("areas").where({ jobId }).pluck("id")).toEqual(
      expect.arrayContaining(shownAsUploaded),
    );
  }
  throw new Error(
    `The audit did not end within ${MAX_STEP_COUNT} steps: ${JSON.stringify(phone.getState().uploads[jobId])}`,
  );
}

/**
 * Audits an assigned two-area job from confirmation to completion, through the given faults, and then compares the
 * server with the phone. Returns the job's record, the routes requested and the number of writes.
 * @param {(exchange: object, index: number) => Function | undefined} [faults.selectRequestFault]
 */
export async function runAudit(cluster, { selectRequestFault, writeFaults = {}, uploadChunkDelayMs } = {}) {
  const { user, proxy, phone } = await connectPhone(cluster, { uploadChunkDelayMs });
  const { id: jobId } = await cluster.getServer().assignJob(user);
  const audit = { cluster, user, phone, jobId, lateExchanges: [] };
  const countWrites = injectWriteFaults(phone, writeFaults);
  let requestFaultCount = 0;
  proxy.handleExchange = (exchange, index) => {
    const applyFault = !audit.isSwitchingSession && selectRequestFault?.(exchange, index);
    if (!applyFault) return exchange.relayRequest();
    requestFaultCount++;
    return applyFault(exchange, audit);
  };

  await driveAudit(audit);
  const result = {
    routes: proxy.exchanges.map((exchange) => exchange.route),
    writeCount: countWrites(),
    requestFaultCount,
  };
  proxy.clearFault();
  injectWriteFaults(phone, {});
  await Promise.all([...proxy.pendingHandlers, ...audit.lateExchanges.map((exchange) => exchange.forwardRequest())]);
  await relaunchApp(audit);
  await phone.getActions().syncWithServer();
  await expectServerToMatchPhone(cluster, phone.getRecord(jobId));
  return { ...result, record: phone.getRecord(jobId) };
}
