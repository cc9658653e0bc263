import { useNavigation } from "@react-navigation/native";
import { useController } from "react-hook-form";
import { getAssetName, getSuggestedAssetType } from "../../../domain/assets/library.js";
import { Button, ChoiceField } from "../../components/index.js";

export function AssetLink({ form, area, component, preview, isEditable }) {
  const navigation = useNavigation();
  const { onChange } = useController({ control: form.control, name: "assetId" }).field;
  const options = area.assets.map((asset) => ({
    value: asset.id,
    label: `${getAssetName(asset)} ${asset.make}`.trim(),
  }));

  function declareAppliance() {
    // The Asset Form stores the link itself, and an unsaved choice here would overwrite it.
    form.resetField("assetId");
    const assetTypeId = getSuggestedAssetType(component.category)?.id;
    navigation.navigate("AssetForm", { jobId: area.jobId, areaId: area.id, componentId: component.id, assetTypeId });
  }

  return (
    <>
      {options.length > 0 && (
        <ChoiceField
          label="Linked appliance"
          options={[{ value: null, label: "None" }, ...options]}
          disabled={!isEditable}
          value={preview.assetId}
          onChange={onChange}
        />
      )}
      {isEditable && preview.assetId === null && (
        <Button isCompact tone="primary" icon="flash" label="Declare as an appliance" onPress={declareAppliance} />
      )}
    </>
  );
}
