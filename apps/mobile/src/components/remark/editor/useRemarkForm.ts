import { useState } from "react";
import { playHaptic } from "../../../device/haptics";
import { useEditErrorFormatter } from "../../../hooks/useEditFeedback";
import type { DraftView } from "../../../offline/view/types";
import { useWorkspace } from "../../../store/workspace";
import { usePhotoImports } from "../photos/usePhotoImports";
import { type RunWrite, useDraftFields } from "./useDraftFields";
import { useExitGuard } from "./useExitGuard";

/** The editor's state and actions. A write that fails sets writeError and leaves the editor open. */
export function useRemarkForm(draft: DraftView) {
  const { inspectionId, remarkId } = draft;
  const workspace = useWorkspace();
  const formatEditError = useEditErrorFormatter();
  const [writeError, setWriteError] = useState<string | null>(null);
  const [isFinishing, setIsFinishing] = useState(false);

  const runWrite: RunWrite = async (write) => {
    try {
      await write;
      setWriteError(null);
      return true;
    } catch (error) {
      setWriteError(formatEditError(error));
      return false;
    }
  };

  const fields = useDraftFields(draft, runWrite);
  const photoImports = usePhotoImports(draft);
  const exitGuard = useExitGuard({
    hasChanges:
      draft.hasChanges ||
      !fields.isPersisted ||
      photoImports.imports.length > 0,
    onExit: () =>
      void runWrite(workspace.discardRemarkDraft(inspectionId, remarkId)),
    onInterruption: () => void fields.persist(),
  });

  async function finishEditing(write: Promise<unknown>) {
    setIsFinishing(true);
    const isWritten = await runWrite(write);
    playHaptic(isWritten ? "success" : "warning");
    if (isWritten) exitGuard.exitWithoutAsking();
    else setIsFinishing(false);
  }

  return {
    fields,
    photoImports,
    exitGuard,
    writeError,
    isFinishing,
    saveRemark: () =>
      void finishEditing(
        workspace.saveRemark(inspectionId, remarkId, {
          text: fields.text,
          severity: fields.severity,
        }),
      ),
    deleteRemark: () =>
      void finishEditing(workspace.deleteRemark(inspectionId, remarkId)),
    removePhoto: (photoId: string) =>
      void runWrite(
        workspace.removeDraftPhoto(inspectionId, remarkId, photoId),
      ),
    removePin: () =>
      void runWrite(
        workspace.updateRemarkDraft(inspectionId, remarkId, {
          planX: null,
          planY: null,
        }),
      ),
  };
}
