import { randomUUID } from "node:crypto";
import { validateBytes } from "gltf-validator";
import { Box3, Matrix4, PlaneGeometry, Vector3 } from "three";
import { describe, expect, test } from "vitest";
import { SAMPLE_ROOMS } from "../../dev/scanner/sampleHouse.js";
import { scanRoom } from "../../dev/scanner/scanRoom.js";
import { toMatrix } from "../../domain/geometry/shapes.js";
import { createCapture } from "../../domain/scan/capture.js";
import { decodeObservedGlb } from "../../domain/scan/observedGlb.js";
import { buildRoom, buildScan } from "../support/builders.js";
import { listScanFiles, readRealRoom } from "../support/realScans.js";

const listCorners = (coordinates, stride, { indices, transform }) =>
  Array.from(indices, (index) =>
    new Vector3().fromArray(coordinates, index * stride).applyMatrix4(toMatrix(transform)),
  );

function buildFloorChunk(sizeM, segmentCount) {
  const plane = new PlaneGeometry(sizeM, sizeM, segmentCount, segmentCount).rotateX(-Math.PI / 2);
  const transform = new Matrix4().makeRotationY(0.7).setPosition(2, 0, 1.5).toArray();
  return {
    id: "floor",
    transform,
    vertices: plane.attributes.position.array,
    indices: new Uint32Array(plane.index.array),
  };
}

async function exportCorners(chunk, roomJson) {
  const capture = createCapture();
  await capture.applyChanges({ chunks: [chunk], roomJson });
  const { observedGlb } = await capture.buildResult(randomUUID(), randomUUID);
  return decodeObservedGlb(observedGlb).flatMap((decoded) => listCorners(decoded.positions, 4, decoded));
}

describe.each([...SAMPLE_ROOMS, ...listScanFiles().map(readRealRoom)])("$name", async (room) => {
  const scan = await scanRoom(room);

  test.each(["observedGlb", "completedGlb"])("has a %s without validator errors", async (key) => {
    const { issues } = await validateBytes(scan[key]);
    expect(issues.messages.filter(({ severity }) => severity === 0)).toEqual([]);
  });
});

describe("the observed mesh", () => {
  test.each([
    ["an ordinary chunk", 3.1, 40],
    ["a chunk with over 65,535 vertices", 5, 260],
    ["a chunk wider than the 16-bit range", 70, 20],
  ])("keeps %s within 1 mm", async (name, sizeM, segmentCount) => {
    const chunk = buildFloorChunk(sizeM, segmentCount);
    const corners = await exportCorners(chunk);
    const errorsM = listCorners(chunk.vertices, 3, chunk).map((expected, index) => expected.distanceTo(corners[index]));
    expect(errorsM.reduce((max, error) => Math.max(max, error))).toBeLessThan(0.001);
  });

  test("loses only the triangles of a non-finite vertex", async () => {
    const chunk = buildFloorChunk(2, 4);
    chunk.vertices[0] = NaN;
    expect(await exportCorners(chunk)).toHaveLength(31 * 3);
  });

  test("is cropped to its room with a margin", async () => {
    const corners = await exportCorners(buildFloorChunk(12, 120), JSON.stringify(buildRoom()));
    expect(new Box3().setFromPoints(corners).getSize(new Vector3()).x).toBeCloseTo(5, 0);
  });

  test("stops growing at the size limit", async () => {
    const capture = createCapture({ maxMeshBytes: 5000 });
    await capture.applyChanges({ chunks: ["first", "second"].map((id) => ({ ...buildFloorChunk(1, 10), id })) });
    expect([capture.isMeshFull(), capture.countTriangles()]).toEqual([true, 200]);
  });

  test("is refused when its file is truncated", async () => {
    const { observedGlb } = await buildScan();
    expect(() => decodeObservedGlb(observedGlb.slice(0, -4))).toThrow(/Invalid GLB header/);
  });
});
