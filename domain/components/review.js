import { listAreaComponents, resolveComponents, REVIEW_CONFIDENCE } from "./measure.js";

const HIGH_CONFIDENCE = 0.75;

export const isToCheck = (component) => component.needsReview && !component.confirmed && !component.isExcluded;

export const countToCheck = (areas) => listAreaComponents(areas).filter(isToCheck).length;

/** @returns {"excluded" | "confirmed" | "toCheck" | "detected"} */
export function getReviewState(component) {
  if (component.isExcluded) return "excluded";
  if (component.confirmed) return "confirmed";
  return component.needsReview ? "toCheck" : "detected";
}

export function describeReviewState(component) {
  const { type, detectedType } = component;
  return {
    excluded: "Left out",
    confirmed: type === detectedType ? "Confirmed" : `Checked: was ${detectedType}, now ${type}`,
    toCheck: "To check",
    detected: component.isAdded ? "Added" : "Detected",
  }[getReviewState(component)];
}

export function describeConfidence({ confidence }) {
  if (confidence < REVIEW_CONFIDENCE) return "Low confidence";
  return confidence < HIGH_CONFIDENCE ? "Medium confidence" : "High confidence";
}

/** Lists the components that hold something the auditor entered, which a rescan would replace. */
export const listEditedComponents = (area) =>
  resolveComponents(area.components).filter(
    ({ confirmed, isExcluded, isAdded, attributes }) =>
      confirmed || isExcluded || isAdded || Object.keys(attributes).length > 0,
  );

/** The components that "Save and next" visits: every surface, and the objects that need review. */
const listReviewQueue = (areas) =>
  listAreaComponents(areas).filter((component) => component.type !== "object" || component.needsReview);

export function getReviewProgress(areas) {
  const queue = listReviewQueue(areas);
  return { checkedCount: queue.filter((component) => component.confirmed).length, totalCount: queue.length };
}

/** Returns the next unconfirmed component after `currentId`, wrapping around. Those that need review come first. */
export function findNextToCheck(areas, currentId) {
  const queue = listReviewQueue(areas);
  const startIndex = queue.findIndex((component) => component.id === currentId) + 1;
  const pending = [...queue.slice(startIndex), ...queue.slice(0, startIndex)].filter(
    (component) => !component.confirmed && component.id !== currentId,
  );
  return pending.find(isToCheck) ?? pending[0];
}

/** @returns {"typed" | "calculated" | "scanned"} The origin of `widthM`, `heightM` or `areaM2`. */
export function getMeasurementSource({ typed }, key) {
  if (typed[key] !== undefined) return "typed";
  return key === "areaM2" && Object.keys(typed).length > 0 ? "calculated" : "scanned";
}
