import { NetworkError } from "../errors.js";

/** Streams a file from disk. It fails after `idleTimeoutMs` without progress, however long the whole upload takes. */
export async function uploadWithIdleTimeout(files, { path, url, headers, signal, idleTimeoutMs, onProgress }) {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let idleTimer = setTimeout(abortUpload, idleTimeoutMs);
  const handleProgress = (sentBytes) => {
    if (controller.signal.aborted) return;
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortUpload, idleTimeoutMs);
    onProgress(sentBytes);
  };
  signal.addEventListener("abort", abortUpload);
  if (signal.aborted) abortUpload();
  try {
    return await files.uploadFile(path, url, { headers, signal: controller.signal, onProgress: handleProgress });
  } catch (error) {
    throw new NetworkError(`Upload of ${path} failed`, { cause: error });
  } finally {
    clearTimeout(idleTimer);
    signal.removeEventListener("abort", abortUpload);
    // The server may answer before the body is sent; this ends the transfer and its progress events.
    abortUpload();
  }
}
