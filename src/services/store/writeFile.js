import { WriteError } from "../errors.js";

/** Deletes files that nothing refers to. A failure only wastes space until the next cleanup. */
export const discardFiles = (files, paths) => Promise.allSettled(paths.map((path) => files.deleteFile(path)));

/** Writes a file under a new name, and removes the partial file if the write fails. */
export async function writeNewFile(files, path, bytes) {
  try {
    await files.writeBytes(path, bytes);
  } catch (error) {
    await discardFiles(files, [path]);
    throw new WriteError(`Writing ${bytes.length} bytes to ${path} failed`, { cause: error });
  }
}
