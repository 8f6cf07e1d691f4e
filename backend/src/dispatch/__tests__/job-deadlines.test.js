import { expect } from "vitest";

import {
  createJob,
  createJobWithStatus,
  createOffer,
  getJob,
  getOffer,
  processDueJobsAfter
} from "../../__tests__/helpers/jobs.js";
import { writeMessage } from "../../__tests__/helpers/messages.js";
import { getTimeAt, test } from "../../__tests__/helpers/test-backend.js";
import { createDriver, updatePresence } from "../../__tests__/helpers/users.js";

const TWO_HOURS_AHEAD = "2027-03-01T10:00:00Z";

test("the nearest driver is assigned at estMid after exactly 90 s", async ({ backend }) => {
  await createDriver(backend, { distanceKm: 5 });
  const nearestId = await createDriver(backend, { distanceKm: 2 });
  const job = await createJob(backend);

  await processDueJobsAfter(backend, 89.999);
  expect(await getJob(backend, job)).toMatchObject({ status: "searching" });

  await processDueJobsAfter(backend, 0.001);
  expect(await getJob(backend, job)).toMatchObject({
    status: "assigned",
    driverId: nearestId,
    agreedPrice: 160,
    isAutoAssigned: true,
    nextDeadlineAt: null
  });
});

test.for([
  ["a driver is assigned", true],
  ["no driver is available", false]
])("the offer window closes when %s", async ([, online], { backend }) => {
  const offer = await createOffer(backend, await createJob(backend));
  await updatePresence(backend, offer.driverId, { online });

  await processDueJobsAfter(backend, 90);

  expect(await getOffer(backend, offer)).toMatchObject({
    status: "expired",
    closeReason: "window_closed"
  });
  expect(await backend.getDocumentIds("openRequests")).toEqual([]);
});

test("a search retries every 60 s and expires at 600 s", async ({ backend }) => {
  const job = await createJob(backend);
  backend.clock.advanceSeconds(30);

  for (const nextDeadlineSeconds of [150, 210, 270, 330, 390, 450, 510, 570, 600]) {
    await processDueJobsAfter(backend, 60);
    expect(await getJob(backend, job)).toMatchObject({
      status: "searching",
      nextDeadlineAt: getTimeAt(nextDeadlineSeconds)
    });
  }

  await processDueJobsAfter(backend, 30);
  expect(await getJob(backend, job)).toMatchObject({
    status: "expired",
    endedAt: getTimeAt(600),
    nextDeadlineAt: null
  });
});

test("a retry assigns a driver who came online after the window", async ({ backend }) => {
  const job = await createJob(backend);
  await processDueJobsAfter(backend, 90);
  const driverId = await createDriver(backend);

  await processDueJobsAfter(backend, 59);
  await processDueJobsAfter(backend, 1);

  expect(await getJob(backend, job)).toMatchObject({ driverId, assignedAt: getTimeAt(150) });
});

test("a late run does not shift the following retry", async ({ backend }) => {
  const job = await createJob(backend);

  await processDueJobsAfter(backend, 200);

  expect(await getJob(backend, job)).toMatchObject({ nextDeadlineAt: getTimeAt(210) });
});

test("after missed runs, expiry comes before assignment", async ({ backend }) => {
  const job = await createJob(backend);
  backend.clock.advanceSeconds(590);
  await createDriver(backend);

  await processDueJobsAfter(backend, 10);

  expect(await getJob(backend, job)).toMatchObject({ status: "expired", driverId: null });
});

test("a scheduled job starts its search 30 minutes before its time", async ({ backend }) => {
  const job = await createJob(backend, { scheduledAt: TWO_HOURS_AHEAD });

  await processDueJobsAfter(backend, 5399);
  await processDueJobsAfter(backend, 1);

  expect(await getJob(backend, job)).toMatchObject({
    status: "searching",
    searchStartedAt: getTimeAt(5400),
    nextDeadlineAt: getTimeAt(5490)
  });
  expect(await backend.getDocumentIds("openRequests")).toEqual([job.jobId]);
});

test("a scheduled search that starts late has a full offer window", async ({ backend }) => {
  const job = await createJob(backend, { scheduledAt: TWO_HOURS_AHEAD });

  await processDueJobsAfter(backend, 7000);

  expect(await getJob(backend, job)).toMatchObject({ nextDeadlineAt: getTimeAt(7090) });
});

test("a job that is still scheduled 10 minutes after its time expires", async ({ backend }) => {
  const job = await createJob(backend, { scheduledAt: TWO_HOURS_AHEAD });

  await processDueJobsAfter(backend, 7800);

  expect(await getJob(backend, job)).toMatchObject({ status: "expired" });
});

test("a cancelled job's chat is purged after exactly one hour", async ({ backend }) => {
  const { jobId, customerId } = await createJobWithStatus(backend, "assigned");
  await writeMessage(backend, jobId, customerId);
  await backend.call("cancelJob", customerId, { jobId });

  await processDueJobsAfter(backend, 3599);
  expect(await backend.getDocumentIds(`threads/${jobId}/messages`)).toHaveLength(1);

  await processDueJobsAfter(backend, 1);
  expect(await backend.getDocumentIds(`threads/${jobId}/messages`)).toEqual([]);
});

test("a chat that is longer than one write batch is purged in one run", async ({ backend }) => {
  const job = await createJobWithStatus(backend, "completed");
  const messages = backend.firestore.collection(`threads/${job.jobId}/messages`);
  const writer = backend.firestore.bulkWriter({ throttling: false });
  for (let count = 0; count < 520; count += 1) writer.create(messages.doc(), { body: "Hello" });
  await writer.close();

  await processDueJobsAfter(backend, 3600);

  expect(await backend.getDocumentIds(messages.path)).toEqual([]);
  expect(await getJob(backend, job)).toMatchObject({ status: "completed", nextDeadlineAt: null });
});
