import { Directory, File, Paths } from "expo-file-system";

// The container's absolute path changes with app updates, so it is resolved on every call.
const openFile = (path) => new File(Paths.document, path);
const openDirectory = (path) => new Directory(Paths.document, path);

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

/** @type {import("../interfaces.js").Files} */
export const files = {
  async listNames(directoryPath) {
    const directory = openDirectory(directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  readBytes: async (path) => openFile(path).bytes(),

  async writeBytes(path, bytes) {
    const file = openFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await file.write(bytes);
  },

  async getSize(path) {
    const file = openFile(path);
    return file.exists ? file.size : null;
  },

  deleteFile: async (path) => deleteIfExists(openFile(path)),

  deleteDirectory: async (directoryPath) => deleteIfExists(openDirectory(directoryPath)),

  uploadFile: (path, url, { headers, signal, onProgress }) =>
    openFile(path).upload(url, {
      httpMethod: "PUT",
      // The default background session can crash this version of expo-file-system.
      sessionType: "foreground",
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),
};
