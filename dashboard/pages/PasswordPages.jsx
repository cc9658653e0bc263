import { useState } from "react";
import { Link, useLocation } from "react-router";
import { MIN_PASSWORD_LENGTH, newPasswordSchema, resetRequestSchema } from "../../domain/schemas/accounts.js";
import { http } from "../api.js";
import { AccountCard } from "../components/AccountCard.jsx";
import { Button, Notice } from "../components/controls.jsx";
import { Field, Form } from "../components/Form.jsx";

export function ForgotPasswordPage() {
  const [isSent, setIsSent] = useState(false);

  async function requestLink(values) {
    await http.post("/auth/reset", values);
    setIsSent(true);
  }

  return (
    <AccountCard title="Reset your password">
      {isSent ? (
        <Notice tone="success">If that address has an account, a link is on its way. It works for one hour.</Notice>
      ) : (
        <Form
          schema={resetRequestSchema}
          defaultValues={{ email: "" }}
          submitLabel="Send reset link"
          onSubmit={requestLink}
        >
          <Field name="email" label="E-mail" type="email" autoComplete="username" autoFocus />
        </Form>
      )}
      <Button as={Link} to="/" tone="plain">
        Back to sign in
      </Button>
    </AccountCard>
  );
}

export function SetPasswordPage() {
  const token = useLocation().hash.slice(1);
  const [isSaved, setIsSaved] = useState(false);

  async function savePassword({ password }) {
    await http.post("/auth/reset/confirm", { token, password });
    setIsSaved(true);
  }

  if (!token) return <ForgotPasswordPage />;
  return (
    <AccountCard title="Choose a password">
      {isSaved ? (
        <Notice tone="success">Your password is set. Auditors sign in on the phone app, and coordinators here.</Notice>
      ) : (
        <Form
          schema={newPasswordSchema}
          defaultValues={{ password: "" }}
          submitLabel="Set password"
          onSubmit={savePassword}
        >
          <Field
            name="password"
            label="New password"
            hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
            type="password"
            autoComplete="new-password"
            autoFocus
          />
        </Form>
      )}
      <Button as={Link} to={isSaved ? "/" : "/forgot"} tone="plain">
        {isSaved ? "Coordinator sign-in" : "Get a new link"}
      </Button>
    </AccountCard>
  );
}
