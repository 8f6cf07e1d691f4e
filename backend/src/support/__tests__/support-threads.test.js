import { expect } from "vitest";

import { createJob } from "../../__tests__/helpers/jobs.js";
import {
  runSupportTrigger,
  sendSupportMessage,
  writeMessage
} from "../../__tests__/helpers/messages.js";
import { expectRefusal, getTimeAt, test } from "../../__tests__/helpers/test-backend.js";
import { createAgent, createCustomer } from "../../__tests__/helpers/users.js";

const getThread = (backend, userId) => backend.getDocument(`supportThreads/support_${userId}`);
const openThread = (backend, userId, jobId) => backend.call("openSupportThread", userId, { jobId });

async function closeThread(backend, userId) {
  const threadId = `support_${userId}`;
  return backend.call("closeSupportThread", await createAgent(backend), { threadId });
}

/** Creates a customer who wrote to support at 0 s, and advances the clock to 10 s. */
async function createWaitingCustomer(backend) {
  const userId = await createCustomer(backend);
  const message = await sendSupportMessage(backend, userId, userId, "I need help");
  backend.clock.advanceSeconds(10);
  return { userId, message };
}

test("openSupportThread links the job without queueing the thread", async ({ backend }) => {
  const { jobId, customerId } = await createJob(backend);

  const { threadId } = await openThread(backend, customerId, jobId);

  expect(threadId).toBe(`support_${customerId}`);
  expect(await getThread(backend, customerId)).toMatchObject({ jobId, openedAt: null });
});

test("a null jobId keeps the link only while the thread is open", async ({ backend }) => {
  const { jobId, customerId } = await createJob(backend);
  await openThread(backend, customerId, jobId);
  await sendSupportMessage(backend, customerId, customerId, "I need help");

  await openThread(backend, customerId, null);
  expect(await getThread(backend, customerId)).toMatchObject({ jobId });

  await closeThread(backend, customerId);
  await openThread(backend, customerId, null);
  expect(await getThread(backend, customerId)).toMatchObject({ jobId: null });
});

test("a null jobId drops the link to a job that the user never wrote about", async ({
  backend
}) => {
  const { jobId, customerId } = await createJob(backend);
  await openThread(backend, customerId, jobId);

  await openThread(backend, customerId, null);

  expect(await getThread(backend, customerId)).toMatchObject({ jobId: null });
});

test("openSupportThread refuses another customer's job", async ({ backend }) => {
  const { jobId } = await createJob(backend);

  await expectRefusal(openThread(backend, await createCustomer(backend), jobId), "forbidden");
});

test("a user's first message creates the thread", async ({ backend }) => {
  const { userId } = await createWaitingCustomer(backend);

  expect(await getThread(backend, userId)).toMatchObject({
    userId,
    userName: "Layla Haddad",
    userRole: "customer",
    jobId: null,
    status: "open",
    openedAt: getTimeAt(0),
    waitingSince: getTimeAt(0),
    lastMessageBody: "I need help"
  });
});

test("a further message keeps the thread's position in the queue", async ({ backend }) => {
  const { userId } = await createWaitingCustomer(backend);

  await sendSupportMessage(backend, userId, userId, "Anyone there?");

  expect(await getThread(backend, userId)).toMatchObject({
    openedAt: getTimeAt(0),
    waitingSince: getTimeAt(0),
    lastMessageBody: "Anyone there?"
  });
});

test("an agent's reply clears waitingSince", async ({ backend }) => {
  const { userId } = await createWaitingCustomer(backend);

  await sendSupportMessage(backend, userId, await createAgent(backend));

  expect(await getThread(backend, userId)).toMatchObject({ status: "open", waitingSince: null });
});

test("closeSupportThread takes the thread out of the queue", async ({ backend }) => {
  const { userId } = await createWaitingCustomer(backend);

  await closeThread(backend, userId);

  expect(await getThread(backend, userId)).toMatchObject({
    status: "closed",
    openedAt: null,
    waitingSince: null
  });
});

test("repeating closeSupportThread changes nothing", async ({ backend }) => {
  const { userId } = await createWaitingCustomer(backend);
  await closeThread(backend, userId);
  backend.clock.advanceSeconds(10);

  await closeThread(backend, userId);

  expect(await getThread(backend, userId)).toMatchObject({ updatedAt: getTimeAt(10) });
});

test("closeSupportThread refuses an unknown thread", async ({ backend }) => {
  await expectRefusal(closeThread(backend, "unknown"), "thread_not_found");
});

test("a user's message reopens a closed thread", async ({ backend }) => {
  const { userId } = await createWaitingCustomer(backend);
  await closeThread(backend, userId);
  backend.clock.advanceSeconds(10);

  await sendSupportMessage(backend, userId, userId);

  expect(await getThread(backend, userId)).toMatchObject({
    status: "open",
    openedAt: getTimeAt(20),
    waitingSince: getTimeAt(20)
  });
});

test("a redelivered trigger does not reopen a closed thread", async ({ backend }) => {
  const { userId, message } = await createWaitingCustomer(backend);
  await closeThread(backend, userId);

  await runSupportTrigger(backend, message);

  expect(await getThread(backend, userId)).toMatchObject({ status: "closed", waitingSince: null });
});

test("triggers in reverse order give the same thread", async ({ backend }) => {
  const userId = await createCustomer(backend);
  const messages = [];
  for (const [index, senderId] of [userId, await createAgent(backend), userId].entries()) {
    messages.push(await writeMessage(backend, `support_${userId}`, senderId, `Message ${index}`));
    backend.clock.advanceSeconds(10);
  }

  for (const message of messages.toReversed()) await runSupportTrigger(backend, message);

  expect(await getThread(backend, userId)).toMatchObject({
    openedAt: getTimeAt(0),
    waitingSince: getTimeAt(20),
    lastMessageBody: "Message 2"
  });
});

test("a late trigger does not recreate a deleted user's thread", async ({ backend }) => {
  const { userId, message } = await createWaitingCustomer(backend);
  await backend.call("deleteAccount", userId);

  await runSupportTrigger(backend, message);

  expect(await backend.getDocumentIds("supportThreads")).toEqual([]);
});

test("a message in a job's chat creates no support thread", async ({ backend }) => {
  const { jobId, customerId } = await createJob(backend);

  await runSupportTrigger(backend, await writeMessage(backend, jobId, customerId));

  expect(await backend.getDocumentIds("supportThreads")).toEqual([]);
});
