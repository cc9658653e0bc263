import axios from "axios";
import { createStore, del, delMany, get, keys, set } from "idb-keyval";
import { controls } from "./controls.js";

const fileStore = createStore("sillmark-files", "files");
const keychainStore = createStore("sillmark-keychain", "items");

export const listPathsUnder = async (directoryPath) =>
  (await keys(fileStore)).filter((path) => path.startsWith(`${directoryPath}/`));

async function readBytes(path) {
  const bytes = await get(path, fileStore);
  if (!bytes) throw new Error(`No such file: ${path}`);
  return bytes;
}

/** @type {import("../../src/device/interfaces.js").Files} */
export const files = {
  readBytes,

  async listNames(directoryPath) {
    const paths = await listPathsUnder(directoryPath);
    return [...new Set(paths.map((path) => path.slice(directoryPath.length + 1).split("/")[0]))];
  },

  async writeBytes(path, bytes) {
    if (controls.getState().isDiskFull) throw new Error(`No space left on device: ${path}`);
    await set(path, bytes, fileStore);
  },

  getSize: async (path) => (await get(path, fileStore))?.length ?? null,

  deleteFile: (path) => del(path, fileStore),

  deleteDirectory: async (directoryPath) => delMany(await listPathsUnder(directoryPath), fileStore),

  async uploadFile(path, url, { headers, signal, onProgress }) {
    const options = {
      headers,
      signal,
      responseType: "text",
      validateStatus: null,
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    };
    const { status, data } = await axios.put(url, (await readBytes(path)).slice().buffer, options);
    return { status, body: data };
  },
};

const requireUnlocked =
  (action) =>
  async (...args) => {
    if (controls.getState().isKeychainLocked) throw new Error("The keychain is locked");
    return action(...args);
  };

/** @type {import("../../src/device/interfaces.js").Keychain} */
export const keychain = {
  getItem: requireUnlocked(async (name) => (await get(name, keychainStore)) ?? null),
  setItem: requireUnlocked((name, value) => set(name, value, keychainStore)),
  removeItem: requireUnlocked((name) => del(name, keychainStore)),
};
