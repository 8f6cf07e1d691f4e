import { getJobRef, toRecord } from "../database.js";
import { findEligibleDrivers } from "../dispatch/nearby-drivers.js";
import { roundToDecimals } from "../domain/geometry.js";
import { HOUR_MS, OFFER_WINDOW_MS, REQUEST_RADIUS_KM, SECOND_MS } from "../domain/limits.js";

/** Bounds the cost of one request. The other drivers in range still see it in their list. */
const MAX_NOTIFIED_DRIVERS = 50;
const OFFER_WINDOW_TTL_SECONDS = OFFER_WINDOW_MS / SECOND_MS;
const STATUS_TTL_SECONDS = HOUR_MS / SECOND_MS;

const TTL_SECONDS_BY_TYPE = {
  request: OFFER_WINDOW_TTL_SECONDS,
  offer: OFFER_WINDOW_TTL_SECONDS,
  job: STATUS_TTL_SECONDS,
  job_removed: STATUS_TTL_SECONDS
};

const CUSTOMER_TEXT_KEYS_BY_STATUS = {
  en_route: "driverEnRoute",
  arrived: "driverArrived",
  in_progress: "jobStarted",
  completed: "jobCompleted",
  expired: "jobExpired"
};

/** The notifications of one job share a collapse id, so the latest replaces the others. */
function createNotification(job, { userId, textKey, type = "job", values }) {
  return {
    userId,
    textKey,
    values: {
      service: job.service,
      price: job.agreedPrice,
      driverName: job.driver?.name,
      ...values
    },
    data: { type, jobId: job.id },
    collapseId: job.id,
    ttlSeconds: TTL_SECONDS_BY_TYPE[type]
  };
}

async function getSearchRecipients(adapters, previousJob, job) {
  const drivers = await findEligibleDrivers(adapters, job, REQUEST_RADIUS_KM, {
    maxCount: MAX_NOTIFIED_DRIVERS
  });
  const recipients = drivers.map(({ driverId, distanceKm }) => ({
    userId: driverId,
    textKey: "newRequest",
    type: "request",
    values: { distanceKm: Math.max(0.1, roundToDecimals(distanceKm, 1)), price: job.estMid }
  }));
  if (previousJob?.status !== "scheduled") return recipients;
  return [...recipients, { userId: job.customerId, textKey: "searchStarted" }];
}

function getAssignmentRecipients(previousJob, job) {
  return [
    { userId: job.driverId, textKey: "jobAssigned" },
    { userId: job.customerId, textKey: previousJob?.driverId ? "driverReplaced" : "driverAssigned" }
  ];
}

function getCancellationRecipients({ cancelReason, customerId, driverId }) {
  const { userIds, textKey } = {
    customer: { userIds: [driverId], textKey: "cancelledByCustomer" },
    driver: { userIds: [customerId], textKey: "cancelledByDriver" },
    agent: { userIds: [customerId, driverId], textKey: "cancelledByAgent" }
  }[cancelReason];
  return userIds.filter(Boolean).map((userId) => ({ userId, textKey }));
}

async function getCurrentJob(firestore, jobId) {
  return toRecord(await getJobRef(firestore, jobId).get());
}

const hasSameState = (job, otherJob) =>
  job.status === otherJob?.status && job.driverId === otherJob?.driverId;

async function getStatusRecipients(adapters, previousJob, job) {
  // Triggers are unordered, and a late notification would replace the current one.
  if (!hasSameState(job, await getCurrentJob(adapters.firestore, job.id))) return [];

  if (job.status === "searching") return getSearchRecipients(adapters, previousJob, job);
  if (job.status === "assigned") return getAssignmentRecipients(previousJob, job);
  if (job.status === "cancelled") return getCancellationRecipients(job);
  const textKey = CUSTOMER_TEXT_KEYS_BY_STATUS[job.status];
  return textKey ? [{ userId: job.customerId, textKey }] : [];
}

/** Returns the notifications for one write to a job. `previousJob` is null for a new job. */
export async function getJobNotifications(adapters, previousJob, job) {
  if (!job || hasSameState(job, previousJob)) return [];

  const recipients = await getStatusRecipients(adapters, previousJob, job);
  if (job.status === "assigned" && previousJob?.driverId && previousJob.driverId !== job.driverId) {
    recipients.push({ userId: previousJob.driverId, textKey: "jobRemoved", type: "job_removed" });
  }
  return recipients.map((recipient) => createNotification(job, recipient));
}

export async function getOfferNotifications({ firestore }, { jobId, driverName, price, etaMin }) {
  const job = await getCurrentJob(firestore, jobId);
  if (job?.status !== "searching") return [];

  const values = { driverName, price, etaMin };
  return [
    createNotification(job, { userId: job.customerId, textKey: "newOffer", type: "offer", values })
  ];
}
