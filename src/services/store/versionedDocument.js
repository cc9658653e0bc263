import { decodeJson, encodeJson } from "../../../domain/text.js";
import { discardFiles, writeNewFile } from "./writeFile.js";

const STORE_FORMAT_VERSION = 1;

const VERSION_FILE_NAME = /^record-(\d+)$/;

/**
 * An encrypted JSON document that is never overwritten. Each save writes the next numbered file and keeps the one
 * before it, so a torn write loses only the change that was being saved. Calls must not overlap.
 */
export function createVersionedDocument({ files, cipher }, directoryPath, key) {
  const getPath = (version) => `${directoryPath}/record-${version}`;
  let currentVersion = null;

  async function listVersionsNewestFirst() {
    const names = await files.listNames(directoryPath);
    return names
      .map((name) => Number(name.match(VERSION_FILE_NAME)?.[1]))
      .filter(Boolean)
      .sort((first, second) => second - first);
  }

  return {
    /** Returns the newest version that decrypts, or null if no save ever completed. Throws if it is unreadable. */
    async loadDocument() {
      const versions = await listVersionsNewestFirst();
      for (const version of versions) {
        // A read error propagates: falling back past an intact file would lose its changes at the next save.
        const sealedBytes = await files.readBytes(getPath(version));
        const bytes = await cipher.unsealBytes(sealedBytes, key).catch(() => null);
        if (!bytes) continue;
        const { formatVersion, ...document } = decodeJson(bytes);
        if (formatVersion !== STORE_FORMAT_VERSION)
          throw new Error(`Unsupported formatVersion ${formatVersion} in ${directoryPath}`);
        currentVersion = version;
        return document;
      }
      if (versions[0] > 1) throw new Error(`No version in ${directoryPath} can be decrypted`);
      await discardFiles(files, versions.map(getPath));
      return null;
    },

    async saveDocument(document) {
      const versions = await listVersionsNewestFirst();
      const nextVersion = (versions[0] ?? 0) + 1;
      const bytes = encodeJson({ formatVersion: STORE_FORMAT_VERSION, ...document });
      await writeNewFile(files, getPath(nextVersion), await cipher.sealBytes(bytes, key));
      await discardFiles(files, versions.filter((version) => version !== currentVersion).map(getPath));
      currentVersion = nextVersion;
    },
  };
}
