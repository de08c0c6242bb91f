import { inspections } from "@novosel/database";
import type {
  SyncOperation,
  SyncRequest,
  SyncResponse,
  SyncResult,
} from "@novosel/domain";
import { eq } from "drizzle-orm";
import { expect } from "vitest";
import { getRoute, type RequestConfig } from "./httpFaults.ts";
import type { Server } from "./server.ts";

/** Who acted, on which device and in which inspection. */
export interface Origin {
  deviceIndex: number;
  staffId: string;
  inspectionId: string;
}

/** A photo that the phone has shown in a draft. */
export interface AddedPhoto extends Origin {
  id: string;
  remarkId: string;
}

/** What a user did, as the simulation recorded it, independently of the phone's storage. */
export interface Edit extends Origin {
  kind: "item" | "remark" | "deletion" | "completion";
  entityId: string;
  /** The phone's time of the edit. It is unique, and identifies the edit's operations. */
  timestamp: string;
  /** The number of operations that the server had received at that time. */
  receiptCount: number;
  text?: string;
  /** False if the phone showed an error, or was killed before it showed the edit. */
  isSaved: boolean;
}

/** The first arrival of an operation at the server. */
export interface Receipt {
  operation: SyncOperation;
  result: SyncResult;
  inspectionId: string;
  staffId: string;
  deviceId: string;
}

export function hasSameOrigin(first: Origin, second: Origin): boolean {
  return (
    first.deviceIndex === second.deviceIndex &&
    first.staffId === second.staffId &&
    first.inspectionId === second.inspectionId
  );
}

export function isOperationOf(edit: Edit, { operation }: Receipt): boolean {
  if (operation.entityId !== edit.entityId) return false;
  return "text" in operation.payload
    ? operation.payload.text === edit.text
    : operation.createdAt === edit.timestamp;
}

export class Ledger {
  readonly edits: Edit[] = [];
  readonly photos: AddedPhoto[] = [];
  readonly receipts: Receipt[] = [];
  /** Ids of the operations and photos that a user chose to discard or remove. */
  readonly discardedIds = new Set<string>();

  constructor(private readonly server: Server) {}

  /** Sends a request to the server, and checks that a replay has no effect. */
  readonly deliver = async (config: RequestConfig) => {
    if (getRoute(config) !== "POST /sync") return this.server.send(config);

    const request: SyncRequest = JSON.parse(config.data);
    const inspectionId = getInspectionId(request.operations[0]!);
    const revisionBefore = await this.getRevision(inspectionId);
    const response = await this.server.send(config);
    expect([200, 401], response.data).toContain(response.status);
    if (response.status !== 200) return response;

    const { results }: SyncResponse = JSON.parse(response.data);
    if (this.recordReceipts(request, inspectionId, results) === 0) {
      const revision = await this.getRevision(inspectionId);
      expect(revision, "revision after a replay").toBe(revisionBefore);
    }
    return response;
  };

  /** Returns the number of operations that arrived for the first time. */
  private recordReceipts(
    { operations, staffId, deviceId }: SyncRequest,
    inspectionId: string,
    results: SyncResult[],
  ): number {
    const previousCount = this.receipts.length;
    for (const operation of operations) {
      const result = results.find(({ id }) => id === operation.id)!;
      const receipt = this.receipts.find(
        (candidate) => candidate.result.id === operation.id,
      );
      if (receipt) expect(result, "result of a replay").toEqual(receipt.result);
      else
        this.receipts.push({
          operation,
          result,
          inspectionId,
          staffId,
          deviceId,
        });
    }
    return this.receipts.length - previousCount;
  }

  private async getRevision(inspectionId: string): Promise<number> {
    const [inspection] = await this.server.database
      .select({ revision: inspections.revision })
      .from(inspections)
      .where(eq(inspections.id, inspectionId));
    return inspection!.revision;
  }
}

function getInspectionId(operation: SyncOperation): string {
  return operation.entity === "inspection"
    ? operation.entityId
    : operation.payload.inspectionId;
}
