import { setTimeout as sleep } from "node:timers/promises";

import { UNFINISHED_STATUSES } from "@shayyal/backend/domain/job-status";
import { collection, getDocs, query, where } from "firebase/firestore";

import { adminFirestore } from "../admin.js";
import { createClient } from "../client.js";
import { requestJob } from "../request-job.js";
import { SIMULATED_CUSTOMER, SIMULATED_DRIVERS } from "../sample-accounts.js";
import { handleNewDocuments } from "./handle-new-documents.js";

const POLL_INTERVAL_MS = 4000;
const ACCEPT_DELAY_MS = 5000;

const isSimulated = (driverId) => SIMULATED_DRIVERS.some(({ account }) => account.id === driverId);

/** Returns the presence of an online driver who is not simulated. */
async function findUserPresence() {
  const onlineDrivers = await adminFirestore
    .collection("presence")
    .where("online", "==", true)
    .get();
  return onlineDrivers.docs.find((presence) => !isSimulated(presence.id))?.data();
}

/** Returns a trip that starts about 1 km from the driver, wherever their phone is. */
function createTripNear({ lat, lng }) {
  return {
    pickupLat: lat + 0.006,
    pickupLng: lng + 0.008,
    pickupAddress: "Sample pickup",
    dropLat: lat + 0.066,
    dropLng: lng - 0.009,
    dropAddress: "Sample garage"
  };
}

/** Keeps one request open while a person is online as a driver, and accepts their offer. */
export async function runSimulatedCustomer() {
  const client = await createClient(SIMULATED_CUSTOMER.id);
  const unfinishedJobs = query(
    collection(client.firestore, "jobs"),
    where("customerId", "==", client.id),
    where("status", "in", UNFINISHED_STATUSES)
  );
  let stopListening;

  async function acceptOffer({ jobId, driverId, price }) {
    if (isSimulated(driverId)) return;
    await sleep(ACCEPT_DELAY_MS);
    await client.callFunction("acceptOffer", { jobId, driverId, expectedPrice: price });
  }

  for (;;) {
    await sleep(POLL_INTERVAL_MS);
    const presence = await findUserPresence();
    if (!presence || !(await getDocs(unfinishedJobs)).empty) continue;
    const jobId = await requestJob(client, createTripNear(presence));
    stopListening?.();
    stopListening = handleNewDocuments(
      collection(client.firestore, `jobs/${jobId}/offers`),
      acceptOffer
    );
  }
}
