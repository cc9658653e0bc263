import which from "which";
import { UsageError } from "../server/command.js";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH || EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new UsageError("Chromium was not found: put it on PATH, or set CHROMIUM_PATH.");
  return {
    executablePath,
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      "--no-first-run",
      "--disable-quic",
    ],
  };
}
