import { getAssetName } from "../../../domain/assets/library.js";
import { useDialog } from "../../components/index.js";
import { useActions } from "../../state/hooks.js";
import { useTask } from "../shared/useTask.js";

/** Returns a function that deletes an asset after a confirmation. */
export function useAssetDeletion(jobId) {
  const { askConfirmation } = useDialog();
  const { deleteAsset } = useActions();
  const { runTask } = useTask();
  return (asset, onDeleted) =>
    runTask(async () => {
      if (
        !(await askConfirmation({
          tone: "danger",
          icon: "trash",
          title: `Delete “${getAssetName(asset)}”?`,
          confirmLabel: "Delete appliance",
        }))
      )
        return;
      await deleteAsset(jobId, asset);
      onDeleted?.();
    });
}
