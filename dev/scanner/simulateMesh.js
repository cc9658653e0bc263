import { Box3, BoxGeometry, MathUtils, Vector3 } from "three";
import { computeBounds, containsPoint } from "../../domain/geometry/polygons.js";
import {
  computeFacePlane,
  evaluatePlane,
  listBoxCorners,
  measureShape,
  projectFaces,
  toMatrix,
} from "../../domain/geometry/shapes.js";
import { parseRoom } from "../../domain/scan/parseRoom.js";
import { buildShell } from "../../domain/scan/shell.js";

/** @typedef {{ vertices: Float32Array, indices: Uint32Array }} Mesh In world coordinates. */

const NOISE_M = 0.016;
const SHADOW_PROBE_M = 0.12;

function createMeshBuilder(noiseM) {
  const vertices = [];
  const indices = [];
  MathUtils.seededRandom(1);
  const addNoise = (value) => value + (MathUtils.seededRandom() - 0.5) * noiseM;
  return {
    indices,
    addVertex: ({ x, y, z }) => vertices.push(addNoise(x), addNoise(y), addNoise(z)) / 3 - 1,
    buildMesh: () => ({ vertices: new Float32Array(vertices), indices: new Uint32Array(indices) }),
  };
}

function addFace(builder, { face, matrix, holeRings, cellSizeM, isShadowed }) {
  const { minX, minY, maxX, maxY } = computeBounds(face);
  const [columnCount, rowCount] = [maxX - minX, maxY - minY].map((lengthM) => Math.ceil(lengthM / cellSizeM - 0.01));
  const plane = computeFacePlane(face);
  const toLocal = (column, row) => [
    MathUtils.lerp(minX, maxX, column / columnCount),
    MathUtils.lerp(minY, maxY, row / rowCount),
  ];
  const toWorld = (point, offsetZ) => new Vector3(...point, evaluatePlane(plane, point) + offsetZ).applyMatrix4(matrix);
  const vertexIndices = [];
  const getVertex = (column, row) =>
    (vertexIndices[row * (columnCount + 1) + column] ??= builder.addVertex(toWorld(toLocal(column, row), 0)));

  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const centre = toLocal(column + 0.5, row + 0.5);
      if (!containsPoint([face], centre) || containsPoint(holeRings, centre)) continue;
      if (isShadowed(toWorld(centre, SHADOW_PROBE_M))) continue;
      const [first, opposite] = [getVertex(column, row), getVertex(column + 1, row + 1)];
      builder.indices.push(first, getVertex(column + 1, row), opposite, first, opposite, getVertex(column, row + 1));
    }
  }
}

function addBox(builder, geometry, cellSizeM) {
  const { widthM, heightM } = measureShape(geometry);
  const size = [widthM, heightM, geometry.depthM];
  const box = new BoxGeometry(...size, ...size.map((lengthM) => Math.max(1, Math.ceil(lengthM / cellSizeM))));
  const { position } = box.applyMatrix4(toMatrix(geometry.transform)).attributes;
  const vertexIndices = Array.from({ length: position.count }, (_, index) =>
    builder.addVertex(new Vector3().fromBufferAttribute(position, index)),
  );
  for (const index of box.index.array) builder.indices.push(vertexIndices[index]);
}

/**
 * Simulates a full LiDAR sweep, with seeded noise, holes at glass and openings, and shadows behind furniture.
 * @returns {Mesh}
 */
export function simulateMesh(roomJson, cellSizeM = 0.16) {
  const shell = buildShell(parseRoom(roomJson));
  const builder = createMeshBuilder(Math.min(NOISE_M, cellSizeM / 4));
  const obstacles = shell.objects.map(({ geometry }) => ({
    worldToLocal: toMatrix(geometry.transform).invert(),
    box: new Box3().setFromArray(listBoxCorners(geometry).flat()),
  }));
  const isShadowed = (point) =>
    obstacles.some(({ worldToLocal, box }) => box.containsPoint(point.clone().applyMatrix4(worldToLocal)));

  for (const surface of [...shell.walls, ...shell.floors, ...shell.ceilings]) {
    const { transform, faces } = surface.geometry;
    const holeRings = shell.cutOuts
      .filter((cutOut) => cutOut.hostWall === surface && cutOut.type !== "door")
      .flatMap((cutOut) => projectFaces(cutOut.geometry, transform));
    for (const face of faces) addFace(builder, { face, matrix: toMatrix(transform), holeRings, cellSizeM, isShadowed });
  }
  for (const object of shell.objects) addBox(builder, object.geometry, cellSizeM);
  return builder.buildMesh();
}
