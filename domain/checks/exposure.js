import { isHorizontalType } from "../components/types.js";

/** True when the component separates heated space from outdoor air, ground or unheated space. */
export function isExposed({ type, side, attributes }) {
  if (isHorizontalType(type)) return (attributes.adjacentSpace ?? "heated") !== "heated";
  return type !== "object" && side === "exterior";
}

/** True when the answer that decides exposure is missing. */
export function isUnclassified({ type, side, attributes }) {
  if (isHorizontalType(type)) return attributes.adjacentSpace === undefined;
  return type !== "object" && type !== "opening" && side === null;
}
