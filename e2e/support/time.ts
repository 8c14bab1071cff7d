import { addDays, toInstant } from '@/lib/date';
import type { ClockTime, PlainDate } from '@/lib/model';

export const TIMEZONE = 'America/New_York';

/** A Tuesday. */
export const TODAY = '2027-01-12';
export const YESTERDAY = addDays(TODAY, -1);
export const TOMORROW = addDays(TODAY, 1);

/** Returns the RFC 3339 form of a wall-clock time in `TIMEZONE`. */
export function toDateTime(time: ClockTime, date: PlainDate = TODAY): string {
  return new Date(toInstant(date, time, TIMEZONE)).toISOString();
}

/** The browser's clock at the start of a test. */
export const START_TIME = toDateTime('10:20');
