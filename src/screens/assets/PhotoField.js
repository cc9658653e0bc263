import { fromByteArray as encodeBase64 } from "base64-js";
import { useEffect, useState } from "react";
import { Image, View } from "react-native";
import { AppText, Banner, Button, useDialog } from "../../components/index.js";
import { useActions, useDevice } from "../../state/hooks.js";
import { useTask } from "../shared/useTask.js";

function PhotoPreview({ jobId, photo }) {
  const { readSealedFile } = useActions();
  const [uri, setUri] = useState();
  useEffect(() => {
    // A data URI keeps the decrypted photo off the disk.
    Promise.resolve(photo.bytes ?? readSealedFile(jobId, photo.path)).then(
      (bytes) => setUri(`data:image/jpeg;base64,${encodeBase64(bytes)}`),
      () => setUri(null),
    );
  }, [jobId, photo, readSealedFile]);

  if (uri === null) return <Banner tone="warning" message="This photo is lost. Retake or remove it." />;
  return (
    <View className="h-48 overflow-hidden rounded-control bg-track">
      {uri && <Image accessible aria-label="Rating plate" source={{ uri }} resizeMode="contain" className="flex-1" />}
    </View>
  );
}

/** @param {{ path: string } | { bytes: Uint8Array } | null} props.photo */
export function PhotoField({ jobId, photo, isEditable, onTake, onRemove }) {
  const { camera } = useDevice();
  const { askConfirmation } = useDialog();
  const { runTask } = useTask();

  async function openCamera() {
    if (await camera.requestPermission()) return onTake();
    const message = "Save this appliance first, because iOS restarts the app when camera access changes.";
    if (
      await askConfirmation({
        icon: "camera",
        title: "Sillmark needs the camera",
        message,
        confirmLabel: "Open Settings",
      })
    )
      camera.openSettings();
  }

  return (
    <View className="gap-2">
      {(photo || isEditable) && <AppText variant="label">Rating-plate photo</AppText>}
      {photo && <PhotoPreview jobId={jobId} photo={photo} />}
      {isEditable && (
        <View className="flex-row gap-2">
          <Button
            isCompact
            className="flex-1"
            tone="primary"
            icon="camera"
            label={photo ? "Retake photo" : "Take photo"}
            onPress={() => runTask(openCamera)}
          />
          {photo && <Button isCompact className="flex-1" tone="danger" label="Remove photo" onPress={onRemove} />}
        </View>
      )}
    </View>
  );
}
