import { Timestamp } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

/** The default of 5 is too few when many calls contend for one job or one driver. */
const MAX_TRANSACTION_ATTEMPTS = 8;

export const getUserRef = (firestore, userId) => firestore.doc(`users/${userId}`);
export const getVehicleRef = (firestore, driverId) => firestore.doc(`vehicles/${driverId}`);
export const getPresenceRef = (firestore, driverId) => firestore.doc(`presence/${driverId}`);
export const getJobRef = (firestore, jobId) => firestore.doc(`jobs/${jobId}`);
export const getOfferRef = (firestore, jobId, driverId) =>
  firestore.doc(`jobs/${jobId}/offers/${driverId}`);
export const getPricingRef = (firestore, service) => firestore.doc(`pricingConfig/${service}`);
export const getMessagesRef = (firestore, threadId) =>
  firestore.collection(`threads/${threadId}/messages`);
export const getSupportThreadRef = (firestore, threadId) =>
  firestore.doc(`supportThreads/${threadId}`);

/** Returns the fields of a document snapshot with its `id`, or null if it does not exist. */
export const toRecord = (snapshot) =>
  snapshot.exists ? { id: snapshot.id, ...snapshot.data() } : null;

export const addDuration = (timestamp, durationMs) =>
  Timestamp.fromMillis(timestamp.toMillis() + durationMs);

/**
 * Runs `operation` in a transaction, with the context `{ firestore, transaction, now, onCommit }`.
 * Each attempt reads `now` anew. `onCommit(callback)` defers work until after the commit; its
 * failure is only logged, since the operation itself has succeeded.
 */
export async function runTransaction({ firestore, clock }, operation) {
  let commitCallbacks;
  const onCommit = (callback) => commitCallbacks.push(callback);
  const result = await firestore.runTransaction(
    (transaction) => {
      commitCallbacks = [];
      const now = Timestamp.fromMillis(clock.getTimeMs());
      return operation({ firestore, transaction, now, onCommit });
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPTS }
  );
  for (const callback of commitCallbacks) {
    await callback().catch((error) => logger.error("onCommit callback failed", error));
  }
  return result;
}

/** Calls `operation` on each document snapshot of `query`, `pageSize` of them concurrently. */
export async function forEachDocument(query, pageSize, operation) {
  let pageQuery = query.limit(pageSize);
  while (pageQuery) {
    const { docs } = await pageQuery.get();
    await Promise.all(docs.map((snapshot) => operation(snapshot)));
    pageQuery = docs.length === pageSize ? pageQuery.startAfter(docs.at(-1)) : null;
  }
}
