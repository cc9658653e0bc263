/** @typedef {{ value: number } | { error: string }} ParseResult */

const NOT_A_NUMBER = { error: "Enter a number, such as 2.4." };

/** Maps the typographic characters that iOS inserts to ASCII, and collapses whitespace. */
export const normalizeNumericText = (text) =>
  text
    .replace(/[¼-¾⅐-⅞]/g, " $&")
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”„″]|''/g, '"')
    .normalize("NFKC")
    .replace(/⁄/g, "/")
    .replace(/[−–—]/g, "-")
    .replace(/\s+/g, " ")
    .replace(/(\d) ?([.,/]) ?(?=\d)/g, "$1$2")
    .trim()
    .toLowerCase();

/** `digits` has one separator, which could group thousands or mark decimals. */
export const createAmbiguityError = (digits) => ({
  error: `“${digits}” is ambiguous. Type ${digits.replace(/[.,]/, "")} or ${Number(digits.replace(",", "."))}.`,
});

function removeDigitGrouping(digits) {
  if (/^\d{1,3}( \d{3})+([.,]\d*)?$/.test(digits)) return digits.replace(/ /g, "");
  if (/^\d{1,3}((,\d{3})+\.\d*|(,\d{3}){2,})$/.test(digits)) return digits.replace(/,/g, "");
  if (/^\d{1,3}(\.\d{3})+,\d*$/.test(digits)) return digits.replace(/\./g, "");
  return digits;
}

/**
 * Parses a typed number. A comma or a point is the decimal separator.
 * @returns {ParseResult}
 */
export function parseNumber(text) {
  const [, sign, digits] = normalizeNumericText(text).match(/^([+-]?) ?(.*)$/);
  if (digits === "") return { error: "Enter a number." };
  if (/^[1-9]\d{0,2},\d{3}$/.test(digits)) return createAmbiguityError(digits);
  const decimalText = removeDigitGrouping(digits).replace(",", ".");
  if (!/^(\d{1,15}(\.\d*)?|\.\d+)$/.test(decimalText)) return NOT_A_NUMBER;
  const magnitude = Number(decimalText);
  return { value: sign === "-" && magnitude > 0 ? -magnitude : magnitude };
}

/**
 * Parses a number with an optional unit suffix.
 * @param {{ pattern: RegExp, convert: (value: number) => number }[]} units The first is used when there is no suffix.
 * @returns {ParseResult}
 */
export function parseQuantity(text, units) {
  const normalizedText = normalizeNumericText(text);
  const unit = units.find(({ pattern }) => pattern.test(normalizedText)) ?? units[0];
  const result = parseNumber(normalizedText.replace(unit.pattern, ""));
  return result.error ? result : { value: roundTo(unit.convert(result.value), 9) };
}

export function roundTo(value, decimalCount) {
  const scale = 10 ** decimalCount;
  // Adding 0 converts -0 to 0, which is how JSON stores it.
  return Math.round(value * scale) / scale + 0;
}
