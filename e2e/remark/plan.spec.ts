import { remarks } from "@novosel/database";
import { eq } from "drizzle-orm";
import { expect, SURFACES_ITEM, test } from "./test.ts";

const PIN_POINT = { x: 0.4, y: 0.72 };
const NEAR_PIN_POINT = {
  x: expect.closeTo(PIN_POINT.x),
  y: expect.closeTo(PIN_POINT.y),
};

test.beforeEach(async ({ app, editor }) => {
  await app.signIn("inspector");
  await editor.openInspection("214");
});

test("stores a pin placed while zoomed relative to the plan image", async ({
  database,
  editor,
  plan,
}) => {
  const text = "Dent in the partition";
  await editor.startRemark(SURFACES_ITEM);
  await editor.describe(text);
  await plan.openFromEditor();

  await plan.pinchOpen({ x: 0.45, y: 0.7 });
  await plan.tap(PIN_POINT);
  await expect(plan.getPin(6)).toBeVisible();

  await expect
    .poll(() => plan.measurePin(6))
    .toEqual({ ...NEAR_PIN_POINT, size: 32 });
  await plan.confirmPin();
  await editor.save();
  await expect
    .poll(() =>
      database
        .select({ x: remarks.planX, y: remarks.planY })
        .from(remarks)
        .where(eq(remarks.text, text)),
    )
    .toEqual([NEAR_PIN_POINT]);
});

test("opens a remark from its pin", async ({ editor, plan }) => {
  await plan.openFromChecklist();

  await plan.tap(await plan.measurePin(4));

  await expect(editor.description).toHaveValue("Damp stain on the ceiling");
});

test("starts a remark from a point on the plan", async ({ editor, plan }) => {
  await plan.openFromChecklist();

  await plan.tap(PIN_POINT);
  await editor.getButton("New remark here").click();
  await editor.getButton("Seals let no draught through").click();
  await editor.describe("Draught at the balcony door");
  await editor.save();

  await expect.poll(() => plan.measurePin(6)).toMatchObject(NEAR_PIN_POINT);
});
