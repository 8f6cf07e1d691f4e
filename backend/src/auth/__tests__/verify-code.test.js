import { expect, vi } from "vitest";

import { expectRefusal, getOutcome, test } from "../../__tests__/helpers/test-backend.js";
import { getWrongCode, requestCode, signIn, verifyCode } from "../../__tests__/helpers/users.js";

const EMAIL = "layla@example.com";

async function submitWrongCodes(backend, code, attemptCount) {
  for (let count = 0; count < attemptCount; count += 1) {
    await getOutcome(verifyCode(backend, EMAIL, getWrongCode(code)));
  }
}

test("verifyCode returns a token for an Auth user with the email", async ({ backend }) => {
  const userId = await signIn(backend, EMAIL);

  expect(await backend.auth.getUser(userId)).toMatchObject({ email: EMAIL, emailVerified: true });
});

test("an email with spaces and capitals signs in to the same account", async ({ backend }) => {
  const userId = await signIn(backend, EMAIL);

  expect(await signIn(backend, " Layla@Example.COM ")).toBe(userId);
});

test("verifyCode accepts Arabic digits", async ({ backend }) => {
  const code = await requestCode(backend, EMAIL);
  const arabicCode = code.replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩"[digit]);

  expect(await getOutcome(verifyCode(backend, EMAIL, arabicCode))).toBe("ok");
});

test("a code is single use", async ({ backend }) => {
  const code = await requestCode(backend, EMAIL);
  await verifyCode(backend, EMAIL, code);

  await expectRefusal(verifyCode(backend, EMAIL, code), "code_expired");
});

test("a code is valid only for its own email", async ({ backend }) => {
  const code = await requestCode(backend, EMAIL);

  await expectRefusal(verifyCode(backend, "omar@example.com", code), "code_expired");
});

test.for([
  [599, "ok"],
  [600, "code_expired"]
])("a code that is %i s old gives %s", async ([ageSeconds, expected], { backend }) => {
  const code = await requestCode(backend, EMAIL);
  backend.clock.advanceSeconds(ageSeconds);

  expect(await getOutcome(verifyCode(backend, EMAIL, code))).toBe(expected);
});

test("a wrong code reports the remaining attempts", async ({ backend }) => {
  const wrongCode = getWrongCode(await requestCode(backend, EMAIL));

  await expectRefusal(verifyCode(backend, EMAIL, wrongCode), "wrong_code", {
    remainingAttempts: 4
  });
});

test.for([
  [4, "ok"],
  [5, "too_many_attempts"]
])("the right code after %i wrong ones gives %s", async ([count, expected], { backend }) => {
  const code = await requestCode(backend, EMAIL);
  await submitWrongCodes(backend, code, count);

  expect(await getOutcome(verifyCode(backend, EMAIL, code))).toBe(expected);
});

test("a new code resets the attempts", async ({ backend }) => {
  await submitWrongCodes(backend, await requestCode(backend, EMAIL), 5);
  backend.clock.advanceSeconds(30);

  expect(await getOutcome(signIn(backend, EMAIL))).toBe("ok");
});

test("a failure to create the token leaves the code valid", async ({ backend }) => {
  const code = await requestCode(backend, EMAIL);
  vi.spyOn(backend.auth, "createCustomToken").mockRejectedValueOnce(new Error("signBlob denied"));
  await expect(verifyCode(backend, EMAIL, code)).rejects.toThrow("signBlob denied");

  expect(await getOutcome(verifyCode(backend, EMAIL, code))).toBe("ok");
});
