import { defineConfig } from "vitest/config";

export default defineConfig({
  ssr: { resolve: { conditions: ["@novosel/source", "node"] } },
  test: {
    include: [
      "{packages,dev}/**/*.test.ts",
      "apps/api/**/*.test.ts",
      "e2e/{simulation,production}/**/*.test.ts",
    ],
    // Loading Nest and Drizzle again for each file would double the run. No test mocks a module.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
