import { getJobRef, toRecord } from "../database.js";
import { roundToDecimals } from "../domain/geometry.js";
import { UNFINISHED_STATUSES } from "../domain/job-status.js";
import { createError } from "../errors.js";

const COORDINATE_FIELDS = ["pickupLat", "pickupLng", "dropLat", "dropLng"];

export function requireJob(jobSnapshot) {
  if (!jobSnapshot.exists) throw createError("job_not_found", `no job has id ${jobSnapshot.id}`);
  return toRecord(jobSnapshot);
}

export async function readJob({ firestore, transaction }, jobId) {
  return requireJob(await transaction.get(getJobRef(firestore, jobId)));
}

/**
 * Takes no locks. A transaction that has already read the customer's user document misses no job,
 * because `createJob` writes that document.
 */
export async function readUnfinishedJobIds({ firestore }, customerId) {
  const jobs = await firestore
    .collection("jobs")
    .where("customerId", "==", customerId)
    .where("status", "in", UNFINISHED_STATUSES)
    .select()
    .get();
  return jobs.docs.map((job) => job.id);
}

/** Returns the id of an unfinished job that `user` is a party to, or null. */
export async function findUnfinishedJobId(context, user) {
  return user.activeJobId ?? (await readUnfinishedJobIds(context, user.id))[0] ?? null;
}

/** Returns "customer" or "driver", or throws if `userId` is not a party to `job`. */
export function requirePartyRole(job, userId) {
  if (job.customerId === userId) return "customer";
  if (job.driverId === userId) return "driver";
  throw createError("forbidden", `user ${userId} is not a party to job ${job.id}`);
}

/** Returns the error for an `action` that the status of `job` does not allow. */
export function createStatusError(reason, job, action) {
  return createError(reason, `job ${job.id} has status ${job.status}, which forbids ${action}`);
}

/** Returns the fields of a user that the other party to a job sees. */
export function getPartyDetails({ name, phone, ratingAvg, ratingCount }) {
  return { name, phone, ratingAvg, ratingCount };
}

export function roundCoordinates(job, decimalCount) {
  return Object.fromEntries(
    COORDINATE_FIELDS.map((field) => [field, roundToDecimals(job[field], decimalCount)])
  );
}
