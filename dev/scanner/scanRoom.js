import { randomUUID } from "node:crypto";
import { createArea } from "../../domain/jobs/areas.js";
import { createCapture } from "../../domain/scan/capture.js";
import { simulateMesh } from "./simulateMesh.js";
import { planSweep } from "./sweep.js";

/** Runs the app's scan pipeline on a whole room, without a scanner. A missing `mesh` is simulated. */
export async function scanRoom({
  roomJson,
  mesh = simulateMesh(roomJson),
  name = "Room",
  level = 0,
  frameId = randomUUID(),
}) {
  const id = randomUUID();
  const capture = createCapture();
  await capture.applyChanges({ roomJson, chunks: planSweep(mesh).chunks });
  const { components, coveragePct, surfaceCoverage, observedGlb, completedGlb } = await capture.buildResult(
    id,
    randomUUID,
  );
  const area = createArea({
    id,
    name,
    level,
    frameId,
    components,
    coveragePct,
    surfaceCoverage,
    scannedAt: new Date().toISOString(),
    meshObservedPath: observedGlb ? `${id}.glb` : null,
  });
  return { area, capture, observedGlb, completedGlb };
}
