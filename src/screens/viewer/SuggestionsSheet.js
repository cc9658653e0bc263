import { useState } from "react";
import { groupBy } from "../../../domain/collections.js";
import { createAnswerPatch, listObjectPatches } from "../../../domain/components/bulk.js";
import { groupAreasByLevel } from "../../../domain/jobs/areas.js";
import { formatCount, formatLevel } from "../../../domain/text.js";
import { AppText, Button, CheckRow, Row, RowGroup, Sheet } from "../../components/index.js";
import { useActions } from "../../state/hooks.js";
import { playSuccessHaptic } from "../../utils/haptics.js";
import { useTask } from "../shared/useTask.js";

export function SuggestionsSheet({ record, areas, suggestions, setSheet, onBulkChange }) {
  const { id: jobId, fullyScannedLevels } = record.job;
  const { applyComponentPatches, setLevelFullyScanned } = useActions();
  const { runTask } = useTask();
  const [declinedSuggestions, setDeclinedSuggestions] = useState([]);
  const accepted = suggestions.filter(({ suggestion }) => !declinedSuggestions.includes(suggestion));
  const { furniture, appliances } = listObjectPatches(record, areas);

  async function applyPatches(patches, message) {
    const { undoChanges } = await applyComponentPatches(jobId, patches);
    playSuccessHaptic();
    onBulkChange({ message, undoChanges });
  }

  async function acceptSuggestions() {
    const patches = accepted.map(({ component, suggestion }) =>
      createAnswerPatch(component, { ...component.attributes, ...suggestion.attributes }),
    );
    await applyPatches(patches, `Accepted ${formatCount(patches.length, "suggestion")}.`);
    setSheet(null);
  }

  const renderConfirmRow = (title, patches) =>
    patches.length > 0 && (
      <Row
        icon="checkmark-done"
        iconColor="primary-text"
        title={title}
        value={patches.length}
        trailingIcon={null}
        onPress={() => runTask(() => applyPatches(patches, `Confirmed ${formatCount(patches.length, "object")}.`))}
      />
    );

  return (
    <Sheet
      title="Suggestions"
      subtitle="They count only once you accept them"
      onClose={() => setSheet(null)}
      footer={
        accepted.length > 0 && (
          <Button
            label={`Accept ${formatCount(accepted.length, "suggestion")}`}
            onPress={() => runTask(acceptSuggestions)}
          />
        )
      }
    >
      <AppText variant="caption">
        On a fully scanned level, a wall with no room behind it is suggested as exterior.
      </AppText>
      <RowGroup>
        {groupAreasByLevel(areas).map(([level]) => (
          <CheckRow
            key={level}
            title={`${formatLevel(level)} is fully scanned`}

            isChecked={fullyScannedLevels.includes(level)}
            onChange={(isChecked) => runTask(() => setLevelFullyScanned(jobId, level, isChecked))}
          />
        ))}
      </RowGroup>
      <RowGroup>
        {[...groupBy(suggestions, ({ suggestion }) => suggestion)].map(([suggestion, members]) => (
          <CheckRow
            key={suggestion.reason}
            title={`${suggestion.label}: ${formatCount(members.length, members[0].component.type)}`}
            subtitle={suggestion.reason}
            isChecked={!declinedSuggestions.includes(suggestion)}
            onChange={(isChecked) =>
              setDeclinedSuggestions(
                isChecked
                  ? declinedSuggestions.filter((other) => other !== suggestion)
                  : [...declinedSuggestions, suggestion],
              )
            }
          />
        ))}
      </RowGroup>
      {suggestions.length === 0 && (
        <AppText variant="secondary">There is nothing more to suggest from the scans so far.</AppText>
      )}
      <RowGroup>
        {renderConfirmRow("Confirm all furniture", furniture)}
        {renderConfirmRow("Confirm detected appliances", appliances)}
      </RowGroup>
    </Sheet>
  );
}
