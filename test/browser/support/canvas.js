import { expect } from "@playwright/test";
import { PNG } from "pngjs";
import { findMaxBy } from "../../../domain/collections.js";
import { computeBounds } from "../../../domain/geometry/polygons.js";

const CANVAS_ONLY_CSS = "body * { visibility: hidden !important; } body canvas { visibility: visible !important; }";
const MIN_MODEL_PIXEL_COUNT = 500;

const readPixel = (image, x, y) => image.data.subarray((y * image.width + x) * 4, (y * image.width + x) * 4 + 3);
const areColorsDifferent = (first, second) => first.some((channel, index) => Math.abs(channel - second[index]) > 8);
const isWindowColor = ([red, green, blue]) => blue - red > 110 && green - red > 60 && blue - green > 40;

function listPixels(image, matchesPixel) {
  const points = [];
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) if (matchesPixel(readPixel(image, x, y), x, y)) points.push([x, y]);
  }
  return points;
}

const listModelPixels = (image) => listPixels(image, (color) => areColorsDifferent(color, readPixel(image, 30, 2)));

/** Returns the canvas's pixels once the model is drawn and at rest. Fails on a blank canvas. */
export async function captureCanvas(page) {
  let previous;
  let current = Buffer.alloc(0);
  await expect(async () => {
    previous = current;
    current = await page.locator("canvas").screenshot({ style: CANVAS_ONLY_CSS, scale: "css" });
    expect(current.equals(previous), "the canvas is at rest").toBe(true);
    expect(listModelPixels(PNG.sync.read(current)).length).toBeGreaterThan(MIN_MODEL_PIXEL_COUNT);
  }).toPass({ timeout: 30_000, intervals: [150] });
  return PNG.sync.read(current);
}

export const measureModelBounds = (image) => computeBounds(listModelPixels(image));

export const countChangedPixels = (first, second) =>
  listPixels(first, (color, x, y) => areColorsDifferent(color, readPixel(second, x, y))).length;

/** Returns the page position of the middle of the largest window on the canvas. */
export async function findWindowOnCanvas(page) {
  const points = listPixels(
    await captureCanvas(page),
    (color, x, y) => x % 3 === 0 && y % 3 === 0 && isWindowColor(color),
  );
  expect(points.length, "a window is drawn").toBeGreaterThan(5);
  const [x, y] = findMaxBy(
    points,
    (point) => points.filter((other) => Math.hypot(other[0] - point[0], other[1] - point[1]) < 25).length,
  );
  const box = await page.locator("canvas").boundingBox();
  return [box.x + x, box.y + y];
}

/** Moves one finger per `[start, end]` path. */
export async function dragFingers(page, paths) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, fraction) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: paths.map(([start, end], id) => ({
        id,
        x: start[0] + (end[0] - start[0]) * fraction,
        y: start[1] + (end[1] - start[1]) * fraction,
      })),
    });
  await sendTouches("touchStart", 0);
  for (let step = 1; step <= 10; step++) await sendTouches("touchMove", step / 10);
  // Lifting at speed would start a fling, and Chromium suppresses the tap that ends one.
  await page.waitForTimeout(150);
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
