import { useState } from "react";
import { useDiscardConfirmation, useLeaveGuard } from "../shared/useLeaveGuard.js";

/**
 * @typedef {object} SheetState
 * @property {"form" | "cutOut" | "list" | "suggestions"} kind
 * @property {string} [componentId]
 * @property {boolean} [shouldTurn]
 */

/** @returns {SheetState} The form of a component that may be out of sight, so the model turns to it. */
export const createTurningForm = (componentId) => ({ kind: "form", componentId, shouldTurn: true });

/** Tracks the open sheet. `requestSheet` asks before it drops unsaved entries; `setSheet` is for after a save. */
export function useViewerSheet(initialComponentId) {
  const [sheet, setSheetState] = useState(initialComponentId ? createTurningForm(initialComponentId) : null);
  const [isDirty, setIsDirty] = useState(false);
  const confirmDiscard = useDiscardConfirmation();
  useLeaveGuard(isDirty);

  function setSheet(nextSheet) {
    setIsDirty(false);
    setSheetState(nextSheet);
  }

  async function requestSheet(nextSheet) {
    if (!isDirty || (await confirmDiscard())) setSheet(nextSheet);
  }

  return { sheet, setSheet, requestSheet, onDirtyChange: setIsDirty };
}
