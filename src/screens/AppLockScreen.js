import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState, Keyboard, View } from "react-native";
import { AppText, Button, Logo, Screen } from "../components/index.js";
import { useAccountState, useSession } from "../state/hooks.js";
import { useAppStateChange } from "../utils/useAppStateChange.js";

/** Covers the app while it is locked, and while it is inactive so that the app switcher shows no content. */
export function AppLockScreen() {
  const isEnabled = useAccountState((state) => state.preferences.isAppLockEnabled);
  const { isAppLocked, lockApp, unlockApp } = useSession((state) => state);
  const [isActive, setIsActive] = useState(AppState.currentState === "active");
  // The Face ID prompt itself makes the app inactive, so the prompt is automatic only once per lock.
  const hasPromptedRef = useRef(false);

  useAppStateChange((appState) => {
    setIsActive(appState === "active");
    if (appState !== "background" || !isEnabled) return;
    hasPromptedRef.current = false;
    Keyboard.dismiss();
    lockApp();
  });

  const promptOnce = useEffectEvent(() => {
    if (!hasPromptedRef.current) unlockApp();
    hasPromptedRef.current = true;
  });
  useEffect(() => {
    if (isAppLocked && isActive) promptOnce();
  }, [isAppLocked, isActive]);

  if (!isAppLocked && (isActive || !isEnabled)) return null;
  return (
    <View role="dialog" aria-modal aria-label="Sillmark is locked" className="absolute inset-0">
      <Screen footer={isAppLocked && <Button label="Unlock" icon="lock-open" onPress={unlockApp} />}>
        <View className="grow items-center justify-center gap-4">
          <Logo />
          <AppText variant="heading">Sillmark is locked</AppText>
        </View>
      </Screen>
    </View>
  );
}
