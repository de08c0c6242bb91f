import { useRef, useState } from "react";
import { useShowToast } from "../components/ui";

/**
 * Runs one share at a time, because Android throws on a second one. runShare never rejects: a
 * failure shows failureMessage.
 */
export function useShareAction(failureMessage: string) {
  const showToast = useShowToast();
  const [isSharing, setIsSharing] = useState(false);
  // A double tap arrives before the render that disables the button.
  const isLocked = useRef(false);

  async function runShare(share: () => Promise<void>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsSharing(true);
    await share().catch(() => showToast({ message: failureMessage }));
    isLocked.current = false;
    setIsSharing(false);
  }

  return { runShare, isSharing };
}
