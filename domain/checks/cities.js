import { matchesSearch } from "../text.js";

// January 2.5% outdoor design temperatures in °C. docs/calculations.md lists the source.
const TEMPERATURES_BY_PROVINCE = {
  BC: {
    Vancouver: -7,
    Victoria: -4,
    Abbotsford: -8,
    Kelowna: -17,
    Kamloops: -23,
    Nanaimo: -6,
    "Prince George": -32,
    "Fort St. John": -35,
  },
  AB: { Calgary: -30, Edmonton: -30, "Red Deer": -32, Lethbridge: -30, "Fort McMurray": -38, "Grande Prairie": -36 },
  SK: { Regina: -34, Saskatoon: -35, "Prince Albert": -37 },
  MB: { Winnipeg: -33, Brandon: -33, Thompson: -40 },
  ON: {
    Toronto: -18,
    Mississauga: -18,
    Ottawa: -25,
    Hamilton: -17,
    London: -18,
    Kitchener: -19,
    Windsor: -16,
    Kingston: -22,
    Barrie: -24,
    Sudbury: -28,
    "Thunder Bay": -31,
  },
  QC: { Montréal: -23, Québec: -25, Gatineau: -25, Sherbrooke: -28, "Trois-Rivières": -25, Saguenay: -30 },
  NB: { Fredericton: -24, Moncton: -23, "Saint John": -22 },
  NS: { Halifax: -16, Sydney: -16 },
  PE: { Charlottetown: -20 },
  NL: { "St. John's": -15, "Corner Brook": -16 },
  YT: { Whitehorse: -41 },
  NT: { Yellowknife: -41 },
  NU: { Iqaluit: -40 },
};

const CITIES = Object.entries(TEMPERATURES_BY_PROVINCE).flatMap(([province, temperatures]) =>
  Object.entries(temperatures).map(([name, outdoorC]) => ({ city: `${name}, ${province}`, outdoorC })),
);

export const searchCities = (query) => CITIES.filter(({ city }) => matchesSearch(city, query));
