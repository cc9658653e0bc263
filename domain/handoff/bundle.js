import { resolveComponents } from "../components/measure.js";
import { RuleError } from "../errors.js";
import { hasReadablePhoto, listWarnings } from "../report/warnings.js";
import { HANDOFF_SCHEMA_VERSION, manifestSchema } from "../schemas/handoff.js";
import { encodeJson } from "../text.js";
import { createFileKey } from "./fileKeys.js";

/** Returns the stored components with the derived fields that a reader of the JSON needs. */
export function exportComponents(components) {
  return resolveComponents(components).map(({ name, widthM, heightM, grossAreaM2, areaM2, needsReview }, index) => ({
    name,
    widthM,
    heightM,
    grossAreaM2,
    areaM2,
    needsReview,
    ...components[index],
  }));
}

const createComponentsDocument = (area) => ({
  schemaVersion: HANDOFF_SCHEMA_VERSION,
  areaId: area.id,
  components: exportComponents(area.components),
  warnings: listWarnings(area),
});

const createAssetsDocument = (area) => ({
  schemaVersion: HANDOFF_SCHEMA_VERSION,
  areaId: area.id,
  assets: area.assets.map((asset) => ({
    ...asset,
    ratingPhotoPath: hasReadablePhoto(area, asset) ? createFileKey(asset.id, "photo") : null,
  })),
});

/**
 * Lists an area's handoff files. Each has either the `path` of an existing sealed file or new `content`.
 * @returns {{ key: string, path?: string, content?: Uint8Array }[]}
 */
export const listAreaFiles = (area) => [
  { key: createFileKey(area.id, "mesh"), path: area.meshObservedPath },
  { key: createFileKey(area.id, "components"), content: encodeJson(createComponentsDocument(area)) },
  { key: createFileKey(area.id, "assets"), content: encodeJson(createAssetsDocument(area)) },
  ...area.assets
    .filter((asset) => hasReadablePhoto(area, asset))
    .map((asset) => ({ key: createFileKey(asset.id, "photo"), path: asset.ratingPhotoPath })),
];

/** Builds the body of `POST /handoffs`. The schema strips every field that the server does not take. */
export function createManifest({ id, job, areas, files }) {
  const result = manifestSchema.safeParse({ id, schemaVersion: HANDOFF_SCHEMA_VERSION, job, areas, files });
  if (!result.success) throw new RuleError(result.error.issues[0].message, { cause: result.error });
  return result.data;
}
