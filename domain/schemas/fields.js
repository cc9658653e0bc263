import { z } from "zod";
import { AREA_RANGE_M2, LENGTH_RANGE_M, OUTDOOR_RANGE_C } from "../limits.js";
import { parseNumber } from "../numbers.js";
import { formatArea, formatLength, formatTemperature, parseArea, parseLength, parseTemperature } from "../units.js";

// PostgreSQL returns UUIDs in lower case, and ids are compared as strings.
export const idSchema = z.uuid().lowercase();

export const timestampSchema = z.iso.datetime();

// Control characters other than tab and line feed. PostgreSQL rejects NUL in text.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f\u200b]/g;

export function normalizeText(text, isMultiline) {
  const cleanText = text
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, "\n")
    .replace(CONTROL_CHARACTERS, "")
    .normalize("NFC");
  return (isMultiline ? cleanText : cleanText.replace(/\s+/g, " ")).trim();
}

/** Text as the user typed it, normalized. With `requiredMessage` it must not be blank. */
export function createTextSchema({ maxLength, requiredMessage, isMultiline = false }) {
  const schema = z
    .string(requiredMessage)
    .overwrite((text) => normalizeText(text, isMultiline))
    .refine((text) => [...text].length <= maxLength, `Use at most ${maxLength} characters.`);
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}

export function createRangeSchema({ min, max }, { isInteger = false, message } = {}) {
  const rangeMessage = message ?? `Enter a ${isInteger ? "whole " : ""}number from ${min} to ${max}.`;
  return (isInteger ? z.int(rangeMessage) : z.number(rangeMessage)).min(min, rangeMessage).max(max, rangeMessage);
}

/** Parses a text field with `parseText`, then validates the result with `numberSchema`. A number is not parsed. */
export const createNumberTextSchema = (numberSchema, parseText = parseNumber) =>
  z
    .union([z.string(), z.number()])
    .transform((input, context) => {
      if (typeof input === "number") return input;
      const { value, error } = parseText(input);
      if (!error) return value;
      context.addIssue(error);
      return z.NEVER;
    })
    .pipe(numberSchema);

/** Like createNumberTextSchema, but a blank field is null. */
export const createOptionalNumberTextSchema = (numberSchema, parseText) =>
  z.preprocess(
    (text) => (text.trim() === "" ? null : text),
    createNumberTextSchema(numberSchema, parseText).nullable(),
  );

function createMeasurementTextSchema(range, parseText, [minText, maxText]) {
  const message = `Enter ${minText} to ${maxText}.`;
  return createNumberTextSchema(createRangeSchema(range, { message }), parseText);
}

export const createLengthTextSchema = (unitSystem) =>
  createMeasurementTextSchema(
    LENGTH_RANGE_M,
    (text) => parseLength(text, unitSystem),
    Object.values(LENGTH_RANGE_M).map((metres) => formatLength(metres, unitSystem).replace(".00", "")),
  );

export const createAreaTextSchema = (unitSystem) =>
  createMeasurementTextSchema(AREA_RANGE_M2, (text) => parseArea(text, unitSystem), [
    formatArea(AREA_RANGE_M2.min, unitSystem, unitSystem === "imperial" ? 2 : 4),
    formatArea(AREA_RANGE_M2.max, unitSystem, 0),
  ]);

export const createTemperatureTextSchema = (unitSystem) =>
  createMeasurementTextSchema(
    OUTDOOR_RANGE_C,
    (text) => parseTemperature(text, unitSystem),
    Object.values(OUTDOOR_RANGE_C).map((celsius) => formatTemperature(celsius, unitSystem)),
  );

export const hasUniqueValues = (values) => new Set(values).size === values.length;
