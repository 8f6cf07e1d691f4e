import { expect, vi } from "vitest";

import { createJob, createJobWithStatus, getJob } from "../../__tests__/helpers/jobs.js";
import { expectRefusal, getTimeAt, test } from "../../__tests__/helpers/test-backend.js";
import { requestCode, signUp } from "../../__tests__/helpers/users.js";

const ACCOUNT = {
  email: "layla@example.com",
  name: "Layla",
  phone: "0599123456",
  role: "customer"
};

async function signUpAndInterruptDeletion(backend) {
  const userId = await signUp(backend, ACCOUNT);
  await backend.call("openSupportThread", userId, { jobId: null });
  vi.spyOn(backend.firestore, "recursiveDelete").mockRejectedValueOnce(new Error("unavailable"));
  await expect(backend.call("deleteAccount", userId)).rejects.toThrow("unavailable");
  return userId;
}

async function expectDeletionComplete(backend, userId) {
  const user = await backend.getDocument(`users/${userId}`);
  expect(user).toMatchObject({ name: null, phone: null, email: null, deletedAt: getTimeAt(0) });
  expect(user).not.toHaveProperty("isErasurePending");
  expect(await backend.getDocumentIds("supportThreads")).toEqual([]);
  await expect(backend.auth.getUser(userId)).rejects.toMatchObject({ code: "auth/user-not-found" });
}

test("deleteAccount clears the profile and deletes the Auth user", async ({ backend }) => {
  const userId = await signUp(backend, ACCOUNT);

  await backend.call("deleteAccount", userId);

  await expectDeletionComplete(backend, userId);
});

test("deleteAccount deletes an unused sign-in code", async ({ backend }) => {
  const userId = await signUp(backend, ACCOUNT);
  await requestCode(backend, ACCOUNT.email);

  await backend.call("deleteAccount", userId);

  expect(await backend.getDocumentIds("signInCodes")).toEqual([]);
});

test.for(["customerId", "driverId"])(
  "an active job blocks the deletion of its %s",
  async (partyField, { backend }) => {
    const job = await createJobWithStatus(backend, "assigned");

    const deletion = backend.call("deleteAccount", job[partyField]);

    await expectRefusal(deletion, "active_job", { jobId: job.jobId });
  }
);

test.for([
  ["searching", null],
  ["scheduled", "2027-03-02T08:00:00Z"]
])("a %s job blocks deletion", async ([, scheduledAt], { backend }) => {
  const { jobId, customerId } = await createJob(backend, { scheduledAt });

  await expectRefusal(backend.call("deleteAccount", customerId), "active_job", { jobId });
});

test("a deleted customer's job is kept anonymized", async ({ backend }) => {
  const job = await createJobWithStatus(backend, "completed", { note: "Blue gate" });

  await backend.call("deleteAccount", job.customerId);

  expect(await getJob(backend, job)).toMatchObject({
    agreedPrice: 170,
    customer: { name: null },
    driver: { name: "Omar Khalil" },
    pickupLat: 31.9,
    pickupLng: 35.2,
    dropLat: 31.97,
    dropLng: 35.2,
    pickupAddress: null,
    dropAddress: null,
    polyline: null,
    note: ""
  });
});

test("a deleted driver's job keeps the customer's details", async ({ backend }) => {
  const job = await createJobWithStatus(backend, "completed");

  await backend.call("deleteAccount", job.driverId);

  expect(await getJob(backend, job)).toMatchObject({
    customer: { name: "Layla Haddad" },
    driver: { name: null, plate: null },
    pickupAddress: "Al-Manara Square"
  });
});

test("the same email signs up as a new user after deletion", async ({ backend }) => {
  const deletedUserId = await signUp(backend, ACCOUNT);
  await backend.call("deleteAccount", deletedUserId);

  expect(await signUp(backend, { ...ACCOUNT, role: "driver" })).not.toBe(deletedUserId);
});

test("a retry completes an interrupted deletion", async ({ backend }) => {
  const userId = await signUpAndInterruptDeletion(backend);
  backend.clock.advanceSeconds(5);

  await backend.call("deleteAccount", userId);

  await expectDeletionComplete(backend, userId);
});

test("the hourly function completes an interrupted deletion", async ({ backend }) => {
  const userId = await signUpAndInterruptDeletion(backend);

  await backend.functions.resumeAccountDeletions.run();

  await expectDeletionComplete(backend, userId);
});

test("signing up again completes an interrupted deletion", async ({ backend }) => {
  const userId = await signUpAndInterruptDeletion(backend);

  await signUp(backend, ACCOUNT);

  await expectDeletionComplete(backend, userId);
});
