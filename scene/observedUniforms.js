import { Box3, Plane, Vector3 } from "three";
import { getReviewState } from "../domain/components/review.js";
import { computeFacePlane } from "../domain/geometry/shapes.js";
import { isPartCulled } from "./cutaway.js";
import { MAX_BOXES_PER_CHUNK, MAX_CEILING_PLANES, MAX_CULLED_WALLS } from "./observedShaders.js";
import { REVIEW_STATES } from "./parts.js";
import { toShaderColor } from "./views.js";

const MIN_CUT_DEPTH_M = 0.3;
const USUAL_CEILING_HEIGHT_M = 2.6;

// A mesh point takes the colour of the first box that contains it. Each box is grown by [horizontal, vertical] metres.
const BOX_MARGINS_BY_PRIORITY = {
  floor: [0.15, 0.06],
  window: [0.15, 0],
  door: [0.15, 0],
  opening: [0.15, 0],
  object: [0.04, 0.05],
  wall: [0.15, -0.03],
  ceiling: [0.15, 0.2],
};

function encodeBox({ component, matrix, corners }, palette) {
  const [horizontalMargin, verticalMargin] = BOX_MARGINS_BY_PRIORITY[component.detectedType];
  const axis = new Vector3().setFromMatrixColumn(matrix, 0).setY(0).normalize();
  const rotateY = (point, sine) =>
    new Vector3(axis.x * point.x + sine * point.z, point.y, axis.x * point.z - sine * point.x);
  const box = new Box3()
    .setFromPoints(corners.map((corner) => rotateY(corner, axis.z)))
    .expandByVector(new Vector3(component.hostWall ? 0 : horizontalMargin, verticalMargin, horizontalMargin));
  const centre = rotateY(box.getCenter(new Vector3()), -axis.z);
  const halfSize = box.getSize(new Vector3()).multiplyScalar(0.5);
  return [
    ...centre,
    axis.x,
    ...halfSize,
    axis.z,
    ...toShaderColor(palette[component.type]),
    REVIEW_STATES.indexOf(getReviewState(component)),
  ];
}

function packUniformArray(entries, maxCount, floatsPerEntry) {
  const keptEntries = entries.slice(0, maxCount);
  const values = new Float32Array(maxCount * floatsPerEntry);
  values.set(keptEntries.flat());
  return { values, count: keptEntries.length };
}

/** Returns a function that packs the component boxes that intersect a chunk's bounding box. */
export function createBoxPacker(parts, palette) {
  const candidates = Object.keys(BOX_MARGINS_BY_PRIORITY)
    .flatMap((type) => parts.filter((part) => part.component.detectedType === type))
    .map((part) => ({
      bounds: new Box3().setFromPoints(part.corners).expandByScalar(0.2),
      values: encodeBox(part, palette),
    }));
  return (chunkBounds) => {
    const entries = candidates.filter(({ bounds }) => bounds.intersectsBox(chunkBounds)).map(({ values }) => values);
    return packUniformArray(entries, MAX_BOXES_PER_CHUNK, 12);
  };
}

/** A high ceiling is cut deeper, because ducts and beams hang below it. Its local z is minus its height. */
function getCutDepth({ faces }) {
  const lowestHeightM = -Math.max(...faces.flat().map((corner) => corner[2]));
  return MIN_CUT_DEPTH_M + Math.max(0, lowestHeightM - USUAL_CEILING_HEIGHT_M) / 2;
}

const encodeFacePlanes = ({ component, matrix }) =>
  component.shape.faces.map(computeFacePlane).map(({ slopeX, slopeY, offset }) => {
    const plane = new Plane(new Vector3(-slopeX, -slopeY, 1), -offset).normalize().applyMatrix4(matrix);
    return [...plane.normal, plane.constant - getCutDepth(component.shape)];
  });

/** Packs the walls, floors and ceilings that are culled for this camera, so that the mesh on them is discarded too. */
export function packCutaway(parts, cameraPosition) {
  const culledParts = parts.filter((part) => !part.component.hostWall && isPartCulled(part, cameraPosition));

  return {
    walls: packUniformArray(culledParts.map((part) => part.cutSegment).filter(Boolean), MAX_CULLED_WALLS, 4),
    planes: packUniformArray(
      culledParts.filter((part) => !part.cutSegment).flatMap(encodeFacePlanes),
      MAX_CEILING_PLANES,
      4,
    ),
  };
}
