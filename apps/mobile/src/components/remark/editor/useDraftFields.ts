import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";
import type { DraftView } from "../../../offline/view/types";
import { useWorkspace } from "../../../store/workspace";

/** An interval, not a debounce, which would store nothing for as long as the user keeps typing. */
const PERSIST_INTERVAL_MS = 500;

/** Awaits a workspace write, shows its failure, and resolves to whether it succeeded. */
export type RunWrite = (write: Promise<unknown>) => Promise<boolean>;

/** Keeps the typed fields in memory, and stores them periodically and when the app leaves the foreground. */
export function useDraftFields(draft: DraftView, runWrite: RunWrite) {
  const workspace = useWorkspace();
  const [text, setText] = useState(draft.text);
  const [severity, setSeverity] = useState(draft.severity);
  const isPersisted = text === draft.text && severity === draft.severity;

  function persist(): Promise<boolean> {
    return runWrite(
      workspace.updateRemarkDraft(draft.inspectionId, draft.remarkId, {
        text,
        severity,
      }),
    );
  }

  const persistChanges = useEffectEvent(() => {
    if (!isPersisted) void persist();
  });

  useEffect(() => {
    if (isPersisted) return;
    const timer = setInterval(() => persistChanges(), PERSIST_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPersisted]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", () =>
      persistChanges(),
    );
    return () => subscription.remove();
  }, []);

  return { text, setText, severity, setSeverity, isPersisted, persist };
}
