import { mergeClasses } from "../../theme/classNames.js";
import { TONES } from "../../theme/tones.js";

const getToneClasses = (tone) => [TONES[tone].background, TONES[tone].text];

export function Button({ as: Element = "button", tone = "filled", icon: Icon, className, children, ...props }) {
  return (
    <Element
      type={Element === "button" ? "button" : undefined}
      className={mergeClasses(
        "inline-flex min-h-11 items-center justify-center gap-2 whitespace-nowrap rounded-control px-4 font-bold transition-transform hover:brightness-95 active:scale-[0.98] disabled:opacity-50",
        getToneClasses(tone),
        className,
      )}
      {...props}
    >
      {Icon && <Icon size={18} aria-hidden />}
      {children}
    </Element>
  );
}

export function Pill({ tone = "neutral", className, ...props }) {
  return (
    <span
      className={mergeClasses(
        "inline-block whitespace-nowrap rounded-full px-2.5 py-1 text-caption font-semibold",
        getToneClasses(tone),
        className,
      )}
      {...props}
    />
  );
}

export function Notice({ tone = "neutral", className, ...props }) {
  return (
    <div
      role={tone === "danger" ? "alert" : "status"}
      className={mergeClasses(
        "flex items-center justify-between gap-4 rounded-button px-4 py-3 font-medium",
        getToneClasses(tone),
        className,
      )}
      {...props}
    />
  );
}

export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <div role="group" aria-label={label} className="inline-flex flex-wrap rounded-control bg-track p-0.5">
      {options.map((option) => (
        <button
          key={option.label}
          type="button"
          aria-pressed={option.value === value}
          className="min-h-10 rounded-control px-3 font-semibold text-muted aria-pressed:bg-thumb aria-pressed:text-ink aria-pressed:shadow"
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </button>
      ))}
    </div>
  );
}
