import { getAddress, getTownName } from "@/maps/reverse-geocode";

jest.mock("../data/landmarks.json", () => require("./landmark-rows").LANDMARK_ROWS, {
  virtual: true
});

test.each([
  ["en", "Near Sample Square, Ramallah"],
  ["ar", "قرب دوار التجربة، رام الله"]
])("a point 280 m from a landmark has its address in %s", (language, expectedAddress) => {
  expect(getAddress({ lat: 31.9025, lng: 35.204 }, language)).toBe(expectedAddress);
});

test("a point 330 m from a landmark has the address of its town", () => {
  expect(getAddress({ lat: 31.903, lng: 35.204 }, "en")).toBe("Ramallah");
});

test("the address of a landmark outside every town names the landmark alone", () => {
  expect(getAddress({ lat: 31.4, lng: 35.4 }, "en")).toBe("Near Desert Stop");
});

test("a landmark name in the other script is isolated", () => {
  expect(getAddress({ lat: 31.96, lng: 35.216 }, "ar")).toBe(
    "قرب \u2068Jifna University\u2069، جفنا"
  );
});

test("a point outside the gazetteer has its coordinates as a left-to-right address", () => {
  expect(getAddress({ lat: 30.5, lng: -8.123456 }, "ar")).toBe("\u206630.50000, -8.12346\u2069");
});

test.each([
  [2.9, "Testville"],
  [3.1, null]
])("the town name %s km from an imported town is %s", (distanceKm, expectedName) => {
  expect(getTownName({ lat: 31.5 + distanceKm / 111.2, lng: 35.45 }, "en")).toBe(expectedName);
});

test("a point between a city and a slightly nearer village belongs to the city", () => {
  expect(getTownName({ lat: 31.925, lng: 35.209 }, "en")).toBe("Al-Bireh");
});
