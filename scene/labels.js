import { useSyncExternalStore } from "react";
import { MathUtils, Vector3 } from "three";
import { findMaxBy } from "../domain/collections.js";
import { listCrossings } from "../domain/geometry/polygons.js";
import { getShapeBounds } from "../domain/geometry/shapes.js";
import { formatLength } from "../domain/units.js";
import { isPartCulled } from "./cutaway.js";

/**
 * @typedef {object} Label
 * @property {string} id
 * @property {string} text
 * @property {string} tone
 * @property {Vector3} position
 * @property {Vector3} [repelFrom] The label is moved away from this point, so that it covers less of its part.
 * @property {import("./parts.js").Part} [part] The label is hidden while this part is culled.
 */

export const LABEL_HEIGHT_PX = 22;

const CHARACTER_WIDTH_PX = 7;
const LABEL_PADDING_PX = 12;
const MAX_NAME_LENGTH = 18;

export function listDimensionLabels(part, unitSystem) {
  if (!part) return [];
  const { shape, widthM, heightM } = part.component;
  const { minX, minY, maxX, maxY } = getShapeBounds(shape);
  const z = Math.max(...shape.faces.flat().map((corner) => corner[2])) + shape.depthM / 2;
  const createLabel = (id, metres, tone, x, y) => ({
    id,
    tone,
    text: formatLength(metres, unitSystem),
    position: new Vector3(x, y, z).applyMatrix4(part.matrix),
    repelFrom: part.boundingSphere.center,
  });
  return [
    createLabel("width", widthM, "filled", (minX + maxX) / 2, maxY),
    createLabel("height", heightM, "filledIndigo", maxX, (minY + maxY) / 2),
  ];
}

/** Returns a point inside a floor, which the centre of a concave one may not be. */
function findInteriorPoint({ component: { shape }, matrix }) {
  const { minY, maxY } = getShapeBounds({ faces: [shape.faces[0]] });
  const y = (minY + maxY) / 2;
  const crossings = listCrossings(shape.faces[0], y);
  const spanStarts = [...crossings.keys()].filter((index) => index % 2 === 0);
  const index = findMaxBy(spanStarts, (start) => crossings[start + 1] - crossings[start]);
  return new Vector3((crossings[index] + crossings[index + 1]) / 2, y, 0).applyMatrix4(matrix);
}

/** Of stacked levels only the top one is named, because a lower room's name would appear on the room above it. */
export function listAreaLabels(placedAreas) {
  const topLevel = Math.max(...placedAreas.filter(({ isAligned }) => isAligned).map(({ area }) => area.level));
  return placedAreas
    .filter(({ area, parts, isAligned }) => parts.length > 0 && (area.level === topLevel || !isAligned))
    .sort((first, second) => first.isAligned - second.isAligned)
    .map(({ area, parts, isAligned }) => {
      const characters = [...area.name];
      const name =
        characters.length > MAX_NAME_LENGTH ? `${characters.slice(0, MAX_NAME_LENGTH - 1).join("")}…` : area.name;
      const position = findInteriorPoint(parts.find((part) => part.component.detectedType === "floor") ?? parts[0]);
      position.y += 1;
      return {
        id: area.id,
        text: isAligned ? name : `${name} · not aligned`,
        tone: isAligned ? "surface" : "warning",
        position,
      };
    });
}

export function listSuggestionLabels(parts, suggestions) {
  const labelsById = new Map(suggestions.map(({ component, suggestion }) => [component.id, suggestion.label]));
  return parts
    .filter((part) => labelsById.has(part.component.id))
    .map((part) => {
      const { id, type, heightM } = part.component;
      const position = part.boundingSphere.center.clone();
      if (type === "wall") position.y += heightM / 2;
      return { id, text: `${labelsById.get(id)}?`, tone: "filledIndigo", position, part };
    });
}

function projectLabel(label, rig) {
  const point = rig.projectPoint(label.position);
  const width = label.text.length * CHARACTER_WIDTH_PX + LABEL_PADDING_PX;
  if (!label.repelFrom) return { ...label, ...point, width };
  const centre = rig.projectPoint(label.repelFrom);
  const angle = Math.atan2(point.y - centre.y, point.x - centre.x);
  return {
    ...label,
    ...point,
    width,
    x: point.x + Math.cos(angle) * (width / 2),
    y: point.y + Math.sin(angle) * LABEL_HEIGHT_PX * 0.7,
  };
}

/** Returns the labels with screen positions, updated as the camera moves. Of two that overlap, the earlier is kept. */
export function useProjectedLabels(labels, rig) {
  useSyncExternalStore(rig.subscribe, () => labels.length > 0 && rig.getPose());
  const visibleLabels = [];
  for (const label of labels) {
    if (label.part && isPartCulled(label.part, rig.camera.position)) continue;
    const projected = projectLabel(label, rig);
    const { width, insets } = rig.getViewport();
    if (!label.repelFrom && (projected.x < 0 || projected.x > width)) continue;
    projected.x = MathUtils.clamp(projected.x, projected.width / 2, width - insets.right - projected.width / 2);
    const isOverlapping = visibleLabels.some(
      (other) =>
        Math.abs(other.x - projected.x) < (other.width + projected.width) / 2 &&
        Math.abs(other.y - projected.y) < LABEL_HEIGHT_PX,
    );
    if (projected.isInFront && (label.repelFrom || !isOverlapping)) visibleLabels.push(projected);
  }
  return visibleLabels;
}
