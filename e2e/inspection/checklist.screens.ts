import { reassignInspection } from "@novosel/api/admin/inspections/inspectionOperations";
import { DEMO_IDS } from "@novosel/dev-fixtures/demoIds";
import { TEST_LOGINS } from "@novosel/dev-fixtures/testLogins";
import { SURFACES_ITEM } from "../remark/test.ts";
import { markDefectFromOtherDevice } from "./serverState.ts";
import { expect, GLASS_ITEM, SASHES_ITEM, test, UNIT_NUMBERS } from "./test.ts";

test.beforeEach(({ app }) => app.signIn("inspector"));

test("inspection in progress", async ({
  page,
  app,
  inspector,
  t,
  captureScreen,
}) => {
  await inspector.openInspection(UNIT_NUMBERS.inProgress);
  await expect(
    page
      .getByRole("button", { name: "Crack above the sockets" })
      .locator("img"),
  ).toBeAttached();
  await captureScreen("inspection-in-progress");

  await inspector.getStateButton("ok", SURFACES_ITEM).click();
  await expect(
    inspector.getButton(t("inspection.checklist.okConfirmation.confirm")),
  ).toBeVisible();
  await captureScreen("inspection-ok-confirmation");
  await inspector.getButton(t("common.cancel")).click();

  await app.setAirplaneMode(true);
  await inspector.markItemOffline("defect", "Paint is even");
  await inspector.pressComplete();
  await expect(inspector.getItemRow("paint")).toContainText(
    t("inspection.checklist.remarkRequired"),
  );
  await captureScreen("inspection-blocked");
});

test("inspection from its start", async ({
  page,
  app,
  database,
  inspector,
  t,
  captureScreen,
}) => {
  const inspectionId = DEMO_IDS.inspections.notStarted;
  await inspector.openInspection(UNIT_NUMBERS.notStarted);
  await captureScreen("inspection-not-started");

  await app.setAirplaneMode(true);
  await page
    .getByRole("button", { name: t("inspection.checklist.markRest") })
    .first()
    .click();
  await expect(
    inspector.getButton(t("inspection.checklist.undo")),
  ).toBeVisible();
  await captureScreen("inspection-rest-marked-ok");

  await markDefectFromOtherDevice(
    database,
    inspectionId,
    "window-glass",
    DEMO_IDS.staff.head,
  );
  await app.setAirplaneMode(false);
  await expect(inspector.getStateButton("defect", GLASS_ITEM)).toBeChecked();
  await expect(
    inspector.getButton(t("inspection.checklist.undo")),
  ).toBeHidden();
  await captureScreen("inspection-ok-lost-to-defect");

  await reassignInspection(database, inspectionId, TEST_LOGINS.colleague.email);
  await inspector.getStateButton("defect", SASHES_ITEM).click();
  await expect(
    inspector.getText(t("inspection.checklist.notAssigned")),
  ).toBeVisible();
  await captureScreen("inspection-reassigned");
});

test("completed inspection", async ({ page, inspector, captureScreen }) => {
  await inspector.openHistory();
  await inspector.getCard(UNIT_NUMBERS.completed).click();
  await expect(
    page.getByRole("button", { name: "Two scratches" }).locator("img"),
  ).toBeAttached();
  await captureScreen("inspection-completed");
});
