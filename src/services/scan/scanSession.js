import pLimit from "p-limit";
import { RuleError } from "../../../domain/errors.js";
import { getArea, reopenArea } from "../../../domain/jobs/areas.js";
import { createCapture } from "../../../domain/scan/capture.js";
import { createPromptSelector } from "../../../domain/scan/guidance.js";
import { summarizeCoverage } from "../../../domain/scan/liveSummary.js";
import { createTimeSlicer } from "../../../domain/timeSlicer.js";
import { describeError } from "../errors.js";
import { settleWithin } from "../timing.js";
import { alignToWorldMap } from "./alignment.js";
import { createAutosaver } from "./autosaver.js";
import { getProblem } from "./problems.js";
import { discardAutosave, recoverScan, saveScan } from "./saveScan.js";
import { createSensorMonitor } from "./sensorMonitor.js";

/**
 * @typedef {object} ScanState
 * @property {"starting" | "aligning" | "scanning" | "paused" | "halted" | "finishing" | "ended"} phase
 *   "halted" means that the sensors are off and the capture is still in memory.
 * @property {import("../../../domain/scan/liveSummary.js").LiveSummary | null} summary
 * @property {"normal" | "limited" | "lost"} tracking
 * @property {{ text: string, icon: string }} prompt
 * @property {number[] | undefined} cameraTransform
 * @property {{ title: string, advice: string } | null} problem
 */

const POLL_INTERVAL_MS = 250;
const CHUNKS_PER_POLL = 4;
const AUTOSAVE_INTERVAL_MS = 10_000;
// Chunks keep changing while the sensors run, so draining them is bounded.
const MAX_DRAIN_POLLS = 12;
const WORLD_MAP_TIMEOUT_MS = 3000;
const ROOM_BUILD_TIMEOUT_MS = 10_000;

/**
 * Runs one scan of one area, and reports changes of its ScanState to `onChange`.
 * @param {{ current: { jobId: string, frameId: string } | null }} options.worldMapFrame
 *   The frame of the world map that the scanner holds in memory.
 */
export function createScanSession({ scanner, jobStore, createId, worldMapFrame, jobId, areaId, onChange }) {
  const capture = createCapture();
  const autosaver = createAutosaver({ jobStore, jobId, areaId, capture });
  const monitor = createSensorMonitor(scanner);
  const selectPrompt = createPromptSelector();
  const alignment = new AbortController();
  // Every step runs in this queue, so a poll, an autosave and Finish never interleave.
  const queue = pLimit(1);
  let phase = "starting";
  let frameId = createId();
  let nextAutosaveAtMs;
  let pollTimer;
  let unsubscribe;

  function setPhase(nextPhase, problem = null) {
    phase = nextPhase;
    onChange({ phase, problem });
  }

  const isCapturing = () => phase === "scanning" || phase === "paused";

  /** Runs `step` in the queue. An unexpected error halts the scan and keeps what was captured. */
  const runStep = (step) =>
    queue(() =>
      step().catch((error) =>
        haltScan(
          error instanceof RuleError
            ? { title: "The scan stopped", advice: error.message }
            : getProblem("internalError"),
        ),
      ),
    );

  async function pullChanges(maxPollCount) {
    const yieldIfDue = createTimeSlicer();
    for (let pollCount = 0, hasMore = true; hasMore && pollCount < maxPollCount; pollCount++) {
      const changes = await scanner.takeChanges(CHUNKS_PER_POLL);
      await capture.applyChanges(changes, yieldIfDue);
      hasMore = changes.hasMore;
    }
    const summary = summarizeCoverage(await capture.measureCoverage(yieldIfDue));
    const [status, tracking] = [monitor.getStatus(), monitor.getTracking()];
    const prompt = selectPrompt({ summary, status, tracking, triangleCount: capture.countTriangles() }, Date.now());
    onChange({ summary, tracking, prompt, cameraTransform: status.cameraTransform });
  }

  /** Returns the problem to show if the write fails, and null otherwise. */
  async function tryAutosave() {
    nextAutosaveAtMs = Date.now() + AUTOSAVE_INTERVAL_MS;
    try {
      await autosaver.saveAutosave({ frameId, hadTrackingLoss: monitor.hadTrackingLoss() });
      return null;
    } catch (error) {
      return { title: "Autosave failed, so the scan is paused", advice: describeError(error) };
    }
  }

  async function enterPause(problem) {
    await scanner.setPaused(true);
    setPhase("paused", problem);
  }

  async function stopSensors() {
    clearTimeout(pollTimer);
    unsubscribe?.();
    await settleWithin(scanner.stopSession(), ROOM_BUILD_TIMEOUT_MS);
  }

  async function endCapture() {
    // Stopping RoomPlan disturbs tracking, which is no fault of the scan.
    unsubscribe?.();
    try {
      await scanner.setPaused(false);
      // On a failure or timeout, the last live room is used.
      await settleWithin(scanner.finishCapture(), ROOM_BUILD_TIMEOUT_MS);
      await pullChanges(Infinity);
    } finally {
      await stopSensors();
    }
  }

  async function haltScan(problem) {
    if (phase === "ended") return;
    // The scanner has already failed; a second failure only means that there is nothing more to collect.
    await endCapture().catch(() => {});
    await tryAutosave();
    setPhase("halted", problem);
  }

  async function pollScanner() {
    if (!isCapturing()) return;
    if (phase === "scanning") {
      await pullChanges(1);
      const faultCode = monitor.findFault(capture);
      if (faultCode) return haltScan(getProblem(faultCode));
      const problem = Date.now() >= nextAutosaveAtMs ? await tryAutosave() : null;
      if (problem) await enterPause(problem);
    }
    pollTimer = setTimeout(() => runStep(pollScanner), POLL_INTERVAL_MS);
  }

  async function startTracking() {
    if (worldMapFrame.current?.jobId === jobId && !alignment.signal.aborted) {
      setPhase("aligning");
      if (await alignToWorldMap(scanner, alignment.signal)) {
        frameId = worldMapFrame.current.frameId;
        return;
      }
    }
    await scanner.startSession(false);
  }

  async function startScan() {
    const area = getArea(jobStore.getRecord(jobId), areaId);
    // Otherwise an automatic upload retry could lock the area before this scan is saved.
    if (area.status !== "scanning") await jobStore.updateRecord(jobId, (record) => reopenArea(record, areaId));
    // An interrupted first scan becomes the area's scan, so that it survives until this one is finished.
    if (area.autosave && !area.scannedAt) await recoverScan({ jobStore, createId }, jobId, areaId).catch(() => {});
    await startTracking();
    unsubscribe = scanner.subscribe({
      onStatus: monitor.recordStatus,
      onError: (code) => runStep(async () => isCapturing() && haltScan(getProblem(code))),
    });
    await scanner.startCapture();
    nextAutosaveAtMs = Date.now() + AUTOSAVE_INTERVAL_MS;
    setPhase("scanning");
    await pollScanner();
  }

  async function pauseScan() {
    if (phase !== "scanning") return;
    await pullChanges(MAX_DRAIN_POLLS);
    await enterPause(await tryAutosave());
  }

  async function resumeScan() {
    if (phase !== "paused") return;
    await scanner.setPaused(false);
    setPhase("scanning");
  }

  async function finishScan() {
    if (!isCapturing() && phase !== "halted") return false;
    const wasCapturing = isCapturing();
    setPhase("finishing");
    if (wasCapturing) {
      const hasWorldMap = await settleWithin(scanner.saveWorldMap(), WORLD_MAP_TIMEOUT_MS);
      worldMapFrame.current = hasWorldMap ? { jobId, frameId } : null;
      await endCapture();
    }
    if (autosaver.restoreCollapsedMesh()) monitor.recordTrackingLoss();
    try {
      await saveScan(
        { jobStore, createId },
        { jobId, areaId, capture, frameId, hadTrackingLoss: monitor.hadTrackingLoss() },
      );
      setPhase("ended");
      return true;
    } catch (error) {
      setPhase("halted", { title: "The scan isn't saved yet", advice: describeError(error) });
      return false;
    }
  }

  function endSession({ shouldDiscard }) {
    alignment.abort();
    return queue(async () => {
      if (phase === "ended") return;
      if (!shouldDiscard) await tryAutosave();
      // If the disk is full, the autosave stays and is offered for recovery.
      else if (autosaver.hasAutosave()) await discardAutosave(jobStore, jobId, areaId).catch(() => {});
      await stopSensors();
      setPhase("ended");
    });
  }

  return {
    /** Starts after `scannerReleased` resolves. */
    startScan: (scannerReleased) => runStep(() => scannerReleased.then(startScan)),
    pauseScan: () => runStep(pauseScan),
    resumeScan: () => runStep(resumeScan),
    /** Resolves to true once the scan is stored. */
    finishScan: () => runStep(finishScan),
    skipAlignment: () => alignment.abort(),
    discardScan: () => endSession({ shouldDiscard: true }),
    /** Stops the sensors. An unfinished scan stays recoverable from its autosave. */
    closeSession: () => endSession({ shouldDiscard: false }),
  };
}
