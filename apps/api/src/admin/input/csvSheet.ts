import { CsvError, type Options, parse } from "csv-parse/sync";
import { CommandError } from "../errors.ts";
import type { Columns } from "./columns.ts";
import { findHeader, MAX_HEADER_ROW_COUNT } from "./header.ts";
import type { Sheet, SheetRow } from "./sheet.ts";

const DELIMITERS = [",", ";", "\t"];

/** The delimiter is the one under which the header has the most known columns. */
export function parseCsvSheet(text: string, columns: Columns): Sheet {
  const columnCounts = DELIMITERS.map((delimiter) => {
    const rows = parseRows(text, {
      delimiter,
      to_line: MAX_HEADER_ROW_COUNT,
      skip_records_with_error: true,
    });
    return findHeader(rows, columns)?.matches.length ?? 0;
  });
  const delimiter = DELIMITERS[columnCounts.indexOf(Math.max(...columnCounts))];
  return { rows: parseRows(text, { delimiter }) };
}

function parseRows(text: string, options: Options): SheetRow[] {
  const rows: SheetRow[] = [];
  let line = 1;
  try {
    parse(text, {
      ...options,
      trim: true,
      relax_column_count: true,
      relax_quotes: true,
      on_record(cells: string[], { lines }) {
        rows.push({ line, cells });
        line = lines + 1;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new CommandError(
      `Invalid CSV in the row that starts on line ${line}: ${error.message}`,
    );
  }
  return rows;
}
