import { expect, test } from "vitest";

import { parsePhone } from "../phone.js";

test.for([
  "0599123456",
  "٠٥٩٩١٢٣٤٥٦",
  "۰۵۹۹۱۲۳۴۵۶",
  "059-912-3456",
  "00970 59 912 3456",
  "\u202A+970 59 912 3456\u202C"
])("parsePhone reads %j as +970599123456", (text) => {
  expect(parsePhone(text)).toBe("+970599123456");
});

test.for([
  ["+962 7 9012 3456", "+962790123456"],
  ["0049 151 23456789", "+4915123456789"]
])("parsePhone reads the foreign number %s", ([text, expected]) => {
  expect(parsePhone(text)).toBe(expected);
});

test.for(["", "phone", "05991", "05991234567890"])("parsePhone refuses %j", (text) => {
  expect(parsePhone(text)).toBeNull();
});

test("parsePhone reads a local number with an Israeli mobile prefix as Israeli", () => {
  expect(parsePhone("052-345-6789")).toBe("+972523456789");
});

test("parsePhone refuses a Palestinian number with an Israeli mobile prefix", () => {
  expect(parsePhone("+970 52 345 6789")).toBeNull();
});
