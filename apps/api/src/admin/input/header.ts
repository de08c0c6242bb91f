import { CommandError } from "../errors.ts";
import { formatCell, normalizeKeyword } from "../values/text.ts";
import type { Columns } from "./columns.ts";
import type { SheetRow } from "./sheet.ts";

/** The header is one of the first rows; those above it are titles. */
export const MAX_HEADER_ROW_COUNT = 50;

export interface Header {
  line: number;
  texts: string[];
  matches: { key: string; index: number; text: string }[];
}

/** Returns the first of the rows that name the most columns, or null when no row names any. */
export function findHeader(rows: SheetRow[], columns: Columns): Header | null {
  const keysByKeyword = new Map(
    Object.entries(columns).flatMap(([key, { headers }]) =>
      headers.map((header) => [normalizeKeyword(header), key] as const),
    ),
  );

  let bestHeader: Header | null = null;
  for (const { line, cells } of rows.slice(0, MAX_HEADER_ROW_COUNT)) {
    const texts = cells.map((cell) => formatCell(cell ?? ""));
    const matches = texts.flatMap((text, index) => {
      const key = keysByKeyword.get(normalizeKeyword(text));
      return key ? [{ key, index, text }] : [];
    });
    if (matches.length > (bestHeader?.matches.length ?? 0)) {
      bestHeader = { line, texts, matches };
    }
  }
  return bestHeader;
}

export function getMissingColumns(
  header: Header | null,
  columns: Columns,
): string[] {
  return Object.entries(columns)
    .filter(([, column]) => column.isRequired)
    .filter(([key]) => !header?.matches.some((match) => match.key === key))
    .map(([, column]) => `"${column.headers[0]}"`);
}

export function validateHeader(
  header: Header | null,
  columns: Columns,
): asserts header is Header {
  const missingColumns = getMissingColumns(header, columns).join(", ");
  if (!header) {
    throw new CommandError(
      `Unknown format: no header with the columns ${missingColumns} in the first ${MAX_HEADER_ROW_COUNT} rows`,
    );
  }
  if (missingColumns) {
    throw new CommandError(
      `Missing column ${missingColumns}: the header on line ${header.line} has ${JSON.stringify(header.texts)}`,
    );
  }
  for (const match of header.matches) {
    const firstMatch = header.matches.find(({ key }) => key === match.key);
    if (firstMatch && firstMatch !== match) {
      throw new CommandError(
        `Ambiguous header on line ${header.line}: columns "${firstMatch.text}" and "${match.text}" both mean "${columns[match.key]?.headers[0]}"; rename the one to ignore`,
      );
    }
  }
}
