import { remarks } from "@novosel/database";
import { DEMO_IDS } from "@novosel/dev-fixtures/demoIds";
import { and, eq } from "drizzle-orm";
import { SURFACES_ITEM } from "../remark/test.ts";
import { expect, test } from "./test.ts";

test("makes a draft report offline, with an unsent remark and its photo", async ({
  page,
  app,
  editor,
  team,
}) => {
  const text = "Gap <b>under</b> the sill & frame";
  await app.signIn("inspector");
  await expect(team.getButton("Apartment 214,")).toHaveAccessibleName(
    /Ready offline/,
  );
  await app.setAirplaneMode(true);
  await editor.openInspection("214");
  await editor.startRemark(SURFACES_ITEM);
  await editor.describe(text);
  await editor.addPhotos(1);
  await editor.save();

  const report = await team.openReport();

  const newRemark = report.getByRole("article").last();
  await expect(
    report.getByText("The inspection is not completed."),
  ).toBeVisible();
  await expect(report.getByAltText("Floor plan")).toBeVisible();
  await expect(newRemark).toContainText(text);
  await expect(newRemark.locator("img")).toHaveJSProperty("naturalWidth", 800);
  await expect(report.getByRole("article").first()).toContainText(
    "Photo missing",
  );
  await expect(
    page.getByText("so the report marks them as missing"),
  ).toBeVisible();
});

test("places a report's pin at the remark's relative coordinates", async ({
  app,
  editor,
  team,
  database,
}) => {
  await database
    .update(remarks)
    .set({ planX: 0.25, planY: 0.9 })
    .where(
      and(
        eq(remarks.inspectionId, DEMO_IDS.inspections.inProgress),
        eq(remarks.sequenceNumber, 3),
      ),
    );
  await app.signIn("inspector");
  await editor.openInspection("214");

  const report = await team.openReport();

  const plan = (await report.getByAltText("Floor plan").boundingBox())!;
  const pin = (await report.locator(".pin", { hasText: "3" }).boundingBox())!;
  expect((pin.x + pin.width / 2 - plan.x) / plan.width).toBeCloseTo(0.25);
  expect((pin.y + pin.height / 2 - plan.y) / plan.height).toBeCloseTo(0.9);
});
