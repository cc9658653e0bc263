import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import { describeError, useSessionHold } from "../../state/hooks.js";

/**
 * A form validated by `schema`. If saving throws, the entries are kept and `submitError` says why.
 * With `followsDefaults`, untouched fields follow later changes of `defaultValues`.
 */
export function useSchemaForm(schema, defaultValues, { followsDefaults = false } = {}) {
  useSessionHold();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues,
    values: followsDefaults ? defaultValues : undefined,
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  // A double tap arrives before `isSubmitting` has been rendered.
  const isSubmittingRef = useRef(false);

  async function submitForm(saveValues) {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(saveValues)();
    } catch (error) {
      form.setError("root", { message: describeError(error) });
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return { ...form, isDirty, isSubmitting, submitError: errors.root?.message, submitForm };
}
