import "./src/device/native/polyfills.js";
import { registerRootComponent } from "expo";
import { createApp } from "./App.js";
import { createCommonAdapters } from "./src/device/common.js";
import { parseApiUrl } from "./src/device/native/apiUrl.js";
import { appLock } from "./src/device/native/appLock.js";
import { camera } from "./src/device/native/camera.js";
import { files } from "./src/device/native/files.js";
import { keychain } from "./src/device/native/keychain.js";
import { scanner, ScannerView } from "./src/device/native/scanner.js";

const commonAdapters = createCommonAdapters(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(createApp({ ...commonAdapters, appLock, camera, files, keychain, scanner, ScannerView }));
