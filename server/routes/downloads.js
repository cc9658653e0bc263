import { createFileKey } from "../../domain/handoff/fileKeys.js";
import { encodeCompletedGlb } from "../../domain/scan/completedGlb.js";
import { requireRole } from "../authentication.js";
import { buildAssetsCsv, buildComponentsCsv } from "../csv.js";
import { requireFound } from "../errors.js";
import { getBuilding, getReceivedArea } from "../queries/buildings.js";
import { createRouter } from "../requestParsing.js";

const CSV_BUILDERS = { "components.csv": buildComponentsCsv, "assets.csv": buildAssetsCsv };
const KINDS_BY_FILE_NAME = { "observed.glb": "mesh", "components.json": "components", "assets.json": "assets" };

// MEDIA_DIR may be below a dot directory. Without `cacheControl: false`, Express would mark the file as public.
const SEND_OPTIONS = { dotfiles: "allow", cacheControl: false };

/** Prefixes `fileName` with the letters and digits of a user's label. */
const createDownloadName = (label, fileName) =>
  [...(label.match(/[\p{L}\p{N}]+/gu) ?? []).slice(0, 10), fileName].join("-");

export function createDownloadsRouter(context) {
  const { database, media } = context;
  const coordinatorOnly = requireRole(context, "coordinator");
  const router = createRouter();

  for (const [fileName, buildCsv] of Object.entries(CSV_BUILDERS)) {
    router.get(`/coordinator/jobs/:id/${fileName}`, coordinatorOnly, async (req, res) => {
      const { job, areas } = await getBuilding(database, req.params.id);
      res.attachment(createDownloadName(job.addressLabel, fileName)).send(buildCsv(areas));
    });
  }

  for (const [fileName, kind] of Object.entries(KINDS_BY_FILE_NAME)) {
    router.get(`/coordinator/areas/:id/${fileName}`, coordinatorOnly, async (req, res) => {
      const area = await getReceivedArea(database, req.params.id);
      const filePath = media.getFilePath(area.handoffId, createFileKey(area.id, kind));
      res.download(filePath, createDownloadName(area.name, fileName), SEND_OPTIONS);
    });
  }

  router.get("/coordinator/areas/:id/completed.glb", coordinatorOnly, async (req, res) => {
    const area = await getReceivedArea(database, req.params.id);
    const glb = requireFound(encodeCompletedGlb(area.components));
    res.attachment(createDownloadName(area.name, "completed.glb")).send(glb);
  });

  router.get("/coordinator/areas/:id/photos/:assetId", coordinatorOnly, async (req, res) => {
    const area = await getReceivedArea(database, req.params.id);
    const key = requireFound(area.assets.find((asset) => asset.id === req.params.assetId)?.ratingPhotoPath);
    res.sendFile(media.getFilePath(area.handoffId, key), {
      ...SEND_OPTIONS,
      headers: { "Content-Type": "image/jpeg" },
    });
  });

  return router;
}
