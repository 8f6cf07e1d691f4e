import { Timestamp } from "firebase-admin/firestore";

/** The default of 5 is too few when many calls contend for one job or one driver. */
const MAX_TRANSACTION_ATTEMPTS = 8;

export const getUserRef = (firestore, userId) => firestore.doc(`users/${userId}`);
export const getVehicleRef = (firestore, driverId) => firestore.doc(`vehicles/${driverId}`);
export const getPresenceRef = (firestore, driverId) => firestore.doc(`presence/${driverId}`);
export const getJobRef = (firestore, jobId) => firestore.doc(`jobs/${jobId}`);
export const getOffersRef = (firestore, jobId) => firestore.collection(`jobs/${jobId}/offers`);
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
 * Runs `operation` in a transaction, passing the context `{ firestore, transaction, now }`.
 * Each attempt reads `now` anew, so a retry never acts on an outdated time.
 */
export function runTransaction({ firestore, clock }, operation) {
  return firestore.runTransaction(
    (transaction) =>
      operation({ firestore, transaction, now: Timestamp.fromMillis(clock.getTimeMs()) }),
    { maxAttempts: MAX_TRANSACTION_ATTEMPTS }
  );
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
