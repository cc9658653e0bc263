import { FONT_SIZES, PALETTES, RADII, SHADOWS } from "./tokens.js";

const mapEntries = (object, mapEntry) => Object.fromEntries(Object.entries(object).map(mapEntry));
const toVariables = (palette) => mapEntries(palette, ([name, color]) => [`--color-${name}`, color]);

/** The tokens as a Tailwind preset, for the phone app and the dashboard. Colours follow the system appearance. */
export const tailwindPreset = {
  theme: {
    extend: {
      colors: mapEntries(PALETTES.light, ([name]) => [name, `var(--color-${name})`]),
      borderRadius: mapEntries(RADII, ([name, radius]) => [name, `${radius}px`]),
      fontSize: mapEntries(FONT_SIZES, ([name, sizes]) => [name, sizes.map((size) => `${size}px`)]),
      boxShadow: { panel: SHADOWS.panel },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": toVariables(PALETTES.light),
        "@media (prefers-color-scheme: dark)": { ":root": toVariables(PALETTES.dark) },
      }),
  ],
};
