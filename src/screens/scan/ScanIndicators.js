import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useStore } from "zustand";
import { GOOD_COVERAGE_PCT, LOW_COVERAGE_PCT, PROMPTS } from "../../../domain/scan/guidance.js";
import { locateCamera } from "../../../domain/scan/liveSummary.js";
import { AppText, FadeIn, FrostedPanel, Icon, Pill, PlanView, ProgressRing } from "../../components/index.js";
import { playSuccessHaptic, playWarningHaptic } from "../../utils/haptics.js";

const STATUS_PILLS = {
  normal: { label: "Tracking normal", tone: "success", icon: "checkmark-circle" },
  limited: { label: "Tracking limited", tone: "warning", icon: "warning" },
  lost: { label: "Tracking lost", tone: "danger", icon: "close-circle" },
  paused: { label: "Paused", tone: "neutral", icon: "pause" },
};

const SURFACE_LABELS = { wallsPct: "Walls", floorPct: "Floor", ceilingPct: "Ceiling" };

export function TrackingPill({ store }) {
  const status = useStore(store, ({ phase, tracking }) => (phase === "scanning" ? tracking : phase));
  return status in STATUS_PILLS ? <Pill className="px-3 py-2" {...STATUS_PILLS[status]} /> : null;
}

export function GuidancePrompt({ store }) {
  const prompt = useStore(store, (state) => state.prompt);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(prompt.text);
    if (prompt.isUrgent) playWarningHaptic();
    if (prompt === PROMPTS.ready) playSuccessHaptic();
  }, [prompt]);
  return (
    <FadeIn key={prompt.text} style={{ alignSelf: "center", maxWidth: "100%" }}>
      <FrostedPanel isDense role="status" className="flex-row items-center gap-2 px-4 py-3">
        <Icon name={prompt.icon} color={prompt.isUrgent ? "warning-text" : "primary-text"} />
        <AppText variant="strong" className="shrink">
          {prompt.text}
        </AppText>
      </FrostedPanel>
    </FadeIn>
  );
}

function getRingColor(coveragePct) {
  if (coveragePct < LOW_COVERAGE_PCT) return "warning";
  return coveragePct < GOOD_COVERAGE_PCT ? "primary" : "success";
}

export function CoverageSummary({ store }) {
  const summary = useStore(store, (state) => state.summary);
  const cameraTransform = useStore(store, (state) => state.cameraTransform);
  const coveragePct = summary?.coveragePct ?? 0;
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 items-center gap-2">
        <ProgressRing label="Coverage" percent={coveragePct} color={getRingColor(coveragePct)} />
        <View className="flex-row self-stretch">
          {Object.entries(SURFACE_LABELS).map(([key, label]) => (
            <View key={key} accessible className="flex-1 items-center">
              <AppText variant="label" className="text-ink">
                {summary?.surfaceCoverage[key] ?? 0}%
              </AppText>
              <AppText variant="caption" className="text-ink-soft">
                {label}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      <View className="h-32 w-32 items-center justify-center rounded-button bg-surface">
        {summary && (
          <PlanView
            label={`Plan of the room, with ${summary.unseenWallCount} walls still unseen`}
            size={116}
            plan={summary.plan}
            marker={cameraTransform && locateCamera(cameraTransform)}
          />
        )}
      </View>
    </View>
  );
}
