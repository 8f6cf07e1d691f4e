import { expect } from "vitest";

import { createJobWithStatus } from "../../__tests__/helpers/jobs.js";
import { writeMessage } from "../../__tests__/helpers/messages.js";
import { test } from "../../__tests__/helpers/test-backend.js";
import {
  createAgent,
  createCustomer,
  createDriver,
  createUser
} from "../../__tests__/helpers/users.js";
import { getTitles, runTrigger } from "./helpers/triggers.js";

async function getMessagePushes(backend, threadId, senderId, body) {
  const messageSnapshot = await writeMessage(backend, threadId, senderId, body);
  return runTrigger(backend, "notifyNewMessage", messageSnapshot);
}

async function getSupportReplyPush(backend, body) {
  const userId = await createCustomer(backend);
  const threadId = `support_${userId}`;
  const pushes = await getMessagePushes(backend, threadId, await createAgent(backend), body);
  return { threadId, push: pushes[userId] };
}

test("a customer's message reaches the driver", async ({ backend }) => {
  const { jobId, customerId, driverId } = await createJobWithStatus(backend, "assigned");

  expect(await getMessagePushes(backend, jobId, customerId, "Blue gate")).toEqual({
    [driverId]: {
      title: "Layla Haddad",
      body: "Blue gate",
      data: { type: "message", threadId: jobId, jobId },
      collapseId: `chat_${jobId}`,
      ttlSeconds: 3600
    }
  });
});

test("a driver's quick reply is in the customer's language", async ({ backend }) => {
  const customerId = await createUser(backend, "customer", { language: "ar" });
  const { jobId, driverId } = await createJobWithStatus(backend, "assigned", { customerId });
  const { ref: messageRef } = await writeMessage(backend, jobId, driverId, "Where are you?");
  await messageRef.update({ quickReplyKey: "where_are_you" });

  const pushes = await runTrigger(backend, "notifyNewMessage", await messageRef.get());

  expect(pushes[customerId]).toMatchObject({ title: "Omar Khalil", body: "أين أنت؟" });
});

test("a message to the previous driver never reaches the new one", async ({ backend }) => {
  const { jobId, customerId } = await createJobWithStatus(backend, "assigned");
  const messageSnapshot = await writeMessage(backend, jobId, customerId);
  const driverId = await createDriver(backend);
  await backend.call("reassignJob", await createAgent(backend), { jobId, driverId });

  expect(await runTrigger(backend, "notifyNewMessage", messageSnapshot)).toEqual({});
});

test("a user's support message reaches every agent", async ({ backend }) => {
  const userId = await createCustomer(backend);
  const agentIds = [await createAgent(backend), await createAgent(backend)];

  expect(getTitles(await getMessagePushes(backend, `support_${userId}`, userId))).toEqual({
    [agentIds[0]]: "Support message from Layla Haddad",
    [agentIds[1]]: "Support message from Layla Haddad"
  });
});

test("an agent's reply reaches the thread's owner", async ({ backend }) => {
  const { threadId, push } = await getSupportReplyPush(backend, "How can we help?");

  expect(push).toEqual({
    title: "Shayyal support",
    body: "How can we help?",
    data: { type: "message", threadId },
    collapseId: `chat_${threadId}`,
    ttlSeconds: 86_400
  });
});

test("markup and placeholders in a message stay text", async ({ backend }) => {
  const body = '{"type":"job"} <b>&amp;</b> {{price}} $& %s';

  expect((await getSupportReplyPush(backend, body)).push.body).toBe(body);
});

test("a long message is truncated without splitting a surrogate pair", async ({ backend }) => {
  const { push } = await getSupportReplyPush(backend, `a${"🚚".repeat(499)}`);

  expect(push.body).toBe(`a${"🚚".repeat(199)}…`);
});

test("a redelivered event alerts once", async ({ backend }) => {
  const userId = await createCustomer(backend);
  const message = await writeMessage(backend, `support_${userId}`, await createAgent(backend));
  const deliverEvent = () => runTrigger(backend, "notifyNewMessage", message, "event-1");

  const results = await Promise.all([deliverEvent(), deliverEvent(), deliverEvent()]);

  expect(results.flatMap(Object.keys)).toEqual([userId]);
});

test("a message whose job no longer exists reaches nobody", async ({ backend }) => {
  const senderId = await createCustomer(backend);

  expect(await getMessagePushes(backend, crypto.randomUUID(), senderId)).toEqual({});
});
