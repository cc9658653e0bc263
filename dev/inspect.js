import { randomUUID } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { listSuggestions } from "../domain/components/suggestions.js";
import { RuleError } from "../domain/errors.js";
import { exportComponents } from "../domain/handoff/bundle.js";
import { listWarnings } from "../domain/report/warnings.js";
import { MAX_AREA_NAME_LENGTH } from "../domain/schemas/jobs.js";
import { runCommand, UsageError } from "../server/command.js";
import { buildHandoff } from "./buildHandoff.js";
import { readRoomFiles } from "./scanner/readRoomFiles.js";
import { scanRoom } from "./scanner/scanRoom.js";

// npm runs scripts in the package root; INIT_CWD is the directory that the user ran npm in.
const resolveArgument = (argument) => path.resolve(process.env.INIT_CWD ?? ".", argument);

async function scanFile(jsonPath, frameId) {
  try {
    const room = readRoomFiles(resolveArgument(jsonPath));
    const scan = await scanRoom({ ...room, name: room.name.slice(0, MAX_AREA_NAME_LENGTH), frameId });
    if (scan.area.components.length === 0)
      throw new RuleError("The scan has no wall, floor or object whose size and position are numbers.");
    return scan;
  } catch (error) {
    if (error.syscall) throw new UsageError(`${jsonPath}: The file cannot be read (${error.code}).`);
    throw error instanceof RuleError ? new UsageError(`${jsonPath}: ${error.message}`) : error;
  }
}

function buildReport(areas) {
  const suggestions = listSuggestions({ job: { fullyScannedLevels: [0] }, areas }, areas);
  const sidesById = new Map(suggestions.map(({ component, suggestion }) => [component.id, suggestion.attributes.side]));
  return areas.map((area) => ({
    name: area.name,
    coveragePct: area.coveragePct,
    components: exportComponents(area.components).map((component) =>
      component.type === "wall" ? { ...component, suggestedSide: sidesById.get(component.id) ?? null } : component,
    ),
    warnings: listWarnings(area),
  }));
}

function writeHandoff(scans, outputDirectory) {
  const meshlessScan = scans.find((scan) => !scan.observedGlb);
  if (meshlessScan)
    throw new UsageError(`${meshlessScan.area.name}: No mesh lies in this room, so it cannot be handed off.`);
  const { manifest, contents } = buildHandoff(scans);
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, "manifest.json"), JSON.stringify(manifest, null, 2));
  for (const [key, content] of contents) writeFileSync(path.join(outputDirectory, key), content);
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({ options: { out: { type: "string" } }, allowPositionals: true });
  if (positionals.length === 0) throw new UsageError("Usage: npm run -s inspect -- ROOM.json... [--out DIR]");
  const frameId = randomUUID();
  const scans = [];
  for (const jsonPath of positionals) scans.push(await scanFile(jsonPath, frameId));
  if (values.out) writeHandoff(scans, resolveArgument(values.out));
  console.log(JSON.stringify({ areas: buildReport(scans.map(({ area }) => area)) }, null, 2));
});
