import { addDuration, getOffersRef } from "../database.js";
import { OFFER_WINDOW_MS } from "../domain/limits.js";
import { roundCoordinates } from "./job-records.js";

/** About 100 m: enough to price a job, too coarse to identify a house. */
const OPEN_REQUEST_COORDINATE_DECIMALS = 3;

/** The updates that end a pending offer. */
export const OFFER_OUTCOMES = {
  accepted: { status: "accepted" },
  otherDriverChosen: { status: "rejected", closeReason: "other_driver_chosen" },
  windowClosed: { status: "expired", closeReason: "window_closed" },
  jobCancelled: { status: "expired", closeReason: "job_cancelled" },
  driverBusy: { status: "expired", closeReason: "driver_busy" }
};

const getOpenRequestRef = (firestore, jobId) => firestore.doc(`openRequests/${jobId}`);

async function readPendingOffers(transaction, offersQuery) {
  return (await transaction.get(offersQuery.where("status", "==", "pending"))).docs;
}

export function readPendingJobOffers({ firestore, transaction }, jobId) {
  return readPendingOffers(transaction, getOffersRef(firestore, jobId));
}

export function readPendingDriverOffers({ firestore, transaction }, driverId) {
  const query = firestore.collectionGroup("offers").where("driverId", "==", driverId);
  return readPendingOffers(transaction, query);
}

/**
 * Publishes `job` to drivers, without the customer's identity or exact position.
 * Returns the fields that the job must store for its search.
 */
export function openOfferWindow({ firestore, transaction, now }, job) {
  const offersCloseAt = addDuration(now, OFFER_WINDOW_MS);
  transaction.set(getOpenRequestRef(firestore, job.id), {
    ...roundCoordinates(job, OPEN_REQUEST_COORDINATE_DECIMALS),
    service: job.service,
    details: job.details,
    note: job.note,
    scheduledAt: job.scheduledAt,
    estMin: job.estMin,
    estMid: job.estMid,
    estMax: job.estMax,
    distanceKm: job.distanceKm,
    durationMin: job.durationMin,
    isApproximate: job.isApproximate,
    offersCloseAt
  });
  return { searchStartedAt: now, nextDeadlineAt: offersCloseAt };
}

/** Unpublishes the job, and ends each of `pendingOffers` with `getOutcome(driverId)`. */
export function closeOfferWindow({ firestore, transaction }, jobId, pendingOffers, getOutcome) {
  transaction.delete(getOpenRequestRef(firestore, jobId));
  for (const offer of pendingOffers) transaction.update(offer.ref, getOutcome(offer.id));
}
