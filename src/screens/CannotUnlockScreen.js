import { Button, EmptyState, Screen, useDialog } from "../components/index.js";
import { useSession } from "../state/hooks.js";
import { useTask } from "./shared/useTask.js";

const UNREADABLE_MESSAGE =
  "Sillmark can't read the key that protects your work. Nothing was changed. Unlock the phone and retry.";
const MISSING_MESSAGE =
  "Your audits are on this phone, but their key isn't. That happens after restoring a backup to another phone. Nothing was changed.";

export function CannotUnlockScreen() {
  const { phase, restoreSession, signOut, clearLocalData } = useSession((state) => state);
  const { askConfirmation } = useDialog();
  const { runTask } = useTask();
  const isKeyMissing = phase === "keyMissing";

  async function eraseData() {
    const message = "Areas that were never uploaded are lost, unless the old phone still has them.";
    if (await askConfirmation({ tone: "danger", title: "Erase the locked audits?", message, confirmLabel: "Erase" }))
      await clearLocalData();
  }

  return (
    <Screen
      footer={
        <>
          <Button label="Retry" onPress={() => runTask(restoreSession)} />
          {isKeyMissing && <Button tone="danger" label="Erase and start again" onPress={() => runTask(eraseData)} />}
          <Button tone="plain" label="Sign out" onPress={() => runTask(signOut)} />
        </>
      }
    >
      <EmptyState
        icon="key"
        tone="warning"
        title="Can't unlock"
        message={isKeyMissing ? MISSING_MESSAGE : UNREADABLE_MESSAGE}
      />
    </Screen>
  );
}
