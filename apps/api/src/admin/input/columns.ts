import { InvalidValueError } from "../errors.ts";
import type { Cell } from "../values/text.ts";

const BLANK_CELL = /^[\s\p{Cc}\u200b]*(\p{Pd}|n\/a|н\/д)?\s*$/iu;
const SPREADSHEET_ERROR = /^#(n\/a|н\/д|[\p{L}/0]+[!?])$/iu;

export interface Column<Value> {
  /** The first header is the documented one. Case, spaces and punctuation are ignored. */
  headers: string[];
  isRequired: boolean;
  /** cell is null when blank and undefined when the file has no such column. */
  parse(cell: Cell | null | undefined): Value;
}

export type Columns = Record<string, Column<unknown>>;

export type ColumnValues<Definition extends Columns> = {
  [Key in keyof Definition]: ReturnType<Definition[Key]["parse"]>;
};

/** headers is a comma-separated list. */
export function defineRequiredColumn<Value>(
  headers: string,
  parseCell: (cell: Cell) => Value,
): Column<Value> {
  return {
    headers: headers.split(", "),
    isRequired: true,
    parse(cell) {
      if (cell === null || cell === undefined) {
        throw new InvalidValueError("a value is required");
      }
      return parseCell(cell);
    },
  };
}

/** The value is null when the cell is blank and undefined when the file has no such column. */
export function defineOptionalColumn<Value>(
  headers: string,
  parseCell: (cell: Cell) => Value,
): Column<Value | null | undefined> {
  return {
    headers: headers.split(", "),
    isRequired: false,
    parse: (cell) =>
      cell === null || cell === undefined ? cell : parseCell(cell),
  };
}

/** Returns headers, followed by each of them with each unit, such as "price rub". */
export function addHeaderUnits(headers: string, units: string[]): string {
  const headersWithUnits = units.flatMap((unit) =>
    headers.split(", ").map((header) => `${header} ${unit}`),
  );
  return [headers, ...headersWithUnits].join(", ");
}

export const ROUBLE_UNITS = ["₽", "rub", "rur", "руб", "р", "в рублях"];
export const AREA_UNITS = ["m2", "sq m", "м2", "кв м"];

export function isBlankCell(cell: Cell | null): cell is null {
  return cell === null || (typeof cell === "string" && BLANK_CELL.test(cell));
}

export function parseColumn<Value>(
  column: Column<Value>,
  cell: Cell | null | undefined,
): Value {
  if (typeof cell === "string" && SPREADSHEET_ERROR.test(cell)) {
    throw new InvalidValueError("the cell holds a spreadsheet formula error");
  }
  return column.parse(cell !== undefined && isBlankCell(cell) ? null : cell);
}

/** Converts a blank cell to blankValue. An absent column stays undefined, which leaves stored data as it is. */
export function replaceBlank<Value>(
  value: Value | null | undefined,
  blankValue: Value,
): Value | undefined {
  return value === null ? blankValue : value;
}
