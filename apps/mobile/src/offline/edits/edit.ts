import type { ErrorCode } from "@novosel/domain";
import { EditRefusedError } from "../errors";
import type { InspectionRecord } from "../records/record";
import type { InspectionView } from "../view/types";

/** The input of every edit. An edit returns the next record, or `record` itself to change nothing. */
export interface EditContext {
  record: InspectionRecord;
  view: InspectionView;
  timestamp: string;
  generateId: () => string;
}

export function assertEditable({ readOnlyReason }: InspectionView): void {
  if (readOnlyReason === null) return;
  const code: ErrorCode =
    readOnlyReason === "not_assigned"
      ? "inspection_not_assigned"
      : "inspection_completed";
  throw new EditRefusedError(code);
}

export function createOperationHeader(context: EditContext, entityId: string) {
  return { id: context.generateId(), entityId, createdAt: context.timestamp };
}
