import {
  getCompletionErrorCode,
  type ItemResultUpsert,
  type ItemState,
} from "@novosel/domain";
import { EditRefusedError } from "../errors";
import { enqueueOperations } from "../records/outboxRules";
import type { InspectionRecord } from "../records/record";
import { createItemBaseRevisionLookup } from "./baseRevision";
import {
  assertEditable,
  createOperationHeader,
  type EditContext,
} from "./edit";

export interface ItemStateChange {
  itemId: string;
  state: ItemState;
  /** The change is skipped if the item is in another state, so a bulk change overrides nothing. */
  expectedState?: ItemState;
}

/** displayedRecord is the record at the time of the tap; a sync may have replaced it since. */
export function setItemStates(
  context: EditContext,
  changes: ItemStateChange[],
  displayedRecord: InspectionRecord,
): InspectionRecord {
  const { record, view } = context;
  assertEditable(view);
  const getBaseRevision = createItemBaseRevisionLookup(displayedRecord);

  const operations = changes
    .filter(({ itemId, state, expectedState }) => {
      const item = view.itemsById[itemId];
      if (!item) throw new EditRefusedError("item_not_found");
      if (expectedState && item.state !== expectedState) return false;
      return item.state !== state || item.syncState === "failed";
    })
    .map(({ itemId, state }): ItemResultUpsert => ({
      ...createOperationHeader(context, itemId),
      entity: "itemResult",
      op: "upsert",
      payload: {
        inspectionId: record.snapshot.id,
        state,
        baseRevision: getBaseRevision(itemId),
      },
    }));
  return operations.length > 0 ? enqueueOperations(record, operations) : record;
}

export function completeInspection(
  context: EditContext,
  responsibleId: string,
): InspectionRecord {
  const { record, view } = context;
  if (view.completion.status === "waiting") return record;
  assertEditable(view);
  const errorCode = getCompletionErrorCode(view.blockers);
  if (errorCode) throw new EditRefusedError(errorCode);

  return enqueueOperations(
    { ...record, selectedResponsibleId: responsibleId },
    [
      {
        ...createOperationHeader(context, record.snapshot.id),
        entity: "inspection",
        op: "upsert",
        payload: { status: "completed", responsibleId },
      },
    ],
  );
}
