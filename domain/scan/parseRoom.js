import { z } from "zod";
import { isCutOutType, OBJECT_LABELS } from "../components/types.js";
import { RuleError } from "../errors.js";
import { createCentredRectangle, isOuterRing, uniteRings } from "../geometry/polygons.js";
import { createShape, hasComponentSize, toMatrix } from "../geometry/shapes.js";
import { LIMITS } from "../limits.js";

/**
 * A surface or object as detected, before evidence and ids are attached.
 * @typedef {object} RoomElement
 * @property {string | null} sourceId RoomPlan's identifier; null for a derived floor or ceiling.
 * @property {string | null} [parentSourceId]
 * @property {string} type
 * @property {string | null} [category] RoomPlan's object category.
 * @property {number} confidence
 * @property {boolean} [isCurved]
 * @property {import("../geometry/shapes.js").Shape} geometry
 */

export const CONFIDENCE_BY_LEVEL = { low: 0.3, medium: 0.6, high: 0.9 };

const LIST_NAMES = ["walls", "doors", "windows", "openings", "floors", "objects"];
const MAX_COORDINATE_M = 100_000;
const MAX_CORNER_COUNT = 1000;

const coordinateSchema = z.number().min(-MAX_COORDINATE_M).max(MAX_COORDINATE_M);
const vectorSchema = z.array(coordinateSchema).length(3);
// Swift's JSONEncoder writes an enum case as an object with one key.
const enumCaseSchema = z.union([
  z.string(),
  z.record(z.string(), z.unknown()).transform((value) => Object.keys(value)[0]),
]);

const elementSchema = z.object({
  identifier: z.string().max(100),
  parentIdentifier: z.string().nullish(),
  category: enumCaseSchema.catch("unknown"),
  confidence: enumCaseSchema.pipe(z.enum(Object.keys(CONFIDENCE_BY_LEVEL))).catch("low"),
  dimensions: vectorSchema,
  transform: z.array(coordinateSchema).length(16),
  polygonCorners: z.array(vectorSchema).max(MAX_CORNER_COUNT).nullish(),
  curve: z.unknown().optional(),
});

function createFaces({ polygonCorners, dimensions: [width, height] }) {
  // The union resolves repeated corners and self-intersections.
  if (polygonCorners?.length >= 3) return uniteRings([polygonCorners]).filter(isOuterRing);
  return width > 0 && height > 0 ? [createCentredRectangle(width, height)] : [];
}

/** Returns null for an element with a non-finite number, a non-rigid transform or an out-of-range size. */
function parseElement(rawElement) {
  const { success, data } = elementSchema.safeParse(rawElement);
  if (!success || Math.abs(Math.abs(toMatrix(data.transform).determinant()) - 1) > 0.01) return null;
  const isSurface = data.category === "wall" || data.category === "floor" || isCutOutType(data.category);
  const geometry = createShape(data.transform, createFaces(data), isSurface ? 0 : Math.abs(data.dimensions[2]));
  if (!hasComponentSize(geometry)) return null;
  return {
    sourceId: data.identifier,
    parentSourceId: data.parentIdentifier ?? null,
    type: isSurface ? data.category : "object",
    category: Object.hasOwn(OBJECT_LABELS, data.category) ? data.category : null,
    confidence: CONFIDENCE_BY_LEVEL[data.confidence],
    isCurved: Boolean(data.curve),
    geometry,
  };
}

function parseJson(roomJson) {
  if (roomJson.trim() === "") throw new RuleError("This is not a room scan: it is empty.");
  try {
    return JSON.parse(roomJson);
  } catch (error) {
    throw new RuleError(`This is not a room scan: it is not valid JSON (${error.message.replace(/\s+/g, " ")}).`, {
      cause: error,
    });
  }
}

/**
 * Parses a room in RoomPlan's JSON encoding, version 1 or 2.
 * @returns {RoomElement[]}
 */
export function parseRoom(roomJson) {
  const room = parseJson(roomJson);
  if (!Array.isArray(room?.walls)) throw new RuleError("This is not a room scan: it has no “walls” list.");
  const rawElements = LIST_NAMES.flatMap((listName) => {
    const list = room[listName] ?? [];
    if (!Array.isArray(list)) throw new RuleError(`This is not a room scan: “${listName}” is not a list.`);
    return list;
  });
  // Each floor adds a derived ceiling; a room without a floor adds both.
  const derivedCount = room.floors?.length || 2;
  if (rawElements.length + derivedCount > LIMITS.componentsPerArea) {
    throw new RuleError(`This scan is past the limit of ${LIMITS.componentsPerArea} components in one area.`);
  }
  const elements = rawElements.map(parseElement).filter(Boolean);
  return [...new Map(elements.map((element) => [element.sourceId, element])).values()];
}
