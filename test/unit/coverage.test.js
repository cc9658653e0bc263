import { BoxGeometry } from "three";
import { describe, expect, test } from "vitest";
import { simulateMesh } from "../../dev/scanner/simulateMesh.js";
import { createPromptSelector, PROMPTS } from "../../domain/scan/guidance.js";
import { buildArea, buildRoom, filterMesh, getComponent } from "../support/builders.js";

function buildBoxMesh(heightM) {
  const box = new BoxGeometry(4, heightM, 3).translate(2, heightM / 2, 1.5);
  return { vertices: box.attributes.position.array, indices: new Uint32Array(box.index.array) };
}

const scanPartially = (room, isVertexKept) =>
  buildArea(room, { mesh: filterMesh(simulateMesh(JSON.stringify(room), 0.05), isVertexKept) });

describe("coverage", () => {
  test("counts the area of triangles that span a whole wall", async () => {
    expect((await buildArea(buildRoom(), { mesh: buildBoxMesh(2.5) })).coveragePct).toBe(100);
  });

  test("is zero without a mesh", async () => {
    expect((await scanPartially(buildRoom(), () => false)).coveragePct).toBe(0);
  });

  test("leaves out what furniture hides", async () => {
    const room = buildRoom({ objects: [{ category: "storage", position: [2, 2.6], size: [3, 2.2, 0.8] }] });
    expect((await buildArea(room)).coveragePct).toBeGreaterThanOrEqual(98);
  });

  test("expects wall along an open side", async () => {
    const room = buildRoom({ cutOuts: [] });
    const area = await buildArea({ ...room, walls: room.walls.slice(0, 2) });
    expect(area.surfaceCoverage.wallsPct).toBeLessThan(62);
  });

  test("lowers the confidence of a wall that was mostly unseen, and says why", async () => {
    const area = await scanPartially(buildRoom(), ([x]) => x < 0.75);
    expect(getComponent(area, "Wall 3")).toMatchObject({
      needsReview: true,
      confidenceReason: "Only 19% of this wall was seen",
    });
  });

  test("records where a wall has no mesh", async () => {
    const area = await scanPartially(buildRoom({ cutOuts: [] }), ([x]) => x < 1.98);
    expect(getComponent(area, "Wall 1").unobservedPatches).toEqual([[0, -1.25, 2, 1.25]]);
  });

  test("takes the ceiling's height from the mesh when the walls stop short of it", async () => {
    const { geometry } = getComponent(await buildArea(buildRoom(), { mesh: buildBoxMesh(3.2) }), "Ceiling 1");
    expect(-geometry.faces[0][0][2]).toBeCloseTo(3.2);
  });
});

describe("the prompt", () => {
  const buildInput = ({ status, surfaceCoverage, summary, ...overrides } = {}) => ({
    tracking: "normal",
    triangleCount: 1000,
    status: { trackingState: "normal", ambientIntensity: 1000, ...status },
    summary: {
      hasOutline: true,
      unseenWallCount: 0,
      surfaceCoverage: { wallsPct: 95, floorPct: 95, ceilingPct: 95, ...surfaceCoverage },
      ...summary,
    },
    ...overrides,
  });
  const unseenCeiling = { surfaceCoverage: { ceilingPct: 10 } };

  test.each([
    ["Move slower", { status: { trackingState: "excessiveMotion" } }],
    ["More light needed", { status: { ambientIntensity: 100 } }],
    ["Capture ceiling", unseenCeiling],
    [PROMPTS.largeMesh.text, { triangleCount: 2_000_000 }],
    ["Ready to finish", {}],
  ])("is %j when that is what helps", (text, input) => {
    expect(createPromptSelector()(buildInput(input), 0).text).toBe(text);
  });

  test.each([
    ["stays long enough to be read", unseenCeiling, {}, 1000, PROMPTS.captureCeiling],
    ["is replaced at once by an urgent one", unseenCeiling, { tracking: "lost" }, 100, PROMPTS.trackingLost],
    [
      "stops asking about an open side",
      { summary: { hasOpenSide: true } },
      { summary: { hasOpenSide: true } },
      9000,
      PROMPTS.ready,
    ],
  ])("%s", (name, firstInput, secondInput, elapsedMs, expectedPrompt) => {
    const selectPrompt = createPromptSelector();
    selectPrompt(buildInput(firstInput), 0);
    expect(selectPrompt(buildInput(secondInput), elapsedMs)).toBe(expectedPrompt);
  });
});
