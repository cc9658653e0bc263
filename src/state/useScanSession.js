import { useEffect, useRef, useState } from "react";
import { createStore } from "zustand";
import { PROMPTS } from "../../domain/scan/guidance.js";
import { useActions } from "./hooks.js";

/** @type {import("../services/scan/scanSession.js").ScanState} */
const INITIAL_STATE = { phase: "starting", summary: null, tracking: "limited", prompt: PROMPTS.start, problem: null };

/** Runs a scan while the calling component is mounted. Returns the store of its state, and a getter for its controls. */
export function useScanSession(jobId, areaId) {
  const { openScanSession } = useActions();
  const [store] = useState(() => createStore(() => INITIAL_STATE));
  const sessionRef = useRef(null);

  useEffect(() => {
    const session = openScanSession(jobId, areaId, store.setState);
    sessionRef.current = session;
    return () => void session.closeSession();
  }, [openScanSession, jobId, areaId, store]);

  return { store, getSession: () => sessionRef.current };
}
