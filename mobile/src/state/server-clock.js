import { SECOND_MS } from "@shayyal/backend/domain/limits";
import { useSyncExternalStore } from "react";

let offsetMs = 0;

/** Records how far the server's clock is ahead of the device's. */
export function setClockOffset(measuredOffsetMs) {
  offsetMs = measuredOffsetMs;
}

export const getServerTimeMs = () => Date.now() + offsetMs;

function subscribeToTicks(onTick) {
  const timer = setInterval(onTick, SECOND_MS / 2);
  return () => clearInterval(timer);
}

/** Returns `selectValue(serverTimeMs)`, a primitive, and re-renders only when it changes. */
export function useClockValue(selectValue) {
  return useSyncExternalStore(subscribeToTicks, () => selectValue(getServerTimeMs()));
}

export function useRemainingSeconds(deadlineMs) {
  return useClockValue((nowMs) => Math.max(0, Math.ceil((deadlineMs - nowMs) / SECOND_MS)));
}
