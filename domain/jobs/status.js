export const JOB_STATUS_LABELS = {
  assigned: "Assigned",
  confirmed: "Confirmed",
  in_progress: "In progress",
  uploaded: "Uploaded",
  completed: "Completed",
  mismatch: "Mismatch",
  cancelled: "Cancelled",
};

export const JOB_STATUSES = Object.keys(JOB_STATUS_LABELS);

// `ignoredIn` lists the statuses in which the event is accepted without effect, because it may arrive late.
const TRANSITIONS = {
  confirm: { from: ["assigned"], to: "confirmed", ignoredIn: ["confirmed", "in_progress", "uploaded", "completed"] },
  mismatch: { from: ["assigned"], to: "mismatch", ignoredIn: ["mismatch"] },
  start: { from: ["confirmed"], to: "in_progress", ignoredIn: ["in_progress", "uploaded", "completed"] },
  handoff: { from: ["assigned", "mismatch", "confirmed", "in_progress"], to: "uploaded", ignoredIn: JOB_STATUSES },
  complete: { from: ["uploaded"], to: "completed", ignoredIn: ["completed"] },
  "design-temperature": { from: [], ignoredIn: JOB_STATUSES },
  reissue: { from: ["mismatch"], to: "assigned", ignoredIn: ["assigned"] },
  cancel: {
    from: ["assigned", "confirmed", "in_progress", "uploaded", "mismatch"],
    to: "cancelled",
    ignoredIn: ["cancelled"],
  },
};

/** Returns the status after `eventType`, or null if the event is not allowed in `status`. */
export function getNextStatus(status, eventType) {
  const { from, to, ignoredIn } = TRANSITIONS[eventType];
  if (from.includes(status)) return to;
  return ignoredIn.includes(status) ? status : null;
}

/** Returns text such as "3/7 rooms", or null for a job without planned rooms. */
export const formatRoomProgress = (plannedRooms) =>
  plannedRooms.length > 0 ? `${plannedRooms.filter((room) => room.done).length}/${plannedRooms.length} rooms` : null;
