import { z } from "zod";
import { createAreaTextSchema, createLengthTextSchema, createTextSchema } from "../schemas/fields.js";
import { formatArea, formatLength } from "../units.js";
import { MAX_NOTE_LENGTH } from "./attributes.js";
import { COMPONENT_TYPES, CUT_OUT_TYPES, isHorizontalType } from "./types.js";

/** @typedef {Pick<import("./types.js").Component, "type" | "typed" | "attributes" | "assetId">} ComponentEdit */

export const MEASUREMENT_KEYS = ["widthM", "heightM", "areaM2"];

export const formatMeasurement = (key, value, unitSystem) =>
  (key === "areaM2" ? formatArea : formatLength)(value, unitSystem);

export function getMeasurementLabel(key, type) {
  if (key === "widthM") return "Width";
  if (key === "heightM") return isHorizontalType(type) ? "Length" : "Height";
  return type === "wall" ? "Gross area" : "Area";
}

const mapMeasurements = (getValue) => Object.fromEntries(MEASUREMENT_KEYS.map((key) => [key, getValue(key)]));

/** Returns the form's initial values. A measurement is null until it is typed. */
export function createFormValues({ type, typed, attributes, assetId }, unitSystem) {
  const formatTyped = (key) => (typed[key] === undefined ? null : formatMeasurement(key, typed[key], unitSystem));
  return { type, typed: mapMeasurements(formatTyped), attributes: { insulationNote: "", ...attributes }, assetId };
}

/** Returns a schema that converts the form's measurement texts to `Component.typed`. */
export function createTypedMeasurementsSchema(component, unitSystem) {
  const initialTexts = createFormValues(component, unitSystem).typed;
  const createMeasurementSchema = (key) => {
    const textSchema = (key === "areaM2" ? createAreaTextSchema : createLengthTextSchema)(unitSystem);
    // The displayed text is rounded, so an untouched field is replaced by its exact stored value.
    const exactText = `${component.typed[key]} ${key === "areaM2" ? "m2" : "m"}`;
    return z.preprocess(
      (text) => (text !== null && text === initialTexts[key] ? exactText : text),
      textSchema.nullable(),
    );
  };
  return z
    .object(mapMeasurements(createMeasurementSchema))
    .transform((typed) => Object.fromEntries(Object.entries(typed).filter(([, value]) => value !== null)));
}

/** Returns a schema that converts form values to a ComponentEdit. */
export const createComponentFormSchema = (component, unitSystem) =>
  z.object({
    type: z.enum(COMPONENT_TYPES),
    typed: createTypedMeasurementsSchema(component, unitSystem),
    attributes: z.looseObject({
      insulationNote: createTextSchema({ maxLength: MAX_NOTE_LENGTH, isMultiline: true }).optional(),
    }),
    assetId: z.string().nullable(),
  });

export const createCutOutFormSchema = (unitSystem) =>
  z.object({
    type: z.enum(CUT_OUT_TYPES),
    widthM: createLengthTextSchema(unitSystem),
    heightM: createLengthTextSchema(unitSystem),
  });
