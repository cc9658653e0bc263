import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";

/** @type {import("../../src/device/interfaces.js").Cipher} The same layout as expo-crypto: IV, ciphertext, tag. */
export const nodeCipher = {
  generateKey: async () => randomBytes(32).toString("hex"),

  async sealBytes(bytes, key) {
    const iv = randomBytes(12);
    const cipher = createCipheriv("aes-256-gcm", Buffer.from(key, "hex"), iv);
    return Buffer.concat([iv, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
  },

  async unsealBytes(bytes, key) {
    const decipher = createDecipheriv("aes-256-gcm", Buffer.from(key, "hex"), bytes.subarray(0, 12));
    decipher.setAuthTag(bytes.subarray(-16));
    return new Uint8Array(Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]));
  },

  computeSha256: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
};
