import { getAssetName } from "../../domain/assets/library.js";
import { describeAttributes } from "../../domain/components/attributes.js";
import {
  describeNetArea,
  formatMeasurement,
  getMeasurement,
  getMeasurementLabel,
  MEASUREMENT_KEYS,
} from "../../domain/components/form.js";
import {
  describeConfidence,
  describeReviewState,
  getMeasurementSource,
  getReviewState,
} from "../../domain/components/review.js";
import { REVIEW_STATE_TONES } from "../../theme/tones.js";
import { Pill } from "../components/controls.jsx";
import { Card, Facts } from "../components/layout.jsx";
import { useUnitSystem } from "../units.js";

export function ReviewPill({ component }) {
  return <Pill tone={REVIEW_STATE_TONES[getReviewState(component)]}>{describeReviewState(component)}</Pill>;
}

export function ComponentDetails({ area, component }) {
  const unitSystem = useUnitSystem();
  const asset = area.assets.find(({ id }) => id === component.assetId);
  return (
    <Card title={component.name} actions={<ReviewPill component={component} />} className="grow">
      <p className="break-words text-muted">{area.name}</p>
      <Facts
        entries={[
          ...MEASUREMENT_KEYS.map((key) => [
            `${getMeasurementLabel(key, component.type)} (${getMeasurementSource(component, key)})`,
            formatMeasurement(key, getMeasurement(component, key), unitSystem),
          ]),
          ...describeAttributes(component).map(({ label, text }) => [label, text ?? "Not given"]),
          ...(asset ? [["Appliance", getAssetName(asset)]] : []),
        ]}
      />
      {component.cutOutAreaM2 > 0 && <p>{describeNetArea(component, unitSystem)}</p>}
      <p className="text-muted">{`${describeConfidence(component)}. ${component.confidenceReason}.`}</p>
    </Card>
  );
}
