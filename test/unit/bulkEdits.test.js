import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  applyPatches,
  createAnswerPatch,
  listObjectPatches,
  listSimilarPatches,
  revertPatches,
} from "../../domain/components/bulk.js";
import { listSuggestions } from "../../domain/components/suggestions.js";
import { updateJob } from "../../domain/jobs/record.js";
import { buildSampleRecord, editComponent, getComponent } from "../support/builders.js";

const scanned = await buildSampleRecord();
const fullyScanned = updateJob(scanned, { fullyScannedLevels: [-1, 0, 1] });

const acceptSuggestions = (record) =>
  applyPatches(
    record,
    listSuggestions(record, record.areas).map(({ component, suggestion }) =>
      createAnswerPatch(component, suggestion.attributes),
    ),
  );
const changeArea = (record, name, changes) => ({
  ...record,
  areas: record.areas.map((area) => (area.name === name ? { ...area, ...changes } : area)),
});
const markDoubtful = (record, component) =>
  applyPatches(record, [{ id: component.id, confidence: 0.4, confirmed: false }]);

describe("suggestions", () => {
  function getSuggestedLabel(record, areaName, name) {
    const { id } = getComponent(record, name, areaName);
    return listSuggestions(record, record.areas).find(({ component }) => component.id === id)?.suggestion.label;
  }

  test.each([
    ["Kitchen", "Wall 1", "Exterior"],
    ["Kitchen", "Wall 3", "Interior"],
    ["Kitchen", "Wall 2", undefined],
    ["Kitchen", "Ceiling 1", "Heated space above"],
    ["Kitchen", "Floor 1", "Heated space below"],
    ["Study", "Ceiling 1", undefined],
  ])("before any level is fully scanned, %s %s gets %s", (areaName, name, label) => {
    expect(getSuggestedLabel(scanned, areaName, name)).toBe(label);
  });

  test.each([
    ["Kitchen", "Wall 2", "Exterior"],
    ["Study", "Ceiling 1", "Attic above"],
    ["Loft bedroom", "Ceiling 1", "Roof above"],
    ["Basement", "Floor 1", "Ground below"],
  ])("once the levels are fully scanned, %s %s gets %s", (areaName, name, label) => {
    expect(getSuggestedLabel(fullyScanned, areaName, name)).toBe(label);
  });

  test("empty space is no evidence on a level with two frames", () => {
    expect(
      getSuggestedLabel(changeArea(fullyScanned, "Hall", { frameId: randomUUID() }), "Kitchen", "Wall 2"),
    ).toBeUndefined();
  });

  test("accepting does not confirm a wall that is still to check", () => {
    const accepted = acceptSuggestions(markDoubtful(fullyScanned, getComponent(scanned, "Wall 1")));
    expect(getComponent(accepted, "Wall 1")).toMatchObject({ side: "exterior", confirmed: false });
  });
});

describe("apply to similar", () => {
  const attributes = { side: "exterior", facing: "outdoor_air", insulation: "r13" };
  const described = editComponent(acceptSuggestions(fullyScanned), "Wall 1", { attributes, typed: { heightM: 2.6 } });
  const applyToSimilar = (record, scope = "building", name = "Wall 1") =>
    applyPatches(record, listSimilarPatches(record, getComponent(record, name), scope));
  const getKitchenWall = (record) => getComponent(record, "Wall 1", "Kitchen");
  const answerKitchenWall = (record, answers) => editComponent(record, "Wall 1", { attributes: answers }, "Kitchen");

  test("fills walls of the same side throughout the building", () => {
    expect(getKitchenWall(applyToSimilar(described)).attributes).toEqual(attributes);
  });

  test("copies no measurement", () => {
    expect(getKitchenWall(applyToSimilar(described)).typed).toEqual({});
  });

  test("copies no side", () => {
    expect(getKitchenWall(applyToSimilar(answerKitchenWall(described, {}))).attributes).toEqual({});
  });

  test("keeps an existing answer", () => {
    const answered = answerKitchenWall(described, { side: "exterior", insulation: "r21" });
    expect(getKitchenWall(applyToSimilar(answered)).attributes).toEqual({ ...attributes, insulation: "r21" });
  });

  test("can be limited to one area", () => {
    expect(getKitchenWall(applyToSimilar(described, "area")).attributes).toEqual({ side: "exterior" });
  });

  test("fills but does not confirm a wall that is still to check", () => {
    const applied = applyToSimilar(markDoubtful(described, getKitchenWall(described)));
    expect(getKitchenWall(applied)).toMatchObject({ attributes, confirmed: false });
  });

  test("skips an uploaded area", () => {
    const applied = applyToSimilar(changeArea(described, "Kitchen", { status: "uploaded" }));
    expect(getKitchenWall(applied).attributes).toEqual({ side: "exterior" });
  });

  test("does not copy what is above a ceiling to another level", () => {
    const edited = editComponent(scanned, "Ceiling 1", { attributes: { adjacentSpace: "heated" } });
    expect(getComponent(applyToSimilar(edited, "building", "Ceiling 1"), "Ceiling 1", "Study").attributes).toEqual({});
  });

  test("can be undone", () => {
    const applied = applyToSimilar(described);
    expect(revertPatches(applied, described, applied)).toEqual(described);
  });

  test("is not undone over a later edit", () => {
    const applied = applyToSimilar(described);
    const edited = answerKitchenWall(applied, { side: "interior" });
    expect(getKitchenWall(revertPatches(edited, described, applied)).side).toBe("interior");
  });
});

test("confirming the furniture leaves appliances unconfirmed", () => {
  const confirmed = applyPatches(scanned, listObjectPatches(scanned, scanned.areas).furniture);
  expect(["Chair 1", "Television 1"].map((name) => getComponent(confirmed, name).confirmed)).toEqual([true, false]);
});
