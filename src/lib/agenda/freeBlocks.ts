import { MINUTE_MS, toInstant } from '@/lib/date';
import type { Interval, PlainDate } from '@/lib/model';

import { findGaps, getDuration } from './intervals';

const MIN_FREE_BLOCK_MS = 30 * MINUTE_MS;

/** 08:00 to 20:00, the part of a day that has free blocks. */
export function getDaytimeBounds(date: PlainDate, timeZone: string): Interval {
  return { start: toInstant(date, '08:00', timeZone), end: toInstant(date, '20:00', timeZone) };
}

export function findFreeBlocks(
  eventIntervals: readonly Interval[],
  daytimeBounds: Interval,
): Interval[] {
  return findGaps(eventIntervals, daytimeBounds).filter(
    (gap) => getDuration(gap) >= MIN_FREE_BLOCK_MS,
  );
}
