import { Group, Matrix4 } from "three";
import { COMPONENT_TYPES } from "../domain/components/types.js";
import { getChunkWorldBox } from "../domain/scan/meshSamples.js";
import { createObservedMesh } from "./observedMesh.js";
import { createPartLayers, MODEL_LAYERS, SELECTION_LAYERS } from "./partLayers.js";
import { getLayerColors, toShaderColor } from "./views.js";

// Overlays are moved towards the camera, far enough to clear the surface noise of the mesh beneath them.
const OVERLAY_DEPTH_BIAS_M = { observed: 0.12, completed: 0.015 };

function disposeTree(root) {
  root.traverse(({ geometry, material }) => {
    geometry?.dispose();
    material?.dispose();
  });
}

/** Owns the three.js objects of one viewer. */
export function createModel() {
  const uniformNames = ["reviewFilter", "stageColor", "warningColor", "lineColor", "pixelRatio", "focalLength"];
  const uniforms = Object.fromEntries(uniformNames.map((name) => [name, { value: 0 }]));
  const layers = createPartLayers(MODEL_LAYERS, uniforms);
  const selection = createPartLayers(SELECTION_LAYERS, uniforms);
  selection.group.renderOrder = 1;
  const root = new Group().add(layers.group, selection.group);
  let observedMesh = null;
  let observedCorners = [];

  function applySelectionColors({ isPlan }, palette) {
    for (const [layerName, opacity] of Object.entries({ fill: 0.22, footprint: Number(isPlan), outline: 1 })) {
      selection.setUniform(
        layerName,
        "colors",
        COMPONENT_TYPES.flatMap(() => [...toShaderColor(palette.primary), opacity]),
      );
    }
  }

  return {
    root,
    setParts: layers.setParts,
    setSelectedPart: (part) => selection.setParts(part ? [part] : []),
    getObservedCorners: () => observedCorners,

    /** Replaces the observed mesh. It stays hidden until the next applyView. */
    setObservedChunks(chunks) {
      if (observedMesh) disposeTree(observedMesh.group.removeFromParent());
      observedMesh = chunks && createObservedMesh(chunks, uniforms);
      observedCorners = (chunks ?? []).map(getChunkWorldBox).flatMap(({ min, max }) => [min, max]);
      if (observedMesh) root.add(Object.assign(observedMesh.group, { visible: false }));
    },

    applyView({ placedAreas, view, palette }) {
      uniforms.reviewFilter.value = Number(view.isReviewFilterOn);
      uniforms.stageColor.value = toShaderColor(palette.stage);
      uniforms.warningColor.value = toShaderColor(palette.warning);
      uniforms.lineColor.value = toShaderColor(palette["model-line"]);
      for (const [layerName, colors] of Object.entries(getLayerColors(view, palette)))
        layers.setUniform(layerName, "colors", colors);
      for (const layerName of ["overlay", "edges"])
        layers.setUniform(layerName, "depthBias", OVERLAY_DEPTH_BIAS_M[view.mesh]);
      // Faint edges show where a single room's culled walls are; across a building they would be clutter.
      layers.setUniform("edges", "culledOpacity", placedAreas.length === 1 ? 0.22 : 0);
      applySelectionColors(view, palette);
      const { parts = [], placement = new Matrix4() } = placedAreas[0] ?? {};
      observedMesh?.applyView({ parts, placement, view, palette });
    },

    prepareFrame({ cameraPosition, focalLength, pixelRatio }) {
      uniforms.focalLength.value = focalLength;
      uniforms.pixelRatio.value = pixelRatio;
      observedMesh?.updateCutaway(cameraPosition);
    },

    disposeModel: () => disposeTree(root),
  };
}
