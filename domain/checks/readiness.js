import { listAreaComponents } from "../components/measure.js";
import { listPlannedRooms } from "../jobs/areas.js";
import { isExposed, isUnclassified } from "./exposure.js";

/**
 * @typedef {object} ReadinessItem
 * @property {string} key
 * @property {string} label
 * @property {boolean} ready
 * @property {string} note
 * @property {string} [componentId] The first component that lacks the input.
 */

export const UNCOLLECTED_F280_INPUTS = [
  "Cooling design conditions and latitude",
  "Soil, water table and heated slabs",
  "Attachment, orientation and wind exposure",
  "Air tightness, volume, eave height, flues and foundation type",
  "Ventilation rate and heat recovery efficiency",
  "Occupants and bedrooms",
  "Duct location and insulation",
  "Window solar gain, shading and skylights",
];

const hasAnswers =
  (...keys) =>
  (component) =>
    keys.every((key) => component.attributes[key] !== undefined);
const isClassified = (component) => !isUnclassified(component);
const isDescribedHorizontal = (component) =>
  isClassified(component) && (!isExposed(component) || hasAnswers("insulation")(component));

const COMPONENT_CHECKS = [
  { key: "wall_sides", label: "Every wall is exterior or interior", type: "wall", isComplete: isClassified },
  {
    key: "exterior_walls_confirmed",
    label: "Every exterior wall is confirmed",
    type: "wall",
    isExteriorOnly: true,
    isComplete: (wall) => wall.confirmed,
  },
  {
    key: "wall_assemblies",
    label: "Exterior walls have facing and insulation",
    type: "wall",
    isExteriorOnly: true,
    isComplete: hasAnswers("facing", "insulation"),
  },
  {
    key: "window_glazing",
    label: "Every window has glazing layers",
    type: "window",
    isComplete: hasAnswers("glazingLayers"),
  },
  { key: "window_frames", label: "Every window has a frame", type: "window", isComplete: hasAnswers("frame") },
  {
    key: "door_types",
    label: "Exterior doors are described",
    type: "door",
    isExteriorOnly: true,
    isComplete: hasAnswers("glazingLayers", "frame"),
  },
  { key: "ceiling_assemblies", label: "Ceilings are described", type: "ceiling", isComplete: isDescribedHorizontal },
  { key: "floor_assemblies", label: "Floors are described", type: "floor", isComplete: isDescribedHorizontal },
];

const describeProgress = (totalCount, gapCount, subject) => ({
  ready: totalCount > 0 && gapCount === 0,
  note: totalCount === 0 ? `No ${subject} to check yet` : `${totalCount - gapCount} of ${totalCount} done`,
});

function checkComponents(components, { key, label, type, isExteriorOnly, isComplete }) {
  const subjects = components.filter(
    (component) => component.type === type && (!isExteriorOnly || isExposed(component)),
  );
  const gaps = subjects.filter((component) => !isComplete(component));
  const subject = `${isExteriorOnly ? "exterior " : ""}${type}s`;
  return { key, label, componentId: gaps[0]?.id, ...describeProgress(subjects.length, gaps.length, subject) };
}

function checkRooms({ job, areas }) {
  const unstartedCount = listPlannedRooms({ job, areas }).filter((room) => !room.areaId).length;
  const unscannedCount = areas.filter((area) => area.components.length === 0).length;
  const progress = describeProgress(areas.length + unstartedCount, unscannedCount + unstartedCount, "rooms");
  return { key: "rooms", label: "Every room is scanned", ...progress };
}

/** @returns {ReadinessItem[]} */
export function listReadinessItems({ job, areas }) {
  const components = listAreaComponents(areas);
  return [
    {
      key: "design_temperature",
      label: "Outdoor design temperature is set",
      ready: job.designTemperature !== null,
      note: job.designTemperature ? (job.designTemperature.city ?? "Typed") : "An assumed value is in use",
    },
    checkRooms({ job, areas }),
    ...COMPONENT_CHECKS.map((check) => checkComponents(components, check)),
  ];
}
