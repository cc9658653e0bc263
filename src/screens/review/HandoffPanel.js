import { RuleError } from "../../../domain/errors.js";
import { countUnsentAreas } from "../../../domain/jobs/areas.js";
import { listSendableAreas } from "../../../domain/jobs/handoff.js";
import { canCompleteJob, isCompletionQueued } from "../../../domain/jobs/record.js";
import { formatCount } from "../../../domain/text.js";
import { Banner, Button, useDialog } from "../../components/index.js";
import { useAccountState, useActions } from "../../state/hooks.js";
import { useTask } from "../shared/useTask.js";
import { OverallProgress } from "./UploadProgress.js";

function UploadButton({ jobId, disabled }) {
  const { checkAreaFiles, freezeHandoff, resumeUpload } = useActions();
  const { askConfirmation } = useDialog();
  const { runTask, isRunning } = useTask();

  async function startUpload() {
    const { readyAreas, blockedAreas } = await checkAreaFiles(jobId);
    if (blockedAreas.length > 0) {
      const message = `The 3D mesh is missing or damaged for ${blockedAreas.map(({ name }) => `“${name}”`).join(", ")}. Rescan to send it.`;
      if (readyAreas.length === 0) throw new RuleError(message);
      const title = `Leave ${formatCount(blockedAreas.length, "area")} behind?`;
      if (!(await askConfirmation({ title, message, confirmLabel: "Upload the rest" }))) return;
    }
    await freezeHandoff(jobId);
    resumeUpload(jobId);
  }

  return (
    <Button
      icon="cloud-upload"
      label="Upload all parked areas"
      disabled={disabled}
      isBusy={isRunning}
      onPress={() => runTask(startUpload)}
    />
  );
}

function CompleteButton({ record, tone }) {
  const { completeJob } = useActions();
  const { askConfirmation } = useDialog();
  const { runTask } = useTask();

  async function confirmAndComplete() {
    const unsentCount = countUnsentAreas(record);
    const confirmation = {
      title: `${formatCount(unsentCount, "area is", "areas are")} unsent`,
      message: "Your coordinator will see this job as completed without that work.",
      confirmLabel: "Complete anyway",
    };
    if (unsentCount === 0 || (await askConfirmation(confirmation))) await completeJob(record.job.id);
  }

  return (
    <Button tone={tone} icon="checkmark-done" label="Mark job complete" onPress={() => runTask(confirmAndComplete)} />
  );
}

export function HandoffPanel({ record }) {
  const { id: jobId, status } = record.job;
  const upload = useAccountState((state) => state.uploads[jobId]);
  const { resumeUpload } = useActions();

  if (record.handoff) {
    const isSending = upload?.phase === "sending";
    return (
      <>
        <Banner tone="danger" message={upload?.error} />
        {upload && <OverallProgress upload={upload} />}
        <Button
          icon="refresh"
          label={isSending ? "Uploading" : "Retry"}
          isBusy={isSending}
          onPress={() => resumeUpload(jobId)}
        />
      </>
    );
  }

  const hasParkedAreas = listSendableAreas(record).length > 0;
  const uploadedCount = record.areas.filter((area) => area.status === "uploaded").length;
  return (
    <>
      {hasParkedAreas && upload?.phase === "stopped" && <Banner tone="danger" message={upload.error} />}
      {!hasParkedAreas && uploadedCount > 0 && (
        <Banner
          tone="success"
          message={`${status === "completed" ? "Job completed. " : ""}The dashboard has ${formatCount(uploadedCount, "area")}.`}
        />
      )}
      {isCompletionQueued(record) && (
        <Banner tone="primary" icon="time" message="Completion queued. It is sent when there is a connection." />
      )}
      {(hasParkedAreas || uploadedCount === 0) && <UploadButton jobId={jobId} disabled={!hasParkedAreas} />}
      {canCompleteJob(record) && <CompleteButton record={record} tone={hasParkedAreas ? "primary" : "filled"} />}
    </>
  );
}
