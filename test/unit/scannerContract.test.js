import { readdirSync, readFileSync } from "node:fs";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { SAMPLE_ROOMS } from "../../dev/scanner/sampleHouse.js";
import { createStandInScanner, DEFAULT_SCANNER_SETTINGS } from "../../dev/scanner/standInScanner.js";
import { parseRoom } from "../../domain/scan/parseRoom.js";
import { createScannerAdapter } from "../../src/device/scannerAdapter.js";
import { PROBLEM_CODES } from "../../src/services/scan/problems.js";

const MODULE_DIRECTORY = "modules/room-scanner/ios";
const readModuleFile = (name) => readFileSync(`${MODULE_DIRECTORY}/${name}`, "utf8");
const swiftSource = readdirSync(MODULE_DIRECTORY)
  .filter((name) => name.endsWith(".swift"))
  .map(readModuleFile)
  .join("\n");
const listMatches = (source, pattern) => [...new Set([...source.matchAll(pattern)].map((match) => match[1]))].sort();

const createStandIn = () => createStandInScanner(() => ({ ...DEFAULT_SCANNER_SETTINGS, room: SAMPLE_ROOMS[3] }));

/** The real adapter over a double of the native module, which delivers bytes and named events as Expo does. */
function createAdapterOverDouble() {
  const standIn = createStandIn();
  const toBytes = (array) => new Uint8Array(array.slice().buffer);
  const adapter = createScannerAdapter({
    ...standIn,
    isSupported: () => true,
    addListener: (eventName, listener) => ({
      remove: standIn.subscribe({
        onStatus: (status) => eventName === "onRoomScannerStatus" && listener(status),
        onError: (code) => eventName === "onRoomScannerError" && listener({ code }),
      }),
    }),
    async takeChanges(maxChunkCount) {
      const { roomJson, chunks, ...rest } = await standIn.takeChanges(maxChunkCount);
      const encodedChunks = chunks.map((chunk) => ({
        ...chunk,
        vertices: toBytes(chunk.vertices),
        indices: toBytes(chunk.indices),
      }));
      return { ...rest, ...(roomJson && { roomJson }), chunks: encodedChunks };
    },
  });
  return { ...adapter, emitError: standIn.emitError };
}

describe.each([
  ["the stand-in scanner", createStandIn],
  ["the native module's adapter", createAdapterOverDouble],
])("%s", (name, createScanner) => {
  let scanner;
  let listeners;
  let unsubscribe;

  beforeEach(async () => {
    vi.useFakeTimers();
    scanner = createScanner();
    listeners = { onStatus: vi.fn(), onError: vi.fn() };
    unsubscribe = scanner.subscribe(listeners);
    await scanner.startSession(false);
    await scanner.startCapture();
    await vi.advanceTimersByTimeAsync(16_000);
  });
  afterEach(() => void vi.useRealTimers());

  test("reports status with the fields that Swift sends", () => {
    const swiftFields = listMatches(readModuleFile("SensorStatus.swift"), /"(\w+)"(?::|\] =)/g);
    expect(Object.keys(listeners.onStatus.mock.lastCall[0]).sort()).toEqual(swiftFields);
  });

  test("reports an error by its code", () => {
    scanner.emitError("deviceTooHot");
    expect(listeners.onError.mock.calls).toEqual([["deviceTooHot"]]);
  });

  test("reports nothing after unsubscribing", async () => {
    unsubscribe();
    listeners.onStatus.mockClear();
    await vi.advanceTimersByTimeAsync(1000);
    expect(listeners.onStatus).not.toHaveBeenCalled();
  });

  test("delivers no more chunks than asked for", async () => {
    expect(await scanner.takeChanges(2)).toMatchObject({ chunks: [{}, {}], hasMore: true });
  });

  test("delivers typed arrays whose indices are in range", async () => {
    const [{ vertices, indices }] = (await scanner.takeChanges(1)).chunks;
    expect([vertices.constructor, indices.constructor, Math.max(...indices)]).toEqual([
      Float32Array,
      Uint32Array,
      vertices.length / 3 - 1,
    ]);
  });

  test("delivers each change once", async () => {
    await scanner.takeChanges(100);
    expect(await scanner.takeChanges(100)).toEqual({ roomJson: null, chunks: [], removedChunkIds: [], hasMore: false });
  });

  test("withholds changes while paused", async () => {
    await scanner.setPaused(true);
    expect((await scanner.takeChanges(100)).chunks).toEqual([]);
  });

  test("delivers the final room after finishing", async () => {
    await scanner.finishCapture();
    expect(parseRoom((await scanner.takeChanges(0)).roomJson)).toHaveLength(10);
  });

  test("starts the next session empty", async () => {
    await scanner.startSession(false);
    expect(await scanner.takeChanges(100)).toMatchObject({ roomJson: null, chunks: [] });
  });
});

describe("Swift and JavaScript agree on", () => {
  const adapterSource = readFileSync("src/device/scannerAdapter.js", "utf8");

  test("the module name", () => {
    expect(listMatches(readFileSync("src/device/native/scanner.js", "utf8"), /MODULE_NAME = "(\w+)"/g)).toEqual(
      listMatches(swiftSource, /\bName\("(\w+)"/g),
    );
  });

  test("the function names", () => {
    const swiftNames = listMatches(swiftSource, /Function\("(\w+)"/g);
    expect(listMatches(adapterSource, /nativeModule\.(\w+)\(/g)).toEqual(["addListener", ...swiftNames]);
  });

  test("the event names", () => {
    const declaredNames = listMatches(swiftSource.match(/Events\(.*\)/)[0], /"(\w+)"/g);
    expect(listMatches(adapterSource, /addListener\("(\w+)"/g)).toEqual(declaredNames);
    expect(listMatches(swiftSource, /sendEvent\("(\w+)"/g)).toEqual(declaredNames);
  });

  test("the keys of a change", () => {
    const swiftKeys = listMatches(readModuleFile("MeshChanges.swift"), /"(\w+)":/g);
    expect(swiftKeys).toEqual(["chunks", "hasMore", "id", "indices", "removedChunkIds", "transform", "vertices"]);
  });

  test("the error codes", () => {
    const swiftCodes = listMatches(
      readModuleFile("SensorStatus.swift").split("func getErrorCode")[1],
      /return "(\w+)"/g,
    );
    expect(PROBLEM_CODES).toEqual(
      expect.arrayContaining([...swiftCodes, ...listMatches(swiftSource, /onError\?\("(\w+)"/g)]),
    );
  });

  test("the iOS deployment target", () => {
    const { expo } = JSON.parse(readFileSync("app.json"));
    expect(listMatches(readModuleFile("RoomScanner.podspec"), /:ios => '([\d.]+)'/g)).toEqual([
      expo.ios.deploymentTarget,
    ]);
  });
});
