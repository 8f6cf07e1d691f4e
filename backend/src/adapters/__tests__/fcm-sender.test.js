import { Agent } from "node:https";
import { connect } from "node:tls";

import { deleteApp, initializeApp } from "firebase-admin/app";
import { getMessaging } from "firebase-admin/messaging";
import { expect, onTestFinished, test } from "vitest";

import { createFcmSender } from "../fcm-sender.js";
import { PUSH_PAYLOAD, startFakePushServer } from "./helpers/fake-push-server.js";
import { LOOPBACK_HOST, TLS_CREDENTIALS } from "./helpers/loopback-tls.js";

async function setUpSender(response = { body: { name: "projects/demo-fcm/messages/1" } }) {
  const { port, requests } = await startFakePushServer({ ...response, allowHTTP1: true });
  // firebase-admin has no host option for FCM, so its agent opens every socket to the fake.
  const httpAgent = new Agent();
  httpAgent.createConnection = () =>
    connect({ host: LOOPBACK_HOST, port, ca: TLS_CREDENTIALS.cert });
  const credential = { getAccessToken: async () => ({ access_token: "fake", expires_in: 3600 }) };
  const app = initializeApp({ projectId: "demo-fcm", credential, httpAgent });
  onTestFinished(() => deleteApp(app));
  // Only `send` is exposed: the batch methods use HTTP/2, which bypasses the agent.
  const sendToFcm = createFcmSender({ send: (message) => getMessaging(app).send(message) });
  return { sendToFcm, requests };
}

async function getSentMessage(overrides) {
  const { sendToFcm, requests } = await setUpSender();
  await sendToFcm("android-token", { ...PUSH_PAYLOAD, ...overrides });
  return requests[0].body.message;
}

function createErrorResponse(statusCode, status, errorCode) {
  const details = [{ "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", errorCode }];
  return { statusCode, body: { error: { code: statusCode, status, details } } };
}

test("a status is sent as a high-priority data message that expires and collapses", async () => {
  expect(await getSentMessage()).toEqual({
    token: "android-token",
    data: {
      title: "وصل السائق",
      message: "ينتظرك سمير",
      body: '{"type":"job","jobId":"job-1"}',
      channelId: "jobs",
      tag: "job-1"
    },
    android: { priority: "high", ttl: "3600s", collapse_key: "job-1" }
  });
});

test("a chat message uses the messages channel", async () => {
  const message = await getSentMessage({ data: { type: "message", threadId: "job-1" } });

  expect(message.data.channelId).toBe("messages");
});

test.each(["request", "offer", "message"])("type %s has no collapse key", async (type) => {
  const message = await getSentMessage({ data: { type } });

  expect(message.android).toEqual({ priority: "high", ttl: "3600s" });
});

test("an accepted message keeps its token", async () => {
  const { sendToFcm } = await setUpSender();

  expect(await sendToFcm("android-token", PUSH_PAYLOAD)).toEqual({ isUnregistered: false });
});

test("UNREGISTERED reports the token as unregistered", async () => {
  const { sendToFcm } = await setUpSender(createErrorResponse(404, "NOT_FOUND", "UNREGISTERED"));

  expect(await sendToFcm("android-token", PUSH_PAYLOAD)).toEqual({ isUnregistered: true });
});

test("QUOTA_EXCEEDED rejects", async () => {
  const response = createErrorResponse(429, "RESOURCE_EXHAUSTED", "QUOTA_EXCEEDED");
  const { sendToFcm } = await setUpSender(response);

  await expect(sendToFcm("android-token", PUSH_PAYLOAD)).rejects.toMatchObject({
    code: "messaging/message-rate-exceeded"
  });
});
