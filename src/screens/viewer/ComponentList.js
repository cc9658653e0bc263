import { summarizeAttributes } from "../../../domain/components/attributes.js";
import { resolveComponents } from "../../../domain/components/measure.js";
import { isToCheck } from "../../../domain/components/review.js";
import { formatLength } from "../../../domain/units.js";
import { AppText, EmptyState, List, Row, Sheet } from "../../components/index.js";
import { useUnitSystem } from "../../state/hooks.js";
import { ReviewPill } from "../componentForm/ReviewPill.js";
import { createTurningForm } from "./useViewerSheet.js";

function ComponentRow({ component, onPress }) {
  const unitSystem = useUnitSystem();
  const size = [component.widthM, component.heightM].map((metres) => formatLength(metres, unitSystem)).join(" × ");
  const answers = summarizeAttributes(component);
  return (
    <Row
      title={component.name}
      subtitle={size}
      trailing={<ReviewPill component={component} className="max-w-[45%]" />}
      trailingIcon={null}
      onPress={onPress}
    >
      {answers !== "" && <AppText variant="caption">{answers}</AppText>}
    </Row>
  );
}

export function ComponentList({ areas, view, setSheet }) {
  const sections = areas.map((area) => ({
    key: area.id,
    title: areas.length > 1 ? area.name : undefined,
    items: resolveComponents(area.components).filter((component) => !view.isReviewFilterOn || isToCheck(component)),
  }));
  return (
    <Sheet
      title={view.isReviewFilterOn ? "Components to check" : "Components"}
      isScrollable={false}
      onClose={() => setSheet(null)}
    >
      <List
        sections={sections}
        getKey={(component) => component.id}
        renderItem={(component) => (
          <ComponentRow component={component} onPress={() => setSheet(createTurningForm(component.id))} />
        )}
        emptyState={
          <EmptyState
            icon="list"
            message={view.isReviewFilterOn ? "Nothing here needs review." : "The scan found no components."}
          />
        }
      />
    </Sheet>
  );
}
