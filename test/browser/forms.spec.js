import { expect, test } from "./support/fixtures.js";

const KEYBOARD_HEIGHT = 336;

test.beforeEach(async ({ phone, auditor }) => {
  await phone.startBuilding(auditor);
  await phone.scanArea("Living room");
});

test("a tape measurement in feet and inches survives a reload", async ({ phone, page }) => {
  await phone.openComponent("Window 1");
  await phone.fillFields({ Width: " 7’10” " });
  await phone.chooseOptions("Triple", "Imperial");
  await phone.pressControl("Save");
  await phone.findByRole("button", "Park area").waitFor();
  await page.reload();
  await phone.pressControls(/^12 Sample Lane/, /^Living room/);
  await phone.openComponent("Window 1");
  await expect(phone.findField("Width")).toHaveValue(`7' 10"`);
  await expect(phone.findByRole("radio", "Triple")).toBeChecked();
});

test("switching units converts a number that was typed without a unit", async ({ phone }) => {
  await phone.openComponent("Window 1");
  await phone.fillFields({ Width: "1.524" });
  await phone.chooseOptions("Imperial");
  await expect(phone.findField("Width")).toHaveValue(`5' 0"`);
});

test("a failed write keeps the form open with its entries", async ({ phone, page }) => {
  await phone.openComponent("Window 1");
  await phone.fillFields({ Width: "2,4" });
  await phone.setControls({ isDiskFull: true });
  await phone.pressControl("Save");
  await expect(phone.findText(/Free up some storage/)).toBeVisible();
  await expect(phone.findField("Width")).toHaveValue("2,4");
  await phone.setControls({ isDiskFull: false });
  await phone.pressControl("Save");
  await expect(page.getByRole("region")).toBeHidden();
});

test("leaving a changed form asks first", async ({ phone }) => {
  await phone.openComponent("Wall 1");
  await phone.chooseOptions("Exterior");
  await phone.pressControls("Close", "Keep editing", "Back", "Keep editing");
  await expect(phone.findByRole("radio", "Exterior")).toBeChecked();
});

test("the focused field and Save stay in view in the space that a keyboard leaves", async ({ phone, page }) => {
  await phone.openComponent("Wall 1");
  await phone.chooseOptions("Exterior");
  await phone.findField("Insulation note").focus();
  await page.setViewportSize({ width: 390, height: 844 - KEYBOARD_HEIGHT });
  await expect(phone.findField("Insulation note")).toBeInViewport({ ratio: 0.99 });
  await expect(phone.findByRole("button", "Save")).toBeInViewport({ ratio: 0.99 });
});

test("Save and next starts with what needs review and counts progress", async ({ phone }) => {
  await phone.pressControl("Check next");
  await expect(phone.findByRole("heading", "Chair 1")).toBeVisible();
  await phone.pressControl("Save and next");
  await expect(phone.findByRole("region", "Wall 1")).toContainText("1 of 14 checked");
});

test("Undo reverts Apply to similar, also in the form that is open", async ({ phone }) => {
  await phone.openComponent("Window 1");
  await phone.chooseOptions("Triple", "This area (2)");
  await phone.pressControl("Save");
  await phone.openComponent("Window 2");
  await expect(phone.findByRole("radio", "Triple")).toBeChecked();
  await phone.pressControl("Undo");
  await expect(phone.findByRole("radio", "Triple")).not.toBeChecked();
});

test("an added window that is left out and brought back is deducted from its wall", async ({ phone }) => {
  await phone.openComponent("Wall 3");
  await phone.pressControl("Add a window, door or opening");
  await phone.fillFields({ Width: "100 cm", Height: "1,2" });
  await phone.pressControls("Add window", "Leave out", "Bring back", "Save");
  await phone.openComponent("Wall 3");
  await expect(phone.findText("4.50 m² − 1.20 m² cut-outs = 3.30 m² net")).toBeVisible();
});

test("a window wider than its wall gets an error", async ({ phone }) => {
  await phone.openComponent("Window 1");
  await phone.fillFields({ Width: "6" });
  await phone.pressControl("Save");
  await expect(phone.findText("Window 1 (6.00 m) would be wider than Wall 1 (5.20 m).")).toBeVisible();
});

test("an object becomes a linked appliance whose photo reaches the dashboard", async ({
  phone,
  auditor,
  server,
  dashboard,
  page,
}) => {
  await phone.pressControl("Component list");
  await phone.pressControls(
    /^Television 1/,
    "Declare as an appliance",
    "Take photo",
    "Capture",
    "Retake photo",
    "Capture",
    "Save",
  );
  await expect(phone.findByRole("radio", "Television, flat screen")).toBeChecked();
  await phone.pressControl("Save");
  await expect(page.getByRole("region")).toBeHidden();
  await phone.parkArea();
  await phone.uploadAreas();
  const [{ components, assets }] = await server.listReceivedAreas(auditor);
  expect(components.find(({ category }) => category === "television").assetId).toBe(assets[0].id);
  await dashboard.signIn();
  await dashboard.openJobOf(auditor);
  await dashboard.pressControl("Appliances");
  await expect(dashboard.findByRole("img", /^Rating plate/)).toHaveJSProperty("naturalWidth", 640);
});
