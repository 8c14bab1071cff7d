/**
 * Wraps `task` so that it never runs concurrently. Calls made during a run cause one more run, and
 * every caller's promise settles when no run remains.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let activeRun: Promise<void> | null = null;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    try {
      while (isRequested) {
        isRequested = false;
        await task();
      }
    } finally {
      activeRun = null;
    }
  }

  return () => {
    isRequested = true;
    activeRun ??= Promise.resolve().then(runWhileRequested);
    return activeRun;
  };
}
