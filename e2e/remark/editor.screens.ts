import { DEMO_IDS } from "@novosel/dev-fixtures/demoIds";
import { deleteRemarks } from "../inspection/serverState.ts";
import { expect, SURFACES_ITEM, test } from "./test.ts";

test("new remark", async ({ page, app, t, editor, captureScreen }) => {
  await app.signIn("inspector");
  await editor.openInspection("214");
  await editor.startRemark(SURFACES_ITEM);
  await captureScreen("remark-new");

  await editor.getButton(t("remark.save")).click();
  await expect(page.getByText(t("remark.descriptionMissing"))).toBeVisible();
  await captureScreen("remark-missing-description");

  await editor.describe("Plaster sounds hollow beside the window.");
  await editor.denyCamera();
  await editor.getButton(t("remark.photos.takePhoto")).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("remark-camera-denied");

  await app.launch();
  await expect(page.getByText(t("remark.draftRestored"))).toBeVisible();
  await captureScreen("remark-restored-draft");

  await editor.close();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("remark-discard-confirmation");
});

test("photo states", async ({ page, app, api, t, editor, captureScreen }) => {
  await page.clock.install();
  await app.signIn("inspector");
  await editor.openInspection("214");
  await editor.openRemark(3);
  await expect(editor.getPhoto(1, "done").locator("img")).toBeVisible();
  await captureScreen("remark-saved");

  await editor.addPhotos(1);
  await editor.saveWithFailingUpload(api);
  await editor.openRemark(3);
  await editor.addPhotos(1);
  await editor.getPhoto(2, "failed").scrollIntoViewIfNeeded();
  await captureScreen("remark-photo-states");

  api.setFaults({ latencyMs: 60_000 });
  await editor.getPhoto(2, "failed").click();
  await editor.pickFiles({
    name: "damaged.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from("not an image"),
  });
  await expect(editor.getPhoto(2, "uploading")).toBeVisible();
  await editor.getPhoto(4, "notStored").scrollIntoViewIfNeeded();
  await captureScreen("remark-photo-uploading-and-not-stored");

  await editor.getButton(t("remark.photos.remove", { position: 4 })).click();
  await editor.addPhotos(7);
  await page
    .getByText(t("remark.photos.limitReached", { limit: 10 }))
    .scrollIntoViewIfNeeded();
  await captureScreen("remark-ten-photos");
});

test("viewer and confirmations", async ({
  page,
  app,
  t,
  editor,
  captureScreen,
}) => {
  await app.signIn("inspector");
  await editor.openInspection("214");
  await editor.openRemark(4);
  await editor.getButton(t("remark.pin.remove")).scrollIntoViewIfNeeded();
  await captureScreen("remark-pinned");

  await editor.getPhoto(2, "done").click();
  await expect(
    page
      .getByRole("dialog")
      .getByAltText(t("remark.photos.label", { position: 2 })),
  ).toBeVisible();
  await captureScreen("remark-photo-viewer");

  await page.keyboard.press("Escape");
  await editor.getButton(t("remark.delete")).click();
  await expect(editor.getButton(t("remark.deletion.confirm"))).toBeVisible();
  await captureScreen("remark-deletion-confirmation");
});

test("unit without a plan", async ({ page, app, editor, t, captureScreen }) => {
  await app.signIn("inspector");
  await editor.openInspection("S-3");
  await page
    .getByRole("radio", { name: t("inspection.checklist.state.defect") })
    .first()
    .click();
  await page
    .getByRole("button", { name: t("inspection.checklist.addRemark") })
    .click();
  await expect(editor.description).toBeVisible();
  await captureScreen("remark-without-plan");
});

test("another author's remark", async ({ app, editor, captureScreen }) => {
  await app.signIn("inspector");
  await editor.openInspection("219");
  await editor.openRemark(1);
  await expect(editor.getPhoto(1, "done").locator("img")).toBeVisible();
  await captureScreen("remark-other-author");
});

test("remark that is deleted while it is shown", async ({
  page,
  app,
  database,
  t,
  editor,
  captureScreen,
}) => {
  await app.signIn("inspector");
  await editor.openInspection("219");
  await editor.openRemark(1);

  await app.setAirplaneMode(true);
  await deleteRemarks(database, DEMO_IDS.inspections.reassigned);
  await app.setAirplaneMode(false);

  await expect(page.getByText(t("remark.missing.title"))).toBeVisible();
  await captureScreen("remark-deleted");
});
