import type { units } from "@novosel/database";
import { buildMediaPath, type Unit } from "@novosel/domain";

/** Fields that neighbouring units tend to share are adjacent, so that gzip encodes them as one match. */
export function mapUnit(row: typeof units.$inferSelect): Unit {
  return {
    id: row.id,
    unitNumber: row.unitNumber,
    price: row.price,
    floor: row.floor,
    section: row.section,
    building: row.building,
    buildingFloorCount: row.buildingFloorCount,
    completionQuarter: row.completionQuarter,
    areaM2: row.areaM2,
    type: row.type,
    rooms: row.rooms,
    planUrl: row.planMediaId === null ? null : buildMediaPath(row.planMediaId),
    photoUrls: row.photoMediaIds.map((mediaId) => buildMediaPath(mediaId)),
    characteristics: row.characteristics,
    complexId: row.complexId,
    status: row.status,
    updatedAt: row.updatedAt.toISOString(),
  };
}
