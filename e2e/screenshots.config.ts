import { defineConfig } from "@playwright/test";
import baseConfig from "./playwright.config.ts";

export default defineConfig(baseConfig, {
  testMatch: "*.screens.ts",
  timeout: 180_000,
  projects: [
    { name: "phone-en", use: { deviceScaleFactor: 2 } },
    {
      name: "small-phone-ru",
      use: {
        viewport: { width: 320, height: 568 },
        deviceScaleFactor: 2,
        locale: "ru-RU",
      },
    },
    { name: "tablet-en", use: { viewport: { width: 820, height: 1180 } } },
  ],
});
