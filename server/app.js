import compression from "compression";
import cookieParser from "cookie-parser";
import express from "express";
import helmet from "helmet";
import { createCredentialVerifier } from "./authentication.js";
import { ApiError, handleError } from "./errors.js";
import { createRequestLogger } from "./logger.js";
import { createMailer } from "./mail.js";
import { createAssignmentsRouter } from "./routes/assignments.js";
import { createAuthRouter } from "./routes/auth.js";
import { createDashboardSessionRouter } from "./routes/dashboardSession.js";
import { createDownloadsRouter } from "./routes/downloads.js";
import { createHandoffsRouter } from "./routes/handoffs.js";
import { createJobsRouter } from "./routes/jobs.js";
import { createPagesRouter } from "./routes/pages.js";
import { createUsersRouter } from "./routes/users.js";

const API_ROUTER_FACTORIES = [
  createAuthRouter,
  createJobsRouter,
  createHandoffsRouter,
  createDashboardSessionRouter,
  createAssignmentsRouter,
  createDownloadsRouter,
  createUsersRouter,
];

function disableCaching(req, res, next) {
  res.set("Cache-Control", "no-store");
  next();
}

export function createApp({ settings, database, media, logger, timeouts, middleware }) {
  const context = {
    settings,
    database,
    media,
    timeouts,
    mailer: createMailer(settings),
    verifyCredentials: createCredentialVerifier(database),
  };
  const upgradeInsecureRequests = settings.PUBLIC_URL.startsWith("https:") ? [] : null;

  return (
    express()
      .set("trust proxy", settings.TRUST_PROXY)
      .set("etag", false)
      .use(createRequestLogger(logger))
      .use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests } } }), ...middleware)
      .use(compression(), cookieParser())
      .use(createPagesRouter())
      // Without this header iOS writes responses, addresses included, to an unencrypted URL cache.
      .use(disableCaching)
      .use(API_ROUTER_FACTORIES.map((createApiRouter) => createApiRouter(context)))
      .use((req, res, next) => next(new ApiError("not_found")))
      .use(handleError)
  );
}
