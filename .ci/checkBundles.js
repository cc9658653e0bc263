import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";

for (const platform of ["ios", "android"]) {
  const directory = `dist/_expo/static/js/${platform}`;
  const mapName = readdirSync(directory).find((name) => name.endsWith(".map"));
  const { sources } = JSON.parse(readFileSync(`${directory}/${mapName}`, "utf8"));
  assert(
    sources.includes("/src/device/native/scanner.js"),
    `The ${platform} source map does not list the native scanner`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|server|dashboard)\//.test(source)),
    [],
  );
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/ or test/.`);
}
