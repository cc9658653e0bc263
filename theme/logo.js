/** The mark: a four-pane window on a graduated sill, as stroked paths in a 100 × 100 box. */
export const LOGO_PATHS = [
  { d: "M31 62V26a4 4 0 0 1 4-4h30a4 4 0 0 1 4 4v36", strokeWidth: 5 },
  { d: "M50 22v40M31 42h38", strokeWidth: 3 },
  { d: "M21 64h58", strokeWidth: 7 },
  { d: "M22 74v7M36 74v3M50 74v7M64 74v3M78 74v7", strokeWidth: 3 },
];
