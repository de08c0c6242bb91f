import type { Terminal } from "../context.ts";

type ListRow = Record<string, string | number | boolean | null>;

/** Prints tab-separated rows under a header, or a JSON array. */
export function printList(
  terminal: Terminal,
  rows: ListRow[],
  isJson = false,
): void {
  const [firstRow] = rows;
  if (isJson) {
    terminal.writeOutput(`${JSON.stringify(rows, null, 2)}\n`);
  } else if (firstRow) {
    const lines = [Object.keys(firstRow), ...rows.map(Object.values)];
    terminal.writeOutput(lines.map((line) => `${line.join("\t")}\n`).join(""));
  } else {
    terminal.writeError("None found\n");
  }
}
