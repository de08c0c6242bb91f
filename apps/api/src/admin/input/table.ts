import { CommandError } from "../errors.ts";
import type { ImportReport } from "../import/importReport.ts";
import { formatCell } from "../values/text.ts";
import { type Columns, isBlankCell } from "./columns.ts";
import { parseCsvSheet } from "./csvSheet.ts";
import {
  findHeader,
  getMissingColumns,
  type Header,
  validateHeader,
} from "./header.ts";
import { getFileFormat, readBinaryFile, readTextFile } from "./inputFile.ts";
import { type Field, Row } from "./row.ts";
import type { Sheet, SheetRow } from "./sheet.ts";
import { parseXlsxSheets } from "./xlsxSheets.ts";

const TOTAL_ROW_LABEL = /^(итого|всего|(grand )?totals?)\s*:?$/i;

export interface TableOptions {
  encoding: string;
  /** The XLSX sheets to read. */
  sheet?: string[];
}

/** Reads a CSV or XLSX file. Invalid rows are returned too, with their problems in the report. */
export async function readTable<Definition extends Columns>(
  filePath: string,
  columns: Definition,
  options: TableOptions,
  report: ImportReport,
): Promise<Row<Definition>[]> {
  const sheets = await readSheets(filePath, columns, options);
  const selectedSheets = options.sheet
    ? options.sheet.map((name) => getSheet(sheets, name))
    : selectDefaultSheets(sheets, columns);

  for (const sheet of sheets) {
    if (hasContent(sheet) && !selectedSheets.includes(sheet)) {
      report.addWarning(`Sheet "${sheet.name}" is ignored`);
    }
  }
  return selectedSheets
    .filter(hasContent)
    .flatMap((sheet) => parseSheet(sheet, columns, report));
}

async function readSheets(
  filePath: string,
  columns: Columns,
  { encoding }: TableOptions,
): Promise<Sheet[]> {
  switch (getFileFormat(filePath)) {
    case "csv":
      return [parseCsvSheet(await readTextFile(filePath, encoding), columns)];
    case "xlsx":
      return parseXlsxSheets(await readBinaryFile(filePath));
    case "xml":
      throw new CommandError(`${filePath} is XML: expected CSV or XLSX`);
  }
}

function getSheet(sheets: Sheet[], name: string): Sheet {
  const sheet = sheets.find((candidate) => candidate.name === name);
  if (!sheet) throw new CommandError(`The file has no sheet "${name}"`);
  return sheet;
}

/** A second sheet with the same columns may be another building or last year's prices. */
function selectDefaultSheets(sheets: Sheet[], columns: Columns): Sheet[] {
  const tableSheets = sheets.filter(
    ({ rows }) =>
      getMissingColumns(findHeader(rows, columns), columns).length === 0,
  );
  if (tableSheets.length > 1) {
    const names = tableSheets.map(({ name }) => `"${name}"`).join(", ");
    throw new CommandError(
      `Sheets ${names} all have the expected columns: name each one to import with --sheet`,
    );
  }
  return tableSheets.length === 1
    ? tableSheets
    : sheets.filter(hasContent).slice(0, 1);
}

function parseSheet<Definition extends Columns>(
  sheet: Sheet,
  columns: Definition,
  report: ImportReport,
): Row<Definition>[] {
  const header = findHeader(sheet.rows, columns);
  validateHeader(header, columns);
  const dataRows = sheet.rows.filter(
    (row) => row.line > header.line && isDataRow(row, header),
  );
  reportIgnoredColumns(header, dataRows, report);

  return dataRows.map(({ line, cells }) => {
    const fields: Partial<Record<keyof Definition, Field>> = {};
    for (const { key, index, text } of header.matches) {
      fields[key as keyof Definition] = {
        header: text,
        cell: cells[index] ?? null,
      };
    }
    const row = new Row({ sheet: sheet.name, line }, columns, fields, report);
    if (!cells.slice(header.texts.length).every(isBlankCell)) {
      row.rejectField(
        { header: String(cells.length), cell: cells.at(-1) ?? null },
        `the row has ${cells.length} fields and the header ${header.texts.length}: put a value that contains the delimiter in quotes`,
      );
    }
    return row;
  });
}

/** Excludes empty rows, total rows and repeats of the header. */
function isDataRow({ cells }: SheetRow, header: Header): boolean {
  const firstCell = cells.find((cell) => !isBlankCell(cell)) ?? null;
  return (
    firstCell !== null &&
    !TOTAL_ROW_LABEL.test(formatCell(firstCell)) &&
    !header.matches.every(({ index, text }) => cells[index] === text)
  );
}

function reportIgnoredColumns(
  header: Header,
  dataRows: SheetRow[],
  report: ImportReport,
): void {
  for (const [index, text] of header.texts.entries()) {
    if (header.matches.some((match) => match.index === index)) continue;
    if (text !== "") {
      report.ignoredColumns.add(text);
    } else if (
      dataRows.some(({ cells }) => !isBlankCell(cells[index] ?? null))
    ) {
      report.ignoredColumns.add(`column ${index + 1}, without a header`);
    }
  }
}

function hasContent({ rows }: Sheet): boolean {
  return rows.some(({ cells }) => !cells.every(isBlankCell));
}
