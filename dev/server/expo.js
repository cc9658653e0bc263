import { spawn } from "node:child_process";
import { fileURLToPath } from "node:url";

export const ROOT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

// These keep the Expo CLI from contacting any outside host or opening a browser.
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1", BROWSER: "none" };

/** Starts the Expo CLI in the repository root, which NativeWind needs in order to find the styles. */
export const spawnExpo = (args, { environment, stdio = ["ignore", "inherit", "inherit"] } = {}) =>
  spawn(`${ROOT_DIRECTORY}node_modules/.bin/expo`, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio,
  });
