/**
 * Wraps read so that one call runs at a time, and all callers that arrive meanwhile share the next
 * call. No caller receives the result of a read that began before it asked.
 */
export function coalesceReads<Result>(
  read: () => Promise<Result>,
): () => Promise<Result> {
  let previousRead: Promise<unknown> = Promise.resolve();
  let queuedRead: Promise<Result> | null = null;

  function startRead(): Promise<Result> {
    queuedRead = null;
    return read();
  }

  return () => {
    if (queuedRead === null) {
      queuedRead = previousRead.then(startRead, startRead);
      previousRead = queuedRead;
    }
    return queuedRead;
  };
}
