import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/{unit,server,handoff}/**/*.test.js"],
    globalSetup: "./test/support/checkPrerequisites.js",
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
