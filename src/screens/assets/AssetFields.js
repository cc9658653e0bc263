import { useController } from "react-hook-form";
import { View } from "react-native";
import { CONDITION_LABELS } from "../../../domain/schemas/assets.js";
import { ChoiceField, FormTextField } from "../../components/index.js";
import { toOptions } from "../../utils/options.js";

export function AssetFields({ control, readOnly }) {
  const { value: condition, onChange } = useController({ control, name: "condition" }).field;
  const textProps = { control, readOnly, className: "min-w-0 flex-1", autoCorrect: false };
  const numberProps = { ...textProps, selectTextOnFocus: true, inputClassName: "font-bold", returnKeyType: "done" };
  return (
    <>
      <View className="flex-row gap-3">
        <FormTextField {...numberProps} name="quantity" label="Quantity" inputMode="numeric" />
        <FormTextField
          {...numberProps}
          name="watts"
          label="Watts each"
          inputMode="decimal"
          hint="Check the rating plate"
        />
      </View>
      <View className="flex-row gap-3">
        <FormTextField
          {...numberProps}
          name="hoursPerDay"
          label="Hours per day"
          inputMode="decimal"
          hint="Blank if unknown"
        />
        <FormTextField
          {...numberProps}
          name="ageYears"
          label="Age in years"
          inputMode="numeric"
          hint="Blank if unknown"
        />
      </View>
      <ChoiceField
        label="Condition"
        options={toOptions(CONDITION_LABELS)}
        disabled={readOnly}
        value={condition}
        onChange={onChange}
      />
      <View className="flex-row gap-3">
        <FormTextField {...textProps} name="make" label="Make" autoCapitalize="words" />
        <FormTextField {...textProps} name="model" label="Model" autoCapitalize="characters" />
      </View>
      <FormTextField
        control={control}
        readOnly={readOnly}
        name="ratingPlate"
        label="Rating-plate text"
        autoCorrect={false}
        multiline
      />
    </>
  );
}
