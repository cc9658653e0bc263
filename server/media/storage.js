import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { MIB } from "../../domain/limits.js";
import { UsageError } from "../command.js";

// An active upload updates its file's mtime, so an older temporary file belongs to no process.
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

async function withFileHandle(filePath, action) {
  const handle = await fs.open(filePath, "r");
  try {
    return await action(handle);
  } finally {
    await handle.close();
  }
}

const syncPath = (filePath) => withFileHandle(filePath, (handle) => handle.sync());

async function statIfExists(filePath) {
  try {
    return await fs.stat(filePath);
  } catch (error) {
    if (error.code === "ENOENT") return null;
    throw error;
  }
}

/** Stores handoff files under `mediaDirectory`, by handoff id and file key. Both are validated by the caller. */
export async function openMediaStorage(mediaDirectory) {
  const temporaryDirectory = path.resolve(mediaDirectory, "tmp");
  const handoffsDirectory = path.resolve(mediaDirectory, "handoffs");
  try {
    await Promise.all(
      [temporaryDirectory, handoffsDirectory].map((directory) => fs.mkdir(directory, { recursive: true, mode: 0o700 })),
    );
  } catch (error) {
    throw new UsageError(`Cannot write to MEDIA_DIR (${error.code}): set it to a writable directory.`, {
      cause: error,
    });
  }
  const getFilePath = (handoffId, key) => path.join(handoffsDirectory, handoffId, key);

  return {
    getFilePath,

    /** Writes `chunks` durably. If the iterable throws, the stored file is left as it was. */
    async writeFile(handoffId, key, chunks) {
      const temporaryPath = path.join(temporaryDirectory, randomUUID());
      const handoffDirectory = path.join(handoffsDirectory, handoffId);
      const handle = await fs.open(temporaryPath, "wx");
      try {
        await pipeline(chunks, createWriteStream(null, { fd: handle, highWaterMark: MIB }));
        await syncPath(temporaryPath);
        await fs.mkdir(handoffDirectory, { recursive: true });
        await fs.rename(temporaryPath, getFilePath(handoffId, key));
        await Promise.all([handoffDirectory, handoffsDirectory].map(syncPath));
      } finally {
        await fs.rm(temporaryPath, { force: true });
      }
    },

    readFile: (handoffId, key) => fs.readFile(getFilePath(handoffId, key)),

    readFileStart: (handoffId, key, byteCount) =>
      withFileHandle(
        getFilePath(handoffId, key),
        async (handle) => (await handle.read(Buffer.alloc(byteCount), 0, byteCount, 0)).buffer,
      ),

    getFileSize: async (handoffId, key) => (await statIfExists(getFilePath(handoffId, key)))?.size ?? null,

    async deleteAbandonedFiles() {
      for (const name of await fs.readdir(temporaryDirectory)) {
        const filePath = path.join(temporaryDirectory, name);
        const stats = await statIfExists(filePath);
        if (stats && Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS) await fs.rm(filePath, { force: true });
      }
    },
  };
}
