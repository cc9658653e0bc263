import { defineConfig } from "@playwright/test";
import { loadEnvFile } from "./server/settings.js";

loadEnvFile();

export default defineConfig({
  testDir: "test/browser",
  globalSetup: ["./test/support/checkPrerequisites.js", "./test/browser/support/buildApps.js"],
  fullyParallel: true,
  workers: "75%",
  forbidOnly: true,
  reporter: "list",
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 20_000, screenshot: "only-on-failure" },
});
