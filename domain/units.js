import { createAmbiguityError, normalizeNumericText, parseNumber, parseQuantity, roundTo } from "./numbers.js";

/** @typedef {"metric" | "imperial"} UnitSystem */

export const UNIT_SYSTEM_OPTIONS = [
  { value: "metric", label: "Metric" },
  { value: "imperial", label: "Imperial" },
];

const METRES_PER_INCH = 0.0254;
const METRES_PER_FOOT = 0.3048;
const M2_PER_FT2 = METRES_PER_FOOT ** 2;

const LENGTH_UNITS = [
  { pattern: /^(m|met(re|er)s?)$/, metres: 1, system: "metric" },
  { pattern: /^(cm|centimet(re|er)s?)$/, metres: 0.01, system: "metric" },
  { pattern: /^(mm|millimet(re|er)s?)$/, metres: 0.001, system: "metric" },
  { pattern: /^('|ft|foot|feet)$/, metres: METRES_PER_FOOT, system: "imperial" },
  { pattern: /^("|in|inch|inches)$/, metres: METRES_PER_INCH, system: "imperial" },
];
const [METRE, , , FOOT, INCH] = LENGTH_UNITS;

// One magnitude and its optional unit. The trailing group consumes the separators in `7 ft. 10` and `7'-10"`.
const LENGTH_TERM = /([\d.,][\d.,/ -]*)(?:([a-z]+|['"])(?:\.(?!\d))?(?:, | ?- ?| )?|$)/g;
const MAX_LENGTH_TEXT = 60;
const NOT_A_LENGTH = { error: `Enter a length, such as 2.4 m, 240 cm or 7' 10".` };

function parseMagnitude(text) {
  const fraction = text.trim().match(/^(?:(\d+)[ -]+)?(\d+)\/([1-9]\d*)$/);
  if (!fraction) return parseNumber(text);
  const [whole, numerator, denominator] = fraction.slice(1).map((digits) => Number(digits ?? 0));
  if (numerator >= denominator) {
    return { error: `“${text.trim()}” is ambiguous. Put a space before the fraction, as in 10 1/2.` };
  }
  return { value: whole + numerator / denominator };
}

function findLengthUnit(unitText, previousUnit, unitSystem) {
  if (unitText) return LENGTH_UNITS.find(({ pattern }) => pattern.test(unitText));
  if (previousUnit) return previousUnit === FOOT ? INCH : undefined;
  return unitSystem === "imperial" ? FOOT : METRE;
}

/**
 * Parses a typed length into metres. A unit in `text` overrides `unitSystem`; a bare number is metres or feet.
 * @param {string} text
 * @param {UnitSystem} unitSystem
 * @returns {import("./numbers.js").ParseResult}
 */
export function parseLength(text, unitSystem) {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === "") return { error: "Enter a length." };
  if (normalizedText.startsWith("-")) return { error: "A length can't be negative." };
  if (normalizedText.length > MAX_LENGTH_TEXT) return NOT_A_LENGTH;
  const terms = [...normalizedText.matchAll(LENGTH_TERM)];
  if (terms.map(([term]) => term).join("") !== normalizedText) return NOT_A_LENGTH;

  let metres = 0;
  let previousUnit;
  for (const [, magnitudeText, unitText] of terms) {
    const unit = findLengthUnit(unitText, previousUnit, unitSystem);
    if (!unit) return NOT_A_LENGTH;
    if (previousUnit && (unit.system !== previousUnit.system || unit.metres >= previousUnit.metres))
      return NOT_A_LENGTH;
    const magnitude = parseMagnitude(magnitudeText);
    if (magnitude.error) return /\d \d+$/.test(magnitudeText) ? NOT_A_LENGTH : magnitude;
    metres += magnitude.value * unit.metres;
    previousUnit = unit;
  }
  return { value: roundTo(metres, 9) };
}

const orderUnits = (unitSystem, metric, imperial) =>
  unitSystem === "imperial" ? [imperial, metric] : [metric, imperial];

const SQUARE_METRE = { pattern: /(m\^?2|sq\.? ?m)$/, convert: (value) => value };
const SQUARE_FOOT = { pattern: /(ft\^?2|sq\.? ?ft\.?|sf)$/, convert: (value) => value * M2_PER_FT2 };
export const parseArea = (text, unitSystem) => parseQuantity(text, orderUnits(unitSystem, SQUARE_METRE, SQUARE_FOOT));

const CELSIUS = { pattern: /°? ?c$/, convert: (value) => value };
const FAHRENHEIT = { pattern: /°? ?f$/, convert: (value) => (value - 32) / 1.8 };
export const parseTemperature = (text, unitSystem) =>
  parseQuantity(text.replace(/°\s*$/, ""), orderUnits(unitSystem, CELSIUS, FAHRENHEIT));

const WATT = { pattern: /(?<!k)(w|watts?)$/, convert: (value) => value };
const KILOWATT = { pattern: /kw$/, convert: (value) => value * 1000 };
export function parsePower(text) {
  // Some rating plates group thousands with a point, and no appliance is rated to a thousandth of a watt.
  const digits = normalizeNumericText(text).match(/^([1-9]\d{0,2}\.\d{3}) ?w?$/)?.[1];
  return digits ? createAmbiguityError(digits) : parseQuantity(text, [WATT, KILOWATT]);
}

const EIGHTHS = ["", " 1/8", " 1/4", " 3/8", " 1/2", " 5/8", " 3/4", " 7/8"];

export function formatLength(metres, unitSystem) {
  if (unitSystem !== "imperial") return `${metres.toFixed(2)} m`;
  const eighthCount = Math.round((metres / METRES_PER_INCH) * 8);
  const feet = Math.floor(eighthCount / 96);
  const inches = `${Math.floor((eighthCount % 96) / 8)}${EIGHTHS[eighthCount % 8]}"`;
  return feet > 0 ? `${feet}' ${inches}` : inches;
}

export function formatArea(areaM2, unitSystem, decimalCount = unitSystem === "imperial" ? 1 : 2) {
  if (unitSystem === "imperial") return `${(areaM2 / M2_PER_FT2).toFixed(decimalCount)} ft²`;
  return `${areaM2.toFixed(decimalCount)} m²`;
}

export const formatTemperature = (celsius, unitSystem) =>
  unitSystem === "imperial" ? `${roundTo(celsius * 1.8 + 32, 1)} °F` : `${roundTo(celsius, 1)} °C`;

export const formatWatts = (watts) => `${roundTo(watts, 1)} W`;

const U_SI_PER_IMPERIAL = 5.678263;
const BTU_PER_WATT_HOUR = 3.412142;

/** Formats area × U × ΔT. The imperial product is in Btu/h, so it is stated next to the factors. */
export function formatHeatLossFactors({ areaM2, uValue, isAssumed, deltaK, watts }, unitSystem) {
  const uLabel = isAssumed ? "assumed U" : "U";
  const area = formatArea(areaM2, unitSystem);
  if (unitSystem !== "imperial") return `${area} × ${uLabel} ${uValue.toFixed(2)} × ${roundTo(deltaK, 1)} K`;
  const imperialU = (uValue / U_SI_PER_IMPERIAL).toPrecision(3);
  return `${area} × ${uLabel} ${imperialU} × ${roundTo(deltaK * 1.8, 1)} °F = ${Math.round(watts * BTU_PER_WATT_HOUR)} Btu/h`;
}
