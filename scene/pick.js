import { Vector3 } from "three";
import { findMaxBy } from "../domain/collections.js";
import { isPartCulled } from "./cutaway.js";
import { VERTEX_STRIDE } from "./parts.js";
import { isSolidInPlan } from "./views.js";

const MIN_TARGET_PX = 44;
// Furniture comes in clusters; a full finger's tolerance would cover the wall or floor between the pieces.
const MIN_OBJECT_TARGET_PX = 24;
const MAX_TOLERANCE_PX = 16;
// A cut-out lies in its wall's plane, so a cut-out hit this close behind a wall hit takes precedence.
const CUT_OUT_PRIORITY_M = 0.2;

const readVertex = (vector, vertices, index) => vector.fromArray(vertices, index * VERTEX_STRIDE);

function listTargets(parts, ray, { focalLength }, cameraPosition, isPlan) {
  const targets = [];
  for (const part of parts) {
    const { center, radius } = part.boundingSphere;
    const metresPerPixel = center.distanceTo(cameraPosition) / focalLength;
    if (ray.distanceToPoint(center) > radius + MAX_TOLERANCE_PX * metresPerPixel) continue;
    if (isPlan && !isSolidInPlan(part.component.type)) {
      targets.push({ part, metresPerPixel, triangles: part.vertices.footprint, thicknessM: 0 });
    } else if (!isPartCulled(part, cameraPosition)) {
      const thicknessM = Math.min(part.component.widthM, part.component.heightM);
      targets.push({ part, metresPerPixel, triangles: part.vertices.solid, thicknessM });
    }
  }
  return targets;
}

function measureHitDistance(ray, triangles) {
  const [first, second, third, hit] = [new Vector3(), new Vector3(), new Vector3(), new Vector3()];
  let nearest = Infinity;
  for (let index = 0, count = triangles.length / VERTEX_STRIDE; index < count; index += 3) {
    readVertex(first, triangles, index);
    readVertex(second, triangles, index + 1);
    readVertex(third, triangles, index + 2);
    if (ray.intersectTriangle(first, second, third, false, hit))
      nearest = Math.min(nearest, hit.distanceTo(ray.origin));
  }
  return nearest;
}

function castRay(ray, targets) {
  const hits = targets
    .map((target) => ({ target, distance: measureHitDistance(ray, target.triangles) }))
    .filter(({ distance }) => distance < Infinity)
    .sort((first, second) => first.distance - second.distance);
  const [nearest] = hits;
  if (nearest?.target.part.component.type !== "wall") return nearest;
  return (
    hits.find(
      ({ target, distance }) => target.part.component.hostWall && distance - nearest.distance < CUT_OUT_PRIORITY_M,
    ) ?? nearest
  );
}

function getTolerancePx({ part, thicknessM, metresPerPixel }) {
  const targetPx = part.component.type === "object" ? MIN_OBJECT_TARGET_PX : MIN_TARGET_PX;
  return Math.min(MAX_TOLERANCE_PX, (targetPx - thicknessM / metresPerPixel) / 2);
}

/** Finds the point of the target that is nearest to the ray, moved slightly inside its triangle. */
function findNearestPoint(ray, target) {
  const { triangles, metresPerPixel } = target;
  const [start, end, candidate, point] = [new Vector3(), new Vector3(), new Vector3(), new Vector3()];
  let nearestSquared = Infinity;
  for (let index = 0, count = triangles.length / VERTEX_STRIDE; index < count; index++) {
    const triangleStart = index - (index % 3);
    readVertex(start, triangles, index);
    readVertex(end, triangles, triangleStart + ((index + 1) % 3));
    const squaredDistance = ray.distanceSqToSegment(start, end, undefined, candidate);
    if (squaredDistance >= nearestSquared) continue;
    nearestSquared = squaredDistance;
    const centroid = readVertex(point, triangles, triangleStart + ((index + 2) % 3))
      .add(start)
      .add(end)
      .divideScalar(3);
    centroid.lerp(candidate, 0.95);
  }
  return { target, point, distancePx: Math.sqrt(Math.max(0, nearestSquared)) / metresPerPixel };
}

/** Returns the part that is visible at the screen position (x, y), or undefined. */
export function pickPart(parts, rig, x, y, { isPlan = false } = {}) {
  const ray = rig.getRay(x, y);
  const targets = listTargets(parts, ray, rig.getPose(), rig.camera.position, isPlan);
  const directTarget = castRay(ray, targets)?.target;
  if (directTarget && (directTarget.part.component.hostWall || getTolerancePx(directTarget) > 0))
    return directTarget.part;

  const nearMisses = targets
    .filter((target) => getTolerancePx(target) > 0)
    .map((target) => findNearestPoint(ray, target))
    .filter(({ target, distancePx }) => distancePx <= getTolerancePx(target))
    .filter(({ target, point }) => {
      const screenPoint = rig.projectPoint(point);
      return castRay(rig.getRay(screenPoint.x, screenPoint.y), targets)?.target === target;
    });
  return (findMaxBy(nearMisses, ({ distancePx }) => -distancePx)?.target ?? directTarget)?.part;
}
