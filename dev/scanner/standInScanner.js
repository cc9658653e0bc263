import { Matrix4, Vector3 } from "three";
import { simulateMesh } from "./simulateMesh.js";
import { getTurnFraction, planSweep, TURN_COUNT } from "./sweep.js";

export const DEFAULT_SCANNER_SETTINGS = {
  hasLidar: true,
  hasMesh: true,
  canRelocalize: true,
  isMeshCollapsed: false,
  sweepDurationMs: 15_000,
  /** The fraction of the sweep at which the simulated auditor stops moving. */
  sweepLimit: 1,
  /** Overrides for the ScannerStatus events. */
  status: {},
};

const TICK_MS = 125;
const RELOCALIZATION_SWEEP_FRACTION = 0.1;
const PITCH_BY_TURN = [-0.1, -0.75, 0.65];
const ELEMENT_LISTS = ["walls", "doors", "windows", "openings", "objects"];

function createCameraTransform({ eye, progress, getTurns }) {
  const turns = Math.min(getTurns(progress), TURN_COUNT - 1e-6);
  const angle = (turns - 0.55) * 2 * Math.PI;
  const target = new Vector3(Math.cos(angle), PITCH_BY_TURN[Math.floor(turns)], Math.sin(angle)).add(eye);
  return new Matrix4()
    .lookAt(eye, target, new Vector3(0, 1, 0))
    .setPosition(eye)
    .toArray();
}

/** Returns the room with only the elements that the first turn has passed. */
function encodeVisibleRoom({ room, eye, progress, getTurns }) {
  const isVisible = (element) =>
    getTurnFraction(eye, element?.transform?.[12], element?.transform?.[14]) <= getTurns(progress);
  const lists = Object.fromEntries(ELEMENT_LISTS.map((name) => [name, (room[name] ?? []).filter(isVisible)]));
  return JSON.stringify({ ...lists, floors: room.floors ?? [] });
}

/**
 * Replays a RoomPlan export as a scan.
 * @param {() => typeof DEFAULT_SCANNER_SETTINGS & { room: { roomJson: string, mesh?: object } }} getSettings
 * @returns {import("../../src/device/interfaces.js").Scanner & { emitError: Function, getReplay: Function }}
 */
export function createStandInScanner(getSettings, onCaptureFinished = () => {}) {
  const subscribers = new Set();
  let replay = null;
  let tickTimer;
  let hasWorldMap = false;

  const listVisibleChunks = () => {
    const { hasMesh, isMeshCollapsed } = getSettings();
    const chunks = hasMesh ? replay.chunks.slice(0, Math.ceil(replay.progress * replay.chunks.length)) : [];
    return isMeshCollapsed ? chunks.slice(0, 1) : chunks;
  };

  function advanceReplay() {
    const settings = getSettings();
    const step = (Date.now() - replay.tickedAtMs) / settings.sweepDurationMs;
    const isRelocalizing = replay.relocalizationRemaining > 0;
    replay.tickedAtMs = Date.now();
    if (settings.canRelocalize) replay.relocalizationRemaining -= step;
    if (replay.isCapturing && !replay.isPaused)
      replay.progress = Math.max(replay.progress, Math.min(settings.sweepLimit, replay.progress + step));
    const status = {
      trackingState: isRelocalizing ? "relocalizing" : "normal",
      instruction: "normal",
      thermalState: "nominal",
      isInterrupted: false,
      isMeshEnabled: true,
      ambientIntensity: 1000,
      frameTimestamp: Date.now() / 1000,
      cameraTransform: createCameraTransform(replay),
      ...settings.status,
    };
    subscribers.forEach(({ onStatus }) => onStatus(status));
  }

  async function stopSession() {
    clearInterval(tickTimer);
    replay = null;
  }

  return {
    getSupport: () => (getSettings().hasLidar ? "supported" : "noLidar"),

    subscribe(subscriber) {
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },

    async startSession(useWorldMap) {
      await stopSession();
      const { roomJson, mesh, sweep = planSweep(mesh ?? simulateMesh(roomJson)) } = getSettings().room;
      replay = {
        ...sweep,
        room: JSON.parse(roomJson),
        progress: 0,
        tickedAtMs: Date.now(),
        relocalizationRemaining: useWorldMap && hasWorldMap ? RELOCALIZATION_SWEEP_FRACTION : 0,
        deliveredChunks: new Set(),
        deliveredRoomJson: null,
      };
      tickTimer = setInterval(advanceReplay, TICK_MS);
    },

    async startCapture() {
      replay.isCapturing = true;
    },

    // The stand-in never switches its mesh off.
    async enableMesh() {},

    async setPaused(isPaused) {
      if (replay) replay.isPaused = isPaused;
    },

    async takeChanges(maxChunkCount) {
      if (!replay?.progress || replay.isPaused)
        return { roomJson: null, chunks: [], removedChunkIds: [], hasMore: false };
      const { deliveredChunks, deliveredRoomJson } = replay;
      const visibleChunks = listVisibleChunks();
      const removedChunks = [...deliveredChunks].filter((chunk) => !visibleChunks.includes(chunk));
      const pendingChunks = visibleChunks.filter((chunk) => !deliveredChunks.has(chunk));
      const chunks = pendingChunks.slice(0, maxChunkCount);
      removedChunks.forEach((chunk) => deliveredChunks.delete(chunk));
      chunks.forEach((chunk) => deliveredChunks.add(chunk));
      replay.deliveredRoomJson = encodeVisibleRoom(replay);
      return {
        roomJson: replay.deliveredRoomJson === deliveredRoomJson ? null : replay.deliveredRoomJson,
        chunks,
        removedChunkIds: removedChunks.map((chunk) => chunk.id),
        hasMore: pendingChunks.length > chunks.length,
      };
    },

    async saveWorldMap() {
      hasWorldMap = true;
      return true;
    },

    async finishCapture() {
      if (!replay?.isCapturing) return;
      replay.isCapturing = false;
      onCaptureFinished();
    },

    stopSession,

    emitError: (code) => subscribers.forEach(({ onError }) => onError(code)),

    getReplay: () => replay && { chunks: replay.chunks, visibleChunkCount: listVisibleChunks().length },
  };
}
