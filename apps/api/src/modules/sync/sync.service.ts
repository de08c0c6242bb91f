import { Injectable } from "@nestjs/common";
import { type Database, runTransaction } from "@novosel/database";
import {
  type InspectionDetail,
  MAX_SYNC_OPERATIONS,
  type Staff,
  type SyncOperation,
  type SyncResponse,
  type SyncResult,
} from "@novosel/domain";
import assert from "node:assert";
import pLimit from "p-limit";
import { ApiError } from "../../common/apiError.ts";
import { InjectDatabase } from "../../infra/database/injectDatabase.ts";
import { PhotoCleanupService } from "../photos/photoCleanup.service.ts";
import {
  parseOperation,
  type UnvalidatedOperation,
} from "./dto/operations.dto.ts";
import type { SyncRequestDto } from "./dto/syncRequest.dto.ts";
import type { Outcomes } from "./operationLog.ts";
import { syncInspection } from "./syncInspection.ts";

/** Below the pool size of main.ts, so that a burst of syncs leaves connections for reads. */
const MAX_CONCURRENT_TRANSACTIONS = 14;

type ParsedOperation =
  | { id: string; operation: SyncOperation }
  | { id: string; operation: null; message: string };

@Injectable()
export class SyncService {
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_TRANSACTIONS);

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly photoCleanupService: PhotoCleanupService,
  ) {}

  async applyRequest(
    caller: Staff,
    request: SyncRequestDto,
  ): Promise<SyncResponse> {
    checkRequest(caller, request);
    const parsedOperations = request.operations.map(tryParseOperation);
    const validOperations = parsedOperations.flatMap(
      ({ operation }) => operation ?? [],
    );

    const outcomes: Outcomes = new Map();
    const inspections: InspectionDetail[] = [];
    // One transaction per inspection: a request never holds two locks, so requests cannot deadlock.
    for (const [inspectionId, operations] of groupByInspection(
      validOperations,
    )) {
      const batch = {
        caller,
        deviceId: request.deviceId,
        inspectionId,
        operations,
      };
      const result = await this.limitConcurrency(() =>
        runTransaction(this.database, (transaction) =>
          syncInspection(transaction, batch),
        ),
      );
      result.outcomes.forEach((outcome, id) => outcomes.set(id, outcome));
      if (result.detail) inspections.push(result.detail);
    }

    if (validOperations.some(canDetachPhotos)) {
      await this.photoCleanupService.deleteDetachedFiles();
    }
    const results = parsedOperations.map((parsed) =>
      buildResult(parsed, outcomes),
    );
    return { results, inspections };
  }
}

function checkRequest(
  caller: Staff,
  { staffId, operations }: SyncRequestDto,
): void {
  if (staffId !== caller.id) {
    throw new ApiError(
      "forbidden",
      "staffId differs from the access token's staff member",
    );
  }
  if (operations.length > MAX_SYNC_OPERATIONS) {
    throw new ApiError(
      "request_too_large",
      `operations must have at most ${MAX_SYNC_OPERATIONS} elements, but has ${operations.length}`,
    );
  }
}

function tryParseOperation(value: UnvalidatedOperation): ParsedOperation {
  try {
    return { id: value.id, operation: parseOperation(value) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { id: value.id, operation: null, message: error.message };
  }
}

function groupByInspection(operations: SyncOperation[]) {
  const groups = new Map<string, SyncOperation[]>();
  for (const operation of operations) {
    const inspectionId =
      operation.entity === "inspection"
        ? operation.entityId
        : operation.payload.inspectionId;
    const group = groups.get(inspectionId) ?? [];
    group.push(operation);
    groups.set(inspectionId, group);
  }
  return groups;
}

function canDetachPhotos(operation: SyncOperation): boolean {
  return (
    operation.entity === "remark" &&
    (operation.op === "delete" || operation.payload.removedPhotoIds.length > 0)
  );
}

function buildResult(parsed: ParsedOperation, outcomes: Outcomes): SyncResult {
  const { id } = parsed;
  if (parsed.operation === null) {
    return {
      id,
      status: "rejected",
      code: "invalid_operation",
      message: parsed.message,
    };
  }
  const outcome = outcomes.get(parsed.operation.id);
  assert(outcome, `Operation ${id} has no outcome`);
  return { id, ...outcome };
}
