import { spawnSync } from "node:child_process";
import { readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { afterAll, expect, test } from "vitest";
import { describeFile } from "../../dev/buildHandoff.js";
import { buildRoom } from "../support/builders.js";
import { createTemporaryDirectory } from "../support/testServer.js";

const directory = await createTemporaryDirectory();
afterAll(() => rmSync(directory, { recursive: true }));

function inspectText(text, ...args) {
  const roomPath = path.join(directory, "den.json");
  writeFileSync(roomPath, text);
  return spawnSync(process.execPath, ["dev/inspect.js", roomPath, ...args], { encoding: "utf8" });
}

test("inspect prints each area with its components", () => {
  const [area] = JSON.parse(inspectText(`\ufeff${JSON.stringify(buildRoom())}`).stdout).areas;
  expect(area).toMatchObject({ name: "den", coveragePct: 100, warnings: [] });
  expect(area.components[0]).toMatchObject({
    sourceId: "Test room/wall/0",
    grossAreaM2: 10,
    areaM2: 8.5,
    suggestedSide: "exterior",
  });
});

test("inspect --out writes the files that its manifest lists", () => {
  inspectText(JSON.stringify(buildRoom()), "--out", directory);
  const { files } = JSON.parse(readFileSync(path.join(directory, "manifest.json")));
  expect(files).toHaveLength(3);
  expect(files.map(({ key }) => describeFile(key, readFileSync(path.join(directory, key))))).toEqual(files);
});

test("inspect names the file and the cause in one line when a file is not a scan", () => {
  expect(inspectText("{}")).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^\S+den\.json: This is not a room scan.*\n$/),
  });
});
