import { Color, LinearSRGBColorSpace } from "three";
import { COMPONENT_TYPES, isCutOutType } from "../domain/components/types.js";

/**
 * @typedef {object} View
 * @property {"components" | "hybrid" | "wireframe"} appearance
 * @property {"observed" | "completed"} mesh
 * @property {boolean} isPlan
 * @property {boolean} isReviewFilterOn Fades every component that is not still to check.
 */

/** @type {View} */
export const DEFAULT_VIEW = { appearance: "components", mesh: "completed", isPlan: false, isReviewFilterOn: false };

export const APPEARANCE_OPTIONS = [
  { value: "components", label: "Components" },
  { value: "hybrid", label: "Hybrid" },
  { value: "wireframe", label: "Wireframe" },
];
export const MESH_OPTIONS = [
  { value: "observed", label: "Observed" },
  { value: "completed", label: "Completed" },
];
export const PROJECTION_OPTIONS = [
  { value: false, label: "3D" },
  { value: true, label: "Plan" },
];

export const MESH_UNAVAILABLE_NOTICE = "The scanned mesh is missing or damaged. The components are shown without it.";

export const describeObservedArea = (area) =>
  `Observed mesh of “${area.name}”. Select a part of another area to see its mesh.`;

// The shaders write sRGB values directly, so the token is read without conversion.
export const toShaderColor = (cssColor) => new Color().setStyle(cssColor, LinearSRGBColorSpace).toArray();

/** In the plan view, walls and cut-outs are replaced by their footprints. */
export const isSolidInPlan = (type) => type === "floor" || type === "object";

const PANE_OPACITY = { window: 0.72, opening: 0.2 };

function getOverlayOpacity({ appearance }, type) {
  if (appearance === "hybrid") return isCutOutType(type) ? 0.4 : 0.26;
  return appearance === "components" ? (PANE_OPACITY[type] ?? 0) : 0;
}

function getEdgeStyle({ appearance, mesh }, type) {
  if (appearance === "hybrid") return [type === "wall" || type === "floor" ? "model-line" : type, 1];
  if (isCutOutType(type)) return [type, 1];
  if (mesh === "observed") return [type, 0];
  return appearance === "wireframe" ? ["ink-soft", type === "object" ? 0.3 : 0.55] : ["model-line", 0.35];
}

/** Returns each layer's RGBA per component type, as a flat array. An opacity of 0 hides the type in that layer. */
export function getLayerColors(view, palette) {
  const isFilled = view.mesh === "completed" && view.appearance !== "wireframe";
  const buildTable = (getStyle, isShownInPlan = isSolidInPlan) =>
    COMPONENT_TYPES.flatMap((type) => {
      const [token, opacity] = getStyle(type);
      return [...toShaderColor(palette[token]), view.isPlan && !isShownInPlan(type) ? 0 : opacity];
    });
  return {
    solid: buildTable((type) => [
      view.appearance === "hybrid" ? "model-neutral" : type,
      Number(isFilled && !(type in PANE_OPACITY)),
    ]),
    overlay: buildTable((type) => [type, getOverlayOpacity(view, type)]),
    edges: buildTable((type) => getEdgeStyle(view, type)),
    footprint: buildTable(
      (type) => [isCutOutType(type) ? type : "model-line", 1],
      () => true,
    ),
    patches: buildTable(() => ["model-line", view.mesh === "completed" ? 0.7 : 0]),
    badge: buildTable(() => ["success", 1]),
  };
}
