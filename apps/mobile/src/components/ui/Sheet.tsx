import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { Platform } from "react-native";
import { FullScreenModal } from "./FullScreenModal";
import { SheetPanel } from "./SheetPanel";

interface SheetProps {
  isOpen: boolean;
  /** The accessible name; also the heading, unless hasHeader is false. */
  title: string;
  hasHeader?: boolean;
  /** The user asked to close: scrim, drag, close button or Android's back button. */
  onClose: () => void;
  /** The sheet has left the screen. iOS cannot present a picker or another sheet before that. */
  onDismissed?: () => void;
  /** Buttons pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ isOpen, onDismissed, ...panelProps }: SheetProps) {
  const wasOpen = useRef(isOpen);
  const reportDismissal = useEffectEvent(() => onDismissed?.());

  // Modal does not call onDismiss on Android.
  useEffect(() => {
    if (Platform.OS === "android" && wasOpen.current && !isOpen)
      reportDismissal();
    wasOpen.current = isOpen;
  }, [isOpen]);

  return (
    <FullScreenModal
      visible={isOpen}
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
      onDismiss={onDismissed}
    >
      <SheetPanel {...panelProps} />
    </FullScreenModal>
  );
}
