import { getAdapters } from "@/adapters/registry";
import { getPresenceRef } from "@/api/presence";
import { i18n } from "@/i18n";
import { listenToDocument } from "@/realtime/listeners";
import { subscribeToResume } from "@/state/connection-store";
import { setCurrentJobId, useDriverStore } from "@/state/driver-store";
import { selectActiveJob, useJobCache } from "@/state/job-cache";
import {
  markFixLost,
  refreshLocationAccess,
  setPosition,
  useLocationStore
} from "@/state/location-store";
import { startHeartbeat } from "@/sync/heartbeat";
import { combineCleanups, logFailure, runForValue } from "@/sync/lifecycle";

const ACCESS_CHECK_INTERVAL_MS = 3000;

function trackPosition() {
  const { location } = getAdapters();

  // Fails in Expo Go, and on Android in the background. Foreground tracking still works.
  function startBackgroundUpdates() {
    location
      .startBackgroundUpdates({
        title: i18n.t("driver.trackingTitle"),
        body: i18n.t("driver.trackingBody")
      })
      .catch(logFailure("starting background location"));
  }

  startBackgroundUpdates();
  return combineCleanups(
    location.watchPosition(setPosition, markFixLost),
    subscribeToResume(startBackgroundUpdates),
    () => location.stopBackgroundUpdates().catch(logFailure("stopping background location"))
  );
}

function startPresenceTracking(driverId) {
  // Polled, because Android's quick settings turn location off without leaving the app.
  const accessTimer = setInterval(refreshLocationAccess, ACCESS_CHECK_INTERVAL_MS);
  refreshLocationAccess();
  return combineCleanups(
    () => clearInterval(accessTimer),
    subscribeToResume(refreshLocationAccess),
    runForValue(useLocationStore, (state) => state.access === "precise", trackPosition),
    startHeartbeat(driverId)
  );
}

export function syncPresence(driver) {
  const handlePresence = (presence) =>
    useDriverStore.setState({ isOnline: presence?.online ?? false });
  return combineCleanups(
    listenToDocument(getPresenceRef(driver.id), handlePresence),
    runForValue(useJobCache, (state) => selectActiveJob(state)?.id, setCurrentJobId),
    runForValue(
      useDriverStore,
      (state) => state.isOnline,
      () => startPresenceTracking(driver.id)
    )
  );
}
