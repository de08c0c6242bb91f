import { closeDatabase } from "@novosel/database";
import { createTestDatabase } from "@novosel/database/testing";
import { loadDemoMedia } from "@novosel/dev-fixtures/demoMedia";
import { seedDemoData } from "@novosel/dev-fixtures/seedDemoData";
import { startPreviewServer } from "./previewServer.ts";

/** Hands the preview's address and the seeded template database to the workers' environment. */
export default async function setUpRun() {
  const template = await createTestDatabase();
  try {
    await seedDemoData(template.database, await loadDemoMedia());
    // PostgreSQL clones only a database that has no connection.
    await closeDatabase(template.database);
    process.env.NOVOSEL_TEMPLATE_NAME = template.name;

    const preview = process.env.PREVIEW_URL ? null : await startPreviewServer();
    if (preview) process.env.PREVIEW_URL = preview.url;
    return () => Promise.all([preview?.close(), template.drop()]);
  } catch (error) {
    await template.drop();
    throw error;
  }
}
