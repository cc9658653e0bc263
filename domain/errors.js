/** A violated product rule. `message` is written for the user and is displayed verbatim. */
export class RuleError extends Error {
  name = "RuleError";
}
