import { managementContacts, staffMembers } from "@novosel/database";
import { DEMO_IDS } from "@novosel/dev-fixtures/demoIds";
import { eq } from "drizzle-orm";
import { expect, test } from "./test.ts";

test("dashboard", async ({ page, app, team, t, captureScreen }) => {
  await app.signIn("head");
  await expect(team.getButton("Anna Sokolova")).toBeVisible();
  await captureScreen("team-dashboard");

  await page.getByText("Payments office").scrollIntoViewIfNeeded();
  await captureScreen("team-dashboard-contacts");

  await team.goBackMonths(3);
  await expect(page.getByText(t("team.rateNotSetHelp"))).toBeVisible();
  await captureScreen("team-dashboard-rate-not-set");

  await team.goBackMonths(2);
  await expect(page.getByText(t("team.noWork"))).toBeVisible();
  await captureScreen("team-dashboard-no-work");

  await team.getExportButton().click();
  await expect(page.getByText(t("team.export.empty"))).toBeVisible();
  await captureScreen("team-dashboard-nothing-to-export");
});

test("dashboard with a long name and no contacts", async ({
  page,
  app,
  team,
  t,
  database,
  captureScreen,
}) => {
  const name = "Александра-Виктория Константинопольская-Преображенская";
  await database
    .update(staffMembers)
    .set({ name })
    .where(eq(staffMembers.id, DEMO_IDS.staff.inspector));
  await database.delete(managementContacts);
  await app.signIn("head");
  await expect(page.getByText(t("team.contact.empty"))).toBeVisible();
  await captureScreen("team-dashboard-long-name");

  await team.getButton(name).click();
  await expect(
    team.getButton(t("inspection.status.completed")).first(),
  ).toBeVisible();
  await captureScreen("employee-long-name");
});

test("dashboard without a connection", async ({
  catalog,
  page,
  app,
  api,
  team,
  t,
  captureScreen,
}) => {
  await app.signIn("head");
  await catalog.waitUntilCached("/team/rewards");
  await catalog.waitUntilCached("/team/contacts");
  await app.setAirplaneMode(true);
  await app.launch();
  await expect(page.getByRole("alert")).toBeVisible();
  // axe compares a row's label with its unclipped text only, so no row may be cut by the list's edge.
  await team
    .getButton("Pavel Orlov")
    .evaluate((row) => row.scrollIntoView({ block: "nearest" }));
  await captureScreen("team-dashboard-offline");

  await team.getExportButton().click();
  await expect(page.getByText(t("team.export.staleTitle"))).toBeVisible();
  await captureScreen("team-dashboard-stale-export");
  await team.getButton(t("common.cancel")).click();

  await team.goBackMonths(1);
  await expect(page.getByText(t("team.monthOffline"))).toBeVisible();
  await captureScreen("team-dashboard-month-offline");

  await app.setAirplaneMode(false);
  api.setFaults({ latencyMs: 60_000 });
  await team.goBackMonths(1);
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await captureScreen("team-dashboard-month-loading");
});

test("dashboard before its first load", async ({
  page,
  app,
  api,
  team,
  t,
  captureScreen,
}) => {
  api.setFaults({ refusalStatus: 500 });
  await app.signIn("head");
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await captureScreen("team-dashboard-error");

  await app.setAirplaneMode(true);
  await team.getButton(t("common.retry")).click();
  await expect(page.getByText(t("common.noConnection"))).toBeVisible();
  await captureScreen("team-dashboard-no-connection");

  await app.setAirplaneMode(false);
  api.setFaults({ refusalStatus: 500, latencyMs: 60_000 });
  await app.launch();
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await captureScreen("team-dashboard-loading");
});

test("employee detail", async ({ page, app, team, t, captureScreen }) => {
  const firstCard = team.getButton(t("inspection.status.completed")).first();
  await app.signIn("head");
  await team.getButton("Daria Belova").click();
  await expect(firstCard).toBeVisible();
  await captureScreen("employee");

  await firstCard.scrollIntoViewIfNeeded();
  await captureScreen("employee-inspections");

  await team.getButton(t("common.back")).click();
  await app.setAirplaneMode(true);
  await team.getButton("Daria Belova").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("employee-offline");

  await app.setAirplaneMode(false);
  await team.getButton(t("common.back")).click();
  await team.goBackMonths(3);
  await team.getButton("Igor Lebedev").click();
  await expect(firstCard).toBeVisible();
  await captureScreen("employee-deactivated-rate-not-set");

  await team.getButton(t("common.back")).click();
  await team.goBackMonths(2);
  await team.getButton("Daria Belova").click();
  await page.getByText(t("team.employee.noWorkHelp")).scrollIntoViewIfNeeded();
  await captureScreen("employee-no-work");
});

test("team inspections", async ({ page, app, api, team, t, captureScreen }) => {
  const selectStatus = (status: "open" | "completed") =>
    page
      .getByRole("tab", { name: t(`team.inspections.status.${status}`) })
      .click();
  const firstCard = page
    .getByTestId("inspection-list")
    .getByRole("button")
    .first();
  await app.signIn("head");
  await team.openTeamInspections();
  await expect(firstCard).toBeVisible();
  await captureScreen("team-inspections-open");

  await selectStatus("completed");
  await expect(firstCard).toContainText(t("inspection.status.completed"));
  await captureScreen("team-inspections-completed");

  await selectStatus("open");
  await team.getButton(t("team.inspections.allEmployees")).click();
  await captureScreen("team-inspections-employee-filter");

  await page.getByRole("radio", { name: "Igor Lebedev" }).click();
  await expect(
    page.getByText(t("team.inspections.emptyTitle.open")),
  ).toBeVisible();
  await captureScreen("team-inspections-empty");

  api.setFaults({ refusalStatus: 500 });
  await selectStatus("completed");
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await captureScreen("team-inspections-error");

  await app.setAirplaneMode(true);
  await team.getButton(t("common.back")).click();
  await team.openTeamInspections();
  await expect(
    page.getByTestId("inspection-list").getByRole("alert"),
  ).toBeVisible();
  await captureScreen("team-inspections-offline");

  await app.setAirplaneMode(false);
  api.setFaults({ refusalStatus: null, latencyMs: 60_000 });
  await team.getButton(t("team.inspections.allEmployees")).click();
  await page.getByRole("radio", { name: "Pavel Orlov" }).click();
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await captureScreen("team-inspections-loading");
});
