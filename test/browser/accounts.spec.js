import { expect, test } from "./support/fixtures.js";

const NEW_PASSWORD = "a brand new password";

test.describe("a mailed reset link", () => {
  test.beforeEach(async ({ phone, auditor, server }) => {
    await phone.fillFields({ "E-mail": auditor.email });
    await phone.pressControls("Forgot password?", "Send reset link", "Back to sign in");
    await expect.poll(() => server.mails.map((mail) => mail.to)).toContain(auditor.email);
  });

  async function submitNewPassword({ dashboard, server, auditor }) {
    const { pathname, hash } = new URL(server.mails.find((mail) => mail.to === auditor.email).link);
    await dashboard.page.goto("about:blank");
    await dashboard.page.goto(server.url + pathname + hash);
    await dashboard.fillFields({ "New password": NEW_PASSWORD });
    await dashboard.pressControl("Set password");
    return dashboard.findText(/password is set|used or has expired/).textContent();
  }

  test("sets a password that signs in", async ({ phone, dashboard, server, auditor }) => {
    await submitNewPassword({ dashboard, server, auditor });
    await phone.submitSignIn(auditor, NEW_PASSWORD);
    await expect(phone.findByRole("heading", "Jobs")).toBeVisible();
  });

  test("fails when used again", async ({ dashboard, server, auditor }) => {
    await submitNewPassword({ dashboard, server, auditor });
    expect(await submitNewPassword({ dashboard, server, auditor })).toMatch(/already used/);
  });

  test("fails when expired", async ({ dashboard, server, auditor }) => {
    await server
      .database("tokens")
      .where({ userId: auditor.id })
      .update({ expiresAt: new Date(0) });
    expect(await submitNewPassword({ dashboard, server, auditor })).toMatch(/expired/);
  });
});

test("a disabled account gets its own sign-in error", async ({ phone, server }) => {
  await phone.submitSignIn(await server.addUser("auditor", { isDisabled: true }));
  await expect(phone.findText(/This account is disabled/)).toBeVisible();
});

test("a coordinator invites, disables and enables a user", async ({ dashboard }) => {
  await dashboard.signIn();
  await dashboard.pressControl("Users", "link");
  await dashboard.fillFields({ Name: "Invited Auditor", "E-mail": "invited@example.com" });
  await dashboard.pressControls("Send invitation", "Disable Invited Auditor", "Enable Invited Auditor");
  await expect(dashboard.findByRole("row", /invited@example.com Auditor Invited/)).toBeVisible();
});

test("Clear local data first says how many areas are unsent", async ({ phone, auditor }) => {
  await phone.startBuilding(auditor);
  await phone.scanAndPark("Living room");
  await phone.pressControls("Back", "Settings", "Clear local data");
  await expect(phone.findText(/^1 area is unsent/)).toBeVisible();
  await phone.pressControl("Delete my local data");
  await expect(phone.findText(/^No jobs yet/)).toBeVisible();
});

test.describe("the app lock", () => {
  test.beforeEach(async ({ phone, auditor }) => {
    await phone.signIn(auditor);
    await phone.pressControl("Settings");
    await phone.pressControl("App lock", "switch");
    await expect(phone.findByRole("switch", "App lock")).toBeChecked();
    await phone.setControls({ isFaceRecognized: false });
  });

  test("comes after the background, and stays until authentication succeeds", async ({ phone }) => {
    await phone.setAppVisible(false);
    await phone.setAppVisible(true);
    await phone.pressControl("Unlock");
    await expect(phone.findText("Sillmark is locked")).toBeVisible();
    await phone.setControls({ isFaceRecognized: true });
    await phone.pressControl("Unlock");
    await expect(phone.findText("Sillmark is locked")).toBeHidden();
  });

  test("comes at launch", async ({ phone }) => {
    await phone.relaunchApp({ isFaceRecognized: false });
    await expect(phone.findByRole("button", "Unlock")).toBeVisible();
  });
});

test("a locked keychain shows Can't unlock, and Retry opens the jobs", async ({ phone, auditor }) => {
  await phone.signIn(auditor);
  await phone.relaunchApp({ isKeychainLocked: true });
  await expect(phone.findByRole("heading", "Can't unlock")).toBeVisible();
  await phone.setControls({ isKeychainLocked: false });
  await phone.pressControl("Retry");
  await expect(phone.findByRole("heading", "Jobs")).toBeVisible();
});
