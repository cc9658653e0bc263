/** A tinted background and the text colour that has AA contrast on it. `color` is the text's token name. */
export const TONES = {
  neutral: { background: "bg-track", text: "text-ink-soft", color: "ink-soft" },
  primary: { background: "bg-primary-tint", text: "text-primary-text", color: "primary-text" },
  success: { background: "bg-success-tint", text: "text-success-text", color: "success-text" },
  warning: { background: "bg-warning-tint", text: "text-warning-text", color: "warning-text" },
  danger: { background: "bg-danger-tint", text: "text-danger-text", color: "danger-text" },
  indigo: { background: "bg-indigo-tint", text: "text-indigo-text", color: "indigo-text" },
  filled: { background: "bg-primary-fill", text: "text-on-fill", color: "on-fill" },
  filledIndigo: { background: "bg-indigo", text: "text-on-fill", color: "on-fill" },
  surface: { background: "bg-surface", text: "text-ink", color: "ink" },
  plain: { background: "", text: "text-primary-text", color: "primary-text" },
};

export const JOB_STATUS_TONES = {
  assigned: "indigo",
  confirmed: "primary",
  in_progress: "primary",
  uploaded: "success",
  completed: "success",
  mismatch: "warning",
  cancelled: "neutral",
};

export const REVIEW_STATE_TONES = {
  detected: "neutral",
  toCheck: "warning",
  confirmed: "success",
  excluded: "neutral",
};
