import { createRecordFromRemote, mergeRemoteJob } from "../../domain/jobs/record.js";
import { describeError, NetworkError } from "./errors.js";

/** Returns a function that merges the server's jobs into the store. It never removes local work. */
export function createJobSync({ jobStore, jobLoader, api, userId, allLoaded, onChange }) {
  let pendingSync = null;
  let isRerunRequested = false;

  async function storeRemoteJob(remoteJob) {
    if (jobStore.getRecord(remoteJob.id)) {
      await jobStore.updateRecord(remoteJob.id, (record) => mergeRemoteJob(record, remoteJob));
    } else if (remoteJob.remoteAssignmentId && !jobLoader.isUnreadable(remoteJob.id)) {
      await jobStore.createRecord(createRecordFromRemote(remoteJob, userId));
    }
  }

  async function fetchAndMerge() {
    try {
      await allLoaded;
      for (const remoteJob of await api.fetchJobs()) await storeRemoteJob(remoteJob);
      onChange({ isOffline: false, syncError: null });
    } catch (error) {
      const isOffline = error instanceof NetworkError;
      onChange({ isOffline, syncError: isOffline ? null : describeError(error) });
    }
  }

  async function runSync() {
    onChange({ isSyncing: true });
    do {
      isRerunRequested = false;
      await fetchAndMerge();
    } while (isRerunRequested);
    pendingSync = null;
    onChange({ isSyncing: false });
  }

  // A sync in progress may have fetched before the caller's change, so a second call repeats it.
  return function syncJobs() {
    isRerunRequested = true;
    pendingSync ??= runSync();
    return pendingSync;
  };
}
