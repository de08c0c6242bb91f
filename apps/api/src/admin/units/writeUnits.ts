import { randomUUID } from "node:crypto";
import { complexes, type Transaction, units } from "@novosel/database";
import { eq, getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { StoredComplex } from "../complexes/complexDirectory.ts";
import type { ImportedImages } from "../images/importedImages.ts";
import { getChangeKind } from "../import/changeKind.ts";
import type { ImportJob } from "../import/importJob.ts";
import { collectCharacteristics } from "./characteristics.ts";
import type { StoredUnit, UnitPlan, UnitPlanOptions } from "./unitPlan.ts";
import type { UnitRecord } from "./unitRecords.ts";

/** PostgreSQL accepts 65,535 parameters per statement. */
const BATCH_SIZE = 1000;

type NewUnit = typeof units.$inferInsert;

export async function writeUnits(
  transaction: Transaction,
  job: ImportJob<UnitPlanOptions>,
  plan: UnitPlan,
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
      .where(sql`${units.id} = any(${sql.param(plan.unitIdsToUnlist)})`);
  }
}

function buildUnitValues(
  { values, type, sourceKey }: UnitRecord,
  stored: StoredUnit | undefined,
  images: ImportedImages,
) {
  // 0 rooms means a studio, which a parking space or a shop is not.
  const canBeStudio = type === "apartment" || type === "hotel";
  return {
    sourceKey,
    type,
    rooms: (canBeStudio ? values.rooms : values.rooms || null) ?? null,
    areaM2: values.areaM2,
    floor: values.floor?.floor ?? null,
    buildingFloorCount: values.floorCount || values.floor?.floorCount || null,
    building: values.building ?? "",
    section: values.section ?? "",
    unitNumber: values.unitNumber ?? null,
    price: values.price || (stored?.price ?? 0),
    completionQuarter: values.completionQuarter ?? null,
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

/** Creates the record's complex, or fills its blank fields: values from import-complexes take precedence. */
async function saveComplex(
  transaction: Transaction,
  { values, complexKey }: UnitRecord,
  complexesByKey: Map<string, StoredComplex>,
): Promise<StoredComplex> {
  const stored = complexesByKey.get(complexKey);
  const details = {
    district: stored?.district || (values.district ?? ""),
    address: stored?.address || (values.address ?? ""),
    salesPhone: stored?.salesPhone ?? values.salesPhone ?? null,
  };
  if (stored && getChangeKind(stored, details) === "unchanged") return stored;

  const complex = {
    id: randomUUID(),
    name: values.complex,
    nameKey: complexKey,
    description: "",
    photoMediaIds: [],
    ...stored,
    ...details,
    updatedAt: new Date(),
  };
  await (stored
    ? transaction
        .update(complexes)
        .set(complex)
        .where(eq(complexes.id, stored.id))
    : transaction.insert(complexes).values(complex));
  complexesByKey.set(complexKey, complex);
  return complex;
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
