import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { listActiveComponents } from "../../../domain/components/measure.js";
import { describeReviewState } from "../../../domain/components/review.js";
import { groupWarnings, listWarnings } from "../../../domain/report/warnings.js";
import { formatCount } from "../../../domain/text.js";
import { AppText, Icon, Touchable } from "../../components/index.js";
import { AreaRow } from "../shared/AreaRow.js";
import { Totals } from "./Totals.js";
import { FileProgressList } from "./UploadProgress.js";

function ReviewLine({ message, icon, iconColor, trailingIcon = "chevron-forward", ...props }) {
  return (
    <Touchable className="min-h-11 flex-row items-center gap-2 border-t border-line px-4 py-2" {...props}>
      <View className="w-5">{icon && <Icon name={icon} size={18} color={iconColor} />}</View>
      <AppText className="flex-1 text-label">{message}</AppText>
      <Icon name={trailingIcon} size={16} color="muted" />
    </Touchable>
  );
}

/** One line for a single entry; several entries collapse under `summary`. */
function ReviewGroup({ summary, entries, onOpenEntry, ...iconProps }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length === 0) return null;
  if (entries.length === 1)
    return <ReviewLine {...iconProps} message={entries[0].message} onPress={() => onOpenEntry(entries[0])} />;
  return (
    <>
      <ReviewLine
        {...iconProps}
        message={summary}
        aria-expanded={isExpanded}
        trailingIcon={isExpanded ? "chevron-up" : "chevron-down"}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        entries.map((entry) => (
          <ReviewLine key={entry.id} message={entry.message} onPress={() => onOpenEntry(entry)} />
        ))}
    </>
  );
}

export function AreaReview({ area, onOpen }) {
  const navigation = useNavigation();
  const checkedEntries = listActiveComponents(area.components)
    .filter((component) => component.needsReview && component.confirmed)
    .map((component) => ({
      id: component.id,
      componentId: component.id,
      message: `${component.name}. ${describeReviewState(component)}`,
    }));
  const openEntry = ({ componentId, assetId }) =>
    navigation.navigate(assetId ? "AssetForm" : "Viewer", { jobId: area.jobId, areaId: area.id, componentId, assetId });

  return (
    <>
      <AreaRow area={area} onPress={onOpen} />
      <View className="gap-3 px-4 pb-3">
        <FileProgressList area={area} />
        <Totals areas={[area]} />
      </View>
      {groupWarnings(listWarnings(area), area.components).map(({ key, message, warnings }) => (
        <ReviewGroup
          key={key}
          icon="warning"
          iconColor="warning-text"
          summary={message}
          entries={warnings}
          onOpenEntry={openEntry}
        />
      ))}
      <ReviewGroup
        icon="checkmark"
        iconColor="muted"
        summary={`${formatCount(checkedEntries.length, "flagged item")} checked`}
        entries={checkedEntries}
        onOpenEntry={openEntry}
      />
    </>
  );
}
