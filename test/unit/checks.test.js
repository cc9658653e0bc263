import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createRectangleOutline } from "../../dev/scanner/encodeRoom.js";
import { computeBlockLoad, computeHeatLossW } from "../../domain/checks/blockLoad.js";
import { searchCities } from "../../domain/checks/cities.js";
import { listReadinessItems } from "../../domain/checks/readiness.js";
import { lookUpUValue } from "../../domain/checks/uValues.js";
import { computeTotals } from "../../domain/report/totals.js";
import { groupWarnings, listWarnings } from "../../domain/report/warnings.js";
import { buildArea, buildAsset, buildRecord, buildRoom, editComponent, getComponent } from "../support/builders.js";

const MINUS_18 = { city: null, outdoorC: -18 };
const unclassified = buildRecord([await buildArea()]);

function describeEnvelope(record) {
  const answersByName = {
    ...Object.fromEntries([1, 2, 3, 4].map((number) => [`Wall ${number}`, { side: "exterior" }])),
    "Ceiling 1": { adjacentSpace: "attic" },
    "Floor 1": { adjacentSpace: "unheated" },
  };
  return Object.entries(answersByName).reduce(
    (current, [name, attributes]) => editComponent(current, name, { attributes }),
    record,
  );
}

describe("the block load", () => {
  const load = computeBlockLoad(describeEnvelope(unclassified).areas, MINUS_18);

  test("is the appliances alone while nothing is classified", () => {
    const assets = [buildAsset({ quantity: 2, watts: 100 }), buildAsset({ watts: 1500 })];
    expect(computeBlockLoad([{ ...unclassified.areas[0], assets }], null).blockLoadW).toBe(1700);
  });

  test("sums exterior walls, their windows and exposed ceilings", () => {
    // 31.9 m² × 0.51, 1.5 m² × 2.78 and 12 m² × 0.19, each × 40 K.
    expect([...load.envelopeRows.map((row) => row.watts), load.blockLoadW]).toEqual([651, 167, 91, 909]);
  });

  test("lists exterior doors and exposed floors outside the sum", () => {
    // 1.6 m² × 2.58 and 12 m² × 0.26, each × 40 K.
    expect(load.omittedRows.map((row) => row.watts)).toEqual([165, 125]);
  });

  test("marks the temperature as assumed until one is chosen", () => {
    expect(computeBlockLoad([], null).temperatureSource).toBe("Assumed");
  });
});

describe("the Vatilo house of ACCA Manual J", async () => {
  const room = buildRoom({
    outline: createRectangleOutline(0, 0, 12.192, 9.144),
    heightM: 2.4384,
    cutOuts: [
      { type: "window", wall: 0, centreM: 6, size: [10.408, 1.5] },
      { type: "door", wall: 1, centreM: 4, size: [1.951, 2] },
    ],
  });
  const { areas } = describeEnvelope(buildRecord([await buildArea(room)]));
  const { envelopeRows, omittedRows } = computeBlockLoad(areas, { city: null, outdoorC: 22 - 21.667 });

  test.each([
    ["Windows", 3.6665, 1240.9],
    ["Exterior doors", 1.9854, 168.2],
    ["Exterior walls", 0.4598, 842.3],
    ["Exposed ceilings", 0.1814, 439],
  ])("%s lose the published watts within one percent, given the published U-value", (label, uValue, publishedW) => {
    const { areaM2, deltaK } = [...envelopeRows, ...omittedRows].find((row) => row.label === label);
    expect(Math.abs(computeHeatLossW(areaM2, uValue, deltaK) / publishedW - 1)).toBeLessThan(0.01);
  });
});

test.each([
  ["wall", { insulation: "r19" }, 0.35, false],
  ["wall", {}, 0.51, true],
  ["wall", { facing: "ground", insulation: "deep_r20" }, 0.16, false],
  ["ceiling", { adjacentSpace: "attic", insulation: "r49" }, 0.11, false],
  ["ceiling", { adjacentSpace: "roof" }, 0.27, true],
  ["floor", { adjacentSpace: "ground" }, 0.14, true],
  ["door", { glazingLayers: 0 }, 2.58, false],
  ["door", { glazingLayers: 2, frame: "metal", lowE: false }, 4.32, false],
  ["window", { glazingLayers: 2, frame: "non_metal", lowE: true }, 2.16, false],
  ["window", { glazingLayers: 3, frame: "non_metal", lowE: false }, 2.78, false],
  ["window", { glazingLayers: 1, frame: "metal_thermal_break", lowE: true }, 6.59, false],
  ["window", { glazingLayers: 3, frame: "insulated" }, 1.19, true],
])("a %s with %j has U %d", (type, attributes, uValue, isAssumed) => {
  expect(lookUpUValue({ type, attributes })).toEqual({ uValue, isAssumed });
});

test("a city is found without its accents", () => {
  expect(searchCities("montreal")).toEqual([{ city: "Montréal, QC", outdoorC: -23 }]);
});

describe("readiness", () => {
  const getGlazingItem = (record) => listReadinessItems(record).find(({ key }) => key === "window_glazing");

  test("has no ready item in an empty building", () => {
    expect(listReadinessItems(buildRecord([])).filter((item) => item.ready)).toEqual([]);
  });

  test("points at the window that lacks glazing layers", () => {
    expect(getGlazingItem(unclassified)).toMatchObject({
      ready: false,
      componentId: getComponent(unclassified, "Window 1").id,
    });
  });

  test("is ready once every window has glazing layers", () => {
    expect(getGlazingItem(editComponent(unclassified, "Window 1", { attributes: { glazingLayers: 2 } })).ready).toBe(
      true,
    );
  });
});

describe("two 12 m² floors that overlap by 3 m²", () => {
  const [first] = unclassified.areas;
  const buildSecond = ({ floorY, ...options }) =>
    buildArea(buildRoom({ floorY, outline: createRectangleOutline(3, 0, 7, 3) }), {
      frameId: first.frameId,
      ...options,
    });

  test.each([
    ["count the overlap once when aligned", {}, 21],
    ["count in full in different frames", { frameId: randomUUID() }, 24],
    ["count in full on different levels", { level: 1 }, 24],
    ["count in full when one lies above the other on the same level", { floorY: 2.8 }, 24],
  ])("%s", async (name, options, areaM2) => {
    const { floor, ceiling } = computeTotals([first, await buildSecond(options)]);
    expect([floor.areaM2, ceiling.areaM2]).toEqual([areaM2, areaM2]);
  });
});

test("39 doubtful chairs are one line of warnings, after low coverage", async () => {
  const objects = Array(39).fill({ category: "chair", position: [2, 2], size: [0.5, 1, 0.5], confidence: "low" });
  const area = { ...(await buildArea(buildRoom({ objects }))), coveragePct: 59 };
  expect(groupWarnings(listWarnings(area), area.components).map((group) => group.message)).toEqual([
    "Low coverage: only 59% of this area was scanned.",
    "39 objects with low confidence",
  ]);
});
