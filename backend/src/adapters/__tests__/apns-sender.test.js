import { ApnsClient } from "apns2";
import { Pool } from "undici";
import { expect, onTestFinished, test } from "vitest";

import { createApnsSender } from "../apns-sender.js";
import { PUSH_PAYLOAD, startFakePushServer } from "./helpers/fake-push-server.js";
import { LOOPBACK_HOST, TLS_CREDENTIALS } from "./helpers/loopback-tls.js";

const clock = { getTimeMs: () => 1_800_000_000_000 };

async function setUpSender(response) {
  const { port, requests } = await startFakePushServer(response);
  const apnsClient = new ApnsClient({
    host: LOOPBACK_HOST,
    team: "TEAM123456",
    keyId: "KEY1234567",
    defaultTopic: "com.example.shayyal",
    signingKey: TLS_CREDENTIALS.key
  });
  // apns2 has no option for a port or a certificate authority.
  apnsClient.client = new Pool(`https://${LOOPBACK_HOST}:${port}`, {
    allowH2: true,
    connect: { ca: TLS_CREDENTIALS.cert }
  });
  onTestFinished(() => apnsClient.destroy());
  return { sendToApns: createApnsSender(apnsClient, clock), requests };
}

async function getSentRequest() {
  const { sendToApns, requests } = await setUpSender();
  await sendToApns("a1b2c3", PUSH_PAYLOAD);
  return requests[0];
}

test("the headers name the device, an absolute expiry and the collapse id", async () => {
  expect((await getSentRequest()).headers).toMatchObject({
    ":path": "/3/device/a1b2c3",
    "apns-topic": "com.example.shayyal",
    "apns-push-type": "alert",
    "apns-expiration": "1800003600",
    "apns-collapse-id": "job-1"
  });
});

test("the priority is APNs' default, which is immediate", async () => {
  expect((await getSentRequest()).headers).not.toHaveProperty("apns-priority");
});

test("the payload holds the alert, and the app's data under body", async () => {
  expect((await getSentRequest()).body).toEqual({
    aps: { alert: { title: "وصل السائق", body: "ينتظرك سمير" }, sound: "default" },
    body: { type: "job", jobId: "job-1" }
  });
});

test("an accepted notification keeps its token", async () => {
  const { sendToApns } = await setUpSender();

  expect(await sendToApns("a1b2c3", PUSH_PAYLOAD)).toEqual({ isUnregistered: false });
});

test("status 410 reports the token as unregistered", async () => {
  const { sendToApns } = await setUpSender({ statusCode: 410, body: { reason: "Unregistered" } });

  expect(await sendToApns("a1b2c3", PUSH_PAYLOAD)).toEqual({ isUnregistered: true });
});

test("BadDeviceToken rejects", async () => {
  const { sendToApns } = await setUpSender({ statusCode: 400, body: { reason: "BadDeviceToken" } });

  await expect(sendToApns("a1b2c3", PUSH_PAYLOAD)).rejects.toThrow("400 - BadDeviceToken");
});
