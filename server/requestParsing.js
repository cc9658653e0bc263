import express from "express";
import { LIMITS } from "../domain/limits.js";
import { idSchema } from "../domain/schemas/fields.js";
import { ApiError } from "./errors.js";

/** Returns middleware that parses a JSON body, which must arrive within `timeouts.jsonDeadlineMs`. */
export function parseJsonBody({ timeouts }, maxBytes = LIMITS.jsonBodyBytes) {
  const parseBody = express.json({ limit: maxBytes });
  return (req, res, next) => {
    const deadline = setTimeout(() => req.destroy(), timeouts.jsonDeadlineMs);
    parseBody(req, res, (error) => {
      clearTimeout(deadline);
      req.body ??= {};
      next(error);
    });
  };
}

/** Creates a router on which a malformed `:id` is 404, like any other id that the caller does not own. */
export function createRouter() {
  return express.Router().param("id", (req, res, next, id) => {
    next(idSchema.safeParse(id).success ? undefined : new ApiError("not_found"));
  });
}
