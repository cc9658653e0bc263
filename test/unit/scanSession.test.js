import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { SAMPLE_ROOMS } from "../../dev/scanner/sampleHouse.js";
import { scanRoom } from "../../dev/scanner/scanRoom.js";
import { createStandInScanner, DEFAULT_SCANNER_SETTINGS } from "../../dev/scanner/standInScanner.js";
import { listWarnings } from "../../domain/report/warnings.js";
import { getProblem, PROBLEM_CODES } from "../../src/services/scan/problems.js";
import { nodeCipher } from "../support/nodeCipher.js";
import { createTestPhone, injectWriteFaults, WRITE_FAULTS } from "../support/testPhone.js";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const advanceSeconds = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

async function prepareScanner(overrides) {
  const settings = { ...DEFAULT_SCANNER_SETTINGS, room: SAMPLE_ROOMS[3], ...overrides };
  const scanner = createStandInScanner(() => settings);
  const phone = await createTestPhone({ scanner });
  const jobId = await phone.getActions().createBuilding({ addressLabel: "12 Sample Lane" });

  async function startScan(existingAreaId) {
    const areaId = existingAreaId ?? (await phone.getActions().addArea(jobId, { name: "Room", level: 0 }));
    const state = {};
    const session = phone.getActions().openScanSession(jobId, areaId, (changes) => Object.assign(state, changes));
    const getArea = () => phone.getRecord(jobId).areas.find((area) => area.id === areaId);
    const finishScan = () => session.finishScan().then(getArea);
    async function relaunchAndRecover() {
      await phone.launchApp();
      await phone.getActions().recoverScan(jobId, areaId);
      return getArea();
    }
    return { ...session, state, getArea, finishScan, relaunchAndRecover };
  }

  async function scanWholeRoom() {
    const scan = await startScan();
    await advanceSeconds(18);
    return scan.finishScan();
  }

  return { settings, scanner, phone, startScan, scanWholeRoom };
}

async function scanForSeconds(seconds, overrides) {
  const context = await prepareScanner(overrides);
  const scan = await context.startScan();
  await advanceSeconds(seconds);
  return { ...context, ...scan };
}

const listWarningCodes = (area) => listWarnings(area).map((warning) => warning.code);

test("five scans in a row each start clean", async () => {
  const { settings, phone, scanWholeRoom } = await prepareScanner();
  for (const room of SAMPLE_ROOMS.slice(0, 5)) {
    settings.room = room;
    const area = await scanWholeRoom();
    const expected = await scanRoom(room);
    expect(area.components.map(({ sourceId }) => sourceId)).toEqual(
      expected.area.components.map(({ sourceId }) => sourceId),
    );
    expect(phone.getRecord(area.jobId).sealedFiles[area.meshObservedPath].sha256).toBe(
      await nodeCipher.computeSha256(expected.observedGlb),
    );
  }
});

describe("autosave", () => {
  test.each([
    [9, false],
    [11, true],
  ])("after %d s has run: %s", async (seconds, hasRun) => {
    expect((await scanForSeconds(seconds)).getArea().autosave !== null).toBe(hasRun);
  });

  test("on Pause keeps what the screen showed", async () => {
    const scan = await scanForSeconds(6);
    await scan.pauseScan();
    expect((await scan.relaunchAndRecover()).coveragePct).toBe(scan.state.summary.coveragePct);
  });

  test.each(Object.keys(WRITE_FAULTS))(
    "leaves the last whole one recoverable at each write, when %s",
    async (faultName) => {
      for (let index = 0, writeCount = Infinity; index <= writeCount; index++) {
        const scan = await scanForSeconds(4);
        await scan.pauseScan();
        const firstCoveragePct = scan.state.summary.coveragePct;
        await scan.resumeScan();
        await advanceSeconds(2);
        const countWrites = injectWriteFaults(scan.phone, { [index]: faultName });
        await scan.pauseScan();
        writeCount = countWrites();
        injectWriteFaults(scan.phone, {});
        expect([firstCoveragePct, scan.state.summary.coveragePct]).toContain(
          (await scan.relaunchAndRecover()).coveragePct,
        );
      }
    },
  );

  test("pauses the scan and says why when the disk is full", async () => {
    const scan = await scanForSeconds(5);
    injectWriteFaults(scan.phone, ["the disk is full"]);
    await advanceSeconds(6);
    expect(scan.state).toMatchObject({ phase: "paused", problem: { advice: expect.stringMatching(/Free up/) } });
  });

  test.each(["relaunchAndRecover", "finishScan"])("is not replaced by a collapsed mesh, on %s", async (method) => {
    const scan = await scanForSeconds(21);
    scan.settings.isMeshCollapsed = true;
    await advanceSeconds(11);
    expect(scan.state.summary.coveragePct).toBeLessThan(20);
    expect((await scan[method]()).coveragePct).toBeGreaterThan(95);
  });
});

test("Finish can be repeated after the disk was full", async () => {
  const scan = await scanForSeconds(16);
  injectWriteFaults(scan.phone, ["the disk is full"]);
  expect((await scan.finishScan()).scannedAt).toBeNull();
  expect((await scan.finishScan()).coveragePct).toBeGreaterThan(95);
});

test.each(PROBLEM_CODES)("the capture error %s keeps what was captured and says what to do", async (code) => {
  const scan = await scanForSeconds(8);
  scan.scanner.emitError(code);
  await advanceSeconds(1);
  expect(scan.state).toMatchObject({ phase: "halted", problem: getProblem(code) });
  expect((await scan.relaunchAndRecover()).coveragePct).toBeGreaterThan(20);
});

test("a critically hot phone stops the sensors", async () => {
  const scan = await scanForSeconds(1, { status: { thermalState: "critical" } });
  expect([scan.state.problem, scan.scanner.getReplay()]).toEqual([getProblem("deviceTooHot"), null]);
});

test("a scan without a mesh stops after 10 s and keeps its components", async () => {
  const scan = await scanForSeconds(11, { hasMesh: false });
  expect(scan.state.problem).toBe(getProblem("noMesh"));
  const area = await scan.finishScan();
  expect(area.components.length).toBeGreaterThan(5);
  expect(listWarningCodes(area)).toContain("missing_file");
});

test("scene reconstruction is switched back on at most three times", async () => {
  const { scanner, startScan } = await prepareScanner({ status: { isMeshEnabled: false } });
  const enableMesh = vi.spyOn(scanner, "enableMesh");
  await startScan();
  await advanceSeconds(8);
  expect(enableMesh).toHaveBeenCalledTimes(3);
});

test.each([
  [{ trackingState: "notAvailable" }, true],
  [{ isInterrupted: true }, true],
  [{ frameTimestamp: 1 }, true],
  [{ trackingState: "excessiveMotion" }, false],
])("five seconds of status %j leaves a tracking_lost warning: %s", async (status, hasWarning) => {
  const scan = await scanForSeconds(3);
  scan.settings.status = status;
  await advanceSeconds(5);
  scan.settings.status = {};
  await advanceSeconds(1);
  expect(listWarningCodes(await scan.finishScan()).includes("tracking_lost")).toBe(hasWarning);
});

describe("the second area", () => {
  test.each([
    ["shares the first one's frame after relocalizing", true, () => advanceSeconds(2)],
    ["starts a new frame after Skip", false, (scan) => scan.skipAlignment()],
    ["starts a new frame after a timeout", false, () => advanceSeconds(45)],
  ])("%s", async (name, canRelocalize, endAlignment) => {
    const { startScan, scanWholeRoom } = await prepareScanner({ canRelocalize });
    const firstArea = await scanWholeRoom();
    const scan = await startScan();
    await advanceSeconds(0.5);
    expect(scan.state.phase).toBe("aligning");
    await endAlignment(scan);
    await advanceSeconds(5);
    expect((await scan.finishScan()).frameId === firstArea.frameId).toBe(canRelocalize);
  });
});

test("a rescan takes its area out of a failed handoff at once", async () => {
  const { phone, startScan, scanWholeRoom } = await prepareScanner();
  const { id, jobId } = await scanWholeRoom();
  await phone.getActions().parkArea(jobId, id);
  await Promise.all([phone.uploadAreas(jobId), advanceSeconds(1)]);
  await startScan(id);
  await advanceSeconds(0.1);
  expect(phone.getRecord(jobId)).toMatchObject({ handoff: null, areas: [{ status: "scanning" }] });
});

test("a discarded rescan leaves the old scan as it was", async () => {
  const { startScan, scanWholeRoom } = await prepareScanner();
  const area = await scanWholeRoom();
  const rescan = await startScan(area.id);
  await advanceSeconds(13);
  await rescan.discardScan();
  expect(rescan.getArea()).toEqual(area);
});
