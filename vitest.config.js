import { defineConfig } from "vitest/config";

import { EMULATOR_ENVIRONMENT } from "./dev/emulator-config.js";

export default defineConfig({
  test: {
    include: ["{backend,scripts,dev}/**/__tests__/**/*.test.js"],
    env: EMULATOR_ENVIRONMENT,
    testTimeout: 120_000,
    hookTimeout: 120_000
  }
});
