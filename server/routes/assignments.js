import { z } from "zod";
import { JOB_STATUSES } from "../../domain/jobs/status.js";
import { createTextSchema } from "../../domain/schemas/fields.js";
import { assignmentEditSchema, newAssignmentSchema } from "../../domain/schemas/jobs.js";
import { requireRole } from "../authentication.js";
import { applyCoordinatorEvent, createAssignment, editAssignment, searchJobs } from "../queries/assignments.js";
import { getBuilding } from "../queries/buildings.js";
import { createRouter, parseJsonBody } from "../requestParsing.js";

const jobSearchSchema = z.object({
  search: createTextSchema({ maxLength: 200 }).default(""),
  status: z.enum(JOB_STATUSES).optional(),
  page: z.coerce.number().int().min(1).max(1_000_000).default(1),
});

export function createAssignmentsRouter(context) {
  const { database } = context;
  const coordinatorOnly = requireRole(context, "coordinator");
  const jsonBody = parseJsonBody(context);
  const router = createRouter();

  router.get("/coordinator/jobs", coordinatorOnly, async (req, res) => {
    res.json(await searchJobs(database, jobSearchSchema.parse(req.query)));
  });

  router.post("/coordinator/jobs", coordinatorOnly, jsonBody, async (req, res) => {
    res.status(201).json({ job: await createAssignment(database, newAssignmentSchema.parse(req.body)) });
  });

  router.get("/coordinator/jobs/:id", coordinatorOnly, async (req, res) => {
    res.json(await getBuilding(database, req.params.id));
  });

  router.put("/coordinator/jobs/:id", coordinatorOnly, jsonBody, async (req, res) => {
    res.json({ job: await editAssignment(database, req.params.id, assignmentEditSchema.parse(req.body)) });
  });

  for (const eventType of ["cancel", "reissue"]) {
    router.post(`/coordinator/jobs/:id/${eventType}`, coordinatorOnly, async (req, res) => {
      res.json({ job: await applyCoordinatorEvent(database, req.params.id, eventType) });
    });
  }

  return router;
}
