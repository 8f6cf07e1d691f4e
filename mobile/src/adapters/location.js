import { ACTIVE_PRESENCE_INTERVAL_MS } from "@shayyal/backend/domain/limits";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import pTimeout from "p-timeout";
import { Platform } from "react-native";

const TASK_NAME = "driver-location";
const FIX_TIMEOUT_MS = 12_000;
const UPDATE_TIMEOUT_MS = 30_000;
const WATCH_RESTART_DELAY_MS = 3000;
const LAST_KNOWN_OPTIONS = { maxAge: 30_000, requiredAccuracy: 50 };
// Android's accuracy dialog resumes the app when it closes, which would open it again.
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
// A distanceInterval of 0 keeps Android reporting while the truck is parked.
const UPDATE_OPTIONS = {
  ...FIX_OPTIONS,
  timeInterval: ACTIVE_PRESENCE_INTERVAL_MS,
  distanceInterval: 0
};

/** Without a course, iOS reports a heading of -1 and Android a heading of 0. */
function toPosition({ coords }) {
  const hasHeading = coords.speed > 0 && coords.heading >= 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    heading: hasHeading ? coords.heading : null
  };
}

async function toAccess(permission) {
  // After "Only this time", Android reports the status "denied" but can ask again.
  if (!permission.granted) return permission.canAskAgain ? "undetermined" : "denied";
  if (!(await Location.hasServicesEnabledAsync())) return "disabled";
  const isApproximate =
    permission.ios?.accuracy === "reduced" || permission.android?.accuracy === "coarse";
  return isApproximate ? "approximate" : "precise";
}

async function getPosition() {
  const lastKnown = await Location.getLastKnownPositionAsync(LAST_KNOWN_OPTIONS);
  if (lastKnown) return toPosition(lastKnown);
  const fix = Location.getCurrentPositionAsync(FIX_OPTIONS);
  return toPosition(await pTimeout(fix, { milliseconds: FIX_TIMEOUT_MS }));
}

function watchPosition(onPosition, onFixLost) {
  let subscriptionPromise;
  let restartTimer;
  let updateTimeoutId;
  let isStopped = false;

  function handleUpdate(update) {
    onPosition(toPosition(update));
    // Android reports a lost fix only by silence. On iOS, silence can also mean parked.
    clearTimeout(updateTimeoutId);
    if (Platform.OS === "android") updateTimeoutId = setTimeout(onFixLost, UPDATE_TIMEOUT_MS);
  }

  function subscribe() {
    subscriptionPromise = Location.watchPositionAsync(
      UPDATE_OPTIONS,
      handleUpdate,
      scheduleRestart
    ).catch(scheduleRestart);
  }

  function unsubscribe() {
    clearTimeout(restartTimer);
    clearTimeout(updateTimeoutId);
    subscriptionPromise.then((subscription) => subscription?.remove());
  }

  // iOS ends the stream at its first error.
  function scheduleRestart() {
    if (isStopped) return;
    unsubscribe();
    onFixLost();
    restartTimer = setTimeout(subscribe, WATCH_RESTART_DELAY_MS);
  }

  subscribe();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

/** Needs only the while-in-use permission. Android refuses it unless the app is in front. */
function startBackgroundUpdates({ title, body }) {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    ...UPDATE_OPTIONS,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: title, notificationBody: body }
  });
}

async function stopBackgroundUpdates() {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

/** Call from the entry point's top level: the system can run the task with no React tree. */
export function defineLocationTask(onPosition) {
  TaskManager.defineTask(TASK_NAME, async ({ data, error }) => {
    if (!error && data.locations.length > 0) await onPosition(toPosition(data.locations.at(-1)));
  });
}

export const location = {
  getAccess: async () => toAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => toAccess(await Location.requestForegroundPermissionsAsync()),
  getPosition,
  watchPosition,
  startBackgroundUpdates,
  stopBackgroundUpdates
};
