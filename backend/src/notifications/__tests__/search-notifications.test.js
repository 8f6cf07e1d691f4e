import { randomUUID } from "node:crypto";

import { expect } from "vitest";

import {
  acceptOffer,
  createJob,
  createOffer,
  processDueJobsAfter
} from "../../__tests__/helpers/jobs.js";
import { getTimeAt, test } from "../../__tests__/helpers/test-backend.js";
import { createDriver, updatePresence } from "../../__tests__/helpers/users.js";
import { getJobPushes, getTitles, runTrigger } from "./helpers/triggers.js";

const JOB_ID = randomUUID();
const IN_ONE_HOUR = getTimeAt(3600).toDate().toISOString();

const getNewJobPushes = (backend, fields) =>
  getJobPushes(backend, JOB_ID, () => createJob(backend, { jobId: JOB_ID, ...fields }));

async function getOfferPushes(backend, { jobId, driverId }) {
  const offerSnapshot = await backend.firestore.doc(`jobs/${jobId}/offers/${driverId}`).get();
  return runTrigger(backend, "notifyNewOffer", offerSnapshot);
}

test("a new request reaches only the eligible drivers within 25 km", async ({ backend }) => {
  const driverId = await createDriver(backend, { distanceKm: 2.34 });
  await createDriver(backend, { distanceKm: 26 });
  await createDriver(backend, { vehicle: { services: ["cargo"] } });

  expect(await getNewJobPushes(backend)).toEqual({
    [driverId]: {
      title: "New tow request",
      body: "2.3 km away, estimated at ₪160. Send your offer now.",
      data: { type: "request", jobId: JOB_ID },
      collapseId: JOB_ID,
      ttlSeconds: 90
    }
  });
});

test("a new request reaches only the nearest 50 drivers", async ({ backend }) => {
  await createDriver(backend, { distanceKm: 3 });
  const nearestIds = await Promise.all(Array.from({ length: 50 }, () => createDriver(backend)));

  expect(Object.keys(await getNewJobPushes(backend)).sort()).toEqual(nearestIds.sort());
});

test("a scheduled request alerts nobody when it is created", async ({ backend }) => {
  await createDriver(backend);

  expect(await getNewJobPushes(backend, { scheduledAt: IN_ONE_HOUR })).toEqual({});
});

test("the start of a scheduled search alerts the customer and drivers", async ({ backend }) => {
  const { jobId, customerId } = await createJob(backend, { scheduledAt: IN_ONE_HOUR });
  const driverId = await createDriver(backend);
  await updatePresence(backend, driverId, { updatedAt: getTimeAt(1800) });

  const pushes = await getJobPushes(backend, jobId, () => processDueJobsAfter(backend, 1800));

  expect(getTitles(pushes)).toEqual({
    [customerId]: "Finding your driver",
    [driverId]: "New tow request"
  });
});

test("an offer reaches the customer", async ({ backend }) => {
  const job = await createJob(backend);

  expect(await getOfferPushes(backend, await createOffer(backend, job))).toEqual({
    [job.customerId]: {
      title: "New offer: ₪170",
      body: "Omar Khalil can reach you in 5 min.",
      data: { type: "offer", jobId: job.jobId },
      collapseId: job.jobId,
      ttlSeconds: 90
    }
  });
});

test("an offer whose trigger runs after the assignment alerts nobody", async ({ backend }) => {
  const job = await createJob(backend);
  const offer = await createOffer(backend, job);
  await acceptOffer(backend, job, offer);

  expect(await getOfferPushes(backend, offer)).toEqual({});
});

test("expiry alerts the customer", async ({ backend }) => {
  const { jobId, customerId } = await createJob(backend);

  const pushes = await getJobPushes(backend, jobId, () => processDueJobsAfter(backend, 600));

  expect(getTitles(pushes)).toEqual({ [customerId]: "No driver found" });
});
