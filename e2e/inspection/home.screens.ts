import { reassignInspection } from "@novosel/api/admin/inspections/inspectionOperations";
import type { FakeApi } from "@novosel/dev-api/startFakeApi";
import { DEMO_IDS } from "@novosel/dev-fixtures/demoIds";
import { TEST_LOGINS } from "@novosel/dev-fixtures/testLogins";
import type { Page } from "@playwright/test";
import { expect, test, UNIT_NUMBERS } from "./test.ts";

test("home with work", async ({ page, app, inspector, t, captureScreen }) => {
  await app.signIn("inspector");
  await expect(
    inspector.getText(t("inspection.card.ready")).first(),
  ).toBeVisible();
  await expect(inspector.getText(t("inspection.card.downloading"))).toHaveCount(
    0,
  );
  await captureScreen("inspector-home");

  for (const filter of ["in_progress", "assigned"] as const) {
    await page
      .getByRole("radio", { name: t(`inspection.home.filter.${filter}`) })
      .click();
    await captureScreen(`inspector-home-filter-${filter.replace("_", "-")}`);
  }

  await inspector.openHistory();
  await expect(inspector.getCard(UNIT_NUMBERS.completed)).toBeVisible();
  await captureScreen("inspector-home-history");

  await app.setAirplaneMode(true);
  await app.launch();
  await expect(inspector.getButton(t("common.retry"))).toBeVisible();
  await captureScreen("inspector-home-offline");
});

test("home with nothing assigned", async ({
  app,
  api,
  inspector,
  t,
  captureScreen,
}) => {
  await app.signIn("newcomer");
  await expect(
    inspector.getText(t("inspection.home.emptyTitle.all")),
  ).toBeVisible();
  await captureScreen("inspector-home-nothing-assigned");

  api.setFaults({ refusalStatus: 500 });
  await inspector.openHistory();
  await expect(inspector.getText(t("common.loadFailed"))).toBeVisible();
  await captureScreen("inspector-home-error");

  api.setFaults({ refusalStatus: null });
  await inspector.getButton(t("common.retry")).click();
  await expect(
    inspector.getText(t("inspection.home.emptyHistoryTitle")),
  ).toBeVisible();
  await captureScreen("inspector-home-no-history");
});

test("home while loading", async ({
  page,
  app,
  api,
  inspector,
  t,
  captureScreen,
}) => {
  await app.signIn("inspector");
  await expect(
    inspector.getText(t("inspection.card.ready")).first(),
  ).toBeVisible();
  api.setFaults({ latencyMs: 60_000 });
  await inspector.openHistory();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen("inspector-home-loading");
});

test("inspection that is not on the phone", async ({
  page,
  app,
  api,
  database,
  inspector,
  t,
  captureScreen,
}) => {
  await reassignInspection(
    database,
    DEMO_IDS.inspections.notStarted,
    TEST_LOGINS.newcomer.email,
  );
  dropResponsesAfterList(page, api);
  await app.signIn("newcomer");
  await expect(
    page.getByRole("button", {
      name: new RegExp(`^${t("inspection.card.download")}`),
    }),
  ).toBeVisible();
  await captureScreen("inspector-home-not-ready-offline");

  await inspector.getCard(UNIT_NUMBERS.notStarted).click();
  await expect(
    inspector.getText(t("inspection.checklist.notDownloaded")),
  ).toBeVisible();
  await captureScreen("inspection-not-downloaded");

  api.setFaults({ isOffline: false, latencyMs: 60_000 });
  await inspector.getButton(t("common.retry")).click();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen("inspection-loading");
});

/** The latency holds the download back until the connection has dropped. */
function dropResponsesAfterList(page: Page, api: FakeApi) {
  api.setFaults({ latencyMs: 300 });
  page.on("response", (response) => {
    const isList =
      response.request().method() === "GET" &&
      response.url().endsWith("/me/inspections");
    if (isList) api.setFaults({ isOffline: true });
  });
}
