import { LIMITS } from "../limits.js";

export const FILE_KINDS = {
  mesh: { label: "3D mesh", maxBytes: LIMITS.meshBytes },
  components: { label: "components", maxBytes: LIMITS.areaJsonBytes },
  assets: { label: "appliances", maxBytes: LIMITS.areaJsonBytes },
  photo: { label: "rating-plate photo", maxBytes: LIMITS.photoBytes },
};

export const REQUIRED_FILE_KINDS = ["mesh", "components", "assets"];

/** A sealed file is AES-256-GCM: the IV, the ciphertext, then the tag. */
export const SEAL_IV_BYTES = 12;
export const SEAL_TAG_BYTES = 16;

/** `ownerId` is an area id, or an asset id for a photo. */
export const createFileKey = (ownerId, kind) => `${ownerId}.${kind}`;

export function parseFileKey(key) {
  const [ownerId, kind] = key.split(".");
  return { ownerId, kind };
}
