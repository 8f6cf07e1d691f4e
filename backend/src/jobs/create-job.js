import { Timestamp } from "firebase-admin/firestore";

import { readProfile } from "../accounts/profile.js";
import { addDuration, getJobRef, getPricingRef, getUserRef, runTransaction } from "../database.js";
import { getDropPoint, getPickupPoint } from "../domain/geometry.js";
import { MAX_UNFINISHED_JOBS, MIN_TRIP_DISTANCE_KM, SCHEDULE_LEAD_MS } from "../domain/limits.js";
import { calculateEstimate, INITIAL_PRICING } from "../domain/pricing.js";
import { getFallbackRoute, isTripTooShort } from "../domain/route.js";
import { getScheduleError } from "../domain/schedule.js";
import { createError } from "../errors.js";
import { findRoute } from "../routing/get-route.js";
import { getPartyDetails, readUnfinishedJobIds } from "./job-records.js";
import { openOfferWindow } from "./offers.js";

const INITIAL_JOB_FIELDS = {
  driverId: null,
  driver: null,
  agreedPrice: null,
  isAutoAssigned: false,
  cancelReason: null,
  cancelNote: null,
  ratedBy: [],
  assignedAt: null,
  completedAt: null,
  endedAt: null
};

/** Returns whether this customer has already created the job. Throws if another one has. */
function isRepeatedRequest(jobSnapshot, customerId) {
  if (jobSnapshot.exists && jobSnapshot.get("customerId") !== customerId) {
    throw createError("forbidden", `jobId ${jobSnapshot.id} belongs to another customer`);
  }
  return jobSnapshot.exists;
}

function validateRequest(request, nowMs) {
  if (isTripTooShort(getPickupPoint(request), getDropPoint(request))) {
    throw createError("trip_too_short", `drop is within ${MIN_TRIP_DISTANCE_KM} km of pickup`);
  }
  const reason = request.scheduledAt && getScheduleError(Date.parse(request.scheduledAt), nowMs);
  if (reason) throw createError(reason, `scheduledAt ${request.scheduledAt} is out of range`);
}

async function estimateRequest(adapters, userId, request) {
  const origin = getPickupPoint(request);
  const destination = getDropPoint(request);
  const [roadRoute, pricingSnapshot] = await Promise.all([
    findRoute(adapters, { limitName: "createJob", userId, origin, destination }),
    getPricingRef(adapters.firestore, request.service).get()
  ]);
  const route = roadRoute
    ? { ...roadRoute, isApproximate: false }
    : getFallbackRoute(origin, destination);
  const pricing = pricingSnapshot.data() ?? INITIAL_PRICING[request.service];
  return { ...route, ...calculateEstimate(pricing, request.details, route.distanceKm) };
}

/** `knownJobIds` are the unfinished jobs as of `caller`, and `customer` is the locked profile. */
async function checkJobLimit(context, customer, { caller, knownJobIds }) {
  const hasNewJob = customer.lastJobId !== caller.lastJobId;
  const jobIds = hasNewJob ? await readUnfinishedJobIds(context, customer.id) : knownJobIds;
  if (jobIds.length >= MAX_UNFINISHED_JOBS) {
    throw createError("too_many_jobs", `caller has ${MAX_UNFINISHED_JOBS} unfinished jobs`);
  }
}

function insertJob(context, jobRef, customer, fields) {
  const { firestore, transaction, now } = context;
  const { scheduledAt } = fields;
  const searchStartsAt = scheduledAt ? addDuration(scheduledAt, -SCHEDULE_LEAD_MS) : now;
  const isScheduled = searchStartsAt > now;
  const status = isScheduled ? "scheduled" : "searching";
  const searchFields = isScheduled
    ? { searchStartedAt: null, nextDeadlineAt: searchStartsAt }
    : openOfferWindow(context, { id: jobRef.id, ...fields });
  transaction.create(jobRef, {
    ...INITIAL_JOB_FIELDS,
    ...fields,
    ...searchFields,
    customerId: customer.id,
    customer: { ...getPartyDetails(customer), phone: null },
    status,
    statusHistory: [{ status, at: now }],
    createdAt: now
  });
  // This write serializes a customer's requests with each other and with the account's deletion.
  transaction.update(getUserRef(firestore, customer.id), { lastJobId: jobRef.id });
}

async function bookJob(adapters, caller, jobRef, { expectedPrice, ...request }) {
  validateRequest(request, adapters.clock.getTimeMs());
  // Both run before the transaction, so that a slow route holds no lock.
  const [estimate, knownJobIds] = await Promise.all([
    estimateRequest(adapters, caller.id, request),
    readUnfinishedJobIds(adapters, caller.id)
  ]);
  if (estimate.estMid !== expectedPrice) {
    const message = `estMid ${estimate.estMid} differs from expectedPrice ${expectedPrice}`;
    throw createError("price_changed", message, { estimate });
  }

  const scheduledAt = request.scheduledAt && Timestamp.fromDate(new Date(request.scheduledAt));
  await runTransaction(adapters, async (context) => {
    const customer = await readProfile(context, caller.id);
    await checkJobLimit(context, customer, { caller, knownJobIds });
    insertJob(context, jobRef, customer, { ...request, ...estimate, scheduledAt });
  });
}

export async function createJob(adapters, caller, { jobId, ...input }) {
  const jobRef = getJobRef(adapters.firestore, jobId);
  try {
    await bookJob(adapters, caller, jobRef, input);
  } catch (error) {
    // A repeat fails on the existing job, or sooner if the prices, route or time have changed.
    if (!isRepeatedRequest(await jobRef.get(), caller.id)) throw error;
  }
  return { jobId };
}
