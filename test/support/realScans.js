import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import { readRoomFiles } from "../../dev/scanner/readRoomFiles.js";
import { scanRoom } from "../../dev/scanner/scanRoom.js";

export const hasRealScans = Boolean(process.env.SCANS_DIR);

export const getScanPath = (fileName) => path.resolve(process.env.SCANS_DIR, fileName);

/** Counts and gross areas by file name, computed independently of this project. */
export const SCAN_FACTS = hasRealScans ? JSON.parse(readFileSync(getScanPath("facts.json"), "utf8")) : {};

export const listScanFiles = (directory = "") =>
  Object.keys(SCAN_FACTS).filter((fileName) => fileName.startsWith(directory));

export const readRealRoom = (fileName) => readRoomFiles(getScanPath(fileName));

/** Scans the files into areas of one frame. */
export async function scanRealAreas(fileNames) {
  const frameId = randomUUID();
  const scans = await Promise.all(fileNames.map((fileName) => scanRoom({ ...readRealRoom(fileName), frameId })));
  return scans.map(({ area }) => area);
}
