import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";
import { LOW_COVERAGE_PCT } from "../../../domain/scan/guidance.js";
import { isOpenOutline } from "../../../domain/scan/outline.js";
import { useDialog } from "../../components/index.js";
import { playSuccessHaptic } from "../../utils/haptics.js";
import { useLeaveGuard } from "../shared/useLeaveGuard.js";

function getFinishConfirmation({ coveragePct = 0, walledFraction = 0 }) {
  if (coveragePct < LOW_COVERAGE_PCT) {
    return {
      title: `Finish at ${coveragePct}% coverage?`,
      message: "Much of this area wasn't seen. It will carry a low coverage warning.",
    };
  }
  if (isOpenOutline(walledFraction)) {
    return {
      title: "Finish with walls missing?",
      message: "Over a third of the outline has no wall, so the floor and ceiling will need your review.",
    };
  }
  return null;
}

/** The ways out of a live scan: Finish, and going back, which asks first. */
export function useScanExit({ jobId, areaId, store, getSession }) {
  const navigation = useNavigation();
  const { askChoice, askConfirmation } = useDialog();
  const hasStarted = useStore(store, (state) => state.summary !== null);
  const releaseGuard = useLeaveGuard(hasStarted, confirmLeave);

  async function confirmLeave() {
    const choice = await askChoice({
      icon: "warning",
      tone: "warning",
      title: "Leave this scan?",
      message: "A scan can't be continued later.",
      choices: [
        { label: "Keep scanning" },
        { label: "Save and leave", value: "save", tone: "primary" },
        { label: "Discard scan", value: "discard", tone: "danger" },
      ],
    });
    if (choice === "save") return getSession().finishScan();
    if (choice === "discard") await getSession().discardScan();
    return choice === "discard";
  }

  async function finishScan() {
    if (!(await getSession().finishScan())) return;
    playSuccessHaptic();
    releaseGuard();
    navigation.replace("Viewer", { jobId, areaId });
  }

  async function confirmAndFinish() {
    const confirmation = getFinishConfirmation(store.getState().summary ?? {});
    if (
      !confirmation ||
      (await askConfirmation({ ...confirmation, confirmLabel: "Finish anyway", cancelLabel: "Keep scanning" }))
    ) {
      await finishScan();
    }
  }

  return { finishScan, confirmAndFinish };
}
