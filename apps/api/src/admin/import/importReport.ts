import { CommandError } from "../errors.ts";

export interface Location {
  sheet?: string;
  line: number;
  /** The internal-id of a feed offer; a whole feed may be one line. */
  offer?: string;
}

export interface Problem extends Location {
  column: string;
  value: string;
  message: string;
}

export interface SkippedRow extends Location {
  reason: string;
}

export type ChangeKind = "created" | "updated" | "unchanged";

export type Counts = Record<ChangeKind, number> & {
  unlisted?: number;
  removed?: number;
};

export function formatLocation({ sheet, line, offer }: Location): string {
  const sheetPrefix = sheet === undefined ? "" : `sheet "${sheet}", `;
  const offerSuffix = offer ? ` (offer ${JSON.stringify(offer)})` : "";
  return `${sheetPrefix}line ${line}${offerSuffix}`;
}

/** Collects what an import found. A repeated problem or warning is kept once, so checks may run twice. */
export class ImportReport {
  readonly counts: Counts = { created: 0, updated: 0, unchanged: 0 };
  /** Valid rows that are not imported, such as rentals. */
  readonly skippedRows: SkippedRow[] = [];
  readonly ignoredColumns = new Set<string>();
  private readonly problemsByKey = new Map<string, Problem>();
  private readonly warningSet = new Set<string>();

  get problems(): Problem[] {
    return [...this.problemsByKey.values()].sort(
      (left, right) =>
        (left.sheet ?? "").localeCompare(right.sheet ?? "") ||
        left.line - right.line,
    );
  }

  get warnings(): string[] {
    return [...this.warningSet];
  }

  get invalidRowCount(): number {
    return new Set(this.problems.map(formatLocation)).size;
  }

  addProblem(problem: Problem): void {
    this.problemsByKey.set(JSON.stringify(problem), problem);
  }

  addWarning(message: string): void {
    this.warningSet.add(message);
  }

  assertNoProblems(remedy = "correct the file"): void {
    if (this.problemsByKey.size > 0) {
      throw new CommandError(
        `Invalid rows: ${this.invalidRowCount}. Nothing was imported: ${remedy}`,
      );
    }
  }
}
