import { InvalidValueError } from "../errors.ts";
import { type Cell, foldText, parseText } from "./text.ts";

const MAX_ROUBLES = 1_000_000_000_000;
const MAX_AREA_M2 = 1_000_000;

const CURRENCY = /^(₽|rub|rur)|(₽|rub(les?)?|rur|roubles?|руб(лей)?|р)\.?$/g;
const AREA_UNIT = /(м2|m2|кв\.?м|м\.?кв|sq\.?m)\.?$/;

/** "1,234" and "1.234" read as either a thousand or a fraction. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const COMMA_GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const POINT_GROUPED_NUMBER = /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;
const UNGROUPED_NUMBER = /^\d+([.,]\d+)?$/;
const EXPONENT_NUMBER = /^\d(?:[.,](\d+))?e([+-]?\d+)$/;

/** Returns whole roubles. */
export function parseRoubles(cell: Cell): number {
  return Math.round(parseExactRoubles(cell));
}

/** Money has no third decimal, so "520,000" is not ambiguous. */
export function parseExactRoubles(cell: Cell): number {
  const amount =
    typeof cell === "number"
      ? cell
      : parseDecimal(removeSpaces(cell).replace(CURRENCY, ""));
  if (!(amount >= 0 && amount <= MAX_ROUBLES)) {
    throw new InvalidValueError(
      "expected an amount in roubles, such as 6 790 000",
    );
  }
  return amount;
}

/** Returns square metres, rounded to hundredths. */
export function parseArea(cell: Cell): number {
  const area = typeof cell === "number" ? cell : parseAreaText(cell);
  if (!(area >= 0 && area <= MAX_AREA_M2)) {
    throw new InvalidValueError("expected square metres, such as 58.35");
  }
  return Math.round(area * 100) / 100;
}

function parseAreaText(cell: Cell): number {
  const text = removeSpaces(cell).replace(AREA_UNIT, "");
  if (AMBIGUOUS_NUMBER.test(text)) {
    throw new InvalidValueError(
      "the separator may mark thousands or decimals: write at most two decimals and no thousands separator",
    );
  }
  return parseDecimal(text);
}

/** Returns NaN unless text is an integer from min to max. */
export function parseInteger(text: string, min: number, max: number): number {
  const plainText = text.replace(/^[−–]/, "-").replace(/[.,]0+$/, "");
  const value = /^-?\d+$/.test(plainText) ? Number(plainText) : NaN;
  return value >= min && value <= max ? value : NaN;
}

/** Returns NaN when text is not a number. */
function parseDecimal(text: string): number {
  if (EXPONENT_NUMBER.test(text)) return parseExponentNumber(text);
  if (COMMA_GROUPED_NUMBER.test(text)) return Number(text.replaceAll(",", ""));
  if (POINT_GROUPED_NUMBER.test(text)) {
    return Number(text.replaceAll(".", "").replace(",", "."));
  }
  return UNGROUPED_NUMBER.test(text) ? Number(text.replace(",", ".")) : NaN;
}

/** A spreadsheet saves 13,420,500 as "1.34E+07" when its column is narrow. */
function parseExponentNumber(text: string): number {
  const [, decimals = "", exponent] = EXPONENT_NUMBER.exec(text) ?? [];
  if (decimals.length < Number(exponent)) {
    throw new InvalidValueError(
      "exponent notation may have lost digits: format the column as a number and save the file again",
    );
  }
  return Number(text.replace(",", "."));
}

/** A space between digits is removed only before a group of three, so "24 7" stays invalid. */
function removeSpaces(cell: Cell): string {
  return foldText(parseText(cell))
    .replace(/(?<=\d)[ '’](?=\d{3}(?!\d))/g, "")
    .replace(/(?<!\d) | (?!\d)/g, "");
}

export function isSquareMetreUnit(text: string): boolean {
  return removeSpaces(text).replace(AREA_UNIT, "") === "";
}
