import { Injectable } from "@nestjs/common";
import { complexes, type Database, units } from "@novosel/database";
import {
  buildMediaPath,
  type Complex,
  type Unit,
  UNIT_TYPES,
  type UnitType,
} from "@novosel/domain";
import { and, count, eq, min, sql } from "drizzle-orm";
import { ApiError } from "../../common/apiError.ts";
import { compareByName } from "../../common/compareByName.ts";
import { InjectDatabase } from "../../infra/database/injectDatabase.ts";
import { mapUnit } from "./mapUnit.ts";

const IS_PUBLIC_UNIT = and(
  eq(units.status, "available"),
  eq(units.isListed, true),
);

@Injectable()
export class CatalogService {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async listComplexes(): Promise<Complex[]> {
    const rows = await this.database
      .select({
        complex: complexes,
        unitCount: count(units.id),
        unitCountByType: buildUnitCountsByType(),
        earliestQuarter: min(units.completionQuarter),
        minPrice: min(units.price),
        minApartmentPrice:
          sql`min(${units.price}) filter (where ${eq(units.type, "apartment")})`.mapWith(
            Number,
          ),
      })
      .from(complexes)
      .leftJoin(units, and(eq(units.complexId, complexes.id), IS_PUBLIC_UNIT))
      .groupBy(complexes.id);

    return rows
      .map(({ complex, ...totals }) => ({
        id: complex.id,
        name: complex.name,
        district: complex.district,
        address: complex.address,
        description: complex.description,
        photoUrls: complex.photoMediaIds.map((id) => buildMediaPath(id)),
        salesPhone: complex.salesPhone,
        availableUnitCount: totals.unitCount,
        availableUnitCountByType: totals.unitCountByType,
        earliestCompletionQuarter: totals.earliestQuarter,
        minPrice: totals.minApartmentPrice ?? totals.minPrice,
        updatedAt: complex.updatedAt.toISOString(),
      }))
      .sort(compareByName);
  }

  async listUnits(complexId: string): Promise<Unit[]> {
    if (!(await this.database.$count(complexes, eq(complexes.id, complexId)))) {
      throw new ApiError("complex_not_found", `No complex has id ${complexId}`);
    }
    const rows = await this.database
      .select()
      .from(units)
      .where(and(eq(units.complexId, complexId), IS_PUBLIC_UNIT))
      // The app sorts for itself. This order puts similar units together, which compresses best.
      .orderBy(
        units.type,
        units.rooms,
        units.planMediaId,
        units.photoMediaIds,
        units.building,
        units.areaM2,
        units.id,
      );
    return rows.map(mapUnit);
  }

  async getUnit(unitId: string): Promise<Unit> {
    const [row] = await this.database
      .select()
      .from(units)
      .where(and(eq(units.id, unitId), IS_PUBLIC_UNIT));
    if (!row) {
      throw new ApiError(
        "unit_not_available",
        `No available unit has id ${unitId}`,
      );
    }
    return mapUnit(row);
  }
}

function buildUnitCountsByType() {
  const keysAndValues = UNIT_TYPES.map(
    (type) =>
      sql`${type}::text, count(*) filter (where ${eq(units.type, type)})`,
  );
  return sql<
    Record<UnitType, number>
  >`json_build_object(${sql.join(keysAndValues, sql`, `)})`;
}
