import { AppDriver } from "../support/appDriver.ts";
import { RemarkDriver } from "./remarkDriver.ts";
import { expect, SURFACES_ITEM, test } from "./test.ts";

const ONE_MINUTE = { timeout: 60_000 };

async function composeRemark(editor: RemarkDriver, photoCount: number) {
  await editor.startRemark(SURFACES_ITEM);
  await editor.describe("Plaster sounds hollow");
  await editor.addPhotos(photoCount);
}

test("uploads photos that were added offline within a minute of going online", async ({
  app,
  editor,
}) => {
  await app.signIn("inspector");
  await editor.openInspection("214");
  await app.setAirplaneMode(true);

  await composeRemark(editor, 2);
  await editor.save();
  await editor.openRemark(6);
  await expect(editor.getPhoto(1, "pending")).toBeVisible();
  await expect(editor.getPhoto(2, "pending")).toBeVisible();
  await app.setAirplaneMode(false);

  await expect(
    editor.getPhoto(1, "done").or(editor.getPhoto(2, "done")),
  ).toHaveCount(2, ONE_MINUTE);
});

test("uploads a failed photo when the user retries it", async ({
  page,
  app,
  api,
  editor,
}) => {
  await page.clock.install();
  await app.signIn("inspector");
  await editor.openInspection("214");
  await composeRemark(editor, 1);
  await editor.saveWithFailingUpload(api);
  await editor.openRemark(6);

  await editor.getPhoto(1, "failed").click();

  await expect(editor.getPhoto(1, "done")).toBeVisible();
});

test("shows a photo on a second device", async ({
  browser,
  app,
  api,
  t,
  editor,
}) => {
  await app.signIn("inspector");
  await editor.openInspection("214");
  await composeRemark(editor, 1);
  await editor.save();
  await editor.openRemark(6);
  await expect(editor.getPhoto(1, "done")).toBeVisible();

  const secondDevice = await browser.newContext();
  const secondPage = await secondDevice.newPage();
  const secondEditor = new RemarkDriver(secondPage, t);
  await new AppDriver(secondPage, api, t).signIn("inspector");
  await secondEditor.openInspection("214");
  await secondEditor.openRemark(6);
  await secondEditor.getPhoto(1, "done").click();

  const image = secondPage.getByRole("dialog").getByAltText("Photo 1");
  await expect
    .poll(() =>
      image.evaluate((element: HTMLImageElement) => element.naturalWidth),
    )
    .toBeGreaterThan(0);
  await secondDevice.close();
});
