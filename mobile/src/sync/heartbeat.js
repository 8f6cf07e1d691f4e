import {
  ACTIVE_PRESENCE_INTERVAL_MS,
  IDLE_PRESENCE_INTERVAL_MS,
  SECOND_MS
} from "@shayyal/backend/domain/limits";

import { writeHeartbeat } from "@/api/presence";
import { useConnectionStore } from "@/state/connection-store";
import { selectActiveJob, useJobCache } from "@/state/job-cache";
import { selectLocationProblem, useLocationStore } from "@/state/location-store";
import { combineCleanups, logFailure } from "@/sync/lifecycle";

// Android's position updates can come slightly early, and skipping one would double the interval.
const EARLY_TOLERANCE_MS = 500;

/** Writes the driver's position every 5 s on a job and every 30 s when idle, moving or not. */
export function startHeartbeat(driverId) {
  let lastWriteTimeMs = -Infinity;
  let isWriting = false;

  async function writeIfDue() {
    const location = useLocationStore.getState();
    const intervalMs = selectActiveJob(useJobCache.getState())
      ? ACTIVE_PRESENCE_INTERVAL_MS
      : IDLE_PRESENCE_INTERVAL_MS;
    // The absolute value keeps the heartbeat going when the device clock is set back.
    const isDue = Math.abs(Date.now() - lastWriteTimeMs) >= intervalMs - EARLY_TOLERANCE_MS;
    const hasCurrentPosition = location.position && !selectLocationProblem(location);
    // Queued writes would replay later, and present old positions as new.
    const canWrite = !isWriting && !useConnectionStore.getState().isOffline;
    if (!isDue || !hasCurrentPosition || !canWrite) return;

    lastWriteTimeMs = Date.now();
    isWriting = true;
    await writeHeartbeat(driverId, location.position).catch(logFailure("heartbeat"));
    isWriting = false;
  }

  // In the background iOS keeps timers but reports no position while parked; Android does the reverse.
  const timer = setInterval(writeIfDue, SECOND_MS);
  return combineCleanups(useLocationStore.subscribe(writeIfDue), () => clearInterval(timer));
}
