import { describe, expect, it } from "vitest";
import { buildPriceList, getUnits } from "../testing/inventory.ts";
import { setUpTestAdmin } from "../testing/testAdmin.ts";

const admin = setUpTestAdmin();

function importUnits(rows, ...options) {
  return admin.importCsv("import-units", buildPriceList(...rows), ...options);
}

async function getListedFlags() {
  return (await getUnits(admin.database)).map(({ isListed }) => isListed);
}

describe("unlisting", () => {
  it("keeps a dropped unit, unlisted", async () => {
    await importUnits([{}, {}]);

    await importUnits([{}]);

    expect(await getListedFlags()).toEqual([true, false]);
  });

  it("lists a unit again when it returns", async () => {
    await importUnits([{}, {}]);
    await importUnits([{}]);

    await importUnits([{}, {}]);

    expect(await getListedFlags()).toEqual([true, true]);
  });

  it("leaves a complex that the file does not cover", async () => {
    await importUnits([{ complex: "Other" }]);

    await importUnits([{}]);

    expect(await getListedFlags()).toEqual([true, true]);
  });

  it("leaves the units of another source", async () => {
    await importUnits([{ type: "parking" }], "--source-name", "parking");

    await importUnits([{}]);

    expect(await getListedFlags()).toEqual([true, true]);
  });

  it.each([
    ["more than half of a complex", [{}]],
    ["everything, with an empty file", []],
  ])("refuses to unlist %s", async (_description, rows) => {
    await importUnits([{}, {}, {}]);

    const report = await importUnits(rows);

    expect(report.error).toContain("--allow-bulk-unlist");
    expect(await getListedFlags()).toEqual([true, true, true]);
  });

  it.each([
    [[{}], [true, false, false]],
    [[], [false, false, false]],
  ])(
    "unlists in bulk with --allow-bulk-unlist (%j)",
    async (rows, expectedFlags) => {
      await importUnits([{}, {}, {}]);

      await importUnits(rows, "--allow-bulk-unlist");

      expect(await getListedFlags()).toEqual(expectedFlags);
    },
  );
});

describe("--skip-invalid", () => {
  it("imports the valid rows and reports the others", async () => {
    const report = await importUnits(
      [{}, { area: "?", price: "?" }],
      "--skip-invalid",
    );

    expect(report).toMatchObject({
      exitCode: 0,
      created: 1,
      skipped: 1,
      problems: [{ line: 3 }, { line: 3 }],
    });
  });

  it.each([
    ["price", [{}, {}], [{}, { price: "?" }]],
    ["type", [{}, {}], [{}, { type: "?" }]],
    ["number", [{}, {}], [{}, { number: "" }]],
    ["id", [{ id: 1 }, { id: 2 }], [{ id: 1 }, { id: "" }]],
    ["complex", [{ id: 1 }, { id: 2 }], [{ id: 1 }, { id: 2, complex: "" }]],
  ])(
    "leaves a unit as it was when its %s is invalid",
    async (_column, rows, nextRows) => {
      await importUnits(rows);
      const expectedUnits = await getUnits(admin.database);

      await importUnits(nextRows, "--skip-invalid");

      expect(await getUnits(admin.database)).toEqual(expectedUnits);
    },
  );

  it("does not take a file of invalid rows for an empty one", async () => {
    await importUnits([{ complex: "Other" }]);

    const report = await importUnits(
      [{ price: "?" }],
      "--skip-invalid",
      "--allow-bulk-unlist",
    );

    expect(report.error).toContain("no valid row");
    expect(await getListedFlags()).toEqual([true]);
  });

  it("still unlists a unit that no invalid row describes", async () => {
    await importUnits([{}, {}, {}]);

    await importUnits([{}, { type: "?" }], "--skip-invalid");

    expect(await getListedFlags()).toEqual([true, true, false]);
  });
});

describe("an id that appears under another complex", () => {
  it("moves the unit when it is otherwise the same", async () => {
    await importUnits([{ id: 7 }]);

    const report = await importUnits([{ id: 7, complex: "Renamed" }]);

    expect(report).toMatchObject({ created: 0, updated: 1 });
  });

  it("unlists the dropped units of the former complex", async () => {
    await importUnits([{ id: 7 }, { id: 8 }]);

    await importUnits([{ id: 7, complex: "Renamed" }]);

    expect(await getListedFlags()).toEqual([true, false]);
  });

  it("is rejected when it describes a different unit", async () => {
    await importUnits([{ id: 7 }]);

    const report = await importUnits([{ id: 7, complex: "Other", area: 31 }]);

    expect(report.problems[0].message).toContain("--source-name");
  });
});

describe("a unit that another source lists", () => {
  it.each([
    ["its number", {}],
    ["its id", { id: 7, number: undefined }],
  ])("is recognised by %s and rejected", async (_description, row) => {
    await importUnits([row], "--source-name", "river");

    const report = await importUnits([row]);

    expect(report.problems[0].message).toContain('source "river"');
  });

  it("is accepted once that source has unlisted it", async () => {
    await importUnits([{}], "--source-name", "river");
    await importUnits([], "--source-name", "river", "--allow-bulk-unlist");

    expect(await importUnits([{}])).toMatchObject({ created: 1 });
  });
});
