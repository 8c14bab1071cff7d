import { TZDateMini } from '@date-fns/tz/date/mini';
import { tzOffset } from '@date-fns/tz/tzOffset';
import { parseISO } from 'date-fns/parseISO';

import type { ClockTime, DateRange, EventTime, Instant, Interval, PlainDate } from '@/lib/model';

import { MINUTE_MS } from './duration';
import { addDays } from './plainDate';

// A zone conversion costs several Intl calls, and the screens repeat the same few.
const instantCache = new Map<string, Instant>();

export function parseClockTime(time: ClockTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

/** A `time` that a DST transition skips resolves to the same distance after the transition. */
export function toInstant(date: PlainDate, time: ClockTime, timeZone: string): Instant {
  const key = `${date} ${time} ${timeZone}`;
  const cached = instantCache.get(key);
  if (cached !== undefined) return cached;

  const day = parseISO(date);
  const { hour, minute } = parseClockTime(time);
  const instant = new TZDateMini(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    hour,
    minute,
    timeZone,
  ).getTime();
  if (Number.isNaN(instant)) {
    throw new RangeError(`Invalid date "${date}", time "${time}" or timeZone "${timeZone}"`);
  }
  instantCache.set(key, instant);
  return instant;
}

/** The wall clock of `timeZone` at `instant`, as `YYYY-MM-DDTHH:mm`. */
function toLocalDateTime(instant: Instant, timeZone: string): string {
  const offsetMs = tzOffset(timeZone, new Date(instant)) * MINUTE_MS;
  if (Number.isNaN(offsetMs)) {
    throw new RangeError(`Invalid instant ${instant} or timeZone "${timeZone}"`);
  }
  return new Date(instant + offsetMs).toISOString().slice(0, 16);
}

export function toPlainDate(instant: Instant, timeZone: string): PlainDate {
  return toLocalDateTime(instant, timeZone).slice(0, 10);
}

export function toClockTime(instant: Instant, timeZone: string): ClockTime {
  return toLocalDateTime(instant, timeZone).slice(11);
}

/** False for an empty or unknown `timeZone`, and for an alias with the same offset. */
export function hasDifferentOffset(
  instant: Instant,
  timeZone: string,
  baseTimeZone: string,
): boolean {
  const date = new Date(instant);
  const offset = tzOffset(timeZone, date);
  return !Number.isNaN(offset) && offset !== tzOffset(baseTimeZone, date);
}

export function getRangeBounds({ startDate, endDate }: DateRange, timeZone: string): Interval {
  return {
    start: toInstant(startDate, '00:00', timeZone),
    end: toInstant(endDate, '00:00', timeZone),
  };
}

/** 23 or 25 hours long on the day of a DST transition. */
export function getDayBounds(date: PlainDate, timeZone: string): Interval {
  return getRangeBounds({ startDate: date, endDate: addDays(date, 1) }, timeZone);
}

/** The dates that an event touches. One that ends at midnight does not touch the next date. */
export function getEventDateRange(time: EventTime, timeZone: string): DateRange {
  if (time.allDay) return { startDate: time.startDate, endDate: time.endDate };
  const lastInstant = Math.max(time.start, time.end - 1);
  return {
    startDate: toPlainDate(time.start, timeZone),
    endDate: addDays(toPlainDate(lastInstant, timeZone), 1),
  };
}
