import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { addCutOut, setComponentExcluded } from "../../domain/components/edit.js";
import { createComponentFormSchema, createFormValues } from "../../domain/components/form.js";
import { describeReviewState, findNextToCheck } from "../../domain/components/review.js";
import { computeTotals } from "../../domain/report/totals.js";
import { buildArea, buildRecord, buildRoom, editComponent, getComponent } from "../support/builders.js";

const objects = [{ category: "television", position: [2, 2.95], size: [1, 0.5, 0.08], baseM: 1, confidence: "low" }];
const record = buildRecord([await buildArea(buildRoom({ objects }))]);

const getNetWallArea = (edited, name = "Wall 1") => getComponent(edited, name).areaM2;
const setWindowExcluded = (current, isExcluded) =>
  setComponentExcluded(current, getComponent(record, "Window 1").id, isExcluded, "metric");
const addToWall = (fields) =>
  addCutOut(record, getComponent(record, "Wall 1").id, { id: randomUUID(), type: "window", ...fields }, "metric");

describe("a typed measurement", () => {
  test("recomputes the area", () => {
    expect(getComponent(editComponent(record, "Window 1", { typed: { widthM: 2 } }), "Window 1").areaM2).toBe(2);
  });

  test("does not replace a typed area", () => {
    const edited = editComponent(record, "Window 1", { typed: { widthM: 2, areaM2: 1.7 } });
    expect(getComponent(edited, "Window 1").areaM2).toBe(1.7);
  });

  test.each([
    [{ widthM: 2 }, 8],
    [{ areaM2: 1 }, 9],
    [{ heightM: 2.4 }, 6.4],
  ])("%j on a window changes its wall's net area", (typed, areaM2) => {
    expect(getNetWallArea(editComponent(record, "Window 1", { typed }))).toBeCloseTo(areaM2);
  });

  test("changes the totals", () => {
    const edited = editComponent(record, "Floor 1", { typed: { widthM: 5 } });
    expect(computeTotals(edited.areas).floor.areaM2).toBe(15);
  });

  test("moves no other component", () => {
    const edited = editComponent(record, "Wall 1", { typed: { widthM: 4.5 } });
    expect(getComponent(edited, "Window 1").shape).toEqual(getComponent(record, "Window 1").shape);
  });

  test("can be restored to the scanned value", () => {
    const typed = editComponent(record, "Window 1", { typed: { widthM: 2 } });
    expect(getComponent(editComponent(typed, "Window 1", { typed: {} }), "Window 1").widthM).toBe(1.5);
  });

  test("is not rounded by saving an untouched form in other units", () => {
    const component = getComponent(editComponent(record, "Window 1", { typed: { widthM: 1.4567 } }), "Window 1");
    expect(createComponentFormSchema("imperial").parse(createFormValues(component)).typed).toEqual({ widthM: 1.4567 });
  });

  test.each([
    ["Window 1", { widthM: 4.2 }, "Window 1 (4.20 m) would be wider than Wall 1 (4.00 m)."],
    ["Wall 2", { heightM: 1.9 }, "Door 1 (2.00 m) would be taller than Wall 2 (1.90 m)."],
    ["Window 1", { areaM2: 11 }, "The cut-outs (11.00 m²) would be larger than Wall 1 (10.00 m²)."],
  ])("on %s of %j is refused", (name, typed, message) => {
    expect(() => editComponent(record, name, { typed })).toThrow(message);
  });
});

describe("changing the type", () => {
  const edited = editComponent(record, "Door 1", {
    type: "window",
    attributes: { glazingLayers: 0, frame: "metal", facing: "ground" },
  });

  test("keeps only the answers that the new type has", () => {
    expect(getComponent(edited, "Window 2").attributes).toEqual({ frame: "metal" });
  });

  test("sets needsReview and reads as checked", () => {
    const component = getComponent(edited, "Window 2");
    expect([component.needsReview, describeReviewState(component)]).toEqual([true, "Checked: was door, now window"]);
  });

  test("from window to object returns its area to the wall", () => {
    expect(getNetWallArea(editComponent(record, "Window 1", { type: "object" }))).toBe(10);
  });

  test("from object to window deducts it from the wall behind", () => {
    expect(getNetWallArea(editComponent(record, "Television 1", { type: "window" }), "Wall 3")).toBe(9.5);
  });
});

describe("fixing the scan", () => {
  test("an added window is deducted in full, beside the existing one", () => {
    expect(getNetWallArea(addToWall({ widthM: 1, heightM: 1.2 }))).toBeCloseTo(7.3);
  });

  test("a window wider than the wall is refused", () => {
    expect(() => addToWall({ widthM: 5, heightM: 1 })).toThrow(/wider than Wall 1/);
  });

  test("a window that fits nowhere between the others is refused", () => {
    expect(() => addToWall({ widthM: 3, heightM: 2 })).toThrow(/no free space/);
  });

  test("a window that is left out counts nowhere", () => {
    const totals = computeTotals(setWindowExcluded(record, true).areas);
    expect([totals.window.count, totals.wall.areaM2]).toEqual([0, 33.4]);
  });

  test("a window that is brought back counts again", () => {
    expect(getNetWallArea(setWindowExcluded(setWindowExcluded(record, true), false))).toBe(8.5);
  });
});

test("a window is exterior when its wall is", () => {
  expect(getComponent(editComponent(record, "Wall 1", { attributes: { side: "exterior" } }), "Window 1").side).toBe(
    "exterior",
  );
});

test("the review starts with what needs it", () => {
  expect(findNextToCheck(record.areas).name).toBe("Television 1");
});
