import { Box3 } from "three";
import { listActiveComponents } from "../components/measure.js";
import { COMPONENT_TYPES } from "../components/types.js";
import { toMatrix, transformPoints } from "../geometry/shapes.js";
import { buildSolid } from "../geometry/solids.js";
import { encodeGlb, GL } from "./glb.js";

function buildWorldPositions({ shape, cutOutRings }) {
  const { triangles } = buildSolid(shape.faces, cutOutRings, -shape.depthM / 2, shape.depthM / 2);
  return new Float32Array(transformPoints(triangles, toMatrix(shape.transform)).flat());
}

/** Exports the completed model with one named node per component. Returns null when there is nothing to draw. */
export function encodeCompletedGlb(components) {
  const meshes = listActiveComponents(components)
    .map((component) => ({ component, positions: buildWorldPositions(component) }))
    .filter(({ positions }) => positions.length > 0);
  if (meshes.length === 0) return null;
  const opacityByType = { window: 0.4, opening: 0.1 };
  const gltf = {
    nodes: meshes.map(({ component: { id, name, type } }, index) => ({ name, mesh: index, extras: { id, type } })),
    materials: COMPONENT_TYPES.map((type) => ({
      name: type,
      doubleSided: true,
      alphaMode: type in opacityByType ? "BLEND" : "OPAQUE",
      pbrMetallicRoughness: { metallicFactor: 0, baseColorFactor: [0.8, 0.8, 0.8, opacityByType[type] ?? 1] },
    })),
    meshes: meshes.map(({ component }, index) => ({
      primitives: [{ attributes: { POSITION: index }, material: COMPONENT_TYPES.indexOf(component.type) }],
    })),
    accessors: meshes.map(({ positions }, index) => {
      const { min, max } = new Box3().setFromArray(positions);
      const count = positions.length / 3;
      return {
        bufferView: index,
        componentType: GL.FLOAT,
        type: "VEC3",
        count,
        min: min.toArray(),
        max: max.toArray(),
      };
    }),
  };
  const views = meshes.map(({ positions }) => ({ array: positions, target: GL.ARRAY_BUFFER }));
  return encodeGlb(gltf, views);
}
