import { Pencil } from "lucide-react";
import { useState } from "react";
import { Link, useParams } from "react-router";
import { formatRoomProgress, getNextStatus, JOB_STATUS_LABELS } from "../../domain/jobs/status.js";
import { JOB_STATUS_TONES } from "../../theme/tones.js";
import { describeError, useApiQuery, usePostAction } from "../api.js";
import { AreasCard } from "../building/AreasCard.jsx";
import { AssetsCard } from "../building/AssetsCard.jsx";
import { ChecksSection } from "../building/ChecksSection.jsx";
import { ComponentsCard } from "../building/ComponentsCard.jsx";
import { JobFacts } from "../building/JobFacts.jsx";
import { ModelSection } from "../building/ModelSection.jsx";
import { Button, Notice, Pill, SegmentedControl } from "../components/controls.jsx";
import { PageHeader } from "../components/layout.jsx";
import { QueryResult } from "../components/QueryResult.jsx";

function Overview(building) {
  return (
    <>
      {building.areas.length > 0 && <ModelSection areas={building.areas} />}
      {building.areas.length > 0 && <AreasCard areas={building.areas} />}
      <JobFacts {...building} />
    </>
  );
}

const TABS = { Overview, "Component list": ComponentsCard, Appliances: AssetsCard, Checks: ChecksSection };
const TAB_OPTIONS = Object.keys(TABS).map((label) => ({ value: label, label }));

function JobHeader({ job, receipts }) {
  const action = usePostAction();
  const postEvent = (eventType) => action.mutate(`/coordinator/jobs/${job.id}/${eventType}`);
  const confirmCancel = () =>
    window.confirm("Cancel this job? It turns read-only for the auditor, and this can't be undone.") &&
    postEvent("cancel");
  const isCancelled = job.status === "cancelled";
  return (
    <>
      <PageHeader
        title={job.addressLabel}
        detail={
          <div className="flex flex-wrap items-center gap-3 text-muted">
            <Pill tone={JOB_STATUS_TONES[job.status]}>{JOB_STATUS_LABELS[job.status]}</Pill>
            {receipts.some((receipt) => receipt.receivedAfterCancellation) && (
              <Pill tone="warning">Received after cancellation</Pill>
            )}
            {[job.auditorName, formatRoomProgress(job.plannedRooms)].filter(Boolean).join(" · ")}
          </div>
        }
      >
        {!isCancelled && (
          <Button as={Link} to="edit" tone="surface" icon={Pencil}>
            Edit
          </Button>
        )}
        {!isCancelled && getNextStatus(job.status, "cancel") && (
          <Button tone="danger" onClick={confirmCancel}>
            Cancel job
          </Button>
        )}
      </PageHeader>
      {action.error && <Notice tone="danger">{describeError(action.error)}</Notice>}
      {job.status === "mismatch" && (
        <Notice tone="warning">
          <p className="min-w-0 whitespace-pre-wrap break-words">{`${job.auditorName} reported a mismatch: ${job.mismatchNote}`}</p>
          <Button onClick={() => postEvent("reissue")}>Re-issue</Button>
        </Notice>
      )}
    </>
  );
}

export function JobPage() {
  const [tabName, setTabName] = useState("Overview");
  const Tab = TABS[tabName];
  return (
    <QueryResult query={useApiQuery(`/coordinator/jobs/${encodeURIComponent(useParams().jobId)}`)}>
      {(building) => (
        <>
          <JobHeader {...building} />
          {building.areas.length > 0 && (
            <div>
              <SegmentedControl label="Section" options={TAB_OPTIONS} value={tabName} onChange={setTabName} />
            </div>
          )}
          <Tab {...building} />
        </>
      )}
    </QueryResult>
  );
}
