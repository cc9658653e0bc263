/**
 * The stored facts about one component. Dimensions, net area and review state are derived in measure.js.
 * @typedef {object} Component
 * @property {string} id
 * @property {string} areaId
 * @property {string | null} sourceId RoomPlan's identifier.
 * @property {string | null} parentId The wall that a door, window or opening lies in.
 * @property {string} type
 * @property {string} detectedType
 * @property {string | null} category RoomPlan's object category.
 * @property {number} confidence Strength of the evidence, from 0 to 1. It is not a measure of accuracy.
 * @property {string} confidenceReason
 * @property {boolean} confirmed
 * @property {boolean} isExcluded Left out of the model and all totals by the auditor.
 * @property {boolean} isAdded Entered by the auditor instead of detected.
 * @property {boolean} isPartition A wall with this area's floor on both sides.
 * @property {import("../geometry/shapes.js").Shape} geometry As scanned; never edited.
 * @property {number | null} observedFraction
 * @property {number[][]} unobservedPatches Rectangles of [minX, minY, maxX, maxY] that no mesh backs.
 * @property {{ widthM?: number, heightM?: number, areaM2?: number }} typed Overrides. `areaM2` is the gross area.
 * @property {Record<string, string | number | boolean>} attributes Unanswered fields are absent.
 * @property {string | null} assetId
 */

export const TYPE_LABELS = {
  wall: "Wall",
  window: "Window",
  door: "Door",
  opening: "Opening",
  floor: "Floor",
  ceiling: "Ceiling",
  object: "Object",
};

export const COMPONENT_TYPES = Object.keys(TYPE_LABELS);
export const CUT_OUT_TYPES = ["window", "door", "opening"];

export const OBJECT_LABELS = {
  bathtub: "Bathtub",
  bed: "Bed",
  chair: "Chair",
  dishwasher: "Dishwasher",
  fireplace: "Fireplace",
  oven: "Oven",
  refrigerator: "Refrigerator",
  sink: "Sink",
  sofa: "Sofa",
  stairs: "Stairs",
  storage: "Storage",
  stove: "Stove",
  table: "Table",
  television: "Television",
  toilet: "Toilet",
  washerDryer: "Washer or dryer",
};

export const isCutOutType = (type) => CUT_OUT_TYPES.includes(type);

export const isHorizontalType = (type) => type === "floor" || type === "ceiling";

/** @returns {Component} */
export const createComponent = (fields) => ({
  sourceId: null,
  parentId: null,
  detectedType: fields.type,
  category: null,
  confirmed: false,
  isExcluded: false,
  isAdded: false,
  isPartition: false,
  observedFraction: null,
  unobservedPatches: [],
  typed: {},
  attributes: {},
  assetId: null,
  ...fields,
});
