import pLimit from "p-limit";
import { writeNewFile } from "./writeFile.js";

const SESSION_ITEM = "session";
// Keychain items outlive an uninstall. Without this file, a stored session belongs to an earlier installation.
const INSTALL_MARKER_PATH = "install-marker";

/** Keeps the signed-in user and their tokens in the keychain. */
export function createSessionStorage({ keychain, files }) {
  const queue = pLimit(1);
  const hasInstallMarker = async () => (await files.getSize(INSTALL_MARKER_PATH)) !== null;
  const readSession = async () => JSON.parse(await keychain.getItem(SESSION_ITEM));
  const writeSession = (session) => keychain.setItem(SESSION_ITEM, JSON.stringify(session));

  return {
    loadSession: () =>
      queue(async () => {
        if (!(await hasInstallMarker())) await keychain.removeItem(SESSION_ITEM);
        return readSession();
      }),

    saveSession: (session) =>
      queue(async () => {
        if (!(await hasInstallMarker())) await writeNewFile(files, INSTALL_MARKER_PATH, Uint8Array.of(1));
        await writeSession(session);
      }),

    /** Stores a refreshed token, unless another session has replaced `session` in the meantime. */
    saveAccessToken: (session, token) =>
      queue(async () => {
        if ((await readSession())?.refreshToken === session.refreshToken) await writeSession({ ...session, token });
      }),

    clearSession: () => queue(() => keychain.removeItem(SESSION_ITEM)),
  };
}
