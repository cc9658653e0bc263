import { createTimeSlicer } from "../../../domain/timeSlicer.js";

const FIRST_SCREEN_JOB_COUNT = 8;

/** Loads the stored jobs and tracks those that cannot be read. */
export function createJobLoader({ jobStore, jobIndex, signal, onChange }) {
  const unreadableJobIds = new Set();

  async function loadRecords(jobIds) {
    const yieldIfDue = createTimeSlicer();
    for (const jobId of jobIds) {
      if (signal.aborted) return;
      try {
        await jobStore.loadRecord(jobId);
        unreadableJobIds.delete(jobId);
      } catch {
        unreadableJobIds.add(jobId);
      }
      await yieldIfDue();
    }
    // One notification per batch; one per record would re-render the job list hundreds of times at launch.
    const records = Object.fromEntries(jobStore.listRecords().map((record) => [record.job.id, record]));
    onChange({ records, unreadableJobCount: unreadableJobIds.size });
  }

  return {
    /** Resolves once the first screenful is loaded. `allLoaded` resolves when the rest are. */
    async startLoading() {
      const jobIds = await jobIndex.sortByPriority(await jobStore.listStoredJobIds());
      await loadRecords(jobIds.slice(0, FIRST_SCREEN_JOB_COUNT));
      return { allLoaded: loadRecords(jobIds.slice(FIRST_SCREEN_JOB_COUNT)) };
    },
    isUnreadable: (jobId) => unreadableJobIds.has(jobId),
    reloadUnreadableJobs: () => loadRecords([...unreadableJobIds]),
  };
}
