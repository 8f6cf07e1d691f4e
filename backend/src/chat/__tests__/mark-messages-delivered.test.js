import { expect } from "vitest";

import { createJobWithStatus } from "../../__tests__/helpers/jobs.js";
import { writeMessage } from "../../__tests__/helpers/messages.js";
import { expectRefusal, getTimeAt, test } from "../../__tests__/helpers/test-backend.js";
import { createAgent, createCustomer } from "../../__tests__/helpers/users.js";

const markDelivered = (backend, userId, threadId) =>
  backend.call("markMessagesDelivered", userId, { threadId });
const getDeliveredAt = async (message) => (await message.ref.get()).get("deliveredAt");

test("markMessagesDelivered marks only the other party's messages", async ({ backend }) => {
  const { jobId, customerId, driverId } = await createJobWithStatus(backend, "assigned");
  const receivedMessage = await writeMessage(backend, jobId, customerId);
  const ownMessage = await writeMessage(backend, jobId, driverId);
  backend.clock.advanceSeconds(3);

  await markDelivered(backend, driverId, jobId);

  expect(await getDeliveredAt(receivedMessage)).toEqual(getTimeAt(3));
  expect(await getDeliveredAt(ownMessage)).toBeNull();
});

test("repeating markMessagesDelivered keeps the first time", async ({ backend }) => {
  const customerId = await createCustomer(backend);
  const threadId = `support_${customerId}`;
  const reply = await writeMessage(backend, threadId, await createAgent(backend));
  await markDelivered(backend, customerId, threadId);
  backend.clock.advanceSeconds(3);

  await markDelivered(backend, customerId, threadId);

  expect(await getDeliveredAt(reply)).toEqual(getTimeAt(0));
});

test("an agent marks the user's messages and not another agent's", async ({ backend }) => {
  const customerId = await createCustomer(backend);
  const threadId = `support_${customerId}`;
  const question = await writeMessage(backend, threadId, customerId);
  const reply = await writeMessage(backend, threadId, await createAgent(backend));

  await markDelivered(backend, await createAgent(backend), threadId);

  expect(await getDeliveredAt(question)).toEqual(getTimeAt(0));
  expect(await getDeliveredAt(reply)).toBeNull();
});

test("markMessagesDelivered refuses an agent in a job's chat", async ({ backend }) => {
  const { jobId } = await createJobWithStatus(backend, "assigned");

  await expectRefusal(markDelivered(backend, await createAgent(backend), jobId), "forbidden");
});

test("markMessagesDelivered refuses another user's support thread", async ({ backend }) => {
  const threadId = `support_${await createCustomer(backend)}`;

  await expectRefusal(markDelivered(backend, await createCustomer(backend), threadId), "forbidden");
});

test("markMessagesDelivered refuses an unknown thread", async ({ backend }) => {
  const customerId = await createCustomer(backend);

  await expectRefusal(markDelivered(backend, customerId, "unknown"), "thread_not_found");
});
