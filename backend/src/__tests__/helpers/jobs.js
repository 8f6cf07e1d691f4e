import { randomUUID } from "node:crypto";

import { processDueJobs } from "../../dispatch/process-due-jobs.js";
import { createCustomer, createDriver, PICKUP } from "./users.js";

const DRIVER_STEPS = ["en_route", "arrived", "in_progress", "completed"];

/** Returns the input of `createJob` for a tow, which costs 160 on the fake router's 10 km. */
export function buildJobRequest(fields) {
  return {
    jobId: randomUUID(),
    service: "tow",
    pickupLat: PICKUP.lat,
    pickupLng: PICKUP.lng,
    pickupAddress: "Al-Manara Square",
    dropLat: 31.968912,
    dropLng: 35.196123,
    dropAddress: "Birzeit Garage",
    details: { vehicleType: "car", rolls: true },
    note: "",
    scheduledAt: null,
    expectedPrice: 160,
    ...fields
  };
}

/** Creates a job, for a new customer unless `customerId` is given. */
export async function createJob(backend, { customerId, ...fields } = {}) {
  customerId ??= await createCustomer(backend);
  const { jobId } = await backend.call("createJob", customerId, buildJobRequest(fields));
  return { jobId, customerId };
}

/** Writes a pending offer, from a new driver unless `driverId` is given. */
export async function createOffer(backend, { jobId }, { driverId, price = 170 } = {}) {
  driverId ??= await createDriver(backend);
  const { name: driverName } = await backend.getDocument(`users/${driverId}`);
  await backend.firestore.doc(`jobs/${jobId}/offers/${driverId}`).set({
    jobId,
    driverId,
    driverName,
    price,
    etaMin: 5,
    status: "pending",
    createdAt: backend.clock.getTimestamp()
  });
  return { jobId, driverId, price };
}

export function acceptOffer(backend, { customerId }, { jobId, driverId, price }) {
  return backend.call("acceptOffer", customerId, { jobId, driverId, expectedPrice: price });
}

/** Creates a job, assigns it at a price of 170, and has its driver advance it to `status`. */
export async function createJobWithStatus(backend, status, { driverId, ...fields } = {}) {
  const job = await createJob(backend, fields);
  const offer = await createOffer(backend, job, { driverId });
  await acceptOffer(backend, job, offer);
  for (const step of DRIVER_STEPS.slice(0, DRIVER_STEPS.indexOf(status) + 1)) {
    await backend.call("updateJobStatus", offer.driverId, { jobId: job.jobId, status: step });
  }
  return { ...job, driverId: offer.driverId };
}

export const getJob = (backend, { jobId }) => backend.getDocument(`jobs/${jobId}`);
export const getOffer = (backend, { jobId, driverId }) =>
  backend.getDocument(`jobs/${jobId}/offers/${driverId}`);

/** Returns the two fields that tie a driver to a job. */
export async function getDriverLinks(backend, driverId) {
  const { activeJobId } = await backend.getDocument(`users/${driverId}`);
  const { activeCustomerId = null } = await backend.getDocument(`presence/${driverId}`);
  return { activeJobId, activeCustomerId };
}
export const NO_DRIVER_LINKS = { activeJobId: null, activeCustomerId: null };

export function processDueJobsAfter(backend, seconds) {
  backend.clock.advanceSeconds(seconds);
  return processDueJobs(backend);
}
