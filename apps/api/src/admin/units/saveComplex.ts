import { randomUUID } from "node:crypto";
import { complexes, type Transaction } from "@novosel/database";
import { eq } from "drizzle-orm";
import type { StoredComplex } from "../complexes/complexDirectory.ts";
import { getChangeKind } from "../import/changeKind.ts";
import type { UnitRecord } from "./unitRecords.ts";

/** Creates the record's complex, or fills its blank fields: values from import-complexes take precedence. */
export async function saveComplex(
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
