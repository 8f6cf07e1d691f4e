import { expect, test } from "vitest";

import { parseLandmarkTags } from "../landmark-tags.js";

const parseStationTags = (tags) => parseLandmarkTags({ amenity: "fuel", ...tags });

test.each([
  [{ name: "محطة التجربة" }, { ar: "محطة التجربة" }],
  [{ name: "Test Station" }, { en: "Test Station" }],
  [
    { name: "محطة التجربة", "name:en": "Test Station" },
    { ar: "محطة التجربة", en: "Test Station" }
  ],
  [{ name: " Test \n Station\u200E" }, { en: "Test Station" }]
])("the tags %j give the names %j", (tags, expectedNames) => {
  expect(parseStationTags(tags).names).toEqual(expectedNames);
});

test("other names become aliases", () => {
  const tags = { "name:en": "First", name: "Second", alt_name: "First;Third" };

  expect(parseStationTags(tags).aliases).toEqual(["Second", "Third"]);
});

test("a long name is cut to 100 characters", () => {
  expect(parseStationTags({ name: "x".repeat(255) }).names.en).toHaveLength(100);
});

test.each([
  ["without a name", { amenity: "fuel" }],
  ["without an Arabic or a Latin name", { amenity: "fuel", name: "123" }],
  ["of no category", { amenity: "bench", name: "Test Bench" }]
])("an element %s is not a landmark", (_title, tags) => {
  expect(parseLandmarkTags(tags)).toBeNull();
});
