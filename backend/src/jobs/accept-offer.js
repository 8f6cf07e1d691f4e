import { addDuration, getJobRef, getOfferRef, runTransaction } from "../database.js";
import { requireAvailableDriver } from "../dispatch/driver-availability.js";
import { OFFER_WINDOW_MS } from "../domain/limits.js";
import { createError } from "../errors.js";
import { createStatusError, requireJob, requirePartyRole } from "./job-records.js";
import { assignDriver } from "./job-transitions.js";
import { OFFER_OUTCOMES } from "./offers.js";

function validateOffer(offer, job, { driverId, expectedPrice }, now) {
  if (offer?.closeReason === OFFER_OUTCOMES.driverBusy.closeReason) {
    throw createError("driver_unavailable", `driver ${driverId} took another job`);
  }
  if (offer?.status !== "pending" || addDuration(job.searchStartedAt, OFFER_WINDOW_MS) <= now) {
    throw createError("offer_unavailable", `driver ${driverId} has no open offer on job ${job.id}`);
  }
  if (offer.price !== expectedPrice) {
    const message = `offer price ${offer.price} differs from expectedPrice ${expectedPrice}`;
    throw createError("price_changed", message, { price: offer.price });
  }
}

export function acceptOffer(adapters, caller, input) {
  const { jobId, driverId } = input;
  return runTransaction(adapters, async (context) => {
    const { firestore, transaction, now } = context;
    const offerRef = getOfferRef(firestore, jobId, driverId);
    const [jobSnapshot, offerSnapshot] = await transaction.getAll(
      getJobRef(firestore, jobId),
      offerRef
    );
    const job = requireJob(jobSnapshot);
    requirePartyRole(job, caller.id);

    const offer = offerSnapshot.data();
    if (offer?.status === "accepted") return;
    if (job.status !== "searching") {
      throw createStatusError("job_not_searching", job, "accepting an offer");
    }
    validateOffer(offer, job, input, now);

    const driver = await requireAvailableDriver(context, driverId, job);
    assignDriver(context, job, driver, {
      customer: caller,
      agreedPrice: offer.price,
      isAutoAssigned: false,
      getOfferOutcome: () => OFFER_OUTCOMES.otherDriverChosen
    });
    transaction.update(offerRef, { status: "accepted" });
  });
}
