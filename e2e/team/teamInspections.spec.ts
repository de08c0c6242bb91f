import { inspections } from "@novosel/database";
import { DEMO_IDS } from "@novosel/dev-fixtures/demoIds";
import { eq } from "drizzle-orm";
import { expect, test } from "./test.ts";

test.beforeEach(async ({ app, team, editor }) => {
  await app.signIn("head");
  await team.openTeamInspections();
  await editor.scrollTo(team.getButton("Hotel room 5,"));
  await editor.openInspection("5");
});

test("a head edits and completes a team member's inspection, whose reward goes to that member", async ({
  page,
  team,
  editor,
  database,
}) => {
  await editor.markDefect("Key card opens the door");
  await editor.startRemark("Key card opens the door");
  await editor.describe("The reader does not respond");
  await editor.save();

  await editor.getButton("Complete").click();
  await page.getByRole("radio", { name: "Pavel Orlov" }).click();
  await editor.getButton("Confirm and complete").click();
  await expect(page.getByText("Inspection completed")).toBeVisible();
  await page.reload();

  await expect(team.getButton("Anna Sokolova")).toContainText("10,600 ₽");
  const [inspection] = await database
    .select()
    .from(inspections)
    .where(eq(inspections.id, DEMO_IDS.inspections.readyToComplete));
  expect(inspection).toMatchObject({
    status: "completed",
    responsibleId: DEMO_IDS.staff.colleague,
    remarkCount: 2,
  });
});

test("a head cannot edit or delete a team member's remark", async ({
  page,
  editor,
}) => {
  await editor.openRemark(1);

  await expect(
    page.getByText("Only its author can change this remark."),
  ).toBeVisible();
  await expect(editor.description).toBeHidden();
  await expect(editor.getButton("Save")).toBeHidden();
  await expect(editor.getButton("Delete")).toBeHidden();
});
