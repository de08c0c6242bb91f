import { InvalidValueError } from "../errors.ts";
import type { ImportReport, Location } from "../import/importReport.ts";
import { type Cell, formatCell } from "../values/text.ts";
import { type Columns, type ColumnValues, parseColumn } from "./columns.ts";

/** A cell with the header, or the XML path, under which the file has it. */
export interface Field {
  header: string;
  cell: Cell | null;
}

/** One table row or feed offer. Parsing and `reject` add its problems to the report. */
export class InputRow<Definition extends Columns> {
  /** The values that could be parsed. */
  readonly parsedValues: Partial<ColumnValues<Definition>> = {};
  isValid = true;

  constructor(
    readonly location: Location,
    private readonly columns: Definition,
    private readonly fields: Partial<Record<keyof Definition, Field>>,
    private readonly report: ImportReport,
  ) {
    for (const [key, column] of Object.entries(columns)) {
      try {
        const value = parseColumn(column, fields[key]?.cell);
        (this.parsedValues as Record<string, unknown>)[key] = value;
      } catch (error) {
        if (!(error instanceof InvalidValueError)) throw error;
        this.reject(key, error.message);
      }
    }
  }

  /** Returns null when the row has a problem. */
  getValues(): ColumnValues<Definition> | null {
    return this.isValid
      ? (this.parsedValues as ColumnValues<Definition>)
      : null;
  }

  reject(key: keyof Definition & string, message: string): void {
    const header = this.columns[key]?.headers[0] ?? key;
    this.rejectField(this.fields[key] ?? { header, cell: null }, message);
  }

  rejectField({ header, cell }: Field, message: string): void {
    this.isValid = false;
    this.report.addProblem({
      ...this.location,
      column: header,
      value: formatCell(cell ?? ""),
      message,
    });
  }
}

/** Yields the rows that have no problem when their turn comes. */
export function* iterateValidRows<Definition extends Columns>(
  rows: InputRow<Definition>[],
): Generator<[InputRow<Definition>, ColumnValues<Definition>]> {
  for (const row of rows) {
    const values = row.getValues();
    if (values) yield [row, values];
  }
}
