import { requireNativeView, requireOptionalNativeModule } from "expo";
import { Platform } from "react-native";
import { createScannerAdapter } from "../scannerAdapter.js";

const MODULE_NAME = "RoomScanner";

const nativeModule = requireOptionalNativeModule(MODULE_NAME);

// The module exists for iOS only, so its absence is a build fault there and expected elsewhere.
export const scanner = nativeModule
  ? createScannerAdapter(nativeModule)
  : { getSupport: () => (Platform.OS === "ios" ? "notLinked" : "noLidar") };

export const ScannerView = nativeModule ? requireNativeView(MODULE_NAME) : null;
