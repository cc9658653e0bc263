import { PLYLoader } from "three/examples/jsm/loaders/PLYLoader.js";
import { RuleError } from "../../domain/errors.js";

function loadGeometry(bytes) {
  try {
    return new PLYLoader().parse(new Uint8Array(bytes).buffer);
  } catch (error) {
    throw new RuleError("This is not a PLY mesh: it is truncated or malformed.", { cause: error });
  }
}

/** @returns {import("./simulateMesh.js").Mesh} */
export function parsePly(bytes) {
  const { index, attributes } = loadGeometry(bytes);
  if (!index || !attributes.position) throw new RuleError("This is not a PLY mesh: it has no faces.");
  if (index.array.some((vertexIndex) => vertexIndex >= attributes.position.count)) {
    throw new RuleError("This is not a PLY mesh: a face refers to a vertex that does not exist.");
  }
  return { vertices: new Float32Array(attributes.position.array), indices: new Uint32Array(index.array) };
}
