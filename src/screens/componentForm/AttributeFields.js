import { listAttributeFields } from "../../../domain/components/attributes.js";
import { AppText, ChoiceField, FormTextField } from "../../components/index.js";

const INHERITED_SIDE_NOTES = { exterior: "Exterior, because its wall is.", interior: "Interior, because its wall is." };

export function AttributeFields({ form, preview, isEditable }) {
  return (
    <>
      {listAttributeFields(preview).map(({ key, label, options }) =>
        options ? (
          <ChoiceField
            key={key}
            label={label}
            options={options}
            disabled={!isEditable}
            value={preview.attributes[key]}
            onChange={(value) => form.setValue(`attributes.${key}`, value, { shouldDirty: true })}
          />
        ) : (
          <FormTextField
            key={key}
            control={form.control}
            name={`attributes.${key}`}
            label={label}
            readOnly={!isEditable}
            returnKeyType="done"
          />
        ),
      )}
      {preview.hostWall && ["window", "door"].includes(preview.type) && (
        <AppText variant="caption">
          {INHERITED_SIDE_NOTES[preview.side] ?? "It is exterior when its wall is. That wall has no side yet."}
        </AppText>
      )}
    </>
  );
}
