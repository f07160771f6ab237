import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: [
      "{packages,apps/api,dev,stress}/**/*.test.ts",
      "apps/mobile/{lib,device}/**/*.test.ts",
    ],
    exclude: ["**/node_modules/**", "**/dist/**", "dev/app/**"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
