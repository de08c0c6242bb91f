import { DEMO_IDS } from "@novosel/dev-fixtures/demoIds";
import { uncheckItem } from "./serverState.ts";
import { expect, test, UNIT_NUMBERS } from "./test.ts";

test("blocks completion and highlights the one unchecked item", async ({
  app,
  database,
  inspector,
}) => {
  await uncheckItem(database, DEMO_IDS.inspections.readyToComplete, "sockets");
  await app.signIn("inspector");
  await inspector.openInspection(UNIT_NUMBERS.readyToComplete);

  await inspector.pressComplete();

  await expect(
    inspector.getText("Cannot complete yet: 1 item is not checked"),
  ).toBeVisible();
  await expect(inspector.getItemRow("sockets")).toContainText("Not checked");
  await expect(inspector.getItemRow("sockets")).toBeInViewport();
  await expect(inspector.getItemRow("air-conditioning")).not.toContainText(
    "Not checked",
  );
  await expect(inspector.getConfirmButton()).toBeHidden();
});

test("completes an inspection, which then appears read-only in the history", async ({
  page,
  app,
  inspector,
}) => {
  await app.signIn("inspector");
  await inspector.openInspection(UNIT_NUMBERS.readyToComplete);

  await inspector.pressComplete();
  await inspector.selectResponsible("head");
  await inspector.getConfirmButton().click();

  await expect(inspector.getText("Inspection completed")).toBeVisible();
  await inspector.getButton("Done").click();
  await inspector.openHistory();
  const card = inspector.getCard(UNIT_NUMBERS.readyToComplete).first();
  await expect(card).toContainText("Completed");
  await card.click();
  await expect(inspector.getText("Responsible: Mikhail Gromov")).toBeVisible();
  await expect(inspector.getItemRow("locks")).toContainText("OK");
  await expect(page.getByRole("radio")).toHaveCount(0);
  await expect(inspector.getButton("Complete")).toBeHidden();
});

test("scrolls to a blocking item that is far below the screen", async ({
  app,
  database,
  inspector,
}) => {
  const inspectionId = DEMO_IDS.inspections.inProgress;
  await uncheckItem(database, inspectionId, "window-sashes");
  await uncheckItem(database, inspectionId, "floor-level");
  await app.signIn("inspector");
  await inspector.openInspection(UNIT_NUMBERS.inProgress);

  await inspector.pressComplete();
  await inspector.getButton("Next").click({ clickCount: 3 });

  await expect(inspector.getItemRow("floor-level")).toBeInViewport({
    ratio: 1,
  });
});
