import { expect } from "vitest";

import {
  createJob,
  createJobWithStatus,
  createOffer,
  processDueJobsAfter
} from "../../__tests__/helpers/jobs.js";
import { sendSupportMessage, writeMessage } from "../../__tests__/helpers/messages.js";
import { readAllDocuments, test } from "../../__tests__/helpers/test-backend.js";
import {
  createAgent,
  createCustomer,
  createDriver,
  setDriverOnline,
  signUp
} from "../../__tests__/helpers/users.js";

const CUSTOMER_DATA = {
  name: "Salma Barghouti",
  phone: "+970599111222",
  email: "salma@example.com",
  pushToken: "customer-device-token",
  pickupAddress: "Al-Manara Square",
  dropAddress: "Birzeit Garage",
  savedAddress: "Olive Street 12",
  pickupLat: "31.903812",
  dropLng: "35.196123",
  polyline: "encoded-route",
  note: "Behind the blue gate"
};
const DRIVER_DATA = {
  name: "Yousef Tamimi",
  phone: "+970599333444",
  email: "yousef@example.com",
  pushToken: "driver-device-token",
  plate: "7-QRS-41",
  photoUrl: "data:image/jpeg;base64,PHOTO",
  lat: "31.912345",
  note: "My winch is broken"
};

/** Returns the names of the `values` that occur in any document or document path. */
async function findStoredValues({ firestore }, values) {
  const databaseText = JSON.stringify(await readAllDocuments(firestore));
  return Object.keys(values).filter((name) => databaseText.includes(values[name]));
}

/** Adds chats, ratings, cancellations and a support thread, in which others name the user too. */
async function createHistory(backend, userId, { name, note, pushToken }, jobFields) {
  const agentId = await createAgent(backend);
  await backend.call("registerPushToken", userId, { token: pushToken, platform: "ios" });

  const { jobId, customerId, driverId } = await createJobWithStatus(
    backend,
    "completed",
    jobFields
  );
  const getText = (authorId) => (authorId === userId ? note : `About ${name}`);
  for (const authorId of [customerId, driverId]) {
    await writeMessage(backend, jobId, authorId, getText(authorId));
    await backend.call("rateJob", authorId, { jobId, stars: 5, comment: getText(authorId) });
  }

  await backend.call("openSupportThread", userId, { jobId });
  for (const authorId of [userId, agentId]) {
    await sendSupportMessage(backend, userId, authorId, getText(authorId));
    const job = await createJobWithStatus(backend, "assigned", jobFields);
    await backend.call("cancelJob", authorId, { jobId: job.jobId, cancelNote: getText(authorId) });
  }
}

test("no document holds a deleted customer's personal data", async ({ backend }) => {
  const customerId = await signUp(backend, { ...CUSTOMER_DATA, role: "customer" });
  const jobFields = { customerId, note: CUSTOMER_DATA.note };
  await createHistory(backend, customerId, CUSTOMER_DATA, jobFields);
  await backend.firestore
    .doc(`users/${customerId}/savedAddresses/home`)
    .set({ lat: 31.9, lng: 35.2, address: CUSTOMER_DATA.savedAddress });
  await createJob(backend, jobFields);
  await processDueJobsAfter(backend, 600);
  expect(await findStoredValues(backend, CUSTOMER_DATA)).toEqual(Object.keys(CUSTOMER_DATA));

  await backend.call("deleteAccount", customerId);

  expect(await findStoredValues(backend, CUSTOMER_DATA)).toEqual([]);
});

test("no document holds a deleted driver's personal data", async ({ backend }) => {
  const { plate, photoUrl, lat, note } = DRIVER_DATA;
  const driverId = await signUp(backend, { ...DRIVER_DATA, role: "driver" });
  await setDriverOnline(backend, driverId, {
    vehicle: { plate, photoUrl },
    presence: { lat: Number(lat) }
  });
  await createHistory(backend, driverId, DRIVER_DATA, { driverId });
  const { jobId } = await createJobWithStatus(backend, "en_route", { driverId });
  await writeMessage(backend, jobId, driverId, note);
  const reassignment = { jobId, driverId: await createDriver(backend) };
  await backend.call("reassignJob", await createAgent(backend), reassignment);
  await createOffer(backend, await createJob(backend), { driverId });
  expect(await findStoredValues(backend, DRIVER_DATA)).toEqual(Object.keys(DRIVER_DATA));

  await backend.call("deleteAccount", driverId);

  expect(await findStoredValues(backend, DRIVER_DATA)).toEqual([]);
});

test("deletion anonymizes a history that is longer than one page", async ({ backend }) => {
  const { jobId, customerId } = await createJobWithStatus(backend, "completed");
  const job = { ...(await backend.getDocument(`jobs/${jobId}`)), nextDeadlineAt: null };
  const jobs = backend.firestore.collection("jobs");
  const batch = backend.firestore.batch();
  for (let count = 0; count < 120; count += 1) batch.set(jobs.doc(), job);
  await batch.commit();

  await backend.call("deleteAccount", customerId);

  expect((await jobs.where("customer.name", "==", null).select().get()).size).toBe(121);
});

test("a deleted agent's replies are removed from other users' threads", async ({ backend }) => {
  const customerId = await createCustomer(backend);
  const agentId = await createAgent(backend);
  const question = await sendSupportMessage(backend, customerId, customerId);
  await sendSupportMessage(backend, customerId, agentId);

  await backend.call("deleteAccount", agentId);

  expect(await backend.getDocumentIds(question.ref.parent.path)).toEqual([question.id]);
});
