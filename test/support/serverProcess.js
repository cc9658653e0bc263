import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

/** Starts a script that logs `{ "port": N }` as its first line, as the production entry point does. */
export async function startServerProcess(environment, scriptPath = "server/main.js") {
  const child = spawn(process.execPath, [scriptPath], {
    env: { ...process.env, ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const logLines = [];
  const reader = createInterface({ input: child.stdout }).on("line", (line) => logLines.push(line));
  await Promise.race([once(reader, "line"), exited]);
  if (logLines.length === 0) throw new Error(`${scriptPath} exited with code ${child.exitCode} before listening`);
  return {
    pid: child.pid,
    url: `http://127.0.0.1:${JSON.parse(logLines[0]).port}`,
    logLines,
    /** Resolves to the exit code. */
    async stopProcess(signal = "SIGKILL") {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
