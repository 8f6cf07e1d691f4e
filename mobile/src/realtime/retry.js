import { subscribeToResume } from "@/state/connection-store";

const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/**
 * Calls `onRetry` once: after an exponential backoff with jitter, or sooner on a reconnect or a
 * return to the foreground. Returns a function that cancels it.
 */
export function scheduleRetry(failureCount, onRetry) {
  const backoffMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  const timer = setTimeout(runRetry, backoffMs * (0.5 + Math.random() / 2));
  const unsubscribe = subscribeToResume(runRetry);

  function cancelRetry() {
    clearTimeout(timer);
    unsubscribe();
  }

  function runRetry() {
    cancelRetry();
    onRetry();
  }

  return cancelRetry;
}
