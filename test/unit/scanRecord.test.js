import { describe, expect, test } from "vitest";
import { SAMPLE_ROOMS } from "../../dev/scanner/sampleHouse.js";
import { scanRoom } from "../../dev/scanner/scanRoom.js";
import { parseRoom } from "../../domain/scan/parseRoom.js";
import { buildArea, buildRoom, buildScan, getComponent, listOfType, sumGrossArea } from "../support/builders.js";

/** Returns a copy of `element` with another width, moved along world X. */
const copyElement = (element, widthM, shiftX) => ({
  ...element,
  identifier: `${element.identifier}/copy`,
  dimensions: element.dimensions.with(0, widthM),
  transform: element.transform.with(12, element.transform[12] + shiftX),
});

function buildEditedArea(editRoom, layout) {
  const room = buildRoom(layout);
  editRoom(room);
  return buildArea(room);
}

describe("areas", () => {
  test("a wall's area leaves out its window", async () => {
    expect(getComponent(await buildArea(), "Wall 1")).toMatchObject({ grossAreaM2: 10, areaM2: 8.5 });
  });

  test("a window that overhangs its wall is deducted only as far as it lies on it", async () => {
    const area = await buildArea(buildRoom({ cutOuts: [{ type: "window", wall: 0, centreM: 0.25, size: [1, 1] }] }));
    expect(getComponent(area, "Wall 1").areaM2).toBeCloseTo(9.25);
  });

  test("two overlapping windows are deducted once", async () => {
    const area = await buildEditedArea((room) => room.windows.push(copyElement(room.windows[0], 1.5, 0.5)));
    expect(getComponent(area, "Wall 1").areaM2).toBeCloseTo(8);
  });

  test("an L-shaped floor is measured by its outline", async () => {
    const { area } = await scanRoom(SAMPLE_ROOMS[0]);
    expect(sumGrossArea(area, "floor")).toBeCloseTo(5.2 * 7 - 1.8 * 2.8);
  });

  test("the gabled ceiling has its sloped area", async () => {
    const { area } = await scanRoom(SAMPLE_ROOMS.find(({ name }) => name === "Loft bedroom"));
    expect(sumGrossArea(area, "ceiling")).toBeCloseTo(2 * Math.hypot(3.5, 2.1) * 5.2, 1);
  });

  test("a wall that lies wholly on another is absorbed", async () => {
    const area = await buildEditedArea((room) => room.walls.push(copyElement(room.walls[0], 1, 0.5)));
    expect(listOfType(area, "wall")).toHaveLength(4);
  });

  test("the window of an absorbed wall moves to the wall that absorbed it", async () => {
    const area = await buildEditedArea((room) => {
      room.walls.push(copyElement(room.walls[0], 2, 0));
      room.windows[0].parentIdentifier = room.walls.at(-1).identifier;
    });
    expect(getComponent(area, "Window 1").parentId).toBe(getComponent(area, "Wall 1").id);
  });

  test("a partial overlap of two walls counts once", async () => {
    const area = await buildEditedArea((room) => room.walls.push(copyElement(room.walls[0], 2, 2)));
    expect(sumGrossArea(area, "wall")).toBeCloseTo(15 * 2.5);
  });
});

describe("a room without a detected floor", () => {
  const L_OUTLINE = [
    [0, 0],
    [4, 0],
    [4, 2],
    [2, 2],
    [2, 5],
    [0, 5],
  ];

  test("gets a concave floor from its walls", async () => {
    const area = await buildEditedArea((room) => delete room.floors, { outline: L_OUTLINE });
    expect(sumGrossArea(area, "floor")).toBeCloseTo(14, 1);
  });

  test("is closed across a missing wall", async () => {
    const area = await buildEditedArea((room) => Object.assign(room, { floors: [], walls: room.walls.slice(0, 3) }));
    expect(sumGrossArea(area, "floor")).toBeCloseTo(12, 1);
  });

  test("has a floor that needs review", async () => {
    const area = await buildEditedArea((room) => delete room.floors);
    expect(getComponent(area, "Floor 1")).toMatchObject({
      needsReview: true,
      confidenceReason: expect.stringMatching(/drawn from the walls/),
    });
  });

  test("scores no coverage for a lone wall", async () => {
    const area = await buildEditedArea((room) => Object.assign(room, { floors: [], walls: room.walls.slice(0, 1) }));
    expect(area.coveragePct).toBe(0);
  });
});

test("an empty final room does not replace the live room", async () => {
  const { capture } = await buildScan();
  await capture.applyChanges({ roomJson: JSON.stringify({ walls: [] }) });
  expect((await capture.measureCoverage()).walls).toHaveLength(4);
});

describe("unusual elements", () => {
  test("a room without walls has a floor and a ceiling that need review", async () => {
    const area = await buildEditedArea((room) => (room.walls = []), { cutOuts: [] });
    expect(["Floor 1", "Ceiling 1"].map((name) => getComponent(area, name).needsReview)).toEqual([true, true]);
  });

  test.each([
    ["a width under 0.05 m", { dimensions: [0.032, 1, 0] }],
    ["a non-finite size", { dimensions: ["NaN", 1, 0] }],
    ["a singular transform", { transform: Array(16).fill(0) }],
  ])("a window with %s is dropped and the rest is kept", async (name, changes) => {
    const area = await buildEditedArea((room) => Object.assign(room.windows[0], changes));
    expect(area.components.map(({ type }) => type)).toEqual([
      "wall",
      "wall",
      "wall",
      "wall",
      "door",
      "floor",
      "ceiling",
    ]);
  });

  test("an unknown category is an object", async () => {
    const area = await buildArea(buildRoom({ objects: [{ category: "piano", position: [2, 2], size: [1, 1, 1] }] }));
    expect(getComponent(area, "Object 1").type).toBe("object");
  });

  test("a curved wall needs review", async () => {
    const area = await buildEditedArea((room) => (room.walls[0].curve = { radius: 3 }));
    expect(getComponent(area, "Wall 1").needsReview).toBe(true);
  });

  test("RoomPlan's levels map to 0.3, 0.6 and 0.9", async () => {
    const objects = ["low", "medium", "high"].map((confidence) => ({
      category: "chair",
      position: [2, 2],
      size: [1, 1, 1],
      confidence,
    }));
    const area = await buildArea(buildRoom({ objects }));
    expect(listOfType(area, "object").map(({ confidence }) => confidence)).toEqual([0.3, 0.6, 0.9]);
  });
});

test.each([
  ["", /empty/],
  ["{ walls", /not valid/],
  ["null", /no “walls” list/],
  ['{"walls": [], "doors": 3}', /“doors” is not a list/],
  [JSON.stringify({ walls: Array(1999).fill({}) }), /limit of 2000 components/],
])("file %# that is not a usable scan is refused with its cause", (text, cause) => {
  expect(() => parseRoom(text)).toThrow(cause);
});
