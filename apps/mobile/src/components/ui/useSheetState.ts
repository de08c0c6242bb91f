import { useRef, useState } from "react";

export type SheetState = ReturnType<typeof useSheetState>;

export function useSheetState() {
  const [isOpen, setIsOpen] = useState(false);
  const deferredAction = useRef<(() => void) | null>(null);

  return {
    isOpen,
    open: () => setIsOpen(true),
    close: () => setIsOpen(false),
    /** iOS cannot present a picker or leave the screen while the sheet is still visible. */
    closeThenRun(action: () => void) {
      deferredAction.current = action;
      setIsOpen(false);
    },
    onDismissed() {
      deferredAction.current?.();
      deferredAction.current = null;
    },
  };
}
