import { randomUUID } from "node:crypto";
import * as fc from "fast-check";
import { Matrix4 } from "three";
import { expect, test } from "vitest";
import { SAMPLE_ROOMS } from "../../dev/scanner/sampleHouse.js";
import { simulateMesh } from "../../dev/scanner/simulateMesh.js";
import { planSweep } from "../../dev/scanner/sweep.js";
import { resolveComponents } from "../../domain/components/measure.js";
import { toMatrix } from "../../domain/geometry/shapes.js";
import { createCapture } from "../../domain/scan/capture.js";
import { listScanFiles, readRealRoom } from "../support/realScans.js";

const LIST_NAMES = ["walls", "doors", "windows", "openings", "floors", "objects", "chunks"];

const mapLists = (scan, mapList) => Object.fromEntries(LIST_NAMES.map((name) => [name, mapList(scan[name])]));

async function measureScan({ chunks, ...room }) {
  const capture = createCapture();
  await capture.applyChanges({ roomJson: JSON.stringify(room), chunks });
  const { components, coveragePct } = await capture.buildResult(randomUUID(), randomUUID);
  const entries = resolveComponents(components).flatMap((component) =>
    ["widthM", "heightM", "areaM2", "confidence"].map((key) => [
      `${component.sourceId ?? component.type} ${key}`,
      component[key],
    ]),
  );
  return { coveragePct, ...Object.fromEntries(entries) };
}

const offsetArbitrary = fc.integer({ min: -50_000, max: 50_000 }).map((millimetres) => millimetres / 1000);
const poseArbitrary = fc
  .tuple(offsetArbitrary, offsetArbitrary, offsetArbitrary, offsetArbitrary)
  .map(([angle, x, y, z]) => new Matrix4().makeRotationY(angle).setPosition(x, y, z));

const VARIATIONS = {
  "turning and moving": (scan) =>
    poseArbitrary.map((pose) =>
      mapLists(scan, (list) =>
        list.map((item) => ({ ...item, transform: toMatrix(item.transform).premultiply(pose).toArray() })),
      ),
    ),
  "reordering the lists and chunks of": (scan) =>
    fc.record(mapLists(scan, (list) => fc.shuffledSubarray(list, { minLength: list.length }))),
};

for (const [variation, createArbitrary] of Object.entries(VARIATIONS)) {
  test.each([...SAMPLE_ROOMS, ...listScanFiles().map(readRealRoom)])(
    `${variation} $name changes no measurement`,
    async ({ roomJson, mesh }) => {
      const scan = { ...JSON.parse(roomJson), chunks: planSweep(mesh ?? simulateMesh(roomJson)).chunks };
      const expected = Object.entries(await measureScan(scan)).map(([key, value]) => [key, expect.closeTo(value, 2.5)]);
      const property = fc.asyncProperty(fc.noBias(createArbitrary(scan)), async (variant) => {
        expect(await measureScan(variant)).toEqual(Object.fromEntries(expected));
      });
      await fc.assert(property, { seed: 7, numRuns: 3, endOnFailure: true });
    },
  );
}
