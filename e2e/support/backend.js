import { randomUUID } from "node:crypto";

import { PROGRESS_STATUSES } from "@shayyal/backend/domain/job-status";
import { getSupportThreadId } from "@shayyal/backend/domain/threads";
import { Timestamp } from "firebase-admin/firestore";

import { createAccount } from "../../dev/accounts.js";
import { adminFirestore } from "../../dev/admin.js";
import { createClient } from "../../dev/client.js";
import { requestJob } from "../../dev/request-job.js";

export const NEAR_PICKUP = { lat: 31.9122, lng: 35.2121 };
const JOB_TIME_FIELDS = [
  "createdAt",
  "searchStartedAt",
  "assignedAt",
  "completedAt",
  "endedAt",
  "nextDeadlineAt",
  "scheduledAt"
];

export const readDocument = async (path) => (await adminFirestore.doc(path).get()).data();

/** Moves a job's times into the past, which has the effect of waiting `durationMs`. */
export function backdateJob(jobId, durationMs) {
  const shiftTime = (time) => time && Timestamp.fromMillis(time.toMillis() - durationMs);
  return adminFirestore.runTransaction(async (transaction) => {
    const [job, request] = await transaction.getAll(
      adminFirestore.doc(`jobs/${jobId}`),
      adminFirestore.doc(`openRequests/${jobId}`)
    );
    transaction.update(job.ref, {
      ...Object.fromEntries(JOB_TIME_FIELDS.map((field) => [field, shiftTime(job.get(field))])),
      statusHistory: job
        .get("statusHistory")
        .map((entry) => ({ ...entry, at: shiftTime(entry.at) }))
    });
    if (request.exists)
      transaction.update(request.ref, { offersCloseAt: shiftTime(request.get("offersCloseAt")) });
  });
}

/** Returns the id of a job that `driver` won for ₪170 and has taken to `status`. */
export async function createAssignedJob(customer, driver, { status = "assigned", ...fields } = {}) {
  const jobId = await requestJob(customer, fields);
  await driver.sendOffer(jobId, { price: 170, etaMin: 4 });
  await customer.callFunction("acceptOffer", { jobId, driverId: driver.id, expectedPrice: 170 });
  for (const nextStatus of PROGRESS_STATUSES.slice(1, PROGRESS_STATUSES.indexOf(status) + 1)) {
    await driver.callFunction("updateJobStatus", { jobId, status: nextStatus });
  }
  return jobId;
}

/** Creates the accounts of one test, each as a signed-in client. */
export function createUserFactory(language) {
  const clients = [];

  async function createUser(profile) {
    const id = `${profile.role}-${randomUUID().slice(0, 8)}`;
    await createAccount({ id, language, ...profile });
    clients.push(await createClient(id));
    return clients.at(-1);
  }

  /** A null `position` leaves the driver offline. */
  async function createDriver({ position = NEAR_PICKUP, ...profile } = {}) {
    const driver = await createUser({
      role: "driver",
      name: "Samer Khalil",
      phone: "+970599000202",
      vehicle: {},
      ...profile
    });
    if (position) await driver.reportPosition(position);
    return driver;
  }

  /** Removes what a later test's dispatcher, driver or agent would otherwise see. */
  async function removeUser(client) {
    await client.close();
    // The emulator re-runs a closed page's listeners on every write, until the rules refuse them.
    await adminFirestore.doc(`users/${client.id}`).update({ deletedAt: new Date() });
    const jobs = await adminFirestore.collection("jobs").where("customerId", "==", client.id).get();
    const jobPaths = jobs.docs.flatMap(({ id }) => [`jobs/${id}`, `openRequests/${id}`]);
    const paths = [
      `presence/${client.id}`,
      `supportThreads/${getSupportThreadId(client.id)}`,
      ...jobPaths
    ];
    await Promise.all(paths.map((path) => adminFirestore.doc(path).delete()));
  }

  return {
    createCustomer: (profile) =>
      createUser({ role: "customer", name: "Layla Haddad", phone: "+970599000201", ...profile }),
    createAgent: (profile) => createUser({ role: "agent", name: "Rana Saleh", ...profile }),
    createDriver,
    removeAll: () => Promise.all(clients.map(removeUser))
  };
}
