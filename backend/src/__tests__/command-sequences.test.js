import fc from "fast-check";
import { expect, test } from "vitest";

import { getNextStatus, isFinishedStatus } from "../domain/job-status.js";
import { expectConsistentState } from "./helpers/invariants.js";
import { acceptOffer, createJob, createOffer, processDueJobsAfter } from "./helpers/jobs.js";
import { getOutcome, runWithBackend } from "./helpers/test-backend.js";
import { createAgent, createDriver, updatePresence } from "./helpers/users.js";

const DRIVER_COUNT = 3;

/** Sends an offer only where the security rules would let the driver's app do so. */
async function sendOffer({ backend, state, job, driverId, price }) {
  const isOpen = state.openRequests.some(({ id }) => id === job.id);
  const isIdle = state.users.some(({ id, activeJobId }) => id === driverId && !activeJobId);
  const hasOffer = state.offers.some(({ id, jobId }) => id === driverId && jobId === job.id);
  if (isOpen && isIdle && !hasOffer) {
    await createOffer(backend, { jobId: job.id }, { driverId, price });
  }
}

const COMMANDS = {
  createJob: ({ backend, job, newJobId }) =>
    createJob(backend, { jobId: newJobId, customerId: job?.customerId }),
  scheduleJob({ backend, newJobId }) {
    const scheduledAt = new Date(backend.clock.getTimeMs() + 31 * 60_000).toISOString();
    return createJob(backend, { jobId: newJobId, scheduledAt });
  },
  sendOffer,
  async sendAndAcceptOffer(context) {
    const { backend, job, driverId, price } = context;
    await sendOffer(context);
    await acceptOffer(backend, job, { jobId: job.id, driverId, price });
  },
  advanceStatus({ backend, job, driverId, status }) {
    const input = { jobId: job.id, status: getNextStatus(job.status) ?? status };
    return backend.call("updateJobStatus", job.driverId ?? driverId, input);
  },
  setAnyStatus: ({ backend, job, driverId, status }) =>
    backend.call("updateJobStatus", job.driverId ?? driverId, { jobId: job.id, status }),
  cancelJob({ backend, job, driverId, agentId, role }) {
    const callerId = { customer: job.customerId, driver: driverId, agent: agentId }[role];
    return backend.call("cancelJob", callerId, { jobId: job.id, cancelNote: "changed_plans" });
  },
  reassignJob: ({ backend, job, driverId, agentId }) =>
    backend.call("reassignJob", agentId, { jobId: job.id, driverId }),
  async advanceClock({ backend, driverIds, seconds }) {
    backend.clock.advanceSeconds(seconds);
    await Promise.all(driverIds.map((driverId) => updatePresence(backend, driverId)));
    await processDueJobsAfter(backend, 0);
  }
};

const commandArbitrary = fc.record({
  // Weighted, because a job needs four status steps to complete.
  name: fc.constantFrom(...Object.keys(COMMANDS), ...Array(4).fill("advanceStatus")),
  jobIndex: fc.constantFrom(0, 0, 1, 2),
  driverIndex: fc.nat(DRIVER_COUNT - 1),
  price: fc.constantFrom(80, 240),
  status: fc.constantFrom("en_route", "arrived", "in_progress", "completed"),
  role: fc.constantFrom("customer", "driver", "agent"),
  seconds: fc.constantFrom(60, 90, 600)
});

/** Job ids rise with the step, so that the emulator lists the jobs in a reproducible order. */
const getJobId = (stepIndex) => `00000000-0000-4000-8000-${String(stepIndex).padStart(12, "0")}`;

/** Runs `commands`, checks the invariants after each one, and returns the final jobs. */
async function runCommands(backend, commands) {
  const agentId = await createAgent(backend);
  const driverIds = await Promise.all(
    Array.from({ length: DRIVER_COUNT }, (_, index) => createDriver(backend, { distanceKm: index }))
  );
  let state = { jobs: [] };
  for (const [stepIndex, command] of commands.entries()) {
    const unfinishedJobs = state.jobs.filter(({ status }) => !isFinishedStatus(status));
    const job = unfinishedJobs[command.jobIndex] ?? state.jobs.at(-1);
    const runCommand = job ? COMMANDS[command.name] : COMMANDS.createJob;
    const ids = {
      agentId,
      driverIds,
      driverId: driverIds[command.driverIndex],
      newJobId: getJobId(stepIndex)
    };
    const pricedJobs = state.jobs.filter(({ agreedPrice }) => agreedPrice !== null);

    await getOutcome(runCommand({ ...command, ...ids, backend, state, job }));

    state = await expectConsistentState(backend);
    for (const { id, agreedPrice } of pricedJobs) {
      expect(state.jobs).toContainEqual(expect.objectContaining({ id, agreedPrice }));
    }
  }
  return state.jobs;
}

test("random command sequences keep the job invariants", async () => {
  const reachedStatuses = new Set();
  const property = fc.asyncProperty(
    fc.array(commandArbitrary, { minLength: 20, maxLength: 30 }),
    (commands) =>
      runWithBackend(async (backend) => {
        const jobs = await runCommands(backend, commands);
        jobs
          .flatMap((job) => job.statusHistory)
          .forEach(({ status }) => reachedStatuses.add(status));
      })
  );

  await fc.assert(property, { seed: 1, numRuns: 8, unbiased: true, endOnFailure: true });

  expect(reachedStatuses.size, "the sequences must reach all nine statuses").toBe(9);
});
