import {
  createJob,
  createJobWithStatus,
  createOffer,
  getOffer
} from "@shayyal/backend/__tests__/helpers/jobs";
import { test } from "@shayyal/backend/__tests__/helpers/test-backend";
import { createDriver, createUser } from "@shayyal/backend/__tests__/helpers/users";
import { expect } from "vitest";

import { grantAgentRole, revokeAgentRole } from "../agent-role.js";

const email = "huda@example.com";

const getRole = async (backend, userId) => (await backend.getDocument(`users/${userId}`)).role;

test("a grant finds the user by an email in any case", async ({ backend }) => {
  const userId = await createUser(backend, "customer", { email });

  await grantAgentRole(backend.firestore, " Huda@Example.COM ");

  expect(await getRole(backend, userId)).toBe("agent");
});

test.for([
  ["huda", '"huda" is not a valid email address'],
  ["nobody@example.com", "No profile has email nobody@example.com"]
])("a grant to %s is refused", async ([emailText, expectedMessage], { backend }) => {
  await expect(grantAgentRole(backend.firestore, emailText)).rejects.toThrow(expectedMessage);
});

test("a grant to an email that two profiles share is refused", async ({ backend }) => {
  await createUser(backend, "customer", { email });
  await createUser(backend, "customer", { email });

  await expect(grantAgentRole(backend.firestore, email)).rejects.toThrow("2 profiles");
});

test("a grant to a customer with an unfinished job is refused", async ({ backend }) => {
  await createJob(backend, { customerId: await createUser(backend, "customer", { email }) });

  await expect(grantAgentRole(backend.firestore, email)).rejects.toThrow("has unfinished job");
});

test("a grant to a driver with an active job is refused", async ({ backend }) => {
  const driverId = await createDriver(backend, { user: { email } });
  await createJobWithStatus(backend, "assigned", { driverId });

  await expect(grantAgentRole(backend.firestore, email)).rejects.toThrow("has unfinished job");
});

test("a grant removes a driver's presence", async ({ backend }) => {
  await createDriver(backend, { user: { email } });

  await grantAgentRole(backend.firestore, email);

  expect(await backend.getDocumentIds("presence")).toEqual([]);
});

test("a grant expires a driver's pending offers", async ({ backend }) => {
  const driverId = await createDriver(backend, { user: { email } });
  const offer = await createOffer(backend, await createJob(backend), { driverId });

  await grantAgentRole(backend.firestore, email);

  expect((await getOffer(backend, offer)).status).toBe("expired");
});

test("a revocation restores the previous role, also after a repeated grant", async ({
  backend
}) => {
  const driverId = await createDriver(backend, { user: { email } });
  await grantAgentRole(backend.firestore, email);
  await grantAgentRole(backend.firestore, email);

  await revokeAgentRole(backend.firestore, email);

  expect(await getRole(backend, driverId)).toBe("driver");
});

test("a revocation keeps the role of a user who is not an agent", async ({ backend }) => {
  const driverId = await createDriver(backend, { user: { email } });

  await revokeAgentRole(backend.firestore, email);

  expect(await getRole(backend, driverId)).toBe("driver");
});
