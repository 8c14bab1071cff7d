import { addDays, createDateRange, getWeekRange } from '@/lib/date';
import type { DateRange, PlainDate, Weekday } from '@/lib/model';

/** How many days the grid shows at once. */
export type DayCount = 1 | 3 | 7;

const MIN_PRELOADED_DAY_COUNT = 2;

/** The dates on screen: the week of `date`, or `dayCount` days from it. */
export function getPageRange(date: PlainDate, dayCount: DayCount, weekStart: Weekday): DateRange {
  return dayCount === 7 ? getWeekRange(date, weekStart) : createDateRange(date, dayCount);
}

/** `page` and its neighbors, which are drawn before a swipe or a button reveals them. */
export function getPreloadedRange(page: DateRange, dayCount: DayCount): DateRange {
  const margin = Math.max(dayCount, MIN_PRELOADED_DAY_COUNT);
  return { startDate: addDays(page.startDate, -margin), endDate: addDays(page.endDate, margin) };
}

/** The first date of the page that fills most of the screen while `columnDate` is leftmost. */
export function getNearestPageStart(
  columnDate: PlainDate,
  dayCount: DayCount,
  weekStart: Weekday,
): PlainDate {
  return dayCount === 7 ? getWeekRange(addDays(columnDate, 3), weekStart).startDate : columnDate;
}

export function containsRange(outer: DateRange, inner: DateRange): boolean {
  return outer.startDate <= inner.startDate && inner.endDate <= outer.endDate;
}
