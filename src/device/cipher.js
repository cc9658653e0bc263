import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
} from "expo-crypto";

const importKey = (key) => AESEncryptionKey.import(key, "hex");

/** @type {import("./interfaces.js").Cipher} */
export const cipher = {
  generateKey: async () => (await AESEncryptionKey.generate()).encoded("hex"),

  sealBytes: async (bytes, key) => (await aesEncryptAsync(bytes, await importKey(key))).combined(),

  unsealBytes: async (bytes, key) => aesDecryptAsync(AESSealedData.fromCombined(bytes), await importKey(key)),

  async computeSha256(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, "0")).join("");
  },
};
