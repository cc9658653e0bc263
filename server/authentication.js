import { credentialsSchema } from "../domain/schemas/accounts.js";
import { ApiError } from "./errors.js";
import { verifyPassword } from "./passwords.js";
import { findTokenUser } from "./queries/tokens.js";
import { findUserByEmail } from "./queries/users.js";
import { createRateLimit } from "./rateLimits.js";

export const SESSION_COOKIE = "sillmark_session";

/** Returns a function that resolves to the user whom a sign-in request identifies. Only failures count to the limits. */
export function createCredentialVerifier(database) {
  const accountLimit = createRateLimit(database, "login_account", 10);
  const clientLimit = createRateLimit(database, "login_client", 100);

  return async function verifyCredentials(req) {
    const { email, password } = credentialsSchema.parse(req.body);
    // Including the client address prevents a stranger from locking an auditor out.
    const accountKey = `${req.ip} ${email}`;
    // Attempts are counted before hashing, so that parallel guesses cannot pass the limit.
    const isAllowed = (await accountLimit.consumeAttempt(accountKey)) && (await clientLimit.consumeAttempt(req.ip));
    if (!isAllowed) throw new ApiError("rate_limited");
    const user = await findUserByEmail(database, email);
    if (!(await verifyPassword(password, user?.passwordHash))) throw new ApiError("wrong_credentials");
    await Promise.all([accountLimit.refundAttempt(accountKey), clientLimit.refundAttempt(req.ip)]);
    if (user.isDisabled) throw new ApiError("account_disabled");
    return user;
  };
}

export function assertSameOrigin(req, publicUrl) {
  const allowedOrigins = [new URL(publicUrl).origin, `${req.protocol}://${req.host}`];
  if (!allowedOrigins.includes(req.get("Origin"))) throw new ApiError("wrong_origin");
}

function findRequestUser(req, { database, settings }) {
  const bearerToken = req.get("Authorization")?.match(/^Bearer (\S+)$/i)?.[1];
  if (bearerToken) return findTokenUser(database, "access", bearerToken);
  const cookieToken = req.cookies[SESSION_COOKIE];
  if (typeof cookieToken !== "string") return undefined;
  if (!["GET", "HEAD"].includes(req.method)) assertSameOrigin(req, settings.PUBLIC_URL);
  return findTokenUser(database, "dashboard", cookieToken);
}

/** Returns middleware that sets `req.user`, or rejects the request. */
export const requireRole = (context, role) => async (req, res, next) => {
  req.user = await findRequestUser(req, context);
  if (!req.user) throw new ApiError("unauthenticated");
  if (req.user.role !== role) throw new ApiError("wrong_role");
  next();
};
