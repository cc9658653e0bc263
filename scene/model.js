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

function applyLayerView(layers, view, palette, isSingleArea) {
  for (const [layerName, colors] of Object.entries(getLayerColors(view, palette)))
    layers.setUniform(layerName, "colors", colors);
  for (const layerName of ["overlay", "edges"])
    layers.setUniform(layerName, "depthBias", OVERLAY_DEPTH_BIAS_M[view.mesh]);
  // Faint edges show where a single room's culled walls are; across a building they would be clutter.
  layers.setUniform("edges", "culledOpacity", isSingleArea ? 0.22 : 0);
}

function applySelectionView(layers, { isPlan }, palette) {
  for (const [layerName, opacity] of Object.entries({ fill: 0.18, footprint: Number(isPlan), outline: 1 })) {
    const colors = COMPONENT_TYPES.flatMap(() => [...toShaderColor(palette.primary), opacity]);
    layers.setUniform(layerName, "colors", colors);
  }
}

/** Owns the three.js objects of one viewer. Only the focused area has an observed mesh; the others stay completed. */
export function createModel() {
  const uniformNames = ["reviewFilter", "stageColor", "warningColor", "lineColor", "pixelRatio", "focalLength"];
  const uniforms = Object.fromEntries(uniformNames.map((name) => [name, { value: 0 }]));
  const focusedLayers = createPartLayers(MODEL_LAYERS, uniforms);
  const otherLayers = createPartLayers(MODEL_LAYERS, uniforms);
  const selectionLayers = createPartLayers(SELECTION_LAYERS, uniforms);
  selectionLayers.group.renderOrder = 1;
  const root = new Group().add(focusedLayers.group, otherLayers.group, selectionLayers.group);
  let focusedArea;
  let isSingleArea;
  let observedMesh = null;
  let observedCorners = [];

  return {
    root,
    setSelectedPart: (part) => selectionLayers.setParts(part ? [part] : []),
    getObservedCorners: () => observedCorners,

    setAreas(placedAreas, focusedAreaId) {
      focusedArea = placedAreas.find(({ area }) => area.id === focusedAreaId) ?? {
        parts: [],
        placement: new Matrix4(),
      };
      isSingleArea = placedAreas.length === 1;
      focusedLayers.setParts(focusedArea.parts);
      otherLayers.setParts(placedAreas.filter((placed) => placed !== focusedArea).flatMap((placed) => placed.parts));
    },

    /** Replaces the observed mesh. It stays hidden until the next applyView. */
    setObservedChunks(chunks) {
      if (observedMesh) disposeTree(observedMesh.group.removeFromParent());
      observedMesh = chunks && createObservedMesh(chunks, uniforms);
      observedCorners = (chunks ?? []).map(getChunkWorldBox).flatMap(({ min, max }) => [min, max]);
      if (observedMesh) root.add(observedMesh.group);
    },

    applyView(view, palette) {
      uniforms.reviewFilter.value = Number(view.isReviewFilterOn);
      uniforms.stageColor.value = toShaderColor(palette.stage);
      uniforms.warningColor.value = toShaderColor(palette.warning);
      uniforms.lineColor.value = toShaderColor(palette["model-line"]);
      const completedView = { ...view, mesh: "completed" };
      applyLayerView(focusedLayers, observedMesh ? view : completedView, palette, isSingleArea);
      applyLayerView(otherLayers, completedView, palette, isSingleArea);
      applySelectionView(selectionLayers, view, palette);
      observedMesh?.applyView({ ...focusedArea, view, palette });
    },

    prepareFrame({ cameraPosition, focalLength, pixelRatio }) {
      uniforms.focalLength.value = focalLength;
      uniforms.pixelRatio.value = pixelRatio;
      observedMesh?.updateCutaway(cameraPosition);
    },

    disposeModel: () => disposeTree(root),
  };
}
