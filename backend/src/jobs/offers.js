import { Filter, GrpcStatus } from "firebase-admin/firestore";

import { addDuration, forEachDocument } from "../database.js";
import { OFFER_WINDOW_MS } from "../domain/limits.js";
import { ignoreErrorCode } from "../errors.js";
import { roundCoordinates } from "./job-records.js";

const PAGE_SIZE = 100;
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

/**
 * Ends the pending offers that match `filter` with `getOutcome(offer)`. It runs after the commit,
 * when the security rules admit no new one, so that the transaction need not lock a query range.
 * An offer that a crash leaves pending is harmless: the app lists offers only while their request
 * is open, and `acceptOffer` checks the job, the offer window and the driver itself.
 */
function closePendingOffers({ firestore, onCommit }, filter, getOutcome) {
  const query = firestore.collectionGroup("offers").where(filter).where("status", "==", "pending");
  // The precondition fails if the offer was withdrawn or closed after the query.
  const closeOffer = (offer) =>
    offer.ref
      .update(getOutcome(offer.data()), { lastUpdateTime: offer.updateTime })
      .catch(ignoreErrorCode(GrpcStatus.FAILED_PRECONDITION));
  onCommit(() => forEachDocument(query, PAGE_SIZE, closeOffer));
}

/** Expires the pending offers of a driver who can no longer take a job. */
export function closeDriverOffers(context, driverId) {
  closePendingOffers(context, createDriverFilter(driverId), () => OFFER_OUTCOMES.driverBusy);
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
  closePendingOffers(context, createJobFilter(jobId), () => outcome);
}

/**
 * Unpublishes a job that is assigned to `driverId`. Ends each of its pending offers with
 * `getOutcome(offer)`, and expires those of the driver on other jobs.
 */
export function closeOffersOnAssignment(context, { jobId, driverId }, getOutcome) {
  context.transaction.delete(getOpenRequestRef(context.firestore, jobId));
  const filter = Filter.or(createJobFilter(jobId), createDriverFilter(driverId));
  closePendingOffers(context, filter, (offer) =>
    offer.jobId === jobId ? getOutcome(offer) : OFFER_OUTCOMES.driverBusy
  );
}
