import type { Transaction } from "@novosel/database";
import { TransactionRollbackError } from "drizzle-orm";
import type { DatabaseContext } from "../context.ts";
import { runExclusiveTransaction } from "../database.ts";
import { CommandError } from "../errors.ts";
import type { Columns } from "../input/columns.ts";
import type { InputRow } from "../input/inputRow.ts";
import { readTable, type TableOptions } from "../input/table.ts";
import type { ImportReport } from "./importReport.ts";
import type { ReportOptions } from "./printReport.ts";
import type { ProgressListener } from "./progress.ts";

export interface ImportOptions extends TableOptions, ReportOptions {
  skipInvalid?: boolean;
}

/** One run of an import command. */
export interface ImportJob<Options = unknown> extends DatabaseContext {
  filePath: string;
  options: ImportOptions & Options;
  report: ImportReport;
  reportProgress: ProgressListener;
}

export async function readNonEmptyTable<Definition extends Columns>(
  { filePath, options, report }: ImportJob,
  columns: Definition,
): Promise<InputRow<Definition>[]> {
  const rows = await readTable(filePath, columns, options, report);
  if (rows.length === 0) throw new CommandError(`${filePath} has no data rows`);
  return rows;
}

/** Runs write in one transaction, which is rolled back on an invalid row and in a dry run. */
export async function runImportTransaction(
  { database, options, report }: ImportJob,
  write: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  try {
    await runExclusiveTransaction(database, async (transaction) => {
      await write(transaction);
      if (!options.skipInvalid) report.assertNoProblems();
      if (options.dryRun) transaction.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
}
