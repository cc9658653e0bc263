import { test as baseTest, expect } from "@playwright/test";
import { getChromiumLaunchOptions } from "../../../dev/chromium.js";
import { startTestServer } from "../../support/testServer.js";
import { createDashboardDriver } from "./dashboardDriver.js";
import { createPhoneDriver } from "./phoneDriver.js";
import { servePhoneApp } from "./servePhoneApp.js";

// Chromium's reports of failed requests and of its software renderer, and fiber's use of a deprecated three class.
const FOREIGN_CONSOLE_MESSAGES = /Failed to load resource|GL Driver Message|software WebGL|THREE\.Clock/;

function collectProblems(page) {
  const problems = [];
  page.on("pageerror", (error) => problems.push(error.stack));
  page.on("console", (message) => {
    if (["error", "warning"].includes(message.type()) && !FOREIGN_CONSOLE_MESSAGES.test(message.text()))
      problems.push(message.text());
  });
  return problems;
}

/** Every test also fails on an uncaught error or a console warning. */
export const test = baseTest.extend({
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  launchOptions: [({}, provide) => provide(getChromiumLaunchOptions()), { scope: "worker" }],

  server: [
    async ({}, provide) => {
      const server = await startTestServer({ middleware: [servePhoneApp()] });
      await provide(server);
      await server.stopTestServer();
    },
    { scope: "worker" },
  ],

  auditor: async ({ server }, provide) => provide(await server.addUser("auditor")),

  async phone({ page, server }, provide) {
    const problems = collectProblems(page);
    await page.goto(`${server.url}/app`);
    await provide(createPhoneDriver(page));
    expect(problems).toEqual([]);
  },

  async dashboard({ browser, server }, provide) {
    const context = await browser.newContext({
      viewport: { width: 1280, height: 900 },
      isMobile: false,
      hasTouch: false,
    });
    const page = await context.newPage();
    const problems = collectProblems(page);
    await provide(createDashboardDriver(page, server));
    await context.close();
    expect(problems).toEqual([]);
  },
});

export { expect };
