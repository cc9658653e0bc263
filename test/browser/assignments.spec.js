import { dragFingers } from "./support/canvas.js";
import { expect, test } from "./support/fixtures.js";

test("an assignment goes from the coordinator's form, through an offline audit, to completed", async ({
  phone,
  auditor,
  dashboard,
  context,
}) => {
  await dashboard.signIn();
  await dashboard.pressControl("New assignment", "link");
  await dashboard.fillFields({
    Address: "5 rue de l'Été <b>",
    Notes: "Side door",
    "Planned rooms": "Living room\r\n\r\n  Kitchen\n",
  });
  await dashboard.findField("Auditor").selectOption(auditor.id);
  await dashboard.pressControl("Create assignment");
  await expect(dashboard.findByRole("heading", "5 rue de l'Été <b>")).toBeVisible();

  await phone.signIn(auditor);
  await phone.findText("0/2 rooms").waitFor();
  await context.setOffline(true);
  await expect(phone.findText(/You're offline/)).toBeVisible();
  await phone.pressControls(/^5 rue/, "Confirm");
  for (const roomName of ["Living room", "Kitchen"]) {
    await phone.setControls({ sweepDurationMs: 200 });
    await phone.pressControls(roomName, "Start scan");
    await phone.finishScan();
    await phone.pressControls("Suggestions", /^Accept/);
    await phone.parkArea();
  }
  await phone.openTab("Checks");
  await phone.pressControl(/^Outdoor design temperature Assumed/);
  await phone.chooseOptions("Type it");
  await phone.fillFields({ "Outdoor temperature (°C)": "−18" });
  await phone.pressControl("Save");
  await phone.findByRole("button", /^Outdoor design temperature Typed/).waitFor();
  const blockLoadText = await phone.findText(/^Block load\d{3,} W$/).textContent();

  await context.setOffline(false);
  await phone.uploadAreas();
  await phone.completeJob();
  await dashboard.page.reload();
  await expect(dashboard.findText(/^CompletedTest auditor · 2\/2 rooms$/)).toBeVisible();
  await dashboard.pressControl("Checks");
  await expect(dashboard.findText(blockLoadText)).toBeVisible();
});

test("a mismatch reported with no signal reaches the coordinator, who re-issues the job", async ({
  phone,
  auditor,
  dashboard,
  server,
  context,
}) => {
  await server.assignJob(auditor);
  await phone.signIn(auditor);
  await phone.pressControls(/^12 Sample Lane/, "Report mismatch");
  await context.setOffline(true);
  await phone.fillFields({ Note: "This is number 21" });
  await phone.pressControl("Send report");
  await phone.findText(/You reported a mismatch/).waitFor();
  await context.setOffline(false);
  await expect.poll(() => server.database("jobs").where({ userId: auditor.id }).pluck("status")).toEqual(["mismatch"]);

  await dashboard.signIn();
  await dashboard.openJobOf(auditor);
  await expect(dashboard.findText(/This is number 21/)).toBeVisible();
  await dashboard.pressControl("Edit", "link");
  await dashboard.fillFields({ Address: "21 Sample Lane" });
  await dashboard.pressControls("Save changes", "Re-issue");
  await dashboard.findText(/^Assigned$/).waitFor();
  await phone.pressControls("Back", "Sync");
  await expect(phone.findByRole("button", /^21 Sample Lane Assigned/)).toBeVisible();
});

test("a cancelled job is read-only with a notice", async ({ phone, auditor, dashboard, server }) => {
  await server.assignJob(auditor);
  await phone.signIn(auditor);
  await dashboard.signIn();
  await dashboard.openJobOf(auditor);
  dashboard.page.once("dialog", (dialog) => dialog.accept());
  await dashboard.pressControl("Cancel job");
  await dashboard.findText(/^Cancelled$/).waitFor();
  await phone.pressControls("Sync", /^12 Sample Lane Cancelled/);
  await expect(phone.findText(/cancelled, so it is read-only/)).toBeVisible();
  await expect(phone.findByRole("button", "Add area")).toBeHidden();
});

test("a readiness gap leads to the form that fixes it", async ({ phone, auditor }) => {
  await phone.startBuilding(auditor);
  await phone.scanAndPark("Living room");
  await phone.openTab("Checks");
  await phone.pressControl(/^Every window has glazing layers Not ready/);
  await expect(phone.findByRole("region", "Window 1")).toBeVisible();
});

test("swiping an appliance deletes it after a confirmation", async ({ phone, auditor, page }) => {
  await phone.startBuilding(auditor);
  await phone.addUnscannedArea("Basement");
  await phone.openTab("Appliances");
  await phone.openAssetForm("Freezer");
  await phone.pressControl("Save");
  const { y } = await phone.findByRole("button", /^Freezer 1 ×/).boundingBox();
  await dragFingers(page, [
    [
      [320, y + 30],
      [120, y + 30],
    ],
  ]);
  await phone.pressControl("Delete appliance");
  await expect(phone.findText("No appliances declared.")).toBeVisible();
});
