import { createDecipheriv, createHash } from "node:crypto";
import { SEAL_IV_BYTES, SEAL_TAG_BYTES } from "../../domain/handoff/fileKeys.js";
import { ApiError } from "../errors.js";

const createSizeError = (expectedBytes) =>
  new ApiError("file_mismatch", `The file is not the ${expectedBytes} bytes that the manifest lists.`);

/** Decrypts an AES-256-GCM stream. The known plaintext length locates the tag without buffering. */
async function* unsealChunks(chunks, keyHex, plainByteCount) {
  const tagOffset = SEAL_IV_BYTES + plainByteCount;
  const ivParts = [];
  const tagParts = [];
  let decipher;
  let offset = 0;
  for await (const chunk of chunks) {
    const ivEnd = Math.max(0, SEAL_IV_BYTES - offset);
    const tagStart = Math.max(0, tagOffset - offset);
    offset += chunk.length;
    if (offset > tagOffset + SEAL_TAG_BYTES) throw createSizeError(plainByteCount);
    if (ivEnd > 0) ivParts.push(chunk.subarray(0, ivEnd));
    if (tagStart < chunk.length) tagParts.push(chunk.subarray(tagStart));
    if (offset <= SEAL_IV_BYTES) continue;
    decipher ??= createDecipheriv("aes-256-gcm", Buffer.from(keyHex, "hex"), Buffer.concat(ivParts));
    yield decipher.update(chunk.subarray(ivEnd, tagStart));
  }
  if (offset < tagOffset + SEAL_TAG_BYTES) throw createSizeError(plainByteCount);
  try {
    decipher.setAuthTag(Buffer.concat(tagParts)).final();
  } catch {
    throw new ApiError("file_mismatch", "The file is damaged, or its Seal-Key is wrong.");
  }
}

async function* verifyChunks(chunks, expected) {
  const hash = createHash("sha256");
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > expected.bytes) throw createSizeError(expected.bytes);
    hash.update(chunk);
    yield chunk;
  }
  if (byteCount < expected.bytes) throw createSizeError(expected.bytes);
  if (hash.digest("hex") !== expected.sha256) throw new ApiError("file_mismatch");
}

/** Returns an upload's plaintext chunks. Iteration throws unless they match the manifest entry `expected`. */
export function readUpload(req, expected) {
  const keyHex = req.get("Seal-Key");
  const isSealed = keyHex !== undefined;
  if (isSealed && !/^[0-9a-f]{64}$/i.test(keyHex))
    throw new ApiError("file_mismatch", "Seal-Key must be 64 hexadecimal digits.");
  const bodyBytes = expected.bytes + (isSealed ? SEAL_IV_BYTES + SEAL_TAG_BYTES : 0);
  if (Number(req.get("Content-Length") ?? bodyBytes) !== bodyBytes) throw createSizeError(expected.bytes);
  // The socket must stay open after a mismatch, so that the 409 can be sent.
  const body = req.iterator({ destroyOnReturn: false });
  return verifyChunks(isSealed ? unsealChunks(body, keyHex, expected.bytes) : body, expected);
}
