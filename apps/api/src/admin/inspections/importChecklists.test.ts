import { checklistTemplates } from "@novosel/database";
import { expect, it } from "vitest";
import { setUpTestAdmin } from "../testing/testAdmin.ts";

const admin = setUpTestAdmin();

function importChecklists(...rows) {
  return admin.importCsv("import-checklists", [
    "unit type,section,item,suggested remarks",
    ...rows,
  ]);
}

function getTemplates() {
  return admin.database
    .select()
    .from(checklistTemplates)
    .orderBy(checklistTemplates.version);
}

it("groups items into sections in the order of the file", async () => {
  await importChecklists(
    "apartment,Walls,Even,Crack | Dent",
    "apartment,Doors,Close,",
    "apartment,walls,Dry,",
  );

  const [{ sections }] = await getTemplates();
  expect(sections).toMatchObject([
    {
      title: "Walls",
      items: [
        { text: "Even", suggestedRemarks: ["Crack", "Dent"] },
        { text: "Dry" },
      ],
    },
    { title: "Doors", items: [{ text: "Close" }] },
  ]);
});

it("makes no new version of an unchanged checklist", async () => {
  const rows = ["apartment,Walls,Even,Crack", "apartment,Walls,Dry,"];
  await importChecklists(...rows);

  await importChecklists(...rows);

  expect(await getTemplates()).toHaveLength(1);
});

it("stores a change as the next version and keeps the previous one", async () => {
  await importChecklists("apartment,Walls,Even,");
  const [firstVersion] = await getTemplates();

  await importChecklists("apartment,Walls,Dry,");

  expect(await getTemplates()).toMatchObject([
    firstVersion,
    { id: firstVersion.id, version: 2 },
  ]);
});

it("writes nothing when an item is repeated in its section", async () => {
  const report = await importChecklists(
    "apartment,Walls,Even,",
    "apartment,Walls,Even,",
  );

  expect(report.problems).toMatchObject([{ line: 3, column: "item" }]);
  expect(await getTemplates()).toEqual([]);
});
