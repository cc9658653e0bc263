import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { hashText } from "./hash.js";

const WINDOW_SECONDS = 15 * 60;

/** Counts attempts per key in PostgreSQL, so that the limit holds across server processes. */
export function createRateLimit(database, keyPrefix, maxAttemptCount) {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: "knex",
    tableName: "rate_limits",
    tableCreated: true,
    keyPrefix,
    points: maxAttemptCount,
    duration: WINDOW_SECONDS,
  });
  return {
    /** Counts one attempt, and returns false if it exceeds the limit. */
    async consumeAttempt(key) {
      try {
        await limiter.consume(hashText(key));
        return true;
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) return false;
        throw rejection;
      }
    },
    refundAttempt: (key) => limiter.reward(hashText(key)),
  };
}
