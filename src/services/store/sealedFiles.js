import { SEAL_IV_BYTES, SEAL_TAG_BYTES } from "../../../domain/handoff/fileKeys.js";
import { DamagedFileError } from "../errors.js";
import { discardFiles, writeNewFile } from "./writeFile.js";

const EXTENSION = ".sealed";

/** Immutable files, each encrypted with its own key. Paths are relative to `accountDirectory`. */
export function createSealedFiles({ files, cipher, createId }, accountDirectory) {
  const toDevicePath = (path) => `${accountDirectory}/${path}`;

  return {
    async writeFile(directoryPath, bytes) {
      const path = `${directoryPath}/${createId()}${EXTENSION}`;
      const key = await cipher.generateKey();
      const [sealedBytes, sha256] = await Promise.all([cipher.sealBytes(bytes, key), cipher.computeSha256(bytes)]);
      await writeNewFile(files, toDevicePath(path), sealedBytes);
      return { path, key, bytes: bytes.length, sha256 };
    },

    async readFile(path, descriptor) {
      try {
        return await cipher.unsealBytes(await files.readBytes(toDevicePath(path)), descriptor.key);
      } catch (error) {
        throw new DamagedFileError(`Sealed file ${path} cannot be read`, { cause: error });
      }
    },

    /** Returns what an upload needs. The size check also keeps a missing file from crashing the native uploader. */
    async locateFile(path, descriptor) {
      const size = await files.getSize(toDevicePath(path));
      const expectedSize = descriptor.bytes + SEAL_IV_BYTES + SEAL_TAG_BYTES;
      if (size !== expectedSize)
        throw new DamagedFileError(`Sealed file ${path} has size ${size}; expected ${expectedSize}`);
      return { devicePath: toDevicePath(path), key: descriptor.key };
    },

    async listPaths(directoryPath) {
      const names = await files.listNames(toDevicePath(directoryPath));
      return names.filter((name) => name.endsWith(EXTENSION)).map((name) => `${directoryPath}/${name}`);
    },

    deleteFiles: (paths) => discardFiles(files, paths.map(toDevicePath)),
  };
}
