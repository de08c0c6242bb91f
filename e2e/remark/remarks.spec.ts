import { expect, SURFACES_ITEM, test } from "./test.ts";

test("shows two remarks on one item, and a pin at the tapped point", async ({
  app,
  editor,
  plan,
}) => {
  const item = "Paint is even, with no runs";
  await app.signIn("inspector");
  await editor.openInspection("214");
  await editor.markDefect(item);

  await editor.startRemark(item);
  await editor.describe("Runs beside the door");
  await editor.save();
  await editor.startRemark(item);
  await editor.describe("Bare patch behind the radiator");
  await plan.openFromEditor();
  await plan.tap({ x: 0.3, y: 0.8 });
  await expect(plan.getPin(7)).toBeVisible();
  await plan.confirmPin();
  await editor.save();

  await expect(editor.getButton(`2 remarks: ${item}`)).toBeVisible();
  await plan.openFromChecklist();
  expect(await plan.measurePin(7)).toMatchObject({
    x: expect.closeTo(0.3),
    y: expect.closeTo(0.8),
  });
});

test("offers editing and deletion only on the user's own remark", async ({
  page,
  app,
  editor,
}) => {
  const ownItemCount = editor.getButton("1 remark: Locks work with every key");
  await app.signIn("inspector");
  await editor.openInspection("219");

  await editor.openRemark(1);
  await expect(
    page.getByText("Only its author can change this remark."),
  ).toBeVisible();
  await expect(editor.description).toBeHidden();
  await expect(editor.getButton("Save")).toBeHidden();
  await expect(editor.getButton("Delete")).toBeHidden();
  await editor.close();

  await expect(ownItemCount).toBeVisible();
  await editor.openRemark(2);
  await editor.getButton("Delete").click();
  await editor.getButton("Delete remark").click();

  await expect(editor.getRemarkRow(1)).toBeVisible();
  await expect(editor.getRemarkRow(2)).toBeHidden();
  await expect(ownItemCount).toBeHidden();
});

test("restores an unsaved remark after a relaunch without a connection", async ({
  page,
  app,
  editor,
}) => {
  await app.signIn("inspector");
  await editor.openInspection("214");
  await editor.startRemark(SURFACES_ITEM);
  await app.setAirplaneMode(true);
  await editor.describe("Plaster sounds hollow");
  await page.getByRole("radio", { name: "Critical" }).click();
  await editor.addPhotos(1);

  await app.launch();

  await expect(page.getByText("Draft restored")).toBeVisible();
  await expect(editor.description).toHaveValue("Plaster sounds hollow");
  await expect(page.getByRole("radio", { name: "Critical" })).toBeChecked();
  await expect(editor.getPhoto(1, "pending").locator("img")).toBeVisible();
});
