import {
  Box3,
  BufferAttribute,
  BufferGeometry,
  DoubleSide,
  Group,
  LineSegments,
  Mesh,
  ShaderMaterial,
  Sphere,
  Vector3,
} from "three";
import { POSITION_STRIDE } from "../domain/scan/meshChunk.js";
import { getChunkWorldBox } from "../domain/scan/meshSamples.js";
import { SURFACE_SHADERS, WIRE_SHADERS } from "./observedShaders.js";
import { createBoxPacker, packCutaway } from "./observedUniforms.js";
import { toShaderColor } from "./views.js";

const WIRE_DEPTH_BIAS_M = 0.02;

/** Adjacent triangles traverse a shared edge in opposite directions, so keeping one direction lists it once. */
function buildEdgeIndices(indices) {
  const edges = new Uint16Array((indices.length / 3) * 4);
  let count = 0;
  for (let offset = 0, length = indices.length; offset < length; offset += 3) {
    let start = indices[offset + 2];
    for (let corner = offset; corner < offset + 3; corner++) {
      const end = indices[corner];
      if (start < end) {
        edges[count++] = start;
        edges[count++] = end;
      }
      start = end;
    }
  }
  return edges.subarray(0, count);
}

function createChunkObject(Primitive, chunk, position, indices, materialOptions) {
  const geometry = new BufferGeometry().setAttribute("position", position).setIndex(new BufferAttribute(indices, 1));
  geometry.boundingSphere = new Box3(new Vector3(...chunk.min), new Vector3(...chunk.max)).getBoundingSphere(
    new Sphere(),
  );
  const object = new Primitive(geometry, new ShaderMaterial(materialOptions));
  object.matrixAutoUpdate = false;
  object.matrix.fromArray(chunk.transform);
  return object;
}

/** Draws mesh chunks straight from their GLB buffers. Colouring by type and the cutaway run on the GPU. */
export function createObservedMesh(chunks, sharedUniforms) {
  const uniformNames = ["culledWalls", "culledWallCount", "culledPlanes", "culledPlaneCount", "floorY", "baseColor"];
  const uniforms = { ...sharedUniforms, ...Object.fromEntries(uniformNames.map((name) => [name, { value: 0 }])) };
  const surfaces = chunks.map((chunk) =>
    createChunkObject(Mesh, chunk, new BufferAttribute(chunk.positions, POSITION_STRIDE), chunk.indices, {
      ...SURFACE_SHADERS,
      side: DoubleSide,
      uniforms: { ...uniforms, boxes: { value: [] }, boxCount: { value: 0 }, depthBias: { value: 0 } },
    }),
  );
  const wires = new Group();
  const group = new Group().add(...surfaces, wires);
  group.matrixAutoUpdate = false;
  group.visible = false;
  let currentParts = [];

  const createWire = (chunk, index) =>
    createChunkObject(
      LineSegments,
      chunk,
      surfaces[index].geometry.attributes.position,
      buildEdgeIndices(chunk.indices),
      {
        ...WIRE_SHADERS,
        transparent: true,
        depthWrite: false,
        uniforms: { ...uniforms, depthBias: { value: WIRE_DEPTH_BIAS_M } },
      },
    );

  return {
    group,

    applyView({ parts, placement, view, palette }) {
      group.visible = view.mesh === "observed";
      if (!group.visible) return;
      currentParts = parts;
      group.matrix.copy(placement);
      group.matrixWorldNeedsUpdate = true;
      wires.visible = view.appearance === "wireframe";
      if (wires.visible && wires.children.length === 0) wires.add(...chunks.map(createWire));
      uniforms.baseColor.value = wires.visible
        ? [...toShaderColor(palette.stage), 0]
        : [...toShaderColor(palette["model-neutral"]), 1];
      uniforms.floorY.value = parts.find((part) => part.component.detectedType === "floor")?.corners[0].y ?? 0;

      const packBoxes = createBoxPacker(view.appearance === "components" ? parts : [], palette);
      surfaces.forEach(({ material }, index) => {
        const { values, count } = packBoxes(getChunkWorldBox(chunks[index]).clone().applyMatrix4(placement));
        material.uniforms.boxes.value = values;
        material.uniforms.boxCount.value = count;
      });
    },

    updateCutaway(cameraPosition) {
      if (!group.visible) return;
      const { walls, planes } = packCutaway(currentParts, cameraPosition);
      uniforms.culledWalls.value = walls.values;
      uniforms.culledWallCount.value = walls.count;
      uniforms.culledPlanes.value = planes.values;
      uniforms.culledPlaneCount.value = planes.count;
    },
  };
}
