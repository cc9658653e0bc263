import { clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";
import { FONT_SIZES, RADII } from "./tokens.js";

const resolveConflicts = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(RADII) },
    classGroups: { "font-size": [{ text: Object.keys(FONT_SIZES) }] },
  },
});

export const mergeClasses = (...classNames) => resolveConflicts(clsx(classNames));
