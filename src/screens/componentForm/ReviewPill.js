import { describeReviewState, getReviewState } from "../../../domain/components/review.js";
import { REVIEW_STATE_TONES } from "../../../theme/tones.js";
import { Pill } from "../../components/index.js";

const ICONS = { toCheck: "alert-circle", confirmed: "checkmark-circle", excluded: "eye-off" };

export function ReviewPill({ component, className }) {
  const state = getReviewState(component);
  return (
    <Pill
      className={className}
      label={describeReviewState(component)}
      tone={REVIEW_STATE_TONES[state]}
      icon={ICONS[state]}
    />
  );
}
