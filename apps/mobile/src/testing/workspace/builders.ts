import type {
  ChecklistTemplate,
  InspectionDetail,
  InspectionUnit,
  Remark,
  Staff,
} from "@novosel/domain";

const TIMESTAMP = "2027-01-11T08:00:00.000Z";

export function buildStaff(overrides: Partial<Staff> = {}): Staff {
  return {
    id: "staff-1",
    name: "Anna Sokolova",
    role: "inspector",
    teamId: "team-1",
    phone: "+7 495 000-10-03",
    email: "inspector@example.test",
    active: true,
    ...overrides,
  };
}

export function buildTemplate(
  overrides: Partial<ChecklistTemplate> = {},
): ChecklistTemplate {
  return {
    id: "template-1",
    unitType: "apartment",
    version: 1,
    sections: [
      {
        id: "surfaces",
        title: "Walls and ceilings",
        items: [
          {
            id: "walls",
            text: "Walls are even",
            suggestedRemarks: ["Hairline crack"],
          },
          { id: "ceiling", text: "Ceiling is dry" },
        ],
      },
      {
        id: "openings",
        title: "Windows and doors",
        items: [{ id: "windows", text: "Windows close tightly" }],
      },
    ],
    ...overrides,
  };
}

export function buildInspectionUnit(
  overrides: Partial<InspectionUnit> = {},
): InspectionUnit {
  return {
    id: "unit-1",
    complexId: "complex-1",
    complexName: "Terracotta Park",
    complexAddress: "12 Park Street",
    type: "apartment",
    rooms: 2,
    areaM2: 54.2,
    floor: 11,
    buildingFloorCount: 17,
    building: "1",
    section: "3",
    unitNumber: "214",
    price: 9_800_000,
    completionQuarter: "2027-Q1",
    photoUrls: [],
    planUrl: "/media/plan-1/full.webp",
    characteristics: [],
    status: "sold",
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildRemark(overrides: Partial<Remark> = {}): Remark {
  return {
    id: "remark-1",
    inspectionId: "inspection-1",
    itemId: "walls",
    sequenceNumber: 1,
    text: "Crack above the sockets",
    severity: "major",
    planX: null,
    planY: null,
    authorId: "staff-1",
    authorName: "Anna Sokolova",
    photos: [],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildInspectionDetail(
  overrides: Partial<InspectionDetail> = {},
): InspectionDetail {
  const { id, name, role } = buildStaff();
  return {
    id: "inspection-1",
    unitId: "unit-1",
    inspectorId: id,
    inspectorName: name,
    templateId: "template-1",
    templateVersion: 1,
    status: "assigned",
    startedAt: null,
    completedAt: null,
    responsibleId: null,
    responsibleName: null,
    revision: 1,
    updatedAt: TIMESTAMP,
    unit: buildInspectionUnit(),
    itemResults: [],
    remarks: [],
    nextRemarkNumber: (overrides.remarks?.length ?? 0) + 1,
    responsibleCandidates: [
      { id: "head-1", name: "Mikhail Gromov", role: "head" },
      { id, name, role },
    ],
    ...overrides,
  };
}

/** Has the items "item-0" to "item-<itemCount - 1>" in one section. */
export function buildLargeTemplate(itemCount: number): ChecklistTemplate {
  const items = Array.from({ length: itemCount }, (_, index) => ({
    id: `item-${index}`,
    text: `Item ${index}`,
  }));
  return buildTemplate({ sections: [{ id: "all", title: "All", items }] });
}
