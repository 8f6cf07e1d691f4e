import { FieldValue, Timestamp } from "firebase-admin/firestore";

import { runTransaction } from "./database.js";
import { SECOND_MS } from "./domain/limits.js";
import { createError } from "./errors.js";

// A limit is `{ name, key, maxCount, windowMs }`: at most `maxCount` requests for `key` in any
// period of `windowMs`. The key is stored, so it must not be an email or IP address.

export const getRateLimitRef = (firestore, { name, key }) =>
  firestore.doc(`rateLimits/${name}_${key}`);

function appendRequestTime({ name, maxCount, windowMs }, requestTimesMs, nowMs) {
  const recentTimesMs = requestTimesMs.filter((timeMs) => timeMs > nowMs - windowMs);
  if (recentTimesMs.length >= maxCount) {
    throw createError("rate_limited", `limit ${name} allows ${maxCount} in ${windowMs} ms`, {
      retryAfterSeconds: Math.ceil((recentTimesMs[0] + windowMs - nowMs) / SECOND_MS)
    });
  }
  return [...recentTimesMs, nowMs];
}

/** Counts a request against all `limits` and returns its time, or throws and counts nothing. */
export function consumeRateLimits(adapters, limits) {
  return runTransaction(adapters, async ({ firestore, transaction, now }) => {
    const nowMs = now.toMillis();
    const refs = limits.map((limit) => getRateLimitRef(firestore, limit));
    const snapshots = await transaction.getAll(...refs);
    limits.forEach((limit, index) => {
      const requestTimesMs = snapshots[index].get("requestTimesMs") ?? [];
      transaction.set(refs[index], {
        requestTimesMs: appendRequestTime(limit, requestTimesMs, nowMs),
        expiresAt: Timestamp.fromMillis(nowMs + limit.windowMs)
      });
    });
    return nowMs;
  });
}

/** Removes the request that `consumeRateLimits` counted at `requestTimeMs`. */
export async function refundRateLimits({ firestore }, limits, requestTimeMs) {
  const update = { requestTimesMs: FieldValue.arrayRemove(requestTimeMs) };
  await Promise.all(
    limits.map((limit) => getRateLimitRef(firestore, limit).set(update, { merge: true }))
  );
}
