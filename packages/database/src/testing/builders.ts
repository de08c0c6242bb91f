import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { QueryExecutor } from "../connection.ts";
import * as schema from "../schema/index.ts";

type Overrides<Table extends { $inferInsert: unknown }> = Partial<
  Table["$inferInsert"]
>;

export async function insertComplex(
  database: QueryExecutor,
  overrides: Overrides<typeof schema.complexes> = {},
) {
  const [complex] = await database
    .insert(schema.complexes)
    .values({
      name: "Северный парк",
      nameKey: randomUUID(),
      district: "Левобережный",
      address: "Москва, Ленинградское шоссе, 58",
      ...overrides,
    })
    .returning();
  return complex!;
}

export async function insertUnit(
  database: QueryExecutor,
  overrides: Overrides<typeof schema.units> = {},
) {
  const [unit] = await database
    .insert(schema.units)
    .values({
      sourceName: "test",
      sourceKey: randomUUID(),
      type: "apartment",
      rooms: 2,
      areaM2: 54.3,
      floor: 7,
      price: 9_800_000,
      completionQuarter: "2027-Q3",
      status: "available",
      ...overrides,
      complexId: overrides.complexId ?? (await insertComplex(database)).id,
    })
    .returning();
  return unit!;
}

export async function insertTeam(
  database: QueryExecutor,
  overrides: Overrides<typeof schema.teams> = {},
) {
  const [team] = await database
    .insert(schema.teams)
    .values({ name: `Team ${randomUUID()}`, ...overrides })
    .returning();
  return team!;
}

export async function insertStaffMember(
  database: QueryExecutor,
  overrides: Overrides<typeof schema.staffMembers> = {},
) {
  const [staffMember] = await database
    .insert(schema.staffMembers)
    .values({
      name: "Test Inspector",
      role: "inspector",
      email: `${randomUUID()}@example.test`,
      ...overrides,
      teamId: overrides.teamId ?? (await insertTeam(database)).id,
    })
    .returning();
  return staffMember!;
}

/** The default checklist has the items "walls" and "windows". */
export async function insertTemplate(
  database: QueryExecutor,
  overrides: Overrides<typeof schema.checklistTemplates> = {},
) {
  const items = [
    { id: "walls", text: "Walls are even" },
    { id: "windows", text: "Windows close" },
  ];
  const [template] = await database
    .insert(schema.checklistTemplates)
    .values({
      id: randomUUID(),
      version: 1,
      unitType: "apartment",
      sections: [{ id: "room", title: "Room", items }],
      ...overrides,
    })
    .returning();
  return template!;
}

/** Inserts the unit, inspector and template that overrides does not name. */
export async function insertInspection(
  database: QueryExecutor,
  overrides: Overrides<typeof schema.inspections> = {},
) {
  const [inspection] = await database
    .insert(schema.inspections)
    .values({
      templateVersion: 1,
      startedAt: overrides.status === "in_progress" ? new Date() : null,
      ...overrides,
      unitId: overrides.unitId ?? (await insertUnit(database)).id,
      inspectorId:
        overrides.inspectorId ?? (await insertStaffMember(database)).id,
      templateId: overrides.templateId ?? (await insertTemplate(database)).id,
    })
    .returning();
  return inspection!;
}

export function insertCompletedInspection(
  database: QueryExecutor,
  inspector: { id: string; teamId: string },
  overrides: Overrides<typeof schema.inspections> = {},
) {
  const completedAt = overrides.completedAt ?? new Date();
  return insertInspection(database, {
    inspectorId: inspector.id,
    responsibleId: inspector.id,
    teamId: inspector.teamId,
    status: "completed",
    startedAt: completedAt,
    completedAt,
    ...overrides,
  });
}

export async function insertRemark(
  database: QueryExecutor,
  inspection: { id: string; inspectorId: string },
  overrides: Overrides<typeof schema.remarks> = {},
) {
  const remarkCount = await database.$count(
    schema.remarks,
    eq(schema.remarks.inspectionId, inspection.id),
  );
  const [remark] = await database
    .insert(schema.remarks)
    .values({
      inspectionId: inspection.id,
      authorId: inspection.inspectorId,
      itemId: "walls",
      sequenceNumber: remarkCount + 1,
      text: "Crack above the door",
      severity: "minor",
      ...overrides,
    })
    .returning();
  return remark!;
}

export async function insertRemarkPhoto(
  database: QueryExecutor,
  remark: { id: string },
  overrides: Overrides<typeof schema.remarkPhotos> = {},
) {
  const [photo] = await database
    .insert(schema.remarkPhotos)
    .values({ remarkId: remark.id, ...overrides })
    .returning();
  return photo!;
}
