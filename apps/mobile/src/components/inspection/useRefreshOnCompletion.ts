import { useEffect, useRef } from "react";
import { useConfirmedCompletionCount } from "../../store/workspace";

/** Calls refresh each time the server confirms the completion of an inspection. */
export function useRefreshOnCompletion(refresh: () => Promise<unknown>): void {
  const completionCount = useConfirmedCompletionCount();
  const handledCount = useRef(completionCount);

  useEffect(() => {
    if (completionCount !== handledCount.current) void refresh();
    handledCount.current = completionCount;
  }, [completionCount, refresh]);
}
