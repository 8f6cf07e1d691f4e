import { Timestamp } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import { forEachDocument, toRecord } from "../database.js";
import { MINUTE_MS } from "../domain/limits.js";
import { processJobDeadline } from "./job-deadlines.js";
import { createKeyedQueue } from "./keyed-queue.js";

const MAX_CONCURRENT_JOBS = 10;

/** Returns the query for jobs with a deadline in (`afterMs`, `untilMs`], earliest first. */
function queryDeadlines(firestore, afterMs, untilMs) {
  return firestore
    .collection("jobs")
    .where("nextDeadlineAt", ">", Timestamp.fromMillis(afterMs))
    .where("nextDeadlineAt", "<=", Timestamp.fromMillis(untilMs))
    .orderBy("nextDeadlineAt");
}

/** A job that fails is logged and keeps its deadline, so the next run tries it again. */
function processDeadlineRange(adapters, afterMs, untilMs) {
  const query = queryDeadlines(adapters.firestore, afterMs, untilMs);
  const driverQueue = createKeyedQueue();
  return forEachDocument(query, MAX_CONCURRENT_JOBS, (snapshot) =>
    processJobDeadline(adapters, toRecord(snapshot), driverQueue).catch((error) =>
      logger.error(`processJobDeadline failed for job ${snapshot.id}`, error)
    )
  );
}

/** Processes every deadline that has passed. Takes the `firestore` and `clock` adapters. */
export function processDueJobs(adapters) {
  return processDeadlineRange(adapters, 0, adapters.clock.getTimeMs());
}

/**
 * Processes the deadlines that have passed, then each one of the next minute at its time, since
 * Cloud Scheduler fires once a minute at most. The ranges do not overlap, so a failing job is
 * tried once a run.
 */
export async function processUpcomingDeadlines(adapters) {
  const { firestore, clock } = adapters;
  const endMs = clock.getTimeMs() + MINUTE_MS;
  let processedUntilMs = 0;
  while (processedUntilMs < endMs) {
    const untilMs = Math.min(clock.getTimeMs(), endMs);
    await processDeadlineRange(adapters, processedUntilMs, untilMs);
    processedUntilMs = untilMs;

    const [nextJob] = (await queryDeadlines(firestore, untilMs, endMs).limit(1).get()).docs;
    if (!nextJob) return;
    await clock.sleep(Math.max(0, nextJob.get("nextDeadlineAt").toMillis() - clock.getTimeMs()));
  }
}
