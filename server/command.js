/** A mistake in settings, arguments or the environment. `message` is one sentence that says what to do. */
export class UsageError extends Error {
  name = "UsageError";
}

/** Runs a command-line entry point. A usage error is printed without a stack trace. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    const isUsageError = error instanceof UsageError || String(error.code).startsWith("ERR_PARSE_ARGS");
    console.error(isUsageError ? error.message : error);
    process.exit(1);
  }
}
