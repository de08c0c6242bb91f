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
  SyncOutcome,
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

  const getRemarkOutcome = createOutcomeLookup(outbox, "remark");
  const remarks = [...projection.remarksById.values()].map(
    (remark): RemarkView => ({
      ...remark,
      photos: photosByRemarkId.get(remark.id) ?? [],
      ...getRemarkOutcome(remark.id),
      isEditable: isEditable && remark.authorId === staff.id,
    }),
  );
  const remarksById = Object.fromEntries(
    remarks.map((remark) => [remark.id, remark]),
  );

  const { itemsById, progress, sectionProgressById } = buildChecklistView(
    template,
    projection,
    createOutcomeLookup(outbox, "itemResult"),
  );
  const queueEntries = buildQueueEntries(record, { itemsById, remarksById });

  return {
    inspection: buildHeader(record),
    fetchedAt: record.fetchedAt,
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
  const entry = outbox.find(
    (candidate) => candidate.operation.entity === "inspection",
  );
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

function createOutcomeLookup(
  outbox: OutboxEntry[],
  entity: "remark" | "itemResult",
): (entityId: string) => SyncOutcome {
  const latestEntries = new Map(
    outbox
      .filter(({ operation }) => operation.entity === entity)
      .map((entry) => [entry.operation.entityId, entry]),
  );
  return (entityId) => {
    const entry = latestEntries.get(entityId);
    if (!entry) return { syncState: "synced", errorCode: null };
    const syncState = entry.status === "pending" ? "pending" : "failed";
    return { syncState, errorCode: entry.errorCode };
  };
}
