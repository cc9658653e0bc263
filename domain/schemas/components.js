import { z } from "zod";
import { MAX_NOTE_LENGTH, pickValidAttributes } from "../components/attributes.js";
import { COMPONENT_TYPES, OBJECT_LABELS } from "../components/types.js";
import { computeSignedArea } from "../geometry/polygons.js";
import { toMatrix } from "../geometry/shapes.js";
import { AREA_RANGE_M2, LENGTH_RANGE_M } from "../limits.js";
import { createRangeSchema, createTextSchema, idSchema } from "./fields.js";

const fractionSchema = createRangeSchema({ min: 0, max: 1 });
const lengthSchema = createRangeSchema(LENGTH_RANGE_M);
const derivedAreaSchema = createRangeSchema({ min: 0, max: AREA_RANGE_M2.max });
const coordinateSchema = createRangeSchema({ min: -100_000, max: 100_000 });
const typeSchema = z.enum(COMPONENT_TYPES);

const faceSchema = z
  .array(z.array(coordinateSchema).length(3))
  .min(3)
  .refine((face) => computeSignedArea(face) > 0, "Expected a counter-clockwise ring with a positive area.");

const shapeSchema = z.object({
  transform: z
    .array(coordinateSchema)
    .length(16)
    .refine((transform) => Math.abs(toMatrix(transform).determinant()) > 0.5, "Expected an invertible matrix."),
  faces: z.array(faceSchema).min(1),
  depthM: z.number().nonnegative(),
});

const storedComponentSchema = z.object({
  id: idSchema,
  areaId: idSchema,
  sourceId: z.string().max(100).nullable(),
  parentId: idSchema.nullable(),
  type: typeSchema,
  detectedType: typeSchema,
  category: z.enum(Object.keys(OBJECT_LABELS)).nullable(),
  confidence: fractionSchema,
  confidenceReason: z.string().max(200),
  confirmed: z.boolean(),
  isExcluded: z.boolean(),
  isAdded: z.boolean(),
  isPartition: z.boolean(),
  geometry: shapeSchema,
  observedFraction: fractionSchema.nullable(),
  unobservedPatches: z.array(z.array(coordinateSchema).length(4)),
  typed: z.object({ widthM: lengthSchema, heightM: lengthSchema, areaM2: createRangeSchema(AREA_RANGE_M2) }).partial(),
  attributes: z.looseObject({
    insulationNote: createTextSchema({ maxLength: MAX_NOTE_LENGTH, isMultiline: true }).optional(),
  }),
  assetId: idSchema.nullable(),
});

/** A component in a handoff: its stored facts, and the derived fields that exportComponents adds. */
export const exportedComponentSchema = storedComponentSchema
  .extend({
    name: z.string().max(100),
    widthM: lengthSchema,
    heightM: lengthSchema,
    grossAreaM2: derivedAreaSchema,
    areaM2: derivedAreaSchema,
    needsReview: z.boolean(),
  })
  .superRefine((component, context) => {
    const validAttributes = pickValidAttributes(component);
    for (const [key, value] of Object.entries(component.attributes)) {
      if (value === "" || Object.hasOwn(validAttributes, key)) continue;
      context.addIssue({
        code: "custom",
        path: ["attributes", key],
        message: `Not a valid answer for this ${component.type}.`,
      });
    }
  });
