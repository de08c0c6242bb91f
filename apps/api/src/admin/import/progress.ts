import type { Terminal } from "../context.ts";

const PROGRESS_INTERVAL_MS = 2000;

export type ProgressListener = (
  stage: string,
  doneCount: number,
  totalCount: number,
) => void;

/** Prints at most one line per interval, so a short run prints none. */
export function createProgressPrinter(terminal: Terminal): ProgressListener {
  let lastPrintTime = Date.now();
  return (stage, doneCount, totalCount) => {
    if (Date.now() - lastPrintTime < PROGRESS_INTERVAL_MS) return;
    lastPrintTime = Date.now();
    terminal.writeError(`${stage}: ${doneCount} of ${totalCount}\n`);
  };
}
