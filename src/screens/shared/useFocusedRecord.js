import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useAccountState } from "../../state/hooks.js";

/** Like useJobRecord, but a covered screen keeps its last record, so that saving a form does not re-render it. */
export function useFocusedRecord(jobId) {
  const isFocused = useIsFocused();
  const [lastRecord, setLastRecord] = useState(null);
  const record = useAccountState((state) => (isFocused || !lastRecord ? state.records[jobId] : lastRecord));
  if (record !== lastRecord) setLastRecord(record);
  return record;
}
