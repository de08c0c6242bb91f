import { reassignInspection } from "@novosel/api/admin/inspections/inspectionOperations";
import { DEMO_IDS } from "@novosel/dev-fixtures/demoIds";
import { TEST_LOGINS } from "@novosel/dev-fixtures/testLogins";
import { expect, GLASS_ITEM, SASHES_ITEM, test, UNIT_NUMBERS } from "./test.ts";

test.beforeEach(({ app }) => app.signIn("inspector"));

test("empty sync queue", async ({ inspector, t, captureScreen }) => {
  await inspector.getSyncQueueButton().click();
  await expect(inspector.getButton(t("syncQueue.syncNow"))).toBeEnabled();
  await captureScreen("sync-queue-all-synced");
});

test.describe("with offline work", () => {
  test.beforeEach(async ({ app, editor, inspector }) => {
    await inspector.openInspection(UNIT_NUMBERS.notStarted);
    await app.setAirplaneMode(true);
    await inspector.markItemOffline("defect", GLASS_ITEM);
    await editor.startRemark(GLASS_ITEM);
    await editor.describe(
      "Chip in the lower left corner of the bedroom window.",
    );
    await editor.addPhotos(3);
    await editor.save();
    await inspector.markItemOffline("ok", SASHES_ITEM);
    await inspector.goBack();
    await inspector.getSyncQueueButton().click();
  });

  test("waiting and uploading", async ({
    app,
    api,
    inspector,
    t,
    captureScreen,
  }) => {
    await expect(inspector.getText(t("syncQueue.group.waiting"))).toBeVisible();
    await captureScreen("sync-queue-waiting");

    api.setFaults({ latencyMs: 3000, failingUploadCount: 1 });
    await app.setAirplaneMode(false);
    await expect(
      inspector.getText(t("syncQueue.nextAttemptInSeconds", { seconds: 4 })),
    ).toBeVisible({ timeout: 60_000 });
    await captureScreen("sync-queue-uploading");
  });

  test("rejected", async ({ app, database, inspector, t, captureScreen }) => {
    await reassignInspection(
      database,
      DEMO_IDS.inspections.notStarted,
      TEST_LOGINS.colleague.email,
    );
    await app.setAirplaneMode(false);
    await expect(inspector.getText(t("syncQueue.group.failed"))).toBeVisible();
    await captureScreen("sync-queue-rejected");

    await inspector.getButton(t("syncQueue.discard")).first().click();
    await expect(inspector.getText(t("syncQueue.discardTitle"))).toBeVisible();
    await captureScreen("sync-queue-discard");
  });
});
