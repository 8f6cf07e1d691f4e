import { writeHeartbeat } from "@/api/presence";
import { useConnectionStore } from "@/state/connection-store";
import { setUnfinishedJobs } from "@/state/job-cache";
import { markFixLost, setPosition, useLocationStore } from "@/state/location-store";
import { startHeartbeat } from "@/sync/heartbeat";

// Only the timing is tested here. presence-sync.test.js checks the writes on the emulators.
jest.mock("@/api/presence", () => ({ writeHeartbeat: jest.fn() }));

const POSITION = { lat: 31.9, lng: 35.2, heading: 90 };

let writeTimesMs;
let stopHeartbeat;

const startJob = () => setUnfinishedJobs([{ id: "job-1", status: "en_route" }]);

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  writeTimesMs = [];
  writeHeartbeat.mockImplementation(async () => writeTimesMs.push(Date.now()));
  setUnfinishedJobs([]);
  useConnectionStore.setState({ isOffline: false });
  useLocationStore.setState({ access: "precise" });
  stopHeartbeat = startHeartbeat("driver-1");
  setPosition(POSITION);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stopHeartbeat());

test("an idle, parked driver writes every 30 s", async () => {
  await jest.advanceTimersByTimeAsync(65_000);

  expect(writeTimesMs).toEqual([0, 30_000, 60_000]);
});

test("a parked driver on a job writes every 5 s", async () => {
  startJob();

  await jest.advanceTimersByTimeAsync(16_000);

  expect(writeTimesMs).toEqual([0, 5000, 10_000, 15_000]);
});

test("a position each second is throttled to the newest one every 5 s", async () => {
  startJob();

  for (let heading = 1; heading <= 10; heading++) {
    setPosition({ ...POSITION, heading });
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(writeTimesMs).toEqual([0, 5000, 10_000]);
  expect(writeHeartbeat).toHaveBeenLastCalledWith("driver-1", { ...POSITION, heading: 10 });
});

test("with timers suspended, a position that is slightly early is written", () => {
  startJob();
  jest.setSystemTime(4800);

  setPosition(POSITION);

  expect(writeTimesMs).toEqual([0, 4800]);
});

test("a truck that stops keeps its last heading", async () => {
  setPosition({ lat: 32, lng: 35, heading: null });

  await jest.advanceTimersByTimeAsync(30_000);

  expect(writeHeartbeat).toHaveBeenLastCalledWith("driver-1", { lat: 32, lng: 35, heading: 90 });
});

test("no write starts while one is in flight", async () => {
  writeHeartbeat.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 99_500))
  );

  await jest.advanceTimersByTimeAsync(130_000);

  expect(writeTimesMs).toEqual([0, 130_000]);
});

test("a failed write does not stop the next", async () => {
  writeHeartbeat.mockRejectedValueOnce(new Error("unavailable"));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(writeTimesMs).toEqual([0, 60_000]);
});

test("setting the device clock back does not pause the writes", async () => {
  jest.setSystemTime(-3_600_000);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(writeTimesMs).toHaveLength(2);
});

test.each([
  ["the network is lost", () => useConnectionStore.setState({ isOffline: true })],
  ["the fix is lost", markFixLost],
  ["location becomes approximate", () => useLocationStore.setState({ access: "approximate" })],
  ["it is stopped", () => stopHeartbeat()]
])("nothing is written after %s", async (_event, interrupt) => {
  interrupt();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(writeTimesMs).toEqual([0]);
});
