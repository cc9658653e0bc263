import pLimit from "p-limit";
import { acknowledgeAction, rejectAction } from "../../domain/jobs/record.js";
import { isRejection, NetworkError } from "./errors.js";

const ACTION_LABELS = {
  confirm: "Confirming the property",
  mismatch: "The mismatch report",
  start: "Starting the job",
  complete: "Marking the job complete",
  "design-temperature": "The design temperature",
};

/** Sends each job's queued actions in order, and keeps retrying until the server has answered them. */
export function createOutbox({ jobStore, api, timing, signal, onRejection }) {
  const queue = pLimit(1);
  let retryTimer;
  let failureCount = 0;
  signal.addEventListener("abort", () => clearTimeout(retryTimer));

  async function sendAction(jobId, action) {
    try {
      const remoteJob = await api.sendJobAction(jobId, action);
      await jobStore.updateRecord(jobId, (record) => acknowledgeAction(record, action.id, remoteJob));
    } catch (error) {
      if (!isRejection(error)) throw error;
      const notice = `${ACTION_LABELS[action.type]} was refused. ${error.message}`;
      await jobStore.updateRecord(jobId, (record) => rejectAction(record, action.id, notice));
      onRejection();
    }
  }

  async function sendPendingActions() {
    let isDrained = true;
    for (const { job } of jobStore.listRecords()) {
      try {
        while (jobStore.getRecord(job.id).outbox.length > 0)
          await sendAction(job.id, jobStore.getRecord(job.id).outbox[0]);
      } catch (error) {
        if (error instanceof NetworkError) return false;
        isDrained = false;
      }
    }
    return isDrained;
  }

  function flushOutbox() {
    return queue(async () => {
      clearTimeout(retryTimer);
      failureCount = (await sendPendingActions()) ? 0 : failureCount + 1;
      if (failureCount === 0 || signal.aborted) return;
      retryTimer = setTimeout(flushOutbox, timing.retryDelaysMs[failureCount - 1] ?? timing.retryDelaysMs.at(-1));
    });
  }

  return { flushOutbox };
}
