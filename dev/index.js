import { registerRootComponent } from "expo";
import { createApp } from "../App.js";
import { createCommonAdapters } from "../src/device/common.js";
import { appLock } from "./device/appLock.js";
import { camera } from "./device/camera.js";
import { controls } from "./device/controls.js";
import { scanner, ScannerView } from "./device/scanner.js";
import { files, keychain, listPathsUnder } from "./device/storage.js";
import { Workbench } from "./panel/Workbench.js";

// Without a port, the API is served from the page's own origin, as it is in the browser tests.
const apiUrl = `${location.protocol}//${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT || location.port}`;

const App = createApp({ ...createCommonAdapters(apiUrl), appLock, camera, files, keychain, scanner, ScannerView });

// The dev panel's controls, for browser tests and the console.
globalThis.sillmarkDev = { controls, scanner, files, keychain, listPathsUnder };

registerRootComponent(() => (
  <Workbench>
    <App />
  </Workbench>
));
