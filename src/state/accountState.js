import { createStore } from "zustand/vanilla";
import { openAccount } from "../services/account.js";
import { createAssetActions } from "./actions/assetActions.js";
import { createComponentActions } from "./actions/componentActions.js";
import { createJobActions } from "./actions/jobActions.js";
import { createScanActions } from "./actions/scanActions.js";

/** Opens a user's account, and returns the store that mirrors it and the actions that change it. */
export async function openAccountState({ device, session, timing, onTokenRefreshed, onSessionExpired }) {
  const store = createStore(() => ({
    /** @type {Record<string, import("../../domain/jobs/record.js").JobRecord>} */
    records: {},
    /** @type {Record<string, import("../services/handoff/uploadProgress.js").Upload | undefined>} */
    uploads: {},
    preferences: null,
    unreadableJobCount: 0,
    isSyncing: false,
    isOffline: false,
    syncError: null,
  }));
  const listeners = {
    onTokenRefreshed,
    onSessionExpired,
    onStatusChange: store.setState,
    onRecordChange: (record) => store.setState(({ records }) => ({ records: { ...records, [record.job.id]: record } })),
    onUploadChange: (jobId, upload) => store.setState(({ uploads }) => ({ uploads: { ...uploads, [jobId]: upload } })),
  };
  const account = await openAccount({ device, session, timing, listeners });
  const { syncWithServer, savePreferences, reloadUnreadableJobs, closeAccount } = account;

  return {
    user: session.user,
    store,
    closeAccount,
    actions: {
      ...createJobActions(account, session.user),
      ...createScanActions(account),
      ...createComponentActions(account, () => store.getState().preferences.unitSystem),
      ...createAssetActions(account),
      ...account.uploader,
      syncWithServer,
      savePreferences,
      reloadUnreadableJobs,
    },
  };
}
