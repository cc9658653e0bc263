import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { parseNumber } from "../../domain/numbers.js";
import { formatLength, parseArea, parseLength, parsePower, parseTemperature } from "../../domain/units.js";

describe("parseLength", () => {
  test.each([
    ["2.4", 2.4],
    ["2,4", 2.4],
    [" 2 , 4 ", 2.4],
    ["2.", 2],
    [".5", 0.5],
    ["0,500", 0.5],
    ["2.4\u00a0m", 2.4],
    ["240 cm", 2.4],
    ["2400MM", 2.4],
    ["2 400 mm", 2.4],
    ["2 m 40 cm", 2.4],
    ["２．４", 2.4],
    [`7'10"`, 2.3876],
    ["7’10”", 2.3876],
    ["7‘ 10“", 2.3876],
    ["7′10″", 2.3876],
    [`7'-10"`, 2.3876],
    ["7' 10", 2.3876],
    ["7'10''", 2.3876],
    [` 7 '  10 " `, 2.3876],
    ["7 ft. 10 in.", 2.3876],
    ["7 feet, 10 inches", 2.3876],
    [`94"`, 2.3876],
    ["7 ft 10 1/2 in", 2.4003],
    [`7' 10-1/2"`, 2.4003],
    [`7'10½"`, 2.4003],
    ["7.5 ft", 2.286],
  ])("reads %j as %d m", (text, metres) => {
    expect(parseLength(text, "metric")).toEqual({ value: metres });
  });

  test("reads a bare number as feet in imperial", () => {
    expect(parseLength("10", "imperial")).toEqual({ value: 3.048 });
  });

  test("lets a unit in the text override the unit system", () => {
    expect(parseLength("2.4 m", "imperial")).toEqual({ value: 2.4 });
  });

  test.each([
    "",
    " ",
    "abc",
    "2.4.1",
    "7 10",
    "1e3",
    "0x10",
    "Infinity",
    "-2",
    "2 kg",
    `10" 7'`,
    "2 m 3 ft",
    "2m4",
    "1/0",
    "7-10",
    "m",
    "9".repeat(10_000),
  ])("rejects malformed input %#", (text) => {
    expect(parseLength(text, "imperial")).toEqual({ error: expect.any(String) });
  });

  test.each(["1,500", "1,500 mm", `101/2"`])("says that %j is ambiguous", (text) => {
    expect(parseLength(text, "metric").error).toMatch(/ambiguous/);
  });

  test.each([
    ["metric", 0.005],
    ["imperial", 0.0016],
  ])("reads back any %s length that the app displays", (unitSystem, toleranceM) => {
    const property = fc.property(fc.double({ min: 0.05, max: 100, noNaN: true }), (metres) => {
      const { value } = parseLength(formatLength(metres, unitSystem), unitSystem);
      expect(Math.abs(value - metres)).toBeLessThanOrEqual(toleranceM + 1e-9);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

test("an imperial length rounds up into the next foot", () => {
  expect(formatLength(2.4383, "imperial")).toBe(`8' 0"`);
});

test.each([
  ["−3", -3],
  ["- 1", -1],
  ["1 500", 1500],
  ["1,500.5", 1500.5],
  ["1.500,5", 1500.5],
])("parseNumber reads %j", (text, value) => {
  expect(parseNumber(text)).toEqual({ value });
});

test.each([
  ["12 m²", "imperial", 12],
  ["100 sq ft", "metric", 9.290304],
  ["100", "imperial", 9.290304],
])("parseArea reads %j in %s", (text, unitSystem, value) => {
  expect(parseArea(text, unitSystem)).toEqual({ value });
});

test.each([
  ["-13", "imperial"],
  ["-25 °C", "imperial"],
  ["-25°", "metric"],
])("parseTemperature reads %j in %s as -25 °C", (text, unitSystem) => {
  expect(parseTemperature(text, unitSystem)).toEqual({ value: -25 });
});

test.each(["1500", "1500 W", "1,5 kW"])("parsePower reads %j as 1500 W", (text) => {
  expect(parsePower(text)).toEqual({ value: 1500 });
});

test("parsePower says that 1.500 is ambiguous", () => {
  expect(parsePower("1.500").error).toMatch(/ambiguous/);
});
