import * as logger from "firebase-functions/logger";
import pTimeout from "p-timeout";

import { SECOND_MS } from "../domain/limits.js";

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

/**
 * Returns the server side of PushService. `senders` maps a token's platform to a function
 * `(token, payload)` that resolves `{ isUnregistered }` and rejects on any other failure.
 */
export function createPushService({ firestore, senders, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  async function sendToDevice(tokenSnapshot, payload) {
    const { userId, token, platform } = tokenSnapshot.data();
    try {
      const { isUnregistered } = await pTimeout(senders[platform](token, payload), {
        milliseconds: timeoutMs
      });
      // The precondition keeps a token that another user has registered since it was read.
      if (isUnregistered)
        await tokenSnapshot.ref.delete({ lastUpdateTime: tokenSnapshot.updateTime });
    } catch (error) {
      logger.error(`push to an ${platform} device of user ${userId} failed`, error);
    }
  }

  return {
    /** Sends `payload` to each of the user's devices. A device that fails is logged and skipped. */
    async send(userId, payload) {
      const tokens = await firestore.collection("pushTokens").where("userId", "==", userId).get();
      await Promise.all(tokens.docs.map((tokenSnapshot) => sendToDevice(tokenSnapshot, payload)));
    }
  };
}
