import { defineConfig } from "@playwright/test";

import { PHONE_VIEWPORT, launchOptions } from "./harness/chromium.mjs";

export default defineConfig({
  testMatch: "**/*.spec.{js,mjs}",
  globalSetup: "./harness/globalSetup.mjs",
  // Playwright empties this folder as it starts, so each run needs its own.
  // Workers load this file again, and inherit the name.
  outputDir: `test-results/${(process.env.BOARDWAND_RUN ??= String(process.pid))}`,
  fullyParallel: true,
  // Much of a test is waiting for a monitor, so this suits two cores too.
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // Generous, so that a busy machine slows the tests and fails none.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: PHONE_VIEWPORT,
    actionTimeout: 20_000,
    locale: "en-GB",
    // Saves waiting for each sheet to slide in.
    contextOptions: { reducedMotion: "reduce" },
    permissions: ["clipboard-read", "clipboard-write"],
    screenshot: "only-on-failure",
    launchOptions: launchOptions(),
  },
});
