import { expect } from "vitest";

import {
  createJobWithStatus,
  getDriverLinks,
  getJob,
  NO_DRIVER_LINKS
} from "../../__tests__/helpers/jobs.js";
import { expectRefusal, getTimeAt, test } from "../../__tests__/helpers/test-backend.js";
import { createDriver } from "../../__tests__/helpers/users.js";

const updateStatus = (backend, { jobId, driverId }, status) =>
  backend.call("updateJobStatus", driverId, { jobId, status });

test("updateJobStatus records each step with its time", async ({ backend }) => {
  const job = await createJobWithStatus(backend, "assigned");

  for (const status of ["en_route", "arrived", "in_progress", "completed"]) {
    backend.clock.advanceSeconds(100);
    await updateStatus(backend, job, status);
  }

  expect((await getJob(backend, job)).statusHistory).toEqual([
    { status: "searching", at: getTimeAt(0) },
    { status: "assigned", at: getTimeAt(0) },
    { status: "en_route", at: getTimeAt(100) },
    { status: "arrived", at: getTimeAt(200) },
    { status: "in_progress", at: getTimeAt(300) },
    { status: "completed", at: getTimeAt(400) }
  ]);
});

test("completion ends the job and removes both phone numbers", async ({ backend }) => {
  const job = await createJobWithStatus(backend, "completed");

  expect(await getJob(backend, job)).toMatchObject({
    completedAt: getTimeAt(0),
    endedAt: getTimeAt(0),
    customer: { name: "Layla Haddad", phone: null },
    driver: { name: "Omar Khalil", phone: null }
  });
});

test("completion releases the driver", async ({ backend }) => {
  const { driverId } = await createJobWithStatus(backend, "completed");

  expect(await getDriverLinks(backend, driverId)).toEqual(NO_DRIVER_LINKS);
});

test("repeating a completion leaves the driver's next job linked", async ({ backend }) => {
  const job = await createJobWithStatus(backend, "completed");
  const nextJob = await createJobWithStatus(backend, "assigned", { driverId: job.driverId });

  await updateStatus(backend, job, "completed");

  expect(await getDriverLinks(backend, job.driverId)).toMatchObject({ activeJobId: nextJob.jobId });
});

test.for([
  ["assigned", "arrived"],
  ["arrived", "en_route"],
  ["completed", "in_progress"]
])("updateJobStatus refuses %s to %s", async ([status, nextStatus], { backend }) => {
  const job = await createJobWithStatus(backend, status);

  await expectRefusal(updateStatus(backend, job, nextStatus), "invalid_transition");
});

test("updateJobStatus refuses another driver", async ({ backend }) => {
  const { jobId } = await createJobWithStatus(backend, "assigned");
  const driverId = await createDriver(backend);

  await expectRefusal(updateStatus(backend, { jobId, driverId }, "en_route"), "forbidden");
});
