import { zodResolver } from "@hookform/resolvers/zod";
import { useId } from "react";
import { FormProvider, useController, useForm } from "react-hook-form";
import { describeError } from "../api.js";
import { Button, Notice } from "./controls.jsx";

export const INPUT_CLASSES =
  "min-h-11 min-w-0 rounded-control border border-field-line bg-surface px-3 py-2 placeholder:text-muted aria-[invalid=true]:border-danger";

/** Validates with the server's schema, and passes the values as typed to `onSubmit(values, form)`. */
export function Form({ schema, defaultValues, submitLabel, onSubmit, children }) {
  const form = useForm({ resolver: zodResolver(schema, undefined, { raw: true }), defaultValues });
  const { errors, isSubmitting } = form.formState;

  async function submitValues(values) {
    try {
      await onSubmit(values, form);
    } catch (error) {
      form.setError("root", { message: describeError(error) });
    }
  }

  return (
    <FormProvider {...form}>
      <form noValidate className="flex flex-col gap-4" onSubmit={form.handleSubmit(submitValues)}>
        {children}
        {errors.root && <Notice tone="danger">{errors.root.message}</Notice>}
        <Button type="submit" disabled={isSubmitting}>
          {submitLabel}
        </Button>
      </form>
    </FormProvider>
  );
}

export function Field({ as: Input = "input", name, label, hint, ...props }) {
  const id = useId();
  const { field, fieldState } = useController({ name });
  const error = fieldState.error?.message;
  return (
    <div className="flex flex-col gap-1">
      <label htmlFor={id} className="font-semibold text-ink-soft">
        {label}
      </label>
      <Input
        id={id}
        aria-invalid={Boolean(error)}
        aria-describedby={`${id}-note`}
        className={INPUT_CLASSES}
        {...field}
        {...props}
      />
      <p
        id={`${id}-note`}
        role={error && "alert"}
        className={`text-caption ${error ? "font-semibold text-danger-text" : "text-muted"}`}
      >
        {error ?? hint}
      </p>
    </div>
  );
}
