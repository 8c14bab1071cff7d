import { addDays as addDaysToDate } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { DateRange, PlainDate, Weekday } from '@/lib/model';

// Parsing and printing both use the system zone, so no result depends on it and none needs Intl.
function printDate(date: Date): PlainDate {
  return formatISO(date, { representation: 'date' });
}

export function isPlainDate(value: unknown): value is PlainDate {
  return typeof value === 'string' && /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value));
}

export function addDays(date: PlainDate, dayCount: number): PlainDate {
  return printDate(addDaysToDate(parseISO(date), dayCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: PlainDate, endDate: PlainDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function createDateRange(startDate: PlainDate, dayCount: number): DateRange {
  return { startDate, endDate: addDays(startDate, dayCount) };
}

export function listDates({ startDate, endDate }: DateRange): PlainDate[] {
  const length = countDaysBetween(startDate, endDate);
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

export function getWeekRange(date: PlainDate, weekStart: Weekday): DateRange {
  return createDateRange(printDate(startOfWeek(parseISO(date), { weekStartsOn: weekStart })), 7);
}

export function getDayOfMonth(date: PlainDate): number {
  return parseISO(date).getDate();
}
