import { UNIT_SYSTEM_OPTIONS } from "../../../domain/units.js";
import { ChoiceField } from "../../components/index.js";
import { useActions, useUnitSystem } from "../../state/hooks.js";
import { useTask } from "./useTask.js";

export function UnitSwitch({ onBeforeChange }) {
  const { savePreferences } = useActions();
  const { runTask } = useTask();

  function changeUnits(unitSystem) {
    onBeforeChange?.();
    runTask(() => savePreferences({ unitSystem }));
  }

  return <ChoiceField label="Units" options={UNIT_SYSTEM_OPTIONS} value={useUnitSystem()} onChange={changeUnits} />;
}
