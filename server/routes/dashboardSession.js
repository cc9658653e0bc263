import { assertSameOrigin, requireRole, SESSION_COOKIE } from "../authentication.js";
import { ApiError } from "../errors.js";
import { issueToken, revokeToken } from "../queries/tokens.js";
import { toPublicUser } from "../queries/users.js";
import { createRouter, parseJsonBody } from "../requestParsing.js";

export function createDashboardSessionRouter(context) {
  const { database, settings, verifyCredentials } = context;
  const coordinatorOnly = requireRole(context, "coordinator");
  const cookieOptions = { httpOnly: true, sameSite: "strict", secure: settings.PUBLIC_URL.startsWith("https:") };
  const router = createRouter();

  router.post("/coordinator/session", parseJsonBody(context), async (req, res) => {
    assertSameOrigin(req, settings.PUBLIC_URL);
    const user = await verifyCredentials(req);
    if (user.role !== "coordinator") throw new ApiError("wrong_role", "Auditors sign in on the Sillmark phone app.");
    res.cookie(SESSION_COOKIE, await issueToken(database, "dashboard", user.id), cookieOptions);
    res.json({ user: toPublicUser(user) });
  });

  router.get("/coordinator/session", coordinatorOnly, (req, res) => {
    res.json({ user: toPublicUser(req.user) });
  });

  router.delete("/coordinator/session", coordinatorOnly, async (req, res) => {
    await revokeToken(database, String(req.cookies[SESSION_COOKIE]));
    res.clearCookie(SESSION_COOKIE, cookieOptions).json({ ok: true });
  });

  return router;
}
