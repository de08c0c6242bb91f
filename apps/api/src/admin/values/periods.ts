import { DateTime, Info } from "luxon";
import { InvalidValueError } from "../errors.ts";
import { type Cell, foldText, formatCell, normalizeKeyword } from "./text.ts";

const ROMAN_QUARTERS = ["i", "ii", "iii", "iv"];
const COMPLETED_KEYWORDS = [
  "сдан",
  "сдана",
  "сдано",
  "домсдан",
  "готов",
  "ready",
  "completed",
];

const QUARTER = "(?<quarter>[1-4]|iv|i{1,3})(?:st|nd|rd|th|ый|ой|ий|й)?";
const QUARTER_WORD = "(?:quarter|qtr|q|квартал|кв)";
const YEAR = "(?<year>(?:19|20)?\\d\\d)(?:года|год|г)?";
const FULL_YEAR = "(?<year>(?:19|20)\\d\\d)(?:года|год|г)?";
/** These match the output of normalizeKeyword, which has no spaces or punctuation. */
const QUARTER_PATTERNS = [
  `${FULL_YEAR}${QUARTER_WORD}${QUARTER}`,
  `${FULL_YEAR}${QUARTER}${QUARTER_WORD}`,
  `${QUARTER}${QUARTER_WORD}(?:of)?${YEAR}`,
  `${QUARTER_WORD}${QUARTER}${YEAR}`,
].map((pattern) => new RegExp(`^${pattern}$`));

/** Without its separator, "I-II" would read as "III". */
const ROMAN_RANGE = /\bi+[^\p{L}\p{N}]+[iv]+\b/iu;

/** Formats such as "1/2/2027" are absent because their order of day and month is ambiguous. */
const DATE_FORMATS = ["yyyy-MM-dd", "d.M.yyyy"];
/** "3.2027" is a month in a month column, but may be a quarter in a quarter column. */
const MONTH_FORMATS = ["yyyy-M", "yyyy/M", "M.yyyy", "M/yyyy"];
const MONTH_NAMES = ["en", "ru"].flatMap((locale) =>
  Info.months("long", { locale }).map(foldText),
);

/** Returns "YYYY-Qn", or null for a word such as "ready", which names no quarter. */
export function parseCompletionQuarter(cell: Cell): string | null {
  const keyword = normalizeKeyword(formatCell(cell));
  if (COMPLETED_KEYWORDS.includes(keyword)) return null;

  if (ROMAN_RANGE.test(formatCell(cell))) {
    throw new InvalidValueError("expected a quarter, not a range of quarters");
  }

  for (const pattern of QUARTER_PATTERNS) {
    const { year, quarter } = pattern.exec(keyword)?.groups ?? {};
    if (year && quarter) {
      const quarterNumber = ROMAN_QUARTERS.indexOf(quarter) + 1 || quarter;
      return `${year.padStart(4, "20")}-Q${quarterNumber}`;
    }
  }
  const date = parseDateCell(cell, DATE_FORMATS);
  if (date) return `${date.year}-Q${date.quarter}`;

  throw new InvalidValueError(
    'expected a quarter from 1 to 4 and a year, such as 2027-Q3 or "3 кв. 2027"',
  );
}

/** Returns "YYYY-MM". */
export function parseMonth(cell: Cell): string {
  const date = parseDateCell(cell, [...MONTH_FORMATS, ...DATE_FORMATS]);
  if (!date) throw new InvalidValueError("expected a month, such as 2027-01");
  return date.toFormat("yyyy-MM");
}

function parseDateCell(cell: Cell, formats: string[]): DateTime | undefined {
  const text = foldText(formatCell(cell)).replace(/\s*(года|г\.?)$/, "");
  const dates = [
    ...formats.map((format) =>
      DateTime.fromFormat(text, format, { zone: "utc" }),
    ),
    parseNamedMonth(text),
  ];
  return dates.find((date) => date && date.year >= 1900 && date.year < 2100);
}

/** Parses "february 2027", and abbreviations such as the "фев.27" that Excel saves. */
function parseNamedMonth(text: string): DateTime | undefined {
  const [, name, year] = /^(\p{L}{3,})[ .-]*(\d\d|\d{4})$/u.exec(text) ?? [];
  if (!name || !year) return undefined;
  const index = MONTH_NAMES.findIndex((monthName) =>
    monthName.startsWith(name),
  );
  if (index === -1) return undefined;
  return DateTime.utc(Number(year.padStart(4, "20")), (index % 12) + 1);
}
