import { createFileKey } from "../../domain/handoff/fileKeys.js";
import { GLB_HEADER_BYTES, isGlbHeader } from "../../domain/scan/glb.js";
import { assetsDocumentSchema, componentsDocumentSchema } from "../../domain/schemas/handoff.js";
import { decodeJson } from "../../domain/text.js";
import { ApiError, describeZodError } from "../errors.js";

const createAreaError = (area, detail) => new ApiError("invalid", `Area “${area.name}” can't be accepted. ${detail}`);

function parseDocument(bytes, schema, area, listName) {
  let json;
  try {
    json = decodeJson(bytes);
  } catch {
    throw createAreaError(area, `${listName}: Not valid JSON.`);
  }
  const { data, error } = schema.safeParse(json);
  if (error) throw createAreaError(area, describeZodError(error));
  if ([data, ...data[listName]].some(({ areaId }) => areaId !== area.id)) {
    throw createAreaError(area, `${listName}.areaId: Expected ${area.id}.`);
  }
  return data;
}

/** Returns a function that reads and validates one area's files. It throws 422 naming the area and the field. */
export function createAreaContentReader(media, manifest) {
  const filesByKey = new Map(manifest.files.map((file) => [file.key, file]));

  return async function readAreaContent(area) {
    const readDocument = async (kind, schema) =>
      parseDocument(await media.readFile(manifest.id, createFileKey(area.id, kind)), schema, area, kind);
    const { components, warnings } = await readDocument("components", componentsDocumentSchema);
    const { assets } = await readDocument("assets", assetsDocumentSchema);

    const mesh = filesByKey.get(createFileKey(area.id, "mesh"));
    if (!isGlbHeader(await media.readFileStart(manifest.id, mesh.key, GLB_HEADER_BYTES), mesh.bytes)) {
      throw createAreaError(area, "mesh: Not a GLB file.");
    }
    const unlistedPhotoIndex = assets.findIndex(
      ({ id, ratingPhotoPath }) =>
        ratingPhotoPath !== null &&
        !(ratingPhotoPath === createFileKey(id, "photo") && filesByKey.has(ratingPhotoPath)),
    );
    if (unlistedPhotoIndex >= 0)
      throw createAreaError(area, `assets.${unlistedPhotoIndex}.ratingPhotoPath: Not in the manifest.`);
    return { components, assets, warnings };
  };
}
