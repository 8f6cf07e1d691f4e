import { expect } from "vitest";

import {
  createJob,
  createJobWithStatus,
  createOffer,
  getDriverLinks,
  getJob,
  NO_DRIVER_LINKS
} from "../../__tests__/helpers/jobs.js";
import { writeMessage } from "../../__tests__/helpers/messages.js";
import { expectRefusal, test } from "../../__tests__/helpers/test-backend.js";
import { createAgent, createDriver } from "../../__tests__/helpers/users.js";

async function reassignJob(backend, { jobId }, driverId) {
  return backend.call("reassignJob", await createAgent(backend), { jobId, driverId });
}

async function listDrivers(backend, { jobId }) {
  return (await backend.call("listEligibleDrivers", await createAgent(backend), { jobId })).drivers;
}

test("reassignJob returns the job to assigned and keeps agreedPrice", async ({ backend }) => {
  const job = await createJobWithStatus(backend, "arrived");
  const driverId = await createDriver(backend, { user: { name: "Sami Odeh" } });

  await reassignJob(backend, job, driverId);

  expect(await getJob(backend, job)).toMatchObject({
    status: "assigned",
    driverId,
    driver: { name: "Sami Odeh" },
    agreedPrice: 170
  });
});

test("reassignJob moves the links from the previous driver to the new one", async ({ backend }) => {
  const job = await createJobWithStatus(backend, "assigned");
  const driverId = await createDriver(backend);

  await reassignJob(backend, job, driverId);

  expect(await getDriverLinks(backend, job.driverId)).toEqual(NO_DRIVER_LINKS);
  expect(await getDriverLinks(backend, driverId)).toMatchObject({ activeJobId: job.jobId });
});

test("reassignJob deletes the previous conversation", async ({ backend }) => {
  const job = await createJobWithStatus(backend, "assigned");
  await writeMessage(backend, job.jobId, job.customerId);

  await reassignJob(backend, job, await createDriver(backend));

  expect(await backend.getDocumentIds(`threads/${job.jobId}/messages`)).toEqual([]);
});

test("a searching job is assigned at estMid, not at the driver's offer", async ({ backend }) => {
  const job = await createJob(backend);
  const { driverId } = await createOffer(backend, job, { price: 240 });

  await reassignJob(backend, job, driverId);

  expect(await getJob(backend, job)).toMatchObject({ driverId, agreedPrice: 160 });
});

test("reassigning to the current driver changes nothing", async ({ backend }) => {
  const job = await createJobWithStatus(backend, "en_route");
  const storedJob = await getJob(backend, job);

  await reassignJob(backend, job, job.driverId);

  expect(await getJob(backend, job)).toEqual(storedJob);
});

test.for(["in_progress", "completed"])("reassignJob refuses at %s", async (status, { backend }) => {
  const job = await createJobWithStatus(backend, status);
  const driverId = await createDriver(backend);

  await expectRefusal(reassignJob(backend, job, driverId), "reassign_not_allowed");
});

test("reassignJob refuses a driver who has an active job", async ({ backend }) => {
  const job = await createJob(backend);
  const { driverId } = await createJobWithStatus(backend, "assigned");

  await expectRefusal(reassignJob(backend, job, driverId), "driver_unavailable");
});

test("listEligibleDrivers describes each free driver, without contact details", async ({
  backend
}) => {
  const job = await createJobWithStatus(backend, "assigned");
  const driverId = await createDriver(backend, { distanceKm: 150 });

  expect(await listDrivers(backend, job)).toEqual([
    {
      driverId,
      name: "Omar Khalil",
      ratingAvg: 0,
      ratingCount: 0,
      capacity: "medium",
      plate: "6-1234-95",
      distanceKm: expect.closeTo(150)
    }
  ]);
});

test("listEligibleDrivers returns the nearest 20 in order", async ({ backend }) => {
  const driverIds = await Promise.all(
    Array.from({ length: 22 }, (_, index) => createDriver(backend, { distanceKm: index / 2 }))
  );

  const drivers = await listDrivers(backend, await createJob(backend));

  expect(drivers.map(({ driverId }) => driverId)).toEqual(driverIds.slice(0, 20));
});
