import { CommandError } from "../errors.ts";
import type { ImportReport } from "../import/importReport.ts";
import { type Columns, isBlankCell } from "./columns.ts";
import { findHeader, getMissingColumns } from "./header.ts";
import type { Sheet } from "./sheet.ts";

/** Returns the sheets to import, and warns about the others. sheetNames come from --sheet. */
export function selectSheets(
  sheets: Sheet[],
  columns: Columns,
  sheetNames: string[] | undefined,
  report: ImportReport,
): Sheet[] {
  const selectedSheets = sheetNames
    ? sheetNames.map((name) => getSheet(sheets, name))
    : selectDefaultSheets(sheets, columns);

  for (const sheet of sheets) {
    if (hasContent(sheet) && !selectedSheets.includes(sheet)) {
      report.addWarning(`Sheet "${sheet.name}" is ignored`);
    }
  }
  return selectedSheets.filter(hasContent);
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

function hasContent({ rows }: Sheet): boolean {
  return rows.some(({ cells }) => !cells.every(isBlankCell));
}
