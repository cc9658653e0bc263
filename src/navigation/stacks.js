import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { KeepAwake } from "../components/index.js";
import { AreaFormScreen } from "../screens/AreaFormScreen.js";
import { AssetFormScreen } from "../screens/assets/AssetFormScreen.js";
import { DesignTemperatureScreen } from "../screens/checks/DesignTemperatureScreen.js";
import { JobsScreen } from "../screens/JobsScreen.js";
import { MismatchScreen } from "../screens/MismatchScreen.js";
import { NewBuildingScreen } from "../screens/NewBuildingScreen.js";
import { PasswordResetScreen } from "../screens/PasswordResetScreen.js";
import { PropertyConfirmScreen } from "../screens/PropertyConfirmScreen.js";
import { ScanScreen } from "../screens/scan/ScanScreen.js";
import { SettingsScreen } from "../screens/SettingsScreen.js";
import { SignInScreen } from "../screens/SignInScreen.js";
import { ViewerScreen } from "../screens/viewer/ViewerScreen.js";
import { useAccountState, useActions } from "../state/hooks.js";
import { useAppStateChange } from "../utils/useAppStateChange.js";
import { JobTabs } from "./JobTabs.js";

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };
// The swipe-back gesture would compete with orbiting the model.
const FULL_SCREEN_OPTIONS = { gestureEnabled: false };

export function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </Stack.Navigator>
  );
}

export function AccountStack() {
  const { syncWithServer } = useActions();
  useAppStateChange((appState) => appState === "active" && syncWithServer());
  const isUploading = useAccountState((state) =>
    Object.values(state.uploads).some((upload) => upload && upload.phase !== "stopped"),
  );
  return (
    <>
      {isUploading && <KeepAwake />}
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Jobs" component={JobsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="NewBuilding" component={NewBuildingScreen} />
        <Stack.Screen name="PropertyConfirm" component={PropertyConfirmScreen} />
        <Stack.Screen name="Mismatch" component={MismatchScreen} />
        <Stack.Screen name="Job" component={JobTabs} />
        <Stack.Screen name="AreaForm" component={AreaFormScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} options={FULL_SCREEN_OPTIONS} />
        <Stack.Screen name="Viewer" component={ViewerScreen} options={FULL_SCREEN_OPTIONS} />
        <Stack.Screen name="AssetForm" component={AssetFormScreen} />
        <Stack.Screen name="DesignTemperature" component={DesignTemperatureScreen} />
      </Stack.Navigator>
    </>
  );
}
