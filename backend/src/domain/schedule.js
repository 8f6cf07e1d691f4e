import { MAX_SCHEDULE_AHEAD_MS } from "./limits.js";

/** Returns the reason code that refuses `scheduledAtMs`, or null if the time is valid. */
export function getScheduleError(scheduledAtMs, nowMs) {
  if (scheduledAtMs <= nowMs) return "schedule_in_past";
  if (scheduledAtMs > nowMs + MAX_SCHEDULE_AHEAD_MS) return "schedule_too_far";
  return null;
}
