import type { Cell } from "../values/text.ts";

export interface SheetRow {
  /** The 1-based line, or spreadsheet row, on which the row starts. */
  line: number;
  cells: (Cell | null)[];
}

export interface Sheet {
  /** Undefined for a CSV file. */
  name?: string;
  rows: SheetRow[];
}
