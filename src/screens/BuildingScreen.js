import { useEffect } from "react";
import { View } from "react-native";
import { findArea, groupAreasByLevel, isAreaEditable, listPlannedRooms } from "../../domain/jobs/areas.js";
import { isJobCancelled } from "../../domain/jobs/record.js";
import { formatRoomProgress } from "../../domain/jobs/status.js";
import { formatLevel } from "../../domain/text.js";
import { prebuildParts } from "../../scene/layout.js";
import { Banner, Button, EmptyState, IconButton, List, Row, RowGroup } from "../components/index.js";
import { AreaRow } from "./shared/AreaRow.js";
import { JobScreen } from "./shared/JobScreen.js";
import { useAreaOpener } from "./shared/useAreaOpener.js";
import { useFocusedRecord } from "./shared/useFocusedState.js";

export function BuildingScreen({ navigation, route }) {
  const { jobId } = route.params;
  const record = useFocusedRecord(jobId);
  const openArea = useAreaOpener();
  const plannedRooms = listPlannedRooms(record);
  const canAddArea = !isJobCancelled(record);

  useEffect(() => {
    const prebuild = new AbortController();
    prebuildParts(record.areas, prebuild.signal);
    return () => prebuild.abort();
  }, [record.areas]);

  function getRoomAction(room) {
    const area = findArea(record, room.areaId);
    if (area) return () => openArea(record, area);
    return canAddArea && !room.done
      ? () => navigation.navigate("AreaForm", { jobId, plannedRoomId: room.id })
      : undefined;
  }

  const renderArea = (area) => (
    <View className="flex-row items-center">
      <View className="flex-1">
        <AreaRow area={area} onPress={() => openArea(record, area)} />
      </View>
      {!area.scannedAt && isAreaEditable(record, area) && (
        <IconButton
          className="mr-3"
          icon="create-outline"
          label={`Edit ${area.name}`}
          onPress={() => navigation.navigate("AreaForm", { jobId, areaId: area.id })}
        />
      )}
    </View>
  );

  return (
    <JobScreen
      record={record}
      title="Building"
      isScrollable={false}
      footer={
        <View className="flex-row gap-2">
          {record.areas.some((area) => area.components.length > 0) && (
            <Button
              className="flex-1"
              tone="primary"
              icon="cube"
              label="3D model"
              onPress={() => navigation.navigate("Viewer", { jobId })}
            />
          )}
          {canAddArea && (
            <Button
              className="flex-1"
              icon="add"
              label="Add area"
              onPress={() => navigation.navigate("AreaForm", { jobId })}
            />
          )}
        </View>
      }
    >
      <List
        sections={groupAreasByLevel(record.areas).map(([level, items]) => ({ title: formatLevel(level), items }))}
        getKey={(area) => area.id}
        renderItem={renderArea}
        emptyState={
          <EmptyState icon="scan" title="No areas yet" message={canAddArea && "Add an area to scan the first room."} />
        }
        footer={
          <View className="gap-4 pt-2">
            <RowGroup title="Planned rooms" detail={formatRoomProgress(plannedRooms)}>
              {plannedRooms.map((room) => (
                <Row
                  key={room.id}
                  title={room.name}
                  subtitle={room.done ? "Done" : undefined}
                  icon={room.done ? "checkmark-circle" : "ellipse-outline"}
                  iconColor={room.done ? "success-text" : "muted"}
                  onPress={getRoomAction(room)}
                />
              ))}
            </RowGroup>
            {record.job.notes !== "" && <Banner icon="document-text" message={record.job.notes} />}
          </View>
        }
      />
    </JobScreen>
  );
}
