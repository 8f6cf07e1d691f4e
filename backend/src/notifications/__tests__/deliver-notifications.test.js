import * as logger from "firebase-functions/logger";
import { expect, vi } from "vitest";

import { test } from "../../__tests__/helpers/test-backend.js";
import { createCustomer, createUser } from "../../__tests__/helpers/users.js";
import { deliverNotifications } from "../deliver-notifications.js";

vi.mock("firebase-functions/logger");

function deliverExpiry(backend, userIds, send) {
  const notifications = userIds.map((userId) => ({
    userId,
    textKey: "jobExpired",
    data: { type: "job" }
  }));
  return deliverNotifications({ ...backend, push: { send } }, "event-1", notifications);
}

test("a failed push is logged and the others are still sent", async ({ backend }) => {
  const userIds = [await createCustomer(backend), await createCustomer(backend)];
  const error = new Error("push service is unavailable");
  const send = vi.fn().mockRejectedValueOnce(error);

  await deliverExpiry(backend, userIds, send);

  expect(send).toHaveBeenCalledTimes(2);
  expect(logger.error).toHaveBeenCalledWith(expect.stringContaining("failed"), error);
});

test("a deleted or missing user gets no push", async ({ backend }) => {
  const deletedUserId = await createUser(backend, "customer", {
    deletedAt: backend.clock.getTimestamp()
  });
  const send = vi.fn();

  await deliverExpiry(backend, [deletedUserId, "missing-user"], send);

  expect(send).not.toHaveBeenCalled();
});
