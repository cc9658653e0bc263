import { refreshRequestSchema, resetConfirmationSchema, resetRequestSchema } from "../../domain/schemas/accounts.js";
import { ApiError } from "../errors.js";
import { hashPassword } from "../passwords.js";
import { extendToken, findTokenUser, issueToken, revokeToken } from "../queries/tokens.js";
import { findUserByEmail, resetPassword, toPublicUser } from "../queries/users.js";
import { createRateLimit } from "../rateLimits.js";
import { createRouter, parseJsonBody } from "../requestParsing.js";

export function createAuthRouter(context) {
  const { database, mailer, verifyCredentials } = context;
  const resetMailLimit = createRateLimit(database, "reset_mail", 5);
  const resetConfirmLimit = createRateLimit(database, "reset_confirm", 100);
  const jsonBody = parseJsonBody(context);
  const router = createRouter();

  async function sendResetMail(email) {
    const user = await findUserByEmail(database, email);
    if (!user || user.isDisabled || !(await resetMailLimit.consumeAttempt(email))) return;
    await mailer.sendReset(user, await issueToken(database, "reset", user.id));
  }

  router.post("/auth/login", jsonBody, async (req, res) => {
    const user = await verifyCredentials(req);
    const refreshToken = await issueToken(database, "refresh", user.id);
    res.json({
      token: await issueToken(database, "access", user.id, refreshToken),
      refreshToken,
      user: toPublicUser(user),
    });
  });

  // The refresh token does not rotate, because a lost response would sign an auditor out on site.
  router.post("/auth/refresh", jsonBody, async (req, res) => {
    const { refreshToken } = refreshRequestSchema.parse(req.body);
    const user = await findTokenUser(database, "refresh", refreshToken);
    if (!user) throw new ApiError("unauthenticated");
    await extendToken(database, "refresh", refreshToken);
    res.json({ token: await issueToken(database, "access", user.id, refreshToken) });
  });

  router.post("/auth/logout", jsonBody, async (req, res) => {
    await revokeToken(database, refreshRequestSchema.parse(req.body).refreshToken);
    res.json({ ok: true });
  });

  router.post("/auth/reset", jsonBody, (req, res) => {
    const { email } = resetRequestSchema.parse(req.body);
    // Not awaited, so that response time does not reveal whether the account exists. SMTP messages quote the recipient.
    sendResetMail(email).catch((error) => req.log.error({ code: error.code }, "Sending the reset mail failed"));
    res.json({ ok: true });
  });

  router.post("/auth/reset/confirm", jsonBody, async (req, res) => {
    const { token, password } = resetConfirmationSchema.parse(req.body);
    if (!(await resetConfirmLimit.consumeAttempt(req.ip))) throw new ApiError("rate_limited");
    await resetPassword(database, token, await hashPassword(password));
    res.json({ ok: true });
  });

  return router;
}
