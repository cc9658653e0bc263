import { newBuildingSchema } from "../../domain/schemas/jobs.js";
import { FormTextField, Screen } from "../components/index.js";
import { useActions } from "../state/hooks.js";
import { FormFooter } from "./shared/FormFooter.js";
import { useLeaveGuard } from "./shared/useLeaveGuard.js";
import { useSchemaForm } from "./shared/useSchemaForm.js";

export function NewBuildingScreen({ navigation }) {
  const { createBuilding } = useActions();
  const form = useSchemaForm(newBuildingSchema, { addressLabel: "" });
  const releaseGuard = useLeaveGuard(form.isDirty);

  async function saveBuilding(values) {
    const jobId = await createBuilding(values);
    releaseGuard();
    navigation.replace("Job", { jobId });
  }

  return (
    <Screen
      title="New building"
      onBack={navigation.goBack}
      footer={<FormFooter form={form} label="Create building" onSave={saveBuilding} />}
    >
      <FormTextField
        control={form.control}
        name="addressLabel"
        label="Address"
        hint="Your coordinator sees this once you upload."
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => form.submitForm(saveBuilding)}
      />
    </Screen>
  );
}
