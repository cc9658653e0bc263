import { getChromiumLaunchOptions } from "../../dev/chromium.js";
import { withAdminConnection } from "../../dev/server/databases.js";
import { runCommand } from "../../server/command.js";
import { loadEnvFile } from "../../server/settings.js";

export default () =>
  runCommand(async () => {
    loadEnvFile();
    getChromiumLaunchOptions();
    await withAdminConnection(() => {});
    if (!process.env.SCANS_DIR) console.log("SCANS_DIR is unset, so the tests on real scans are skipped.");
  });
