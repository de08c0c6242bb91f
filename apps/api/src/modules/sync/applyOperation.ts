import {
  findCompletionBlockers,
  getCompletionErrorCode,
  type InspectionCompletion,
  type ItemResultUpsert,
  type SyncOperation,
} from "@novosel/domain";
import {
  applyRemarkDelete,
  applyRemarkUpsert,
} from "./applyRemarkOperation.ts";
import {
  APPLIED,
  buildRejection,
  type InspectionState,
  type Outcome,
  type Sender,
} from "./inspectionState.ts";
import {
  changeItemState,
  getPlausibleTime,
  hasEdits,
  listActiveRemarks,
} from "./stateChanges.ts";

/** Changes state in memory. A rejected operation changes nothing. */
export function applyOperation(
  state: InspectionState,
  operation: SyncOperation,
  sender: Sender,
): Outcome {
  const { inspection } = state;
  if (inspection.status === "completed") {
    return buildRejection("inspection_completed");
  }

  const outcome = dispatchOperation(state, operation, sender);
  if (inspection.status === "assigned" && hasEdits(state)) {
    inspection.status = "in_progress";
    inspection.startedAt = getPlausibleTime(state, operation.createdAt, sender);
  }
  return outcome;
}

function dispatchOperation(
  state: InspectionState,
  operation: SyncOperation,
  sender: Sender,
): Outcome {
  switch (operation.entity) {
    case "itemResult":
      return applyItemResult(state, operation, sender);
    case "inspection":
      return applyCompletion(state, operation, sender);
    case "remark":
      return operation.op === "delete"
        ? applyRemarkDelete(state, operation, sender)
        : applyRemarkUpsert(state, operation, sender);
  }
}

function applyItemResult(
  state: InspectionState,
  { entityId: itemId, payload }: ItemResultUpsert,
  sender: Sender,
): Outcome {
  if (!state.itemIds.has(itemId)) return buildRejection("item_not_found");

  const mergedState = changeItemState(state, itemId, payload, sender);
  return mergedState === payload.state
    ? APPLIED
    : { status: "superseded", code: "defect_conflict" };
}

function applyCompletion(
  state: InspectionState,
  { payload }: InspectionCompletion,
  { receivedAt }: Sender,
): Outcome {
  const pendingPhotos = state.photos
    .listRows()
    .filter((photo) => !photo.remoteKey);
  const errorCode = getCompletionErrorCode(
    findCompletionBlockers({
      sections: state.sections,
      itemResults: state.itemResults.listRows(),
      remarks: listActiveRemarks(state),
      pendingPhotoCount: pendingPhotos.length,
    }),
  );
  if (errorCode) return buildRejection(errorCode);
  if (!state.responsibleCandidateIds.has(payload.responsibleId)) {
    return buildRejection("invalid_responsible");
  }

  const { inspection } = state;
  inspection.status = "completed";
  inspection.startedAt ??= receivedAt;
  // The server's time, so that a late sync or a wrong phone clock never changes a finished month.
  inspection.completedAt = receivedAt;
  inspection.responsibleId = payload.responsibleId;
  inspection.teamId = inspection.currentTeamId;
  return APPLIED;
}
