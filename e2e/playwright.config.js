import { defineConfig } from "@playwright/test";

import { LOOPBACK_HOST, PORTS } from "../dev/emulator-config.js";
import { findChromium } from "../dev/stack/prerequisites.js";

const baseURL = `http://${LOOPBACK_HOST}:${PORTS.metro}`;

export default defineConfig({
  outputDir: "../test-results",
  // The tests share one dispatcher, which would give one test's driver another test's job.
  workers: 1,
  // The Firestore emulator can lose a listener update: see docs/testing.md.
  retries: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    timezoneId: "Asia/Hebron",
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() }
  },
  webServer: {
    command: "node support/serve-app.js",
    url: baseURL,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.js", use: { locale: "en" } },
    ...["en", "ar"].map((locale) => ({
      name: `screenshots-${locale}`,
      testMatch: "*.capture.js",
      timeout: 400_000,
      use: { locale }
    }))
  ]
});
