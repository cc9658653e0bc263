import { useRef, useState } from "react";
import { useDialog } from "../../components/index.js";
import { describeError } from "../../state/hooks.js";

/** Returns `runTask`, which runs one async action at a time and shows a failure in a dialog. */
export function useTask() {
  const { askChoice } = useDialog();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runTask(action) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      askChoice({
        icon: "alert-circle",
        tone: "danger",
        title: "That didn't work",
        message: describeError(error),
        choices: [{ label: "OK" }],
      });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runTask, isRunning };
}
