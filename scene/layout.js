import { Box3, Matrix4, Vector3 } from "three";
import { groupBy } from "../domain/collections.js";
import { listActiveComponents } from "../domain/components/measure.js";
import { toMatrix, transformPoints } from "../domain/geometry/shapes.js";
import { createTimeSlicer } from "../domain/timeSlicer.js";
import { getPart } from "./parts.js";

const FRAME_GAP_M = 2;
const STOREY_HEIGHT_M = 2.8;

const getReferenceGeometry = ({ components }) =>
  (components.find(({ detectedType }) => detectedType === "floor") ?? components[0]).geometry;

/** Returns the smallest rotation that makes the area's walls parallel to the scene axes. */
function createSquaringRotation(area) {
  const { transform } = getReferenceGeometry(area);
  const angle = Math.atan2(transform[2], transform[0]);
  const quarterTurn = Math.PI / 2;
  return new Matrix4().makeRotationY(angle - Math.round(angle / quarterTurn) * quarterTurn);
}

// Scanned geometry is measured instead of edited geometry, so that an edit never moves an area.
function measureAreas(areas, rotation) {
  const points = areas
    .map(getReferenceGeometry)
    .flatMap((geometry) => transformPoints(geometry.faces.flat(), toMatrix(geometry.transform).premultiply(rotation)));
  return new Box3().setFromArray(points.flat());
}

/** Areas of one frame keep their relative positions; other frames go beside them in rows. */
function placeAreas(areas) {
  const frames = [
    ...groupBy(
      areas.filter((area) => area.components.length > 0),
      (area) => area.frameId,
    ).values(),
  ];
  frames.sort((first, second) => second.length - first.length);
  const columnCount = Math.ceil(Math.sqrt(frames.length));
  const cursor = new Vector3();
  let nextRowZ = 0;

  return frames.flatMap((frameAreas, frameIndex) => {
    const [firstArea] = frameAreas;
    const rotation = createSquaringRotation(firstArea);
    const { min, max } = measureAreas(frameAreas, rotation);
    if (frameIndex % columnCount === 0) cursor.set(0, 0, nextRowZ);
    const offsetY = firstArea.level * STOREY_HEIGHT_M - measureAreas([firstArea], rotation).min.y;
    const placement = rotation.clone().setPosition(cursor.x - min.x, offsetY, cursor.z - min.z);
    cursor.x += max.x - min.x + FRAME_GAP_M;
    nextRowZ = Math.max(nextRowZ, cursor.z + max.z - min.z + FRAME_GAP_M);
    return frameAreas.map((area) => ({
      area,
      placement,
      isAligned: frameIndex === 0,
    }));
  });
}

const listParts = ({ area, placement }) =>
  listActiveComponents(area.components).map((component, index, siblings) => getPart(component, placement, siblings));

/** @returns {{ area: object, placement: Matrix4, isAligned: boolean, parts: import("./parts.js").Part[] }[]} */
export const layOutAreas = (areas) => placeAreas(areas).map((placed) => ({ ...placed, parts: listParts(placed) }));

/** Builds and caches the parts in short slices, so that a later layOutAreas of the same areas does not have to. */
export async function prebuildParts(areas, signal) {
  const yieldIfDue = createTimeSlicer();
  for (const placed of placeAreas(areas)) {
    await yieldIfDue();
    if (signal?.aborted) return;
    listParts(placed);
  }
}
