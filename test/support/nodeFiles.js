import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";
import { text as readText } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";

const UPLOAD_CHUNK_COUNT = 10;

/** Sends `bytes` in UPLOAD_CHUNK_COUNT parts, `chunkDelayMs` apart. */
export async function putBytes(url, bytes, { headers, signal, onProgress, chunkDelayMs = 0 }) {
  const request = http.request(url, {
    method: "PUT",
    agent: false,
    signal,
    headers: { ...headers, "Content-Length": bytes.length },
  });
  async function writeChunks() {
    const chunkBytes = Math.ceil(bytes.length / UPLOAD_CHUNK_COUNT);
    for (let offset = 0; offset < bytes.length && !request.destroyed; offset += chunkBytes) {
      request.write(bytes.subarray(offset, offset + chunkBytes));
      onProgress?.(offset + chunkBytes);
      if (chunkDelayMs > 0) await sleep(chunkDelayMs);
    }
    request.end();
  }
  const [[response]] = await Promise.all([once(request, "response"), writeChunks()]);
  // A server that answers before the body ends may reset the connection afterwards.
  request.on("error", () => {});
  return { status: response.statusCode, body: await readText(response) };
}

/** @returns {import("../../src/device/interfaces.js").Files} Synchronous underneath, as expo-file-system is. */
export function createNodeFiles(rootDirectory, { uploadChunkDelayMs } = {}) {
  const resolvePath = (relativePath) => path.join(rootDirectory, relativePath);
  const deletePath = async (relativePath) => fs.rmSync(resolvePath(relativePath), { force: true, recursive: true });
  return {
    listNames: async (directoryPath) =>
      fs.existsSync(resolvePath(directoryPath)) ? fs.readdirSync(resolvePath(directoryPath)) : [],
    readBytes: async (filePath) => fs.readFileSync(resolvePath(filePath)),
    async writeBytes(filePath, bytes) {
      fs.mkdirSync(path.dirname(resolvePath(filePath)), { recursive: true });
      // "wx" fails any test in which the store overwrites a file.
      fs.writeFileSync(resolvePath(filePath), bytes, { flag: "wx" });
    },
    getSize: async (filePath) => fs.statSync(resolvePath(filePath), { throwIfNoEntry: false })?.size ?? null,
    deleteFile: deletePath,
    deleteDirectory: deletePath,
    uploadFile: async (filePath, url, options) =>
      putBytes(url, fs.readFileSync(resolvePath(filePath)), { ...options, chunkDelayMs: uploadChunkDelayMs }),
  };
}
