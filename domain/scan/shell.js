import { Matrix4, Vector3 } from "three";
import { findHostWall } from "../components/hostWall.js";
import { isCutOutType } from "../components/types.js";
import { createRectangle, measureSegment } from "../geometry/polygons.js";
import {
  createShape,
  flipShape,
  hasComponentSize,
  projectBaseline,
  projectFaces,
  toMatrix,
  transformPoints,
  WORLD_PLAN,
} from "../geometry/shapes.js";
import { buildCeilingFaces, computeWallHeight, findCeilingPlanes, listTopEdges } from "./ceiling.js";
import { analyzeOutline, closeOutline } from "./outline.js";
import { CONFIDENCE_BY_LEVEL } from "./parseRoom.js";
import { orientWall, removeOverlaps, sortBySize } from "./walls.js";

/**
 * The closed room that the detected elements imply. Each list holds RoomElements.
 * @typedef {object} Shell
 * @property {number[]} planTransform Frame at floor height with local Z up and local X along the largest wall.
 * @property {object[]} walls
 * @property {object[]} cutOuts Doors, windows and openings, each with its `hostWall` if it has one.
 * @property {object[]} floors
 * @property {object[]} ceilings
 * @property {object[]} objects
 * @property {import("../geometry/shapes.js").Shape[]} openSides Unwalled outline segments, extruded to wall height.
 * @property {number[]} wallTopHeightsM
 * @property {number} walledFraction
 */

const UP = new Vector3(0, 1, 0);

// Deriving the frame from the room makes every measurement independent of the scanner's world origin.
function createPlanTransform(walls, floors) {
  const reference = walls[0] ?? floors[0];
  if (!reference) return WORLD_PLAN;
  const { transform } = reference.geometry;
  const lowestCorners = (floors.length > 0 ? [floors[0]] : walls).flatMap(({ geometry }) =>
    projectFaces(geometry, WORLD_PLAN).flat(),
  );
  return new Matrix4()
    .makeRotationY(Math.atan2(-transform[2], transform[0]))
    .multiply(toMatrix(WORLD_PLAN))
    .setPosition(transform[12], Math.min(...lowestCorners.map((corner) => corner[2])), transform[14])
    .toArray();
}

// RoomPlan's floor axes are arbitrary; in the plan frame a floor's width and length follow its walls.
function alignFloor(floor, planTransform) {
  const transform = [...planTransform];
  transform[13] = floor.geometry.transform[13];
  return { ...floor, geometry: createShape(transform, projectFaces(floor.geometry, transform)) };
}

const createDerivedElement = (type, geometry) => ({
  sourceId: null,
  type,
  confidence: CONFIDENCE_BY_LEVEL.high,
  geometry,
});

function buildFloors(detectedFloors, wallSegments, planTransform) {
  const floors =
    detectedFloors.length > 0
      ? detectedFloors.map((floor) => alignFloor(floor, planTransform))
      : [createDerivedElement("floor", createShape(planTransform, closeOutline(wallSegments)))];
  return floors
    .filter((floor) => hasComponentSize(floor.geometry))
    .map((floor) => ({ ...floor, ...analyzeOutline(floor.geometry.faces, wallSegments) }));
}

export function buildCeilings(floors, planes, planTransform) {
  return floors
    .map((floor) => {
      const geometry = flipShape(createShape(planTransform, buildCeilingFaces(floor.geometry.faces, planes)));
      return { ...createDerivedElement("ceiling", geometry), walledFraction: floor.walledFraction };
    })
    .filter((ceiling) => ceiling.geometry.faces.length > 0);
}

function buildOpenSide(segment, heightM, planTransform) {
  const [end, start] = transformPoints(segment, toMatrix(planTransform)).map((point) => new Vector3(...point));
  const direction = end.clone().sub(start).normalize();
  const transform = new Matrix4().makeBasis(direction, UP, direction.clone().cross(UP)).setPosition(start);
  return createShape(transform.toArray(), [createRectangle(0, 0, measureSegment(segment), heightM)]);
}

/**
 * @param {import("./parseRoom.js").RoomElement[]} elements
 * @returns {Shell}
 */
export function buildShell(elements) {
  const filterByType = (type) => elements.filter((element) => element.type === type);
  const trimmedWalls = removeOverlaps(filterByType("wall"));
  const sortedWalls = sortBySize(trimmedWalls);
  const detectedFloors = sortBySize(removeOverlaps(filterByType("floor")));
  const planTransform = createPlanTransform(sortedWalls, detectedFloors);

  const wallSegments = sortedWalls.map((wall) => projectBaseline(wall.geometry, planTransform));
  const floors = buildFloors(detectedFloors, wallSegments, planTransform);
  const floorRings = floors.flatMap((floor) => floor.geometry.faces);
  const walls = trimmedWalls.map((wall) => orientWall(wall, floorRings, planTransform));
  const topEdges = listTopEdges(sortedWalls, planTransform);
  const wallHeightM = computeWallHeight(topEdges);

  return {
    planTransform,
    walls,
    cutOuts: elements
      .filter((element) => isCutOutType(element.type))
      .map((cutOut) => {
        const declaredWall = walls.find((wall) => wall.sourceId === cutOut.parentSourceId);
        return { ...cutOut, hostWall: findHostWall(cutOut.geometry, walls, declaredWall) };
      }),
    floors,
    ceilings: buildCeilings(floors, findCeilingPlanes(topEdges), planTransform),
    objects: filterByType("object"),
    openSides: floors
      .flatMap((floor) => floor.openSegments)
      .map((segment) => buildOpenSide(segment, wallHeightM, planTransform))
      .filter(hasComponentSize),
    wallTopHeightsM: topEdges.flat().map((point) => point[2]),
    walledFraction: floors[0]?.walledFraction ?? 0,
  };
}
