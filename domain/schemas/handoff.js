import { z } from "zod";
import { createFileKey, FILE_KINDS, parseFileKey, REQUIRED_FILE_KINDS } from "../handoff/fileKeys.js";
import { LIMITS } from "../limits.js";
import { WARNING_CODES } from "../report/warnings.js";
import { formatBytes } from "../text.js";
import { assetSchema } from "./assets.js";
import { exportedComponentSchema } from "./components.js";
import { createRangeSchema, hasUniqueValues, idSchema, timestampSchema } from "./fields.js";
import { addressSchema, areaNameSchema, designTemperatureSchema, levelSchema } from "./jobs.js";

export const HANDOFF_SCHEMA_VERSION = 1;

export const fileKeySchema = z
  .string()
  .regex(new RegExp(`^[0-9a-f-]{36}\\.(${Object.keys(FILE_KINDS).join("|")})$`), { abort: true });

const manifestFileSchema = z
  .object({ key: fileKeySchema, bytes: z.int().positive(), sha256: z.string().regex(/^[0-9a-f]{64}$/) })
  .superRefine(({ key, bytes }, context) => {
    const { label, maxBytes } = FILE_KINDS[parseFileKey(key).kind];
    if (bytes > maxBytes) context.addIssue(`The limit for the ${label} file is ${formatBytes(maxBytes)}.`);
  });

const manifestAreaSchema = z.object({
  id: idSchema,
  name: areaNameSchema,
  level: levelSchema,
  plannedRoomId: idSchema.nullable(),
  frameId: idSchema,
  coveragePct: createRangeSchema({ min: 0, max: 100 }, { isInteger: true }),
  createdAt: timestampSchema,
});

function checkFileList({ areas, files }, context) {
  const keys = files.map((file) => file.key);
  if (!hasUniqueValues(areas.map((area) => area.id))) context.addIssue("An area id is listed twice.");
  if (!hasUniqueValues(keys)) context.addIssue("A file key is listed twice.");
  const listedKeys = new Set(keys);
  const requiredKeys = new Set(
    areas.flatMap((area) => REQUIRED_FILE_KINDS.map((kind) => createFileKey(area.id, kind))),
  );
  const absentKey = [...requiredKeys].find((key) => !listedKeys.has(key));
  if (absentKey) context.addIssue(`The required file ${absentKey} is not listed.`);
  const orphanKey = keys.find((key) => parseFileKey(key).kind !== "photo" && !requiredKeys.has(key));
  if (orphanKey) context.addIssue(`The file ${orphanKey} belongs to no listed area.`);
}

export const manifestSchema = z
  .object({
    id: idSchema,
    schemaVersion: z.literal(
      HANDOFF_SCHEMA_VERSION,
      `This server reads handoff format ${HANDOFF_SCHEMA_VERSION} only.`,
    ),
    job: z.object({
      id: idSchema,
      remoteAssignmentId: idSchema.nullable(),
      addressLabel: addressSchema,
      designTemperature: designTemperatureSchema.nullable(),
    }),
    areas: z
      .array(manifestAreaSchema)
      .min(1)
      .max(LIMITS.areasPerHandoff, `The limit is ${LIMITS.areasPerHandoff} areas in one handoff.`),
    files: z.array(manifestFileSchema),
  })
  .superRefine(checkFileList);

const areaDocumentSchema = z.object({ schemaVersion: z.literal(HANDOFF_SCHEMA_VERSION), areaId: idSchema });

const createItemListSchema = (itemSchema, maxCount, label) =>
  z
    .array(itemSchema)
    .max(maxCount, `The limit is ${maxCount} ${label} in one area.`)
    .refine((items) => hasUniqueValues(items.map((item) => item.id)), "An id is listed twice.");

const warningSchema = z.object({
  id: z.string().max(100),
  areaId: idSchema,
  code: z.enum(WARNING_CODES),
  message: z.string().max(500),
  componentId: idSchema.optional(),
  assetId: idSchema.optional(),
});

export const componentsDocumentSchema = areaDocumentSchema.extend({
  components: createItemListSchema(exportedComponentSchema, LIMITS.componentsPerArea, "components"),
  warnings: z.array(warningSchema),
});

export const assetsDocumentSchema = areaDocumentSchema.extend({
  assets: createItemListSchema(assetSchema, LIMITS.assetsPerArea, "assets"),
});

/** Response schemas that require the server to echo `handoffId`, which a captive portal cannot do. */
export function createHandoffResponseSchemas(handoffId) {
  const echoSchema = z.object({ id: z.literal(handoffId) });
  return {
    open: echoSchema.extend({ state: z.enum(["open", "committed"]), receivedKeys: z.array(z.string()) }),
    file: echoSchema,
    receipt: echoSchema.extend({
      state: z.literal("committed"),
      committedAt: timestampSchema,
      areaIds: z.array(idSchema),
      fileCount: z.int(),
      totalBytes: z.int(),
      receivedAfterCancellation: z.boolean(),
    }),
  };
}
