import { expect, test, vi } from "vitest";

import { createKeyedQueue } from "../keyed-queue.js";

test("a running task blocks only the tasks with its key", async () => {
  const queue = createKeyedQueue();
  const blockedTask = vi.fn();
  queue.run("first", () => new Promise(() => {}));
  queue.run("first", blockedTask);

  expect(await queue.run("second", () => "result")).toBe("result");
  expect(blockedTask).not.toHaveBeenCalled();
});

test("a task runs after the previous one has failed", async () => {
  const queue = createKeyedQueue();
  await expect(queue.run("key", () => Promise.reject(new Error("failed")))).rejects.toThrow(
    "failed"
  );

  expect(await queue.run("key", () => "result")).toBe("result");
});
