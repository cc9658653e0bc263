import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { parsePly } from "./parsePly.js";

/** Reads a RoomPlan export, and the `.ply` file of the same name if there is one. */
export function readRoomFiles(jsonPath) {
  const { dir, name } = path.parse(jsonPath);
  const plyPath = path.join(dir, `${name}.ply`);
  return {
    name,
    roomJson: new TextDecoder().decode(readFileSync(jsonPath)),
    mesh: existsSync(plyPath) ? parsePly(readFileSync(plyPath)) : undefined,
  };
}
