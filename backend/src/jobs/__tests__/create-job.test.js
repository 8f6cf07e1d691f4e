import { expect, vi } from "vitest";

import { createJob, getJob } from "../../__tests__/helpers/jobs.js";
import {
  expectRefusal,
  getOutcome,
  getTimeAt,
  test
} from "../../__tests__/helpers/test-backend.js";
import { createCustomer, getPointNorthOfPickup } from "../../__tests__/helpers/users.js";

vi.mock("firebase-functions/logger");

function getDropFields(distanceKm) {
  const { lat, lng } = getPointNorthOfPickup(distanceKm);
  return { dropLat: lat, dropLng: lng };
}

function raiseTowPrices({ firestore }) {
  const pricing = { service: "tow", base: 120, perKm: 8, extras: { nonRollingFee: 50 } };
  return firestore.doc("pricingConfig/tow").set(pricing);
}

test("createJob stores a searching job with the server's estimate", async ({ backend }) => {
  const job = await createJob(backend, { estMid: 1, agreedPrice: 1, status: "completed" });

  expect(await getJob(backend, job)).toMatchObject({
    customerId: job.customerId,
    customer: { name: "Layla Haddad", phone: null },
    driverId: null,
    status: "searching",
    statusHistory: [{ status: "searching", at: getTimeAt(0) }],
    distanceKm: 10,
    polyline: "encoded-route",
    isApproximate: false,
    estMin: 144,
    estMid: 160,
    estMax: 184,
    agreedPrice: null,
    searchStartedAt: getTimeAt(0),
    nextDeadlineAt: getTimeAt(90)
  });
});

test("the open request has rounded coordinates and no identity", async ({ backend }) => {
  const { jobId } = await createJob(backend, { note: "Flat tyre" });

  expect(await backend.getDocument(`openRequests/${jobId}`)).toEqual({
    service: "tow",
    details: { vehicleType: "car", rolls: true },
    note: "Flat tyre",
    scheduledAt: null,
    estMin: 144,
    estMid: 160,
    estMax: 184,
    distanceKm: 10,
    durationMin: 20,
    isApproximate: false,
    pickupLat: 31.904,
    pickupLng: 35.203,
    dropLat: 31.969,
    dropLng: 35.196,
    offersCloseAt: getTimeAt(90)
  });
});

test("createJob prices furniture details typed in Arabic digits", async ({ backend }) => {
  const details = { rooms: "٣", floor: "٢", elevator: false };

  const job = await createJob(backend, { service: "furniture", details, expectedPrice: 700 });

  expect(await getJob(backend, job)).toMatchObject({
    details: { rooms: 3, floor: 2 },
    estMid: 700
  });
});

test("createJob stores a note that ends in half an emoji", async ({ backend }) => {
  const job = await createJob(backend, { note: "Thanks \ud83d" });

  expect(await getJob(backend, job)).toMatchObject({ note: "Thanks \ufffd" });
});

test("a router failure gives an approximate estimate", async ({ backend }) => {
  backend.router.getRoute.mockRejectedValue(new Error("timeout"));

  const job = await createJob(backend, { ...getDropFields(10), expectedPrice: 178 });

  expect(await getJob(backend, job)).toMatchObject({
    distanceKm: 13,
    durationMin: 26,
    polyline: null,
    isApproximate: true
  });
});

test("createJob refuses a changed price and returns the new estimate", async ({ backend }) => {
  await raiseTowPrices(backend);

  await expectRefusal(createJob(backend), "price_changed", {
    estimate: { distanceKm: 10, isApproximate: false, estMin: 180, estMid: 200, estMax: 230 }
  });
  expect(await backend.getDocumentIds("jobs")).toEqual([]);
});

test.for([
  [0.199, "trip_too_short"],
  [0.201, "ok"]
])("a drop-off at %d km gives %s", async ([distanceKm, expected], { backend }) => {
  expect(await getOutcome(createJob(backend, getDropFields(distanceKm)))).toBe(expected);
});

test("repeating createJob changes nothing, even after a price change", async ({ backend }) => {
  const job = await createJob(backend);
  const storedJob = await getJob(backend, job);
  await raiseTowPrices(backend);
  backend.clock.advanceSeconds(5);

  expect(await createJob(backend, job)).toEqual(job);
  expect(await getJob(backend, job)).toEqual(storedJob);
});

test("a createJob whose route fails succeeds if its repeat made the job", async ({ backend }) => {
  const request = { customerId: await createCustomer(backend), jobId: crypto.randomUUID() };
  backend.router.getRoute.mockImplementationOnce(async () => {
    await createJob(backend, request);
    throw new Error("timeout");
  });

  expect(await getOutcome(createJob(backend, request))).toBe("ok");
});

test("repeating createJob does not publish a cancelled job again", async ({ backend }) => {
  const job = await createJob(backend);
  await backend.call("cancelJob", job.customerId, { jobId: job.jobId });

  await createJob(backend, job);

  expect(await backend.getDocumentIds("openRequests")).toEqual([]);
});

test("createJob refuses the jobId of another customer", async ({ backend }) => {
  const { jobId } = await createJob(backend);

  await expectRefusal(createJob(backend, { jobId }), "forbidden");
});

test("a customer has at most five unfinished jobs", async ({ backend }) => {
  const { jobId, customerId } = await createJob(backend);
  for (let count = 1; count < 5; count += 1) await createJob(backend, { customerId });

  expect(await getOutcome(createJob(backend, { customerId }))).toBe("too_many_jobs");
  await backend.call("cancelJob", customerId, { jobId });
  expect(await getOutcome(createJob(backend, { customerId }))).toBe("ok");
});

test("a scheduled job is unpublished until 30 minutes before its time", async ({ backend }) => {
  const job = await createJob(backend, { scheduledAt: "2027-03-01T12:00:00+02:00" });

  expect(await getJob(backend, job)).toMatchObject({
    status: "scheduled",
    scheduledAt: getTimeAt(7200),
    searchStartedAt: null,
    nextDeadlineAt: getTimeAt(5400)
  });
  expect(await backend.getDocumentIds("openRequests")).toEqual([]);
});

test("a job scheduled within 30 minutes starts its search at once", async ({ backend }) => {
  const job = await createJob(backend, { scheduledAt: "2027-03-01T08:30:00Z" });

  expect(await getJob(backend, job)).toMatchObject({ status: "searching" });
});

test.for([
  ["2027-03-01T08:00:00Z", "schedule_in_past"],
  ["2027-03-15T08:00:00Z", "ok"],
  ["2027-03-15T08:00:01Z", "schedule_too_far"],
  ["2027-03-02T08:00:00+99:99", "invalid_input"]
])("scheduledAt %s gives %s", async ([scheduledAt, expected], { backend }) => {
  expect(await getOutcome(createJob(backend, { scheduledAt }))).toBe(expected);
});
