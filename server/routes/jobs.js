import { JOB_ACTION_SCHEMAS } from "../../domain/schemas/jobs.js";
import { requireRole } from "../authentication.js";
import { applyJobAction, listAuditorJobs } from "../queries/jobs.js";
import { createRouter, parseJsonBody } from "../requestParsing.js";

export function createJobsRouter(context) {
  const { database } = context;
  const auditorOnly = requireRole(context, "auditor");
  const router = createRouter();

  router.get("/jobs", auditorOnly, async (req, res) => {
    res.json({ jobs: await listAuditorJobs(database, req.user.id) });
  });

  for (const [type, schema] of Object.entries(JOB_ACTION_SCHEMAS)) {
    router.post(`/jobs/:id/${type}`, auditorOnly, parseJsonBody(context), async (req, res) => {
      res.json({ job: await applyJobAction(database, req.user, req.params.id, type, schema.parse(req.body)) });
    });
  }

  return router;
}
