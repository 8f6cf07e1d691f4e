import { expect, vi } from "vitest";

import {
  expectRefusal,
  getOutcome,
  readAllDocuments,
  test
} from "../../__tests__/helpers/test-backend.js";
import { requestCode, verifyCode } from "../../__tests__/helpers/users.js";

vi.mock("firebase-functions/logger");

const EMAIL = "layla@example.com";

async function requestFiveCodes(backend) {
  for (let count = 0; count < 5; count += 1) {
    await requestCode(backend, EMAIL);
    backend.clock.advanceSeconds(60);
  }
}

function requestCodeFrom(backend, forwardedFor, email) {
  return getOutcome(backend.call("requestCode", null, { email, language: "en" }, forwardedFor));
}

async function recordRequestsFrom(backend, ipAddress, requestCount) {
  await requestCodeFrom(backend, ipAddress, "first@example.com");
  const limitIds = await backend.getDocumentIds("rateLimits");
  await backend.firestore
    .doc(`rateLimits/${limitIds.find((id) => id.startsWith("codesPerIp"))}`)
    .update({ requestTimesMs: Array(requestCount).fill(backend.clock.getTimeMs()) });
}

test("requestCode mails six digits to the normalized email", async ({ backend }) => {
  await backend.call("requestCode", null, { email: " Layla@Example.COM ", language: "ar" });

  expect(backend.mailer.sendSignInCode).toHaveBeenCalledExactlyOnceWith({
    email: EMAIL,
    code: expect.stringMatching(/^\d{6}$/),
    language: "ar"
  });
});

test("requestCode stores neither the code, the email nor the IP address", async ({ backend }) => {
  const code = await requestCode(backend, EMAIL);

  const databaseText = JSON.stringify(await readAllDocuments(backend.firestore));

  expect(databaseText).toContain("signInCodes/");
  expect(databaseText).not.toMatch(new RegExp(`\\b${code}\\b|layla|203\\.0\\.113`));
});

test("requestCode refuses a malformed email", async ({ backend }) => {
  await expectRefusal(requestCode(backend, "layla@"), "invalid_email");
});

test("requestCode allows one code per 30 s for an email", async ({ backend }) => {
  await requestCode(backend, EMAIL);

  backend.clock.advanceSeconds(29);
  await expectRefusal(requestCode(backend, EMAIL), "rate_limited", { retryAfterSeconds: 1 });
  backend.clock.advanceSeconds(1);
  expect(await getOutcome(requestCode(backend, EMAIL))).toBe("ok");
});

test("requestCode allows five codes in any hour for an email", async ({ backend }) => {
  await requestFiveCodes(backend);

  await expectRefusal(requestCode(backend, EMAIL), "rate_limited", { retryAfterSeconds: 3300 });
  backend.clock.advanceSeconds(3300);
  await requestCode(backend, EMAIL);
  await expectRefusal(requestCode(backend, EMAIL), "rate_limited", { retryAfterSeconds: 60 });
});

test("requestCode allows 300 codes an hour for an IP address", async ({ backend }) => {
  await recordRequestsFrom(backend, "203.0.113.7", 299);

  expect(await requestCodeFrom(backend, "203.0.113.7", "last@example.com")).toBe("ok");
  expect(await requestCodeFrom(backend, "203.0.113.7", EMAIL)).toBe("rate_limited");
  expect(await requestCodeFrom(backend, "203.0.113.8", EMAIL)).toBe("ok");
});

test("only the last X-Forwarded-For entry counts as the IP address", async ({ backend }) => {
  await recordRequestsFrom(backend, "203.0.113.7", 300);

  expect(await requestCodeFrom(backend, "203.0.113.8, 203.0.113.7", EMAIL)).toBe("rate_limited");
  expect(await requestCodeFrom(backend, "203.0.113.7, 203.0.113.8", EMAIL)).toBe("ok");
});

test("mail failures do not count against the email's limits", async ({ backend }) => {
  for (let count = 0; count < 5; count += 1) {
    backend.mailer.sendSignInCode.mockRejectedValueOnce(new Error("connection refused"));
    await expectRefusal(requestCode(backend, EMAIL), "mail_failed");
  }

  expect(await getOutcome(requestCode(backend, EMAIL))).toBe("ok");
});

test("a code whose mail failed is not valid", async ({ backend }) => {
  backend.mailer.sendSignInCode.mockRejectedValueOnce(new Error("connection refused"));
  await expectRefusal(requestCode(backend, EMAIL), "mail_failed");
  const [{ code }] = backend.mailer.sendSignInCode.mock.lastCall;

  await expectRefusal(verifyCode(backend, EMAIL, code), "code_expired");
});

test("a failed resend leaves the previous code valid", async ({ backend }) => {
  const code = await requestCode(backend, EMAIL);
  backend.clock.advanceSeconds(30);
  backend.mailer.sendSignInCode.mockRejectedValueOnce(new Error("connection refused"));
  await expectRefusal(requestCode(backend, EMAIL), "mail_failed");

  expect(await getOutcome(verifyCode(backend, EMAIL, code))).toBe("ok");
});
