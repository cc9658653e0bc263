import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { ActivityIndicator, useColorScheme, View } from "react-native";
import { DialogProvider, Logo } from "../components/index.js";
import { AppLockScreen } from "../screens/AppLockScreen.js";
import { CannotUnlockScreen } from "../screens/CannotUnlockScreen.js";
import { AccountContext, useSession } from "../state/hooks.js";
import { usePalette } from "../utils/usePalette.js";
import { AccountStack, SignedOutStack } from "./stacks.js";

function LaunchScreen() {
  return (
    <View className="flex-1 items-center justify-center gap-6">
      <Logo />
      <ActivityIndicator aria-label="Loading" />
    </View>
  );
}

function useNavigationTheme() {
  const palette = usePalette();
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const colors = {
    primary: palette["primary-text"],
    background: palette.canvas,
    card: palette.surface,
    border: palette.line,
  };
  return { ...baseTheme, colors: { ...baseTheme.colors, ...colors } };
}

const CONTENT_BY_PHASE = {
  loading: LaunchScreen,
  signedOut: SignedOutStack,
  ready: AccountStack,
  keyUnreadable: CannotUnlockScreen,
  keyMissing: CannotUnlockScreen,
};

/** Shows the screens for the session's phase. The key discards navigation state and dialogs when the user changes. */
export function SessionGate() {
  const phase = useSession((state) => state.phase);
  const account = useSession((state) => state.account);
  const Content = CONTENT_BY_PHASE[phase];
  return (
    <AccountContext key={account?.user.id} value={account}>
      <DialogProvider>
        <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
          <Content />
        </NavigationContainer>
      </DialogProvider>
      {account && <AppLockScreen />}
    </AccountContext>
  );
}
