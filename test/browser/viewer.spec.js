import { buildHandoff } from "../../dev/buildHandoff.js";
import { buildScan } from "../support/builders.js";
import {
  captureCanvas,
  countChangedPixels,
  dragFingers,
  findWindowOnCanvas,
  measureModelBounds,
} from "./support/canvas.js";
import { expect, test } from "./support/fixtures.js";

const CHANGED_PIXEL_COUNT = 3000;

/** three announces each renderer to its browser extension through this global. */
const observeRenderers = (page) =>
  page.evaluate(() => {
    globalThis.__THREE_DEVTOOLS__ = new EventTarget();
    globalThis.__THREE_DEVTOOLS__.addEventListener("observe", ({ detail }) => {
      if (detail.isWebGLRenderer) globalThis.rendererInfo = detail.info;
    });
  });

test.describe("an area's viewer", () => {
  test.beforeEach(async ({ phone, auditor, page }) => {
    await observeRenderers(page);
    await phone.startBuilding(auditor);
    await phone.scanArea("Living room");
  });

  const measureBounds = async (page) => measureModelBounds(await captureCanvas(page));

  test("draws six different views, and a tap opens the window in each", async ({ phone, page }) => {
    const windowPosition = await findWindowOnCanvas(page);
    const images = [];
    for (const mesh of ["Completed", "Observed"]) {
      for (const appearance of ["Components", "Hybrid", "Wireframe"]) {
        await phone.chooseOptions(mesh, appearance);
        await phone.pressControl("Fit");
        const image = await captureCanvas(page);
        for (const other of images) expect(countChangedPixels(image, other)).toBeGreaterThan(CHANGED_PIXEL_COUNT);
        images.push(image);
        await page.touchscreen.tap(...windowPosition);
        await expect(phone.findByRole("heading", "Window 1")).toBeVisible();
        await phone.pressControl("Close");
      }
    }
  });

  test("orbits on a drag, which opens no form", async ({ page }) => {
    const before = await captureCanvas(page);
    await dragFingers(page, [
      [
        [150, 350],
        [260, 370],
      ],
    ]);
    expect(countChangedPixels(before, await captureCanvas(page))).toBeGreaterThan(CHANGED_PIXEL_COUNT);
    await expect(page.getByRole("region")).toBeHidden();
  });

  test("zooms out on a pinch, and Fit frames the model again", async ({ phone, page }) => {
    const measureWidth = async () => measureBounds(page).then(({ minX, maxX }) => maxX - minX);
    const fittedWidth = await measureWidth();
    await dragFingers(page, [
      [
        [60, 350],
        [150, 350],
      ],
      [
        [330, 350],
        [240, 350],
      ],
    ]);
    expect(await measureWidth()).toBeLessThan(fittedWidth * 0.7);
    await phone.pressControl("Fit");
    await expect.poll(measureWidth).toBeCloseTo(fittedWidth, -1);
  });

  test("pans on a two-finger drag", async ({ page }) => {
    const before = await measureBounds(page);
    await dragFingers(page, [
      [
        [150, 300],
        [150, 420],
      ],
      [
        [250, 300],
        [250, 420],
      ],
    ]);
    const after = await measureBounds(page);
    expect(Math.min(after.minY - before.minY, after.maxY - before.maxY)).toBeGreaterThan(70);
  });

  test("keeps the camera when a form closes", async ({ phone, page }) => {
    await phone.openComponent("Wall 2");
    const withForm = await measureBounds(page);
    await phone.pressControl("Close");
    expect((await measureBounds(page)).maxY).toBeCloseTo(withForm.maxY, -1);
  });

  test("draws nothing while nothing moves", async ({ page }) => {
    await captureCanvas(page);
    const readFrameCount = () => page.evaluate(() => globalThis.rendererInfo.render.frame);
    const frameCount = await readFrameCount();
    await page.waitForTimeout(1000);
    expect(frameCount).toBeGreaterThan(0);
    expect(await readFrameCount()).toBe(frameCount);
  });

  test("shows the same picture after the background", async ({ phone, page }) => {
    await phone.chooseOptions("Observed");
    const before = await captureCanvas(page);
    await phone.setAppVisible(false);
    await expect(page.locator("canvas")).toHaveCount(0);
    await phone.setAppVisible(true);
    expect(countChangedPixels(before, await captureCanvas(page))).toBe(0);
  });

  test("shows the components with a notice when the mesh is missing", async ({ phone, page }) => {
    await phone.parkArea();
    await phone.deleteStoredFiles(/sealed$/);
    await phone.pressControl(/^Living room/);
    await phone.chooseOptions("Observed");
    await expect(phone.findText(/mesh is missing or damaged/)).toBeVisible();
    await findWindowOnCanvas(page);
  });

  test("names the entries that a rescan replaces", async ({ phone }) => {
    await phone.openComponent("Wall 1");
    await phone.pressControls("Save", "Area actions", "Rescan");
    await expect(phone.findText(/Your entries for Wall 1 will be replaced/)).toBeVisible();
    await phone.pressControl("Start rescan");
    await phone.finishScan();
    await phone.openComponent("Wall 1");
    await expect(phone.findText(/^0 of \d+ checked/)).toBeVisible();
  });

  test("reopens a parked area", async ({ phone }) => {
    await phone.parkArea();
    await phone.pressControls(/^Living room/, "Reopen");
    await expect(phone.findByRole("button", "Park area")).toBeVisible();
  });

  test("discards the area after a confirmation", async ({ phone }) => {
    await phone.pressControls("Area actions", "Discard", "Discard area");
    await expect(phone.findText("No areas yet")).toBeVisible();
  });

  test("is read-only once uploaded", async ({ phone }) => {
    await phone.parkArea();
    await phone.uploadAreas();
    await phone.pressControl(/^Living room/);
    await phone.openComponent("Wall 1");
    await expect(phone.findField("Width")).not.toBeEditable();
    await expect(phone.findByRole("button", "Save")).toBeHidden();
  });
});

test("opening and closing 20 areas leaves three's geometry count where it began", async ({
  dashboard,
  server,
  auditor,
}) => {
  const scans = await Promise.all(Array.from({ length: 20 }, () => buildScan()));
  await server.sendHandoff(auditor, buildHandoff(scans, { addressLabel: "20 Area Avenue" }));
  await dashboard.signIn();
  await observeRenderers(dashboard.page);
  await dashboard.pressControl("20 Area Avenue", "link");
  await captureCanvas(dashboard.page);
  const readGeometryCount = () => dashboard.page.evaluate(() => globalThis.rendererInfo.memory.geometries);
  const initialCount = await readGeometryCount();
  for (const { area } of scans) {
    await dashboard.findField("Show").selectOption(area.id);
    await dashboard.pressControls("Observed", "Wireframe");
    await expect.poll(readGeometryCount).toBeGreaterThan(initialCount + 20);
  }
  await dashboard.findField("Show").selectOption("");
  await dashboard.pressControl("Completed");
  await expect.poll(readGeometryCount).toBe(initialCount);
});
