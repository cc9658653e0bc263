import { once } from "node:events";
import { build as buildWithVite } from "vite";
import { ROOT_DIRECTORY, spawnExpo } from "../../../dev/server/expo.js";

export default async function buildApps() {
  const exporter = spawnExpo(["export", "-p", "web", "--output-dir", "dist", "dev"], {
    stdio: ["ignore", "ignore", "inherit"],
  });
  const [[exitCode]] = await Promise.all([
    once(exporter, "exit"),
    buildWithVite({ root: `${ROOT_DIRECTORY}dashboard`, logLevel: "warn" }),
  ]);
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}
