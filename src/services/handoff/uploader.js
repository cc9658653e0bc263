import { describeError } from "../errors.js";
import { checkAreaFiles, freezeHandoff } from "./prepareHandoff.js";
import { invalidatesHandoff, isRetryable, sendHandoff } from "./sendHandoff.js";
import { createUploadProgress } from "./uploadProgress.js";

const INVALIDATED_MESSAGE = "A file was damaged, so nothing was sent. Upload again to send the rest.";

/** Runs at most one upload per job, with automatic retries. */
export function createUploader({ jobStore, api, createId, timing, signal, onUploadChange, onUploadEnd }) {
  /** @type {Map<string, { completion: Promise<void>, endWait?: () => void, failureCount: number }>} */
  const runs = new Map();
  signal.addEventListener("abort", () => runs.forEach((run) => run.endWait?.()));

  const getHandoffId = (jobId) => jobStore.getRecord(jobId).handoff?.manifest.id;

  function waitForRetry(run, delayMs) {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, delayMs);
      run.endWait = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  /** Returns false if the upload stopped on an error, and true if its handoff was committed or dropped by an edit. */
  async function sendWithRetries(jobId, run) {
    const handoffId = getHandoffId(jobId);
    const progress = createUploadProgress(jobStore.getRecord(jobId), (upload) => onUploadChange(jobId, upload));
    while (getHandoffId(jobId) === handoffId) {
      try {
        progress.markAttemptStarted();
        await sendHandoff({ jobStore, api, createId }, jobId, progress);
      } catch (error) {
        const delayMs = isRetryable(error) && !signal.aborted ? timing.retryDelaysMs[run.failureCount++] : undefined;
        // The check only adds warnings here; it is repeated before the next handoff.
        if (invalidatesHandoff(error)) await checkAreaFiles(jobStore, jobId).catch(() => {});
        progress.markAttemptFailed(invalidatesHandoff(error) ? INVALIDATED_MESSAGE : describeError(error), delayMs);
        if (delayMs === undefined) return false;
        await waitForRetry(run, delayMs);
      }
    }
    return true;
  }

  async function runUpload(jobId, run) {
    let isSettled = true;
    // A new handoff may have been frozen while the previous one waited for its retry.
    while (isSettled && getHandoffId(jobId)) isSettled = await sendWithRetries(jobId, run);
    runs.delete(jobId);
    if (isSettled) onUploadChange(jobId, undefined);
    onUploadEnd();
  }

  /** Sends the job's frozen handoff now, with a full set of retries. Resolves when the upload ends or stops. */
  function resumeUpload(jobId) {
    const activeRun = runs.get(jobId);
    if (activeRun) {
      activeRun.failureCount = 0;
      activeRun.endWait?.();
      return activeRun.completion;
    }
    const run = { failureCount: 0 };
    runs.set(jobId, run);
    run.completion = runUpload(jobId, run);
    return run.completion;
  }

  return {
    resumeUpload,
    checkAreaFiles: (jobId) => checkAreaFiles(jobStore, jobId),
    freezeHandoff: (jobId) => freezeHandoff(jobStore, jobId, createId()),
  };
}
