import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { RuleError } from "../../domain/errors.js";
import { createAuthApi } from "../services/api/authApi.js";
import { MissingKeyError } from "../services/errors.js";
import { getAccountDirectory } from "../services/store/accountKey.js";
import { JOBS_DIRECTORY } from "../services/store/jobStore.js";
import { createSessionStorage } from "../services/store/sessionStorage.js";
import { DEFAULT_TIMING } from "../services/timing.js";
import { openAccountState } from "./accountState.js";

const EXPIRED_NOTICE = "You were signed out. Your work is safe on this phone: sign in to continue.";
const SIGNED_OUT = { phase: "signedOut", account: null, isAppLocked: false, notice: null };

/** Tracks who is signed in. `phase` is "loading", "signedOut", "ready", "keyUnreadable" or "keyMissing". */
export function createSessionStore(device, timing = DEFAULT_TIMING) {
  const authApi = createAuthApi(device.apiUrl, timing);
  const sessionStorage = createSessionStorage(device);
  // Transitions run in order, so two accounts are never open at once.
  const queue = pLimit(1);
  let session = null;
  let expiredSession = null;
  let holdCount = 0;

  return createStore((set, get) => {
    async function endSession(notice) {
      await get().account?.closeAccount();
      session = null;
      set({ ...SIGNED_OUT, notice });
    }

    const endExpiredSession = () =>
      queue(async () => {
        if (session === null || session !== expiredSession || holdCount > 0) return;
        // If the keychain is locked, the revoked tokens stay in it and are refused again at the next launch.
        await sessionStorage.clearSession().catch(() => {});
        await endSession(EXPIRED_NOTICE);
      });

    async function openSession(getSession, { shouldLock }) {
      await get().account?.closeAccount();
      try {
        session = await getSession();
        if (!session) return set(SIGNED_OUT);
        const openedSession = session;
        const account = await openAccountState({
          device,
          session,
          timing,
          // An unsaved access token only costs one refresh at the next launch.
          onTokenRefreshed: (token) => sessionStorage.saveAccessToken(openedSession, token).catch(() => {}),
          onSessionExpired() {
            expiredSession = openedSession;
            endExpiredSession();
          },
        });
        const isAppLocked = shouldLock && account.store.getState().preferences.isAppLockEnabled;
        set({ phase: "ready", account, isAppLocked, notice: null });
      } catch (error) {
        set({ ...SIGNED_OUT, phase: error instanceof MissingKeyError ? "keyMissing" : "keyUnreadable" });
      }
    }

    return {
      ...SIGNED_OUT,
      phase: "loading",

      restoreSession: () => queue(() => openSession(sessionStorage.loadSession, { shouldLock: true })),

      async signIn(credentials) {
        const newSession = await authApi.logIn(credentials);
        if (newSession.user.role !== "auditor")
          throw new RuleError("This is a coordinator account. Sign in on the web dashboard.");
        await sessionStorage.saveSession(newSession);
        await queue(() => openSession(() => newSession, { shouldLock: false }));
      },

      signOut: () =>
        queue(async () => {
          await sessionStorage.clearSession();
          // Signing out must work offline; the token is already gone from the phone.
          if (session) authApi.logOut(session.refreshToken).catch(() => {});
          await endSession(null);
        }),

      /** Deletes the account's jobs. If its key is missing, the unreadable preferences are deleted too. */
      clearLocalData: () =>
        queue(async () => {
          const { account } = get();
          const accountDirectory = getAccountDirectory(session.user.id);
          set({ phase: "loading", account: null });
          await account?.closeAccount();
          try {
            await device.files.deleteDirectory(account ? `${accountDirectory}/${JOBS_DIRECTORY}` : accountDirectory);
          } finally {
            await openSession(() => session, { shouldLock: false });
          }
        }),

      requestPasswordReset: authApi.requestPasswordReset,

      /** Defers the return to Sign-in until the returned function is called, so that open work can be saved first. */
      holdSession() {
        holdCount++;
        return () => {
          holdCount--;
          endExpiredSession();
        };
      },

      lockApp: () => set({ isAppLocked: get().account?.store.getState().preferences.isAppLockEnabled ?? false }),

      async unlockApp() {
        // If the passcode was removed from the device, there is nothing left to check against.
        const isAuthenticated = !(await device.appLock.isAvailable()) || (await device.appLock.authenticate());
        if (isAuthenticated) set({ isAppLocked: false });
      },
    };
  });
}
