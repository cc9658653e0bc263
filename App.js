import "./global.css";
import Ionicons from "@expo/vector-icons/Ionicons";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { LayoutProvider } from "./src/components/LayoutProvider.js";
import { SessionGate } from "./src/navigation/SessionGate.js";
import { AppContext } from "./src/state/hooks.js";
import { createSessionStore } from "./src/state/sessionStore.js";

/** @param {import("./src/device/interfaces.js").Device} device */
export function createApp(device) {
  const appContext = { device, sessionStore: createSessionStore(device) };
  appContext.sessionStore.getState().restoreSession();
  // Without this, the first icon that is shown is blank until the font has loaded.
  Ionicons.loadFont();

  return function App() {
    return (
      <AppContext value={appContext}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <LayoutProvider>
              <StatusBar style="auto" />
              <SessionGate />
            </LayoutProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AppContext>
    );
  };
}
