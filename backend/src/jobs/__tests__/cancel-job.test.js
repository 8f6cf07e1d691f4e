import { expect } from "vitest";

import {
  createJob,
  createJobWithStatus,
  createOffer,
  getDriverLinks,
  getJob,
  getOffer,
  NO_DRIVER_LINKS
} from "../../__tests__/helpers/jobs.js";
import { expectRefusal, test } from "../../__tests__/helpers/test-backend.js";
import { createAgent, createCustomer } from "../../__tests__/helpers/users.js";

async function cancelAs(backend, role, job, cancelNote = "changed_plans") {
  const callerId = role === "agent" ? await createAgent(backend) : job[`${role}Id`];
  return backend.call("cancelJob", callerId, { jobId: job.jobId, cancelNote });
}

test.for([
  ["customer", "assigned"],
  ["customer", "en_route"],
  ["driver", "assigned"],
  ["driver", "en_route"],
  ["agent", "arrived"],
  ["agent", "in_progress"]
])("the %s can cancel at %s", async ([role, status], { backend }) => {
  const job = await createJobWithStatus(backend, status);

  await cancelAs(backend, role, job);

  expect(await getJob(backend, job)).toMatchObject({
    status: "cancelled",
    cancelReason: role,
    cancelNote: "changed_plans"
  });
  expect(await getDriverLinks(backend, job.driverId)).toEqual(NO_DRIVER_LINKS);
});

test.for([
  ["customer", "arrived"],
  ["driver", "arrived"],
  ["agent", "completed"]
])("the %s cannot cancel at %s", async ([role, status], { backend }) => {
  const job = await createJobWithStatus(backend, status);

  await expectRefusal(cancelAs(backend, role, job), "cancel_not_allowed");
});

test("cancelling a search expires its offers and unpublishes it", async ({ backend }) => {
  const job = await createJob(backend);
  const offer = await createOffer(backend, job);

  await cancelAs(backend, "customer", job);

  expect(await getOffer(backend, offer)).toMatchObject({
    status: "expired",
    closeReason: "job_cancelled"
  });
  expect(await backend.getDocumentIds("openRequests")).toEqual([]);
});

test("cancelling a scheduled job clears its deadline", async ({ backend }) => {
  const job = await createJob(backend, { scheduledAt: "2027-03-02T08:00:00Z" });

  await cancelAs(backend, "customer", job, null);

  expect(await getJob(backend, job)).toMatchObject({ status: "cancelled", nextDeadlineAt: null });
});

test("an agent must give a cancelNote", async ({ backend }) => {
  const job = await createJob(backend);

  await expectRefusal(cancelAs(backend, "agent", job, "  "), "cancel_note_required");
});

test("repeating cancelJob changes nothing", async ({ backend }) => {
  const job = await createJob(backend);
  await cancelAs(backend, "customer", job);
  const storedJob = await getJob(backend, job);

  await cancelAs(backend, "customer", job);

  expect(await getJob(backend, job)).toEqual(storedJob);
});

test("cancelJob refuses another customer", async ({ backend }) => {
  const { jobId } = await createJob(backend);
  const customerId = await createCustomer(backend);

  await expectRefusal(cancelAs(backend, "customer", { jobId, customerId }), "forbidden");
});
