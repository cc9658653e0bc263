import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { previewEdit } from "../../../domain/components/edit.js";
import {
  createComponentFormSchema,
  createFormValues,
  parseValidMeasurements,
} from "../../../domain/components/form.js";
import { findComponent } from "../../../domain/components/measure.js";
import { findNextToCheck, getReviewProgress } from "../../../domain/components/review.js";
import { getReadOnlyReason, listEditableAreas } from "../../../domain/jobs/areas.js";
import { formatCount } from "../../../domain/text.js";
import { Banner, Button, Sheet } from "../../components/index.js";
import { useActions, useUnitSystem } from "../../state/hooks.js";
import { useSchemaForm } from "../shared/useSchemaForm.js";
import { useTask } from "../shared/useTask.js";
import { createTurningForm } from "../viewer/useViewerSheet.js";
import { AssetLink } from "./AssetLink.js";
import { AttributeFields } from "./AttributeFields.js";
import { FormUnitSwitch, MeasurementFields } from "./MeasurementFields.js";
import { ReviewPill } from "./ReviewPill.js";
import { SimilarScopeField } from "./SimilarScopeField.js";
import { TypeField } from "./TypeField.js";

export function ComponentForm({ record, areas, componentId, setSheet, requestSheet, onDirtyChange, onBulkChange }) {
  const jobId = record.job.id;
  const { area, component } = findComponent(record.areas, componentId);
  const unitSystem = useUnitSystem();
  const { saveComponent, setComponentExcluded } = useActions();
  const { runTask } = useTask();
  // Undo and the Asset Form change the stored component while this form is open.
  const form = useSchemaForm(createComponentFormSchema(unitSystem), createFormValues(component), {
    followsDefaults: true,
  });
  const values = useWatch({ control: form.control });
  const [similarScope, setSimilarScope] = useState(null);
  useEffect(() => onDirtyChange(form.isDirty), [form.isDirty, onDirtyChange]);

  const preview = previewEdit(area, componentId, {
    ...values,
    typed: parseValidMeasurements(values.typed, unitSystem),
  });
  const readOnlyReason = getReadOnlyReason(record, area);
  const isEditable = !readOnlyReason && !component.isExcluded;
  const { checkedCount, totalCount } = getReviewProgress(areas);

  function findNextSheet(savedRecord) {
    const savedAreas = savedRecord.areas.filter(({ id }) => areas.some((shownArea) => shownArea.id === id));
    const next = findNextToCheck(listEditableAreas(savedRecord, savedAreas), componentId);
    return next ? createTurningForm(next.id) : null;
  }

  const saveAndOpen = (getNextSheet) =>
    form.submitForm(async (edit) => {
      const {
        record: savedRecord,
        changedCount,
        undoChanges,
      } = await saveComponent(jobId, componentId, edit, similarScope);
      if (changedCount > 0)
        onBulkChange({ message: `Applied to ${formatCount(changedCount, `similar ${edit.type}`)}.`, undoChanges });
      setSheet(getNextSheet(savedRecord));
    });

  function addCutOut() {
    const cutOutSheet = { kind: "cutOut", componentId };
    if (form.isDirty) saveAndOpen(() => cutOutSheet);
    else setSheet(cutOutSheet);
  }

  const toggleExcluded = () => runTask(() => setComponentExcluded(jobId, componentId, !component.isExcluded));

  function renderFooter() {
    if (readOnlyReason) return <Banner icon="lock-closed" message={readOnlyReason} />;
    if (component.isExcluded) return <Button icon="arrow-undo" label="Bring back" onPress={toggleExcluded} />;
    const hasNext = findNextSheet(record) !== null;
    return (
      <>
        <Banner tone="danger" message={form.submitError} />
        <View className="flex-row gap-2">
          <Button
            className="flex-1"
            tone={hasNext ? "primary" : "filled"}
            label="Save"
            onPress={() => saveAndOpen(() => null)}
          />
          {hasNext && <Button className="flex-[2]" label="Save and next" onPress={() => saveAndOpen(findNextSheet)} />}
        </View>
      </>
    );
  }

  const fieldProps = { form, component, preview, isEditable };
  return (
    <Sheet
      title={component.name}
      subtitle={`${checkedCount} of ${totalCount} checked · ${area.name}`}
      headerAction={<ReviewPill component={component} className="max-w-[40%]" />}
      onClose={() => requestSheet(null)}
      footer={renderFooter()}
    >
      <TypeField {...fieldProps} />
      <MeasurementFields {...fieldProps} />
      <AttributeFields {...fieldProps} />
      {preview.type === "object" && <AssetLink {...fieldProps} area={area} />}
      {isEditable && (
        <>
          <SimilarScopeField record={record} source={preview} value={similarScope} onChange={setSimilarScope} />
          <FormUnitSwitch form={form} />
          {component.detectedType === "wall" && preview.type === "wall" && (
            <Button isCompact tone="primary" icon="add" label="Add a window, door or opening" onPress={addCutOut} />
          )}
          <Button isCompact tone="danger" icon="eye-off" label="Leave out" onPress={toggleExcluded} />
        </>
      )}
    </Sheet>
  );
}
