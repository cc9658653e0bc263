import { classifyTracking } from "../../../domain/scan/guidance.js";

const STALE_FRAME_TIMEOUT_MS = 4000;
const NO_MESH_TIMEOUT_MS = 10_000;
const ENABLE_MESH_INTERVAL_MS = 500;
// Re-running the session during a scan has been reported to crash RoomPlan, so the attempts are capped.
const MAX_ENABLE_MESH_ATTEMPTS = 3;

/** Derives tracking quality and sensor faults from the scanner's status events during a capture. */
export function createSensorMonitor(scanner) {
  let status = { trackingState: "initializing" };
  let lastFrameAtMs = Date.now();
  let normalSinceMs = null;
  let hasTracked = false;
  let hadTrackingLoss = false;
  let enableMeshAttemptCount = 0;
  let lastEnableMeshAtMs = -Infinity;

  function getTracking() {
    const tracking = Date.now() - lastFrameAtMs > STALE_FRAME_TIMEOUT_MS ? "lost" : classifyTracking(status);
    return tracking === "lost" && !hasTracked ? "limited" : tracking;
  }

  function enableMeshIfDue() {
    if (enableMeshAttemptCount >= MAX_ENABLE_MESH_ATTEMPTS || Date.now() - lastEnableMeshAtMs < ENABLE_MESH_INTERVAL_MS)
      return;
    enableMeshAttemptCount++;
    lastEnableMeshAtMs = Date.now();
    // If this fails, findFault reports the missing mesh.
    scanner.enableMesh().catch(() => {});
  }

  return {
    getStatus: () => status,
    getTracking,
    hadTrackingLoss: () => hadTrackingLoss,

    recordTrackingLoss() {
      hadTrackingLoss = true;
    },

    recordStatus(nextStatus) {
      // Evaluated before the update too, to catch a gap in which no status arrived.
      hadTrackingLoss ||= getTracking() === "lost";
      if (nextStatus.frameTimestamp !== status.frameTimestamp) lastFrameAtMs = Date.now();
      status = nextStatus;
      hadTrackingLoss ||= getTracking() === "lost";
      const isNormal = getTracking() === "normal";
      hasTracked ||= isNormal;
      normalSinceMs = isNormal ? (normalSinceMs ?? Date.now()) : null;
      if (!status.isMeshEnabled) enableMeshIfDue();
    },

    /** Returns the code of a problem that ends the scan, or null. */
    findFault(capture) {
      if (status.thermalState === "critical") return "deviceTooHot";
      if (capture.isMeshFull()) return "meshLimit";
      const isMeshOverdue = normalSinceMs !== null && Date.now() - normalSinceMs > NO_MESH_TIMEOUT_MS;
      return isMeshOverdue && capture.countTriangles() === 0 ? "noMesh" : null;
    },
  };
}
