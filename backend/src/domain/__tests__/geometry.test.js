import { expect, test } from "vitest";

import { getBearingDegrees, getBoundingBox, getDistanceKm } from "../geometry.js";

const ORIGIN = { lat: 0, lng: 0 };

test.for([
  [{ lat: 0, lng: 0 }, 0],
  [{ lat: 1, lng: 0 }, 111.2],
  [{ lat: 0, lng: 180 }, 20015.1]
])("the distance from the origin to %j is %d km", ([point, expected]) => {
  expect(getDistanceKm(ORIGIN, point)).toBeCloseTo(expected, 1);
});

test.for([
  [{ lat: 1, lng: 0 }, 0],
  [{ lat: 0, lng: 1 }, 90],
  [{ lat: -1, lng: 0 }, 180],
  [{ lat: 0, lng: -1 }, 270]
])("the bearing from the origin to %j is %i degrees", ([point, expected]) => {
  expect(getBearingDegrees(ORIGIN, point)).toBeCloseTo(expected);
});

test("a bounding box at latitude 60 spans twice as much longitude as latitude", () => {
  expect(getBoundingBox({ lat: 60, lng: 10 }, 111.195)).toEqual({
    minLat: expect.closeTo(59),
    maxLat: expect.closeTo(61),
    minLng: expect.closeTo(8),
    maxLng: expect.closeTo(12)
  });
});
