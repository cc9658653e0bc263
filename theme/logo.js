/** The mark: a four-pane window on a graduated sill, as stroked paths in a 100 × 100 box. */
export const LOGO_PATHS = [
  { d: "M31 62V26a4 4 0 0 1 4-4h30a4 4 0 0 1 4 4v36", strokeWidth: 5 },
  { d: "M50 22v40M31 42h38", strokeWidth: 3 },
  { d: "M21 63h58a3 3 0 0 1 3 3v11a3 3 0 0 1-3 3H21a3 3 0 0 1-3-3V66a3 3 0 0 1 3-3z", strokeWidth: 4 },
  { d: "M29 80v-8M39.5 80v-5M50 80v-8M60.5 80v-5M71 80v-8", strokeWidth: 3 },
];
