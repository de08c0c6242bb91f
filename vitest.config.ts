import { availableParallelism } from "node:os";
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
    // Every worker holds connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
