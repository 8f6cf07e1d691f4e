import { readProfile } from "../accounts/profile.js";
import { getJobRef, getMessagesRef, runTransaction } from "../database.js";
import { requireAvailableDriver } from "../dispatch/driver-availability.js";
import { findEligibleDrivers } from "../dispatch/nearby-drivers.js";
import { canReassignJob } from "../domain/job-status.js";
import { MAX_DISPATCH_RADIUS_KM } from "../domain/limits.js";
import { createStatusError, readJob, requireJob } from "./job-records.js";
import { assignDriver } from "./job-transitions.js";
import { OFFER_OUTCOMES } from "./offers.js";

const MAX_LISTED_DRIVERS = 20;

/** Returns the nearest drivers to whom an agent can reassign the job. */
export async function listEligibleDrivers(adapters, _caller, { jobId }) {
  const job = requireJob(await getJobRef(adapters.firestore, jobId).get());
  const options = { maxCount: MAX_LISTED_DRIVERS };
  return { drivers: await findEligibleDrivers(adapters, job, MAX_DISPATCH_RADIUS_KM, options) };
}

export function reassignJob(adapters, _caller, { jobId, driverId }) {
  return runTransaction(adapters, async (context) => {
    const { firestore, transaction } = context;
    const job = await readJob(context, jobId);
    if (!canReassignJob(job.status)) {
      throw createStatusError("reassign_not_allowed", job, "reassignment");
    }
    if (job.driverId === driverId) return;

    const driver = await requireAvailableDriver(context, driverId, job);
    const messages = await transaction.get(getMessagesRef(firestore, jobId).select());
    assignDriver(context, job, driver, {
      customer: await readProfile(context, job.customerId),
      agreedPrice: job.agreedPrice ?? job.estMid,
      isAutoAssigned: false,
      // The new driver's own offer is not accepted: the customer never agreed to its price.
      getOfferOutcome: (offer) =>
        offer.driverId === driverId ? OFFER_OUTCOMES.windowClosed : OFFER_OUTCOMES.otherDriverChosen
    });
    // In the same transaction, so that the new driver can never read the previous conversation.
    messages.forEach((message) => transaction.delete(message.ref));
  });
}
