import type { ItemState, Remark, RemarkUpsert, Staff } from "@novosel/domain";
import { listUnsettledEntries } from "../records/outboxRules";
import type { InspectionRecord, OutboxEntry } from "../records/record";

export interface Projection {
  statesByItemId: Map<string, ItemState>;
  /** In order of sequenceNumber. */
  remarksById: Map<string, Remark>;
  nextRemarkNumber: number;
}

/**
 * Applies the outbox to the snapshot as the server will. Rejected changes are applied too, so the
 * user can correct them, except in a completed inspection, which shows only what was accepted.
 */
export function projectRecord(
  { snapshot, outbox }: InspectionRecord,
  staff: Staff,
): Projection {
  const projection: Projection = {
    statesByItemId: new Map(
      snapshot.itemResults.map(({ itemId, state }) => [itemId, state]),
    ),
    remarksById: new Map(
      [...snapshot.remarks]
        .sort((left, right) => left.sequenceNumber - right.sequenceNumber)
        .map((remark) => [remark.id, remark]),
    ),
    nextRemarkNumber: snapshot.nextRemarkNumber,
  };
  if (snapshot.status === "completed") return projection;

  for (const entry of listUnsettledEntries(outbox))
    applyEntry(projection, entry, staff);
  return projection;
}

function applyEntry(projection: Projection, entry: OutboxEntry, staff: Staff) {
  const { statesByItemId, remarksById } = projection;
  const { operation } = entry;

  if (operation.entity === "inspection") return;
  if (operation.entity === "itemResult") {
    statesByItemId.set(operation.entityId, operation.payload.state);
    return;
  }
  if (operation.op === "delete") {
    remarksById.delete(operation.entityId);
    return;
  }

  const remark = remarksById.get(operation.entityId);
  if (remark) {
    remarksById.set(remark.id, { ...remark, ...getChanges(operation, remark) });
  } else if (entry.isNewRemark && entry.errorCode !== "remark_deleted") {
    remarksById.set(operation.entityId, {
      id: operation.entityId,
      inspectionId: operation.payload.inspectionId,
      sequenceNumber: projection.nextRemarkNumber++,
      authorId: staff.id,
      authorName: staff.name,
      createdAt: operation.createdAt,
      ...getChanges(operation, { photos: [] }),
    });
    statesByItemId.set(operation.payload.itemId, "defect");
  }
}

function getChanges(
  { payload }: RemarkUpsert,
  { photos }: Pick<Remark, "photos">,
) {
  const { itemId, text, severity, planX, planY, updatedAt } = payload;
  const addedPhotos = payload.addedPhotoIds
    .filter((id) => !photos.some((photo) => photo.id === id))
    .map((id) => ({ id, remoteKey: null }));
  const nextPhotos = [...photos, ...addedPhotos].filter(
    ({ id }) => !payload.removedPhotoIds.includes(id),
  );
  return {
    itemId,
    text,
    severity,
    planX,
    planY,
    updatedAt,
    photos: nextPhotos,
  };
}
