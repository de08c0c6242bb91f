import { getTimestamp } from "../clock";
import { getInspectionPaths } from "../records/paths";
import type { InspectionRecord, RemarkFields } from "../records/record";
import type { SyncScheduler } from "../sync/syncScheduler";
import type { QueueEntry } from "../view/types";
import type { WorkspaceContext } from "../workspaceContext";
import * as checklistEdits from "./checklistEdits";
import * as draftEdits from "./draftEdits";
import type { EditContext } from "./edit";
import * as queueEdits from "./queueEdits";
import * as remarkEdits from "./remarkEdits";

type Edit = (context: EditContext) => InspectionRecord;

/** Each action is one write to one record, and resolves once the change is stored and published. */
export function createEditActions(
  { records, staff, clock, generateId, fileStorage }: WorkspaceContext,
  scheduler: SyncScheduler,
) {
  function applyEdit(inspectionId: string, edit: Edit): Promise<void> {
    return records.update(inspectionId, (record, view) =>
      edit({ record, view, generateId, timestamp: getTimestamp(clock) }),
    );
  }

  async function applyEditAndSync(inspectionId: string, edit: Edit) {
    await applyEdit(inspectionId, edit);
    void scheduler.sync();
  }

  function retryPhoto(inspectionId: string, photoId: string) {
    scheduler.cancelPhotoBackoff(photoId);
    return applyEditAndSync(inspectionId, (context) =>
      queueEdits.retryPhoto(context, photoId),
    );
  }

  function removePhoto(inspectionId: string, photoId: string) {
    return applyEditAndSync(inspectionId, (context) =>
      queueEdits.removePhoto(context, photoId),
    );
  }

  return {
    setItemStates(
      inspectionId: string,
      changes: checklistEdits.ItemStateChange[],
    ) {
      const displayedRecord = records.get(inspectionId);
      return applyEditAndSync(inspectionId, (context) =>
        checklistEdits.setItemStates(
          context,
          changes,
          displayedRecord ?? context.record,
        ),
      );
    },

    /** Returns the draft's remarkId. */
    async startRemarkDraft(
      inspectionId: string,
      target: draftEdits.DraftTarget,
    ): Promise<string> {
      let remarkId = "";
      await applyEdit(inspectionId, (context) => {
        const record = draftEdits.startDraft(context, target);
        remarkId = draftEdits.findDraft(record, target)?.remarkId ?? "";
        return record;
      });
      return remarkId;
    },

    updateRemarkDraft: (
      inspectionId: string,
      remarkId: string,
      fields: Partial<RemarkFields>,
    ) =>
      applyEdit(inspectionId, (context) =>
        draftEdits.updateDraftFields(context, remarkId, fields),
      ),

    /** Moves the file at jpegUri to durable storage and returns the photo's id. */
    async addDraftPhoto(
      inspectionId: string,
      remarkId: string,
      jpegUri: string,
    ): Promise<string> {
      const id = generateId();
      const paths = getInspectionPaths(staff.id, inspectionId);
      const localPath = paths.getPhotoPath(id);
      await fileStorage.moveFile(jpegUri, localPath);
      try {
        await applyEdit(inspectionId, (context) =>
          draftEdits.addDraftPhoto(context, { id, remarkId, localPath }),
        );
        return id;
      } catch (error) {
        await fileStorage.deleteFile(localPath);
        throw error;
      }
    },

    removeDraftPhoto: (
      inspectionId: string,
      remarkId: string,
      photoId: string,
    ) =>
      applyEdit(inspectionId, (context) =>
        draftEdits.removeDraftPhoto(context, remarkId, photoId),
      ),

    discardRemarkDraft: (inspectionId: string, remarkId: string) =>
      applyEdit(inspectionId, ({ record }) =>
        remarkEdits.dropDraft(record, remarkId),
      ),

    saveRemark: (
      inspectionId: string,
      remarkId: string,
      fields: Partial<RemarkFields> = {},
    ) =>
      applyEditAndSync(inspectionId, (context) => {
        const record = draftEdits.updateDraftFields(context, remarkId, fields);
        return remarkEdits.saveRemark({ ...context, record }, remarkId);
      }),

    deleteRemark: (inspectionId: string, remarkId: string) =>
      applyEditAndSync(inspectionId, (context) =>
        remarkEdits.deleteRemark(context, remarkId),
      ),

    rememberResponsible: (inspectionId: string, staffId: string) =>
      applyEdit(inspectionId, ({ record }) => ({
        ...record,
        selectedResponsibleId: staffId,
      })),

    completeInspection: (inspectionId: string, responsibleId: string) =>
      applyEditAndSync(inspectionId, (context) =>
        checklistEdits.completeInspection(context, responsibleId),
      ),

    retryPhoto,
    removePhoto,

    async retryQueueEntry(entry: QueueEntry): Promise<void> {
      if (entry.kind === "unreadableRecord") return;
      if (entry.kind === "photo")
        return retryPhoto(entry.inspectionId, entry.photoId);
      return applyEditAndSync(entry.inspectionId, (context) =>
        queueEdits.retryOperations(context, entry.operationIds),
      );
    },

    discardQueueEntry(entry: QueueEntry): Promise<void> {
      if (entry.kind === "unreadableRecord")
        return records.removeUnreadable(entry.id, entry.inspectionId);
      if (entry.kind === "photo")
        return removePhoto(entry.inspectionId, entry.photoId);
      return applyEditAndSync(entry.inspectionId, (context) =>
        queueEdits.discardOperations(context, entry.operationIds),
      );
    },

    /** Gives a new set of attempts to every photo that used up its own. */
    async retryFailedUploads(): Promise<void> {
      for (const { snapshot } of records.getAll())
        await applyEdit(snapshot.id, queueEdits.retryFailedUploads);
    },
  };
}
