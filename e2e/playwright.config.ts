import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./preview";

export default defineConfig({
  testDir: "journeys",
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 25_000 },
  use: { launchOptions: chromiumOptions, actionTimeout: 25_000, screenshot: "only-on-failure" },
});
