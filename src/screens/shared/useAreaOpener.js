import { useNavigation } from "@react-navigation/native";
import { listEditedComponents } from "../../../domain/components/review.js";
import { isAreaEditable } from "../../../domain/jobs/areas.js";
import { formatCount, formatDateTime } from "../../../domain/text.js";
import { useDialog } from "../../components/index.js";
import { useActions } from "../../state/hooks.js";
import { useTask } from "./useTask.js";

function describeAutosave({ job }, area) {
  const summary = `“${area.name}” at ${job.addressLabel} was autosaved on ${formatDateTime(area.autosave.savedAt)}.`;
  if (!area.scannedAt) return summary;
  return `${summary} Keeping it replaces the earlier scan and the entries on ${formatCount(listEditedComponents(area).length, "component")}.`;
}

/** Returns a function that takes the auditor to an area's next step: its recovery, its scan or its model. */
export function useAreaOpener() {
  const navigation = useNavigation();
  const { askChoice, askConfirmation } = useDialog();
  const { recoverScan, discardAutosave } = useActions();
  const { runTask } = useTask();

  async function offerRecovery(record, area, openScreen) {
    const choice = await askChoice({
      icon: "refresh",
      title: "Recover this scan?",
      message: describeAutosave(record, area),
      choices: [
        { label: "Keep", value: "keep" },
        ...(isAreaEditable(record, area) ? [{ label: "Rescan", value: "rescan", tone: "primary" }] : []),
        { label: "Discard", value: "discard", tone: "danger" },
        { label: "Decide later", tone: "plain" },
      ],
    });
    if (choice === "rescan") openScreen("Scan");
    if (choice === "keep") {
      await recoverScan(area.jobId, area.id);
      openScreen("Viewer");
    }
    if (choice === "discard") {
      const confirmation = {
        tone: "danger",
        icon: "trash",
        title: "Discard the autosaved scan?",
        confirmLabel: "Discard scan",
      };
      if (await askConfirmation(confirmation)) await discardAutosave(area.jobId, area.id);
    }
  }

  return function openArea(record, area) {
    const openScreen = (name) => {
      // From the job list, the building goes on the stack first so that Back leads to it.
      if (navigation.getState().type === "stack") navigation.navigate("Job", { jobId: area.jobId });
      navigation.navigate(name, { jobId: area.jobId, areaId: area.id });
    };
    if (area.autosave) return runTask(() => offerRecovery(record, area, openScreen));
    openScreen(area.scannedAt || !isAreaEditable(record, area) ? "Viewer" : "Scan");
  };
}
