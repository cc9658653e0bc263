import { format } from "date-fns/format";
import { MIB } from "./limits.js";

export const formatCount = (count, singular, plural = `${singular}s`) => `${count} ${count === 1 ? singular : plural}`;

export const formatDateTime = (isoTimestamp) => format(new Date(isoTimestamp), "d MMM yyyy, HH:mm");

export function formatBytes(byteCount) {
  return byteCount < MIB ? `${Math.ceil(byteCount / 1000)} kB` : `${Number((byteCount / MIB).toFixed(1))} MiB`;
}

export function formatLevel(level) {
  if (level === 0) return "Ground level";
  if (level === -1) return "Basement";
  return level < 0 ? `Basement ${-level}` : `Level ${level}`;
}

/** Removes the differences that a search ignores: case, diacritics and apostrophe style. */
export const normalizeSearchText = (text) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[‘’]/g, "'")
    .toLowerCase();

export const splitSearchTerms = (query) =>
  normalizeSearchText(query)
    .split(/[\s,]+/)
    .filter(Boolean);

export function matchesSearch(text, query) {
  const normalizedText = normalizeSearchText(text);
  return splitSearchTerms(query).every((term) => normalizedText.includes(term));
}

/** Orders strings by code unit, so that the result is independent of the device locale. */
export const compareStrings = (first, second) => Number(first > second) - Number(first < second);

export const encodeJson = (value) => new TextEncoder().encode(JSON.stringify(value));

export const decodeJson = (bytes) => JSON.parse(new TextDecoder().decode(bytes));
