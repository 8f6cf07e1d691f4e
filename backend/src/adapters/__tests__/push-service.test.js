import * as logger from "firebase-functions/logger";
import { expect, vi } from "vitest";

import { test } from "../../__tests__/helpers/test-backend.js";
import { createPushService } from "../push-service.js";

vi.mock("firebase-functions/logger");

const PAYLOAD = { title: "Job completed" };
const TOKENS = [
  { userId: "layla", token: "layla-android", platform: "android" },
  { userId: "layla", token: "layla-ios", platform: "ios" },
  { userId: "omar", token: "omar-ios", platform: "ios" }
];

const createSender = () => vi.fn(async () => ({ isUnregistered: false }));

/** Sends to a user with one device of each platform, and returns the senders. */
async function sendPush({ firestore }, { ios = createSender(), timeoutMs } = {}) {
  await Promise.all(TOKENS.map((data) => firestore.doc(`pushTokens/${data.token}`).set(data)));
  const senders = { android: createSender(), ios };
  await createPushService({ firestore, senders, timeoutMs }).send("layla", PAYLOAD);
  return senders;
}

test("each of the user's tokens goes to the sender of its platform", async ({ backend }) => {
  const { android, ios } = await sendPush(backend);

  expect(android).toHaveBeenCalledExactlyOnceWith("layla-android", PAYLOAD);
  expect(ios).toHaveBeenCalledExactlyOnceWith("layla-ios", PAYLOAD);
});

test("an unregistered token is deleted", async ({ backend }) => {
  await sendPush(backend, { ios: async () => ({ isUnregistered: true }) });

  expect(await backend.getDocumentIds("pushTokens")).toEqual(["layla-android", "omar-ios"]);
});

test("a token that another user registers during the send is kept", async ({ backend }) => {
  async function sendDuringRegistration(token) {
    await backend.firestore.doc(`pushTokens/${token}`).update({ userId: "omar" });
    return { isUnregistered: true };
  }

  await sendPush(backend, { ios: sendDuringRegistration });

  expect(await backend.getDocumentIds("pushTokens")).toContain("layla-ios");
});

test("a failed send keeps its token", async ({ backend }) => {
  await sendPush(backend, { ios: () => Promise.reject(new Error("APNs is unavailable")) });

  expect(await backend.getDocumentIds("pushTokens")).toContain("layla-ios");
});

test("a sender that never responds is logged as a timeout", async ({ backend }) => {
  await sendPush(backend, { ios: () => new Promise(() => {}), timeoutMs: 1 });

  expect(logger.error).toHaveBeenLastCalledWith(
    "push to an ios device of user layla failed",
    expect.objectContaining({ name: "TimeoutError" })
  );
});
