import { AppText, Banner, Button, Card, Message, Row, RowGroup } from "../components/index.js";
import { useActions, useJobRecord } from "../state/hooks.js";
import { JobScreen } from "./shared/JobScreen.js";
import { useTask } from "./shared/useTask.js";

export function PropertyConfirmScreen({ navigation, route }) {
  const { jobId } = route.params;
  const record = useJobRecord(jobId);
  const { addressLabel, notes, plannedRooms, status, mismatchNote } = record.job;
  const { confirmProperty } = useActions();
  const { runTask } = useTask();

  async function openBuilding() {
    if (status === "assigned") await confirmProperty(jobId);
    navigation.replace("Job", { jobId });
  }

  return (
    <JobScreen
      record={record}
      title="Confirm property"
      subtitle={null}
      footer={
        status !== "mismatch" && (
          <>
            <Button
              icon="checkmark"
              label={status === "assigned" ? "Confirm" : "Open building"}
              onPress={() => runTask(openBuilding)}
            />
            {status === "assigned" && (
              <Button tone="plain" label="Report mismatch" onPress={() => navigation.navigate("Mismatch", { jobId })} />
            )}
          </>
        )
      }
    >
      <Card className="p-6">
        <Message
          icon="location"
          title={addressLabel}
          message={status === "assigned" && "Is this the building in front of you?"}
        />
      </Card>
      {status === "mismatch" && (
        <Banner
          tone="warning"
          message={`You reported a mismatch: “${mismatchNote}” Your coordinator will re-issue or cancel this job.`}
        />
      )}
      {notes !== "" && (
        <Card className="gap-1">
          <AppText variant="label">Notes from your coordinator</AppText>
          <AppText selectable>{notes}</AppText>
        </Card>
      )}
      <RowGroup title="Planned rooms">
        {plannedRooms.map((room) => (
          <Row key={room.id} title={room.name} />
        ))}
      </RowGroup>
    </JobScreen>
  );
}
