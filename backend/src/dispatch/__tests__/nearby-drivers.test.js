import fc from "fast-check";
import { expect } from "vitest";

import { buildJobRequest, createJobWithStatus } from "../../__tests__/helpers/jobs.js";
import { getTimeAt, runWithBackend, test } from "../../__tests__/helpers/test-backend.js";
import { createDriver, PICKUP, updatePresence } from "../../__tests__/helpers/users.js";
import { getDistanceKm } from "../../domain/geometry.js";
import { findEligibleDrivers, findNearestDriver } from "../nearby-drivers.js";

const CARGO_JOB = buildJobRequest({
  customerId: "customer",
  service: "cargo",
  details: { load: "medium" }
});

test.for([
  ["is offline", { presence: { online: false } }],
  ["was located over 2 minutes ago", { presence: { updatedAt: getTimeAt(-121) } }],
  ["has an active job", { user: { activeJobId: "job" } }],
  ["has become an agent", { user: { role: "agent" } }],
  ["does not offer the service", { vehicle: { services: ["tow"] } }],
  ["has less capacity than the load", { vehicle: { capacity: "small" } }],
  ["is over 200 km away", { distanceKm: 201 }]
])("findNearestDriver skips a driver who %s", async ([, options], { backend }) => {
  await createDriver(backend, options);

  expect(await findNearestDriver(backend, CARGO_JOB)).toBeNull();
});

test.for([
  ["was located exactly 2 minutes ago", { presence: { updatedAt: getTimeAt(-120) } }],
  ["has more capacity than the load", { vehicle: { capacity: "large" } }],
  ["is 199 km away", { distanceKm: 199 }]
])("findNearestDriver finds a driver who %s", async ([, options], { backend }) => {
  const driverId = await createDriver(backend, options);

  expect(await findNearestDriver(backend, CARGO_JOB)).toMatchObject({ driverId });
});

test("a driver in a corner of the query box loses to a nearer one outside", async ({ backend }) => {
  await createDriver(backend, { presence: { lat: PICKUP.lat + 0.0085, lng: PICKUP.lng + 0.01 } });
  const driverId = await createDriver(backend, { distanceKm: 1.1 });

  expect(await findNearestDriver(backend, CARGO_JOB)).toMatchObject({ driverId });
});

test("a driver who cancelled is skipped for that customer for 30 minutes", async ({ backend }) => {
  const { jobId, customerId, driverId } = await createJobWithStatus(backend, "assigned");
  await backend.call("cancelJob", driverId, { jobId });
  const repeatedJob = { ...CARGO_JOB, customerId };

  backend.clock.advanceSeconds(1799);
  await updatePresence(backend, driverId);
  expect(await findNearestDriver(backend, repeatedJob)).toBeNull();
  expect(await findNearestDriver(backend, CARGO_JOB)).toMatchObject({ driverId });

  backend.clock.advanceSeconds(1);
  expect(await findNearestDriver(backend, repeatedJob)).toMatchObject({ driverId });
});

test("findEligibleDrivers lists the eligible drivers in range, nearest first", async ({
  backend
}) => {
  const fartherId = await createDriver(backend, { distanceKm: -24 });
  const nearerId = await createDriver(backend, { distanceKm: 3 });
  await createDriver(backend, { distanceKm: 26 });
  await createDriver(backend, { vehicle: { services: ["tow"] } });

  expect(await findEligibleDrivers(backend, CARGO_JOB, 25)).toMatchObject([
    { driverId: nearerId, distanceKm: expect.closeTo(3) },
    { driverId: fartherId, distanceKm: expect.closeTo(24) }
  ]);
});

const offsetArbitrary = fc.noBias(fc.integer({ min: -1e6, max: 1e6 })).map((value) => value / 1e6);
const driverArbitrary = fc.record({
  latOffset: offsetArbitrary,
  lngOffset: offsetArbitrary,
  online: fc.constantFrom(true, true, true, false),
  ageSeconds: fc.nat(150),
  activeJobId: fc.constantFrom(null, null, null, "job"),
  services: fc.constantFrom(["cargo"], ["tow", "cargo"], ["tow"]),
  capacity: fc.constantFrom("small", "medium", "large")
});

async function createFleetDriver(backend, driver, spreadDegrees) {
  const { online, ageSeconds, activeJobId, services, capacity } = driver;
  const point = {
    lat: PICKUP.lat + driver.latOffset * spreadDegrees,
    lng: PICKUP.lng + driver.lngOffset * spreadDegrees
  };
  const driverId = await createDriver(backend, {
    user: { activeJobId },
    vehicle: { services, capacity },
    presence: { ...point, online, updatedAt: getTimeAt(-ageSeconds) }
  });
  return { ...driver, driverId, distanceKm: getDistanceKm(PICKUP, point) };
}

function findNearestByScan(fleet) {
  const [nearestDriver] = fleet
    .filter((driver) => driver.online && driver.ageSeconds <= 120 && !driver.activeJobId)
    .filter((driver) => driver.services.includes("cargo") && driver.capacity !== "small")
    .filter((driver) => driver.distanceKm <= 200)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return nearestDriver;
}

test("findNearestDriver equals a brute-force scan on random fleets", async () => {
  const property = fc.asyncProperty(
    fc.array(driverArbitrary, { minLength: 3, maxLength: 20, size: "max" }),
    fc.constantFrom(0.01, 0.05, 0.3, 1, 3),
    (drivers, spreadDegrees) =>
      runWithBackend(async (backend) => {
        const fleet = await Promise.all(
          drivers.map((driver) => createFleetDriver(backend, driver, spreadDegrees))
        );

        const nearestDriver = await findNearestDriver(backend, CARGO_JOB);

        expect(nearestDriver?.driverId).toBe(findNearestByScan(fleet)?.driverId);
      })
  );

  await fc.assert(property, { seed: 1, numRuns: 20 });
});
