import { expect } from "vitest";

import { getTimeAt, test } from "../../__tests__/helpers/test-backend.js";
import { createCustomer } from "../../__tests__/helpers/users.js";

const DEVICE = { token: "abc", platform: "android" };
const TOKEN_PATH = "pushTokens/ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad";

async function registerForNewUser(backend) {
  const userId = await createCustomer(backend);
  await backend.call("registerPushToken", userId, DEVICE);
  return userId;
}

test("registerPushToken stores the token under its SHA-256", async ({ backend }) => {
  const userId = await registerForNewUser(backend);

  expect(await backend.getDocument(TOKEN_PATH)).toEqual({
    ...DEVICE,
    userId,
    updatedAt: getTimeAt(0)
  });
});

test("a token belongs to the last user who registered it", async ({ backend }) => {
  await registerForNewUser(backend);
  const userId = await registerForNewUser(backend);

  expect(await backend.getDocument(TOKEN_PATH)).toMatchObject({ userId });
});

test("unregisterPushToken deletes the caller's token", async ({ backend }) => {
  await backend.call("unregisterPushToken", await registerForNewUser(backend), DEVICE);

  expect(await backend.getDocumentIds("pushTokens")).toEqual([]);
});

test("unregisterPushToken keeps another user's token", async ({ backend }) => {
  const userId = await registerForNewUser(backend);

  await backend.call("unregisterPushToken", await createCustomer(backend), DEVICE);

  expect(await backend.getDocument(TOKEN_PATH)).toMatchObject({ userId });
});
