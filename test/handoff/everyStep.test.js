import { describe, expect, test } from "vitest";
import { WRITE_FAULTS } from "../support/testPhone.js";
import { runAudit } from "./support/audit.js";
import { startCluster } from "./support/cluster.js";
import { FILE_FAULTS, REQUEST_FAULTS } from "./support/requestFaults.js";

const COMPLETED = {
  job: { status: "completed" },
  areas: [{ status: "uploaded" }, { status: "uploaded" }],
  receipts: [{}],
};

const cluster = await startCluster();

const getRouteShape = (route) => route.replaceAll(/[0-9a-f-]{36}/g, ":id");

/** Selects the request that corresponds to `routes[index]` of the clean run. Syncs may interleave differently. */
function createStepSelector(routes, index, applyFault) {
  const shape = getRouteShape(routes[index]);
  let precedingCount = routes.slice(0, index).filter((route) => getRouteShape(route) === shape).length;
  return (exchange) => (getRouteShape(exchange.route) === shape && precedingCount-- === 0 ? applyFault : undefined);
}

describe("a two-area audit arrives whole and once", { timeout: 300_000 }, () => {
  for (const [subject, faults, routePattern] of [
    ["request", REQUEST_FAULTS, /./],
    ["file", FILE_FAULTS, /^PUT/],
  ]) {
    test.each(Object.entries(faults))(`at each ${subject}, when %s`, async (name, applyFault) => {
      const { routes } = await runAudit(cluster);
      expect(routes.filter((route) => route.startsWith("PUT"))).toHaveLength(7);
      for (const [index, route] of routes.entries()) {
        if (!routePattern.test(route)) continue;
        const { record, requestFaultCount } = await runAudit(cluster, {
          selectRequestFault: createStepSelector(routes, index, applyFault),
        });
        expect(record, route).toMatchObject(COMPLETED);
        if (route !== "GET /jobs") expect(requestFaultCount, route).toBe(1);
      }
    });
  }

  test.each(Object.keys(WRITE_FAULTS))("at each local write, when %s", async (faultName) => {
    const { writeCount } = await runAudit(cluster);
    expect(writeCount).toBeGreaterThan(20);
    for (let index = 0; index < writeCount; index++) {
      const { record } = await runAudit(cluster, { writeFaults: { [index]: faultName } });
      expect(record, `write ${index}`).toMatchObject(COMPLETED);
    }
  });
});
