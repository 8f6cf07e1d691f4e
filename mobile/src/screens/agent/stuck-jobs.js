import { MAX_PRESENCE_AGE_MS, MINUTE_MS, OFFER_WINDOW_MS } from "@shayyal/backend/domain/limits";
import { isActiveStatus } from "@shayyal/backend/domain/job-status";

const DEPARTURE_TIMEOUT_MS = 5 * MINUTE_MS;

/** Returns why `job` needs an agent, or null. `positionTimeMs` is undefined until it has loaded. */
export function getStuckReason(job, positionTimeMs, nowMs) {
  if (job.status === "searching")
    return nowMs - job.searchStartedAt > OFFER_WINDOW_MS ? "no_driver" : null;
  if (!isActiveStatus(job.status)) return null;
  if (nowMs - (positionTimeMs ?? nowMs) > MAX_PRESENCE_AGE_MS) return "stale_position";
  if (job.status === "assigned" && nowMs - job.assignedAt > DEPARTURE_TIMEOUT_MS)
    return "not_departed";
  return null;
}
