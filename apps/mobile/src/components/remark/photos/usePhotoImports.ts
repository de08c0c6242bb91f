import { useState } from "react";
import type { DraftView } from "../../../offline/view/types";
import { useServices } from "../../../services";
import { useWorkspace } from "../../../store/workspace";

/** A photo that the user has taken and that is not in the draft yet. */
export interface PhotoImport {
  originalUri: string;
  state: "preparing" | "notStored";
}

/** Resizes originals and adds them to the draft. One that fails is kept, so that it can be retried. */
export function usePhotoImports({ inspectionId, remarkId }: DraftView) {
  const { photoSource } = useServices().device;
  const workspace = useWorkspace();
  const [imports, setImports] = useState<PhotoImport[]>([]);

  function setImportState(originalUri: string, state: PhotoImport["state"]) {
    setImports((current) =>
      current.map((entry) =>
        entry.originalUri === originalUri ? { originalUri, state } : entry,
      ),
    );
  }

  function removeImport(originalUri: string) {
    setImports((current) =>
      current.filter((entry) => entry.originalUri !== originalUri),
    );
    photoSource.deleteOriginal(originalUri);
  }

  async function storePhoto(originalUri: string) {
    setImportState(originalUri, "preparing");
    try {
      await workspace.addDraftPhoto(
        inspectionId,
        remarkId,
        await photoSource.resizePhoto(originalUri),
      );
      removeImport(originalUri);
    } catch {
      setImportState(originalUri, "notStored");
    }
  }

  async function importPhotos(originalUris: string[]) {
    setImports((current) => [
      ...current,
      ...originalUris.map((originalUri): PhotoImport => ({
        originalUri,
        state: "preparing",
      })),
    ]);
    for (const originalUri of originalUris) await storePhoto(originalUri);
  }

  return { imports, importPhotos, retryImport: storePhoto, removeImport };
}
