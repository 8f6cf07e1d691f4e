// Accounts and jobs on the emulators. Each test's data is removed after it.
import { waitUntil } from "./wait-until";

const devBackend = global.loadDevBackend();

export const {
  adminFirestore,
  adminSdk,
  backdateJob,
  fetchRecords,
  readDocument,
  runInEmulatorProject
} = devBackend;

const KM_PER_LATITUDE_DEGREE = 111.195;
const WORKER_LONGITUDE_SPACING = 10;

/**
 * All tests share one dispatcher, so each worker has its own meridian, over 500 km from the others
 * and from the service area. No road is mapped there, and every route is the straight line × 1.3.
 */
export const PICKUP = {
  lat: -Math.ceil(Math.random() * 50),
  lng: -180 + WORKER_LONGITUDE_SPACING * Number(process.env.JEST_WORKER_ID)
};

export function getPointNorthOfPickup(distanceKm) {
  const lat = PICKUP.lat + distanceKm / KM_PER_LATITUDE_DEGREE;
  return { lat: Number(lat.toFixed(5)), lng: PICKUP.lng };
}

/** The trip from `PICKUP` counts as 10 km, so a tow is estimated at ₪160. */
export const DROP = getPointNorthOfPickup(7.7);

let userFactory;

beforeEach(() => {
  userFactory = devBackend.createUserFactory("en");
});

afterEach(() => userFactory.removeAll());

export const createCustomer = (profile) => userFactory.createCustomer(profile);
export const createAgent = (profile) => userFactory.createAgent(profile);

/** The driver is online 2 km from the pickup. A null `position` leaves them offline. */
export function createDriver(profile) {
  const position = getPointNorthOfPickup(2);
  return userFactory.createDriver({ position, ...profile });
}

export const updateDocument = (path, fields) => adminFirestore.doc(path).update(fields);
export const getTimestampAgo = (ageMs) => adminSdk.Timestamp.fromMillis(Date.now() - ageMs);

export async function readCustomerJobs(customer) {
  const jobs = await adminFirestore.collection("jobs").where("customerId", "==", customer.id).get();
  return jobs.docs.map((job) => job.data());
}

/** Returns the bodies of the thread's messages, oldest first. */
export async function readMessageBodies(threadId) {
  const messages = adminFirestore.collection(`threads/${threadId}/messages`).orderBy("sentAt");
  return (await messages.get()).docs.map((message) => message.get("body"));
}

export function expectDocument(path, expectedFields) {
  return waitUntil(async () => expect(await readDocument(path)).toMatchObject(expectedFields));
}

/** Writes each `[path, fields]` of `documents`. The emulator takes a batch of any length. */
export function writeDocuments(firestore, documents) {
  const batch = firestore.batch();
  documents.forEach(([path, fields]) => batch.set(firestore.doc(path), fields, { merge: true }));
  return batch.commit();
}
