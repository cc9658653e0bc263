import { memoizeByIdentity } from "../collections.js";
import { listActiveComponents } from "../components/measure.js";
import { isCutOutType } from "../components/types.js";
import { computeBounds } from "../geometry/polygons.js";
import { isUpright, projectBaseline, projectFaces, WORLD_PLAN } from "../geometry/shapes.js";
import { isUnderObserved } from "../scan/coverage.js";

/**
 * A top-down drawing in metres, with y pointing up the page.
 * @typedef {object} Plan
 * @property {number[][][]} floorRings
 * @property {{ kind: "wall" | "unseen" | "window" | "door" | "opening", points: number[][] }[]} segments
 */

/** Returns a horizontal shape's outline and bounding box in the world plan frame. */
export const getFootprint = memoizeByIdentity((shape) => {
  const rings = projectFaces(shape, WORLD_PLAN);
  return { rings, bounds: computeBounds(rings.flat()) };
});

const listFloors = memoizeByIdentity((components) =>
  listActiveComponents(components).filter(({ type, geometry }) => type === "floor" && !isUpright(geometry)),
);

export const listFloorFootprints = (areas) =>
  areas.flatMap((area) => listFloors(area.components)).map((floor) => getFootprint(floor.geometry));

/** @type {(components: import("../components/types.js").Component[]) => Plan} */
export const buildPlan = memoizeByIdentity((components) => {
  const floors = listFloors(components);
  const planTransform = floors[0]?.shape.transform ?? WORLD_PLAN;
  return {
    floorRings: floors.flatMap((floor) => projectFaces(floor.shape, planTransform)),
    segments: listActiveComponents(components)
      .filter(({ type, shape }) => (type === "wall" || isCutOutType(type)) && isUpright(shape))
      .map((component) => ({
        kind: component.type === "wall" && isUnderObserved(component) ? "unseen" : component.type,
        points: projectBaseline(component.shape, planTransform),
      })),
  };
});
