import { expect, test } from "vitest";

import { calculateEstimate, getOfferPriceRange, INITIAL_PRICING } from "../pricing.js";

test.for([
  ["tow", { rolls: true }, [144, 160, 184]],
  ["tow", { rolls: false }, [189, 210, 242]],
  ["cargo", { load: "large" }, [99, 110, 127]],
  ["furniture", { rooms: 3, floor: 2, elevator: true }, [576, 640, 736]],
  ["furniture", { rooms: 3, floor: 2, elevator: false }, [630, 700, 805]]
])("10 km of %s with %j is estimated at %j", ([service, details, expected]) => {
  const { estMin, estMid, estMax } = calculateEstimate(INITIAL_PRICING[service], details, 10);

  expect([estMin, estMid, estMax]).toEqual(expected);
});

test.for([
  ["estMin", 58.5, 59, 1],
  ["estMid", 61.5, 62, 0.3],
  ["estMax", 126.5, 127, 10]
])("%s of %d rounds up to %d", ([field, , expected, distanceKm]) => {
  expect(calculateEstimate(INITIAL_PRICING.cargo, {}, distanceKm)[field]).toBe(expected);
});

test("the range comes from the unrounded mid", () => {
  // 61.5 * 0.9 is 55.35, where the rounded mid would give 55.8.
  expect(calculateEstimate(INITIAL_PRICING.cargo, {}, 0.3).estMin).toBe(55);
});

test("the breakdown itemizes the price, with the distance rounded to 0.1 km", () => {
  expect(calculateEstimate(INITIAL_PRICING.tow, { rolls: false }, 12.26)).toMatchObject({
    estMid: 224,
    priceBreakdown: [
      { type: "base", quantity: 1, unitPrice: 100, amount: 100 },
      { type: "distance", quantity: 12.3, unitPrice: 6, amount: 74 },
      { type: "nonRolling", quantity: 1, unitPrice: 50, amount: 50 }
    ]
  });
});

test("a ground floor adds no line to the breakdown", () => {
  const details = { rooms: 1, floor: 0, elevator: false };

  const { priceBreakdown } = calculateEstimate(INITIAL_PRICING.furniture, details, 1);

  expect(priceBreakdown.map(({ type }) => type)).toEqual(["base", "distance", "rooms"]);
});

test.for([
  [160, 80, 240],
  [161, 81, 241]
])("offers on estMid %i range from %i to %i", ([estMid, minPrice, maxPrice]) => {
  expect(getOfferPriceRange(estMid)).toEqual({ minPrice, maxPrice });
});
