import { createStore } from "zustand";
import { parseRoom } from "../../domain/scan/parseRoom.js";
import { parsePly } from "../scanner/parsePly.js";
import { SAMPLE_ROOMS } from "../scanner/sampleHouse.js";
import { DEFAULT_SCANNER_SETTINGS } from "../scanner/standInScanner.js";

/** The settings of every stand-in. The dev panel and the browser tests change them. */
export const controls = createStore((set) => ({
  ...DEFAULT_SCANNER_SETTINGS,
  rooms: SAMPLE_ROOMS,
  roomIndex: 0,
  isCameraAllowed: true,
  isDiskFull: false,
  isKeychainLocked: false,
  isFaceRecognized: true,
  ...globalThis.sillmarkInitialControls,

  /** Makes a RoomPlan export the next room to scan. Throws a RuleError if a file is not valid. */
  addRoom({ name, roomJson, plyBytes }) {
    parseRoom(roomJson);
    const room = { name, roomJson, mesh: plyBytes && parsePly(plyBytes) };
    set(({ rooms }) => ({ rooms: [...rooms, room], roomIndex: rooms.length }));
  },
}));
