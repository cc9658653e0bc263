import { existsSync, readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { getScanPath } from "../../support/realScans.js";
import { TEST_PASSWORD } from "../../support/testServer.js";
import { createPageDriver } from "./pageDriver.js";

const FAST_SWEEP_MS = 200;

export function createPhoneDriver(page) {
  let tapCount = 0;
  const driver = createPageDriver(page, (locator) => {
    tapCount++;
    return locator.tap();
  });
  const { pressControl, fillFields, findByRole } = driver;
  const setControls = (changes) => page.evaluate((state) => globalThis.sillmarkDev.controls.setState(state), changes);

  const listStoredPaths = () => page.evaluate(() => globalThis.sillmarkDev.listPathsUnder("accounts"));

  async function submitSignIn({ email }, password = TEST_PASSWORD) {
    await fillFields({ "E-mail": email, Password: password });
    await pressControl("Sign in");
  }

  async function signIn(user) {
    await submitSignIn(user);
    await findByRole("heading", "Jobs").waitFor();
  }

  async function startScan(name, level = 0) {
    await setControls({ sweepDurationMs: FAST_SWEEP_MS });
    await pressControl("Add area");
    await fillFields({ Name: name, Level: String(level) });
    await pressControl("Start scan");
  }

  async function waitForSweep() {
    await page.waitForFunction(() => {
      const { scanner, controls } = globalThis.sillmarkDev;
      const replay = scanner.getReplay();
      return replay && replay.visibleChunkCount >= replay.chunks.length * controls.getState().sweepLimit;
    });
  }

  /** Pausing collects the whole sweep at once, so the coverage is final afterwards. */
  async function pauseAfterSweep() {
    await waitForSweep();
    await pressControl("Pause");
    await findByRole("button", "Resume").waitFor();
  }

  async function finishScan() {
    await pauseAfterSweep();
    await pressControl("Finish");
    await findByRole("button", "Park area").waitFor();
  }

  async function parkArea() {
    await pressControl("Park area");
    await findByRole("tab", "Building").waitFor();
  }

  return {
    ...driver,
    setControls,
    submitSignIn,
    signIn,
    startScan,
    pauseAfterSweep,
    finishScan,
    parkArea,
    listStoredPaths,
    getTapCount: () => tapCount,
    openTab: (name) => pressControl(name, "tab"),
    readCoverage: async () => Number(await findByRole("progressbar", "Coverage").getAttribute("aria-valuenow")),

    async chooseOptions(...names) {
      for (const name of names) await pressControl(name, "radio");
    },

    async startBuilding(user, address = "12 Sample Lane") {
      await signIn(user);
      await pressControl("New building");
      await fillFields({ Address: address });
      await pressControl("Create building");
    },

    /** Makes a file in SCANS_DIR the next room that the stand-in scanner replays. */
    async loadRealRoom(fileName) {
      const plyPath = getScanPath(fileName.replace(".json", ".ply"));
      const room = {
        name: fileName,
        roomJson: readFileSync(getScanPath(fileName), "utf8"),
        plyBytes: existsSync(plyPath) ? new Uint8Array(readFileSync(plyPath)) : undefined,
      };
      await page.evaluate((files) => globalThis.sillmarkDev.controls.getState().addRoom(files), room);
    },

    /** Ends on the Viewer. */
    async scanArea(name, level) {
      await startScan(name, level);
      await finishScan();
    },

    async scanAndPark(name, level) {
      await startScan(name, level);
      await finishScan();
      await parkArea();
    },

    async openComponent(name) {
      await pressControl("Component list");
      await pressControl(new RegExp(`^${name} `));
      await findByRole("heading", name).waitFor();
    },

    async openAssetForm(typeName) {
      await pressControl("Add appliance");
      await fillFields({ Search: typeName });
      await pressControl(new RegExp(`^${typeName}`));
    },

    async uploadAreas() {
      await pressControl("Review & Handoff", "tab");
      await pressControl("Upload all parked areas");
      await expect(driver.findText(/The dashboard has/)).toBeVisible();
    },

    async completeJob() {
      await pressControl("Mark job complete");
      await driver.findText(/^Job completed/).waitFor();
    },

    async addUnscannedArea(name) {
      await setControls({ hasLidar: false });
      await startScan(name);
      await pressControl("Back to building");
    },

    async deleteStoredFiles(pathPattern) {
      const paths = (await listStoredPaths()).filter((path) => pathPattern.test(path));
      await page.evaluate((filePaths) => Promise.all(filePaths.map(globalThis.sillmarkDev.files.deleteFile)), paths);
    },

    async relaunchApp(controls) {
      await page.addInitScript((initialControls) => (globalThis.sillmarkInitialControls = initialControls), controls);
      await page.reload();
    },

    async signOut() {
      await pressControl("Settings");
      await pressControl("Sign out");
      await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).tap();
    },

    /** React Native Web derives AppState from the document's visibility. */
    setAppVisible: (isVisible) =>
      page.evaluate(
        (value) => {
          Object.defineProperty(document, "visibilityState", { value, configurable: true });
          document.dispatchEvent(new Event("visibilitychange"));
        },
        isVisible ? "visible" : "hidden",
      ),
  };
}
