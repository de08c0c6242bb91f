import { inspections } from "@novosel/database";
import { insertInspection, insertStaffMember } from "@novosel/database/testing";
import type { InspectionDetail, SyncResponse } from "@novosel/domain";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { buildImage } from "../infra/media/testing/images.ts";
import type { TestApplication } from "./testApi.ts";

/** An inspection with the items "walls" and "windows", and one device of its inspector. */
export async function arrangeInspection(api: TestApplication) {
  const inspector = await insertStaffMember(api.database);
  const { teamId } = inspector;
  const head = await insertStaffMember(api.database, { teamId, role: "head" });
  const inspection = await insertInspection(api.database, {
    inspectorId: inspector.id,
  });
  return { inspector, head, inspection, phone: createDevice(api, inspector) };
}

export function createDevice(api: TestApplication, staff: { id: string }) {
  const deviceId = randomUUID();
  const postSync = (operations: unknown) =>
    api.post(staff, "/sync", { staffId: staff.id, deviceId, operations });

  return {
    postSync,
    async sync(...operations: unknown[]) {
      const response = await postSync(operations);
      if (response.statusCode !== 200) throw new Error(response.body);
      const { results, inspections } = response.json<SyncResponse>();
      return {
        results,
        inspections,
        result: results.at(-1)!,
        detail: inspections[0]!,
      };
    },
    async getDetail(inspection: { id: string }) {
      const response = await api.get(staff, `/inspections/${inspection.id}`);
      return response.json<InspectionDetail>();
    },
    async uploadPhoto(remarkId: string, photoId: string, file?: Buffer) {
      const form = await buildPhotoForm(remarkId, photoId, file);
      return api.post(staff, "/photos", form);
    },
  };
}

export async function buildPhotoForm(
  remarkId: string,
  photoId: string,
  file?: Buffer,
) {
  const form = new FormData();
  form.set("remarkId", remarkId);
  form.set("photoId", photoId);
  form.set("file", new Blob([file ?? (await buildImage())]), "photo.jpg");
  return form;
}

function buildOperation<Payload>(
  entity: string,
  op: string,
  entityId: string,
  payload: Payload,
) {
  const createdAt = new Date().toISOString();
  return { id: randomUUID(), entity, op, entityId, payload, createdAt };
}

export function buildItemResult(
  inspection: { id: string; revision: number },
  state: string,
  itemId = "walls",
) {
  return buildOperation("itemResult", "upsert", itemId, {
    inspectionId: inspection.id,
    state,
    baseRevision: inspection.revision,
  });
}

export function buildRemarkUpsert(
  inspection: { id: string; revision: number },
  {
    remarkId = randomUUID() as string,
    ...overrides
  }: { remarkId?: string; [field: string]: unknown } = {},
) {
  return buildOperation("remark", "upsert", remarkId, {
    inspectionId: inspection.id,
    itemId: "walls",
    text: "Crack above the door",
    severity: "minor",
    planX: null,
    planY: null,
    addedPhotoIds: [],
    removedPhotoIds: [],
    updatedAt: new Date().toISOString(),
    baseRevision: inspection.revision,
    ...overrides,
  });
}

export function buildRemarkDelete(
  inspection: { id: string },
  remarkId: string,
) {
  return buildOperation("remark", "delete", remarkId, {
    inspectionId: inspection.id,
  });
}

export function buildCompletion(
  inspection: { id: string },
  responsibleId: string,
) {
  return buildOperation("inspection", "upsert", inspection.id, {
    status: "completed",
    responsibleId,
  });
}

/** Gives the inspection to a new member of teamId. */
export async function changeInspector(
  { database }: TestApplication,
  inspection: { id: string },
  teamId?: string,
) {
  const inspector = await insertStaffMember(database, { teamId });
  await database
    .update(inspections)
    .set({ inspectorId: inspector.id })
    .where(eq(inspections.id, inspection.id));
  return inspector;
}

/** Marks both items OK and completes the inspection. */
export function buildCompletionSteps(
  inspection: { id: string; revision: number },
  responsibleId: string,
) {
  return [
    buildItemResult(inspection, "ok", "walls"),
    buildItemResult(inspection, "ok", "windows"),
    buildCompletion(inspection, responsibleId),
  ];
}
