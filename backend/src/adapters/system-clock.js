import { setTimeout } from "node:timers/promises";

export const systemClock = {
  getTimeMs: () => Date.now(),
  sleep: (durationMs) => setTimeout(durationMs)
};
