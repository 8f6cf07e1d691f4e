import { performance } from "node:perf_hooks";
import { setTimeout as sleep } from "node:timers/promises";

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 40;

/** Returns the result of `assertion` once it stops throwing. Fake timers do not affect it. */
export async function waitUntil(assertion) {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > deadlineMs) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
