import { Matrix4, Quaternion, Vector3 } from "three";
import { toMatrix } from "../geometry/shapes.js";
import { decodeGlb, encodeGlb, GL } from "./glb.js";
import { POSITION_STRIDE } from "./meshChunk.js";

const EXTENSIONS = ["KHR_mesh_quantization"];

function createNode(chunk, meshIndex) {
  const translation = new Vector3();
  const rotation = new Quaternion();
  const scale = new Vector3();
  toMatrix(chunk.transform).decompose(translation, rotation, scale);
  return {
    mesh: meshIndex,
    translation: translation.toArray(),
    rotation: rotation.normalize().toArray(),
    scale: scale.toArray(),
  };
}

/** @param {import("./meshChunk.js").MeshChunk[]} chunks At least one. */
export function encodeObservedGlb(chunks) {
  const componentType = GL.UNSIGNED_SHORT;
  const gltf = {
    extensionsUsed: EXTENSIONS,
    extensionsRequired: EXTENSIONS,
    nodes: chunks.map(createNode),
    materials: [{ pbrMetallicRoughness: { metallicFactor: 0 } }],
    meshes: chunks.map((_, index) => ({
      primitives: [{ attributes: { POSITION: index * 2 }, indices: index * 2 + 1, material: 0 }],
    })),
    accessors: chunks.flatMap(({ positions, indices, min, max }, index) => [
      { bufferView: index * 2, componentType, type: "VEC3", count: positions.length / POSITION_STRIDE, min, max },
      { bufferView: index * 2 + 1, componentType, type: "SCALAR", count: indices.length },
    ]),
  };
  const views = chunks.flatMap(({ positions, indices }) => [
    { array: positions, target: GL.ARRAY_BUFFER, byteStride: POSITION_STRIDE * Uint16Array.BYTES_PER_ELEMENT },
    { array: indices, target: GL.ELEMENT_ARRAY_BUFFER },
  ]);
  return encodeGlb(gltf, views);
}

/**
 * Reads a file written by encodeObservedGlb. The chunks are views on `bytes`. Throws if the file is malformed.
 * @returns {import("./meshChunk.js").MeshChunk[]}
 */
export function decodeObservedGlb(bytes) {
  const { gltf, binary } = decodeGlb(bytes);
  const readAccessor = ({ bufferView, componentType }) => {
    if (componentType !== GL.UNSIGNED_SHORT) throw new Error(`Unsupported accessor componentType ${componentType}`);
    const { byteOffset, byteLength } = gltf.bufferViews[bufferView];
    return new Uint16Array(binary.buffer, binary.byteOffset + byteOffset, byteLength / Uint16Array.BYTES_PER_ELEMENT);
  };
  return gltf.nodes.map(({ mesh, translation, rotation, scale }) => {
    const [primitive] = gltf.meshes[mesh].primitives;
    const positionAccessor = gltf.accessors[primitive.attributes.POSITION];
    return {
      transform: new Matrix4()
        .compose(new Vector3(...translation), new Quaternion(...rotation), new Vector3(...scale))
        .toArray(),
      positions: readAccessor(positionAccessor),
      indices: readAccessor(gltf.accessors[primitive.indices]),
      min: positionAccessor.min,
      max: positionAccessor.max,
    };
  });
}
