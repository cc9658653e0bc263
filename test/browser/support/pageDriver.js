/** Finds controls as a user does, by their visible names. */
export function createPageDriver(page, activate) {
  const findByRole = (role, name) => page.getByRole(role, { name, exact: true }).last();
  const findField = (label) =>
    page.getByLabel(label, { exact: true }).and(page.locator("input, textarea, select")).filter({ visible: true });
  return {
    page,
    findByRole,
    findField,
    findText: (text) => page.getByText(text).filter({ visible: true }).last(),
    pressControl: (name, role = "button") => activate(findByRole(role, name)),

    async pressControls(...names) {
      for (const name of names) await activate(findByRole("button", name));
    },

    async fillFields(valuesByLabel) {
      for (const [label, value] of Object.entries(valuesByLabel)) await findField(label).fill(value);
    },
  };
}
