import {
  BufferGeometry,
  DoubleSide,
  Group,
  InterleavedBuffer,
  InterleavedBufferAttribute,
  LineSegments,
  Mesh,
  Points,
  ShaderMaterial,
  Sphere,
} from "three";
import { sumBy } from "../domain/collections.js";
import { VERTEX_STRIDE } from "./parts.js";
import {
  BADGE_SHADERS,
  FLAT_SHADERS,
  HIGHLIGHT_SHADERS,
  OVERLAY_SHADERS,
  PATCH_SHADERS,
  SOLID_SHADERS,
} from "./shaders.js";

// In draw order. `source` names the entry of Part.vertices that the layer draws.
export const MODEL_LAYERS = {
  solid: { source: "solid", Primitive: Mesh, shaders: SOLID_SHADERS, isOpaque: true },
  footprint: { source: "footprint", Primitive: Mesh, shaders: FLAT_SHADERS, culledOpacity: 1, depthWrite: true },
  overlay: { source: "solid", Primitive: Mesh, shaders: OVERLAY_SHADERS },
  patches: { source: "patches", Primitive: Mesh, shaders: PATCH_SHADERS },
  edges: { source: "edges", Primitive: LineSegments, shaders: FLAT_SHADERS },
  badge: { source: "badge", Primitive: Points, shaders: BADGE_SHADERS, depthBias: 0.35 },
};

const HIGHLIGHT = { shaders: HIGHLIGHT_SHADERS, culledOpacity: 0.5, depthTest: false };
export const SELECTION_LAYERS = {
  fill: { ...HIGHLIGHT, source: "solid", Primitive: Mesh },
  footprint: { ...HIGHLIGHT, source: "footprint", Primitive: Mesh },
  outline: { ...HIGHLIGHT, source: "edges", Primitive: LineSegments },
};

function mergeVertices(arrays) {
  const merged = new Float32Array(sumBy(arrays, (array) => array.length));
  let offset = 0;
  for (const array of arrays) {
    merged.set(array, offset);
    offset += array.length;
  }
  const buffer = new InterleavedBuffer(merged, VERTEX_STRIDE);
  const geometry = new BufferGeometry()
    .setAttribute("position", new InterleavedBufferAttribute(buffer, 3, 0))
    .setAttribute("cutPlane", new InterleavedBufferAttribute(buffer, 4, 3))
    .setAttribute("traits", new InterleavedBufferAttribute(buffer, 2, 7));
  // Layers are ordered by renderOrder; without a sphere, three would compute one from every vertex for sorting.
  geometry.boundingSphere = new Sphere();
  return geometry;
}

function createLayer(definition, sharedUniforms) {
  const {
    Primitive,
    shaders,
    isOpaque = false,
    depthWrite = isOpaque,
    depthTest = true,
    culledOpacity = 0,
    depthBias = 0,
  } = definition;
  const material = new ShaderMaterial({
    ...shaders,
    uniforms: {
      ...sharedUniforms,
      colors: { value: [] },
      culledOpacity: { value: culledOpacity },
      depthBias: { value: depthBias },
    },
    side: DoubleSide,
    transparent: !isOpaque,
    depthWrite,
    depthTest,
  });
  return Object.assign(new Primitive(mergeVertices([]), material), { frustumCulled: false });
}

/** Draws any number of parts in one draw call per layer. Culling and colouring run on the GPU. */
export function createPartLayers(definitions, sharedUniforms) {
  const layers = Object.fromEntries(
    Object.entries(definitions).map(([name, definition]) => [name, createLayer(definition, sharedUniforms)]),
  );
  const group = new Group().add(...Object.values(layers));
  group.children.forEach((layer, index) => (layer.renderOrder = index + 1));

  return {
    group,

    setParts(parts) {
      const geometriesBySource = {};
      for (const [name, { source }] of Object.entries(definitions)) {
        geometriesBySource[source] ??= mergeVertices(parts.map((part) => part.vertices[source]));
        layers[name].geometry.dispose();
        layers[name].geometry = geometriesBySource[source];
      }
    },

    setUniform(layerName, uniformName, value) {
      layers[layerName].material.uniforms[uniformName].value = value;
    },
  };
}
