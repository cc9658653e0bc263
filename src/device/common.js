import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { getRandomValues } from "expo-crypto";
import { v4 as createUuid } from "uuid";
import { cipher } from "./cipher.js";

/** Builds the parts of the Device that work on every platform. */
export function createCommonAdapters(apiUrl) {
  // NetInfo's default probe calls Google. Configuring it later would discard existing listeners.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 204,
  });
  return {
    apiUrl,
    cipher,
    cache: AsyncStorage,
    // Hermes has no global `crypto` for uuid to use.
    createId: () => createUuid({ random: getRandomValues(new Uint8Array(16)) }),
    network: {
      subscribe: (listener) =>
        NetInfo.addEventListener((state) =>
          listener(state.isConnected !== false && state.isInternetReachable !== false),
        ),
    },
  };
}
