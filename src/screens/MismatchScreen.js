import { MAX_MISMATCH_NOTE_LENGTH, mismatchReportSchema } from "../../domain/schemas/jobs.js";
import { FormTextField } from "../components/index.js";
import { useActions, useJobRecord } from "../state/hooks.js";
import { FormFooter } from "./shared/FormFooter.js";
import { JobScreen } from "./shared/JobScreen.js";
import { useLeaveGuard } from "./shared/useLeaveGuard.js";
import { useSchemaForm } from "./shared/useSchemaForm.js";

export function MismatchScreen({ navigation, route }) {
  const record = useJobRecord(route.params.jobId);
  const { reportMismatch } = useActions();
  const form = useSchemaForm(mismatchReportSchema, { note: "" });
  const releaseGuard = useLeaveGuard(form.isDirty);

  async function sendReport(report) {
    await reportMismatch(record.job.id, report);
    releaseGuard();
    navigation.goBack();
  }

  return (
    <JobScreen
      record={record}
      title="Report mismatch"
      footer={<FormFooter form={form} label="Send report" onSave={sendReport} />}
    >
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        hint={`What doesn't match? Up to ${MAX_MISMATCH_NOTE_LENGTH} characters. With no signal, it is sent later.`}
        multiline
        autoFocus
      />
    </JobScreen>
  );
}
