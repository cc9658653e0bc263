import { useState } from "react";
import { newUserSchema, ROLE_LABELS } from "../../domain/schemas/accounts.js";
import { describeError, http, refreshQueries, useApiQuery, usePostAction } from "../api.js";
import { Button, Notice, Pill } from "../components/controls.jsx";
import { Field, Form } from "../components/Form.jsx";
import { Card, PageHeader, Table } from "../components/layout.jsx";
import { QueryResult } from "../components/QueryResult.jsx";

function UserState({ user }) {
  if (user.isDisabled) return <Pill>Disabled</Pill>;
  return user.isInvited ? <Pill tone="indigo">Invited</Pill> : <Pill tone="success">Active</Pill>;
}

function InvitationCard() {
  const [invitedEmail, setInvitedEmail] = useState(null);

  async function inviteUser(values, form) {
    setInvitedEmail(null);
    const { data } = await http.post("/coordinator/users", values);
    setInvitedEmail(data.user.email);
    form.reset();
    await refreshQueries();
  }

  return (
    <Card title="Invite someone">
      <Form
        schema={newUserSchema}
        defaultValues={{ displayName: "", email: "", role: "auditor" }}
        submitLabel="Send invitation"
        onSubmit={inviteUser}
      >
        <Field name="displayName" label="Name" />
        <Field name="email" label="E-mail" type="email" />
        <Field as="select" name="role" label="Role">
          {Object.entries(ROLE_LABELS).map(([role, label]) => (
            <option key={role} value={role}>
              {label}
            </option>
          ))}
        </Field>
      </Form>
      {invitedEmail && <Notice tone="success" className="break-all">{`Invitation sent to ${invitedEmail}.`}</Notice>}
    </Card>
  );
}

export function UsersPage() {
  const action = usePostAction();
  const renderToggle = ({ id, isDisabled, displayName }) => {
    const verb = isDisabled ? "Enable" : "Disable";
    return (
      <Button
        tone="neutral"
        aria-label={`${verb} ${displayName}`}
        onClick={() => action.mutate(`/coordinator/users/${id}/${verb.toLowerCase()}`)}
      >
        {verb}
      </Button>
    );
  };
  const columns = [
    { header: "Name", renderCell: (user) => <span className="font-semibold">{user.displayName}</span> },
    { header: "E-mail", renderCell: (user) => user.email },
    { header: "Role", renderCell: (user) => ROLE_LABELS[user.role] },
    { header: "State", renderCell: (user) => <UserState user={user} /> },
    { header: "Access", isNumeric: true, renderCell: renderToggle },
  ];

  return (
    <>
      <PageHeader title="Users" />
      {action.error && <Notice tone="danger">{describeError(action.error)}</Notice>}
      <div className="grid items-start gap-4 lg:grid-cols-[1fr_22rem]">
        <Card>
          <QueryResult query={useApiQuery("/coordinator/users")}>
            {({ users }) => <Table label="User list" columns={columns} rows={users} />}
          </QueryResult>
        </Card>
        <InvitationCard />
      </div>
    </>
  );
}
