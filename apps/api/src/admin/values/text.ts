import { stripVTControlCharacters } from "node:util";
import { InvalidValueError } from "../errors.ts";

const MAX_TEXT_LENGTH = 300;
const MAX_PARAGRAPHS_LENGTH = 10_000;

/** Excel turns a typed "1.2" or "1-2" into a date, and saves that to CSV as "01.фев" or "2-Jan". */
const DAY_AND_MONTH =
  /^\d{1,2}[.-](янв|фев|мар|апр|май|июн|июл|авг|сен|окт|ноя|дек|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)$/i;
const STORED_DATE_MESSAGE =
  "the spreadsheet stored a date: format the column as text and enter the value again";

/** Only an XLSX file has number and date cells. */
export type Cell = string | number | Date;

export function formatCell(cell: Cell): string {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell);
}

/** Returns the text with its line breaks, and without control characters or repeated spaces. */
export function parseParagraphs(cell: Cell): string {
  if (cell instanceof Date) throw new InvalidValueError(STORED_DATE_MESSAGE);
  const text = stripVTControlCharacters(String(cell))
    .normalize("NFC")
    .replace(/[^\S\n]+/g, " ")
    .replace(/(?!\n)[\p{Cc}\u00ad\u200b]/gu, "")
    .replace(/ ?\n ?/g, "\n")
    .trim();
  return validateLength(text, MAX_PARAGRAPHS_LENGTH);
}

export function parseText(cell: Cell): string {
  const text = parseParagraphs(cell).replace(/\n+/g, " ");
  return validateLength(text, MAX_TEXT_LENGTH);
}

/** Parses a building, section or unit number, which exporters of numeric columns write as "14.0". */
export function parseIdentifier(cell: Cell): string {
  const text = parseText(cell);
  if (DAY_AND_MONTH.test(text))
    throw new InvalidValueError(STORED_DATE_MESSAGE);
  return text.replace(/^(\d+)\.0$/, "$1");
}

/** Splits on line breaks and "|". */
export function parseList(cell: Cell): string[] {
  return parseParagraphs(cell)
    .split(/[\n|]/)
    .map((element) => element.trim())
    .filter((element) => element !== "");
}

/** Returns the form in which values are compared: lower case, "е" for "ё", plain characters. */
export function foldText(text: string): string {
  return text.normalize("NFKC").toLowerCase().replaceAll("ё", "е").trim();
}

/** Also drops spaces and punctuation. "#", "%" and currency signs change a header's meaning, so they stay. */
export function normalizeKeyword(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}\p{Sc}#%]/gu, "");
}

function validateLength(text: string, maxLength: number): string {
  if (text.length > maxLength) {
    throw new InvalidValueError(`expected at most ${maxLength} characters`);
  }
  return text;
}
