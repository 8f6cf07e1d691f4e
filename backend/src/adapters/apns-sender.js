import { Notification, Priority } from "apns2";

import { SECOND_MS } from "../domain/limits.js";

// BadDeviceToken (400) does not count: a wrong APNs host gives it for every valid token.
const UNREGISTERED_STATUS_CODE = 410;

function createNotification(token, { title, body, data, collapseId, ttlSeconds }, nowMs) {
  return new Notification(token, {
    alert: { title, body },
    sound: "default",
    priority: Priority.immediate,
    expiration: new Date(nowMs + ttlSeconds * SECOND_MS),
    collapseId,
    // expo-notifications reads `content.data` from the payload's top-level `body`.
    data: { body: data }
  });
}

/** Returns the iOS sender for `createPushService`. `apnsClient` is an `ApnsClient` of apns2. */
export function createApnsSender(apnsClient, clock) {
  return async function sendToApns(token, payload) {
    try {
      await apnsClient.send(createNotification(token, payload, clock.getTimeMs()));
      return { isUnregistered: false };
    } catch (error) {
      if (error.statusCode !== UNREGISTERED_STATUS_CODE) throw error;
      return { isUnregistered: true };
    }
  };
}
