import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useServices } from "../../../services";
import { useSheetState } from "../../ui";

interface PhotoPickerOptions {
  freeSlotCount: number;
  /** Resolves to false when the draft could not be stored; the picker then stays closed. */
  persistDraft: () => Promise<boolean>;
  onPick: (originalUris: string[]) => void;
}

export function usePhotoPicker({
  freeSlotCount,
  persistDraft,
  onPick,
}: PhotoPickerOptions) {
  const { photoSource } = useServices().device;
  const deniedSheet = useSheetState();
  const isPickerOpen = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  // Android may kill the app behind the picker: the draft is stored first, and the restored editor collects the result.
  async function runPicker(pick: () => Promise<string[]>) {
    if (isPickerOpen.current) return;
    isPickerOpen.current = true;
    setHasFailed(false);
    Keyboard.dismiss();
    try {
      if (await persistDraft()) onPick(await pick());
    } catch {
      setHasFailed(true);
    } finally {
      isPickerOpen.current = false;
    }
  }

  const collectPendingPhotos = useEffectEvent(() => {
    photoSource.takePendingPhotos().then(
      (originalUris) => {
        if (originalUris.length > 0)
          onPick(originalUris.slice(0, freeSlotCount));
      },
      () => setHasFailed(true),
    );
  });
  useEffect(() => collectPendingPhotos(), []);

  async function openCamera(): Promise<string[]> {
    const result = await photoSource.takePhoto();
    if (result.isPermitted) return result.originalUris;
    deniedSheet.open();
    return [];
  }

  return {
    hasFailed,
    deniedSheet,
    takePhoto: () => void runPicker(openCamera),
    pickFromLibrary: () =>
      void runPicker(() => photoSource.pickFromLibrary(freeSlotCount)),
    openSettings: () =>
      void photoSource.openSettings().catch(() => setHasFailed(true)),
  };
}
