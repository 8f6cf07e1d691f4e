import * as logger from "firebase-functions/logger";
import { beforeEach, expect, vi } from "vitest";

import {
  createJob,
  createOffer,
  getJob,
  getOffer,
  processDueJobsAfter
} from "../../__tests__/helpers/jobs.js";
import { getTimeAt, test } from "../../__tests__/helpers/test-backend.js";
import { createDriver } from "../../__tests__/helpers/users.js";
import { processUpcomingDeadlines } from "../process-due-jobs.js";

vi.mock("firebase-functions/logger");
beforeEach(() => {
  logger.error.mockClear();
});

/** Processing throws on this job, because it has no `searchStartedAt`. */
function createCorruptJob({ firestore }) {
  return firestore.collection("jobs").add({ status: "searching", nextDeadlineAt: getTimeAt(1) });
}

function runScheduledFunctionAfter(backend, seconds) {
  backend.clock.advanceSeconds(seconds);
  return backend.functions.processDeadlines.run();
}

test("more than a page of failing jobs does not hold up a later job", async ({ backend }) => {
  await Promise.all(Array.from({ length: 25 }, () => createCorruptJob(backend)));
  const driverId = await createDriver(backend);
  const job = await createJob(backend);

  await processDueJobsAfter(backend, 90);

  expect(logger.error).toHaveBeenCalledTimes(25);
  expect(await getJob(backend, job)).toMatchObject({ driverId });
});

test("the scheduled function handles each deadline of its minute on time", async ({ backend }) => {
  await Promise.all([createDriver(backend), createDriver(backend)]);
  const firstJob = await createJob(backend);
  backend.clock.advanceSeconds(25);
  const secondJob = await createJob(backend);

  await runScheduledFunctionAfter(backend, 35);

  expect(await getJob(backend, firstJob)).toMatchObject({ assignedAt: getTimeAt(90) });
  expect(await getJob(backend, secondJob)).toMatchObject({ assignedAt: getTimeAt(115) });
});

test("the scheduled function waits for a deadline that it set itself", async ({ backend }) => {
  const job = await createJob(backend);

  await runScheduledFunctionAfter(backend, 550);

  expect(await getJob(backend, job)).toMatchObject({ status: "expired", endedAt: getTimeAt(600) });
});

test("the scheduled function leaves a later deadline to the next run", async ({ backend }) => {
  await createJob(backend);

  await runScheduledFunctionAfter(backend, 29);

  expect(backend.clock.sleep).not.toHaveBeenCalled();
});

test("the scheduled function tries a failing job once in each run", async ({ backend }) => {
  await createCorruptJob(backend);
  await createJob(backend);

  await runScheduledFunctionAfter(backend, 60);
  expect(logger.error).toHaveBeenCalledTimes(1);

  await runScheduledFunctionAfter(backend, 30);
  expect(logger.error).toHaveBeenCalledTimes(2);
});

test("a stalled job does not hold up a later deadline", async ({ backend }) => {
  await backend.firestore
    .collection("jobs")
    .add({ status: "completed", nextDeadlineAt: getTimeAt(1) });
  await createDriver(backend);
  const job = await createJob(backend);
  const isAssigned = async () => (await getJob(backend, job)).status === "assigned";
  const purgeChat = vi
    .spyOn(backend.firestore, "recursiveDelete")
    .mockImplementation(() => vi.waitUntil(isAssigned, { timeout: 30_000 }));
  backend.clock.advanceSeconds(60);

  await processUpcomingDeadlines({ ...backend, stallTimeoutMs: 1 });

  expect(purgeChat).toHaveResolvedWith(true);
});

test.for([
  [179, { status: "pending" }],
  [180, { status: "expired", closeReason: "window_closed" }]
])("after %d s an offer that failed to close has %j", async ([seconds, expected], { backend }) => {
  const { jobId, customerId } = await createJob(backend);
  await backend.call("cancelJob", customerId, { jobId });
  const offer = await createOffer(backend, { jobId });

  await runScheduledFunctionAfter(backend, seconds);

  expect(await getOffer(backend, offer)).toMatchObject(expected);
});
