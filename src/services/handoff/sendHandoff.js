import { applyReceipt, dropHandoff, setCommitSent, setHandoffAreaStatus } from "../../../domain/jobs/handoff.js";
import { DamagedFileError, isClientError, isRejection } from "../errors.js";

const INVALIDATING_CODES = ["file_mismatch", "manifest_conflict"];

/** True when the frozen handoff can never succeed, so that it must be replaced by a new one. */
export const invalidatesHandoff = (error) =>
  error instanceof DamagedFileError || INVALIDATING_CODES.includes(error.code);

export const isRetryable = (error) => !isClientError(error) && !invalidatesHandoff(error);

/**
 * Makes one attempt: opens the handoff, sends the files that the server lacks, and commits.
 * Resolves without a request if an edit has dropped the handoff.
 */
export async function sendHandoff({ jobStore, api, createId }, jobId, progress) {
  const updateHandoff = (update) =>
    jobStore.updateRecord(jobId, (record) => (record.handoff ? update(record) : record));
  const { handoff } = await updateHandoff((record) => setHandoffAreaStatus(record, "uploading"));
  if (!handoff) return;
  const client = api.createHandoffClient(handoff.manifest);
  let isCommitting = false;

  try {
    const receivedKeys = new Set((await client.openHandoff()).receivedKeys);
    progress.markReceived(receivedKeys);
    for (const { key } of handoff.manifest.files.filter((file) => !receivedKeys.has(file.key))) {
      progress.markSending(key);
      const sealedFile = await jobStore.locateSealedFile(jobId, handoff.filePaths[key]);
      await client.putFile(key, sealedFile, (sentBytes) => progress.setSentBytes(key, sentBytes));
      progress.markDone(key);
    }
    // Saved before the request, because the server may commit even if its response never arrives.
    await updateHandoff((record) => setCommitSent(record, true));
    isCommitting = true;
    const receipt = await client.commitHandoff();
    await updateHandoff((record) => applyReceipt(record, receipt, createId()));
  } catch (error) {
    await updateHandoff((record) => {
      if (invalidatesHandoff(error)) return dropHandoff(record);
      const failed = setHandoffAreaStatus(record, "failed");
      return isCommitting && isRejection(error) ? setCommitSent(failed, false) : failed;
    });
    throw error;
  }
}
