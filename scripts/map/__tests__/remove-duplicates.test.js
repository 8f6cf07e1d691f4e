import { expect, test } from "vitest";

import { removeDuplicates } from "../remove-duplicates.js";

function createEntry(category, name, northKm) {
  return { category, names: { en: name }, aliases: [], lat: 32 + northKm / 111.2, lng: 35 };
}

const TOWNS = [createEntry("town", "Beit Test", 0)];

test.each([
  ["another spelling 2 km away", createEntry("town", "Bayt Test", 2)],
  ["another name 200 m away", createEntry("town", "Testville", 0.2)]
])("a bundled town under %s is removed", (_title, landmark) => {
  expect(removeDuplicates([landmark], TOWNS)).toEqual([]);
});

test.each([
  ["a distant town of the same name", createEntry("town", "Beit Test", 30)],
  ["a neighbouring village", createEntry("town", "Testville", 1)],
  ["a station that is named after its town", createEntry("fuel", "Beit Test", 0.1)]
])("%s is kept", (_title, landmark) => {
  expect(removeDuplicates([landmark], TOWNS)).toEqual([landmark]);
});

test("a landmark that is mapped twice is kept once, and its other branch is kept too", () => {
  const [node, outline, branch] = [5, 5.05, 6].map((northKm) =>
    createEntry("shop", "Test Shop", northKm)
  );

  expect(removeDuplicates([node, outline, branch], TOWNS)).toEqual([node, branch]);
});
