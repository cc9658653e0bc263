import { z } from "zod";
import { JOB_STATUSES } from "../jobs/status.js";
import { LEVEL_RANGE, LIMITS, OUTDOOR_RANGE_C } from "../limits.js";
import {
  createNumberTextSchema,
  createRangeSchema,
  createTemperatureTextSchema,
  createTextSchema,
  idSchema,
  normalizeText,
  timestampSchema,
} from "./fields.js";

export const MAX_AREA_NAME_LENGTH = 60;
export const MAX_MISMATCH_NOTE_LENGTH = 500;

export const addressSchema = createTextSchema({ maxLength: 200, requiredMessage: "Enter the address." });
export const areaNameSchema = createTextSchema({ maxLength: MAX_AREA_NAME_LENGTH, requiredMessage: "Enter a name." });
export const levelSchema = createRangeSchema(LEVEL_RANGE, { isInteger: true });

export const designTemperatureSchema = z.object({
  city: createTextSchema({ maxLength: 100 }).nullable(),
  outdoorC: createRangeSchema(OUTDOOR_RANGE_C),
});

export const createTemperatureFormSchema = (unitSystem) =>
  z.object({ outdoorC: createTemperatureTextSchema(unitSystem) });

export const newBuildingSchema = z.object({ addressLabel: addressSchema });

export const areaFormSchema = z.object({
  name: areaNameSchema,
  level: createNumberTextSchema(levelSchema),
  plannedRoomId: idSchema.nullable(),
});

export const mismatchReportSchema = z.object({
  note: createTextSchema({
    maxLength: MAX_MISMATCH_NOTE_LENGTH,
    requiredMessage: "Say what doesn't match.",
    isMultiline: true,
  }),
});

const jobActionSchema = z.object({ actionId: idSchema.optional() });

/** The request body of `POST /jobs/:id/<type>`, by action type. */
export const JOB_ACTION_SCHEMAS = {
  confirm: jobActionSchema,
  mismatch: jobActionSchema.extend(mismatchReportSchema.shape),
  start: jobActionSchema,
  complete: jobActionSchema,
  "design-temperature": jobActionSchema.extend({ designTemperature: designTemperatureSchema }),
};

const LIST_MARKER = /^([-*•·]|\d+[.)])\s+/;

const plannedRoomListSchema = z
  .string()
  .transform((text) =>
    normalizeText(text, true)
      .split("\n")
      .map((line) => normalizeText(line).replace(LIST_MARKER, ""))
      .filter(Boolean),
  )
  .superRefine((names, context) => {
    const longName = names.find((name) => !areaNameSchema.safeParse(name).success);
    if (longName) {
      context.addIssue(
        `“${longName.slice(0, 20)}…” is longer than ${MAX_AREA_NAME_LENGTH} characters. Put one room on each line.`,
      );
    }
    if (names.length > LIMITS.plannedRoomsPerJob) context.addIssue(`List at most ${LIMITS.plannedRoomsPerJob} rooms.`);
  });

export const assignmentEditSchema = z.object({
  addressLabel: addressSchema,
  notes: createTextSchema({ maxLength: 2000, isMultiline: true }).default(""),
  plannedRooms: plannedRoomListSchema.default([]),
});

export const newAssignmentSchema = assignmentEditSchema.extend({ auditorId: z.uuid("Choose an auditor.") });

const remoteJobSchema = z.object({
  id: idSchema,
  remoteAssignmentId: idSchema.nullable(),
  addressLabel: z.string(),
  notes: z.string(),
  status: z.enum(JOB_STATUSES),
  mismatchNote: z.string().nullable(),
  plannedRooms: z.array(z.object({ id: idSchema, name: z.string(), areaId: idSchema.nullable(), done: z.boolean() })),
  revision: z.int(),
  updatedAt: timestampSchema,
});

export const jobListResponseSchema = z.object({ jobs: z.array(remoteJobSchema) });

export const jobActionResponseSchema = z.object({ job: remoteJobSchema });
