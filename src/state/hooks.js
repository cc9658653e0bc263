import { createContext, useContext, useEffect } from "react";
import { useStore } from "zustand";

export { describeError } from "../services/errors.js";

export const AppContext = createContext(null);
export const AccountContext = createContext(null);

/** @returns {import("../device/interfaces.js").Device} */
export const useDevice = () => useContext(AppContext).device;

export const useSession = (selector) => useStore(useContext(AppContext).sessionStore, selector);

export const useUser = () => useContext(AccountContext).user;

export const useActions = () => useContext(AccountContext).actions;

export const useAccountState = (selector) => useStore(useContext(AccountContext).store, selector);

export const useJobRecord = (jobId) => useAccountState((state) => state.records[jobId]);

export const useUnitSystem = () => useAccountState((state) => state.preferences.unitSystem);

/** Keeps the account open while the calling component is mounted, even if the server ends the session. */
export function useSessionHold() {
  const holdSession = useSession((state) => state.holdSession);
  useEffect(() => holdSession(), [holdSession]);
}
