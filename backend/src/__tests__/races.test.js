import { describe, expect } from "vitest";

import { processDueJobs } from "../dispatch/process-due-jobs.js";
import { expectConsistentState } from "./helpers/invariants.js";
import {
  acceptOffer,
  createJob,
  createOffer,
  getJob,
  processDueJobsAfter
} from "./helpers/jobs.js";
import { getOutcome, getTimeAt, test } from "./helpers/test-backend.js";
import {
  createCustomer,
  createDriver,
  getWrongCode,
  requestCode,
  verifyCode
} from "./helpers/users.js";

// The tests run concurrently because they mostly wait for the emulator's lock timeouts.

const EMAIL = "layla@example.com";

const startCalls = (length, call) => Array.from({ length }, () => call());
const getOutcomes = (calls) => Promise.all(calls.map(getOutcome));

async function countOutcomes(calls) {
  const counts = {};
  for (const outcome of await getOutcomes(calls)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

/** Accepts an offer on each of `jobs` at once, from `driverId` or else from separate drivers. */
async function acceptOneOfferEach(backend, jobs, driverId) {
  const offers = await Promise.all(jobs.map((job) => createOffer(backend, job, { driverId })));
  return countOutcomes(jobs.map((job, index) => acceptOffer(backend, job, offers[index])));
}

/** Answers `callCount` route requests together, to realign calls that a rate limit staggered. */
function synchronizeRouteResponses({ router }, callCount) {
  const getRoute = router.getRoute.getMockImplementation();
  const resolvers = [];
  router.getRoute.mockImplementation(() => {
    const response = new Promise((resolve) => resolvers.push(resolve));
    if (resolvers.length === callCount) resolvers.forEach((resolve) => resolve(getRoute()));
    return response;
  });
}

describe.concurrent("assignment", () => {
  test("20 accepts on one job have one winner", async ({ backend }) => {
    const job = await createJob(backend);
    const offers = await Promise.all(startCalls(20, () => createOffer(backend, job)));

    const counts = await countOutcomes(offers.map((offer) => acceptOffer(backend, job, offer)));

    expect(counts).toEqual({ ok: 1, job_not_searching: 19 });
    await expectConsistentState(backend);
  });

  test("one driver accepted on 20 jobs gets one of them", async ({ backend }) => {
    const driverId = await createDriver(backend);
    const jobs = await Promise.all(startCalls(20, () => createJob(backend)));

    const counts = await acceptOneOfferEach(backend, jobs, driverId);

    expect(counts).toEqual({ ok: 1, driver_unavailable: 19 });
    await expectConsistentState(backend);
  });

  test("40 accepts on unrelated jobs all succeed", async ({ backend }) => {
    const jobs = await Promise.all(startCalls(40, () => createJob(backend)));

    expect(await acceptOneOfferEach(backend, jobs)).toEqual({ ok: 40 });
  });

  test("an accept against auto-assignment gives one driver at their price", async ({ backend }) => {
    const nearestId = await createDriver(backend, { distanceKm: 0.5 });
    const job = await createJob(backend);
    const offer = await createOffer(backend, job, { price: 170 });
    backend.clock.advanceSeconds(89.999);
    const schedulerClock = { getTimeMs: () => getTimeAt(90).toMillis() };

    const [acceptOutcome] = await getOutcomes([
      acceptOffer(backend, job, offer),
      processDueJobs({ ...backend, clock: schedulerClock })
    ]);

    const { driverId, agreedPrice } = await getJob(backend, job);
    expect([acceptOutcome, driverId, agreedPrice]).toBeOneOf([
      ["ok", offer.driverId, 170],
      ["job_not_searching", nearestId, 160]
    ]);
    await expectConsistentState(backend);
  });

  test("an accept against a cancel ends cancelled, with the driver free", async ({ backend }) => {
    const job = await createJob(backend);
    const offer = await createOffer(backend, job);

    await getOutcomes([
      acceptOffer(backend, job, offer),
      backend.call("cancelJob", job.customerId, { jobId: job.jobId })
    ]);

    expect(await getJob(backend, job)).toMatchObject({ status: "cancelled" });
    await expectConsistentState(backend);
  });

  test("two due jobs with the same nearest driver both get one at once", async ({ backend }) => {
    await Promise.all([2, 5].map((distanceKm) => createDriver(backend, { distanceKm })));
    await Promise.all(startCalls(2, () => createJob(backend)));

    await processDueJobsAfter(backend, 90);

    const { jobs } = await expectConsistentState(backend);
    expect(jobs.map((job) => job.status)).toEqual(["assigned", "assigned"]);
  });

  test("overlapping runs assign a job once", async ({ backend }) => {
    await Promise.all(startCalls(3, () => createDriver(backend)));
    await createJob(backend);
    backend.clock.advanceSeconds(90);

    await Promise.all(startCalls(3, () => processDueJobs(backend)));

    const { jobs } = await expectConsistentState(backend);
    expect(jobs[0].statusHistory.map(({ status }) => status)).toEqual(["searching", "assigned"]);
  });
});

describe.concurrent("job creation", () => {
  test("a double tap on Confirm makes one job", async ({ backend }) => {
    const request = { customerId: await createCustomer(backend), jobId: crypto.randomUUID() };

    const counts = await countOutcomes(startCalls(2, () => createJob(backend, request)));

    expect(counts).toEqual({ ok: 2 });
    expect(await backend.getDocumentIds("jobs")).toEqual([request.jobId]);
  });

  test("concurrent requests cannot exceed five unfinished jobs", async ({ backend }) => {
    const customerId = await createCustomer(backend);
    for (let count = 0; count < 4; count += 1) await createJob(backend, { customerId });
    synchronizeRouteResponses(backend, 2);

    const counts = await countOutcomes(startCalls(2, () => createJob(backend, { customerId })));

    expect(counts).toEqual({ ok: 1, too_many_jobs: 1 });
  });
});

describe.concurrent("account deletion", () => {
  test("a driver is either deleted or assigned", async ({ backend }) => {
    const job = await createJob(backend);
    const offer = await createOffer(backend, job);

    const outcomes = await getOutcomes([
      backend.call("deleteAccount", offer.driverId),
      acceptOffer(backend, job, offer)
    ]);

    expect(outcomes).toBeOneOf([
      ["active_job", "ok"],
      ["ok", "driver_unavailable"],
      ["ok", "offer_unavailable"]
    ]);
    await expectConsistentState(backend);
  });

  test("a customer is either deleted or gets a new job", async ({ backend }) => {
    const customerId = await createCustomer(backend);

    const outcomes = await getOutcomes([
      backend.call("deleteAccount", customerId),
      createJob(backend, { customerId })
    ]);

    expect(outcomes).toBeOneOf([
      ["active_job", "ok"],
      ["ok", "profile_required"]
    ]);
  });
});

describe.concurrent("sign-in", () => {
  test("concurrent requests mail one code", async ({ backend }) => {
    const counts = await countOutcomes(startCalls(3, () => requestCode(backend, EMAIL)));

    expect(counts).toEqual({ ok: 1, rate_limited: 2 });
  });

  test("concurrent wrong codes share the five attempts", async ({ backend }) => {
    const wrongCode = getWrongCode(await requestCode(backend, EMAIL));

    const counts = await countOutcomes(startCalls(8, () => verifyCode(backend, EMAIL, wrongCode)));

    expect(counts).toEqual({ wrong_code: 4, too_many_attempts: 4 });
  });

  test("a code that is verified twice at once gives one token", async ({ backend }) => {
    const code = await requestCode(backend, EMAIL);

    const counts = await countOutcomes(startCalls(2, () => verifyCode(backend, EMAIL, code)));

    expect(counts).toEqual({ ok: 1, code_expired: 1 });
  });
});
