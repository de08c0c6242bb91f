import { z } from "zod";

export const UNIT_TYPES = [
  "apartment",
  "commercial",
  "parking",
  "storage",
  "hotel",
] as const;
export type UnitType = (typeof UNIT_TYPES)[number];

export const UNIT_STATUSES = ["available", "reserved", "sold"] as const;
export type UnitStatus = (typeof UNIT_STATUSES)[number];

export const characteristicSchema = z.object({
  label: z.string(),
  value: z.string(),
});
export type Characteristic = z.infer<typeof characteristicSchema>;

export const complexSchema = z.object({
  id: z.string(),
  name: z.string(),
  district: z.string(),
  address: z.string(),
  description: z.string(),
  /** Media paths relative to the API address; see `buildMediaPath`. */
  photoUrls: z.array(z.string()),
  salesPhone: z.string().nullable(),
  availableUnitCount: z.number(),
  availableUnitCountByType: z.record(z.enum(UNIT_TYPES), z.number()),
  earliestCompletionQuarter: z.string().nullable(),
  /** The cheapest available apartment; without one, the cheapest available unit. */
  minPrice: z.number().nullable(),
  updatedAt: z.string(),
});
export type Complex = z.infer<typeof complexSchema>;

export const unitSchema = z.object({
  id: z.string(),
  complexId: z.string(),
  type: z.enum(UNIT_TYPES),
  /** 0 is a studio. */
  rooms: z.number().nullable(),
  areaM2: z.number(),
  floor: z.number().nullable(),
  buildingFloorCount: z.number().nullable(),
  building: z.string(),
  section: z.string(),
  unitNumber: z.string().nullable(),
  /** Whole roubles. */
  price: z.number(),
  /** "YYYY-Qn". */
  completionQuarter: z.string().nullable(),
  photoUrls: z.array(z.string()),
  planUrl: z.string().nullable(),
  characteristics: z.array(characteristicSchema),
  status: z.enum(UNIT_STATUSES),
  updatedAt: z.string(),
});
export type Unit = z.infer<typeof unitSchema>;
