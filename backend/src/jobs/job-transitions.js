import { addDuration, getJobRef, getPresenceRef, getUserRef } from "../database.js";
import { CHAT_RETENTION_MS } from "../domain/limits.js";
import { getPartyDetails } from "./job-records.js";
import {
  closeOffersOnAssignment,
  closeOfferWindow,
  OFFER_OUTCOMES,
  openOfferWindow
} from "./offers.js";

// Every status change is written here, with all that must change with it.
// Firestore refuses a read after a write, so callers finish their own reads first.

export function setJobStatus({ firestore, transaction, now }, job, status, fields = {}) {
  transaction.update(getJobRef(firestore, job.id), {
    ...fields,
    status,
    statusHistory: [...job.statusHistory, { status, at: now }]
  });
}

/** Links the driver to `job`, which lets its customer read the presence. Null unlinks. */
function setActiveJob({ firestore, transaction }, driverId, job) {
  transaction.update(getUserRef(firestore, driverId), { activeJobId: job?.id ?? null });
  transaction.set(
    getPresenceRef(firestore, driverId),
    { activeCustomerId: job?.customerId ?? null },
    { merge: true }
  );
}

export function startSearch(context, job) {
  setJobStatus(context, job, "searching", openOfferWindow(context, job));
}

/**
 * Assigns `job` to `driver`, a result of `readAvailableDriver`, and releases any previous driver.
 * `customer` is the current profile. `getOfferOutcome(offer)` ends each pending offer on the job.
 */
export function assignDriver(context, job, driver, assignment) {
  const { customer, agreedPrice, isAutoAssigned, getOfferOutcome } = assignment;
  closeOffersOnAssignment(context, { jobId: job.id, driverId: driver.id }, getOfferOutcome);
  if (job.driverId) setActiveJob(context, job.driverId, null);
  setActiveJob(context, driver.id, job);
  const { plate, capacity } = driver.vehicle;
  setJobStatus(context, job, "assigned", {
    driverId: driver.id,
    driver: { ...getPartyDetails(driver), plate, capacity },
    customer: getPartyDetails(customer),
    agreedPrice,
    isAutoAssigned,
    assignedAt: context.now,
    nextDeadlineAt: null
  });
}

/** Ends `job` with a finished `status`. If it had a chat, the next deadline is its purge. */
export function endJob(context, job, status, fields = {}) {
  if (job.status === "searching") {
    const { jobCancelled, windowClosed } = OFFER_OUTCOMES;
    closeOfferWindow(context, job.id, status === "cancelled" ? jobCancelled : windowClosed);
  }
  if (!job.driverId) {
    setJobStatus(context, job, status, { ...fields, endedAt: context.now, nextDeadlineAt: null });
    return;
  }
  setActiveJob(context, job.driverId, null);
  setJobStatus(context, job, status, {
    ...fields,
    "customer.phone": null,
    "driver.phone": null,
    endedAt: context.now,
    nextDeadlineAt: addDuration(context.now, CHAT_RETENTION_MS)
  });
}
