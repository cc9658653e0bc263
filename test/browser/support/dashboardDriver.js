import { TEST_PASSWORD } from "../../support/testServer.js";
import { createPageDriver } from "./pageDriver.js";

export function createDashboardDriver(page, server) {
  const driver = createPageDriver(page, (locator) => locator.click());
  return {
    ...driver,

    async signIn() {
      const { email } = await server.addUser("coordinator");
      await page.goto(server.url);
      await driver.fillFields({ "E-mail": email, Password: TEST_PASSWORD });
      await driver.pressControl("Sign in");
      await driver.findByRole("heading", "Jobs").waitFor();
    },

    /** Opens the auditor's only job. */
    async openJobOf(auditor) {
      const { id } = await server.database("jobs").where({ userId: auditor.id }).first("id");
      await page.goto(`${server.url}/dashboard/jobs/${id}`);
    },
  };
}
