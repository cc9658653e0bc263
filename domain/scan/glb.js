import { decodeJson, encodeJson } from "../text.js";

const GLB_MAGIC = 0x46546c67;
const GLB_VERSION = 2;
const JSON_CHUNK_TYPE = 0x4e4f534a;
const BINARY_CHUNK_TYPE = 0x004e4942;
const CHUNK_HEADER_BYTES = 8;
const ASCII_SPACE = 0x20;

export const GLB_HEADER_BYTES = 12;
export const GL = { UNSIGNED_SHORT: 5123, FLOAT: 5126, ARRAY_BUFFER: 34962, ELEMENT_ARRAY_BUFFER: 34963 };

const JSON_OFFSET = GLB_HEADER_BYTES + CHUNK_HEADER_BYTES;
const alignToWord = (byteCount) => Math.ceil(byteCount / 4) * 4;
const toDataView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/**
 * Writes a GLB container with one scene. Arrays are block-copied; three's GLTFExporter copies value by value and
 * depends on Blob, which cannot hold bytes in React Native.
 * @param {object} gltf The nodes, meshes, accessors and materials.
 * @param {{ array: ArrayBufferView, target: number, byteStride?: number }[]} views One per bufferView index.
 */
export function encodeGlb(gltf, views) {
  let binaryLength = 0;
  const bufferViews = views.map(({ array, ...view }) => {
    const byteOffset = binaryLength;
    binaryLength += alignToWord(array.byteLength);
    return { buffer: 0, byteOffset, byteLength: array.byteLength, ...view };
  });
  const json = encodeJson({
    asset: { version: "2.0", generator: "Sillmark" },
    scene: 0,
    scenes: [{ nodes: gltf.nodes.map((_, index) => index) }],
    ...gltf,
    bufferViews,
    buffers: [{ byteLength: binaryLength }],
  });
  const jsonLength = alignToWord(json.length);
  const binaryOffset = JSON_OFFSET + jsonLength + CHUNK_HEADER_BYTES;
  const bytes = new Uint8Array(binaryOffset + binaryLength);
  const writeWords = (byteOffset, words) =>
    words.forEach((word, index) => toDataView(bytes).setUint32(byteOffset + index * 4, word, true));

  writeWords(0, [GLB_MAGIC, GLB_VERSION, bytes.length, jsonLength, JSON_CHUNK_TYPE]);
  bytes.fill(ASCII_SPACE, JSON_OFFSET, JSON_OFFSET + jsonLength).set(json, JSON_OFFSET);
  writeWords(JSON_OFFSET + jsonLength, [binaryLength, BINARY_CHUNK_TYPE]);
  views.forEach(({ array }, index) => {
    const source = new Uint8Array(array.buffer, array.byteOffset, array.byteLength);
    bytes.set(source, binaryOffset + bufferViews[index].byteOffset);
  });
  return bytes;
}

export function isGlbHeader(bytes, fileByteCount) {
  if (bytes.length < GLB_HEADER_BYTES) return false;
  const view = toDataView(bytes);
  return [GLB_MAGIC, GLB_VERSION, fileByteCount].every((word, index) => view.getUint32(index * 4, true) === word);
}

/** Returns the glTF document and a view of the binary chunk, without copying. */
export function decodeGlb(bytes) {
  if (!isGlbHeader(bytes, bytes.length)) throw new Error(`Invalid GLB header in a buffer of ${bytes.length} bytes`);
  const jsonEnd = JSON_OFFSET + toDataView(bytes).getUint32(GLB_HEADER_BYTES, true);
  return {
    gltf: decodeJson(bytes.subarray(JSON_OFFSET, jsonEnd)),
    binary: bytes.subarray(jsonEnd + CHUNK_HEADER_BYTES),
  };
}
