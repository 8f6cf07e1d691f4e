import { serverTimestamp } from "firebase/firestore";
import { describe, expect, test } from "vitest";

import { ACTIVE_STATUSES, FINISHED_STATUSES } from "../../src/domain/job-status.js";
import { MAX_MESSAGE_LENGTH } from "../../src/domain/limits.js";
import { getSupportThreadId, QUICK_REPLIES } from "../../src/domain/threads.js";
import { buildMessage } from "./helpers/documents.js";
import { setUpRules } from "./helpers/rules-environment.js";

const { canGet, canSet, mergeAsServer } = setUpRules();

const canSendMessage = (senderId, threadId, overrides) =>
  canSet(
    senderId,
    `threads/${threadId}/messages/second`,
    buildMessage(threadId, senderId, overrides)
  );

describe("a message", () => {
  test.each([
    ["the longest Arabic body", { body: "م".repeat(MAX_MESSAGE_LENGTH) }],
    ["the longest body of emoji", { body: "🚚".repeat(MAX_MESSAGE_LENGTH / 2) }],
    ["a body of several lines", { body: "Second floor\nBlue door" }],
    ["a missing quickReplyKey", { quickReplyKey: undefined }],
    ...Object.keys(QUICK_REPLIES).map((key) => [`the quick reply ${key}`, { quickReplyKey: key }])
  ])("accepts %s", async (_, overrides) => {
    expect(await canSendMessage("customer", "activeJob", overrides)).toBe(true);
  });

  test.each([
    ["a body that is too long", { body: "a".repeat(MAX_MESSAGE_LENGTH + 1) }],
    ["a blank body", { body: " \n" }],
    ["a body that is a number", { body: 7 }],
    ["another sender's id", { senderId: "assignedDriver" }],
    ["another thread's id", { threadId: "newJob" }],
    ["an unknown quickReplyKey", { quickReplyKey: "constructor" }],
    ["a client timestamp", { sentAt: new Date(0) }],
    ["a deliveredAt", { deliveredAt: serverTimestamp() }],
    ["a missing deliveredAt", { deliveredAt: undefined }],
    ["an unknown field", { senderRole: "agent" }]
  ])("refuses %s", async (_, overrides) => {
    expect(await canSendMessage("customer", "activeJob", overrides)).toBe(false);
  });

  test("cannot be sent twice under one id", async () => {
    const message = buildMessage("activeJob", "customer");

    expect(await canSet("customer", "threads/activeJob/messages/first", message)).toBe(false);
  });
});

describe("a job's chat", () => {
  test.each(ACTIVE_STATUSES)("takes messages at %s", async (status) => {
    await mergeAsServer({ "jobs/activeJob": { status } });

    expect(await canSendMessage("customer", "activeJob")).toBe(true);
  });

  test.each(["scheduled", "searching", ...FINISHED_STATUSES])(
    "takes no message at %s",
    async (status) => {
      await mergeAsServer({ "jobs/activeJob": { status } });

      expect(await canSendMessage("customer", "activeJob")).toBe(false);
    }
  );

  test("stays readable after the job ends", async () => {
    await mergeAsServer({ "jobs/activeJob": { status: "completed" } });

    expect(await canGet("assignedDriver", "threads/activeJob/messages/first")).toBe(true);
  });

  test("takes no message if the job does not exist", async () => {
    expect(await canSendMessage("customer", "missingJob")).toBe(false);
  });
});

test.each(["jobs/activeJob", "threads/activeJob/messages/first"])(
  "a replaced driver cannot read %s",
  async (path) => {
    await mergeAsServer({ "jobs/activeJob": { driverId: "otherDriver" } });

    expect(await canGet("assignedDriver", path)).toBe(false);
  }
);

test("a closed support thread takes its user's message", async () => {
  const threadId = getSupportThreadId("customer");
  await mergeAsServer({ [`supportThreads/${threadId}`]: { status: "closed" } });

  expect(await canSendMessage("customer", threadId)).toBe(true);
});
