import { Switch } from "react-native";
import { RuleError } from "../../domain/errors.js";
import { formatCount } from "../../domain/text.js";
import { Button, Card, Row, RowGroup, Screen, useDialog } from "../components/index.js";
import { useAccountState, useActions, useDevice, useSession, useUser } from "../state/hooks.js";
import { UnitSwitch } from "./shared/UnitSwitch.js";
import { useTask } from "./shared/useTask.js";

const describeUnsent = (count) =>
  count === 0 ? "No area is unsent." : `${formatCount(count, "area is", "areas are")} unsent.`;

export function SettingsScreen({ navigation }) {
  const user = useUser();
  const { appLock } = useDevice();
  const { signOut, clearLocalData } = useSession((state) => state);
  const { savePreferences, countAllUnsentAreas } = useActions();
  const isAppLockEnabled = useAccountState((state) => state.preferences.isAppLockEnabled);
  const { askConfirmation } = useDialog();
  const { runTask } = useTask();

  async function toggleAppLock() {
    if (!isAppLockEnabled && !(await appLock.isAvailable())) throw new RuleError("Set a passcode on this phone first.");
    await savePreferences({ isAppLockEnabled: !isAppLockEnabled });
  }

  async function confirmSignOut() {
    const message = `${describeUnsent(await countAllUnsentAreas())} Your work stays on this phone, hidden until you sign in again. Signing in needs a connection.`;
    if (await askConfirmation({ icon: "log-out", title: "Sign out?", message, confirmLabel: "Sign out" }))
      await signOut();
  }

  async function confirmClear() {
    const message = `${describeUnsent(await countAllUnsentAreas())} Everything that this account hasn't sent from this phone is deleted for good.`;
    if (
      await askConfirmation({
        tone: "danger",
        icon: "trash",
        title: "Clear local data?",
        message,
        confirmLabel: "Delete my local data",
      })
    ) {
      await clearLocalData();
    }
  }

  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <RowGroup>
        <Row icon="person-circle" title={user.displayName} subtitle={user.email} />
        <Row
          icon="lock-closed"
          title="App lock"
          subtitle="Face ID or passcode at launch and after the background"
          trailing={
            <Switch aria-label="App lock" value={isAppLockEnabled} onValueChange={() => runTask(toggleAppLock)} />
          }
        />
      </RowGroup>
      <Card>
        <UnitSwitch />
      </Card>
      <Button tone="primary" icon="log-out" label="Sign out" onPress={() => runTask(confirmSignOut)} />
      <Button tone="danger" icon="trash" label="Clear local data" onPress={() => runTask(confirmClear)} />
    </Screen>
  );
}
