import { callFunction } from "@/api/requests";
import { subscribeToResume } from "@/state/connection-store";
import { setClockOffset } from "@/state/server-clock";
import { logFailure } from "@/sync/lifecycle";

async function measureClockOffset() {
  const requestTimeMs = Date.now();
  const { timeMs: serverTimeMs } = await callFunction("getServerTime");
  // The server read its clock between request and response. The smallest offset that fits
  // leaves a correct device clock alone, however slow the call was.
  const deviceTimeMs = Math.min(Math.max(serverTimeMs, requestTimeMs), Date.now());
  setClockOffset(serverTimeMs - deviceTimeMs);
}

export function syncClock() {
  const refreshOffset = () => measureClockOffset().catch(logFailure("getServerTime"));
  refreshOffset();
  return subscribeToResume(refreshOffset);
}
