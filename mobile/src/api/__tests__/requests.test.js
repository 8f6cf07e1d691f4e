import { getErrorReason, withTimeout } from "@/api/requests";

test("a request that is pending for 20 s fails with the reason timeout", async () => {
  jest.useFakeTimers();
  const reason = withTimeout(new Promise(() => {})).catch(getErrorReason);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await reason).toBe("timeout");
});

test.each([
  [{ code: "functions/unavailable", details: { reason: "mail_failed" } }, "mail_failed"],
  [{ code: "functions/internal" }, "network"],
  [{ code: "permission-denied" }, "refused"],
  [{ message: "undefined is not a function" }, "unknown"]
])("the error %j has the reason %s", (error, expectedReason) => {
  expect(getErrorReason(error)).toBe(expectedReason);
});
