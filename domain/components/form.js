import { z } from "zod";
import { createAreaTextSchema, createLengthTextSchema, createTextSchema } from "../schemas/fields.js";
import { formatArea, formatLength } from "../units.js";
import { MAX_NOTE_LENGTH } from "./attributes.js";
import { COMPONENT_TYPES, CUT_OUT_TYPES, isHorizontalType } from "./types.js";

/**
 * @typedef {Pick<import("./types.js").Component, "type" | "typed" | "attributes" | "assetId">} ComponentEdit
 *
 * @typedef {null | number | string} MeasurementInput null for the scanned value, a number for an untouched typed
 *   value, and a string while it is being edited. An untouched field is never parsed from its rounded display text.
 */

export const MEASUREMENT_KEYS = ["widthM", "heightM", "areaM2"];

export const formatMeasurement = (key, value, unitSystem) =>
  (key === "areaM2" ? formatArea : formatLength)(value, unitSystem);

export function getMeasurementLabel(key, type) {
  if (key === "widthM") return "Width";
  if (key === "heightM") return isHorizontalType(type) ? "Length" : "Height";
  return type === "wall" ? "Gross area" : "Area";
}

/** Returns the value that the field for `key` shows. The area field holds the gross area. */
export const getMeasurement = (component, key) => component[key === "areaM2" ? "grossAreaM2" : key];

export const describeNetArea = ({ grossAreaM2, cutOutAreaM2, areaM2 }, unitSystem) =>
  `${formatArea(grossAreaM2, unitSystem)} − ${formatArea(cutOutAreaM2, unitSystem)} cut-outs = ${formatArea(areaM2, unitSystem)} net`;

const mapMeasurements = (getValue) => Object.fromEntries(MEASUREMENT_KEYS.map((key) => [key, getValue(key)]));
const omitNulls = (object) => Object.fromEntries(Object.entries(object).filter(([, value]) => value !== null));

export const createFormValues = ({ type, typed, attributes, assetId }) => ({
  type,
  typed: mapMeasurements((key) => typed[key] ?? null),
  attributes: { insulationNote: "", ...attributes },
  assetId,
});

const createMeasurementSchemas = (unitSystem) =>
  mapMeasurements((key) => (key === "areaM2" ? createAreaTextSchema : createLengthTextSchema)(unitSystem).nullable());

const MEASUREMENT_SCHEMAS = {
  metric: createMeasurementSchemas("metric"),
  imperial: createMeasurementSchemas("imperial"),
};

/** Converts MeasurementInputs to `Component.typed` for a preview, leaving out those that are not valid yet. */
export const parseValidMeasurements = (inputs, unitSystem) =>
  omitNulls(mapMeasurements((key) => MEASUREMENT_SCHEMAS[unitSystem][key].safeParse(inputs[key]).data ?? null));

/** Returns a schema that converts form values to a ComponentEdit. */
export const createComponentFormSchema = (unitSystem) =>
  z.object({
    type: z.enum(COMPONENT_TYPES),
    typed: z.object(MEASUREMENT_SCHEMAS[unitSystem]).transform(omitNulls),
    attributes: z.looseObject({ insulationNote: createTextSchema({ maxLength: MAX_NOTE_LENGTH, isMultiline: true }) }),
    assetId: z.string().nullable(),
  });

export const createCutOutFormSchema = (unitSystem) =>
  z.object({
    type: z.enum(CUT_OUT_TYPES),
    widthM: createLengthTextSchema(unitSystem),
    heightM: createLengthTextSchema(unitSystem),
  });
