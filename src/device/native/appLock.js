import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

export const appLock = {
  // Unlike isEnrolledAsync, this also counts a passcode without biometrics.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  authenticate: async () =>
    (await authenticateAsync({ promptMessage: "Unlock Sillmark", disableDeviceFallback: false })).success,
};
