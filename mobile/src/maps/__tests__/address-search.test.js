import { findNearestLandmarks, prepareSearchIndex, searchAddresses } from "@/maps/address-search";

jest.mock("../data/landmarks.json", () => require("./landmark-rows").LANDMARK_ROWS, {
  virtual: true
});

const RAMALLAH = { lat: 31.9, lng: 35.2 };
const NABLUS = { lat: 32.22, lng: 35.26 };

const searchFrom = (origin, query) => searchAddresses(query, { origin, language: "en" });
const searchNames = (query) => searchFrom(RAMALLAH, query).map(({ name }) => name);

beforeAll(prepareSearchIndex);

test.each([
  ["a missing space", "رامالله", "Ramallah"],
  ["an extra space", "nab lus", "Nablus"],
  ["a missing hamza", "اريحا", "Jericho"],
  ["haa for taa marbuta", "قلقيليه", "Qalqilya"],
  ["a missing Arabic article", "خليل", "Hebron"],
  ["an extra Arabic article", "الجنين", "Jenin"],
  ["another Latin article", "el bireh", "Al-Bireh"],
  ["vowel marks", "نَابُلُس", "Nablus"],
  ["a romanized Arabic name", "beit lahm", "Bethlehem"],
  ["another romanization", "tulkarem", "Tulkarm"],
  ["other vowels", "bayt sahour", "Beit Sahur"],
  ["a wrong letter", "hebrom", "Hebron"],
  ["a missing letter", "طولرم", "Tulkarm"],
  ["swapped letters", "nalbus", "Nablus"],
  ["an incomplete name", "birz", "Birzeit"],
  ["words in another order", "square sample", "Sample Square"],
  ["a typo in one word", "wrensh", "Wrench Works"],
  ["an alias", "old depot", "Bolt Works"],
  ["the translation of an English-only name", "جامعة جفنا", "Jifna University"]
])("a query with %s finds its entry first: %s", (_title, query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test("a result has its town, distance and address in the requested language", () => {
  const [result] = searchAddresses("jasmine", { origin: RAMALLAH, language: "ar" });

  expect(result).toEqual({
    id: expect.any(String),
    name: "صيدلية الياسمين",
    townName: "رام الله",
    category: "health",
    lat: 31.896,
    lng: 35.2,
    distanceKm: expect.closeTo(0.44, 1),
    address: "صيدلية الياسمين، رام الله"
  });
});

test.each([
  [["Ramallah", "Nablus"], RAMALLAH],
  [["Nablus", "Ramallah"], NABLUS]
])("equal matches are listed nearest first: %j", (expectedTownNames, origin) => {
  expect(searchFrom(origin, "pharmacy").map(({ townName }) => townName)).toEqual(expectedTownNames);
});

test("a town name in the query narrows the results to that town", () => {
  expect(searchFrom(RAMALLAH, "pharmacy nablus")).toMatchObject([{ townName: "Nablus" }]);
});

test("a category word finds entries that lack it in their names", () => {
  expect(searchNames("كراج")).toEqual(["Bolt Works", "Wrench Works"]);
});

test("a common prefix gives 12 results", () => {
  expect(searchNames("beit")).toHaveLength(12);
});

test.each(["", "   ", "?!*(", "🚚", "xwvxwv"])("the query %j gives no results", (query) => {
  expect(searchNames(query)).toEqual([]);
});

test("text beyond the length of a link is not read", () => {
  expect(searchNames(`${" ".repeat(1_000_000)}Ramallah 31.9, 35.2`)).toEqual([]);
});

test("pasted coordinates give one result with the address of the point", () => {
  expect(searchFrom(RAMALLAH, "31.9001, 35.2041")).toMatchObject([
    { category: "coordinates", lat: 31.9001, lng: 35.2041, address: "Near Sample Square, Ramallah" }
  ]);
});

test("without an origin, distances are from the centre of the service area", () => {
  expect(searchFrom(null, "birzeit")[0].distanceKm).toBeCloseTo(7.4, 1);
});

test.each([
  ["garage", ["Bolt Works", "Wrench Works"]],
  ["town", ["Ramallah", "Al-Bireh"]]
])("findNearestLandmarks lists the nearest of category %s", (category, expectedNames) => {
  const results = findNearestLandmarks(RAMALLAH, { category, language: "en", limit: 2 });

  expect(results.map(({ name }) => name)).toEqual(expectedNames);
});
