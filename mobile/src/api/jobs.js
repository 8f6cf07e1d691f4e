import { FINISHED_STATUSES } from "@shayyal/backend/domain/job-status";
import {
  count,
  getAggregateFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  sum,
  where
} from "firebase/firestore";

import { getCollectionRef, readSnapshots, toRecord } from "@/api/documents";
import { callFunction, withTimeout } from "@/api/requests";

const HISTORY_PAGE_SIZE = 20;
/** The prefix of the keys of all queries over finished jobs. */
export const HISTORY_QUERY_KEY = "jobHistory";

/** Returns the query for the jobs of a customer or driver that have one of `statuses`. */
export function createOwnJobsQuery(user, statuses) {
  const ownerField = user.role === "driver" ? "driverId" : "customerId";
  return query(
    getCollectionRef("jobs"),
    where(ownerField, "==", user.id),
    where("status", "in", statuses)
  );
}

export function createJob(
  { jobId, service, pickup, drop, details, note, scheduledAt },
  expectedPrice
) {
  return callFunction("createJob", {
    jobId,
    service,
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    pickupAddress: pickup.address,
    dropLat: drop.lat,
    dropLng: drop.lng,
    dropAddress: drop.address,
    details,
    note,
    scheduledAt: scheduledAt === null ? null : new Date(scheduledAt).toISOString(),
    expectedPrice
  });
}

/** Returns one page of finished jobs, newest first, and the cursor of the next page or null. */
export async function fetchHistoryPage(user, cursor) {
  const firstPageQuery = query(
    createOwnJobsQuery(user, FINISHED_STATUSES),
    orderBy("createdAt", "desc"),
    limit(HISTORY_PAGE_SIZE)
  );
  const snapshots = await readSnapshots(
    cursor ? query(firstPageQuery, startAfter(cursor)) : firstPageQuery
  );
  return {
    jobs: snapshots.map(toRecord),
    nextCursor: snapshots.length === HISTORY_PAGE_SIZE ? snapshots.at(-1) : null
  };
}

/** Returns `{amount, jobCount}` for the jobs completed in [`start`, `end`), summed by the server. */
export async function fetchEarnings(driverId, { start, end }) {
  const completedJobs = query(
    getCollectionRef("jobs"),
    where("driverId", "==", driverId),
    where("status", "==", "completed"),
    where("completedAt", ">=", start),
    where("completedAt", "<", end)
  );
  const totals = getAggregateFromServer(completedJobs, {
    amount: sum("agreedPrice"),
    jobCount: count()
  });
  return (await withTimeout(totals)).data();
}
