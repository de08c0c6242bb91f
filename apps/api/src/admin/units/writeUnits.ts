import { type Transaction, units } from "@novosel/database";
import { getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { isAnyId } from "../../infra/database/isAnyId.ts";
import type { ImportedImages } from "../images/importedImages.ts";
import { getChangeKind } from "../import/changeKind.ts";
import type { ImportJob } from "../import/importJob.ts";
import { collectCharacteristics } from "./characteristics.ts";
import { saveComplex } from "./saveComplex.ts";
import type { StoredUnit } from "./storedUnits.ts";
import type { UnitImportPlan, UnitImportOptions } from "./unitImportPlan.ts";
import type { UnitRecord } from "./unitRecords.ts";

/** PostgreSQL accepts 65,535 parameters per statement. */
const BATCH_SIZE = 1000;

type NewUnit = typeof units.$inferInsert;

export async function writeUnits(
  transaction: Transaction,
  job: ImportJob<UnitImportOptions>,
  plan: UnitImportPlan,
  images: ImportedImages,
): Promise<void> {
  const { sourceName } = job.options;
  const updatedAt = new Date();
  const changedUnits: NewUnit[] = [];
  for (const { record, stored } of plan.matches) {
    const complex = await saveComplex(transaction, record, plan.complexesByKey);
    const values = {
      ...buildUnitValues(record, stored, images),
      complexId: complex.id,
    };
    const changeKind = getChangeKind(stored, values);
    job.report.counts[changeKind]++;
    if (changeKind !== "unchanged") {
      changedUnits.push({ ...values, sourceName, updatedAt });
    }
  }

  for (let index = 0; index < changedUnits.length; index += BATCH_SIZE) {
    job.reportProgress("Units written", index, changedUnits.length);
    await upsertUnits(
      transaction,
      changedUnits.slice(index, index + BATCH_SIZE),
    );
  }

  job.report.counts.unlisted = plan.unitIdsToUnlist.length;
  // Even a statement that changes no row invalidates the catalog caches.
  if (plan.unitIdsToUnlist.length > 0) {
    await transaction
      .update(units)
      .set({ isListed: false, updatedAt })
      .where(isAnyId(units.id, plan.unitIdsToUnlist));
  }
}

/** A column that the file lacks (undefined) leaves its field as stored; a blank cell (null) clears it. */
function buildUnitValues(
  { values, type, sourceKey }: UnitRecord,
  stored: StoredUnit | undefined,
  images: ImportedImages,
) {
  const {
    rooms = stored?.rooms,
    floor = stored && { floor: stored.floor, floorCount: null },
    floorCount = floor?.floorCount ?? stored?.buildingFloorCount,
    building = stored?.building,
    section = stored?.section,
    unitNumber = stored?.unitNumber,
    completionQuarter = stored?.completionQuarter,
  } = values;
  // 0 rooms means a studio, which a parking space or a shop is not.
  const canBeStudio = type === "apartment" || type === "hotel";
  return {
    sourceKey,
    type,
    rooms: (canBeStudio ? rooms : rooms || null) ?? null,
    areaM2: values.areaM2,
    floor: floor?.floor ?? null,
    buildingFloorCount: floorCount || floor?.floorCount || null,
    building: building ?? "",
    section: section ?? "",
    unitNumber: unitNumber ?? null,
    price: values.price || (stored?.price ?? 0),
    completionQuarter: completionQuarter ?? null,
    // Always replaced, so that deleting a column withdraws it: a discount must not outlive its column.
    characteristics: collectCharacteristics(values),
    planMediaId: images.resolveImage(values.plan, stored?.planMediaId ?? null),
    photoMediaIds: images.resolveImages(
      values.photos,
      stored?.photoMediaIds ?? [],
    ),
    // A source without statuses must not put a unit that was marked as sold back on sale.
    status: values.status ?? stored?.status ?? "available",
    isListed: true,
  };
}

async function upsertUnits(
  transaction: Transaction,
  batch: NewUnit[],
): Promise<void> {
  const assignments = Object.entries(getTableColumns(units))
    .filter(([key]) => key !== "id")
    .map(([key, { name }]) => {
      // A column without an explicit name is named by the connection's snake_case setting.
      const column = sql.identifier(name === key ? toSnakeCase(key) : name);
      return [key, sql`excluded.${column}`] as const;
    });
  await transaction
    .insert(units)
    .values(batch)
    .onConflictDoUpdate({
      target: [units.sourceName, units.sourceKey],
      set: Object.fromEntries(assignments),
    });
}
