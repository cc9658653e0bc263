import { useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { REVIEW_CONFIDENCE } from "../../../domain/components/measure.js";
import { describeConfidence } from "../../../domain/components/review.js";
import { TYPE_LABELS } from "../../../domain/components/types.js";
import { AppText, Button, ChoiceField, Pill } from "../../components/index.js";
import { toOptions } from "../../utils/options.js";

/** The component's type, beside the evidence for it. */
export function TypeField({ form, component, isEditable }) {
  const { value, onChange } = useController({ control: form.control, name: "type" }).field;
  const [isExpanded, setIsExpanded] = useState(false);

  function changeType(type) {
    onChange(type);
    setIsExpanded(false);
  }

  return (
    <>
      <View className="flex-row items-start gap-3">
        <View className="flex-1 items-start gap-0.5">
          <Pill
            label={describeConfidence(component)}
            tone={component.confidence < REVIEW_CONFIDENCE ? "warning" : "primary"}
          />
          <AppText variant="caption">{component.confidenceReason}</AppText>
        </View>
        <Button
          isCompact
          tone="neutral"
          icon={isExpanded ? "chevron-up" : "chevron-down"}
          label={TYPE_LABELS[value]}
          aria-label={`Type: ${TYPE_LABELS[value]}`}
          aria-expanded={isExpanded}
          disabled={!isEditable}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && (
        <ChoiceField
          label={`Type (detected: ${component.detectedType})`}
          options={toOptions(TYPE_LABELS)}
          value={value}
          onChange={changeType}
        />
      )}
    </>
  );
}
