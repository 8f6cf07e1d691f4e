import { waitForPendingWrites } from "firebase/firestore";
import pTimeout from "p-timeout";

import { getDatabase } from "@/api/documents";
import { useDriverStore } from "@/state/driver-store";
import { refreshLocationAccess, setPosition } from "@/state/location-store";
import { startSync } from "@/sync/start-sync";

const WRITE_TIMEOUT_MS = 4000;

/** Handles a position from the background task, which may be the first code to run. */
export async function handleBackgroundPosition(adapters, position) {
  await startSync(adapters);
  if (!useDriverStore.getState().isOnline) {
    await adapters.location.stopBackgroundUpdates();
    return;
  }
  await refreshLocationAccess();
  setPosition(position);
  // Android runs timers, which Firestore needs, only while this task is pending.
  await new Promise((resolve) => setTimeout(resolve, 0));
  await pTimeout(waitForPendingWrites(getDatabase()), {
    milliseconds: WRITE_TIMEOUT_MS,
    message: false
  });
}
