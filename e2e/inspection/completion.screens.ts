import { DEMO_IDS } from "@novosel/dev-fixtures/demoIds";
import { markDefectFromOtherDevice, uncheckItem } from "./serverState.ts";
import { expect, test, UNIT_NUMBERS } from "./test.ts";

test.beforeEach(async ({ app, inspector }) => {
  await app.signIn("inspector");
  await inspector.openInspection(UNIT_NUMBERS.readyToComplete);
});

test("completion", async ({ app, inspector, t, captureScreen }) => {
  await inspector.pressComplete();
  await expect(inspector.getConfirmButton()).toBeDisabled();
  await captureScreen("complete-no-responsible");

  await inspector.selectResponsible("head");
  await captureScreen("complete-ready");

  await app.setAirplaneMode(true);
  await inspector.getConfirmButton().click();
  await expect(
    inspector.getButton(t("inspection.completion.done")),
  ).toBeVisible();
  await captureScreen("complete-waiting");

  await inspector.goBack();
  await expect(
    inspector.getText(t("inspection.checklist.completionWaiting")),
  ).toBeVisible();
  await captureScreen("inspection-waiting-to-sync");
});

test("successful completion", async ({ inspector, t, captureScreen }) => {
  await inspector.pressComplete();
  await inspector.selectResponsible("head");
  await inspector.getConfirmButton().click();
  await expect(
    inspector.getText(t("inspection.completion.successTitle")),
  ).toBeVisible();
  await captureScreen("complete-success");
});

test("completion blocked by the checklist", async ({
  database,
  inspector,
  t,
  captureScreen,
}) => {
  const inspectionId = DEMO_IDS.inspections.readyToComplete;
  await inspector.pressComplete();
  await inspector.selectResponsible("head");
  await uncheckItem(database, inspectionId, "sockets");
  await markDefectFromOtherDevice(
    database,
    inspectionId,
    "taps",
    DEMO_IDS.staff.head,
  );
  await inspector.getConfirmButton().click();
  await expect(
    inspector.getButton(t("inspection.completion.showCauses")),
  ).toHaveCount(2);
  await captureScreen("complete-blocked-by-checklist");
});

test("completion blocked by photos", async ({
  app,
  editor,
  inspector,
  t,
  captureScreen,
}) => {
  await app.setAirplaneMode(true);
  await editor.openRemark(1);
  await editor.addPhotos(2);
  await editor.save();
  await inspector.pressComplete();
  await expect(inspector.getText(t("errors.photos_pending"))).toBeVisible();
  await captureScreen("complete-blocked-by-photos");
});
