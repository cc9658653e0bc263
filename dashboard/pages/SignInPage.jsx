import { Link } from "react-router";
import { credentialsSchema } from "../../domain/schemas/accounts.js";
import { http, setSessionUser } from "../api.js";
import { AccountCard } from "../components/AccountCard.jsx";
import { Button } from "../components/controls.jsx";
import { Field, Form } from "../components/Form.jsx";

const signIn = async (credentials) => setSessionUser((await http.post("/coordinator/session", credentials)).data.user);

export function SignInPage() {
  return (
    <AccountCard title="Coordinator sign-in">
      <Form
        schema={credentialsSchema}
        defaultValues={{ email: "", password: "" }}
        submitLabel="Sign in"
        onSubmit={signIn}
      >
        <Field name="email" label="E-mail" type="email" autoComplete="username" autoFocus />
        <Field name="password" label="Password" type="password" autoComplete="current-password" />
      </Form>
      <Button as={Link} to="/forgot" tone="plain">
        Forgot password?
      </Button>
    </AccountCard>
  );
}
