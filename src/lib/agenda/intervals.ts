import type { Interval } from '@/lib/model';

export function getDuration({ start, end }: Interval): number {
  return end - start;
}

export function compareIntervals(a: Interval, b: Interval): number {
  return a.start - b.start || a.end - b.end;
}

/** False for intervals that only touch, and for a zero-length interval. */
export function areOverlapping(a: Interval, b: Interval): boolean {
  return Math.max(a.start, b.start) < Math.min(a.end, b.end);
}

/** The part of `interval` inside `bounds`, or null. A zero-length interval is inside if its start is. */
export function clipInterval(interval: Interval, bounds: Interval): Interval | null {
  const startsInside = interval.start >= bounds.start && interval.start < bounds.end;
  if (!startsInside && !areOverlapping(interval, bounds)) return null;
  return { start: Math.max(interval.start, bounds.start), end: Math.min(interval.end, bounds.end) };
}

/** The parts of `bounds` that none of `intervals` covers, in order. */
export function findGaps(intervals: readonly Interval[], bounds: Interval): Interval[] {
  const covering = intervals.filter((interval) => areOverlapping(interval, bounds));
  const gaps: Interval[] = [];
  let cursor = bounds.start;
  for (const { start, end } of covering.sort(compareIntervals)) {
    if (start > cursor) gaps.push({ start: cursor, end: start });
    cursor = Math.max(cursor, end);
  }
  if (cursor < bounds.end) gaps.push({ start: cursor, end: bounds.end });
  return gaps;
}
