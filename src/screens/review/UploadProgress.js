import { useEffect, useState } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { sumBy } from "../../../domain/collections.js";
import { FILE_KINDS } from "../../../domain/handoff/fileKeys.js";
import { formatBytes } from "../../../domain/text.js";
import { AppText, ProgressBar } from "../../components/index.js";
import { useAccountState } from "../../state/hooks.js";

const TASK_STATES = {
  pending: { label: "Waiting", color: "primary" },
  sending: { label: "Sending", color: "primary" },
  done: { label: "Done", color: "success" },
  error: { label: "Error", color: "danger" },
};

export function FileProgressList({ area }) {
  const tasks = useAccountState(
    useShallow((state) => state.uploads[area.jobId]?.tasks.filter((task) => task.areaId === area.id) ?? []),
  );
  if (area.status !== "uploading" && area.status !== "failed") return null;
  return tasks.map(({ id, file, bytes, sentBytes, state }) => (
    <View key={id} className="gap-1">
      <View className="flex-row justify-between gap-2">
        <AppText variant="caption">{`${formatBytes(bytes)} · ${FILE_KINDS[file].label}`}</AppText>
        <AppText variant="caption" className={state === "error" ? "font-bold text-danger-text" : undefined}>
          {TASK_STATES[state].label}
        </AppText>
      </View>
      <ProgressBar
        label={`${area.name}, ${FILE_KINDS[file].label}`}
        percent={(100 * sentBytes) / bytes}
        color={TASK_STATES[state].color}
      />
    </View>
  ));
}

function Countdown({ untilMs }) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 250);
    return () => clearInterval(timer);
  }, []);
  return <AppText variant="label">Next try in {Math.max(0, Math.ceil((untilMs - nowMs) / 1000))} s</AppText>;
}

export function OverallProgress({ upload: { tasks, nextAttemptAtMs } }) {
  const percent = (100 * sumBy(tasks, (task) => task.sentBytes)) / sumBy(tasks, (task) => task.bytes);
  const doneCount = tasks.filter((task) => task.state === "done").length;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <AppText variant="label">{`${doneCount} of ${tasks.length} files · ${Math.floor(percent)}%`}</AppText>
        {nextAttemptAtMs !== null && <Countdown key={nextAttemptAtMs} untilMs={nextAttemptAtMs} />}
      </View>
      <ProgressBar label="Whole upload" percent={percent} />
    </View>
  );
}
