import { render, screen } from "@testing-library/react-native";
import "./nativeDoubles.js";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
  requireOptionalNativeModule: () => null,
}));

test("index.js boots to Sign-in without the globals that Hermes lacks", async () => {
  process.env.EXPO_PUBLIC_API_URL = "https://audits.example.com";
  delete process.emitWarning;
  delete globalThis.crypto;
  require("../../index.js");
  const [[App]] = require("expo").registerRootComponent.mock.calls;
  render(<App />);
  expect(await screen.findByRole("button", { name: "Sign in" }, { timeout: 60_000 })).toBeOnTheScreen();
});

test("an iOS build without the module reports that the scanner is not linked", () => {
  expect(require("../../src/device/native/scanner.js").scanner.getSupport()).toBe("notLinked");
});

test.each([undefined, "http://audits.example.com"])("the server address %s is refused", (apiUrl) => {
  expect(() => require("../../src/device/native/apiUrl.js").parseApiUrl(apiUrl)).toThrow(/must be an https URL/);
});
