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
const AL_BIREH_PICKUP = { pickupLat: 31.91, pickupLng: 35.2164, pickupAddress: "Al-Bireh" };

const isSimulated = (driverId) => SIMULATED_DRIVERS.some(({ account }) => account.id === driverId);

async function isPersonDriving() {
  const onlineDrivers = await adminFirestore
    .collection("presence")
    .where("online", "==", true)
    .get();
  return onlineDrivers.docs.some((presence) => !isSimulated(presence.id));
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
    if (!(await isPersonDriving()) || !(await getDocs(unfinishedJobs)).empty) continue;
    const jobId = await requestJob(client, AL_BIREH_PICKUP);
    stopListening?.();
    stopListening = handleNewDocuments(
      collection(client.firestore, `jobs/${jobId}/offers`),
      acceptOffer
    );
  }
}
