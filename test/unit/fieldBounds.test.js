import { describe, expect, test } from "vitest";
import { createComponentFormSchema } from "../../domain/components/form.js";
import { newPasswordSchema } from "../../domain/schemas/accounts.js";
import { assetFormSchema } from "../../domain/schemas/assets.js";
import {
  createAreaTextSchema,
  createLengthTextSchema,
  createTemperatureTextSchema,
} from "../../domain/schemas/fields.js";
import {
  addressSchema,
  areaFormSchema,
  assignmentEditSchema,
  mismatchReportSchema,
} from "../../domain/schemas/jobs.js";

const repeatText = (length) => "é".repeat(length);
const { quantity, watts, ageYears, hoursPerDay, make, model, ratingPlate } = assetFormSchema.shape;

describe.each([
  ["quantity", quantity, ["1", "999"], ["0", "1000", "1.5", ""]],
  ["watts", watts, ["0", "100000"], ["-0.1", "100000.1", ""]],
  ["age", ageYears, ["0", "150"], ["-1", "151", "2.5"]],
  ["hours per day", hoursPerDay, ["0", "24"], ["-0.1", "24.1"]],
  ["make", make, ["", repeatText(100)], [repeatText(101)]],
  ["model", model, ["", repeatText(100)], [repeatText(101)]],
  ["rating plate", ratingPlate, ["", repeatText(1000)], [repeatText(1001)]],
  ["metric length", createLengthTextSchema("metric"), ["0.05", "5 cm", "100"], ["0.049", "100.01", ""]],
  ["imperial length", createLengthTextSchema("imperial"), [`2"`, `328' 1"`], [`1 7/8"`, `328' 2"`]],
  ["metric area", createAreaTextSchema("metric"), ["0.0025", "10000"], ["0.0024", "10000.1"]],
  ["imperial area", createAreaTextSchema("imperial"), ["0.03", "107639"], ["0.02", "107640"]],
  ["temperature", createTemperatureTextSchema("imperial"), ["-76", "68"], ["-77", "69"]],
  [
    "insulation note",
    createComponentFormSchema("metric").shape.attributes.shape.insulationNote,
    ["", repeatText(500)],
    [repeatText(501)],
  ],
  ["area name", areaFormSchema.shape.name, ["a", repeatText(60), "🏠".repeat(60)], ["", "  ", repeatText(61)]],
  ["level", areaFormSchema.shape.level, ["-3", "20"], ["-4", "21", "0.5", ""]],
  ["address", addressSchema, ["a", repeatText(200)], ["", repeatText(201)]],
  ["mismatch note", mismatchReportSchema.shape.note, ["a", repeatText(500)], ["", " \n ", repeatText(501)]],
  ["password", newPasswordSchema.shape.password, [repeatText(10), repeatText(200)], [repeatText(9), repeatText(201)]],
])("%s", (name, schema, acceptedInputs, rejectedInputs) => {
  test("accepts its bounds", () => {
    expect(acceptedInputs.filter((input) => !schema.safeParse(input).success)).toEqual([]);
  });

  test("rejects values just past its bounds", () => {
    expect(rejectedInputs.filter((input) => schema.safeParse(input).success)).toEqual([]);
  });
});

test("a blank optional number is unknown, not zero", () => {
  expect(hoursPerDay.parse(" ")).toBeNull();
});

test.each([
  ["metric", "Enter 0.05 m to 100 m."],
  ["imperial", `Enter 2" to 328' 1".`],
])("a %s range error uses those units", (unitSystem, message) => {
  expect(createLengthTextSchema(unitSystem).safeParse("900").error.issues[0].message).toBe(message);
});

test.each([
  "Kitchen\nSalle à manger",
  "\ufeffKitchen\r\n\r\n  Salle à  manger \r\n",
  "Kitchen\rSalle a\u0300 manger",
  "1. Kitchen\n• Salle à manger\t",
])("the pasted room list %j gives the same two rooms", (text) => {
  expect(assignmentEditSchema.shape.plannedRooms.parse(text)).toEqual(["Kitchen", "Salle à manger"]);
});
