import { useNavigation } from "@react-navigation/native";
import { CANCELLED_NOTICE, isJobCancelled } from "../../../domain/jobs/record.js";
import { Banner, Screen } from "../../components/index.js";
import { useActions } from "../../state/hooks.js";
import { useTask } from "./useTask.js";

/** A Screen for one job, with its address and notices. */
export function JobScreen({ record, banners, ...props }) {
  const navigation = useNavigation();
  const { dismissNotice } = useActions();
  const { runTask } = useTask();
  const dismissAction = { label: "OK", onPress: () => runTask(() => dismissNotice(record.job.id)) };
  return (
    <Screen
      subtitle={record.job.addressLabel}
      onBack={navigation.goBack}
      banners={
        <>
          {isJobCancelled(record) && <Banner icon="lock-closed" message={CANCELLED_NOTICE} />}
          <Banner tone="warning" message={record.notice} action={dismissAction} />
          {banners}
        </>
      }
      {...props}
    />
  );
}
