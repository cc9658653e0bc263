import { useState } from "react";
import { useWatch } from "react-hook-form";
import { findAssetType, getAssetName } from "../../../domain/assets/library.js";
import { getArea, getReadOnlyReason, listEditableAreas } from "../../../domain/jobs/areas.js";
import { assetFormSchema } from "../../../domain/schemas/assets.js";
import { Banner, Button, ChoiceField, Row, RowGroup, Screen } from "../../components/index.js";
import { useActions, useJobRecord } from "../../state/hooks.js";
import { FormFooter } from "../shared/FormFooter.js";
import { useLeaveGuard } from "../shared/useLeaveGuard.js";
import { useSchemaForm } from "../shared/useSchemaForm.js";
import { AssetFields } from "./AssetFields.js";
import { AssetTypePicker } from "./AssetTypePicker.js";
import { PhotoCapture } from "./PhotoCapture.js";
import { PhotoField } from "./PhotoField.js";
import { useAssetDeletion } from "./useAssetDeletion.js";

const getDefaultWattsText = (assetTypeId) => String(findAssetType(assetTypeId)?.defaultWatts ?? "");

const createInitialValues = ({
  assetTypeId = "",
  quantity = 1,
  make = "",
  model = "",
  ratingPlate = "",
  condition = "unknown",
  ...numbers
}) => ({
  assetTypeId,
  make,
  model,
  ratingPlate,
  condition,
  quantity: String(quantity),
  watts: String(numbers.watts ?? getDefaultWattsText(assetTypeId)),
  ageYears: String(numbers.ageYears ?? ""),
  hoursPerDay: String(numbers.hoursPerDay ?? ""),
});

export function AssetFormScreen({ navigation, route }) {
  const { jobId, assetId, componentId } = route.params;
  const record = useJobRecord(jobId);
  const [areaId, setAreaId] = useState(route.params.areaId);
  const area = getArea(record, areaId);
  const [asset] = useState(() => area.assets.find(({ id }) => id === assetId));
  const { saveAsset } = useActions();
  const confirmAndDelete = useAssetDeletion(jobId);
  const form = useSchemaForm(assetFormSchema, createInitialValues(asset ?? { assetTypeId: route.params.assetTypeId }));
  const assetTypeId = useWatch({ control: form.control, name: "assetTypeId" });
  const [step, setStep] = useState(assetTypeId ? "fields" : "type");
  const [savedPhoto] = useState(asset?.ratingPhotoPath ? { path: asset.ratingPhotoPath } : null);
  const [photo, setPhoto] = useState(savedPhoto);
  const releaseGuard = useLeaveGuard(form.isDirty || photo !== savedPhoto);
  const readOnlyReason = getReadOnlyReason(record, area);
  const areaOptions =
    asset || componentId
      ? []
      : listEditableAreas(record, record.areas).map(({ id, name }) => ({ value: id, label: name }));
  const showFields = () => setStep("fields");

  function leaveScreen() {
    releaseGuard();
    navigation.goBack();
  }

  function selectType(nextTypeId) {
    if (form.getValues("watts") === getDefaultWattsText(assetTypeId))
      form.setValue("watts", getDefaultWattsText(nextTypeId));
    form.setValue("assetTypeId", nextTypeId, { shouldDirty: true });
    showFields();
  }

  function keepPhoto(bytes) {
    setPhoto({ bytes });
    showFields();
  }

  async function saveValues(values) {
    await saveAsset(
      jobId,
      { ...values, id: assetId, areaId, ratingPhotoPath: photo?.path ?? null },
      { photoBytes: photo?.bytes, componentId },
    );
    leaveScreen();
  }

  if (step === "type")
    return <AssetTypePicker onSelect={selectType} onBack={assetTypeId ? showFields : navigation.goBack} />;
  if (step === "photo") return <PhotoCapture onCapture={keepPhoto} onBack={showFields} />;
  return (
    <Screen
      title={asset ? "Appliance" : "Add appliance"}
      subtitle={area.name}
      onBack={navigation.goBack}
      footer={
        readOnlyReason ? (
          <Banner icon="lock-closed" message={readOnlyReason} />
        ) : (
          <FormFooter form={form} label="Save" onSave={saveValues} />
        )
      }
    >
      <RowGroup>
        <Row
          icon="flash"
          iconColor="primary-text"
          title={getAssetName({ assetTypeId })}
          subtitle="Type"
          onPress={readOnlyReason ? undefined : () => setStep("type")}
        />
      </RowGroup>
      {areaOptions.length > 1 && <ChoiceField label="Area" options={areaOptions} value={areaId} onChange={setAreaId} />}
      <AssetFields control={form.control} readOnly={Boolean(readOnlyReason)} />
      <PhotoField
        jobId={jobId}
        photo={photo}
        isEditable={!readOnlyReason}
        onTake={() => setStep("photo")}
        onRemove={() => setPhoto(null)}
      />
      {asset && !readOnlyReason && (
        <Button tone="danger" icon="trash" label="Delete" onPress={() => confirmAndDelete(asset, leaveScreen)} />
      )}
    </Screen>
  );
}
