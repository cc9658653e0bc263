import { RuleError } from "../../../domain/errors.js";
import { createManifest, listAreaFiles } from "../../../domain/handoff/bundle.js";
import { REQUIRED_FILE_KINDS } from "../../../domain/handoff/fileKeys.js";
import { beginHandoff, listSendableAreas } from "../../../domain/jobs/handoff.js";
import { LIMITS } from "../../../domain/limits.js";
import { hasReadableMesh } from "../../../domain/report/warnings.js";

// A manifest entry takes under 150 bytes, so this many files stay within LIMITS.manifestBytes.
const MAX_FILES_PER_HANDOFF = 12_000;

async function findMissingPaths(jobStore, area) {
  const missingPaths = [];
  for (const path of [area.meshObservedPath, ...area.assets.map((asset) => asset.ratingPhotoPath)].filter(Boolean)) {
    await jobStore.readSealedFile(area.jobId, path).catch(() => missingPaths.push(path));
  }
  return missingPaths;
}

/** Decrypts every mesh and photo of the parked areas, and records those that cannot be read. */
export async function checkAreaFiles(jobStore, jobId) {
  const missingPathsByAreaId = new Map();
  for (const area of listSendableAreas(jobStore.getRecord(jobId))) {
    const missingPaths = await findMissingPaths(jobStore, area);
    if (missingPaths.join() !== area.missingPaths.join()) missingPathsByAreaId.set(area.id, missingPaths);
  }
  if (missingPathsByAreaId.size > 0) {
    await jobStore.updateRecord(jobId, (record) => ({
      ...record,
      areas: record.areas.map((area) => ({
        ...area,
        missingPaths: missingPathsByAreaId.get(area.id) ?? area.missingPaths,
      })),
    }));
  }
  const areas = listSendableAreas(jobStore.getRecord(jobId));
  return { readyAreas: areas.filter(hasReadableMesh), blockedAreas: areas.filter((area) => !hasReadableMesh(area)) };
}

/** Areas beyond the limits of one handoff stay parked for the next. */
function takeWithinLimits(areas) {
  let fileCount = 0;
  return areas.slice(0, LIMITS.areasPerHandoff).filter((area) => {
    fileCount += REQUIRED_FILE_KINDS.length + area.assets.length;
    return fileCount <= MAX_FILES_PER_HANDOFF;
  });
}

/** Seals the JSON files and freezes the manifest of every parked area that has its mesh. An open handoff is kept. */
export const freezeHandoff = (jobStore, jobId, handoffId) =>
  jobStore.updateRecord(jobId, async (record, sealFile) => {
    if (record.handoff) return record;
    const areas = takeWithinLimits(listSendableAreas(record).filter(hasReadableMesh));
    if (areas.length === 0) throw new RuleError("No parked area is ready to upload.");
    const files = [];
    for (const { key, path, content } of areas.flatMap(listAreaFiles)) {
      const sealedFile = content ? await sealFile(content) : { path, ...record.sealedFiles[path] };
      files.push({ key, path: sealedFile.path, bytes: sealedFile.bytes, sha256: sealedFile.sha256 });
    }
    const manifest = createManifest({ id: handoffId, job: record.job, areas, files });
    return beginHandoff(record, manifest, Object.fromEntries(files.map(({ key, path }) => [key, path])));
  });
