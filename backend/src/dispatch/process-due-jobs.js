import { Timestamp } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import pTimeout from "p-timeout";

import { forEachDocument, toRecord } from "../database.js";
import { MINUTE_MS, SECOND_MS } from "../domain/limits.js";
import { processJobDeadline } from "./job-deadlines.js";
import { createKeyedQueue } from "./keyed-queue.js";

const PAGE_SIZE = 10;
const DEFAULT_STALL_TIMEOUT_MS = SECOND_MS;

/** Returns the query for jobs with a deadline in (`afterMs`, `untilMs`], earliest first. */
function queryDeadlines(firestore, afterMs, untilMs) {
  return firestore
    .collection("jobs")
    .where("nextDeadlineAt", ">", Timestamp.fromMillis(afterMs))
    .where("nextDeadlineAt", "<=", Timestamp.fromMillis(untilMs))
    .orderBy("nextDeadlineAt");
}

/**
 * Calls `operation(processRange)`, then waits for every job that it started. A job that fails is
 * logged and keeps its deadline, so the next run tries it again. A transaction can wait a minute
 * for a lock, so a job holds up the later ones for `adapters.stallTimeoutMs` at most.
 */
async function runDeadlineProcessor(adapters, operation) {
  const { firestore, stallTimeoutMs = DEFAULT_STALL_TIMEOUT_MS } = adapters;
  const driverQueue = createKeyedQueue();
  const tasks = [];

  function startJob(snapshot) {
    const task = processJobDeadline(adapters, toRecord(snapshot), driverQueue).catch((error) =>
      logger.error(`processJobDeadline failed for job ${snapshot.id}`, error)
    );
    tasks.push(task);
    return pTimeout(task, { milliseconds: stallTimeoutMs, fallback: () => null });
  }

  const processRange = (afterMs, untilMs) =>
    forEachDocument(queryDeadlines(firestore, afterMs, untilMs), PAGE_SIZE, startJob);
  await operation(processRange).finally(() => Promise.all(tasks));
}

/** Processes every deadline that has passed. Takes the `firestore` and `clock` adapters. */
export function processDueJobs(adapters) {
  const nowMs = adapters.clock.getTimeMs();
  return runDeadlineProcessor(adapters, (processRange) => processRange(0, nowMs));
}

/**
 * Processes the deadlines that have passed, then each one of the next minute at its time, since
 * Cloud Scheduler fires once a minute at most. The ranges do not overlap, so a failing job is
 * tried once a run.
 */
export function processUpcomingDeadlines(adapters) {
  const { firestore, clock } = adapters;
  const endMs = clock.getTimeMs() + MINUTE_MS;
  return runDeadlineProcessor(adapters, async (processRange) => {
    let processedUntilMs = 0;
    while (processedUntilMs < endMs) {
      const untilMs = Math.min(clock.getTimeMs(), endMs);
      await processRange(processedUntilMs, untilMs);
      processedUntilMs = untilMs;

      const [nextJob] = (await queryDeadlines(firestore, untilMs, endMs).limit(1).get()).docs;
      if (!nextJob) return;
      await clock.sleep(Math.max(0, nextJob.get("nextDeadlineAt").toMillis() - clock.getTimeMs()));
    }
  });
}
