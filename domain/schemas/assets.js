import { z } from "zod";
import { parseQuantity } from "../numbers.js";
import { parsePower } from "../units.js";
import {
  createNumberTextSchema,
  createOptionalNumberTextSchema,
  createRangeSchema,
  createTextSchema,
  idSchema,
} from "./fields.js";

export const CONDITION_LABELS = { good: "Good", fair: "Fair", poor: "Poor", unknown: "Unknown" };

const quantitySchema = createRangeSchema({ min: 1, max: 999 }, { isInteger: true });
const wattsSchema = createRangeSchema({ min: 0, max: 100_000 });
const ageYearsSchema = createRangeSchema({ min: 0, max: 150 }, { isInteger: true });
const hoursPerDaySchema = createRangeSchema({ min: 0, max: 24 });

const descriptionSchema = z.object({
  assetTypeId: createTextSchema({ maxLength: 80, requiredMessage: "Choose a type." }),
  make: createTextSchema({ maxLength: 100 }),
  model: createTextSchema({ maxLength: 100 }),
  ratingPlate: createTextSchema({ maxLength: 1000, isMultiline: true }),
  condition: z.enum(Object.keys(CONDITION_LABELS)),
});

export const assetSchema = descriptionSchema.extend({
  id: idSchema,
  areaId: idSchema,
  quantity: quantitySchema,
  watts: wattsSchema,
  ageYears: ageYearsSchema.nullable(),
  hoursPerDay: hoursPerDaySchema.nullable(),
  ratingPhotoPath: z.string().max(100).nullable(),
});

const createSuffixParser = (pattern) => (text) => parseQuantity(text, [{ pattern, convert: (value) => value }]);

export const assetFormSchema = descriptionSchema.extend({
  quantity: createNumberTextSchema(quantitySchema),
  watts: createNumberTextSchema(wattsSchema, parsePower),
  ageYears: createOptionalNumberTextSchema(ageYearsSchema, createSuffixParser(/(y|yrs?|years?)$/)),
  hoursPerDay: createOptionalNumberTextSchema(hoursPerDaySchema, createSuffixParser(/(h|hrs?|hours?)$/)),
});
