import { describe, expect, test } from "vitest";
import { scanRoom } from "../../dev/scanner/scanRoom.js";
import { listSuggestions } from "../../domain/components/suggestions.js";
import { computeRingsArea, intersectRings } from "../../domain/geometry/polygons.js";
import { isCoplanar, projectFaces } from "../../domain/geometry/shapes.js";
import { exportComponents } from "../../domain/handoff/bundle.js";
import { getFootprint } from "../../domain/report/plan.js";
import { selectCoveragePrompt } from "../../domain/scan/guidance.js";
import { summarizeCoverage } from "../../domain/scan/liveSummary.js";
import { parseRoom } from "../../domain/scan/parseRoom.js";
import { exportedComponentSchema } from "../../domain/schemas/components.js";
import { buildArea, buildRecord, filterMesh, getComponent, listOfType, sumGrossArea } from "../support/builders.js";
import { getExpectedSide } from "../support/houseWallSides.js";
import { hasRealScans, listScanFiles, readRealRoom, SCAN_FACTS, scanRealAreas } from "../support/realScans.js";

const scanFile = async (fileName) => (await scanRealAreas([fileName]))[0];

describe.skipIf(!hasRealScans)("real scans", () => {
  describe.each(listScanFiles())("%s", async (fileName) => {
    const area = await scanFile(fileName);

    test.each(["floor", "door", "window"])("has the published %s area within one percent", (type) => {
      const expectedM2 = SCAN_FACTS[fileName].grossM2[`${type}s`];
      expect(Math.abs(sumGrossArea(area, type) - expectedM2)).toBeLessThanOrEqual(expectedM2 * 0.01);
    });

    test("has a ceiling over its whole floor", () => {
      expect(sumGrossArea(area, "ceiling")).toBeCloseTo(sumGrossArea(area, "floor"), 1);
    });

    test("has no two walls that share area", () => {
      const shapes = listOfType(area, "wall").map((wall) => wall.shape);
      const overlapsM2 = shapes.flatMap((shape) =>
        shapes
          .filter((other) => other !== shape && isCoplanar(other, shape, 0.03))
          .map((other) => computeRingsArea(intersectRings(shape.faces, projectFaces(other, shape.transform)))),
      );
      expect(Math.max(0, ...overlapsM2)).toBeLessThan(0.01);
    });

    test("passes the handoff schema", () => {
      expect(exportedComponentSchema.array().safeParse(exportComponents(area.components)).error).toBeUndefined();
    });
  });

  describe.each(listScanFiles("paired"))("the real mesh of %s", (fileName) => {
    const room = readRealRoom(fileName);
    const scanFiltered = (isVertexKept) => scanRoom({ ...room, mesh: filterMesh(room.mesh, isVertexKept) });

    test("scores 85 or more", async () => {
      expect((await scanFile(fileName)).coveragePct).toBeGreaterThanOrEqual(85);
    });

    test("asks for the ceiling when its top 0.6 m is missing", async () => {
      const [wall] = JSON.parse(room.roomJson).walls;
      const { area, capture } = await scanFiltered(([, y]) => y < wall.transform[13] + wall.dimensions[1] / 2 - 0.6);
      expect(area.coveragePct).toBeLessThan(70);
      expect(getComponent(area, "Ceiling 1").needsReview).toBe(true);
      expect(selectCoveragePrompt(summarizeCoverage(await capture.measureCoverage())).text).toBe("Capture ceiling");
    });

    test.each([-1, 1])("scores 30 to 62 with only side %d of the room", async (side) => {
      const { minX, maxX } = getFootprint(
        parseRoom(room.roomJson).find(({ type }) => type === "floor").geometry,
      ).bounds;
      const { area } = await scanFiltered(([x]) => (x - (minX + maxX) / 2) * side > 0);
      expect(area.coveragePct).toBeGreaterThanOrEqual(30);
      expect(area.coveragePct).toBeLessThanOrEqual(62);
    });
  });

  test.each(listScanFiles("house").filter((name) => !/kitchen|dining/.test(name)))(
    "a full sweep of %s scores 85 or more",
    async (fileName) => {
      expect((await scanFile(fileName)).coveragePct).toBeGreaterThanOrEqual(85);
    },
  );

  test.each(listScanFiles("rooms/corner-only"))("the floor of %s needs review", async (fileName) => {
    expect(getComponent(await scanFile(fileName), "Floor 1").needsReview).toBe(true);
  });

  test.each(listScanFiles("house/b"))("%s as a version 1 file gets its floor from its walls", async (fileName) => {
    const { floors, story, ...room } = JSON.parse(readRealRoom(fileName).roomJson);
    const area = await buildArea({ ...room, version: 1, walls: room.walls.map(({ polygonCorners, ...wall }) => wall) });
    expect(sumGrossArea(area, "floor") / SCAN_FACTS[fileName].grossM2.floors).toBeCloseTo(1, 2);
  });

  describe("wall suggestions", () => {
    async function listWallSuggestions(fileNames, fullyScannedLevels) {
      const record = buildRecord(await scanRealAreas(fileNames), { fullyScannedLevels });
      return listSuggestions(record, record.areas)
        .filter(({ component }) => component.type === "wall")
        .map(({ component, suggestion }) => ({ ...suggestion, expectedSide: getExpectedSide(component) }));
    }

    test("reach nine in ten of the house's 67 walls", async () => {
      expect((await listWallSuggestions(listScanFiles("house"), [0])).length).toBeGreaterThanOrEqual(61);
    });

    test("agree with the model-labelled sides of the house", async () => {
      const suggestions = await listWallSuggestions(listScanFiles("house"), [0]);
      expect(
        suggestions.filter(({ attributes, expectedSide }) => ![attributes.side, "either"].includes(expectedSide)),
      ).toEqual([]);
    });

    test("are limited to walls with a window when only the kitchen is scanned", async () => {
      const suggestions = await listWallSuggestions(["house/kitchen.json"], []);
      expect(suggestions.map(({ reason }) => reason)).toEqual(["Has a window", "Has a window"]);
    });
  });
});
