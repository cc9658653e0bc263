import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { deleteAsset, saveAsset } from "../../domain/assets/assets.js";
import { addArea, applyScan, discardArea, listPlannedRooms, parkArea, reopenArea } from "../../domain/jobs/areas.js";
import { enqueueAction, mergeRemoteJob, updateJob } from "../../domain/jobs/record.js";
import { buildArea, buildAsset, buildRecord, editComponent } from "../support/builders.js";

const area = await buildArea();
const record = buildRecord([area]);
const buildRemoteJob = (fields) => ({ ...record.job, revision: 5, ...fields });

describe("the first area", () => {
  const addFirstArea = (jobFields) =>
    addArea(buildRecord([], { status: "confirmed", ...jobFields }), { id: area.id }, randomUUID());

  test("queues a start for an assignment", () => {
    expect(addFirstArea({ remoteAssignmentId: randomUUID() })).toMatchObject({
      job: { status: "in_progress" },
      outbox: [{ type: "start" }],
    });
  });

  test("queues nothing for an unassigned building", () => {
    expect(addFirstArea()).toMatchObject({ job: { status: "in_progress" }, outbox: [] });
  });

  test("needs the property to be confirmed", () => {
    expect(() => addFirstArea({ status: "assigned" })).toThrow(/Confirm the property/);
  });
});

describe.each([
  ["an uploaded area", buildRecord([{ ...area, status: "uploaded" }])],
  ["an area of a cancelled job", updateJob(record, { status: "cancelled" })],
])("%s", (name, lockedRecord) => {
  test.each([
    ["edited", () => editComponent(lockedRecord, "Wall 1", {})],
    ["reopened", () => reopenArea(lockedRecord, area.id)],
    ["discarded", () => discardArea(lockedRecord, area.id)],
    ["given an appliance", () => saveAsset(lockedRecord, buildAsset({ areaId: area.id }))],
  ])("cannot be %s", (verb, changeArea) => {
    expect(changeArea).toThrow(/read-only/);
  });
});

test("a finished scan of a cancelled job can still be parked", () => {
  expect(parkArea(updateJob(record, { status: "cancelled" }), area.id).areas[0].status).toBe("parked");
});

test("a job cannot be completed before a handoff", () => {
  expect(() => enqueueAction(record, { id: randomUUID(), type: "complete" })).toThrow(/In progress/);
});

test.each([
  ["scanning", false],
  ["parked", true],
])("a planned room whose area is %s has done = %s", (status, done) => {
  const linked = buildRecord([{ ...area, status, plannedRoomId: "room" }], {
    plannedRooms: [{ id: "room", name: "Kitchen" }],
  });
  expect(listPlannedRooms(linked)).toMatchObject([{ areaId: area.id, done }]);
});

describe("a refresh", () => {
  test("takes the coordinator's address and keeps local areas", () => {
    expect(mergeRemoteJob(record, buildRemoteJob({ addressLabel: "New" }))).toMatchObject({
      job: { addressLabel: "New" },
      areas: record.areas,
    });
  });

  test("keeps a confirmation that is still queued", () => {
    const confirmed = enqueueAction(updateJob(record, { status: "assigned" }), { id: randomUUID(), type: "confirm" });
    expect(mergeRemoteJob(confirmed, buildRemoteJob({ status: "assigned" })).job.status).toBe("confirmed");
  });

  test("is ignored when it is older than what the phone has", () => {
    const current = updateJob(record, { revision: 6 });
    expect(mergeRemoteJob(current, buildRemoteJob({ status: "assigned" }))).toBe(current);
  });
});

describe("assets", () => {
  const asset = buildAsset({ areaId: area.id });
  const linked = saveAsset(record, asset, area.components[0].id);

  test("survive a rescan", () => {
    expect(applyScan(linked, area.id, area).areas[0].assets).toEqual([asset]);
  });

  test("are unlinked from their object when deleted", () => {
    expect(deleteAsset(linked, asset).areas[0].components[0].assetId).toBeNull();
  });

  test("are limited to 500 in an area", () => {
    const full = buildRecord([{ ...area, assets: Array.from({ length: 500 }, () => buildAsset()) }]);
    expect(() => saveAsset(full, asset)).toThrow(/at most 500/);
  });
});
