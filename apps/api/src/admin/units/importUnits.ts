import { type ImageOptions, importImages } from "../images/importImages.ts";
import { type ImportJob, runImportTransaction } from "../import/importJob.ts";
import { formatLocation, type ImportReport } from "../import/importReport.ts";
import { getFileFormat } from "../input/inputFile.ts";
import { readTable } from "../input/table.ts";
import type { FeedOptions } from "./feedComplexes.ts";
import { UNIT_COLUMNS } from "./unitColumns.ts";
import {
  planUnitImport,
  type UnitImportPlan,
  type UnitImportOptions,
} from "./unitImportPlan.ts";
import { buildUnitRecords } from "./unitRecords.ts";
import { writeUnits } from "./writeUnits.ts";
import { readYandexFeed } from "./yandexFeed.ts";

export async function importUnits(
  job: ImportJob<UnitImportOptions & FeedOptions & ImageOptions>,
): Promise<void> {
  const { database, filePath, options, report } = job;
  const rows =
    getFileFormat(filePath) === "xml"
      ? await readYandexFeed(job)
      : await readTable(filePath, UNIT_COLUMNS, options, report);
  const records = buildUnitRecords(rows);

  // Copying images can take long, so it precedes the transaction. This first plan
  // refuses a bad file before any image is stored.
  const { matches } = await planUnitImport(database, job, rows, records);
  const images = await importImages(
    job,
    matches.flatMap(({ record: { values } }) => [
      ...(values.plan ? [values.plan] : []),
      ...(values.photos ?? []),
    ]),
  );

  await runImportTransaction(job, async (transaction) => {
    const plan = await planUnitImport(transaction, job, rows, records);
    addPlanWarnings(plan, report);
    await writeUnits(transaction, job, plan, images);
  });
}

function addPlanWarnings(
  { matches }: UnitImportPlan,
  report: ImportReport,
): void {
  const records = matches.map(({ record }) => record);

  const hasStatuses = records.some(({ values }) => values.status);
  if (!hasStatuses && report.ignoredColumns.size > 0) {
    report.addWarning(
      'There is no status column, so new units are available. If an ignored column holds statuses, rename it to "status"',
    );
  }

  const retainedCount = matches.filter(
    ({ record, stored }) =>
      !record.values.status && stored && stored.status !== "available",
  ).length;
  if (retainedCount > 0) {
    report.addWarning(
      `Units that stay reserved or sold because the file gives no status: ${retainedCount}`,
    );
  }

  // A merged cell has its value in the first row only.
  const complexesWithBuildings = new Set(
    records
      .filter(({ values }) => values.building)
      .map((record) => record.complexKey),
  );
  const [firstBlank, ...otherBlanks] = records.filter(
    ({ values, complexKey }) =>
      !values.building && complexesWithBuildings.has(complexKey),
  );
  if (firstBlank) {
    report.addWarning(
      `Units without a building in a complex that has buildings: ${otherBlanks.length + 1}, the first on ${formatLocation(firstBlank.row.location)}`,
    );
  }
}
