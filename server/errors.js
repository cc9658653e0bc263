import { ZodError } from "zod";
import { formatBytes } from "../domain/text.js";

const CATALOGUE = {
  bad_request: [400, "The request could not be read."],
  invalid_link: [400, "This link was already used or has expired. Ask for a new one."],
  wrong_credentials: [401, "Wrong e-mail or password."],
  unauthenticated: [401, "Sign in to continue."],
  account_disabled: [403, "This account is disabled. Ask your coordinator."],
  wrong_role: [403, "Your account can't do this."],
  wrong_origin: [403, "This request did not come from the dashboard."],
  not_found: [404, "Not found."],
  email_taken: [409, "Someone already uses this e-mail address."],
  last_coordinator: [409, "The last coordinator can't be disabled."],
  wrong_status: [409, "The job's status doesn't allow this."],
  manifest_conflict: [409, "A different handoff already has this id."],
  file_mismatch: [409, "The file differs from the one in the manifest."],
  files_missing: [409, "Not every file has arrived."],
  area_already_received: [409, "This area was already received."],
  too_large: [413, "The request is too large."],
  invalid: [422, "The request is not valid."],
  rate_limited: [429, "Too many attempts. Try again in 15 minutes."],
  internal: [500, "The server had a problem. Try again."],
  busy: [503, "The server is busy. Try again shortly."],
  mail_failed: [503, "The mail could not be sent. Check the mail server and try again."],
};

export class ApiError extends Error {
  name = "ApiError";

  /** @param {keyof CATALOGUE} code */
  constructor(code, message = CATALOGUE[code][1]) {
    super(message);
    this.code = code;
    this.status = CATALOGUE[code][0];
  }
}

export function requireFound(value) {
  if (!value) throw new ApiError("not_found");
  return value;
}

export function describeZodError({ issues: [issue] }) {
  return issue.path.length > 0 ? `${issue.path.join(".")}: ${issue.message}` : issue.message;
}

// ENOSPC is a full media volume; the others are a database that is down, restarting or out of connections.
const UNAVAILABLE_CODES = ["ENOSPC", "ECONNREFUSED", "57P01", "57P03", "53300"];

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return new ApiError("invalid", describeZodError(error));
  if (error.type === "entity.too.large")
    return new ApiError("too_large", `The limit for this request is ${formatBytes(error.limit)}.`);
  if (error.status === 404) return new ApiError("not_found");
  if (error.status >= 400 && error.status < 500) return new ApiError("bad_request");
  if (error.name === "KnexTimeoutError" || UNAVAILABLE_CODES.includes(error.code)) return new ApiError("busy");
  return new ApiError("internal");
}

export function handleError(error, req, res, next) {
  if (res.headersSent) return next(error);
  const { status, code, message } = toApiError(error);
  if (status >= 500 && !req.socket.destroyed) req.log.error({ err: error }, "Request failed");
  res.status(status).json({ error: { code, message } });
}
