import { Filter, GrpcStatus, Timestamp } from "firebase-admin/firestore";

import { addDuration, forEachDocument } from "../database.js";
import { OFFER_WINDOW_MS } from "../domain/limits.js";
import { ignoreErrorCode } from "../errors.js";
import { roundCoordinates } from "./job-records.js";

const PAGE_SIZE = 100;
/** Leaves time after the offer window for the regular closing, which knows the outcome. */
const ORPHANED_OFFER_AGE_MS = 2 * OFFER_WINDOW_MS;
/** About 100 m: enough to price a job, too coarse to identify a house. */
const OPEN_REQUEST_COORDINATE_DECIMALS = 3;

/** The updates that end an offer that was not accepted. */
export const OFFER_OUTCOMES = {
  otherDriverChosen: { status: "rejected", closeReason: "other_driver_chosen" },
  windowClosed: { status: "expired", closeReason: "window_closed" },
  jobCancelled: { status: "expired", closeReason: "job_cancelled" },
  driverBusy: { status: "expired", closeReason: "driver_busy" }
};

const getOpenRequestRef = (firestore, jobId) => firestore.doc(`openRequests/${jobId}`);
const createJobFilter = (jobId) => Filter.where("jobId", "==", jobId);
const createDriverFilter = (driverId) => Filter.where("driverId", "==", driverId);

/** Ends each pending offer that matches `filter` with `getOutcome(offer)`. */
function closePendingOffers(firestore, filter, getOutcome) {
  const query = firestore.collectionGroup("offers").where(filter).where("status", "==", "pending");
  // The precondition fails if the offer was withdrawn or closed after the query.
  return forEachDocument(query, PAGE_SIZE, (offer) =>
    offer.ref
      .update(getOutcome(offer.data()), { lastUpdateTime: offer.updateTime })
      .catch(ignoreErrorCode(GrpcStatus.FAILED_PRECONDITION))
  );
}

/**
 * After the commit the security rules admit no new offer, so the transaction need not lock a query
 * range. `acceptOffer` does not rely on this: it checks the job, the window and the driver itself.
 */
function closeOffersAfterCommit({ firestore, onCommit }, filter, getOutcome) {
  onCommit(() => closePendingOffers(firestore, filter, getOutcome));
}

/** Expires the offers that a crash after a commit left pending, so that their drivers are told. */
export function expireOrphanedOffers({ firestore, clock }) {
  const cutoff = Timestamp.fromMillis(clock.getTimeMs() - ORPHANED_OFFER_AGE_MS);
  const filter = Filter.where("createdAt", "<=", cutoff);
  return closePendingOffers(firestore, filter, () => OFFER_OUTCOMES.windowClosed);
}

/** Expires the pending offers of a driver who can no longer take a job. */
export function closeDriverOffers(context, driverId) {
  closeOffersAfterCommit(context, createDriverFilter(driverId), () => OFFER_OUTCOMES.driverBusy);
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

/** Unpublishes a job that has no driver, and ends its pending offers with `outcome`. */
export function closeOfferWindow(context, jobId, outcome) {
  context.transaction.delete(getOpenRequestRef(context.firestore, jobId));
  closeOffersAfterCommit(context, createJobFilter(jobId), () => outcome);
}

/**
 * Unpublishes a job that is assigned to `driverId`. Ends each of its pending offers with
 * `getOutcome(offer)`, and expires those of the driver on other jobs.
 */
export function closeOffersOnAssignment(context, { jobId, driverId }, getOutcome) {
  context.transaction.delete(getOpenRequestRef(context.firestore, jobId));
  const filter = Filter.or(createJobFilter(jobId), createDriverFilter(driverId));
  closeOffersAfterCommit(context, filter, (offer) =>
    offer.jobId === jobId ? getOutcome(offer) : OFFER_OUTCOMES.driverBusy
  );
}
