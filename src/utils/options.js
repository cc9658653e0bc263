/** Converts a `{ value: label }` table to the options of a choice control. */
export const toOptions = (labelsByValue) => Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
