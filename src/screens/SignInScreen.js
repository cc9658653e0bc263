import { View } from "react-native";
import { credentialsSchema } from "../../domain/schemas/accounts.js";
import { AppText, Banner, Button, EMAIL_INPUT_PROPS, FormTextField, Logo, Screen } from "../components/index.js";
import { useSession } from "../state/hooks.js";
import { FormFooter } from "./shared/FormFooter.js";
import { useSchemaForm } from "./shared/useSchemaForm.js";

export function SignInScreen({ navigation }) {
  const signIn = useSession((state) => state.signIn);
  const notice = useSession((state) => state.notice);
  const form = useSchemaForm(credentialsSchema, { email: "", password: "" });
  return (
    <Screen footer={<FormFooter form={form} label="Sign in" onSave={signIn} />}>
      <View className="grow items-center justify-center gap-2 py-6">
        <Logo />
        <AppText role="heading" variant="title" className="mt-2">
          Sillmark
        </AppText>
        <AppText variant="secondary">Scan, describe and hand off a building.</AppText>
      </View>
      <Banner tone="warning" message={notice} />
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("password")}
        {...EMAIL_INPUT_PROPS}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => form.submitForm(signIn)}
      />
      <Button
        isCompact
        tone="plain"
        label="Forgot password?"
        onPress={() => navigation.navigate("PasswordReset", { email: form.getValues("email") })}
      />
    </Screen>
  );
}
