import { View } from "react-native";
import { listPlannedRooms } from "../../../domain/jobs/areas.js";
import { isJobCancelled } from "../../../domain/jobs/record.js";
import { describeReceipt } from "../../../domain/handoff/receipt.js";
import { AppText, Banner, Card, EmptyState, List, Row, RowGroup } from "../../components/index.js";
import { JobScreen } from "../shared/JobScreen.js";
import { useAreaOpener } from "../shared/useAreaOpener.js";
import { useFocusedRecord } from "../shared/useFocusedState.js";
import { AreaReview } from "./AreaReview.js";
import { HandoffPanel } from "./HandoffPanel.js";
import { Totals } from "./Totals.js";

const QUALITY_REMINDER =
  "Scan quality depends on the device, light, movement and site. Review the evidence and the values you entered before anyone relies on them.";

function OpenItems({ record, navigation, openArea }) {
  const unscannedRooms = isJobCancelled(record) ? [] : listPlannedRooms(record).filter((room) => !room.areaId);
  return (
    <RowGroup title="Before you leave">
      {record.areas
        .filter((area) => area.status === "scanning")
        .map((area) => (
          <Row
            key={area.id}
            icon="archive-outline"
            iconColor="warning-text"
            title={area.name}
            subtitle="Not parked, so it won't be uploaded"
            onPress={() => openArea(record, area)}
          />
        ))}
      {unscannedRooms.map((room) => (
        <Row
          key={room.id}
          icon="scan"
          iconColor="warning-text"
          title={room.name}
          subtitle="Planned, but not scanned"
          onPress={() => navigation.navigate("AreaForm", { jobId: record.job.id, plannedRoomId: room.id })}
        />
      ))}
    </RowGroup>
  );
}

export function ReviewScreen({ navigation, route }) {
  const record = useFocusedRecord(route.params.jobId);
  const openArea = useAreaOpener();
  const scannedAreas = record.areas.filter((area) => area.scannedAt);

  return (
    <JobScreen record={record} title="Review & Handoff" isScrollable={false} footer={<HandoffPanel record={record} />}>
      <List
        initialNumToRender={4}
        header={
          <View className="gap-4">
            <Banner message={QUALITY_REMINDER} />
            <RowGroup>
              {record.receipts.map((receipt) => (
                <Row key={receipt.id} icon="receipt" iconColor="success-text" {...describeReceipt(receipt)} />
              ))}
            </RowGroup>
            <OpenItems record={record} navigation={navigation} openArea={openArea} />
            {scannedAreas.length > 1 && (
              <Card className="gap-2">
                <AppText variant="strong">Whole building</AppText>
                <Totals areas={scannedAreas} />
              </Card>
            )}
          </View>
        }
        sections={[{ title: "Areas", items: scannedAreas }]}
        getKey={(area) => area.id}
        renderItem={(area) => <AreaReview area={area} onOpen={() => openArea(record, area)} />}
        emptyState={
          <EmptyState
            icon="cloud-upload"
            title="Nothing to review yet"
            message="Scan and park an area, then upload it here."
          />
        }
      />
    </JobScreen>
  );
}
