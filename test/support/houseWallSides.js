import { listScanFiles, readRealRoom } from "./realScans.js";

// Model-labelled from the plan of the real house, by index in each file's `walls`. Unlisted walls are interior.
const WALL_INDICES = {
  exterior: {
    livingroom: [0],
    kitchen: [0, 1],
    diningroom: [0, 3, 5, 6],
    hallway1: [3],
    bedroom1: [1, 3],
    bedroom2: [1, 2],
    bedroom3: [0],
    bedroom4: [0, 1],
    bathroom1: [1],
    bathroom2: [1],
  },
  either: { kitchen: [3], hallway1: [2, 6], hallway2: [0, 1, 2], bedroom4: [2], bathroom2: [0, 8] },
};

const sidesBySourceId = new Map(
  listScanFiles("house")
    .map(readRealRoom)
    .flatMap(({ name, roomJson }) =>
      JSON.parse(roomJson).walls.map(({ identifier }, index) => [
        identifier,
        Object.keys(WALL_INDICES).find((side) => WALL_INDICES[side][name]?.includes(index)) ?? "interior",
      ]),
    ),
);

/** @returns {"exterior" | "interior" | "either"} */
export const getExpectedSide = (wall) => sidesBySourceId.get(wall.sourceId);
