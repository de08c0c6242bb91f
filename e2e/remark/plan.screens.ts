import { InspectionDriver } from "../inspection/inspectionDriver.ts";
import { expect, test } from "./test.ts";

test("plan with pins", async ({ app, t, editor, plan, captureScreen }) => {
  await app.signIn("inspector");
  await editor.openInspection("214");
  await plan.openFromChecklist();
  await captureScreen("plan-pins");

  await plan.pinchOpen({ x: 0.6, y: 0.5 });
  await captureScreen("plan-zoomed");

  await editor.getButton(t("remark.plan.pinList")).click();
  await expect(editor.getRemarkRow(1)).toBeVisible();
  await captureScreen("plan-pin-list");

  await editor.openRemark(3);
  await plan.openFromEditor();
  await captureScreen("plan-placing-pin");
});

test("plan without pins", async ({
  page,
  app,
  t,
  editor,
  plan,
  captureScreen,
}) => {
  await app.signIn("inspector");
  await editor.openInspection("37");
  await plan.openFromChecklist();
  await captureScreen("plan-no-pins");

  await plan.tap({ x: 0.3, y: 0.4 });
  await expect(plan.getPin("+")).toBeVisible();
  await captureScreen("plan-new-point");

  await editor.getButton(t("remark.plan.newRemarkHere")).click();
  const search = page.getByRole("textbox", {
    name: t("remark.plan.searchItems"),
  });
  await expect(search).toBeVisible();
  await captureScreen("plan-item-picker");

  await search.fill("balcony");
  await captureScreen("plan-item-picker-no-results");
});

test("read-only plan", async ({
  page,
  app,
  t,
  editor,
  plan,
  captureScreen,
}) => {
  await app.signIn("inspector");
  await new InspectionDriver(page, t).openHistory();
  await editor.openInspection("208");
  await plan.openFromChecklist();
  await captureScreen("plan-read-only");

  await plan.tap(await plan.measurePin(4));
  await expect(editor.getPhoto(1, "done").locator("img")).toBeVisible();
  await captureScreen("remark-completed-inspection");
});

test("plan that is not downloaded", async ({
  page,
  app,
  api,
  t,
  editor,
  captureScreen,
}) => {
  api.mediaStorage.objects.clear();
  await app.signIn("inspector");
  await editor.openInspection("214");
  await expect(editor.getButton(t("inspection.checklist.plan"))).toBeVisible();
  await app.setAirplaneMode(true);

  await editor.getButton(t("inspection.checklist.plan")).click();
  await expect(page.getByText(t("remark.plan.notDownloaded"))).toBeVisible();
  await captureScreen("plan-not-downloaded");
});
