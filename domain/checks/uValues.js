// U-values in W/(m²·K). docs/calculations.md lists the sources.

const createAssemblies = (defaultValue, rows) =>
  rows.map(([value, label, uValue]) => ({ value, label, uValue, isDefault: value === defaultValue }));

const ABOVE_GRADE_WALLS = createAssemblies("r11", [
  ["none", "None", 1.33],
  ["r7", "R-7", 0.61],
  ["r11", "R-11", 0.51],
  ["r13", "R-13", 0.47],
  ["r19", "R-19", 0.35],
  ["r21", "R-21", 0.33],
  ["r19_foam", "R-19 + foam", 0.26],
  ["bare_brick", "Bare brick", 1.73],
  ["bare_block", "Bare block", 1.3],
]);
const BELOW_GRADE_WALLS = createAssemblies("deep_none", [
  ["deep_none", "None, full depth", 0.69],
  ["deep_r20_top", "R-20, top part", 0.32],
  ["deep_r20", "R-20, full depth", 0.16],
  ["shallow_none", "None, shallow", 1.73],
  ["shallow_r20", "R-20, shallow", 0.21],
]);
const ATTIC_CEILINGS = createAssemblies("r30", [
  ["none", "None", 2.58],
  ["r11", "R-11", 0.52],
  ["r19", "R-19", 0.3],
  ["r30", "R-30", 0.19],
  ["r38", "R-38", 0.15],
  ["r49", "R-49", 0.11],
  ["r60", "R-60", 0.1],
]);
const ROOF_CEILINGS = createAssemblies("r19", [
  ["none", "None", 1.55],
  ["r11", "R-11", 0.41],
  ["r19", "R-19", 0.27],
  ["r30", "R-30", 0.18],
]);
const EXPOSED_FLOORS = createAssemblies("r19", [
  ["none", "None", 0.96],
  ["r11", "R-11", 0.36],
  ["r19", "R-19", 0.26],
  ["r30", "R-30", 0.18],
]);
const GROUND_FLOORS = createAssemblies("none", [
  ["none", "None", 0.14],
  ["insulated", "Insulated", 0.1],
]);

const ASSEMBLIES_BY_SPACE = {
  ceiling: { attic: ATTIC_CEILINGS, roof: ROOF_CEILINGS },
  floor: { ground: GROUND_FLOORS, unheated: EXPOSED_FLOORS, outdoor_air: EXPOSED_FLOORS },
};

/** Lists the insulation choices for a surface. The list is empty when the surface loses no heat. */
export function listAssemblies(type, { facing, adjacentSpace }) {
  if (type === "wall") return facing === "ground" ? BELOW_GRADE_WALLS : ABOVE_GRADE_WALLS;
  return ASSEMBLIES_BY_SPACE[type]?.[adjacentSpace] ?? [];
}

const SOLID_DOOR_U_VALUE = 2.58;
const FRAMES_WORST_FIRST = ["metal", "metal_thermal_break", "non_metal", "insulated"];
// Gas fill cannot be seen on site, so each row is the air-filled unit wherever the source has one.
const GLAZING_ROWS = [
  { layers: 1, frame: "metal", lowE: false, uValue: 6.59 },
  { layers: 1, frame: "non_metal", lowE: false, uValue: 4.77 },
  { layers: 2, frame: "metal", lowE: false, uValue: 4.32 },
  { layers: 2, frame: "metal_thermal_break", lowE: false, uValue: 3.58 },
  { layers: 2, frame: "metal_thermal_break", lowE: true, uValue: 2.67 },
  { layers: 2, frame: "non_metal", lowE: false, uValue: 2.78 },
  { layers: 2, frame: "non_metal", lowE: true, uValue: 2.16 },
  { layers: 2, frame: "insulated", lowE: true, uValue: 1.7 },
  { layers: 3, frame: "non_metal", lowE: true, uValue: 1.7 },
  { layers: 3, frame: "insulated", lowE: true, uValue: 1.19 },
];

function lookUpGlazing(attributes) {
  const { glazingLayers = 2, frame = "non_metal" } = attributes;
  // The source lists triple glazing and insulated frames with a coating only.
  const lowE = attributes.lowE ?? (glazingLayers === 3 || frame === "insulated");
  const noBetterRows = GLAZING_ROWS.filter(
    (row) =>
      row.layers <= glazingLayers &&
      FRAMES_WORST_FIRST.indexOf(row.frame) <= FRAMES_WORST_FIRST.indexOf(frame) &&
      (lowE || !row.lowE),
  );
  return {
    uValue: Math.min(...noBetterRows.map((row) => row.uValue)),
    isAssumed: ["glazingLayers", "frame", "lowE"].some((key) => attributes[key] === undefined),
  };
}

/** Returns an exposed component's U-value. `isAssumed` is true when a default replaces an unanswered field. */
export function lookUpUValue({ type, attributes }) {
  if (type === "door" && !attributes.glazingLayers) {
    return { uValue: SOLID_DOOR_U_VALUE, isAssumed: attributes.glazingLayers === undefined };
  }
  if (type === "door" || type === "window") return lookUpGlazing(attributes);
  const assemblies = listAssemblies(type, attributes);
  const chosen = assemblies.find((assembly) => assembly.value === attributes.insulation);
  return { uValue: (chosen ?? assemblies.find((assembly) => assembly.isDefault)).uValue, isAssumed: !chosen };
}
