import { scheduleRetry } from "@/realtime/retry";
import { useConnectionStore } from "@/state/connection-store";

jest.useFakeTimers();

const resumeConnection = () =>
  useConnectionStore.setState(({ resumeCount }) => ({ resumeCount: resumeCount + 1 }));

function measureDelayMs(failureCount, randomValue) {
  jest.spyOn(Math, "random").mockReturnValueOnce(randomValue);
  const startMs = Date.now();
  let delayMs;
  scheduleRetry(failureCount, () => (delayMs = Date.now() - startMs));
  jest.runAllTimers();
  return delayMs;
}

test.each([
  [1, 500, 1000],
  [2, 1000, 2000],
  [5, 8000, 16_000],
  [6, 15_000, 30_000],
  [2000, 15_000, 30_000]
])("failure %i is retried after %i to %i ms", (failureCount, minDelayMs, maxDelayMs) => {
  expect(measureDelayMs(failureCount, 0)).toBe(minDelayMs);
  expect(measureDelayMs(failureCount, 1)).toBe(maxDelayMs);
});

test("a reconnect runs the retry at once, and only once", () => {
  const onRetry = jest.fn();
  scheduleRetry(6, onRetry);

  resumeConnection();
  expect(onRetry).toHaveBeenCalledTimes(1);

  resumeConnection();
  jest.runAllTimers();
  expect(onRetry).toHaveBeenCalledTimes(1);
});

test("a cancelled retry never runs", () => {
  const onRetry = jest.fn();
  const cancelRetry = scheduleRetry(1, onRetry);

  cancelRetry();
  resumeConnection();
  jest.runAllTimers();

  expect(onRetry).not.toHaveBeenCalled();
});
