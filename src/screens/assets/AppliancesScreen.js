import { useRef } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { computeAssetWatts, sumAssetWatts } from "../../../domain/assets/assets.js";
import { getAssetName } from "../../../domain/assets/library.js";
import { listEditableAreas } from "../../../domain/jobs/areas.js";
import { isJobCancelled } from "../../../domain/jobs/record.js";
import { formatWatts } from "../../../domain/units.js";
import { AppText, Button, EmptyState, Icon, List, Row, RowGroup } from "../../components/index.js";
import { JobScreen } from "../shared/JobScreen.js";
import { useFocusedRecord } from "../shared/useFocusedState.js";
import { useAssetDeletion } from "./useAssetDeletion.js";

const renderDeleteIcon = () => (
  <View className="justify-center bg-danger-tint px-8">
    <Icon name="trash" color="danger-text" />
  </View>
);

function AssetRow({ asset, isEditable, onEdit, onDelete }) {
  const makeAndModel = `${asset.make} ${asset.model}`.trim();
  const swipeableRef = useRef(null);

  async function handleSwipe() {
    await onDelete();
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEditable}
      overshootRight={false}
      renderRightActions={renderDeleteIcon}
      onSwipeableWillOpen={handleSwipe}
    >
      <View className="bg-surface">
        <Row
          title={getAssetName(asset)}
          subtitle={[`${asset.quantity} × ${formatWatts(asset.watts)}`, makeAndModel].filter(Boolean).join(" · ")}
          value={formatWatts(computeAssetWatts(asset))}
          onPress={onEdit}
        />
      </View>
    </Swipeable>
  );
}

export function AppliancesScreen({ navigation, route }) {
  const { jobId } = route.params;
  const record = useFocusedRecord(jobId);
  const confirmAndDelete = useAssetDeletion(jobId);
  const assets = record.areas.flatMap((area) => area.assets);
  const editableAreaIds = listEditableAreas(record, record.areas).map((area) => area.id);

  function renderFooter() {
    if (editableAreaIds.length > 0) {
      return (
        <Button
          icon="add"
          label="Add appliance"
          onPress={() => navigation.navigate("AssetForm", { jobId, areaId: editableAreaIds.at(-1) })}
        />
      );
    }
    return (
      <>
        <AppText variant="secondary" className="text-center">
          An appliance belongs to an area that is not uploaded yet.
        </AppText>
        <Button tone="primary" icon="add" label="Add area" onPress={() => navigation.navigate("AreaForm", { jobId })} />
      </>
    );
  }

  return (
    <JobScreen
      record={record}
      title="Appliances"
      isScrollable={false}
      footer={!isJobCancelled(record) && renderFooter()}
    >
      <List
        header={
          <RowGroup>
            {assets.length > 0 && (
              <Row icon="flash" title="Connected appliances" value={formatWatts(sumAssetWatts(assets))} />
            )}
          </RowGroup>
        }
        sections={record.areas.map((area) => ({
          key: area.id,
          title: area.name,
          detail: formatWatts(sumAssetWatts(area.assets)),
          items: area.assets,
        }))}
        getKey={(asset) => asset.id}
        renderItem={(asset) => (
          <AssetRow
            asset={asset}
            isEditable={editableAreaIds.includes(asset.areaId)}
            onEdit={() => navigation.navigate("AssetForm", { jobId, areaId: asset.areaId, assetId: asset.id })}
            onDelete={() => confirmAndDelete(asset)}
          />
        )}
        emptyState={
          <EmptyState
            icon="flash"
            title="No appliances declared."
            message="A scan can't recognise a furnace or a water heater, so add those here."
          />
        }
      />
    </JobScreen>
  );
}
