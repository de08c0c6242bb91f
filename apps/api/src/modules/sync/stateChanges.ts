import {
  capAtReceiptTime,
  type ItemState,
  mergeItemState,
} from "@novosel/domain";
import type { InspectionState, RemarkRow, Sender } from "./inspectionState.ts";

/** Returns the item's state after the merge. */
export function changeItemState(
  state: InspectionState,
  itemId: string,
  change: { state: ItemState; baseRevision: number },
  { staffId, deviceId }: Sender,
): ItemState {
  const merged = mergeItemState(
    state.itemResults.get(itemId)?.defectFlags ?? [],
    {
      state: change.state,
      baseRevision: change.baseRevision,
      revision: state.nextRevision,
      staffId,
      deviceId,
    },
  );
  state.itemResults.set(itemId, { itemId, ...merged });
  return merged.state;
}

export function hasEdits({
  itemResults,
  remarks,
  photos,
}: InspectionState): boolean {
  return itemResults.hasChanges || remarks.hasChanges || photos.hasChanges;
}

export function listActiveRemarks(state: InspectionState): RemarkRow[] {
  return state.remarks.listRows().filter((remark) => !remark.deleted);
}

/** Limits a phone's timestamp to the period between the assignment and the receipt. */
export function getPlausibleTime(
  { inspection }: InspectionState,
  clientTime: string,
  { receivedAt }: Sender,
): Date {
  return capAtReceiptTime(
    getLaterTime(new Date(clientTime), inspection.createdAt),
    receivedAt,
  );
}

export function getLaterTime(first: Date, second: Date): Date {
  return first > second ? first : second;
}
