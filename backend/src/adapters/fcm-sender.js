import { SECOND_MS } from "../domain/limits.js";

// After a burst of 20, FCM delivers one collapsible message to a device every 3 minutes.
// Requests, offers and chat would use up that allowance and delay an assignment.
const COLLAPSIBLE_TYPES = ["job", "job_removed"];

/**
 * Returns a data message, because a notification message is always collapsible. expo-notifications
 * parses `body` into `content.data`. In the background it also presents `title` and `message` on
 * `channelId`, replacing a notification with the same `tag`; in the foreground the app must.
 */
function createMessage(token, { title, body, data, collapseId, ttlSeconds }) {
  return {
    token,
    data: {
      title,
      message: body,
      body: JSON.stringify(data),
      channelId: data.type === "message" ? "messages" : "jobs",
      tag: collapseId
    },
    android: {
      priority: "high",
      ttl: ttlSeconds * SECOND_MS,
      ...(COLLAPSIBLE_TYPES.includes(data.type) && { collapseKey: collapseId })
    }
  };
}

/** Returns the Android sender for `createPushService`. `messaging` is from firebase-admin. */
export function createFcmSender(messaging) {
  return async function sendToFcm(token, payload) {
    try {
      await messaging.send(createMessage(token, payload));
      return { isUnregistered: false };
    } catch (error) {
      if (error.code !== "messaging/registration-token-not-registered") throw error;
      return { isUnregistered: true };
    }
  };
}
