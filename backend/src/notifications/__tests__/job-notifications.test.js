import { expect } from "vitest";

import {
  acceptOffer,
  createJob,
  createJobWithStatus,
  createOffer,
  processDueJobsAfter
} from "../../__tests__/helpers/jobs.js";
import { test } from "../../__tests__/helpers/test-backend.js";
import { createAgent, createDriver } from "../../__tests__/helpers/users.js";
import { captureJobChange, getJobPushes, getTitles, runTrigger } from "./helpers/triggers.js";

const getCallPushes = (backend, name, userId, input) =>
  getJobPushes(backend, input.jobId, () => backend.call(name, userId, input));

test("an accepted offer tells both parties the agreed price", async ({ backend }) => {
  const job = await createJob(backend);
  const offer = await createOffer(backend, job);

  const pushes = await getJobPushes(backend, job.jobId, () => acceptOffer(backend, job, offer));

  const delivery = {
    data: { type: "job", jobId: job.jobId },
    collapseId: job.jobId,
    ttlSeconds: 3600
  };
  expect(pushes).toMatchObject({
    [job.customerId]: { ...delivery, body: "Omar Khalil will do the job for ₪170." },
    [offer.driverId]: { ...delivery, body: "A tow job for ₪170. Tap to see the pickup." }
  });
});

test("an auto-assignment reaches each party in their own language", async ({ backend }) => {
  const driverId = await createDriver(backend, { user: { language: "ar" } });
  const { jobId, customerId } = await createJob(backend);

  const pushes = await getJobPushes(backend, jobId, () => processDueJobsAfter(backend, 90));

  expect(getTitles(pushes)).toEqual({
    [customerId]: "Your driver is confirmed",
    [driverId]: "أُسندت إليك مهمة"
  });
});

test.for([
  ["assigned", "en_route", "Your driver is on the way"],
  ["en_route", "arrived", "Your driver has arrived"],
  ["arrived", "in_progress", "Your job has started"],
  ["in_progress", "completed", "Job completed"]
])("%s to %s alerts the customer alone", async ([previousStatus, status, title], { backend }) => {
  const { jobId, customerId, driverId } = await createJobWithStatus(backend, previousStatus);

  const pushes = await getCallPushes(backend, "updateJobStatus", driverId, { jobId, status });

  expect(getTitles(pushes)).toEqual({ [customerId]: title });
});

test("a customer's cancellation alerts the driver", async ({ backend }) => {
  const { jobId, customerId, driverId } = await createJobWithStatus(backend, "assigned");

  const pushes = await getCallPushes(backend, "cancelJob", customerId, { jobId });

  expect(getTitles(pushes)).toEqual({ [driverId]: "The customer cancelled" });
});

test("a customer's cancellation of a search alerts nobody", async ({ backend }) => {
  const { jobId, customerId } = await createJob(backend);

  expect(await getCallPushes(backend, "cancelJob", customerId, { jobId })).toEqual({});
});

test("a driver's cancellation alerts the customer", async ({ backend }) => {
  const { jobId, customerId, driverId } = await createJobWithStatus(backend, "assigned");

  const pushes = await getCallPushes(backend, "cancelJob", driverId, { jobId });

  expect(getTitles(pushes)).toEqual({ [customerId]: "Your driver cancelled" });
});

test("an agent's cancellation alerts both parties", async ({ backend }) => {
  const { jobId, customerId, driverId } = await createJobWithStatus(backend, "assigned");
  const input = { jobId, cancelNote: "The road is closed" };

  const pushes = await getCallPushes(backend, "cancelJob", await createAgent(backend), input);

  expect(getTitles(pushes)).toEqual({
    [customerId]: "Support cancelled the job",
    [driverId]: "Support cancelled the job"
  });
});

async function captureReassignment(backend) {
  const job = await createJobWithStatus(backend, "assigned");
  const agentId = await createAgent(backend);
  const newDriverId = await createDriver(backend);
  const change = await captureJobChange(backend, job.jobId, () =>
    backend.call("reassignJob", agentId, { jobId: job.jobId, driverId: newDriverId })
  );
  return { ...job, newDriverId, change };
}

test("a reassignment alerts the customer and both drivers", async ({ backend }) => {
  const { customerId, driverId, newDriverId, change } = await captureReassignment(backend);

  expect(await runTrigger(backend, "notifyJobChange", change)).toMatchObject({
    [customerId]: { title: "You have a new driver", data: { type: "job" } },
    [newDriverId]: { title: "The job is yours", data: { type: "job" } },
    [driverId]: { title: "Job reassigned", data: { type: "job_removed" } }
  });
});

test("a late reassignment trigger alerts the previous driver alone", async ({ backend }) => {
  const { jobId, driverId, newDriverId, change } = await captureReassignment(backend);
  await backend.call("updateJobStatus", newDriverId, { jobId, status: "en_route" });

  const pushes = await runTrigger(backend, "notifyJobChange", change);

  expect(getTitles(pushes)).toEqual({ [driverId]: "Job reassigned" });
});

test("a write that keeps the status and the driver alerts nobody", async ({ backend }) => {
  const { jobId, customerId } = await createJobWithStatus(backend, "completed");

  expect(await getCallPushes(backend, "rateJob", customerId, { jobId, stars: 5 })).toEqual({});
});

test("deleting a job alerts nobody", async ({ backend }) => {
  const { jobId } = await createJob(backend);
  const deleteJob = () => backend.firestore.doc(`jobs/${jobId}`).delete();

  expect(await getJobPushes(backend, jobId, deleteJob)).toEqual({});
});
