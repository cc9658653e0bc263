import { useState } from "react";
import { searchCities } from "../../../domain/checks/cities.js";
import { createTemperatureFormSchema } from "../../../domain/schemas/jobs.js";
import { formatTemperature } from "../../../domain/units.js";
import {
  EmptyState,
  FormTextField,
  List,
  MEASUREMENT_INPUT_PROPS,
  Row,
  Screen,
  SegmentedControl,
  TextField,
} from "../../components/index.js";
import { useActions, useUnitSystem } from "../../state/hooks.js";
import { toOptions } from "../../utils/options.js";
import { FormFooter } from "../shared/FormFooter.js";
import { useLeaveGuard } from "../shared/useLeaveGuard.js";
import { useSchemaForm } from "../shared/useSchemaForm.js";
import { useTask } from "../shared/useTask.js";

const SOURCE_OPTIONS = toOptions({ city: "From a city", typed: "Type it" });

export function DesignTemperatureScreen({ navigation, route }) {
  const unitSystem = useUnitSystem();
  const { setDesignTemperature } = useActions();
  const { runTask } = useTask();
  const [source, setSource] = useState("city");
  const [query, setQuery] = useState("");
  const form = useSchemaForm(createTemperatureFormSchema(unitSystem), { outdoorC: "" });
  const releaseGuard = useLeaveGuard(form.isDirty);
  const isTyped = source === "typed";

  async function saveTemperature({ city = null, outdoorC }) {
    await setDesignTemperature(route.params.jobId, { city, outdoorC });
    releaseGuard();
    navigation.goBack();
  }

  return (
    <Screen
      title="Design temperature"
      onBack={navigation.goBack}
      isScrollable={isTyped}
      banners={
        <>
          <SegmentedControl label="Source" options={SOURCE_OPTIONS} value={source} onChange={setSource} />
          {!isTyped && (
            <TextField
              label="Search cities"
              inputMode="search"
              autoCorrect={false}
              value={query}
              onChangeText={setQuery}
            />
          )}
        </>
      }
      footer={isTyped && <FormFooter form={form} label="Save" onSave={saveTemperature} />}
    >
      {isTyped ? (
        <FormTextField
          {...MEASUREMENT_INPUT_PROPS}
          control={form.control}
          name="outdoorC"
          label={`Outdoor temperature (${unitSystem === "imperial" ? "°F" : "°C"})`}
          autoFocus
        />
      ) : (
        <List
          sections={[{ items: searchCities(query) }]}
          getKey={({ city }) => city}
          renderItem={(entry) => (
            <Row
              title={entry.city}
              value={formatTemperature(entry.outdoorC, unitSystem)}
              onPress={() => runTask(() => saveTemperature(entry))}
            />
          )}
          emptyState={
            <EmptyState icon="search" title="No such city" message="Choose a nearby one, or type the temperature." />
          }
        />
      )}
    </Screen>
  );
}
