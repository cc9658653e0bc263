import { matchesSearch } from "../text.js";

// Rows are [id, name, defaultWatts]. Stored assets refer to the id, so an id never changes. A null wattage must be
// typed from the rating plate. docs/calculations.md lists the sources.
const ROWS_BY_CATEGORY = {
  Heating: [
    ["electric-furnace", "Electric furnace", 15000],
    ["gas-or-oil-furnace", "Gas or oil furnace (blower only)", 750],
    ["heat-pump-central", "Heat pump, central", 4700],
    ["electric-radiator", "Electric radiator", 500],
    ["electric-fan-heater", "Electric fan heater", 2000],
    ["portable-heater", "Portable heater", 1125],
    ["heat-tape", "Heat tape", 200],
    ["electric-baseboard", "Electric baseboard", null],
    ["ductless-mini-split", "Ductless mini-split", null],
    ["boiler", "Boiler (pump and controls)", null],
    ["gas-fireplace", "Gas fireplace", null],
    ["wood-stove", "Wood stove", null],
  ],
  Cooling: [
    ["central-air-conditioner-2-5-ton", "Central air conditioner, 2.5 ton", 3500],
    ["room-air-conditioner-6000-btu-h", "Room air conditioner, 6000 Btu/h", 750],
    ["window-air-conditioner-10000-btu-h", "Window air conditioner, 10000 Btu/h", 1200],
  ],
  Ventilation: [
    ["ceiling-fan", "Ceiling fan", 120],
    ["window-fan", "Window fan", 152],
    ["whole-house-or-attic-fan", "Whole-house or attic fan", 500],
    ["portable-fan", "Portable fan", 115],
    ["dehumidifier", "Dehumidifier", 350],
    ["humidifier-portable", "Humidifier, portable", 100],
    ["air-purifier", "Air purifier", 25],
    ["hrv-or-erv-at-60-l-s", "HRV or ERV at 60 L/s", 139],
    ["bathroom-fan", "Bathroom fan", null],
    ["range-hood", "Range hood", null],
  ],
  Water: [
    ["water-heater-electric-tank", "Water heater, electric tank", 4500],
    ["water-heater-electric-tankless", "Water heater, electric tankless", 15000],
    ["water-heater-gas", "Water heater, gas (electrical draw only)", 500],
    ["well-pump-1-2-hp", "Well pump, 1/2 hp", 1000],
    ["sump-pump-1-3-hp", "Sump pump, 1/3 hp", 800],
    ["sump-pump-1-2-hp", "Sump pump, 1/2 hp", 1050],
    ["pool-or-spa", "Pool or spa", 3500],
    ["heat-pump-water-heater", "Heat-pump water heater", null],
  ],
  Kitchen: [
    ["refrigerator", "Refrigerator", 725],
    ["freezer", "Freezer", 335],
    ["cooktop-electric", "Cooktop, electric", 5000],
    ["oven-electric", "Oven, electric", 2000],
    ["dishwasher", "Dishwasher", 1800],
    ["microwave", "Microwave", 1000],
    ["coffee-maker", "Coffee maker", 1050],
    ["toaster", "Toaster", 1100],
    ["toaster-oven", "Toaster oven", 1225],
    ["air-fryer", "Air fryer", 1500],
    ["slow-cooker", "Slow cooker", 250],
    ["food-waste-disposer", "Food waste disposer", 1000],
    ["wine-cooler", "Wine cooler", 83],
  ],
  Laundry: [
    ["clothes-washer", "Clothes washer", 425],
    ["clothes-dryer-electric", "Clothes dryer, electric", 5400],
    ["clothes-dryer-gas", "Clothes dryer, gas (electrical draw only)", 700],
    ["iron", "Iron", 1400],
  ],
  Lighting: [
    ["led-bulb", "LED bulb", 9],
    ["compact-fluorescent-bulb", "Compact fluorescent bulb", 18],
    ["incandescent-bulb", "Incandescent bulb", 60],
    ["fluorescent-fixture-two-4-ft-tubes", "Fluorescent fixture, two 4 ft tubes", 100],
  ],
  Electronics: [
    ["television-flat-screen", "Television, flat screen", 120],
    ["desktop-computer", "Desktop computer", 120],
    ["laptop", "Laptop", 50],
  ],
  Other: [
    ["ev-charger-level-2", "EV charger, level 2", 7200],
    ["garage-door-opener", "Garage door opener", 875],
    ["hair-dryer", "Hair dryer", 1538],
    ["vacuum-cleaner", "Vacuum cleaner", 1220],
    ["other", "Other equipment", null],
  ],
};

const ASSET_TYPES = Object.entries(ROWS_BY_CATEGORY).flatMap(([category, rows]) =>
  rows.map(([id, name, defaultWatts]) => ({ id, name, category, defaultWatts })),
);

const ASSET_TYPE_ID_BY_OBJECT_CATEGORY = {
  dishwasher: "dishwasher",
  fireplace: "gas-fireplace",
  oven: "oven-electric",
  refrigerator: "refrigerator",
  stove: "cooktop-electric",
  television: "television-flat-screen",
  washerDryer: "clothes-washer",
};

const SEARCH_SYNONYMS = {
  refrigerator: "fridge",
  "cooktop-electric": "stove range",
  "television-flat-screen": "tv",
  "clothes-washer": "washing machine",
  "ductless-mini-split": "heat pump",
  "water-heater-electric-tank": "hot",
};

export const findAssetType = (assetTypeId) => ASSET_TYPES.find(({ id }) => id === assetTypeId);

export const getAssetName = ({ assetTypeId }) => findAssetType(assetTypeId)?.name ?? assetTypeId;

export const getSuggestedAssetType = (objectCategory) =>
  findAssetType(ASSET_TYPE_ID_BY_OBJECT_CATEGORY[objectCategory]);

export const searchAssetTypes = (query) =>
  ASSET_TYPES.filter(({ id, name, category }) =>
    matchesSearch(`${name} ${category} ${SEARCH_SYNONYMS[id] ?? ""}`, query),
  );
