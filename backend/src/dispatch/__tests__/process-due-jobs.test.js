import * as logger from "firebase-functions/logger";
import { beforeEach, expect, vi } from "vitest";

import { createJob, getJob, processDueJobsAfter } from "../../__tests__/helpers/jobs.js";
import { getTimeAt, test } from "../../__tests__/helpers/test-backend.js";
import { createDriver } from "../../__tests__/helpers/users.js";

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
