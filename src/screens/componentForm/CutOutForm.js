import { useEffect } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { createCutOutFormSchema } from "../../../domain/components/form.js";
import { findComponent } from "../../../domain/components/measure.js";
import { CUT_OUT_TYPES, TYPE_LABELS } from "../../../domain/components/types.js";
import { AppText, ChoiceField, FormTextField, MEASUREMENT_INPUT_PROPS, Sheet } from "../../components/index.js";
import { useActions, useUnitSystem } from "../../state/hooks.js";
import { FormFooter } from "../shared/FormFooter.js";
import { useSchemaForm } from "../shared/useSchemaForm.js";

const TYPE_OPTIONS = CUT_OUT_TYPES.map((value) => ({ value, label: TYPE_LABELS[value] }));
const UNIT_HINTS = { metric: "Metres, or 120 cm", imperial: `Feet, or 3' 6" or 42"` };

/** Adds a window, door or opening that the scan missed to the wall `componentId`. */
export function CutOutForm({ record, componentId, setSheet, requestSheet, onDirtyChange }) {
  const unitSystem = useUnitSystem();
  const { addCutOut } = useActions();
  const form = useSchemaForm(createCutOutFormSchema(unitSystem), { type: "window", widthM: "", heightM: "" });
  const { value: type, onChange } = useController({ control: form.control, name: "type" }).field;
  useEffect(() => onDirtyChange(form.isDirty), [form.isDirty, onDirtyChange]);

  const saveCutOut = async (values) =>
    setSheet({ kind: "form", componentId: await addCutOut(record.job.id, componentId, values) });
  const fieldProps = {
    ...MEASUREMENT_INPUT_PROPS,
    control: form.control,
    className: "min-w-0 flex-1",
    hint: UNIT_HINTS[unitSystem],
  };
  return (
    <Sheet
      title={`Add to ${findComponent(record.areas, componentId).component.name}`}
      onClose={() => requestSheet({ kind: "form", componentId })}
      footer={<FormFooter form={form} label={`Add ${type}`} onSave={saveCutOut} />}
    >
      <ChoiceField label="Type" options={TYPE_OPTIONS} value={type} onChange={onChange} />
      <View className="flex-row gap-2">
        <FormTextField {...fieldProps} name="widthM" label="Width" />
        <FormTextField {...fieldProps} name="heightM" label="Height" />
      </View>
      <AppText variant="caption">It is drawn in a free part of the wall. Its position changes no figure.</AppText>
    </Sheet>
  );
}
