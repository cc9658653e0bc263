import { SAMPLE_ROOMS } from "../../dev/scanner/sampleHouse.js";
import { auditScreen } from "./support/auditScreen.js";
import { captureCanvas, findWindowOnCanvas } from "./support/canvas.js";
import { expect, test } from "./support/fixtures.js";

const LONG_ADDRESS =
  "12345, boulevard de l'Assomption-de-la-Très-Sainte-Trinité, appartement 1204, Trois-Rivières (Québec)";
const LONG_ROOM_NAME = "Chambre d'été à l'arrière, côté jardin et véranda chauffée";

const VARIANTS = {
  "small phone": { viewport: { width: 375, height: 667 } },
  "landscape tablet dark": { viewport: { width: 1180, height: 820 }, colorScheme: "dark" },
  ...(process.env.ALL_SCREENS && {
    phone: { viewport: { width: 390, height: 844 } },
    "portrait tablet": { viewport: { width: 820, height: 1180 } },
  }),
};

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use(options);

    test("the account and assignment screens are accessible", async ({ phone, server, auditor, context }) => {
      await phone.submitSignIn(auditor, "a wrong password");
      await expect(phone.findText("Wrong e-mail or password.")).toBeVisible();
      await auditScreen(phone, "sign-in");
      await phone.pressControl("Forgot password?");
      await auditScreen(phone, "reset");
      await phone.pressControl("Back");
      await phone.signIn(auditor);
      await expect(phone.findText("No jobs yet — create a building or wait for an assignment.")).toBeVisible();
      await auditScreen(phone, "jobs-empty");

      await server.assignJob(auditor);
      await server.assignJob(auditor, {
        addressLabel: LONG_ADDRESS,
        notes: "Clé sous le pot.\n<b>Attention</b> au chien.",
        plannedRooms: [LONG_ROOM_NAME, "Cuisine"],
      });
      await phone.pressControl("Sync");
      await expect(phone.findText("12 Sample Lane")).toBeVisible();
      await context.setOffline(true);
      await phone.pressControl("Sync");
      await auditScreen(phone, "jobs-offline");
      await phone.pressControl(/^12345/);
      await auditScreen(phone, "property-confirm");
      await phone.pressControl("Report mismatch");
      await phone.pressControl("Send report");
      await auditScreen(phone, "mismatch");
      await phone.pressControl("Back");
      await phone.pressControl("Confirm");
      await auditScreen(phone, "building-empty");
      for (const tabName of ["Appliances", "Review & Handoff"]) {
        await phone.openTab(tabName);
        await auditScreen(phone, `${tabName.split(" ")[0].toLowerCase()}-empty`);
      }
      await phone.setControls({ isCameraAllowed: false });
      await phone.pressControl(/^Chambre/);
      await auditScreen(phone, "add-area");
      await phone.pressControl("Start scan");
      await auditScreen(phone, "camera-denied");
      await phone.pressControl("Back");
      await phone.pressControl("Back");
      await phone.pressControl("New building");
      await auditScreen(phone, "new-building");
      await phone.pressControl("Back");
      await phone.pressControl("Settings");
      await auditScreen(phone, "settings");
      await phone.pressControl("App lock", "switch");
      await context.setOffline(false);
      await expect(phone.findByRole("switch", "App lock")).toBeChecked();
      await phone.relaunchApp({ isKeychainLocked: true, isFaceRecognized: false });
      await auditScreen(phone, "cannot-unlock");
      await phone.setControls({ isKeychainLocked: false });
      await phone.pressControl("Retry");
      await auditScreen(phone, "app-lock");
    });

    test("the dashboard's empty, failing and long-text states are accessible", async ({ dashboard, server }) => {
      const auditor = await server.addUser("auditor", {
        displayName: "Équipe d'évaluation énergétique résidentielle de la Mauricie",
      });
      const job = await server.assignJob(auditor, { addressLabel: LONG_ADDRESS, plannedRooms: [LONG_ROOM_NAME] });
      await server.sendRequest(`POST /jobs/${job.id}/mismatch`, {
        user: auditor,
        body: { note: "Le numéro est 12354." },
      });
      await dashboard.page.goto(`${server.url}/dashboard/password#expired`);
      await dashboard.fillFields({ "New password": "a brand new password" });
      await dashboard.pressControl("Set password");
      await expect(dashboard.findText(/has expired/)).toBeVisible();
      await auditScreen(dashboard, "dashboard-password");
      await dashboard.signIn();
      await dashboard.fillFields({ "Search jobs": "trinite" });
      await auditScreen(dashboard, "dashboard-long-names");
      await dashboard.fillFields({ "Search jobs": "nowhere" });
      await expect(dashboard.findText(/^No job matches/)).toBeVisible();
      await auditScreen(dashboard, "dashboard-empty");
      await dashboard.openJobOf(auditor);
      await auditScreen(dashboard, "dashboard-mismatch");
      await dashboard.page.context().setOffline(true);
      await dashboard.pressControl("Users", "link");
      await expect(dashboard.findText(/can't be reached/)).toBeVisible();
      await auditScreen(dashboard, "dashboard-offline");
    });

    test("the audit screens and the dashboard are accessible", async ({
      phone,
      dashboard,
      server,
      auditor,
      page,
      context,
    }) => {
      await server.assignJob(auditor, {
        addressLabel: "12 Sample Lane, Ottawa",
        plannedRooms: SAMPLE_ROOMS.map((room) => room.name),
      });
      await phone.signIn(auditor);
      await phone.pressControl(/^12 Sample/);
      await phone.pressControl("Confirm");
      await phone.setControls({ sweepDurationMs: 200, sweepLimit: 0.3 });
      await phone.pressControl("Living room");
      await phone.pressControl("Start scan");
      await expect(phone.findText(/^Capture /)).toBeVisible();
      await auditScreen(phone, "scan");
      await phone.pressControl("Finish");
      await auditScreen(phone, "scan-confirm");
      await phone.pressControl("Keep scanning");
      await phone.setControls({ sweepLimit: 0.85 });
      await phone.finishScan();
      await phone.setControls({ sweepLimit: 1 });
      await captureCanvas(page);
      await auditScreen(phone, "viewer");
      await page.touchscreen.tap(...(await findWindowOnCanvas(page)));
      await captureCanvas(page);
      await auditScreen(phone, "form-window");
      await phone.chooseOptions("Double", "Wood or vinyl", "Low-e", /^This area/);
      await auditScreen(phone, "form-window-end");
      await phone.pressControl("Save and next");
      await captureCanvas(page);
      await auditScreen(phone, "form-next");
      await phone.pressControl("Close");
      await phone.pressControl("Component list");
      await auditScreen(phone, "component-list");
      await phone.pressControl(/^Wall 1 /);
      await phone.chooseOptions("Exterior", "Outdoor air", "R-13", "Imperial");
      await auditScreen(phone, "form-wall");
      await phone.fillFields({ Width: "900" });
      await phone.pressControl("Save");
      await auditScreen(phone, "form-error");
      await phone.pressControl("Restore width");
      await phone.chooseOptions("Metric");
      await phone.pressControl("Add a window, door or opening");
      await auditScreen(phone, "form-cut-out");
      await phone.pressControl("Close");
      await phone.pressControl("Close");
      await phone.parkArea();

      for (const { name, level } of SAMPLE_ROOMS.slice(1)) {
        await phone.pressControl(name);
        await phone.fillFields({ Level: String(level) });
        await phone.pressControl("Start scan");
        await phone.finishScan();
        await phone.parkArea();
      }
      await phone.findText("Level 1").scrollIntoViewIfNeeded();
      await auditScreen(phone, "building");
      await phone.pressControl("3D model");
      await captureCanvas(page);
      await auditScreen(phone, "building-model");
      await phone.chooseOptions("Ground level");
      await auditScreen(phone, "building-level");
      await phone.chooseOptions("Plan");
      await auditScreen(phone, "building-plan");
      await phone.chooseOptions("3D", "All");
      await phone.pressControl("Suggestions");
      for (const level of ["Level 1", "Ground level", "Basement"])
        await phone.pressControl(new RegExp(`^${level} is fully`), "checkbox");
      await auditScreen(phone, "suggestions");
      await phone.pressControl(/^Accept/);
      await phone.pressControl("Back");

      await phone.openTab("Appliances");
      await phone.pressControl("Add appliance");
      await auditScreen(phone, "asset-type");
      await phone.pressControl(/^Gas or oil furnace/);
      await phone.fillFields({ Make: "Générale Électrique", "Hours per day": "8" });
      await auditScreen(phone, "asset-form");
      await phone.pressControl("Take photo");
      await auditScreen(phone, "asset-camera");
      await phone.pressControl("Capture");
      await phone.pressControl("Save");
      await auditScreen(phone, "appliances");
      await phone.openTab("Checks");
      await phone.pressControl(/^Outdoor design temperature Assumed/);
      await auditScreen(phone, "design-temperature");
      await phone.fillFields({ "Search cities": "ottawa" });
      await phone.pressControl(/^Ottawa/);
      await auditScreen(phone, "checks");
      await phone.openTab("Review & Handoff");
      await auditScreen(phone, "review");
      await context.setOffline(true);
      await phone.pressControl("Upload all parked areas");
      await page.getByText("Error", { exact: true }).evaluate((element) => element.scrollIntoView({ block: "center" }));
      await auditScreen(phone, "upload-failed");
      await context.setOffline(false);
      await phone.pressControl("Mark job complete");
      await auditScreen(phone, "upload-done");

      await dashboard.page.goto(server.url);
      await auditScreen(dashboard, "dashboard-sign-in");
      await dashboard.signIn();
      await auditScreen(dashboard, "dashboard-jobs");
      await dashboard.pressControl("New assignment", "link");
      await dashboard.pressControl("Create assignment");
      await auditScreen(dashboard, "dashboard-assignment");
      await dashboard.pressControl("Users", "link");
      await auditScreen(dashboard, "dashboard-users");
      await dashboard.openJobOf(auditor);
      await dashboard.findField("Show").selectOption("0");
      for (const section of ["Overview", "Component list", "Appliances", "Checks"]) {
        await dashboard.pressControl(section);
        await auditScreen(dashboard, `dashboard-${section.toLowerCase()}`);
      }
    });
  });
}
