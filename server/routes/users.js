import { newUserSchema } from "../../domain/schemas/accounts.js";
import { requireRole } from "../authentication.js";
import { ApiError } from "../errors.js";
import { issueToken } from "../queries/tokens.js";
import { createUser, deleteUser, listUsers, setUserDisabled, toManagedUser } from "../queries/users.js";
import { createRouter, parseJsonBody } from "../requestParsing.js";

export function createUsersRouter(context) {
  const { database, mailer } = context;
  const coordinatorOnly = requireRole(context, "coordinator");
  const router = createRouter();

  router.get("/coordinator/users", coordinatorOnly, async (req, res) => {
    res.json({ users: (await listUsers(database)).map(toManagedUser) });
  });

  router.post("/coordinator/users", coordinatorOnly, parseJsonBody(context), async (req, res) => {
    const user = await createUser(database, newUserSchema.parse(req.body));
    try {
      await mailer.sendInvitation(user, await issueToken(database, "invite", user.id));
    } catch (error) {
      req.log.error({ code: error.code }, "Sending the invitation failed");
      await deleteUser(database, user.id);
      throw new ApiError("mail_failed");
    }
    res.status(201).json({ user: toManagedUser(user) });
  });

  for (const [action, isDisabled] of Object.entries({ disable: true, enable: false })) {
    router.post(`/coordinator/users/:id/${action}`, coordinatorOnly, async (req, res) => {
      res.json({ user: toManagedUser(await setUserDisabled(database, req.params.id, isDisabled)) });
    });
  }

  return router;
}
