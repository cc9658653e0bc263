import { randomUUID } from "node:crypto";
import { createRectangleOutline, encodeRoom } from "../../dev/scanner/encodeRoom.js";
import { SAMPLE_ROOMS } from "../../dev/scanner/sampleHouse.js";
import { scanRoom } from "../../dev/scanner/scanRoom.js";
import { sumBy } from "../../domain/collections.js";
import { saveComponent } from "../../domain/components/edit.js";
import { resolveComponents } from "../../domain/components/measure.js";
import { createJobRecord } from "../../domain/jobs/record.js";

/** A 4 × 3 × 2.5 m room. Wall 1 (4 m) has a 1.5 × 1 m window and Wall 2 (3 m) has a 0.8 × 2 m door. */
export const buildRoom = (overrides) =>
  encodeRoom({
    name: "Test room",
    outline: createRectangleOutline(0, 0, 4, 3),
    cutOuts: [
      { type: "window", wall: 0, centreM: 2, size: [1.5, 1] },
      { type: "door", wall: 1, centreM: 1, size: [0.8, 2] },
    ],
    ...overrides,
  });

export const buildScan = (room = buildRoom(), options = {}) => scanRoom({ roomJson: JSON.stringify(room), ...options });

export const buildArea = async (room, options) => (await buildScan(room, options)).area;

export function buildRecord(areas, jobFields) {
  const record = createJobRecord({
    id: randomUUID(),
    userId: randomUUID(),
    addressLabel: "12 Sample Lane",
    status: "in_progress",
    ...jobFields,
  });
  return { ...record, areas: areas.map((area) => ({ ...area, jobId: record.job.id })) };
}

export function scanSampleHouse() {
  const frameId = randomUUID();
  return Promise.all(SAMPLE_ROOMS.map((room) => scanRoom({ ...room, frameId })));
}

export const buildSampleRecord = async () => buildRecord((await scanSampleHouse()).map(({ area }) => area));

export const buildAsset = (fields) => ({
  id: randomUUID(),
  assetTypeId: "refrigerator",
  quantity: 1,
  make: "",
  model: "",
  ratingPlate: "",
  ratingPhotoPath: null,
  watts: 100,
  ageYears: null,
  condition: "unknown",
  hoursPerDay: null,
  ...fields,
});

export const listOfType = (area, type) =>
  resolveComponents(area.components).filter((component) => component.type === type);

export const sumGrossArea = (area, type) => sumBy(listOfType(area, type), (component) => component.grossAreaM2);

/** Finds a component in an area, or in a record's area `areaName`, which defaults to its first. */
export function getComponent(areaOrRecord, name, areaName) {
  const area = areaOrRecord.areas?.find((candidate) => !areaName || candidate.name === areaName) ?? areaOrRecord;
  return resolveComponents(area.components).find((component) => component.name === name);
}

export function editComponent(record, name, changes, areaName) {
  const component = getComponent(record, name, areaName);
  return saveComponent(record, component.id, { ...component, ...changes }, "metric");
}

/** Keeps the triangles whose three vertices satisfy `isVertexKept([x, y, z])`. */
export function filterMesh({ vertices, indices }, isVertexKept) {
  const isKept = (index) => isVertexKept(vertices.subarray(index * 3, index * 3 + 3));
  return {
    vertices,
    indices: indices.filter((_, offset) =>
      indices.subarray(offset - (offset % 3), offset - (offset % 3) + 3).every(isKept),
    ),
  };
}
