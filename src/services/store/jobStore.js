import pLimit from "p-limit";
import { listReferencedPaths, updateJob } from "../../../domain/jobs/record.js";
import { createSealedFiles } from "./sealedFiles.js";
import { createVersionedDocument } from "./versionedDocument.js";

export const JOBS_DIRECTORY = "jobs";

const listUnreferenced = (paths, record) => paths.filter((path) => !record?.sealedFiles[path]);

/**
 * The encrypted records of one account. Writes to one job run in order, and `onRecordChange` is called only after a
 * write has succeeded, so that the app never shows unsaved data as saved.
 */
export function createJobStore({ device, accountDirectory, accountKey, onRecordChange }) {
  const sealedFiles = createSealedFiles(device, accountDirectory);
  const entries = new Map();
  let isClosed = false;

  function runExclusively(jobId, action) {
    if (isClosed) return Promise.reject(new Error(`Job store is closed; cannot access job ${jobId}`));
    if (!entries.has(jobId)) {
      const directoryPath = `${JOBS_DIRECTORY}/${jobId}`;
      const document = createVersionedDocument(device, `${accountDirectory}/${directoryPath}`, accountKey);
      entries.set(jobId, { directoryPath, document, queue: pLimit(1), record: null, retiredPaths: [] });
    }
    const entry = entries.get(jobId);
    return entry.queue(action, entry);
  }

  async function saveRecord(entry, record) {
    await entry.document.saveDocument(record);
    // The previous version stays on disk as a fallback, so its files are deleted one save later.
    const expiredPaths = entry.retiredPaths;
    entry.retiredPaths = listUnreferenced(Object.keys(entry.record?.sealedFiles ?? {}), record);
    entry.record = record;
    onRecordChange(record);
    await sealedFiles.deleteFiles(expiredPaths);
    return record;
  }

  async function applyUpdate(entry, update) {
    const addedFiles = {};
    const sealFile = async (bytes) => {
      const { path, ...descriptor } = await sealedFiles.writeFile(entry.directoryPath, bytes);
      addedFiles[path] = descriptor;
      return { path, ...descriptor };
    };
    try {
      const updated = await update(entry.record, sealFile);
      if (updated === entry.record) return updated;
      const descriptors = listReferencedPaths(updated).map((path) => [
        path,
        addedFiles[path] ?? entry.record.sealedFiles[path],
      ]);
      const record = { ...updated, sealedFiles: Object.fromEntries(descriptors) };
      return await saveRecord(entry, updateJob(record, { updatedAt: new Date().toISOString() }));
    } catch (error) {
      await sealedFiles.deleteFiles(listUnreferenced(Object.keys(addedFiles), entry.record));
      throw error;
    }
  }

  const getRecord = (jobId) => entries.get(jobId)?.record ?? undefined;

  return {
    getRecord,
    listRecords: () => [...entries.values()].map((entry) => entry.record).filter(Boolean),
    listStoredJobIds: () => device.files.listNames(`${accountDirectory}/${JOBS_DIRECTORY}`),

    /** Reads a job from disk and deletes the files of interrupted writes. Throws if the job is unreadable. */
    loadRecord: (jobId) =>
      runExclusively(jobId, async (entry) => {
        entry.record = await entry.document.loadDocument();
        if (!entry.record) return;

        await sealedFiles.deleteFiles(listUnreferenced(await sealedFiles.listPaths(entry.directoryPath), entry.record));
      }),

    /** Stores a new job. An existing job, readable or not, is never replaced. */
    createRecord: (record) =>
      runExclusively(record.job.id, async (entry) => {
        if (await entry.document.loadDocument()) throw new Error(`Job ${record.job.id} is already stored`);
        return saveRecord(entry, record);
      }),

    /**
     * Saves the result of `update(record, sealFile)` in one write. `sealFile(bytes)` stores a file first and resolves
     * to its descriptor; the file is kept only while a record refers to its path.
     */
    updateRecord: (jobId, update) => runExclusively(jobId, (entry) => applyUpdate(entry, update)),

    readSealedFile: (jobId, path) => sealedFiles.readFile(path, getRecord(jobId).sealedFiles[path]),
    locateSealedFile: (jobId, path) => sealedFiles.locateFile(path, getRecord(jobId).sealedFiles[path]),

    /** Rejects new calls and waits for queued writes. */
    async closeStore() {
      isClosed = true;
      await Promise.all([...entries.values()].map((entry) => entry.queue(() => {})));
    },
  };
}
