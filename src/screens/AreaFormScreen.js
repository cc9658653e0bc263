import { useState } from "react";
import { useWatch } from "react-hook-form";
import { findArea, listPlannedRooms } from "../../domain/jobs/areas.js";
import { areaFormSchema } from "../../domain/schemas/jobs.js";
import { formatLevel } from "../../domain/text.js";
import { Button, ChoiceField, FormTextField, MEASUREMENT_INPUT_PROPS, SegmentedControl } from "../components/index.js";
import { useActions, useJobRecord } from "../state/hooks.js";
import { FormFooter } from "./shared/FormFooter.js";
import { JobScreen } from "./shared/JobScreen.js";
import { useAreaDiscard } from "./shared/useAreaDiscard.js";
import { useLeaveGuard } from "./shared/useLeaveGuard.js";
import { useSchemaForm } from "./shared/useSchemaForm.js";
import { useTask } from "./shared/useTask.js";

const COMMON_LEVELS = [-1, 0, 1].map((level) => ({ value: String(level), label: formatLevel(level) }));

function createInitialValues(record, area, plannedRoomId = null) {
  if (area) return { name: area.name, level: String(area.level), plannedRoomId: area.plannedRoomId };
  const plannedRoom = record.job.plannedRooms.find((room) => room.id === plannedRoomId);
  return { name: plannedRoom?.name ?? "", level: String(record.areas.at(-1)?.level ?? 0), plannedRoomId };
}

export function AreaFormScreen({ navigation, route }) {
  const { jobId, areaId } = route.params;
  const record = useJobRecord(jobId);
  const [area] = useState(() => findArea(record, areaId));
  const { addArea, editAreaDetails } = useActions();
  const form = useSchemaForm(areaFormSchema, createInitialValues(record, area, route.params.plannedRoomId));
  const { name, level, plannedRoomId } = useWatch({ control: form.control });
  const releaseGuard = useLeaveGuard(form.isDirty);
  const confirmAndDiscard = useAreaDiscard();
  const { runTask } = useTask();
  const freeRooms = listPlannedRooms(record).filter((room) => !room.areaId || room.areaId === areaId);
  const setField = (fieldName, value) => form.setValue(fieldName, value, { shouldDirty: true, shouldValidate: true });

  function linkPlannedRoom(roomId) {
    const findRoomName = (id) => freeRooms.find((room) => room.id === id)?.name;
    if (roomId && (name === "" || name === findRoomName(plannedRoomId))) setField("name", findRoomName(roomId));
    setField("plannedRoomId", roomId);
  }

  async function startArea(values) {
    const newAreaId = await addArea(jobId, values);
    releaseGuard();
    navigation.replace("Scan", { jobId, areaId: newAreaId });
  }

  async function saveArea(values) {
    await editAreaDetails(jobId, areaId, values);
    releaseGuard();
    navigation.goBack();
  }

  return (
    <JobScreen
      record={record}
      title={area ? "Edit area" : "Add area"}
      footer={<FormFooter form={form} label={area ? "Save" : "Start scan"} onSave={area ? saveArea : startArea} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus={freeRooms.length === 0 && !area}
        returnKeyType="done"
      />
      <FormTextField
        control={form.control}
        name="level"
        label="Level"
        hint="0 is the ground level. Use -3 to 20."
        {...MEASUREMENT_INPUT_PROPS}
      >
        <SegmentedControl
          label="Common storeys"
          options={COMMON_LEVELS}
          value={level}
          onChange={(value) => setField("level", value)}
        />
      </FormTextField>
      {freeRooms.length > 0 && (
        <ChoiceField
          label="Planned room"
          options={[{ value: null, label: "None" }, ...freeRooms.map((room) => ({ value: room.id, label: room.name }))]}
          value={plannedRoomId}
          onChange={linkPlannedRoom}
        />
      )}
      {area && (
        <Button
          tone="danger"
          icon="trash"
          label="Discard area"
          onPress={() => runTask(() => confirmAndDiscard(area, releaseGuard))}
        />
      )}
    </JobScreen>
  );
}
