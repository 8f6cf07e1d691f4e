import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import { defineLocationTask, location } from "@/adapters/location";

jest.mock("expo-location");
jest.mock("expo-task-manager");
jest.useFakeTimers();

const createFix = (coords) => ({
  coords: { latitude: 31.9, longitude: 35.2, speed: 12, heading: 90, ...coords }
});
const POSITION = { lat: 31.9, lng: 35.2, heading: 90 };

beforeEach(() => jest.resetAllMocks());

describe("access", () => {
  test.each([
    ["undetermined", { status: "undetermined", canAskAgain: true }],
    ["undetermined", { status: "denied", canAskAgain: true }],
    ["denied", { status: "denied", canAskAgain: false }],
    ["approximate", { granted: true, ios: { accuracy: "reduced" } }],
    ["approximate", { granted: true, android: { accuracy: "coarse" } }],
    ["precise", { granted: true, ios: { accuracy: "full" } }],
    ["precise", { granted: true, android: { accuracy: "fine" } }]
  ])("is %s for the permission %j", async (expectedAccess, permission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    Location.hasServicesEnabledAsync.mockResolvedValue(true);

    expect(await location.getAccess()).toBe(expectedAccess);
  });

  test("is disabled when it is granted with the phone's location switched off", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await location.requestAccess()).toBe("disabled");
  });
});

describe("getPosition", () => {
  test("returns a recent known position without waiting for a fix", async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(createFix());

    expect(await location.getPosition()).toEqual(POSITION);
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test("requests a fix without Android's accuracy dialog", async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(createFix());

    expect(await location.getPosition()).toEqual(POSITION);
    expect(Location.getCurrentPositionAsync.mock.calls).toMatchObject([
      [{ mayShowUserSettingsDialog: false }]
    ]);
  });

  test("rejects when the fix hangs for 12 s", async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const onError = jest.fn();

    location.getPosition().catch(onError);
    await jest.advanceTimersByTimeAsync(12_000);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ name: "TimeoutError" }));
  });

  test.each([
    ["iOS", { speed: -1, heading: -1 }],
    ["Android", { speed: 0, heading: 0 }]
  ])("has no heading for a parked truck on %s", async (_platform, coords) => {
    Location.getLastKnownPositionAsync.mockResolvedValue(createFix(coords));

    expect((await location.getPosition()).heading).toBeNull();
  });
});

describe("watchPosition", () => {
  const onPosition = jest.fn();
  const onFixLost = jest.fn();
  const remove = jest.fn();

  function startWatching() {
    Location.watchPositionAsync.mockResolvedValue({ remove });
    const stopWatching = location.watchPosition(onPosition, onFixLost);
    const [options, emitFix, emitError] = Location.watchPositionAsync.mock.lastCall;
    return { stopWatching, options, emitFix, emitError };
  }

  afterEach(() => jest.clearAllTimers());

  test("asks for a position every 5 s, parked or moving, with no dialog", () => {
    expect(startWatching().options).toMatchObject({
      timeInterval: 5000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false
    });
  });

  test("reports each fix", () => {
    startWatching().emitFix(createFix());

    expect(onPosition.mock.calls).toEqual([[POSITION]]);
  });

  test("reports a lost fix", () => {
    startWatching().emitError("kCLErrorDomain");

    expect(onFixLost).toHaveBeenCalledTimes(1);
  });

  test("replaces its subscription after a lost fix", async () => {
    startWatching().emitError("kCLErrorDomain");

    await jest.advanceTimersByTimeAsync(3000);

    expect(remove).toHaveBeenCalledTimes(1);
    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  test("subscribes again when subscribing fails", async () => {
    Location.watchPositionAsync.mockRejectedValueOnce(new Error("location is off"));
    startWatching();

    await jest.advanceTimersByTimeAsync(3000);

    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  test("does not restart once stopped", async () => {
    const { emitError, stopWatching } = startWatching();
    emitError("kCLErrorDomain");

    stopWatching();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
  });

  test("removes a subscription that was still starting when stopped", async () => {
    startWatching().stopWatching();

    await jest.advanceTimersByTimeAsync(0);

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe("background updates", () => {
  async function runTask(event) {
    const onPosition = jest.fn();
    defineLocationTask(onPosition);
    await TaskManager.defineTask.mock.lastCall[1](event);
    return onPosition.mock.calls.flat();
  }

  test("start the defined task in a foreground service that does not pause when parked", async () => {
    defineLocationTask(jest.fn());

    await location.startBackgroundUpdates({ title: "Online", body: "Sharing" });

    expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
      TaskManager.defineTask.mock.lastCall[0],
      {
        timeInterval: 5000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: "Online", notificationBody: "Sharing" }
      }
    ]);
  });

  test("are not stopped unless they were started, which would throw", async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

    await location.stopBackgroundUpdates();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test("deliver only the newest position of a batch", async () => {
    const locations = [createFix({ latitude: 31.8 }), createFix()];

    expect(await runTask({ data: { locations } })).toEqual([POSITION]);
  });

  test.each([{ data: null, error: { message: "denied" } }, { data: { locations: [] } }])(
    "deliver nothing for the event %j",
    async (event) => {
      expect(await runTask(event)).toEqual([]);
    }
  );
});
