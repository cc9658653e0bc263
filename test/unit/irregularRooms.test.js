import * as fc from "fast-check";
import { expect, test } from "vitest";
import { buildHandoff } from "../../dev/buildHandoff.js";
import { saveComponent } from "../../domain/components/edit.js";
import { listSuggestions } from "../../domain/components/suggestions.js";
import { COMPONENT_TYPES, CUT_OUT_TYPES } from "../../domain/components/types.js";
import { computeTotals } from "../../domain/report/totals.js";
import { componentsDocumentSchema } from "../../domain/schemas/handoff.js";
import { decodeJson } from "../../domain/text.js";
import { layOutAreas } from "../../scene/layout.js";
import { buildArea, buildRecord, buildRoom } from "../support/builders.js";

// A coarse grid makes coincident, crossing and zero-length walls likely.
const createMetres = (min, max, stepM) => fc.integer({ min, max }).map((steps) => steps * stepM);
const pointArbitrary = fc.tuple(createMetres(0, 6, 0.93), createMetres(0, 6, 0.71));

const layoutArbitrary = fc.record({
  outline: fc.array(pointArbitrary, { minLength: 3, maxLength: 9 }),
  heightM: createMetres(1, 30, 0.11),
  gable: fc.record({ walls: fc.subarray([0, 1, 2, 3]), ridgeM: createMetres(1, 40, 0.13) }),
  cutOuts: fc.array(
    fc.record({
      type: fc.constantFrom(...CUT_OUT_TYPES),
      wall: fc.nat(2),
      centreM: createMetres(0, 9, 0.5),
      size: pointArbitrary,
    }),
    { maxLength: 4 },
  ),
});

test("any room, however tangled or reclassified, can be drawn, totalled and handed off", async () => {
  const typesArbitrary = fc.array(fc.constantFrom(...COMPONENT_TYPES));
  const property = fc.asyncProperty(
    layoutArbitrary,
    fc.boolean(),
    typesArbitrary,
    async (layout, hasFloor, newTypes) => {
      const area = await buildArea({ ...buildRoom(layout), ...(!hasFloor && { floors: [] }) });
      const record = area.components.reduce(
        (current, component, index) =>
          saveComponent(current, component.id, { ...component, type: newTypes[index] ?? component.type }, "metric"),
        buildRecord([area], { fullyScannedLevels: [0] }),
      );
      listSuggestions(record, record.areas);
      const vertexValues = layOutAreas(record.areas).flatMap(({ parts }) =>
        parts.flatMap((part) => Object.values(part.vertices).flatMap((values) => [...values])),
      );
      const totalsM2 = Object.values(computeTotals(record.areas)).map(({ areaM2 }) => areaM2);
      expect([...vertexValues, ...totalsM2].every(Number.isFinite)).toBe(true);
      const { contents } = buildHandoff([{ area: record.areas[0], observedGlb: Uint8Array.of(1) }]);
      expect(
        componentsDocumentSchema.safeParse(decodeJson(contents.get(`${area.id}.components`))).error,
      ).toBeUndefined();
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 100 });
});
