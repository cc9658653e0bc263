import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { buildHandoff } from "../../dev/buildHandoff.js";
import { beginHandoff } from "../../domain/jobs/handoff.js";
import { uploadWithIdleTimeout } from "../../src/services/api/uploadFile.js";
import { NetworkError, ResponseError } from "../../src/services/errors.js";
import { createUploader } from "../../src/services/handoff/uploader.js";
import { DEFAULT_TIMING } from "../../src/services/timing.js";
import { buildRecord, buildScan } from "../support/builders.js";
import { createMemoryHandoffStorage } from "./support/memoryHandoffStorage.js";

const scan = await buildScan();
const { manifest } = buildHandoff([scan]);

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function startUpload(getError) {
  const state = {
    record: beginHandoff(buildRecord([scan.area]), manifest, {}),
    storage: createMemoryHandoffStorage(getError),
  };
  const uploader = createUploader({
    api: state.storage,
    jobStore: {
      getRecord: () => state.record,
      updateRecord: async (jobId, update) => (state.record = update(state.record)),
      locateSealedFile: async () => ({}),
    },
    createId: randomUUID,
    timing: DEFAULT_TIMING,
    signal: new AbortController().signal,
    onUploadChange: (jobId, upload) => (state.upload = upload),
    onUploadEnd: () => {},
  });
  state.retryUpload = () => uploader.resumeUpload(state.record.job.id);
  state.retryUpload();
  return state;
}

test.each([new NetworkError(), new ResponseError(503, "busy", "Busy")])(
  "after a $name, retries wait 2, 4, 8, 16 and 30 s and then stop",
  async (error) => {
    const state = startUpload(() => error);
    await vi.advanceTimersByTimeAsync(600_000);
    expect(state.storage.callTimesMs).toEqual([0, 2000, 6000, 14_000, 30_000, 60_000]);
    expect(state.upload.phase).toBe("stopped");
  },
);

test("a 4xx stops at once with its message", async () => {
  const state = startUpload(() => new ResponseError(422, "invalid", "Area “Kitchen” can't be accepted."));
  await vi.advanceTimersByTimeAsync(600_000);
  expect(state.storage.callTimesMs).toEqual([0]);
  expect(state.upload).toMatchObject({ phase: "stopped", error: "Area “Kitchen” can't be accepted." });
});

test("the first failure shows the failed file and the time of the next try", async () => {
  const state = startUpload((callNumber) => callNumber === 3 && new NetworkError());
  await vi.advanceTimersByTimeAsync(0);
  expect(state.upload).toMatchObject({
    nextAttemptAtMs: 2000,
    tasks: [{ state: "done" }, { state: "error" }, { state: "pending" }],
  });
});

test("Retry sends only the missing files, without waiting", async () => {
  const state = startUpload((callNumber) => callNumber === 3 && new NetworkError());
  await vi.advanceTimersByTimeAsync(500);
  await state.retryUpload();
  expect(state.storage.callTimesMs).toEqual([0, 0, 0, 500, 500, 500, 500]);
  expect(state.storage.files.size).toBe(3);
});

test("a file fails after 30 s without progress, however long it has been running", async () => {
  let options;
  const files = { uploadFile: (path, url, uploadOptions) => new Promise(() => (options = uploadOptions)) };
  uploadWithIdleTimeout(files, {
    signal: new AbortController().signal,
    idleTimeoutMs: DEFAULT_TIMING.uploadIdleTimeoutMs,
    onProgress: () => {},
  });
  for (let step = 0; step < 40; step++) {
    await vi.advanceTimersByTimeAsync(29_000);
    options.onProgress(step);
  }
  expect(options.signal.aborted).toBe(false);
  await vi.advanceTimersByTimeAsync(30_000);
  expect(options.signal.aborted).toBe(true);
});
