import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useAccountState } from "../../state/hooks.js";

/** Like useAccountState, but a covered screen keeps its last value, so that saving a form does not re-render it. */
export function useFocusedState(selector) {
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(null);
  const value = useAccountState((state) => (isFocused || lastValue === null ? selector(state) : lastValue));
  if (value !== lastValue) setLastValue(value);
  return value;
}

export const useFocusedRecord = (jobId) => useFocusedState((state) => state.records[jobId]);
