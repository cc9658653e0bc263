import { useNavigation } from "@react-navigation/native";
import { formatCount } from "../../../domain/text.js";
import { useDialog } from "../../components/index.js";
import { useActions } from "../../state/hooks.js";

/** Returns a function that discards an area after a confirmation, then returns to the building. */
export function useAreaDiscard() {
  const navigation = useNavigation();
  const { askConfirmation } = useDialog();
  const { discardArea } = useActions();

  return async function confirmAndDiscard(area, beforeLeave) {
    const isConfirmed = await askConfirmation({
      tone: "danger",
      icon: "trash",
      title: `Discard “${area.name}”?`,
      message: `Its scan, form entries and ${formatCount(area.assets.length, "appliance")} are deleted from this phone. This can't be undone.`,
      confirmLabel: "Discard area",
    });
    if (!isConfirmed) return;
    await discardArea(area.jobId, area.id);
    beforeLeave?.();
    navigation.popTo("Job", { jobId: area.jobId });
  };
}
