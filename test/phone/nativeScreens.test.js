import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import "./nativeDoubles.js";
import { createApp } from "../../App.js";
import { SAMPLE_ROOMS } from "../../dev/scanner/sampleHouse.js";
import { createStandInScanner, DEFAULT_SCANNER_SETTINGS } from "../../dev/scanner/standInScanner.js";
import { createSessionStorage } from "../../src/services/store/sessionStorage.js";
import { createItemStore } from "../support/itemStore.js";
import { nodeCipher } from "../support/nodeCipher.js";
import { createNodeFiles } from "../support/nodeFiles.js";

const WAIT = { timeout: 60_000 };
const directory = mkdtempSync(`${tmpdir()}/sillmark-phone-`);
afterAll(() => rmSync(directory, { recursive: true }));

function listStringsOutsideText(node) {
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

async function pressControls(...names) {
  for (const name of names) {
    const controls = await screen.findAllByRole(/button|radio|tab/, { name, disabled: false }, WAIT);
    expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
    fireEvent.press(controls.at(-1));
  }
}

const fillField = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label, {}, WAIT), text);

// React Native Web accepts trees that crash on iOS, such as a bare string inside a View.
test("the core screens render with React Native's iOS components", async () => {
  const device = {
    apiUrl: "offline://",
    createId: randomUUID,
    cipher: nodeCipher,
    files: createNodeFiles(directory),
    keychain: createItemStore(),
    cache: createItemStore(),
    network: { subscribe: () => () => {} },
    camera: { requestPermission: async () => true },
    scanner: createStandInScanner(() => ({ ...DEFAULT_SCANNER_SETTINGS, sweepDurationMs: 100, room: SAMPLE_ROOMS[3] })),
    ScannerView: () => null,
  };
  await createSessionStorage(device).saveSession({ user: { id: randomUUID() } });
  const App = createApp(device);
  render(<App />);

  await pressControls("New building");
  await fillField("Address", "12 Sample Lane");
  await pressControls("Create building", "Add area");
  await fillField("Name", "Bathroom");
  await pressControls("Start scan");
  await screen.findByText("Ready to finish", {}, WAIT);
  await pressControls(
    "Finish",
    "Component list",
    /^Wall 1/,
    "Exterior",
    "R-13",
    "Save",
    "Suggestions",
    /^Accept/,
    "Park area",
  );
  await pressControls("Appliances", "Add appliance", /^Electric furnace/, "Save", "Checks");
  await waitFor(() => expect(screen.getByText("15000 W")).toBeOnTheScreen(), WAIT);
  await pressControls("Review & Handoff");
  expect(await screen.findByRole("button", { name: "Upload all parked areas" }, WAIT)).toBeEnabled();
});
