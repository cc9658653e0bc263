import { readdirSync } from "node:fs";
import { captureCanvas, findWindowOnCanvas } from "./support/canvas.js";
import { expect, test } from "./support/fixtures.js";

test("acceptance 1: signing in with no network shows an offline error", async ({ phone, auditor, page, context }) => {
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);
  await phone.submitSignIn(auditor);
  await expect(page.getByRole("alert")).toContainText("offline");
});

test("acceptance 2: a device without LiDAR is blocked, with no camera", async ({ phone, auditor, page }) => {
  await phone.setControls({ hasLidar: false });
  await phone.startBuilding(auditor);
  await phone.startScan("Kitchen");
  await expect(phone.findText("This device can't do 3D scanning.")).toBeVisible();
  await expect(page.locator("canvas")).toHaveCount(0);
});

test("acceptance 3: finishing at 40% coverage asks first and leaves a warning", async ({ phone, auditor, server }) => {
  await phone.setControls({ sweepLimit: 0.42 });
  await phone.startBuilding(auditor);
  await phone.startScan("Living room");
  await phone.pauseAfterSweep();
  const coveragePct = await phone.readCoverage();
  expect(coveragePct).toBeCloseTo(40, -1);
  await phone.pressControl("Finish");
  await expect(phone.findByRole("dialog", `Finish at ${coveragePct}% coverage?`)).toBeVisible();
  await phone.pressControl("Finish anyway");
  await phone.parkArea();
  await phone.uploadAreas();
  await expect(phone.findText(`Low coverage: only ${coveragePct}%`)).toBeVisible();
  expect((await server.listReceivedAreas(auditor))[0].warnings[0].code).toBe("low_coverage");
});

test("acceptance 4: tapping a window opens its form with its measurements", async ({ phone, auditor, page }) => {
  await phone.startBuilding(auditor);
  await phone.scanArea("Living room");
  await page.touchscreen.tap(...(await findWindowOnCanvas(page)));
  await expect(phone.findByRole("button", "Type: Window")).toBeVisible();
  await expect(phone.findField("Width")).toHaveValue("2.20 m");
  await expect(phone.findField("Height")).toHaveValue("1.30 m");
  await expect(phone.findField("Area")).toHaveValue("2.86 m²");
});

test("acceptance 5: 25 hours per day blocks Save with a range error", async ({ phone, auditor }) => {
  await phone.startBuilding(auditor);
  await phone.addUnscannedArea("Basement");
  await phone.openTab("Appliances");
  await phone.openAssetForm("Freezer");
  await phone.fillFields({ "Hours per day": "25" });
  await phone.pressControl("Save");
  await expect(phone.findText("Enter a number from 0 to 24.")).toBeVisible();
  await expect(phone.findField("Hours per day")).toHaveValue("25");
});

test("acceptance 6: two assets and no envelope give a block load of 1700 W", async ({ phone, auditor }) => {
  await phone.startBuilding(auditor);
  await phone.addUnscannedArea("Basement");
  await phone.openTab("Appliances");
  for (const [typeName, quantity, watts] of [
    ["Humidifier", "2", "100"],
    ["Portable heater", "1", "1500"],
  ]) {
    await phone.openAssetForm(typeName);
    await phone.fillFields({ Quantity: quantity, "Watts each": watts });
    await phone.pressControl("Save");
  }
  await phone.openTab("Checks");
  await expect(phone.findText(/^Block load1700 W$/)).toBeVisible();
  await expect(
    phone.findText("Preliminary estimate — not a compliance certificate or engineering sign-off"),
  ).toBeInViewport();
});

test("acceptance 7: two parked areas reach the server in one handoff", async ({ phone, auditor, server }) => {
  await phone.startBuilding(auditor);
  await phone.scanAndPark("Living room");
  await phone.scanAndPark("Kitchen");
  await phone.uploadAreas();
  const [handoffId, ...otherIds] = await server.database("handoffs").where({ userId: auditor.id }).pluck("id");
  expect(otherIds).toEqual([]);
  expect(await server.listReceivedAreas(auditor)).toMatchObject([
    { name: "Living room", handoffId },
    { name: "Kitchen", handoffId },
  ]);
});

test("acceptance 8: Retry completes a dropped upload with no duplicate files", async ({
  phone,
  auditor,
  server,
  page,
}) => {
  await phone.startBuilding(auditor);
  await phone.scanAndPark("Living room");
  await page.route("**/*.components", (route) => route.abort("internetdisconnected"));
  await phone.openTab("Review & Handoff");
  await phone.pressControl("Upload all parked areas");
  await expect(phone.findText(/^Error$/)).toBeVisible();
  // During the 16 s wait, only Retry can complete the upload.
  await expect(phone.findText(/Next try in 1[2-6] s/)).toBeVisible({ timeout: 60_000 });
  await page.unrouteAll();
  await phone.pressControl("Retry");
  await expect(phone.findText("The dashboard has 1 area.")).toBeVisible({ timeout: 9000 });
  const [{ handoffId }] = await server.listReceivedAreas(auditor);
  expect(readdirSync(`${server.environment.MEDIA_DIR}/handoffs/${handoffId}`)).toHaveLength(3);
});

test("acceptance 9: a job marked complete shows as completed on the dashboard", async ({
  phone,
  auditor,
  dashboard,
}) => {
  await phone.startBuilding(auditor, "9 Completion Court");
  await phone.scanAndPark("Living room");
  await phone.uploadAreas();
  await phone.completeJob();
  await dashboard.signIn();
  await expect(dashboard.findByRole("row", /9 Completion Court/)).toContainText("Completed");
});

test("acceptance 10: a force-closed scan is recovered with its autosaved mesh", async ({ phone, auditor, page }) => {
  await phone.startBuilding(auditor);
  await phone.startScan("Living room");
  // Versions 1 and 2 are the new building and the new area, so version 3 is the first timed autosave.
  await expect.poll(phone.listStoredPaths, { timeout: 60_000 }).toContainEqual(expect.stringMatching(/record-3$/));
  await page.reload();
  await expect(page.getByRole("dialog")).toContainText(
    /“Living room” at 12 Sample Lane was autosaved on \d+ \w+ \d+, \d\d:\d\d/,
  );
  await phone.pressControl("Keep");
  await expect(phone.findText(/^(9\d|100)% coverage/)).toBeVisible();
  await phone.chooseOptions("Observed", "Wireframe");
  await captureCanvas(page);
  await expect(phone.findText(/mesh is missing/)).toBeHidden();
});

test("acceptance 11: a second user sees none of the first user's buildings", async ({
  phone,
  auditor,
  server,
  page,
}) => {
  await phone.startBuilding(auditor, "11 Private Road");
  await phone.findByRole("tab", "Building").waitFor();
  await phone.pressControl("Back");
  await phone.signOut();
  await phone.signIn(await server.addUser());
  await expect(phone.findText(/^No jobs yet/)).toBeVisible();
  await expect(page.getByText("11 Private Road")).toHaveCount(0);
  await phone.signOut();
  await phone.signIn(auditor);
  await expect(phone.findText("11 Private Road")).toBeVisible();
});

test("acceptance 12: a mismatch with an empty note cannot be submitted", async ({ phone, auditor, server }) => {
  await server.assignJob(auditor);
  await phone.signIn(auditor);
  await phone.pressControl(/^12 Sample Lane/);
  await phone.pressControl("Report mismatch");
  await phone.pressControl("Send report");
  await expect(phone.findText("Say what doesn't match.")).toBeVisible();
  await phone.pressControl("Back");
  await expect(phone.findByRole("button", "Confirm")).toBeVisible();
});
