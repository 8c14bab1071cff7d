import type { CancelTimer, Timers } from './timers';

const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 120_000;

/** Calls `retry` after a delay that doubles with each `schedule`, until `reset`. */
export function createRetryTimer(timers: Timers, retry: () => unknown) {
  let attemptCount = 0;
  let cancelTimer: CancelTimer | null = null;

  return {
    /** Keeps a timer that is already running, unless the server named a delay. */
    schedule(retryAfterSeconds = 0): void {
      if (cancelTimer && retryAfterSeconds === 0) return;
      cancelTimer?.();
      const backoffMs = Math.min(FIRST_DELAY_MS * 2 ** attemptCount, MAX_DELAY_MS);
      attemptCount += 1;
      cancelTimer = timers.schedule(
        () => {
          cancelTimer = null;
          retry();
        },
        Math.max(backoffMs, retryAfterSeconds * 1000),
      );
    },

    reset(): void {
      cancelTimer?.();
      cancelTimer = null;
      attemptCount = 0;
    },
  };
}
