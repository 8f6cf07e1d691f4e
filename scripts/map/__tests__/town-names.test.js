import { expect, test } from "vitest";

import { getTownNames } from "../town-names.js";

test.each([
  ["Bayt Sāḩūr", "Beit Sahur"],
  ["‘Ayn Yabrūd", "Ein Yabrud"],
  ["Bāqah ash Sharqīyah", "Baqa ash-Sharqiya"],
  ["Jayyūs", "Jayyus"],
  ["Janīn", "Jenin"]
])("the English name of %s is %s", (name, expectedName) => {
  expect(getTownNames({ name, alternateNames: [] }).names.en).toBe(expectedName);
});

test("the Arabic name is not a Persian spelling", () => {
  const alternateNames = ["Ariha", "ار\u06CCحا", "أريحا"];

  expect(getTownNames({ name: "Jericho", alternateNames }).names.ar).toBe("أريحا");
});
