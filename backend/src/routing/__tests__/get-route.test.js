import { expect, vi } from "vitest";

import { createJob } from "../../__tests__/helpers/jobs.js";
import { expectRefusal, getOutcome, test } from "../../__tests__/helpers/test-backend.js";
import { createCustomer } from "../../__tests__/helpers/users.js";

vi.mock("firebase-functions/logger");

const POINTS = { origin: { lat: 31.9, lng: 35.2 }, destination: { lat: 31.97, lng: 35.19 } };

async function createRateLimitedCustomer(backend) {
  const customerId = await createCustomer(backend);
  for (let count = 0; count < 30; count += 1) await backend.call("getRoute", customerId, POINTS);
  return customerId;
}

test("getRoute returns the router's route from origin to destination", async ({ backend }) => {
  const route = await backend.call("getRoute", await createCustomer(backend), POINTS);

  expect(backend.router.getRoute).toHaveBeenCalledWith(POINTS.origin, POINTS.destination);
  expect(route).toEqual({ distanceKm: 10, durationMin: 20, polyline: "encoded-route" });
});

test("getRoute reports a router failure", async ({ backend }) => {
  const customerId = await createCustomer(backend);
  backend.router.getRoute.mockRejectedValue(new Error("no path"));

  await expectRefusal(backend.call("getRoute", customerId, POINTS), "route_unavailable");
});

test("getRoute allows each user 30 requests a minute", async ({ backend }) => {
  const limitedId = await createRateLimitedCustomer(backend);
  const otherId = await createCustomer(backend);

  expect(await getOutcome(backend.call("getRoute", limitedId, POINTS))).toBe("rate_limited");
  expect(await getOutcome(backend.call("getRoute", otherId, POINTS))).toBe("ok");
});

test("the getRoute limit does not block createJob", async ({ backend }) => {
  const customerId = await createRateLimitedCustomer(backend);

  expect(await getOutcome(createJob(backend, { customerId }))).toBe("ok");
});
