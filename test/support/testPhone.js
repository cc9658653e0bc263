import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { onTestFinished } from "vitest";
import { simulateMesh } from "../../dev/scanner/simulateMesh.js";
import { planSweep } from "../../dev/scanner/sweep.js";
import { createSessionStorage } from "../../src/services/store/sessionStorage.js";
import { createSessionStore } from "../../src/state/sessionStore.js";
import { buildRoom } from "./builders.js";
import { createItemStore } from "./itemStore.js";
import { nodeCipher } from "./nodeCipher.js";
import { createNodeFiles } from "./nodeFiles.js";

export const FAST_TIMING = { jsonTimeoutMs: 10_000, uploadIdleTimeoutMs: 700, retryDelaysMs: [5, 5, 5, 5, 5] };

const roomJson = JSON.stringify(buildRoom());
const { chunks } = planSweep(simulateMesh(roomJson, 0.4), 2);

/** A scanner that delivers a whole small room at once. */
const instantScanner = {
  ...Object.fromEntries(
    ["startSession", "startCapture", "setPaused", "saveWorldMap", "finishCapture", "stopSession"].map((name) => [
      name,
      async () => {},
    ]),
  ),
  subscribe: () => () => {},
  takeChanges: async () => ({ roomJson, chunks, hasMore: false }),
};

/** Wraps every method of `target` so that `assertUsable` runs first. */
const guardMethods = (target, assertUsable) =>
  Object.fromEntries(
    Object.entries(target).map(([name, method]) => [
      name,
      async (...args) => {
        assertUsable();
        return method(...args);
      },
    ]),
  );

/**
 * A phone that runs the app's real state and services. Its directory, keychain and cache outlive each launch.
 * `interceptWrite(writeBytes, bytes)` replaces a file write, to inject faults. By default there is no network.
 */
export async function createTestPhone({
  user = { id: randomUUID() },
  apiUrl = "offline://",
  timing = FAST_TIMING,
  scanner = instantScanner,
  ...fileOptions
} = {}) {
  const containerDirectory = fs.mkdtempSync(path.join(tmpdir(), "sillmark-phone-"));
  let appProcess;

  function createDevice(currentProcess) {
    const assertRunning = () => {
      if (!currentProcess.isRunning) throw new Error("The app process was killed");
    };
    const assertUnlocked = () => {
      assertRunning();
      if (phone.isKeychainLocked) throw new Error("The keychain is locked");
    };
    const files = createNodeFiles(phone.directory, fileOptions);
    const writeBytes = (filePath, bytes) =>
      phone.interceptWrite((content) => files.writeBytes(filePath, content), bytes);
    return {
      apiUrl,
      scanner,
      cipher: nodeCipher,
      createId: randomUUID,
      files: guardMethods({ ...files, writeBytes }, assertRunning),
      keychain: guardMethods(createItemStore(phone.keychainItems), assertUnlocked),
      cache: guardMethods(createItemStore(phone.cacheItems), assertRunning),
      network: { subscribe: () => () => {} },
    };
  }

  const phone = {
    directory: path.join(containerDirectory, randomUUID()),
    keychainItems: new Map(),
    cacheItems: new Map(),
    isKeychainLocked: false,
    interceptWrite: (writeBytes, bytes) => writeBytes(bytes),

    isRunning: () => appProcess.isRunning,
    getSession: () => appProcess.sessionStore.getState(),
    getActions: () => phone.getSession().account.actions,
    getState: () => phone.getSession().account.store.getState(),
    getRecord: (jobId) => phone.getState().records[jobId],
    resolveAccountPath: (relativePath) => path.join(phone.directory, "accounts", user.id, relativePath),

    listStoredFiles: () =>
      fs
        .readdirSync(phone.directory, { recursive: true })
        .map((name) => path.join(phone.directory, name))
        .filter((filePath) => fs.statSync(filePath).isFile()),

    /** From this moment the process can no longer reach storage or the network. */
    killApp() {
      if (!appProcess?.isRunning) return;
      appProcess.isRunning = false;
      phone.getSession().account?.closeAccount();
    },

    async launchApp() {
      phone.killApp();
      appProcess = { isRunning: true };
      appProcess.sessionStore = createSessionStore(createDevice(appProcess), timing);
      await phone.getSession().restoreSession();
    },

    /** Changes the container's path, as an app update does. */
    moveDirectory() {
      phone.killApp();
      const nextDirectory = path.join(containerDirectory, randomUUID());
      fs.renameSync(phone.directory, nextDirectory);
      phone.directory = nextDirectory;
    },

    async scanArea(jobId, areaId) {
      const session = phone.getActions().openScanSession(jobId, areaId, () => {});
      await session.finishScan();
      await session.closeSession();
    },

    async addParkedArea(jobId, name) {
      const areaId = await phone.getActions().addArea(jobId, { name, level: 0 });
      await phone.scanArea(jobId, areaId);
      await phone.getActions().parkArea(jobId, areaId);
      return areaId;
    },

    async createParkedBuilding(areaNames, addressLabel = "12 Sample Lane") {
      const jobId = await phone.getActions().createBuilding({ addressLabel });
      for (const name of areaNames) await phone.addParkedArea(jobId, name);
      return jobId;
    },

    /** Does what the Upload button does, and resolves when the upload ends or stops. */
    async uploadAreas(jobId) {
      const actions = phone.getActions();
      await actions.checkAreaFiles(jobId);
      await actions.freezeHandoff(jobId);
      await actions.resumeUpload(jobId);
    },
  };

  onTestFinished(() => {
    phone.killApp();
    fs.rmSync(containerDirectory, { recursive: true });
  });
  await createSessionStorage(createDevice({ isRunning: true })).saveSession({
    user,
    token: user.token,
    refreshToken: user.refreshToken,
  });
  await phone.launchApp();
  return phone;
}

/** Replacements for one file write. Each takes the phone, a function that performs the write, and the bytes. */
export const WRITE_FAULTS = {
  "the app is killed before it": (phone) => phone.killApp(),
  "the app is killed halfway through it": (phone, writeBytes, bytes) =>
    writeBytes(bytes.subarray(0, bytes.length / 2)).then(phone.killApp),
  "the app is killed after it": (phone, writeBytes, bytes) => writeBytes(bytes).then(phone.killApp),
  "the disk is full": (phone, writeBytes, bytes) => writeBytes(bytes.subarray(0, 5)),
};

/** Applies `faultsByIndex[n]` to the nth write from now. Returns a function that counts the writes so far. */
export function injectWriteFaults(phone, faultsByIndex) {
  let writeCount = 0;
  phone.interceptWrite = async (writeBytes, bytes) => {
    const faultName = faultsByIndex[writeCount++];
    if (!faultName) return writeBytes(bytes);
    await WRITE_FAULTS[faultName](phone, writeBytes, bytes);
    throw new Error(`Injected write fault: ${faultName}`);
  };
  return () => writeCount;
}

export const FILE_DAMAGE = {
  deleted: (filePath) => fs.rmSync(filePath, { force: true }),
  emptied: (filePath) => fs.writeFileSync(filePath, ""),
  corrupted: (filePath) =>
    fs.writeFileSync(filePath, "corrupted", { flag: fs.constants.O_WRONLY | fs.constants.O_CREAT }),
};
