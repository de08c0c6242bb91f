import type {
  ChecklistTemplate,
  CompletionBlockers,
  InspectionDetail,
  InspectionUnit,
  ItemState,
  Remark,
  Severity,
  TemplateItem,
} from "@novosel/domain";
import type { RemarkFields } from "../records/record";

/** The outcome of an item's or a remark's latest local change. */
export interface SyncOutcome {
  /** "failed" covers rejected and superseded changes. */
  syncState: "synced" | "pending" | "failed";
  errorCode: string | null;
}

export interface ItemView extends TemplateItem, SyncOutcome {
  sectionId: string;
  state: ItemState;
  /** Ordered by remark number. */
  remarkIds: string[];
}

export interface PhotoView {
  id: string;
  remarkId: string;
  remoteKey: string | null;
  uploadState: "pending" | "done" | "failed";
  errorCode: string | null;
  /** False for a photo that was taken on another phone, or whose local copy was deleted. */
  isLocal: boolean;
}

/** Until a new remark syncs, sequenceNumber is the next free number. */
export interface RemarkView extends Omit<Remark, "photos">, SyncOutcome {
  photos: PhotoView[];
  /** True for the user's own remark in an editable inspection. */
  isEditable: boolean;
}

export interface DraftView extends RemarkFields {
  inspectionId: string;
  remarkId: string;
  sequenceNumber: number;
  isNewRemark: boolean;
  hasChanges: boolean;
  /** The saved photos that the draft keeps, then the added ones. */
  photoIds: string[];
  updatedAt: string;
}

export interface Progress {
  itemCount: number;
  checkedCount: number;
  okCount: number;
  defectCount: number;
  remarkCount: number;
}

export interface SyncCounts {
  waitingCount: number;
  failedCount: number;
  unsyncedCount: number;
}

export type ReadOnlyReason =
  "completed" | "completion_waiting" | "not_assigned";

/** The server's snapshot with the phone's changes applied. */
export interface InspectionView {
  /** status is "in_progress" from the first local edit, and "completed" once the server confirms. */
  inspection: Omit<
    InspectionDetail,
    "itemResults" | "remarks" | "nextRemarkNumber" | "revision" | "updatedAt"
  >;
  template: ChecklistTemplate;
  /** When the phone last received the snapshot. */
  fetchedAt: string;
  isEditable: boolean;
  readOnlyReason: ReadOnlyReason | null;
  itemsById: Record<string, ItemView>;
  /** Ordered by sequenceNumber. */
  remarks: RemarkView[];
  remarksById: Record<string, RemarkView>;
  photosById: Record<string, PhotoView>;
  nextRemarkNumber: number;
  drafts: DraftView[];
  progress: Progress & { photoCount: number; pendingPhotoCount: number };
  sectionProgressById: Record<string, Progress>;
  blockers: CompletionBlockers;
  completion: {
    status: "none" | "waiting" | "rejected";
    errorCode: string | null;
  };
  selectedResponsibleId: string | null;
  queueEntries: InspectionQueueEntry[];
  syncCounts: SyncCounts;
}

export type QueueContent =
  /** Changes of items to one state that share a status and a reason. */
  | { kind: "items"; state: ItemState; itemTexts: string[] }
  | {
      kind: "remark";
      isNewRemark: boolean;
      remarkId: string;
      /** Null when the remark no longer exists. */
      remarkNumber: number | null;
      itemText: string;
      text: string;
      severity: Severity;
      /** Photos that the change adds. */
      photoIds: string[];
    }
  | { kind: "remarkDeletion"; remarkNumber: number | null }
  | { kind: "completion"; responsibleName: string | null }
  | {
      kind: "photo";
      photoId: string;
      remarkId: string;
      remarkNumber: number | null;
    };

interface QueueEntryBase {
  id: string;
  /** A photo that failed to upload is "rejected". */
  status: "waiting" | "rejected" | "superseded";
  errorCode: string | null;
  canRetry: boolean;
  canDiscard: boolean;
}

export type InspectionQueueEntry = QueueEntryBase &
  QueueContent & {
    inspectionId: string;
    unit: Pick<InspectionUnit, "type" | "rooms" | "unitNumber" | "complexName">;
    createdAt: string;
    operationIds: string[];
  };

/** A stored record that this version of the app cannot read. id is its storage key. */
export type UnreadableQueueEntry = QueueEntryBase & {
  kind: "unreadableRecord";
  inspectionId: string;
};

export type QueueEntry = InspectionQueueEntry | UnreadableQueueEntry;
