import { StatusBar } from "expo-status-bar";
import { useRef, useState } from "react";
import { View } from "react-native";
import { RuleError } from "../../../domain/errors.js";
import { LIMITS } from "../../../domain/limits.js";
import { formatBytes } from "../../../domain/text.js";
import { Button, StageFooter, StageHeader } from "../../components/index.js";
import { useDevice } from "../../state/hooks.js";
import { useTask } from "../shared/useTask.js";

export function PhotoCapture({ onCapture, onBack }) {
  const { PhotoView } = useDevice().camera;
  const photoViewRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const { runTask, isRunning } = useTask();

  async function takePhoto() {
    const bytes = await photoViewRef.current.takePhoto();
    if (bytes.length > LIMITS.photoBytes)
      throw new RuleError(`This photo is past the limit of ${formatBytes(LIMITS.photoBytes)}.`);
    onCapture(bytes);
  }

  return (
    <View className="flex-1 bg-camera">
      <StatusBar style="light" />
      <PhotoView ref={photoViewRef} onReady={() => setIsReady(true)} />
      <StageHeader title="Rating plate" subtitle="Fill the picture with the plate" onBack={onBack} />
      <StageFooter>
        <Button
          icon="camera"
          label="Capture"
          disabled={!isReady}
          isBusy={isRunning}
          onPress={() => runTask(takePhoto)}
        />
      </StageFooter>
    </View>
  );
}
