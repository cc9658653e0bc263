import { View } from "react-native";
import {
  BLOCK_LOAD_CAVEAT,
  computeBlockLoad,
  INDOOR_DESIGN_C,
  PRELIMINARY_BANNER,
} from "../../../domain/checks/blockLoad.js";
import { listReadinessItems, UNCOLLECTED_F280_INPUTS } from "../../../domain/checks/readiness.js";
import { isJobCancelled } from "../../../domain/jobs/record.js";
import { formatHeatLossFactors, formatTemperature, formatWatts } from "../../../domain/units.js";
import { AppText, Banner, Card, Row, RowGroup } from "../../components/index.js";
import { useUnitSystem } from "../../state/hooks.js";
import { JobScreen } from "../shared/JobScreen.js";
import { useFocusedRecord } from "../shared/useFocusedState.js";

const keepUnitsAttached = (text) => text.replace(/(\d) (?=[^×=])/g, "$1\u00a0");

function BlockLoadCard({ load }) {
  return (
    <Card className="gap-2">
      <View accessible>
        <AppText variant="label">Block load</AppText>
        <AppText variant="title">{formatWatts(load.blockLoadW)}</AppText>
      </View>
      {Object.entries({ "Connected appliances": load.appliancesW, "Envelope heat loss": load.envelopeW }).map(
        ([label, watts]) => (
          <View key={label} accessible className="flex-row justify-between gap-3">
            <AppText className="shrink">{label}</AppText>
            <AppText variant="strong">{formatWatts(watts)}</AppText>
          </View>
        ),
      )}
      <AppText variant="secondary">{BLOCK_LOAD_CAVEAT}</AppText>
    </Card>
  );
}

export function ChecksScreen({ navigation, route }) {
  const { jobId } = route.params;
  const record = useFocusedRecord(jobId);
  const unitSystem = useUnitSystem();
  const load = computeBlockLoad(record.areas, record.job.designTemperature);
  const items = listReadinessItems(record);
  const editTemperature = isJobCancelled(record)
    ? undefined
    : () => navigation.navigate("DesignTemperature", { jobId });

  function getFixAction({ key, ready, componentId }) {
    if (ready) return undefined;
    if (key === "design_temperature") return editTemperature;
    const hasModel = record.areas.some((area) => area.components.length > 0);
    return () =>
      key !== "rooms" && hasModel
        ? navigation.navigate("Viewer", { jobId, componentId })
        : navigation.navigate("Building");
  }

  const renderLossRow = (row) => (
    <Row
      key={row.key}
      title={row.label}
      subtitle={keepUnitsAttached(formatHeatLossFactors(row, unitSystem))}
      value={formatWatts(row.watts)}
    />
  );

  return (
    <JobScreen record={record} title="Checks" banners={<Banner tone="warning" message={PRELIMINARY_BANNER} />}>
      <BlockLoadCard load={load} />
      <RowGroup title="Inputs">
        <Row
          title="Outdoor design temperature"
          subtitle={`${load.temperatureSource} · ${formatTemperature(INDOOR_DESIGN_C, unitSystem)} indoors`}
          value={formatTemperature(load.outdoorC, unitSystem)}
          onPress={editTemperature}
        />
        {load.envelopeRows.map(renderLossRow)}
      </RowGroup>
      <RowGroup title="Not in the block load">
        {load.omittedRows.map(renderLossRow)}
        {load.omittedNotes.map((note) => (
          <Row key={note} title={note} />
        ))}
      </RowGroup>
      <RowGroup
        title="CSA F280 readiness"
        detail={`${items.filter((item) => item.ready).length} of ${items.length} ready`}
      >
        {items.map((item) => (
          <Row
            key={item.key}
            icon={item.ready ? "checkmark-circle" : "ellipse-outline"}
            iconColor={item.ready ? "success-text" : "warning-text"}
            title={item.label}
            subtitle={`${item.ready ? "Ready" : "Not ready"} · ${item.note}`}
            onPress={getFixAction(item)}
          />
        ))}
      </RowGroup>
      <Card className="gap-1">
        <AppText variant="label">F280 inputs that Sillmark does not collect</AppText>
        {UNCOLLECTED_F280_INPUTS.map((input) => (
          <AppText key={input} variant="secondary">
            • {input}
          </AppText>
        ))}
      </Card>
    </JobScreen>
  );
}
