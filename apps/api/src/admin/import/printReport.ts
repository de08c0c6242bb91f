import type { Terminal } from "../context.ts";
import { formatLocation, type ImportReport } from "./importReport.ts";

const MAX_PRINTED_LINES = 100;
const MAX_PRINTED_VALUE_LENGTH = 80;

export interface ReportOptions {
  json?: boolean;
  dryRun?: boolean;
}

/** errorMessage is set when the import failed, and then there are no counts. */
export function printReport(
  terminal: Terminal,
  report: ImportReport,
  { json, dryRun = false }: ReportOptions,
  errorMessage?: string,
): void {
  const counts = {
    ...report.counts,
    skipped: report.skippedRows.length + report.invalidRowCount,
  };
  if (json) {
    const result = {
      ...(errorMessage === undefined ? counts : { error: errorMessage }),
      dryRun,
      problems: report.problems,
      skippedRows: report.skippedRows,
      warnings: report.warnings,
      ignoredColumns: [...report.ignoredColumns],
    };
    terminal.writeOutput(`${JSON.stringify(result, null, 2)}\n`);
    return;
  }

  for (const line of formatDetails(report)) terminal.writeError(`${line}\n`);
  if (errorMessage === undefined) {
    const summary = Object.entries(counts)
      .map(([name, count]) => `${count} ${name}`)
      .join(", ");
    const prefix = dryRun ? "Dry run, nothing was written" : "Imported";
    terminal.writeOutput(`${prefix}: ${summary}\n`);
  }
}

function formatDetails(report: ImportReport): string[] {
  const ignoredColumns = [...report.ignoredColumns].map(quoteValue).join(", ");
  return [
    ...(ignoredColumns ? [`Ignored columns: ${ignoredColumns}`] : []),
    ...truncateLines(
      report.skippedRows.map(
        (row) => `Skipped ${formatLocation(row)}: ${row.reason}`,
      ),
    ),
    ...truncateLines(report.warnings.map((warning) => `Warning: ${warning}`)),
    ...truncateLines(
      report.problems.map(
        (problem) =>
          `Invalid ${formatLocation(problem)}, column ${quoteValue(problem.column)}, value ${quoteValue(problem.value)}: ${problem.message}`,
      ),
    ),
  ];
}

function truncateLines(lines: string[]): string[] {
  const omittedCount = lines.length - MAX_PRINTED_LINES;
  if (omittedCount <= 0) return lines;
  return [
    ...lines.slice(0, MAX_PRINTED_LINES),
    `... and ${omittedCount} more; --json lists all`,
  ];
}

/** JSON quoting keeps a file's control characters away from the terminal. */
function quoteValue(value: string): string {
  return JSON.stringify(
    value.length > MAX_PRINTED_VALUE_LENGTH
      ? `${value.slice(0, MAX_PRINTED_VALUE_LENGTH)}...`
      : value,
  );
}
