import { describeReceipt } from "../../domain/handoff/receipt.js";
import { Pill } from "../components/controls.jsx";
import { Card } from "../components/layout.jsx";

export function JobFacts({ job, areas, receipts }) {
  return (
    <div className="grid items-start gap-4 md:grid-cols-2">
      <Card title="Handoffs">
        {receipts.length === 0 && (
          <p className="text-muted">Nothing has arrived yet. The building appears here once the auditor uploads it.</p>
        )}
        <ul aria-label="Handoffs" className="flex flex-col gap-3">
          {receipts.map((receipt) => (
            <li key={receipt.id}>
              <p className="font-semibold">{`${describeReceipt(receipt).title} from ${job.auditorName}`}</p>
              <p className="break-words">
                {areas
                  .filter((area) => area.handoffId === receipt.id)
                  .map((area) => area.name)
                  .join(", ")}
              </p>
              <p className="text-caption text-muted">{describeReceipt(receipt).subtitle}</p>
            </li>
          ))}
        </ul>
      </Card>
      <Card title="Assignment">
        <p className="whitespace-pre-wrap break-words text-ink-soft">
          {job.notes || (job.remoteAssignmentId ? "No notes." : "The auditor created this building.")}
        </p>
        <ul aria-label="Planned rooms" className="flex flex-col gap-2">
          {job.plannedRooms.map((room) => (
            <li key={room.id} className="flex items-center justify-between gap-3">
              <span className="min-w-0 break-words">{room.name}</span>
              <Pill tone={room.done ? "success" : "neutral"}>{room.done ? "Received" : "Planned"}</Pill>
            </li>
          ))}
        </ul>
      </Card>
    </div>
  );
}
