import { createHash, randomUUID } from "node:crypto";
import { createManifest, listAreaFiles } from "../domain/handoff/bundle.js";
import { createJobRecord } from "../domain/jobs/record.js";

export const describeFile = (key, content) => ({
  key,
  bytes: content.length,
  sha256: createHash("sha256").update(content).digest("hex"),
});

/** Builds an unencrypted handoff from scanRoom results. `contents` maps each file key to its bytes. */
export function buildHandoff(scans, jobFields) {
  const contents = new Map(
    scans.flatMap(({ area, observedGlb }) =>
      listAreaFiles(area).map(({ key, content }) => [key, content ?? observedGlb]),
    ),
  );
  const manifest = createManifest({
    id: randomUUID(),
    job: createJobRecord({ id: randomUUID(), addressLabel: "Inspected building", ...jobFields }).job,
    areas: scans.map(({ area }) => area),
    files: [...contents].map(([key, content]) => describeFile(key, content)),
  });
  return { manifest, contents };
}
