import { COMPONENT_TYPES, TYPE_LABELS } from "../domain/components/types.js";

/** Lists the legend for the current view. An entry without `color` is the dotted pattern of unscanned patches. */
export function listLegendEntries({ parts, palette }, view) {
  const presentTypes = new Set(parts.map((part) => part.component.type));
  const typeEntries = COMPONENT_TYPES.filter((type) => view.appearance === "components" && presentTypes.has(type)).map(
    (type) => ({
      label: TYPE_LABELS[type],
      color: palette[type],
    }),
  );
  const hasPatches = view.mesh === "completed" && parts.some((part) => part.vertices.patches.length > 0);
  return hasPatches ? [...typeEntries, { label: "Not seen" }] : typeEntries;
}
