import { useDriverStore } from "@/state/driver-store";
import { refreshLocationAccess, setPosition } from "@/state/location-store";
import { startSync } from "@/sync/start-sync";

/** Handles a position from the background task, which may be the first code to run. */
export async function handleBackgroundPosition(adapters, position) {
  await startSync(adapters);
  if (!useDriverStore.getState().isOnline) {
    await adapters.location.stopBackgroundUpdates();
    return;
  }
  await refreshLocationAccess();
  setPosition(position);
}
