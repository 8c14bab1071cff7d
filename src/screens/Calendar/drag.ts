import { minutesInDay } from 'date-fns/constants';

import { addDays, MINUTE_MS, toClockTime, toInstant } from '@/lib/date';
import type { ClockTime, Instant, PlainDate, TimedEventTime } from '@/lib/model';

import type { GridEvent } from './gridEvents';

const SNAP_MINUTES = 15;
const SNAP_MS = SNAP_MINUTES * MINUTE_MS;

/** Where a drag left one day's part of an event. */
export type Drop = {
  /** The edge that was dragged, or null when the whole event was. */
  edge: 'top' | 'bottom' | null;
  date: PlainDate;
  /** Wall-clock minutes after midnight; negative above the top of the grid. */
  startMinutes: number;
  durationMinutes: number;
};

export function snapMinutes(minutes: number): number {
  return Math.round(minutes / SNAP_MINUTES) * SNAP_MINUTES;
}

/** Wraps around at midnight. */
export function toClockTimeOfMinutes(minutes: number): ClockTime {
  return toClockTime(minutes * MINUTE_MS, 'UTC');
}

/** Null within half a step of `original`, since a resting finger trembles. */
function snapInstant(dropped: Instant, original: Instant): Instant | null {
  if (Math.abs(dropped - original) < SNAP_MS / 2) return null;
  return Math.round(dropped / SNAP_MS) * SNAP_MS;
}

/** The event's new time, in its own zone, or null when `drop` leaves it where it was. */
export function getDroppedTime(
  { entry, drawnInterval }: GridEvent,
  { edge, date, startMinutes, durationMinutes }: Drop,
  timeZone: string,
): TimedEventTime | null {
  const { interval } = entry;
  const { time } = entry.item;
  const durationMs = durationMinutes * MINUTE_MS;

  if (edge === 'bottom') {
    const end = snapInstant(drawnInterval.start + durationMs, drawnInterval.end);
    return end === null ? null : { ...time, end: Math.max(end, interval.start + SNAP_MS) };
  }
  if (edge === 'top') {
    const start = snapInstant(drawnInterval.end - durationMs, drawnInterval.start);
    return start === null ? null : { ...time, start: Math.min(start, interval.end - SNAP_MS) };
  }

  const startDate = addDays(date, Math.floor(startMinutes / minutesInDay));
  const droppedStart = toInstant(startDate, toClockTimeOfMinutes(startMinutes), timeZone);
  const start = snapInstant(droppedStart, drawnInterval.start);
  if (start === null) return null;
  const offset = start - interval.start;
  return { ...time, start: time.start + offset, end: time.end + offset };
}
