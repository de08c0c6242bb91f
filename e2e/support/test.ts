import type { Database } from "@novosel/database";
import { createTestDatabase } from "@novosel/database/testing";
import { MemoryMediaStorage } from "@novosel/dev-api/memoryMediaStorage";
import type { FakeApi } from "@novosel/dev-api/startFakeApi";
import { type DemoMedia, loadDemoMedia } from "@novosel/dev-fixtures/demoMedia";
import { expect, test as baseTest } from "@playwright/test";
import type { TFunction } from "i18next";
import { randomUUID } from "node:crypto";
import { createRequire } from "node:module";
import { AppDriver } from "./appDriver.ts";
import { captureScreen } from "./captureScreen.ts";

// Outside Metro the app's files are CommonJS, whose named exports an ES module cannot import.
const { createI18n } = createRequire(import.meta.url)(
  "@novosel/mobile/i18n/createI18n",
) as typeof import("@novosel/mobile/i18n/createI18n");

interface TestFixtures {
  /** This test's own clone of the seeded database. */
  database: Database;
  api: FakeApi;
  app: AppDriver;
  /** The app's translations, in the language of the `locale` option. */
  t: TFunction;
  captureScreen(name: string): Promise<void>;
}

export const test = baseTest.extend<TestFixtures, { demoMedia: DemoMedia }>({
  demoMedia: [
    async ({}, use) => use(await loadDemoMedia()),
    { scope: "worker" },
  ],

  database: async ({}, use) => {
    const clone = await createTestDatabase({
      templateName: process.env.NOVOSEL_TEMPLATE_NAME,
    });
    await use(clone.database);
    await clone.drop();
  },

  api: async ({ database, demoMedia }, use) => {
    // Imported here because the runner process also loads this file, and needs no Nest.
    const { startFakeApi } = await import("@novosel/dev-api/startFakeApi");
    const { ExpiringAccessTokenService } =
      await import("@novosel/api/modules/authentication/accessToken.service");
    const api = await startFakeApi({
      database,
      mediaStorage: new MemoryMediaStorage(demoMedia.objects),
      accessTokenService: new ExpiringAccessTokenService(randomUUID()),
    });
    await use(api);
    await api.close();
  },

  app: async ({ page, api, t }, use) => {
    const uncaughtErrors: string[] = [];
    page.on("pageerror", (error) =>
      uncaughtErrors.push(error.stack ?? error.message),
    );
    await use(new AppDriver(page, api, t));
    expect(uncaughtErrors, "uncaught errors in the page").toEqual([]);
  },

  t: async ({ locale }, use) => {
    await use(createI18n(locale?.startsWith("ru") ? "ru" : "en").t);
  },

  captureScreen: async ({ page }, use, { project }) => {
    await use((name) => captureScreen(page, project.name, name));
  },
});

export { expect };
