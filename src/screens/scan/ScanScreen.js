import { useEffect, useState } from "react";
import { findArea } from "../../../domain/jobs/areas.js";
import { Button, EmptyState, Screen } from "../../components/index.js";
import { useAccountState, useDevice } from "../../state/hooks.js";
import { useAppStateChange } from "../../utils/useAppStateChange.js";
import { LiveScan } from "./LiveScan.js";

const BLOCKED_STATES = {
  noLidar: {
    icon: "cube-outline",
    title: "This device can't do 3D scanning.",
    message: "Use an iPhone or iPad with LiDAR. You can still declare appliances on this one.",
  },
  notLinked: {
    icon: "construct",
    title: "The scanner isn't linked in this build.",
    message: "Ask for a build of Sillmark that includes the room scanner.",
  },
  denied: {
    icon: "camera",
    title: "Sillmark needs the camera",
    message: "Allow camera access in Settings to scan this area.",
  },
};

/** Returns "pending", "granted" or "denied". Nothing is requested unless `shouldRequest`. */
function useCameraPermission(shouldRequest) {
  const { camera } = useDevice();
  const [permission, setPermission] = useState("pending");
  const [foregroundCount, setForegroundCount] = useState(0);
  useAppStateChange(
    (appState) => appState === "active" && permission === "denied" && setForegroundCount(foregroundCount + 1),
  );
  useEffect(() => {
    if (shouldRequest) camera.requestPermission().then((isGranted) => setPermission(isGranted ? "granted" : "denied"));
  }, [camera, shouldRequest, foregroundCount]);
  return permission;
}

export function ScanScreen({ navigation, route }) {
  const { jobId, areaId } = route.params;
  const { scanner, camera } = useDevice();
  const areaName = useAccountState((state) => findArea(state.records[jobId], areaId).name);
  const [support] = useState(scanner.getSupport);
  const permission = useCameraPermission(support === "supported");
  const [attemptCount, setAttemptCount] = useState(0);

  if (permission === "granted") {
    return (
      <LiveScan
        key={attemptCount}
        jobId={jobId}
        areaId={areaId}
        areaName={areaName}
        onRestart={() => setAttemptCount(attemptCount + 1)}
      />
    );
  }
  const blockedState = BLOCKED_STATES[support] ?? BLOCKED_STATES[permission];
  const footerAction =
    permission === "denied"
      ? { label: "Open Settings", onPress: camera.openSettings }
      : { label: "Back to building", onPress: navigation.goBack };
  return (
    <Screen
      title="Scan"
      subtitle={areaName}
      onBack={navigation.goBack}
      footer={blockedState && <Button {...footerAction} />}
    >
      {blockedState && <EmptyState tone="warning" {...blockedState} />}
    </Screen>
  );
}
