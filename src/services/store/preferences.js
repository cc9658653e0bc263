import pLimit from "p-limit";
import { createVersionedDocument } from "./versionedDocument.js";

const DEFAULT_PREFERENCES = { unitSystem: "metric", isAppLockEnabled: false };
// Damaged preferences must not block the jobs, and must not switch the lock off.
const FALLBACK_PREFERENCES = { isAppLockEnabled: true };

/** Loads the account's preferences, reports them to `onChange`, and returns a function that saves changes. */
export async function openPreferences({ device, accountDirectory, accountKey, onChange }) {
  const document = createVersionedDocument(device, `${accountDirectory}/preferences`, accountKey);
  const queue = pLimit(1);
  let preferences = { ...DEFAULT_PREFERENCES, ...(await document.loadDocument().catch(() => FALLBACK_PREFERENCES)) };
  onChange(preferences);

  return function savePreferences(changes) {
    return queue(async () => {
      await document.saveDocument({ ...preferences, ...changes });
      preferences = { ...preferences, ...changes };
      onChange(preferences);
    });
  };
}
