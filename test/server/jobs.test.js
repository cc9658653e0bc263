import { randomUUID } from "node:crypto";
import { parse as parseCsv } from "csv-parse/sync";
import { validateBytes } from "gltf-validator";
import { afterAll, describe, expect, test } from "vitest";
import { buildHandoff } from "../../dev/buildHandoff.js";
import { buildAsset, buildRoom, buildScan } from "../support/builders.js";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer();
const [auditor, coordinator] = await Promise.all([server.addUser(), server.addUser("coordinator")]);
afterAll(server.stopTestServer);

const sendAction = (job, type, body) => server.sendRequest(`POST /jobs/${job.id}/${type}`, { user: auditor, body });
const sendAsCoordinator = (route, body) => server.sendRequest(route, { user: coordinator, body });

describe("job actions", () => {
  test("confirm needs no body", async () => {
    expect((await sendAction(await server.assignJob(auditor), "confirm")).body.job.status).toBe("confirmed");
  });

  test("a mismatch without a note is 422", async () => {
    expect((await sendAction(await server.assignJob(auditor), "mismatch", { note: " " })).status).toBe(422);
  });

  test("a repeated mismatch does not undo a re-issue", async () => {
    const job = await server.assignJob(auditor);
    const report = { actionId: randomUUID(), note: "Wrong house" };
    await sendAction(job, "mismatch", report);
    await sendAsCoordinator(`POST /coordinator/jobs/${job.id}/reissue`);
    expect((await sendAction(job, "mismatch", report)).body.job).toMatchObject({
      status: "assigned",
      mismatchNote: null,
    });
  });

  test("complete before a handoff is 409", async () => {
    expect((await sendAction(await server.assignJob(auditor), "complete")).status).toBe(409);
  });

  test("a cancelled job cannot be completed, even after a handoff", async () => {
    const job = await server.assignJob(auditor);
    await sendAsCoordinator(`POST /coordinator/jobs/${job.id}/cancel`);
    await server.sendHandoff(auditor, buildHandoff([await buildScan()], job));
    expect((await sendAction(job, "complete")).status).toBe(409);
  });
});

describe("editing an assignment", async () => {
  const job = await server.assignJob(auditor, { plannedRooms: ["Kitchen", "Hall"] });
  const { body } = await sendAsCoordinator(`PUT /coordinator/jobs/${job.id}`, {
    addressLabel: "New\u0000 address",
    plannedRooms: "Attic\r\nhall",
    auditorId: coordinator.id,
  });

  test("keeps the id of a room that is still listed", () => {
    expect(body.job.plannedRooms).toMatchObject([{ name: "Attic" }, { id: job.plannedRooms[1].id }]);
  });

  test("never changes its owner", () => {
    expect(body.job.userId).toBe(auditor.id);
  });
});

describe("the job list", async () => {
  await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      server.assignJob(auditor, { addressLabel: `${index} rue de l’Église, Montréal` }),
    ),
  );
  const searchJobs = async (query) =>
    (await sendAsCoordinator(`GET /coordinator/jobs?${new URLSearchParams(query)}`)).body;

  test.each([
    [{ search: "MONTREAL l'eglise" }, 30],
    [{ search: "montréal", status: "completed" }, 0],
    [{ search: "%" }, 0],
    [{ search: "' or 1=1 --" }, 0],
  ])("filtered by %j has %d jobs", async (query, totalCount) => {
    expect((await searchJobs(query)).totalCount).toBe(totalCount);
  });

  test("shows each job on exactly one page", async () => {
    const pages = await Promise.all([1, 2].map((page) => searchJobs({ search: "montreal", page })));
    expect(pages.map(({ jobs }) => jobs.length)).toEqual([25, 5]);
    expect(new Set(pages.flatMap(({ jobs }) => jobs.map((job) => job.id))).size).toBe(30);
  });
});

describe("downloads", async () => {
  const scan = await buildScan(buildRoom(), { name: 'Salle "à" manger/../x', level: -1 });
  const assets = [
    buildAsset({ areaId: scan.area.id, make: "=HYPERLINK(1)", model: "Générale, 2", ratingPlate: "line 1\nline 2" }),
  ];
  const handoff = buildHandoff([{ ...scan, area: { ...scan.area, assets } }]);
  await server.sendHandoff(auditor, handoff);
  const downloadCsv = async (name) =>
    (await sendAsCoordinator(`GET /coordinator/jobs/${handoff.manifest.job.id}/${name}.csv`)).bytes;
  const readFirstRow = async (name) => parseCsv(await downloadCsv(name), { bom: true, columns: true })[0];
  const downloadAreaFile = (name) => sendAsCoordinator(`GET /coordinator/areas/${scan.area.id}/${name}`);

  test("a CSV starts with the byte order mark that Excel needs for accents", async () => {
    expect((await downloadCsv("assets")).toString()).toMatch(/^\ufeff/);
  });

  test("a CSV keeps auditors' text as text", async () => {
    expect(await readFirstRow("assets")).toMatchObject({
      Area: scan.area.name,
      Make: "'=HYPERLINK(1)",
      Model: "Générale, 2",
      "Rating plate": "line 1\nline 2",
    });
  });

  test("a CSV keeps numbers as numbers, negative ones included", async () => {
    expect(await readFirstRow("components")).toMatchObject({
      Level: "-1",
      "Gross area (m²)": "10",
      "Net area (m²)": "8.5",
    });
  });

  test("a file name holds only the letters and digits of the area's name", async () => {
    const disposition = (await downloadAreaFile("components.json")).headers.get("Content-Disposition");
    expect(disposition).toMatch(/^attachment; filename="Salle-.-manger-x-components\.json"/);
  });

  test("the completed model is exported on demand as a valid GLB", async () => {
    const { bytes } = await downloadAreaFile("completed.glb");
    expect((await validateBytes(new Uint8Array(bytes))).issues.numErrors).toBe(0);
    expect(bytes.equals(scan.completedGlb)).toBe(true);
  });

  test("a download is not cached", async () => {
    expect((await downloadAreaFile("observed.glb")).headers.get("Cache-Control")).toBe("no-store");
  });
});
