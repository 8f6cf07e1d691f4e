import { expect } from "vitest";

import { createJobWithStatus, getJob } from "../../__tests__/helpers/jobs.js";
import { expectRefusal, getTimeAt, test } from "../../__tests__/helpers/test-backend.js";
import { createCustomer, createDriver } from "../../__tests__/helpers/users.js";

async function getUserRating(backend, userId) {
  const { ratingAvg, ratingCount } = await backend.getDocument(`users/${userId}`);
  return { ratingAvg, ratingCount };
}

test("rateJob stores the rating and marks the job as rated", async ({ backend }) => {
  const { jobId, customerId, driverId } = await createJobWithStatus(backend, "completed");

  await backend.call("rateJob", customerId, { jobId, stars: 4, comment: " Careful driver " });

  expect(await backend.getDocument(`ratings/${jobId}_${customerId}`)).toEqual({
    jobId,
    fromId: customerId,
    toId: driverId,
    stars: 4,
    comment: "Careful driver",
    createdAt: getTimeAt(0)
  });
  expect(await getJob(backend, { jobId })).toMatchObject({ ratedBy: [customerId] });
});

test("rateJob adds the stars to the driver's average", async ({ backend }) => {
  const driverId = await createDriver(backend, { user: { ratingAvg: 13 / 3, ratingCount: 3 } });
  const { jobId, customerId } = await createJobWithStatus(backend, "completed", { driverId });

  await backend.call("rateJob", customerId, { jobId, stars: 2 });

  expect(await getUserRating(backend, driverId)).toEqual({ ratingAvg: 3.75, ratingCount: 4 });
});

test("the driver rates the customer", async ({ backend }) => {
  const { jobId, customerId, driverId } = await createJobWithStatus(backend, "completed");
  await backend.call("rateJob", customerId, { jobId, stars: 5 });

  await backend.call("rateJob", driverId, { jobId, stars: 3 });

  expect(await getUserRating(backend, customerId)).toEqual({ ratingAvg: 3, ratingCount: 1 });
});

test("a party's second rating changes nothing", async ({ backend }) => {
  const { jobId, customerId, driverId } = await createJobWithStatus(backend, "completed");
  await backend.call("rateJob", customerId, { jobId, stars: 5 });

  await backend.call("rateJob", customerId, { jobId, stars: 1 });

  expect(await getUserRating(backend, driverId)).toEqual({ ratingAvg: 5, ratingCount: 1 });
});

test("rateJob stores no comment about a deleted user", async ({ backend }) => {
  const { jobId, customerId, driverId } = await createJobWithStatus(backend, "completed");
  await backend.call("deleteAccount", driverId);

  await backend.call("rateJob", customerId, { jobId, stars: 5, comment: "Thanks, Omar" });

  expect(await backend.getDocument(`ratings/${jobId}_${customerId}`)).toMatchObject({
    comment: ""
  });
});

test("rateJob refuses a job that is not completed", async ({ backend }) => {
  const { jobId, customerId } = await createJobWithStatus(backend, "in_progress");

  await expectRefusal(
    backend.call("rateJob", customerId, { jobId, stars: 5 }),
    "job_not_completed"
  );
});

test("rateJob refuses a user who is not a party", async ({ backend }) => {
  const { jobId } = await createJobWithStatus(backend, "completed");
  const otherId = await createCustomer(backend);

  await expectRefusal(backend.call("rateJob", otherId, { jobId, stars: 1 }), "forbidden");
});
