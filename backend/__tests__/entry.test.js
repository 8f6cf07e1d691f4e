import { beforeAll, expect, test, vi } from "vitest";

import { createFunctions } from "../src/create-functions.js";

const { loadedPackages, createTransport, ApnsClient, sendFcmMessage, createPushService } =
  vi.hoisted(() => ({
    loadedPackages: [],
    createTransport: vi.fn(() => ({ sendMail: async () => {} })),
    ApnsClient: vi.fn(
      class {
        send = async () => {};
      }
    ),
    sendFcmMessage: vi.fn(),
    createPushService: vi.fn()
  }));

vi.mock("../src/create-functions.js", { spy: true });
vi.mock("../src/adapters/push-service.js", () => ({ createPushService }));
vi.mock("nodemailer", () => {
  loadedPackages.push("nodemailer");
  return { default: { createTransport } };
});
vi.mock("apns2", async (importOriginal) => {
  loadedPackages.push("apns2");
  return { ...(await importOriginal()), ApnsClient };
});
vi.mock("firebase-admin/messaging", () => {
  loadedPackages.push("firebase-admin/messaging");
  return { getMessaging: () => ({ send: sendFcmMessage }) };
});

const ENVIRONMENT = {
  GCLOUD_PROJECT: "demo-entry",
  SIGN_IN_CODE_SECRET: "code-secret",
  SMTP_HOST: "127.0.0.1",
  SMTP_PORT: "587",
  SMTP_USER: "mailer",
  SMTP_PASSWORD: "smtp-secret",
  APNS_HOST: "127.0.0.1",
  APNS_TEAM_ID: "TEAM123456",
  APNS_KEY_ID: "KEY1234567",
  APNS_BUNDLE_ID: "com.example.shayyal",
  APNS_SIGNING_KEY: "apns-secret"
};
const PAYLOAD = { data: { type: "job" }, ttlSeconds: 60 };

let entry;
let packagesLoadedByEntry;
let adapters;
let senders;

beforeAll(async () => {
  Object.entries(ENVIRONMENT).forEach(([name, value]) => vi.stubEnv(name, value));
  entry = { ...(await import("../index.js")) };
  packagesLoadedByEntry = [...loadedPackages];
  [adapters] = createFunctions.mock.lastCall;
  [{ senders }] = createPushService.mock.lastCall;
});

test("the entry exports exactly the functions of createFunctions", () => {
  expect(entry).toStrictEqual(createFunctions.mock.results[0].value);
});

test("every function runs in europe-west1", () => {
  const regions = Object.values(entry).flatMap(({ __endpoint }) => __endpoint.region);

  expect([...new Set(regions)]).toEqual(["europe-west1"]);
});

test.each([
  ["SIGN_IN_CODE_SECRET", ["deleteAccount", "requestCode", "verifyCode"]],
  ["SMTP_PASSWORD", ["deleteAccount", "requestCode", "verifyCode"]],
  ["APNS_SIGNING_KEY", ["notifyJobChange", "notifyNewMessage", "notifyNewOffer"]]
])("%s is bound to %j", (secretName, expectedNames) => {
  const functionNames = Object.keys(entry).filter((name) => {
    const secrets = entry[name].__endpoint.secretEnvironmentVariables;
    return Array.isArray(secrets) && secrets.some(({ key }) => key === secretName);
  });

  expect(functionNames.sort()).toEqual(expectedNames);
});

test("a cold start loads no mail or push package", () => {
  expect(packagesLoadedByEntry).toEqual([]);
});

test("the HMAC key is SIGN_IN_CODE_SECRET", () => {
  expect(adapters.getCodeSecret()).toBe("code-secret");
});

test("the mailer takes the SMTP parameters", async () => {
  await adapters.mailer.sendSignInCode({ email: "a@example.com", code: "123456", language: "ar" });

  expect(createTransport.mock.lastCall[0]).toMatchObject({
    host: "127.0.0.1",
    port: 587,
    auth: { user: "mailer", pass: "smtp-secret" }
  });
});

test("concurrent iOS sends share one client with the APNs parameters", async () => {
  await Promise.all([senders.ios("a1", PAYLOAD), senders.ios("b2", PAYLOAD)]);

  expect(ApnsClient).toHaveBeenCalledExactlyOnceWith({
    host: "127.0.0.1",
    team: "TEAM123456",
    keyId: "KEY1234567",
    defaultTopic: "com.example.shayyal",
    signingKey: "apns-secret"
  });
});

test("an Android send goes to firebase-admin messaging", async () => {
  await senders.android("android-token", PAYLOAD);

  expect(sendFcmMessage.mock.lastCall[0].token).toBe("android-token");
});
