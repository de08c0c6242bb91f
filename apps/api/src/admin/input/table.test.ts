import { truncate, writeFile } from "node:fs/promises";
import path from "node:path";
import { describe, expect, it } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { createTemporaryDirectory } from "../../infra/media/testing/temporaryDirectory.ts";
import { ImportReport } from "../import/importReport.ts";
import { parseArea } from "../values/numbers.ts";
import { parseText } from "../values/text.ts";
import { defineOptionalColumn, defineRequiredColumn } from "./columns.ts";
import { readTable } from "./table.ts";

const COLUMNS = {
  name: defineRequiredColumn("name, название", parseText),
  note: defineOptionalColumn("note", parseText),
  area: defineRequiredColumn("area, площадь м2", parseArea),
};
const HEADER = ["name", "area"];
const WINDOWS_1251_TABLE = Buffer.from("name,area\n\xc4\xee\xec,1", "latin1");

async function writeInput(content, name) {
  const filePath = path.join(await createTemporaryDirectory(), name);
  await writeFile(filePath, content);
  return filePath;
}

async function readInput(content, { name = "table.csv", ...options } = {}) {
  const report = new ImportReport();
  const filePath = await writeInput(content, name);
  const rows = await readTable(
    filePath,
    COLUMNS,
    { encoding: "utf-8", ...options },
    report,
  );
  return { values: rows.map((row) => row.getValues()), report };
}

async function readWorkbook(sheets, options = {}) {
  const workbook = writeExcelFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })),
  );
  return readInput(await workbook.toBuffer(), {
    name: "table.xlsx",
    ...options,
  });
}

describe("a CSV file", () => {
  it.each([
    ["commas", 'name,area\nA,"24,7"\n'],
    ["semicolons and a comma in a header", "Название;Площадь, м²\nA;24,7"],
    ["tabs", "name\tother\tarea\nA\t\t24.7"],
    ["a BOM and CRLF", "\ufeffNAME,Area\r\nA,24.7\r\n"],
    ["a title", 'Prices, "January"\n\nname;area\nA;24.7'],
    ["empty rows", "name,area\n,\n  \nA,24.7\n\n"],
    ["spaces around values", 'name , area\n "A" , 24.7 '],
    ["a total row", "name,area\nA,24.7\nИтого:,24.7"],
    ["a subtotal row", "name,area\nA,24.7\nИтого по корпусу 1,24.7"],
    ["a delimiter after every row", "name,area\nA,24.7,"],
    ["a repeated header", "name,area\nname,area\nA,24.7"],
  ])("is read with %s", async (_description, content) => {
    expect((await readInput(content)).values).toEqual([
      { name: "A", area: 24.7 },
    ]);
  });

  it("keeps quotes inside an unquoted value", async () => {
    const { values } = await readInput('name,area\nЖК "Роща",1');

    expect(values[0].name).toBe('ЖК "Роща"');
  });

  it("names the line, column and value of an invalid cell", async () => {
    const { report } = await readInput(
      'Title\r\nname,Area\r\n"A\r\nB",1\r\n\r\nC,big',
    );

    expect(report.problems).toMatchObject([
      { line: 6, column: "Area", value: "big" },
    ]);
  });

  it("rejects a row that an unquoted decimal comma made too long", async () => {
    const { report } = await readInput("name,area\nA,24,7");

    expect(report.problems[0].message).toContain("3 fields");
  });

  it("rejects a row that a decimal comma shifted into its blank last cell", async () => {
    const { report } = await readInput("name,area,note\nA,24,7,\nB,30,");

    expect(report.problems).toMatchObject([{ line: 2 }]);
  });

  it("rejects a formula error in a text column", async () => {
    const { report } = await readInput("name,area\n#REF!,1");

    expect(report.problems[0].message).toContain("formula error");
  });

  it("is decoded with the given encoding", async () => {
    const { values } = await readInput(WINDOWS_1251_TABLE, {
      encoding: "windows-1251",
    });

    expect(values[0].name).toBe("Дом");
  });

  it.each([
    ["other bytes than UTF-8", WINDOWS_1251_TABLE, /UTF-8.*--encoding/],
    ["an unclosed quote", 'name,area\n"A,1\nB,2', "starts on line 2"],
    ["no header", "lorem,ipsum\n1,2", "Unknown format"],
    ["a missing column", "name,size\nA,1", 'Missing column "area"'],
    ["one column twice", "name,название,area\nA,B,1", "Ambiguous header"],
  ])("is refused with %s", async (_description, content, message) => {
    await expect(readInput(content)).rejects.toThrow(message);
  });
});

describe("an XLSX file", () => {
  it("is read from the sheet that has the header", async () => {
    const { values } = await readWorkbook({
      Cover: [["Prices"]],
      Data: [HEADER, [14, 1.234]],
    });

    expect(values).toEqual([{ name: "14", area: 1.23 }]);
  });

  it("names the sheet and row of an invalid cell", async () => {
    const { report } = await readWorkbook({
      Data: [[null], HEADER, [null], ["A", "big"]],
    });

    expect(report.problems).toMatchObject([{ sheet: "Data", line: 4 }]);
  });

  it("is refused when two sheets have the header", async () => {
    await expect(
      readWorkbook({ New: [HEADER], Old: [HEADER] }),
    ).rejects.toThrow("--sheet");
  });

  it("is read from the sheets that are named", async () => {
    const sheets = {
      A: [HEADER, ["A", 1]],
      B: [HEADER, ["B", 1]],
      C: [HEADER, ["C", 1]],
    };

    const { values } = await readWorkbook(sheets, { sheet: ["A", "C"] });

    expect(values.map(({ name }) => name)).toEqual(["A", "C"]);
  });

  it("is refused when it is not a workbook", async () => {
    await expect(
      readInput("name,area", { name: "table.xlsx" }),
    ).rejects.toThrow("Not a readable XLSX");
  });
});

it("names an unknown file format", async () => {
  await expect(readInput("", { name: "prices.pdf" })).rejects.toThrow(
    "Unknown format",
  );
});

it("refuses a file over 200 MB", async () => {
  const filePath = await writeInput("", "table.csv");
  await truncate(filePath, 201 * 1024 * 1024);

  await expect(
    readTable(filePath, COLUMNS, { encoding: "utf-8" }, new ImportReport()),
  ).rejects.toThrow("200 MB");
});
