export const MIB = 1024 * 1024;

export const LIMITS = {
  meshBytes: 128 * MIB,
  photoBytes: 25 * MIB,
  areaJsonBytes: 4 * MIB,
  manifestBytes: 2 * MIB,
  jsonBodyBytes: 256_000,
  componentsPerArea: 2000,
  assetsPerArea: 500,
  areasPerHandoff: 300,
  plannedRoomsPerJob: 300,
  suggestedTriangleCount: 2_000_000,
};

export const LENGTH_RANGE_M = { min: 0.05, max: 100 };
export const AREA_RANGE_M2 = { min: 0.0025, max: 10_000 };
export const LEVEL_RANGE = { min: -3, max: 20 };
export const OUTDOOR_RANGE_C = { min: -60, max: 20 };

export const isInRange = (value, { min, max }) => value >= min && value <= max;
