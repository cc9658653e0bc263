import { formatBytes, formatCount, formatDateTime } from "../text.js";

export const describeReceipt = ({ id, areaIds, fileCount, totalBytes, committedAt, receivedAfterCancellation }) => ({
  title: `${formatCount(areaIds.length, "area")} received${receivedAfterCancellation ? " after cancellation" : ""}`,
  subtitle: [
    formatDateTime(committedAt),
    formatCount(fileCount, "file"),
    formatBytes(totalBytes),
    `receipt ${id.slice(0, 8)}`,
  ].join(" · "),
});
