import type { SyncOperation, SyncResponse } from "@novosel/domain";
import { sendOperations } from "../../api/sync";
import { getTimestamp } from "../clock";
import {
  applyResults,
  applySnapshot,
  selectBatch,
} from "../records/outboxRules";
import type { WorkspaceContext } from "../workspaceContext";
import { RestartableTimer } from "./restartableTimer";
import { getRetryAfterMs, isPermanentFailure } from "./failures";
import { createSerialTask } from "./serialTask";

/** Sends operations in insertion order, one request at a time. */
export class OutboxSender {
  readonly sendAll = createSerialTask(() => this.sendEachInspection());
  private readonly retryAfterTimer: RestartableTimer;

  constructor(
    private readonly context: WorkspaceContext,
    requestSync: () => void,
  ) {
    this.retryAfterTimer = new RestartableTimer(context.clock, requestSync);
  }

  hasSendableOperations(): boolean {
    const records = this.context.records.getAll();
    return records.some((record) => selectBatch(record).length > 0);
  }

  cancelTimers(): void {
    this.retryAfterTimer.cancel();
  }

  private async sendEachInspection(): Promise<void> {
    const { records, state } = this.context;
    for (const { snapshot } of records.getAll()) {
      try {
        await this.sendInspection(snapshot.id);
      } catch (error) {
        // The operations stay pending, and the other inspections are still sent.
        const retryAfterMs = getRetryAfterMs(error);
        if (retryAfterMs) this.retryAfterTimer.start(retryAfterMs);
      }
    }
    state.setState({ isSyncing: false });
  }

  private async sendInspection(inspectionId: string): Promise<void> {
    const { records, state } = this.context;
    while (!this.retryAfterTimer.isRunning) {
      const record = records.get(inspectionId);
      const batch = record ? selectBatch(record) : [];
      if (batch.length === 0) return;
      state.setState({ isSyncing: true });
      await this.sendBatch(inspectionId, batch);
    }
  }

  private async sendBatch(inspectionId: string, operations: SyncOperation[]) {
    const { client, staff, deviceId, records } = this.context;
    let response: SyncResponse;
    try {
      const request = { staffId: staff.id, deviceId, operations };
      response = await sendOperations(client, request);
    } catch (error) {
      if (!isPermanentFailure(error)) throw error;
      const rejection = { status: "rejected" as const, code: error.code };
      const results = operations.map(({ id }) => ({ id, ...rejection }));
      return records.update(inspectionId, (record) =>
        applyResults(record, results),
      );
    }
    await this.storeResponse(inspectionId, operations, response);
  }

  private async storeResponse(
    inspectionId: string,
    operations: SyncOperation[],
    { results, inspections }: SyncResponse,
  ): Promise<void> {
    const { records, state, clock } = this.context;
    const resultIds = new Set(results.map((result) => result.id));
    const unanswered = operations.find(({ id }) => !resultIds.has(id));
    if (unanswered)
      throw new Error(`No result for operation id "${unanswered.id}"`);

    const snapshot = inspections.find(({ id }) => id === inspectionId);
    const timestamp = getTimestamp(clock);
    await records.update(inspectionId, (record) =>
      applySnapshot(applyResults(record, results), snapshot, timestamp),
    );

    const isCompletionConfirmed =
      snapshot?.status === "completed" &&
      operations.some(({ entity }) => entity === "inspection");
    state.setState({
      lastSyncedAt: timestamp,
      confirmedCompletionCount:
        state.getState().confirmedCompletionCount +
        (isCompletionConfirmed ? 1 : 0),
    });
  }
}
