import { randomUUID } from "node:crypto";
import type { Complex, Unit } from "../../contract/index.ts";

const COMPLEX_ID = "c0000000-0000-4000-8000-000000000001";
const UPDATED_AT = "2027-01-10T09:00:00.000Z";

/** The complex of every unit from buildUnit, unless either overrides the id. */
export function buildComplex(overrides: Partial<Complex> = {}): Complex {
  return {
    id: COMPLEX_ID,
    name: "Brickworks Quarter",
    district: "Lefortovo",
    address: "12 Kiln Lane, Moscow",
    description: "Red-brick houses around a garden courtyard.",
    photoUrls: ["/media/cover/full.webp", "/media/facade/full.webp"],
    salesPhone: "+7 495 000-20-01",
    availableUnitCount: 1,
    availableUnitCountByType: {
      apartment: 1,
      commercial: 0,
      parking: 0,
      storage: 0,
      hotel: 0,
    },
    earliestCompletionQuarter: "2099-Q2",
    minPrice: 10_000_000,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function buildUnit(overrides: Partial<Unit> = {}): Unit {
  return {
    id: randomUUID(),
    complexId: COMPLEX_ID,
    type: "apartment",
    rooms: 2,
    areaM2: 50,
    floor: 7,
    buildingFloorCount: 12,
    building: "1",
    section: "1",
    unitNumber: "1",
    price: 10_000_000,
    completionQuarter: "2099-Q2",
    photoUrls: ["/media/interior/full.webp"],
    planUrl: "/media/plan/full.webp",
    characteristics: [],
    status: "available",
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}
