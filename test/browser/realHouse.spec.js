import { isExposed, isUnclassified } from "../../domain/checks/exposure.js";
import { describeAttributes } from "../../domain/components/attributes.js";
import { listAreaComponents } from "../../domain/components/measure.js";
import { getExpectedSide } from "../support/houseWallSides.js";
import { hasRealScans, listScanFiles, readRealRoom } from "../support/realScans.js";
import { findWindowOnCanvas } from "./support/canvas.js";
import { expect, test } from "./support/fixtures.js";

const MAX_TAP_COUNT = 130;

test.skip(!hasRealScans, "SCANS_DIR is unset");

test("two real scans become a completed, tappable building on the dashboard", async ({
  phone,
  auditor,
  dashboard,
  page,
}) => {
  await phone.startBuilding(auditor);
  for (const fileName of ["house/kitchen.json", "paired/living-room.json"]) {
    const { name, roomJson } = readRealRoom(fileName);
    await phone.loadRealRoom(fileName);
    await phone.startScan(name);
    if (name !== "kitchen") await phone.pressControl("Skip");
    await phone.finishScan();
    await page.touchscreen.tap(...(await findWindowOnCanvas(page)));
    const scannedSizes = JSON.parse(roomJson).windows.map(({ dimensions }) =>
      dimensions.slice(0, 2).map((metres) => `${metres.toFixed(2)} m`),
    );
    expect(scannedSizes).toContainEqual([
      await phone.findField("Width").inputValue(),
      await phone.findField("Height").inputValue(),
    ]);
    await phone.chooseOptions("Triple", /^This area/);
    await phone.pressControl("Save");
    await phone.parkArea();
    await phone.setControls({ canRelocalize: false });
  }
  await phone.uploadAreas();
  await phone.completeJob();

  await dashboard.signIn();
  await dashboard.openJobOf(auditor);
  await expect(dashboard.page.getByText("Completed", { exact: true }).first()).toBeVisible();
  await expect(dashboard.findByRole("list", "Handoffs").getByRole("listitem")).toHaveText([
    /2 areas received.*kitchen, living-room/,
  ]);
  await dashboard.findField("Show").selectOption({ label: "living-room" });
  await dashboard.page.mouse.click(...(await findWindowOnCanvas(dashboard.page)));
  await expect(dashboard.findText("Glazing layersTriple")).toBeVisible();
});

test(`the real house is fully described in ${MAX_TAP_COUNT} taps or fewer`, async ({
  phone,
  auditor,
  server,
  page,
}) => {
  await phone.startBuilding(auditor);
  for (const fileName of listScanFiles("house")) {
    await phone.loadRealRoom(fileName);
    await phone.scanAndPark(fileName);
  }

  async function describeComponent(rowPattern, ...options) {
    await phone.pressControl("Component list");
    const row = phone.findByRole("button", rowPattern);
    await expect(async () => {
      await page.getByRole("region").getByRole("button").last().scrollIntoViewIfNeeded({ timeout: 1000 });
      expect(await row.count()).toBe(1);
    }).toPass({ intervals: [50], timeout: 60_000 });
    await phone.pressControl(rowPattern);
    await phone.chooseOptions(...options);
    await phone.pressControl("Save");
  }

  const initialTapCount = phone.getTapCount();
  await phone.pressControl("3D model");
  await phone.pressControl("Suggestions");
  await phone.pressControl(/fully scanned/, "checkbox");
  await phone.pressControl(/^Confirm all furniture/);
  await phone.findByRole("button", /^Confirm all furniture/).waitFor({ state: "detached" });
  await phone.pressControl(/^Confirm detected appliances/);
  await phone.findByRole("button", /^Confirm detected/).waitFor({ state: "detached" });
  await phone.pressControl(/^Accept/);
  await describeComponent(/^Wall.*Exterior/, "Outdoor air", "R-13", /^Building/);
  await describeComponent(/^Window/, "Double", "Wood or vinyl", "Low-e", /^Building/);
  await describeComponent(/^Window.*Double/, "Single", "Metal", "Clear");
  await describeComponent(/^Window.*Double/, "Triple", "Insulated");
  await describeComponent(/^Door.*Exterior/, "Solid", "Wood or vinyl", /^Building/);
  await describeComponent(/^Ceiling/, "R-38", /^Building/);
  await describeComponent(/^Floor/, "None", /^Building/);
  await describeComponent(/^Door.*Interior/, /^Building/);
  await describeComponent(/^Opening/, /^Building/);
  await expect(phone.findByRole("switch", "Needs review (0)")).toBeVisible();
  const tapCount = phone.getTapCount() - initialTapCount;
  console.log(`The house took ${tapCount} taps.`);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);

  await phone.pressControl("Back");
  await phone.uploadAreas();
  const components = listAreaComponents(await server.listReceivedAreas(auditor));
  const listNames = (matchesComponent) => components.filter(matchesComponent).map((component) => component.name);
  const hasGap = (component) =>
    describeAttributes(component).some(({ key, text }) => text === null && key !== "insulationNote");
  expect(listNames((component) => !component.confirmed || isUnclassified(component))).toEqual([]);
  expect(listNames((component) => isExposed(component) && hasGap(component))).toEqual([]);
  expect(
    listNames(
      (component) => component.type === "wall" && ![component.side, "either"].includes(getExpectedSide(component)),
    ),
  ).toEqual([]);
  const glazingLayers = components
    .filter(({ type }) => type === "window")
    .map(({ attributes }) => attributes.glazingLayers);
  expect(glazingLayers.sort()).toEqual([1, ...Array(9).fill(2), 3]);
});
