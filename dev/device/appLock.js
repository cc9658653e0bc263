import { controls } from "./controls.js";

export const appLock = {
  isAvailable: async () => true,
  authenticate: async () => controls.getState().isFaceRecognized,
};
