import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { countUnsentAreas, listPlannedRooms } from "../../domain/jobs/areas.js";
import { isCompletionQueued, needsPropertyConfirmation, sortByRecency } from "../../domain/jobs/record.js";
import { formatRoomProgress, JOB_STATUS_LABELS } from "../../domain/jobs/status.js";
import { formatCount } from "../../domain/text.js";
import { JOB_STATUS_TONES } from "../../theme/tones.js";
import { AppText, Banner, Button, EmptyState, IconButton, List, Pill, Row, Screen } from "../components/index.js";
import { useAccountState, useActions } from "../state/hooks.js";
import { useAreaOpener } from "./shared/useAreaOpener.js";
import { useFocusedState } from "./shared/useFocusedState.js";

function JobRow({ record, onPress }) {
  const { job, areas } = record;
  const unsentCount = countUnsentAreas(record);
  return (
    <Row title={job.addressLabel} onPress={onPress}>
      <View className="mt-1 flex-row flex-wrap items-center gap-2">
        <Pill
          tone={JOB_STATUS_TONES[job.status]}
          label={isCompletionQueued(record) ? "Completion queued" : JOB_STATUS_LABELS[job.status]}
        />
        <AppText variant="secondary">
          {formatRoomProgress(listPlannedRooms(record)) ?? formatCount(areas.length, "area")}
        </AppText>
        {unsentCount > 0 && <Pill tone="warning" icon="cloud-upload" label={`${unsentCount} unsent`} />}
        {record.notice && <Pill tone="danger" icon="alert-circle" label="Has a notice" />}
      </View>
    </Row>
  );
}

function SyncBanners() {
  const { reloadUnreadableJobs } = useActions();
  const isOffline = useAccountState((state) => state.isOffline);
  const syncError = useAccountState((state) => state.syncError);
  const unreadableCount = useAccountState((state) => state.unreadableJobCount);
  return (
    <>
      {isOffline && (
        <Banner tone="warning" icon="cloud-offline" message="You're offline. Your jobs still work on this phone." />
      )}
      <Banner tone="danger" message={syncError} />
      {unreadableCount > 0 && (
        <Banner
          tone="danger"
          message={`${formatCount(unreadableCount, "job")} on this phone can't be read. Nothing was deleted.`}
          action={{ label: "Retry", onPress: reloadUnreadableJobs }}
        />
      )}
    </>
  );
}

function useRecoveryOnLaunch(records) {
  const openArea = useAreaOpener();
  const offerRecovery = useEffectEvent(() => {
    const area = records.flatMap((record) => record.areas).find(({ autosave }) => autosave);
    if (area)
      openArea(
        records.find(({ job }) => job.id === area.jobId),
        area,
      );
  });
  useEffect(() => offerRecovery(), []);
}

export function JobsScreen({ navigation }) {
  const { syncWithServer } = useActions();
  const records = sortByRecency(Object.values(useFocusedState((state) => state.records)));
  const isSyncing = useAccountState((state) => state.isSyncing);
  const [isPulling, setIsPulling] = useState(false);
  useRecoveryOnLaunch(records);

  async function refreshJobs() {
    setIsPulling(true);
    await syncWithServer();
    setIsPulling(false);
  }

  const openJob = (record) =>
    navigation.navigate(needsPropertyConfirmation(record) ? "PropertyConfirm" : "Job", { jobId: record.job.id });

  return (
    <Screen
      title="Jobs"
      isScrollable={false}
      banners={<SyncBanners />}
      headerActions={
        <>
          <Button
            isCompact
            tone="surface"
            icon="sync"
            label="Sync"
            className="rounded-full"
            isBusy={isSyncing}
            onPress={syncWithServer}
          />
          <IconButton
            tone="surface"
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate("Settings")}
          />
        </>
      }
      footer={<Button icon="add" label="New building" onPress={() => navigation.navigate("NewBuilding")} />}
    >
      <List
        sections={[
          { title: "Assigned", items: records.filter(({ job }) => job.remoteAssignmentId) },
          { title: "My Buildings", items: records.filter(({ job }) => !job.remoteAssignmentId) },
        ]}
        getKey={(record) => record.job.id}
        renderItem={(record) => <JobRow record={record} onPress={() => openJob(record)} />}
        emptyState={
          <EmptyState
            icon="home"
            message={
              isSyncing ? "Looking for assignments…" : "No jobs yet — create a building or wait for an assignment."
            }
          />
        }
        refreshing={isPulling}
        onRefresh={refreshJobs}
      />
    </Screen>
  );
}
