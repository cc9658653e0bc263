import { useState } from "react";
import { resetRequestSchema } from "../../domain/schemas/accounts.js";
import { AppText, Button, EMAIL_INPUT_PROPS, EmptyState, FormTextField, Screen } from "../components/index.js";
import { useSession } from "../state/hooks.js";
import { FormFooter } from "./shared/FormFooter.js";
import { useSchemaForm } from "./shared/useSchemaForm.js";

export function PasswordResetScreen({ navigation, route }) {
  const requestPasswordReset = useSession((state) => state.requestPasswordReset);
  const form = useSchemaForm(resetRequestSchema, { email: route.params.email });
  const [recipient, setRecipient] = useState(null);

  async function sendLink({ email }) {
    await requestPasswordReset(email);
    setRecipient(email);
  }

  if (recipient) {
    return (
      <Screen
        title="Reset password"
        onBack={navigation.goBack}
        footer={<Button label="Back to sign in" onPress={navigation.goBack} />}
      >
        <EmptyState
          icon="mail"
          title="Check your mail"
          message={`If ${recipient} has an account, a link is on its way. It works for one hour.`}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Reset password"
      onBack={navigation.goBack}
      footer={<FormFooter form={form} label="Send reset link" onSave={sendLink} />}
    >
      <AppText variant="secondary">
        We send you a link to choose a new password. The work on this phone is kept.
      </AppText>
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        autoFocus
        onSubmitEditing={() => form.submitForm(sendLink)}
        {...EMAIL_INPUT_PROPS}
      />
    </Screen>
  );
}
