import { useNavigation } from "@react-navigation/native";
import { listEditedComponents } from "../../../domain/components/review.js";
import { formatCount } from "../../../domain/text.js";
import { IconButton, useDialog } from "../../components/index.js";
import { useAreaDiscard } from "../shared/useAreaDiscard.js";
import { useTask } from "../shared/useTask.js";

const MAX_LISTED_NAMES = 8;

function describeRescan(area) {
  const names = listEditedComponents(area).map((component) => component.name);
  const unlistedCount = names.length - MAX_LISTED_NAMES;
  const listedNames =
    names.slice(0, MAX_LISTED_NAMES).join(", ") +
    (unlistedCount > 0 ? ` and ${formatCount(unlistedCount, "other")}` : "");
  const entries =
    names.length > 0 ? `Your entries for ${listedNames} will be replaced.` : "It has no form entries to replace.";
  return `${entries} Appliances are kept, and this scan stays until the new one is finished.`;
}

export function AreaMenuButton({ area }) {
  const navigation = useNavigation();
  const { askChoice, askConfirmation } = useDialog();
  const confirmAndDiscard = useAreaDiscard();
  const { runTask } = useTask();
  const params = { jobId: area.jobId, areaId: area.id };

  async function confirmRescan() {
    const isConfirmed = await askConfirmation({
      icon: "scan",
      title: "Rescan this area?",
      message: describeRescan(area),
      confirmLabel: "Start rescan",
    });
    if (isConfirmed) navigation.replace("Scan", params);
  }

  async function openMenu() {
    const action = await askChoice({
      title: area.name,
      choices: [
        {
          label: "Edit name or level",
          icon: "create-outline",
          tone: "primary",
          value: () => navigation.navigate("AreaForm", params),
        },
        {
          label: "Add appliance",
          icon: "flash",
          tone: "primary",
          value: () => navigation.navigate("AssetForm", params),
        },
        { label: "Rescan", icon: "scan", tone: "primary", value: confirmRescan },
        { label: "Discard", icon: "trash", tone: "danger", value: () => confirmAndDiscard(area) },
        { label: "Cancel", tone: "plain" },
      ],
    });
    await action?.();
  }

  return (
    <IconButton tone="surface" icon="ellipsis-horizontal" label="Area actions" onPress={() => runTask(openMenu)} />
  );
}
