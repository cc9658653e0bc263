import { Banner, Button } from "../../components/index.js";

export function FormFooter({ form, label, onSave }) {
  return (
    <>
      <Banner tone="danger" message={form.submitError} />
      <Button label={label} isBusy={form.isSubmitting} onPress={() => form.submitForm(onSave)} />
    </>
  );
}
