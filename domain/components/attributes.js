import { listAssemblies } from "../checks/uValues.js";

/**
 * One question on the Component Form. The form, the schema, the dashboard and the CSV all read these definitions.
 * @typedef {object} AttributeField
 * @property {string} key
 * @property {string} label
 * @property {{ value: string | number | boolean, label: string }[]} [options] Absent for free text.
 */

export const MAX_NOTE_LENGTH = 500;

const createField = (key, label, entries) => ({
  key,
  label,
  options: entries.map(([value, optionLabel]) => ({ value, label: optionLabel })),
});

const SIDE = createField("side", "Side", [
  ["exterior", "Exterior"],
  ["interior", "Interior"],
]);
const FACING = createField("facing", "Faces", [
  ["outdoor_air", "Outdoor air"],
  ["ground", "Ground"],
  ["unheated", "Unheated space"],
]);
const LAYER_ENTRIES = [
  [1, "Single"],
  [2, "Double"],
  [3, "Triple"],
];
const WINDOW_GLAZING = createField("glazingLayers", "Glazing layers", LAYER_ENTRIES);
const DOOR_GLAZING = createField("glazingLayers", "Glazing layers", [[0, "Solid"], ...LAYER_ENTRIES]);
const FRAME = createField("frame", "Frame", [
  ["non_metal", "Wood or vinyl"],
  ["metal", "Metal"],
  ["metal_thermal_break", "Metal, thermal break"],
  ["insulated", "Insulated"],
]);
const LOW_E = createField("lowE", "Coating", [
  [false, "Clear"],
  [true, "Low-e"],
]);
const BELOW = createField("adjacentSpace", "Below", [
  ["heated", "Heated space"],
  ["ground", "Ground"],
  ["unheated", "Unheated space"],
  ["outdoor_air", "Outdoor air"],
]);
const ABOVE = createField("adjacentSpace", "Above", [
  ["heated", "Heated space"],
  ["attic", "Attic"],
  ["roof", "Roof"],
]);
const INSULATION_NOTE = { key: "insulationNote", label: "Insulation note" };

function listInsulationFields(type, attributes) {
  const assemblies = listAssemblies(type, attributes);
  return assemblies.length > 0 ? [{ key: "insulation", label: "Insulation", options: assemblies }] : [];
}

/**
 * Lists the fields that apply to a component, given its type and the answers so far.
 * @returns {AttributeField[]}
 */
export function listAttributeFields({ type, attributes, hostWall }) {
  switch (type) {
    case "wall":
      return attributes.side === "exterior"
        ? [SIDE, FACING, ...listInsulationFields(type, attributes), INSULATION_NOTE]
        : [SIDE, INSULATION_NOTE];
    case "window":
    case "door":
      return [
        // A window or door takes its side from its wall, if it has one.
        ...(hostWall ? [] : [SIDE]),
        type === "door" ? DOOR_GLAZING : WINDOW_GLAZING,
        FRAME,
        ...(type === "door" && attributes.glazingLayers === 0 ? [] : [LOW_E]),
      ];
    case "floor":
      return [BELOW, ...listInsulationFields(type, attributes)];
    case "ceiling":
      return [ABOVE, ...listInsulationFields(type, attributes)];
    default:
      return [];
  }
}

const findOption = (field, value) => field.options.find((option) => option.value === value);

/** Returns only the answers that are valid for the component's type and its other answers. */
export function pickValidAttributes(component) {
  const entries = listAttributeFields(component).flatMap((field) => {
    const value = component.attributes[field.key];
    const isValid = field.options ? findOption(field, value) !== undefined : Boolean(value);
    return isValid ? [[field.key, value]] : [];
  });
  return Object.fromEntries(entries);
}

/** Lists each applicable field with its answer as text, or null when it is unanswered. An inherited side is included. */
export const describeAttributes = ({ type, attributes, side }) =>
  listAttributeFields({ type, attributes }).map((field) => {
    const value = field === SIDE ? side : attributes[field.key];
    return {
      key: field.key,
      label: field.label,
      text: (field.options ? findOption(field, value)?.label : value) ?? null,
    };
  });

export const summarizeAttributes = (component) =>
  describeAttributes(component)
    .filter(({ key, text }) => text && key !== INSULATION_NOTE.key)
    .map(({ text }) => text)
    .join(" · ");
