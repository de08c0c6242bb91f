import { defineConfig } from "vitest/config";

export default defineConfig({
  ssr: { resolve: { conditions: ["@novosel/source", "node"] } },
  test: {
    include: [
      "{packages,dev}/**/*.test.ts",
      "apps/api/**/*.test.ts",
      "e2e/{simulation,production}/**/*.test.ts",
    ],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
