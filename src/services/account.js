import { createAccountApi } from "./api/accountApi.js";
import { createUploader } from "./handoff/uploader.js";
import { createJobSync } from "./jobSync.js";
import { createOutbox } from "./outbox.js";
import { createScanSession } from "./scan/scanSession.js";
import { getAccountDirectory, loadAccountKey } from "./store/accountKey.js";
import { createJobIndex } from "./store/jobIndex.js";
import { createJobLoader } from "./store/jobLoader.js";
import { createJobStore } from "./store/jobStore.js";
import { openPreferences } from "./store/preferences.js";

/**
 * Builds the object that owns one signed-in user's store, API client, timers and queues.
 * @param {import("../device/interfaces.js").Device} options.device
 */
export async function openAccount({ device, session, timing, listeners }) {
  const { onStatusChange, onTokenRefreshed, onSessionExpired, onUploadChange } = listeners;
  const { createId, scanner } = device;
  const userId = session.user.id;
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const storage = {
    device,
    accountDirectory: getAccountDirectory(userId),
    accountKey: await loadAccountKey(device, userId),
  };

  let isLoaded = false;
  const jobIndex = createJobIndex(device.cache, userId);
  const jobStore = createJobStore({
    ...storage,
    onRecordChange(record) {
      listeners.onRecordChange(record);
      if (isLoaded) jobIndex.updateIndex(jobStore.listRecords());
    },
  });
  const savePreferences = await openPreferences({
    ...storage,
    onChange: (preferences) => onStatusChange({ preferences }),
  });
  const jobLoader = createJobLoader({ jobStore, jobIndex, signal, onChange: onStatusChange });
  const { allLoaded } = await jobLoader.startLoading();

  const api = createAccountApi({ device, session, timing, signal, onTokenRefreshed, onSessionExpired });
  const syncJobs = createJobSync({ jobStore, jobLoader, api, userId, allLoaded, onChange: onStatusChange });
  const { flushOutbox } = createOutbox({ jobStore, api, timing, signal, onRejection: syncJobs });
  const uploader = createUploader({
    jobStore,
    api,
    createId,
    timing,
    signal,
    onUploadChange,
    onUploadEnd: flushOutbox,
  });
  const syncWithServer = () => Promise.all([allLoaded.then(flushOutbox), syncJobs()]);

  let wasOnline = true;
  const unsubscribeFromNetwork = device.network.subscribe((isOnline) => {
    if (!isOnline) onStatusChange({ isOffline: true });
    else if (!wasOnline) syncWithServer();
    wasOnline = isOnline;
  });

  syncWithServer();
  allLoaded.then(() => {
    if (signal.aborted) return;
    isLoaded = true;
    jobIndex.updateIndex(jobStore.listRecords());
    for (const record of jobStore.listRecords().filter(({ handoff }) => handoff)) uploader.resumeUpload(record.job.id);
  });

  const worldMapFrame = { current: null };
  let scanSession;

  return {
    createId,
    jobStore,
    uploader,
    allLoaded,
    flushOutbox,
    syncWithServer,
    savePreferences,
    reloadUnreadableJobs: jobLoader.reloadUnreadableJobs,

    /** Starts a scan once the previous session has released the scanner. */
    openScanSession(jobId, areaId, onChange) {
      const previousClosed = Promise.resolve(scanSession?.closeSession());
      scanSession = createScanSession({ scanner, jobStore, createId, worldMapFrame, jobId, areaId, onChange });
      scanSession.startScan(previousClosed);
      return scanSession;
    },

    /** Saves any scan in progress, aborts requests and timers, and waits for pending writes. */
    async closeAccount() {
      await scanSession?.closeSession();
      unsubscribeFromNetwork();
      const storeClosed = jobStore.closeStore();
      lifetime.abort();
      await storeClosed;
    },
  };
}
