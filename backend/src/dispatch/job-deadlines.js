import { Timestamp } from "firebase-admin/firestore";

import { readProfile } from "../accounts/profile.js";
import { deleteMessages } from "../chat/delete-messages.js";
import { getJobRef, runTransaction } from "../database.js";
import { isFinishedStatus } from "../domain/job-status.js";
import { SEARCH_TIMEOUT_MS } from "../domain/limits.js";
import { getRetryDeadlineMs } from "../domain/search-deadlines.js";
import { readJob } from "../jobs/job-records.js";
import { assignDriver, endJob, startSearch } from "../jobs/job-transitions.js";
import { closeOfferWindow, OFFER_OUTCOMES } from "../jobs/offers.js";
import { readAvailableDriver } from "./driver-availability.js";
import { findNearestDriver } from "./nearby-drivers.js";

const hasTimedOut = (startedAt, nowMs) => nowMs - startedAt.toMillis() >= SEARCH_TIMEOUT_MS;

/** Runs `operation(context, job)` in a transaction, unless the deadline of `dueJob` has changed. */
function runIfStillDue(adapters, dueJob, operation) {
  return runTransaction(adapters, async (context) => {
    const job = await readJob(context, dueJob.id);
    return job.nextDeadlineAt?.isEqual(dueJob.nextDeadlineAt) ? operation(context, job) : null;
  });
}

function startScheduledSearch(context, job) {
  // After an outage, a truck must not be sent long after the time that the customer chose.
  if (hasTimedOut(job.scheduledAt, context.now.toMillis())) endJob(context, job, "expired");
  else startSearch(context, job);
}

function scheduleRetry(context, job) {
  const { firestore, transaction, now } = context;
  closeOfferWindow(context, job.id, OFFER_OUTCOMES.windowClosed);
  const deadlineMs = getRetryDeadlineMs(job.searchStartedAt.toMillis(), now.toMillis());
  transaction.update(getJobRef(firestore, job.id), {
    nextDeadlineAt: Timestamp.fromMillis(deadlineMs)
  });
}

async function assignIfAvailable(context, job, driverId) {
  const driver = await readAvailableDriver(context, driverId, job);
  if (driver) {
    assignDriver(context, job, driver, {
      customer: await readProfile(context, job.customerId),
      agreedPrice: job.estMid,
      isAutoAssigned: true,
      getOfferOutcome: () => OFFER_OUTCOMES.windowClosed
    });
  }
  return { isDriverUnavailable: !driver };
}

async function continueSearch(adapters, dueJob, driverQueue, unavailableDriverIds = []) {
  if (hasTimedOut(dueJob.searchStartedAt, adapters.clock.getTimeMs())) {
    await runIfStillDue(adapters, dueJob, (context, job) => endJob(context, job, "expired"));
    return;
  }
  const nearestDriver = await findNearestDriver(adapters, dueJob, unavailableDriverIds);
  if (!nearestDriver) {
    await runIfStillDue(adapters, dueJob, scheduleRetry);
    return;
  }
  const { driverId } = nearestDriver;
  const result = await driverQueue.run(driverId, () =>
    runIfStillDue(adapters, dueJob, (context, job) => assignIfAvailable(context, job, driverId))
  );
  // Another job took the driver after the search. The next nearest need not wait for a retry.
  if (result?.isDriverUnavailable) {
    await continueSearch(adapters, dueJob, driverQueue, [...unavailableDriverIds, driverId]);
  }
}

/** The deadline is cleared last, so that the next run repeats an interrupted purge. */
async function purgeChat({ firestore }, jobId) {
  await deleteMessages(firestore, jobId);
  await getJobRef(firestore, jobId).update({ nextDeadlineAt: null });
}

/**
 * Does what the `nextDeadlineAt` of `job` stands for in its status. Concurrent calls share
 * `driverQueue`: transactions that contend for one driver would abort and back off for seconds.
 */
export async function processJobDeadline(adapters, job, driverQueue) {
  if (job.status === "scheduled") await runIfStillDue(adapters, job, startScheduledSearch);
  else if (job.status === "searching") await continueSearch(adapters, job, driverQueue);
  else if (isFinishedStatus(job.status)) await purgeChat(adapters, job.id);
}
