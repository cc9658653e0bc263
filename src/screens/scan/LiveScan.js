import { useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Button, KeepAwake, Message, StageFooter, StageHeader } from "../../components/index.js";
import { useDevice, useSessionHold } from "../../state/hooks.js";
import { useScanSession } from "../../state/useScanSession.js";
import { useAppStateChange } from "../../utils/useAppStateChange.js";
import { usePalette } from "../../utils/usePalette.js";
import { CoverageSummary, GuidancePrompt, TrackingPill } from "./ScanIndicators.js";
import { useScanExit } from "./useScanExit.js";

function CaptureControls({ store, phase, problem, getSession, onFinish }) {
  const isPaused = phase === "paused";
  return (
    <>
      {problem ? (
        <Message icon="warning" tone="warning" title={problem.title} message={problem.advice} />
      ) : (
        <CoverageSummary store={store} />
      )}
      <View className="flex-row gap-2">
        <Button
          tone="surface"
          icon={isPaused ? "play" : "pause"}
          label={isPaused ? "Resume" : "Pause"}
          disabled={phase === "starting" || phase === "finishing"}
          onPress={() => (isPaused ? getSession().resumeScan() : getSession().pauseScan())}
        />
        <Button
          className="flex-1"
          icon="checkmark"
          label="Finish"
          disabled={phase === "starting"}
          isBusy={phase === "finishing"}
          onPress={onFinish}
        />
      </View>
    </>
  );
}

export function LiveScan({ jobId, areaId, areaName, onRestart }) {
  useSessionHold();
  const navigation = useNavigation();
  const { ScannerView } = useDevice();
  const { store, getSession } = useScanSession(jobId, areaId);
  const phase = useStore(store, (state) => state.phase);
  const problem = useStore(store, (state) => state.problem);
  const { confirmAndFinish, finishScan } = useScanExit({ jobId, areaId, store, getSession });
  useAppStateChange((appState) => appState === "background" && getSession().pauseScan());

  function renderControls() {
    if (phase === "aligning") {
      return (
        <>
          <Message
            className="p-2"
            icon="locate"
            title="Point at the room you just scanned"
            message="That puts this area in the right place in the building."
          />
          <Button tone="surface" label="Skip" onPress={() => getSession().skipAlignment()} />
        </>
      );
    }
    if (phase === "halted") {
      return (
        <>
          <Message className="p-2" icon="warning" tone="warning" title={problem.title} message={problem.advice} />
          <Button label="Keep what was captured" onPress={finishScan} />
          <Button tone="surface" label="Scan again" onPress={onRestart} />
        </>
      );
    }
    return (
      <CaptureControls
        store={store}
        phase={phase}
        problem={problem}
        getSession={getSession}
        onFinish={confirmAndFinish}
      />
    );
  }

  return (
    <View className="flex-1 bg-camera">
      <StatusBar style="light" />
      <KeepAwake />
      <ScannerView style={StyleSheet.absoluteFill} meshColor={usePalette().window} />
      <StageHeader title={areaName} onBack={navigation.goBack} action={<TrackingPill store={store} />} />
      <StageFooter accessory={phase === "scanning" && <GuidancePrompt store={store} />}>{renderControls()}</StageFooter>
    </View>
  );
}
