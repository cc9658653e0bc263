import { useNavigate, useParams } from "react-router";
import { assignmentEditSchema, newAssignmentSchema } from "../../domain/schemas/jobs.js";
import { http, refreshQueries, useApiQuery } from "../api.js";
import { Field, Form } from "../components/Form.jsx";
import { Card, PageHeader } from "../components/layout.jsx";
import { QueryResult } from "../components/QueryResult.jsx";

function AssignmentForm({ title, sendRequest, children, ...formProps }) {
  const navigate = useNavigate();

  async function saveAssignment(values) {
    const { data } = await sendRequest(values);
    await refreshQueries();
    await navigate(`/jobs/${data.job.id}`);
  }

  return (
    <div className="mx-auto flex w-full max-w-xl flex-col gap-4">
      <PageHeader title={title} />
      <Card>
        <Form onSubmit={saveAssignment} {...formProps}>
          <Field name="addressLabel" label="Address" autoFocus />
          {children}
          <Field as="textarea" rows={3} name="notes" label="Notes" hint="The auditor reads these at the door." />
          <Field
            as="textarea"
            rows={8}
            name="plannedRooms"
            label="Planned rooms"
            hint="One room on each line. You can paste a list."
          />
        </Form>
      </Card>
    </div>
  );
}

export function NewAssignmentPage() {
  return (
    <QueryResult query={useApiQuery("/coordinator/users")}>
      {({ users }) => (
        <AssignmentForm
          title="New assignment"
          submitLabel="Create assignment"
          schema={newAssignmentSchema}
          defaultValues={{ addressLabel: "", auditorId: "", notes: "", plannedRooms: "" }}
          sendRequest={(values) => http.post("/coordinator/jobs", values)}
        >
          <Field
            as="select"
            name="auditorId"
            label="Auditor"
            hint="This can't be changed later. Invite auditors on the Users page."
          >
            <option value="">Choose…</option>
            {users
              .filter((user) => user.role === "auditor" && !user.isDisabled)
              .map((user) => (
                <option key={user.id} value={user.id}>{`${user.displayName} (${user.email})`}</option>
              ))}
          </Field>
        </AssignmentForm>
      )}
    </QueryResult>
  );
}

export function EditAssignmentPage() {
  const path = `/coordinator/jobs/${encodeURIComponent(useParams().jobId)}`;
  return (
    <QueryResult query={useApiQuery(path)}>
      {({ job: { addressLabel, notes, plannedRooms } }) => (
        <AssignmentForm
          title="Edit assignment"
          submitLabel="Save changes"
          schema={assignmentEditSchema}
          defaultValues={{ addressLabel, notes, plannedRooms: plannedRooms.map((room) => room.name).join("\n") }}
          sendRequest={(values) => http.put(path, values)}
        />
      )}
    </QueryResult>
  );
}
