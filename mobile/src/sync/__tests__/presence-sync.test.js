import { createProcess, killProcess, signIn } from "../../../jest/app-process";
import {
  createDriver,
  expectDocument,
  PICKUP,
  readDocument,
  updateDocument
} from "../../../jest/backend";
import { waitUntil } from "../../../jest/wait-until";

// Firebase needs real timeouts. The heartbeat runs on `setInterval` and `Date`.
const REAL_APIS = [
  "setTimeout",
  "clearTimeout",
  "setImmediate",
  "clearImmediate",
  "nextTick",
  "queueMicrotask",
  "hrtime"
];

let driver;
let presencePath;
let location;
let writeHeartbeat;

async function startDriverApp(storage) {
  const adapters = await createProcess({ storage });
  location = adapters.location;
  jest.spyOn(location, "startBackgroundUpdates");
  jest.spyOn(location, "stopBackgroundUpdates");
  writeHeartbeat = jest.spyOn(require("@/api/presence"), "writeHeartbeat");
  await require("@/sync/start-sync").startSync(adapters);
}

async function countWritesDuring(durationMs) {
  await Promise.allSettled(writeHeartbeat.mock.results.map(({ value }) => value));
  writeHeartbeat.mockClear();
  await jest.advanceTimersByTimeAsync(durationMs);
  return writeHeartbeat.mock.calls.length;
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: REAL_APIS });
  driver = await createDriver();
  presencePath = `presence/${driver.id}`;
  await startDriverApp();
  await signIn(driver);
  await expectDocument(presencePath, PICKUP);
});

test("an online driver's position is written again after 30 s", async () => {
  await updateDocument(presencePath, { lat: 0 });

  expect(await countWritesDuring(30_000)).toBe(1);
  await expectDocument(presencePath, PICKUP);
});

test("being online starts background updates with their notification", () => {
  expect(location.startBackgroundUpdates).toHaveBeenCalledWith({
    title: "You're online with Shayyal",
    body: "Sharing your location for requests and jobs"
  });
});

test.each([
  ["going offline", () => require("@/api/presence").setDriverOffline(driver.id)],
  ["signing out", () => require("@/sync/sign-out").signOutUser()]
])("%s ends all tracking", async (_action, endShift) => {
  await endShift();

  await waitUntil(() => expect(location.stopBackgroundUpdates).toHaveBeenCalled());
  expect(await countWritesDuring(60_000)).toBe(0);
  expect(await readDocument(presencePath)).toMatchObject({ online: false });
});

test("tracking resumes after a restart", async () => {
  const storage = await killProcess();
  await updateDocument(presencePath, { lat: 0 });

  await startDriverApp(storage);

  await expectDocument(presencePath, PICKUP);
  expect(location.startBackgroundUpdates).toHaveBeenCalled();
});

test("location that is switched off without leaving the app stops the writes", async () => {
  jest.spyOn(location, "getAccess").mockResolvedValue("disabled");

  expect(await countWritesDuring(60_000)).toBe(0);
});

test("a driver whose attempt to go online timed out is offline after the reconnect", async () => {
  const { firebase, network } = require("@/adapters/registry").getAdapters();
  const timeoutError = new (require("p-timeout").TimeoutError)();
  jest.spyOn(require("@/api/requests"), "withTimeout").mockRejectedValueOnce(timeoutError);
  await network.setOffline(true);
  const attempt = require("@/api/presence").setDriverOnline(driver.id, { ...PICKUP, heading: 0 });
  await expect(attempt).rejects.toBe(timeoutError);

  await network.setOffline(false);
  await require("firebase/firestore").waitForPendingWrites(firebase.firestore);

  expect(await readDocument(presencePath)).toMatchObject({ online: false });
});
