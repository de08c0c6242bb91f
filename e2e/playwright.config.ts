import { defineConfig } from "@playwright/test";
import { availableParallelism } from "node:os";
import { findChromium } from "./support/findChromium.ts";

// Workers load this file again and inherit the variable. Concurrent runs get separate directories.
process.env.NOVOSEL_RUN_ID ??= String(process.pid);

export default defineConfig({
  testMatch: "*.spec.ts",
  globalSetup: "./support/globalSetup.ts",
  outputDir: `../test-results/${process.env.NOVOSEL_RUN_ID}`,
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  // The API needs decorator metadata, which only the SWC loader of the npm scripts emits.
  build: { external: ["**/apps/api/src/**"] },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-GB",
    timezoneId: "Europe/Moscow",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-gpu", "--disable-quic"],
    },
  },
});
