import assert from "node:assert/strict";

import { toRecord } from "../../database.js";

// Written out from the specification, so that the check does not depend on the domain module.
// A step back to assigned is an agent's reassignment.
const NEXT_STATUSES = {
  none: ["scheduled", "searching"],
  scheduled: ["searching", "cancelled", "expired"],
  searching: ["assigned", "cancelled", "expired"],
  assigned: ["en_route", "assigned", "cancelled"],
  en_route: ["arrived", "assigned", "cancelled"],
  arrived: ["in_progress", "assigned", "cancelled"],
  in_progress: ["completed", "cancelled"],
  completed: [],
  cancelled: [],
  expired: []
};

export const ACTIVE_STATUSES = ["assigned", "en_route", "arrived", "in_progress"];

const isActive = (job) => ACTIVE_STATUSES.includes(job.status);

/** Returns a violation for each false value of `resultsByInvariant`. */
export function listViolations(subject, resultsByInvariant) {
  return Object.entries(resultsByInvariant)
    .filter(([, isSatisfied]) => !isSatisfied)
    .map(([invariant]) => `${subject}: expected ${invariant}`);
}

function checkJob(job, { openRequests }) {
  const statuses = ["none", ...job.statusHistory.map(({ status }) => status)];
  const isValidStep = (status, index) => NEXT_STATUSES[statuses[index]].includes(status);
  const isWaiting = ["scheduled", "searching"].includes(job.status);
  const isPublished = openRequests.some((request) => request.id === job.id);
  return listViolations(`job ${job.id}`, {
    "valid status transitions": statuses.slice(1).every(isValidStep),
    "the last status of its history": job.status === statuses.at(-1),
    "a price exactly if it has a driver": (job.agreedPrice === null) === (job.driverId === null),
    "a phone number exactly while active": (job.customer.phone !== null) === isActive(job),
    "a deadline while it waits": !isWaiting || job.nextDeadlineAt !== null,
    "an open request only while searching": !isPublished || job.status === "searching"
  });
}

function checkDriver(presence, { users, jobs }) {
  const { activeJobId } = users.find((user) => user.id === presence.id);
  const { activeCustomerId = null } = presence;
  const activeJobs = jobs.filter((job) => isActive(job) && job.driverId === presence.id);
  const { id: jobId = null, customerId = null } = activeJobs[0] ?? {};
  return listViolations(`driver ${presence.id}`, {
    "at most one active job": activeJobs.length <= 1,
    "the activeJobId of the active job": activeJobId === jobId,
    "the activeCustomerId of the active job": activeCustomerId === customerId
  });
}

function checkPendingOffer({ jobId, driverId }, { users, openRequests }) {
  return listViolations(`pending offer of ${driverId} on job ${jobId}`, {
    "an open request": openRequests.some((request) => request.id === jobId),
    "an idle driver": users.find((user) => user.id === driverId).activeJobId === null
  });
}

/** Returns the documents that `findViolations` checks, by collection. */
export async function readState(firestore) {
  const entries = await Promise.all(
    ["jobs", "users", "presence", "offers", "openRequests"].map(async (name) => [
      name,
      (await firestore.collectionGroup(name).get()).docs.map(toRecord)
    ])
  );
  return Object.fromEntries(entries);
}

/** Returns a message for each breach of what must hold after any sequence of calls. */
export function findViolations(state) {
  const pendingOffers = state.offers.filter(({ status }) => status === "pending");
  return [
    ...state.jobs.flatMap((job) => checkJob(job, state)),
    ...state.presence.flatMap((presence) => checkDriver(presence, state)),
    ...pendingOffers.flatMap((offer) => checkPendingOffer(offer, state))
  ];
}

/** Asserts that there is no violation, and returns the documents by collection. */
export async function expectConsistentState({ firestore }) {
  const state = await readState(firestore);
  assert.deepEqual(findViolations(state), []);
  return state;
}
