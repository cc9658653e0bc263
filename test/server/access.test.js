import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, test } from "vitest";
import { buildHandoff } from "../../dev/buildHandoff.js";
import { buildScan } from "../support/builders.js";
import { startTestServer } from "../support/testServer.js";

const PUBLIC_ROUTES = [
  "GET /health",
  "GET /",
  "GET /dashboard{/*page}",
  "POST /auth/login",
  "POST /auth/refresh",
  "POST /auth/logout",
  "POST /auth/reset",
  "POST /auth/reset/confirm",
  "POST /coordinator/session",
];

const server = await startTestServer();
afterAll(server.stopTestServer);

const [owner, otherAuditor, coordinator] = await Promise.all(
  ["auditor", "auditor", "coordinator"].map((role) => server.addUser(role)),
);
const job = await server.assignJob(owner, { plannedRooms: ["Kitchen"] });
const scan = await buildScan();
const handoff = buildHandoff([scan], job);
await server.sendHandoff(owner, handoff);

const listRoutes = (router) =>
  router.stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack ? listRoutes(handle) : [];
  });
const protectedRoutes = listRoutes(server.app.router).filter((route) => !PUBLIC_ROUTES.includes(route));

/** Sends a request that is valid in every way except for who sends it. */
function requestOwnedResource(route, user) {
  const idsByCollection = { jobs: job.id, handoffs: handoff.manifest.id, areas: scan.area.id, users: owner.id };
  const path = route
    .replace(/(\w+)\/:id/, (_, collection) => `${collection}/${idsByCollection[collection]}`)
    .replace(":key", handoff.manifest.files[0].key)
    .replace(":assetId", randomUUID());
  const body = { ...handoff.manifest, note: "Wrong house", designTemperature: { city: null, outdoorC: -20 } };
  return server.sendRequest(path, { user, body: route.startsWith("GET") ? undefined : body });
}

test("the router's routes are listed", () => {
  expect(protectedRoutes).toEqual(
    expect.arrayContaining(["GET /jobs", "PUT /handoffs/:id/files/:key", "GET /coordinator/users"]),
  );
});

describe.each(protectedRoutes)("%s", (route) => {
  const isCoordinatorRoute = route.includes("/coordinator/");

  test("is 401 when signed out", async () => {
    expect(await requestOwnedResource(route)).toMatchObject({
      status: 401,
      body: { error: { code: "unauthenticated" } },
    });
  });

  test("is 403 in the wrong role", async () => {
    expect((await requestOwnedResource(route, isCoordinatorRoute ? owner : coordinator)).status).toBe(403);
  });

  test("gives another auditor nothing", async () => {
    const expected = route === "GET /jobs" ? { body: { jobs: [] } } : { status: isCoordinatorRoute ? 403 : 404 };
    expect(await requestOwnedResource(route, otherAuditor)).toMatchObject(expected);
  });
});

test.each([
  ["job", async () => buildHandoff([await buildScan()], job)],
  ["job as an unassigned building", async () => buildHandoff([await buildScan()], { id: job.id })],
  ["area", () => buildHandoff([scan])],
  [
    "planned room",
    async () =>
      buildHandoff([{ ...scan, area: { ...(await buildScan()).area, plannedRoomId: job.plannedRooms[0].id } }]),
  ],
])("a manifest that names another auditor's %s is 404", async (name, createHandoff) => {
  const { manifest } = await createHandoff();
  expect((await server.sendRequest("POST /handoffs", { user: otherAuditor, body: manifest })).status).toBe(404);
});

test.each(["POST /jobs/not-an-id/confirm", `PUT /handoffs/${handoff.manifest.id}/files/..%2Fescape`, "GET /nowhere"])(
  "malformed path %# is 404",
  async (route) => {
    expect((await server.sendRequest(route, { user: owner })).body.error.code).toBe("not_found");
  },
);
