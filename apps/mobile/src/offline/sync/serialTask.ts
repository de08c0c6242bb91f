/**
 * Returns a function that runs task, never concurrently. Calls during a run cause exactly one
 * more run. The returned promise settles when no run is left.
 */
export function createSerialTask(
  task: () => Promise<void>,
): () => Promise<void> {
  let activeRuns: Promise<void> | null = null;
  let isRunRequested = false;

  async function runWhileRequested(): Promise<void> {
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await task();
      }
    } finally {
      activeRuns = null;
    }
  }

  return () => {
    isRunRequested = true;
    // Deferred, so that activeRuns is set before task can call this function again.
    activeRuns ??= Promise.resolve().then(runWhileRequested);
    return activeRuns;
  };
}
