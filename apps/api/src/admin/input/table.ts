import { CommandError } from "../errors.ts";
import type { ImportReport } from "../import/importReport.ts";
import { formatCell } from "../values/text.ts";
import { type Columns, isBlankCell } from "./columns.ts";
import { parseCsvSheet } from "./csvSheet.ts";
import { findHeader, type Header, validateHeader } from "./header.ts";
import { getFileFormat, readBinaryFile, readTextFile } from "./inputFile.ts";
import { type Field, InputRow } from "./inputRow.ts";
import { selectSheets } from "./selectSheets.ts";
import type { Sheet, SheetRow } from "./sheet.ts";
import { parseXlsxSheets } from "./xlsxSheets.ts";

const TOTAL_ROW_LABEL =
  /^(итого( .*)?|всего( по .*)?|(grand |sub)?totals?)\s*:?$/i;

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
): Promise<InputRow<Definition>[]> {
  const sheets = await readSheets(filePath, columns, options);
  return selectSheets(sheets, columns, options.sheet, report).flatMap((sheet) =>
    parseSheet(sheet, columns, report),
  );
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

function parseSheet<Definition extends Columns>(
  sheet: Sheet,
  columns: Definition,
  report: ImportReport,
): InputRow<Definition>[] {
  const header = findHeader(sheet.rows, columns);
  validateHeader(header, columns);
  const dataRows = sheet.rows.filter(
    (row) => row.line > header.line && isDataRow(row, header),
  );
  reportIgnoredColumns(header, dataRows, report);
  // A blank extra field is harmless only when the exporter ends every row with a delimiter.
  const columnCount = header.texts.length;
  const hasTrailingDelimiters = dataRows.every(
    ({ cells }) => cells.length > columnCount,
  );

  return dataRows.map(({ line, cells }) => {
    const fields: Partial<Record<keyof Definition, Field>> = {};
    for (const { key, index, text } of header.matches) {
      fields[key as keyof Definition] = {
        header: text,
        cell: cells[index] ?? null,
      };
    }
    const row = new InputRow(
      { sheet: sheet.name, line },
      columns,
      fields,
      report,
    );
    const extraCells = cells.slice(columnCount);
    const isPadding = hasTrailingDelimiters && extraCells.every(isBlankCell);
    if (extraCells.length > 0 && !isPadding) {
      row.rejectField(
        { header: String(cells.length), cell: cells.at(-1) ?? null },
        `the row has ${cells.length} fields and the header ${columnCount}: put a value that contains the delimiter in quotes`,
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
