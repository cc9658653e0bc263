import * as fc from "fast-check";
import { expect, test } from "vitest";
import { hasReadableMesh } from "../../domain/report/warnings.js";
import { WRITE_FAULTS } from "../support/testPhone.js";
import { runAudit } from "./support/audit.js";
import { startCluster } from "./support/cluster.js";
import { FILE_FAULTS, MID_UPLOAD_EVENTS, REQUEST_FAULTS } from "./support/requestFaults.js";

const SEED_COUNT = Number(process.env.FAULT_SEED_COUNT ?? 25);
const UPLOAD_FAULTS = { ...FILE_FAULTS, ...MID_UPLOAD_EVENTS };

const cluster = await startCluster();

/** Maps a few step indices below `stepCount` to fault names. */
const createSchedule = (faults, stepCount, maxKeys) =>
  fc.dictionary(fc.nat(stepCount - 1).map(String), fc.constantFrom(...Object.keys(faults)), { minKeys: 1, maxKeys });

const planArbitrary = fc.record({
  requests: createSchedule(REQUEST_FAULTS, 24, 6),
  uploads: createSchedule(UPLOAD_FAULTS, 9, 2),
  writeFaults: createSchedule(WRITE_FAULTS, 40, 3),
  uploadChunkDelayMs: fc.constantFrom(0, 0, 0, 3),
});

test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  "an audit survives the random faults of seed %d",
  async (seed) => {
    const [{ requests, uploads, ...options }] = fc.sample(fc.noBias(planArbitrary), { seed, numRuns: 1 });
    let uploadCount = 0;
    const selectRequestFault = (exchange, index) =>
      (exchange.route.startsWith("PUT") && UPLOAD_FAULTS[uploads[uploadCount++]]) || REQUEST_FAULTS[requests[index]];

    const { record } = await runAudit(cluster, { selectRequestFault, ...options });
    expect(["completed", "cancelled"]).toContain(record.job.status);
    expect(record.areas.filter((area) => area.status !== "uploaded" && hasReadableMesh(area))).toEqual([]);
  },
);
