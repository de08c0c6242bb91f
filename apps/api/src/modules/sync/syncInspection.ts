import type { Transaction } from "@novosel/database";
import type { InspectionDetail, Staff, SyncOperation } from "@novosel/domain";
import {
  type AccessibleInspection,
  checkInspectionAccess,
  lockInspection,
} from "../inspections/inspectionAccess.ts";
import { readInspectionDetail } from "../inspections/inspectionDetail.ts";
import { applyOperation } from "./applyOperation.ts";
import { buildRejection, type Sender } from "./inspectionState.ts";
import { loadInspectionState } from "./loadInspectionState.ts";
import {
  findLoggedOutcomes,
  logOutcomes,
  type Outcomes,
} from "./operationLog.ts";
import { saveInspectionState } from "./saveInspectionState.ts";
import { hasEdits } from "./stateChanges.ts";

export interface OperationBatch {
  caller: Staff;
  deviceId: string;
  inspectionId: string;
  operations: SyncOperation[];
}

export interface BatchResult {
  outcomes: Outcomes;
  /** Undefined when the caller has no access to the inspection. */
  detail?: InspectionDetail;
}

/** Applies each operation at most once: its outcome is logged in the transaction that applies it. */
export async function syncInspection(
  transaction: Transaction,
  { caller, deviceId, inspectionId, operations }: OperationBatch,
): Promise<BatchResult> {
  // The log is read under the lock, so a parallel replay waits and then finds the outcomes.
  await lockInspection(transaction, inspectionId);
  const loggedOutcomes = await findLoggedOutcomes(
    transaction,
    caller.id,
    operations.map(({ id }) => id),
  );
  const newOperations = operations.filter(({ id }) => !loggedOutcomes.has(id));

  const sender = { staffId: caller.id, deviceId, receivedAt: new Date() };
  const access = await checkInspectionAccess(transaction, caller, inspectionId);
  const newOutcomes = access.errorCode
    ? new Map(
        newOperations.map(({ id }) => [id, buildRejection(access.errorCode)]),
      )
    : await applyOperations(
        transaction,
        access.inspection,
        newOperations,
        sender,
      );
  await logOutcomes(transaction, sender, newOutcomes);

  return {
    outcomes: new Map([...loggedOutcomes, ...newOutcomes]),
    detail:
      access.inspection &&
      (await readInspectionDetail(transaction, access.inspection)),
  };
}

async function applyOperations(
  transaction: Transaction,
  inspection: AccessibleInspection,
  operations: SyncOperation[],
  sender: Sender,
): Promise<Outcomes> {
  const outcomes: Outcomes = new Map();
  if (operations.length === 0) return outcomes;

  const state = await loadInspectionState(transaction, inspection, operations);
  for (const operation of operations) {
    const isDuplicate = outcomes.has(operation.id);
    if (!isDuplicate)
      outcomes.set(operation.id, applyOperation(state, operation, sender));
  }
  if (hasEdits(state) || state.inspection.status !== inspection.status) {
    await saveInspectionState(transaction, state, sender.receivedAt);
  }
  return outcomes;
}
