import type { remarks } from "@novosel/database";
import type {
  ErrorCode,
  MergedItemState,
  SyncResult,
  TemplateSection,
} from "@novosel/domain";
import type { AccessibleInspection } from "../inspections/inspectionAccess.ts";
import type { TrackedMap } from "./trackedMap.ts";

export type RemarkRow = typeof remarks.$inferSelect;

export interface PhotoRow {
  id: string;
  remarkId: string;
  remoteKey: string | null;
}

/** Who sent a request's operations, and when the server received them. */
export interface Sender {
  staffId: string;
  deviceId: string;
  receivedAt: Date;
}

export interface Outcome {
  status: SyncResult["status"];
  code?: ErrorCode;
}

export const APPLIED: Outcome = { status: "applied" };

export function buildRejection(code: ErrorCode): Outcome {
  return { status: "rejected", code };
}

/**
 * One locked inspection in memory. A request's operations change it in order and it is then saved,
 * so the number of SQL statements does not depend on the number of operations.
 */
export interface InspectionState {
  inspection: AccessibleInspection;
  /** The revision that this request's changes receive. */
  nextRevision: number;
  nextRemarkNumber: number;
  sections: TemplateSection[];
  itemIds: ReadonlySet<string>;
  responsibleCandidateIds: ReadonlySet<string>;
  itemResults: TrackedMap<MergedItemState & { itemId: string }>;
  /** Includes a deleted remark only if an operation names it. */
  remarks: TrackedMap<RemarkRow>;
  photos: TrackedMap<PhotoRow>;
  deletedPhotoIds: Set<string>;
  /** Ids that the operations name, but that belong to the remarks and photos of other inspections. */
  foreignIds: ReadonlySet<string>;
}
