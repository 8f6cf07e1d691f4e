import { GrpcStatus } from "firebase-admin/firestore";

import { addDuration, forEachDocument, getOffersRef } from "../database.js";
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

/**
 * Ends the pending offers of `offersQuery` after the commit, when the security rules admit no new
 * one, so that the transaction need not lock a query range. An offer that a crash leaves pending
 * is harmless: `acceptOffer` checks the job, the offer window and the driver itself.
 */
function closePendingOffers({ onCommit }, offersQuery, getOutcome) {
  // The precondition fails if the offer was withdrawn or closed after the query.
  const closeOffer = (offer) =>
    offer.ref
      .update(getOutcome(offer.id), { lastUpdateTime: offer.updateTime })
      .catch(ignoreErrorCode(GrpcStatus.FAILED_PRECONDITION));
  onCommit(() =>
    forEachDocument(offersQuery.where("status", "==", "pending"), PAGE_SIZE, closeOffer)
  );
}

/** Expires the pending offers of a driver who has been assigned a job. */
export function closeDriverOffers(context, driverId) {
  const query = context.firestore.collectionGroup("offers").where("driverId", "==", driverId);
  closePendingOffers(context, query, () => OFFER_OUTCOMES.driverBusy);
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

/** Unpublishes the job, and ends each of its pending offers with `getOutcome(driverId)`. */
export function closeOfferWindow(context, jobId, getOutcome) {
  const { firestore, transaction } = context;
  transaction.delete(getOpenRequestRef(firestore, jobId));
  closePendingOffers(context, getOffersRef(firestore, jobId), getOutcome);
}
