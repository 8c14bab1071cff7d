// Luxon runs on Hermes' own Intl; @date-fns/tz requires the Format.JS polyfills there.
import { DateTime, IANAZone } from 'luxon';

import type { ClockTime, DateRange, EventTime, Instant, Interval, PlainDate } from '@/lib/model';

import { addDays } from './plainDate';

// A zone conversion costs several Intl calls, and the screens repeat the same few.
const instantCache = new Map<string, Instant>();

export function parseClockTime(time: ClockTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

/** A `time` that DST skips moves forward; one that it repeats is its first occurrence. */
export function toInstant(date: PlainDate, time: ClockTime, timeZone: string): Instant {
  const key = `${date} ${time} ${timeZone}`;
  const cached = instantCache.get(key);
  if (cached !== undefined) return cached;

  const dateTime = DateTime.fromISO(`${date}T${time}`, { zone: timeZone });
  if (!dateTime.isValid) {
    throw new RangeError(`Invalid date "${date}", time "${time}" or timeZone "${timeZone}"`);
  }
  const instant = Math.min(...dateTime.getPossibleOffsets().map((option) => option.toMillis()));
  instantCache.set(key, instant);
  return instant;
}

function toDateTime(instant: Instant, timeZone: string): DateTime<true> {
  const dateTime = DateTime.fromMillis(instant, { zone: timeZone });
  if (!dateTime.isValid) {
    throw new RangeError(`Invalid instant ${instant} or timeZone "${timeZone}"`);
  }
  return dateTime;
}

export function toPlainDate(instant: Instant, timeZone: string): PlainDate {
  return toDateTime(instant, timeZone).toISODate();
}

export function toClockTime(instant: Instant, timeZone: string): ClockTime {
  return toDateTime(instant, timeZone).toISOTime().slice(0, 5);
}

/** False for an empty or unknown `timeZone`, and for another zone with the same offset. */
export function hasDifferentOffset(
  instant: Instant,
  timeZone: string,
  baseTimeZone: string,
): boolean {
  const zone = IANAZone.create(timeZone);
  return zone.isValid && zone.offset(instant) !== toDateTime(instant, baseTimeZone).offset;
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
