import { LIMITS } from "../../domain/limits.js";
import { fileKeySchema, manifestSchema } from "../../domain/schemas/handoff.js";
import { formatCount } from "../../domain/text.js";
import { requireRole } from "../authentication.js";
import { ApiError, requireFound } from "../errors.js";
import { createAreaContentReader } from "../media/areaContent.js";
import { readUpload } from "../media/unseal.js";
import { commitHandoff, getExpectedFile, getHandoff, openHandoff, setFilesReceived } from "../queries/handoffs.js";
import { createRouter, parseJsonBody } from "../requestParsing.js";

export function createHandoffsRouter(context) {
  const { database, media } = context;
  const auditorOnly = requireRole(context, "auditor");
  const router = createRouter();

  // The volume is checked instead of the database, because the two can disagree after a restore.
  async function assertFilesStored({ id, files }) {
    const sizes = await Promise.all(files.map((file) => media.getFileSize(id, file.key)));
    const missingKeys = files.filter((file, index) => sizes[index] !== file.bytes).map((file) => file.key);
    if (missingKeys.length === 0) return;
    await setFilesReceived(database, id, missingKeys, false);
    throw new ApiError("files_missing", `The server is still missing ${formatCount(missingKeys.length, "file")}.`);
  }

  router.post("/handoffs", auditorOnly, parseJsonBody(context, LIMITS.manifestBytes), async (req, res) => {
    res.json(await openHandoff(database, req.user, manifestSchema.parse(req.body)));
  });

  router.put("/handoffs/:id/files/:key", auditorOnly, async (req, res) => {
    const { id } = req.params;
    const key = requireFound(fileKeySchema.safeParse(req.params.key).data);
    const expected = await getExpectedFile(database, req.user, id, key);
    await media.writeFile(id, key, readUpload(req, expected));
    await setFilesReceived(database, id, [key], true);
    res.json({ id, key });
  });

  router.post("/handoffs/:id/commit", auditorOnly, async (req, res) => {
    const { manifest, receipt } = await getHandoff(database, req.user, req.params.id);
    if (!receipt) await assertFilesStored(manifest);
    res.json(receipt ?? (await commitHandoff(database, req.user, manifest, createAreaContentReader(media, manifest))));
  });

  return router;
}
