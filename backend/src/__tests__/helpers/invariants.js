import { expect } from "vitest";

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

const isActive = (job) => ["assigned", "en_route", "arrived", "in_progress"].includes(job.status);

function expectValidJob(job) {
  const statuses = ["none", ...job.statusHistory.map(({ status }) => status)];
  statuses.slice(1).forEach((status, index) => {
    expect(NEXT_STATUSES[statuses[index]]).toContain(status);
  });
  expect(job.status).toBe(statuses.at(-1));
  expect(job.agreedPrice === null).toBe(job.driverId === null);
  expect(job.customer.phone !== null).toBe(isActive(job));
  if (["scheduled", "searching"].includes(job.status)) expect(job.nextDeadlineAt).not.toBeNull();
}

function expectValidDriver(presence, { users, jobs }) {
  const { activeJobId } = users.find((user) => user.id === presence.id);
  const activeJobs = jobs.filter((job) => isActive(job) && job.driverId === presence.id);
  expect(activeJobs.map((job) => job.id)).toEqual(activeJobId ? [activeJobId] : []);
  expect(presence.activeCustomerId ?? null).toBe(activeJobs[0]?.customerId ?? null);
}

/** Asserts what must hold after any sequence of calls, and returns the documents by collection. */
export async function expectConsistentState({ firestore }) {
  const entries = await Promise.all(
    ["jobs", "users", "presence", "offers", "openRequests"].map(async (name) => [
      name,
      (await firestore.collectionGroup(name).get()).docs.map(toRecord)
    ])
  );
  const state = Object.fromEntries(entries);

  state.jobs.forEach(expectValidJob);
  state.presence.forEach((presence) => expectValidDriver(presence, state));
  for (const request of state.openRequests) {
    expect(state.jobs.find((job) => job.id === request.id).status).toBe("searching");
  }
  for (const offer of state.offers.filter(({ status }) => status === "pending")) {
    expect(state.openRequests.map(({ id }) => id)).toContain(offer.jobId);
    expect(state.users.find((user) => user.id === offer.driverId).activeJobId).toBeNull();
  }
  return state;
}
