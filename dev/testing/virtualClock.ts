import type { Timers } from '@/lib/concurrency/timers';
import type { Instant } from '@/lib/model';
import type { Clock } from '@/lib/services/types';

export type VirtualClock = Clock &
  Timers & {
    /** Moves time forward and runs the timers that fall due, without awaiting their work. */
    advance(durationMs: number): void;
    /** The remaining delay of each pending timer, shortest first. */
    listPendingDelays(): number[];
  };

export function createVirtualClock(startTime: Instant, timeZone: string): VirtualClock {
  const timers = new Set<{ dueAt: Instant; callback: () => void }>();
  let now = startTime;

  return {
    getNow: () => now,
    getTimezone: () => timeZone,
    schedule(callback, delayMs) {
      const timer = { dueAt: now + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(durationMs) {
      now += durationMs;
      for (const timer of [...timers]) {
        if (timer.dueAt <= now && timers.delete(timer)) timer.callback();
      }
    },
    listPendingDelays: () =>
      [...timers].map((timer) => timer.dueAt - now).sort((first, second) => first - second),
  };
}
