import { findCompletionBlockers, type Staff } from "@novosel/domain";
import type { InspectionRecord, OutboxEntry } from "../records/record";
import { buildChecklistView } from "./checklistView";
import { projectRecord } from "./projection";
import { buildQueueEntries, countQueueEntries } from "./queueEntries";
import { buildDraftViews, buildPhotoViews } from "./remarkViews";
import type {
  InspectionView,
  ReadOnlyReason,
  RemarkView,
  SyncState,
} from "./types";

export function buildInspectionView(
  record: InspectionRecord,
  staff: Staff,
): InspectionView {
  const { template, outbox } = record;
  const projection = projectRecord(record, staff);
  const completion = getCompletion(record);
  const readOnlyReason = getReadOnlyReason(record, completion);
  const isEditable = readOnlyReason === null;

  const { photosById, photosByRemarkId } = buildPhotoViews(record, projection);
  const photos = Object.values(photosById);
  const pendingPhotoCount = photos.filter(
    (photo) => photo.uploadState !== "done",
  ).length;

  const remarkSyncStates = getSyncStates(outbox, "remark");
  const remarks = [...projection.remarksById.values()].map(
    (remark): RemarkView => ({
      ...remark,
      photos: photosByRemarkId.get(remark.id) ?? [],
      syncState: remarkSyncStates.get(remark.id) ?? "synced",
      isEditable: isEditable && remark.authorId === staff.id,
    }),
  );
  const remarksById = Object.fromEntries(remarks.map((r) => [r.id, r]));

  const { itemsById, progress, sectionProgressById } = buildChecklistView(
    template,
    projection,
    getSyncStates(outbox, "itemResult"),
  );
  const queueEntries = buildQueueEntries(record, { itemsById, remarksById });

  return {
    inspection: buildHeader(record),
    template,
    isEditable,
    readOnlyReason,
    itemsById,
    remarks,
    remarksById,
    photosById,
    nextRemarkNumber: projection.nextRemarkNumber,
    drafts: buildDraftViews(record, remarksById, projection.nextRemarkNumber),
    progress: { ...progress, photoCount: photos.length, pendingPhotoCount },
    sectionProgressById,
    blockers: findCompletionBlockers({
      sections: template.sections,
      itemResults: Array.from(projection.statesByItemId, ([itemId, state]) => ({
        itemId,
        state,
      })),
      remarks,
      pendingPhotoCount,
    }),
    completion,
    selectedResponsibleId: record.selectedResponsibleId,
    queueEntries,
    syncCounts: countQueueEntries(queueEntries),
  };
}

/** Omits revision and updatedAt, so that the header keeps its reference across syncs. */
function buildHeader({
  snapshot,
  outbox,
}: InspectionRecord): InspectionView["inspection"] {
  const {
    itemResults,
    remarks,
    nextRemarkNumber,
    revision,
    updatedAt,
    ...header
  } = snapshot;
  const firstOperation = outbox[0]?.operation;
  if (header.status !== "assigned" || !firstOperation) return header;
  const startedAt = firstOperation.createdAt;
  return { ...header, status: "in_progress", startedAt };
}

function getCompletion({
  outbox,
}: InspectionRecord): InspectionView["completion"] {
  const entry = outbox.find((e) => e.operation.entity === "inspection");
  if (!entry) return { status: "none", errorCode: null };
  const status = entry.status === "pending" ? "waiting" : "rejected";
  return { status, errorCode: entry.errorCode };
}

function getReadOnlyReason(
  record: InspectionRecord,
  completion: InspectionView["completion"],
): ReadOnlyReason | null {
  if (record.snapshot.status === "completed") return "completed";
  if (!record.isAccessible) return "not_assigned";
  return completion.status === "waiting" ? "completion_waiting" : null;
}

/** The latest entry of each entity decides its state. */
function getSyncStates(
  outbox: OutboxEntry[],
  entity: "remark" | "itemResult",
): Map<string, SyncState> {
  return new Map(
    outbox
      .filter(({ operation }) => operation.entity === entity)
      .map(({ operation, status }) => [
        operation.entityId,
        status === "pending" ? "pending" : "failed",
      ]),
  );
}
