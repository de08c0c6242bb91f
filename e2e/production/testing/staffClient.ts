import { randomUUID } from "node:crypto";
import { buildImage } from "@novosel/api/infra/media/testing/images";
import axios from "axios";

export function createGuestClient(baseURL: string) {
  return axios.create({ baseURL, proxy: false });
}

export async function signIn(baseURL: string, email: string, password: string) {
  const http = createGuestClient(baseURL);
  const { data: session } = await http.post("/auth/login", { email, password });
  http.defaults.headers.common.Authorization = `Bearer ${session.accessToken}`;
  return { http, staffId: session.staff.id };
}

/** Marks every item OK except the first, which gets a remark with a photo, and completes the inspection. */
export async function completeInspection({ http, staffId }, inspection) {
  const { id: inspectionId, revision: baseRevision } = inspection;
  const [remarkId, photoId] = [randomUUID(), randomUUID()];
  const createdAt = new Date().toISOString();

  async function sendUpsert(entity, entityId, payload) {
    const operation = {
      id: randomUUID(),
      op: "upsert",
      entity,
      entityId,
      payload,
      createdAt,
    };
    const { data } = await http.post("/sync", {
      staffId,
      deviceId: "phone",
      operations: [operation],
    });
    if (data.results[0].status !== "applied") {
      throw new Error(
        `${entity} was not applied: ${JSON.stringify(data.results)}`,
      );
    }
    return data.inspections[0];
  }

  const { data: template } = await http.get(
    `/templates/${inspection.templateId}`,
    {
      params: { version: inspection.templateVersion },
    },
  );
  const [defectItem, ...otherItems] = template.sections.flatMap(
    ({ items }) => items,
  );
  for (const item of otherItems) {
    await sendUpsert("itemResult", item.id, {
      inspectionId,
      state: "ok",
      baseRevision,
    });
  }
  await sendUpsert("remark", remarkId, {
    inspectionId,
    itemId: defectItem.id,
    text: defectItem.suggestedRemarks[0],
    severity: "minor",
    planX: 0.25,
    planY: 0.5,
    addedPhotoIds: [photoId],
    removedPhotoIds: [],
    updatedAt: createdAt,
    baseRevision,
  });

  const form = new FormData();
  form.set("remarkId", remarkId);
  form.set("photoId", photoId);
  form.set("file", new Blob([await buildImage()], { type: "image/jpeg" }));
  await http.post("/photos", form);

  return sendUpsert("inspection", inspectionId, {
    status: "completed",
    responsibleId: staffId,
  });
}
