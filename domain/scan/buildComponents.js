import { createComponent } from "../components/types.js";
import { roundTo } from "../numbers.js";
import { isUnderObserved, toPercent } from "./coverage.js";
import { isOpenOutline } from "./outline.js";
import { CONFIDENCE_BY_LEVEL } from "./parseRoom.js";

const WEAK_EVIDENCE_CONFIDENCE = 0.4;
const MIN_PATCH_AREA_M2 = 0.05;
const MAX_PATCH_COUNT = 100;

function describeWeakEvidence({ type, sourceId, evidence, isCurved, walledFraction }) {
  if (walledFraction !== undefined && isOpenOutline(walledFraction)) {
    return `Walls were found along only ${toPercent(walledFraction)}% of this ${type}'s edge`;
  }
  if (evidence && isUnderObserved(evidence))
    return `Only ${toPercent(evidence.observedFraction)}% of this ${type} was seen`;
  if (isCurved) return `This ${type} is curved and was measured as flat`;
  if (type === "floor" && sourceId === null) return "No floor was detected, so it was drawn from the walls";
  return null;
}

function describeDetection({ type, confidence, evidence }) {
  if (confidence === CONFIDENCE_BY_LEVEL.low) return "The scanner was unsure";
  if (confidence === CONFIDENCE_BY_LEVEL.medium) return "The scanner was fairly sure";
  if (!evidence) return "The scanner was sure";
  if (evidence.observedFraction === null) return `Furniture or openings cover this ${type}`;
  return `${toPercent(evidence.observedFraction)}% of this ${type} was seen`;
}

function assessConfidence(element) {
  const weakness = describeWeakEvidence(element);
  if (!weakness) return { confidence: element.confidence, confidenceReason: describeDetection(element) };
  return { confidence: Math.min(element.confidence, WEAK_EVIDENCE_CONFIDENCE), confidenceReason: weakness };
}

function listLargestPatches(evidence) {
  const measurePatch = ([minX, minY, maxX, maxY]) => (maxX - minX) * (maxY - minY);
  return evidence
    .listUnobservedPatches()
    .filter((patch) => measurePatch(patch) >= MIN_PATCH_AREA_M2)
    .sort((first, second) => measurePatch(second) - measurePatch(first))
    .slice(0, MAX_PATCH_COUNT);
}

/** Converts a shell with evidence, as createCoverageMeter returns it, to stored components. */
export function buildComponents({ walls, cutOuts, floors, ceilings, objects }, areaId, createId) {
  const elements = [...walls, ...cutOuts, ...floors, ...ceilings, ...objects];
  const ids = elements.map(() => createId());
  const wallIdsBySource = new Map(walls.map((wall, index) => [wall.sourceId, ids[index]]));
  return elements.map((element, index) => {
    const observedFraction = element.evidence?.observedFraction ?? null;
    return createComponent({
      id: ids[index],
      areaId,
      type: element.type,
      sourceId: element.sourceId,
      parentId: wallIdsBySource.get(element.hostWall?.sourceId) ?? null,
      category: element.category ?? null,
      isPartition: element.isPartition ?? false,
      geometry: element.geometry,
      observedFraction: observedFraction === null ? null : roundTo(observedFraction, 3),
      unobservedPatches: element.evidence ? listLargestPatches(element.evidence) : [],
      ...assessConfidence(element),
    });
  });
}
