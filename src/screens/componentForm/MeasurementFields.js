import { useController } from "react-hook-form";
import { View } from "react-native";
import {
  describeNetArea,
  formatMeasurement,
  getMeasurement,
  getMeasurementLabel,
  MEASUREMENT_KEYS,
  parseValidMeasurements,
} from "../../../domain/components/form.js";
import { getMeasurementSource } from "../../../domain/components/review.js";
import { measureShape } from "../../../domain/geometry/shapes.js";
import { AppText, Button, MEASUREMENT_INPUT_PROPS, TextField } from "../../components/index.js";
import { useUnitSystem } from "../../state/hooks.js";
import { UnitSwitch } from "../shared/UnitSwitch.js";

const SOURCE_LABELS = { scanned: "Scanned", typed: "Typed", calculated: "Calculated" };

function MeasurementField({ measurementKey: key, form, component, preview, isEditable }) {
  const unitSystem = useUnitSystem();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: `typed.${key}` });
  const label = getMeasurementLabel(key, preview.type);
  const hasScannedValue = value !== null && !component.isAdded;
  const scannedText = formatMeasurement(key, measureShape(component.geometry)[key], unitSystem);
  return (
    <TextField
      {...MEASUREMENT_INPUT_PROPS}
      ref={ref}
      className="min-w-0 flex-1"
      inputClassName="px-2 font-bold"
      label={label}
      readOnly={!isEditable}
      value={typeof value === "string" ? value : formatMeasurement(key, getMeasurement(preview, key), unitSystem)}
      onChangeText={onChange}
      error={fieldState.error?.message}
      hint={hasScannedValue ? `Typed. Scan: ${scannedText}` : SOURCE_LABELS[getMeasurementSource(preview, key)]}
    >
      {isEditable && value !== null && (hasScannedValue || key === "areaM2") && (
        <Button
          isCompact
          tone="primary"
          className="px-1"
          label="Restore"
          aria-label={`Restore ${label.toLowerCase()}`}
          onPress={() => onChange(null)}
        />
      )}
    </TextField>
  );
}

export function MeasurementFields(props) {
  const unitSystem = useUnitSystem();
  return (
    <View className="gap-1">
      <View className="flex-row gap-2">
        {MEASUREMENT_KEYS.map((key) => (
          <MeasurementField key={key} measurementKey={key} {...props} />
        ))}
      </View>
      {props.preview.cutOutAreaM2 > 0 && (
        <AppText variant="caption" className="font-semibold text-ink-soft">
          {describeNetArea(props.preview, unitSystem)}
        </AppText>
      )}
    </View>
  );
}

/** Converts edited text to numbers before the units change, so that a bare "2.4" is not read again as feet. */
export function FormUnitSwitch({ form }) {
  const unitSystem = useUnitSystem();
  function commitMeasurements() {
    for (const [key, value] of Object.entries(parseValidMeasurements(form.getValues("typed"), unitSystem))) {
      form.setValue(`typed.${key}`, value, { shouldDirty: true });
    }
  }
  return <UnitSwitch onBeforeChange={commitMeasurements} />;
}
