import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";

const SOURCE_DIRECTORY = "modules/room-scanner/ios";

const require = createRequire(import.meta.url);
const Parser = require("tree-sitter");
const parser = new Parser();
parser.setLanguage(require("tree-sitter-swift"));

const fileNames = readdirSync(SOURCE_DIRECTORY).filter((name) => name.endsWith(".swift"));
assert(fileNames.length > 0, `${SOURCE_DIRECTORY} has no Swift files`);
for (const fileName of fileNames) {
  const { rootNode } = parser.parse(readFileSync(`${SOURCE_DIRECTORY}/${fileName}`, "utf8"));
  const errorLines = rootNode.descendantsOfType("ERROR").map((node) => node.startPosition.row + 1);
  assert(!rootNode.hasError, `${fileName} has a syntax error; lines: ${errorLines}`);
}

const { modules } = JSON.parse(execFileSync("npx", ["expo-modules-autolinking", "resolve", "-p", "apple", "--json"]));
const scannerModule = modules.find(({ pods }) => pods.some((pod) => pod.podName === "RoomScanner"));
assert.match(
  JSON.stringify(scannerModule?.modules ?? []),
  /RoomScannerModule/,
  "Autolinking does not list RoomScannerModule",
);
console.log(`${fileNames.length} Swift files parse, and autolinking finds the scanner module.`);
