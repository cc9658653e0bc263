import { expect, test } from "./support/fixtures.js";

test.beforeEach(({ phone, auditor }) => phone.startBuilding(auditor));

test("the prompt and the tracking status follow the sensors", async ({ phone }) => {
  await phone.startScan("Living room");
  for (const [status, text] of [
    [{ trackingState: "excessiveMotion" }, "Move slower"],
    [{ ambientIntensity: 100 }, "More light needed"],
    [{ trackingState: "notAvailable" }, "Tracking lost"],
  ]) {
    await phone.setControls({ status });
    await expect(phone.findText(text)).toBeVisible();
  }
});

test("a denied camera links to Settings, and the scan starts on return", async ({ phone }) => {
  await phone.setControls({ isCameraAllowed: false });
  await phone.startScan("Living room");
  await phone.pressControl("Open Settings");
  await phone.setAppVisible(true);
  await expect(phone.findText("Tracking normal")).toBeVisible();
});

test("going back mid-scan asks first, and can save the scan", async ({ phone }) => {
  await phone.startScan("Living room");
  await phone.pauseAfterSweep();
  await phone.pressControls("Back", "Keep scanning", "Back", "Save and leave");
  await expect(phone.findByRole("button", /^Living room 31.36 m²/)).toBeVisible();
});

test("a capture error offers to keep what was captured", async ({ phone, page }) => {
  await phone.startScan("Living room");
  await phone.pauseAfterSweep();
  await page.evaluate(() => globalThis.sillmarkDev.scanner.emitError("deviceTooHot"));
  await expect(phone.findText("The phone is too hot")).toBeVisible();
  await phone.pressControl("Keep what was captured");
  await expect(phone.findByRole("button", "Park area")).toBeVisible();
});

test("going to the background autosaves", async ({ phone, page }) => {
  await phone.startScan("Living room");
  await expect.poll(phone.readCoverage).toBeGreaterThan(0);
  await phone.setAppVisible(false);
  await phone.findByRole("button", "Resume").waitFor();
  await page.reload();
  await expect(phone.findByRole("dialog", "Recover this scan?")).toBeVisible();
});

test("an area without its mesh stays behind after a confirmation that names it", async ({ phone, server, auditor }) => {
  await phone.scanAndPark("Living room");
  await phone.deleteStoredFiles(/sealed$/);
  await phone.scanAndPark("Kitchen");
  await phone.openTab("Review & Handoff");
  await phone.pressControl("Upload all parked areas");
  await expect(phone.findByRole("dialog", "Leave 1 area behind?")).toContainText("“Living room”");
  await phone.pressControls("Upload the rest", "Mark job complete");
  await expect(phone.findByRole("dialog", "1 area is unsent")).toBeVisible();
  expect(await server.listReceivedAreas(auditor)).toMatchObject([{ name: "Kitchen" }]);
});
