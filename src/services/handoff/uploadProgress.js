import { replaceById } from "../../../domain/collections.js";
import { parseFileKey } from "../../../domain/handoff/fileKeys.js";

/**
 * @typedef {object} Upload The in-memory state of a handoff in progress.
 * @property {"sending" | "waiting" | "stopped"} phase
 * @property {string | null} error
 * @property {number | null} nextAttemptAtMs
 * @property {UploadTask[]} tasks
 *
 * @typedef {object} UploadTask
 * @property {string} id The file key.
 * @property {string} areaId
 * @property {string} file The file kind.
 * @property {number} bytes
 * @property {number} sentBytes
 * @property {"pending" | "sending" | "done" | "error"} state
 * @property {number} attempts
 * @property {string | null} lastError
 */

function createTasks({ areas, handoff }) {
  const areaIdsByAssetId = new Map(areas.flatMap((area) => area.assets.map((asset) => [asset.id, area.id])));
  return handoff.manifest.files.map(({ key, bytes }) => {
    const { ownerId, kind } = parseFileKey(key);
    const areaId = areaIdsByAssetId.get(ownerId) ?? ownerId;
    return { id: key, areaId, file: kind, bytes, sentBytes: 0, state: "pending", attempts: 0, lastError: null };
  });
}

/** Tracks the Upload of `record.handoff` and reports each change to `onChange`. */
export function createUploadProgress(record, onChange) {
  let upload = { tasks: createTasks(record) };
  const updateUpload = (changes) => {
    upload = { ...upload, ...changes };
    onChange(upload);
  };
  const updateTask = (key, getChanges) =>
    updateUpload({ tasks: replaceById(upload.tasks, key, (task) => ({ ...task, ...getChanges(task) })) });
  const completeTask = (task) => ({ ...task, state: "done", sentBytes: task.bytes, lastError: null });

  return {
    markAttemptStarted: () => updateUpload({ phase: "sending", error: null, nextAttemptAtMs: null }),
    markReceived: (keys) =>
      updateUpload({
        tasks: upload.tasks.map((task) =>
          keys.has(task.id) ? completeTask(task) : { ...task, state: "pending", sentBytes: 0 },
        ),
      }),
    markSending: (key) => updateTask(key, (task) => ({ state: "sending", attempts: task.attempts + 1 })),
    setSentBytes: (key, sentBytes) => updateTask(key, (task) => ({ sentBytes: Math.min(sentBytes, task.bytes) })),
    markDone: (key) => updateTask(key, completeTask),

    /** `retryDelayMs` is undefined when no automatic attempt follows. */
    markAttemptFailed(error, retryDelayMs) {
      const failedTask = upload.tasks.find((task) => task.state !== "done");
      updateUpload({
        phase: retryDelayMs === undefined ? "stopped" : "waiting",
        error,
        nextAttemptAtMs: retryDelayMs === undefined ? null : Date.now() + retryDelayMs,
        tasks: replaceById(upload.tasks, failedTask?.id, (task) => ({
          ...task,
          state: "error",
          sentBytes: 0,
          lastError: error,
        })),
      });
    },
  };
}
