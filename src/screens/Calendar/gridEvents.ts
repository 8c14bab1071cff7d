import { millisecondsInDay } from 'date-fns/constants';

import type { DayAgenda, TimedEntry } from '@/lib/agenda';
import { MINUTE_MS, toInstant } from '@/lib/date';
import type { Interval, PlainDate } from '@/lib/model';

/** The grid drops an event without a duration. */
const MIN_DURATION_MS = 15 * MINUTE_MS;

/** One day's part of a timed event, in the shape that calendar-kit takes. */
export type GridEvent = {
  id: string;
  start: { dateTime: string };
  end: { dateTime: string };
  entry: TimedEntry;
  /** `start` and `end` as instants. They can differ from `entry.interval`. */
  drawnInterval: Interval;
};

/** True on the days that a longer timed event fills from midnight to midnight. */
export function fillsDay({ dayNumber, dayCount }: TimedEntry): boolean {
  return dayNumber > 1 && dayNumber < dayCount;
}

/** Milliseconds from UTC midnight to local midnight on `date`. */
export function getMidnightOffset(date: PlainDate, timeZone: string): number {
  return toInstant(date, '00:00', timeZone) - Date.parse(date);
}

/**
 * calendar-kit finds an event's column by counting 24-hour periods from the page's first midnight.
 * After a DST change, a start within an hour of midnight is clamped, or it lands on another day.
 */
function getDrawnInterval(
  { start, end }: Interval,
  { date, bounds }: DayAgenda,
  pageMidnightOffset: number,
): Interval {
  const columnStart = Date.parse(date) + pageMidnightOffset;
  const lastMinute = columnStart + millisecondsInDay - MINUTE_MS;
  const drawnStart = Math.min(Math.max(start, columnStart), lastMinute);
  // The grid would draw an event that ends at midnight on the next day too.
  const drawnEnd = Math.min(Math.max(end, drawnStart + MIN_DURATION_MS), bounds.end - 1);
  return { start: drawnStart, end: drawnEnd };
}

/** `pageMidnightOffset` is `getMidnightOffset` of the first date on screen. */
export function toGridEvents(
  agendas: readonly DayAgenda[],
  pageMidnightOffset: number,
): GridEvent[] {
  return agendas.flatMap((agenda) =>
    agenda.timedEvents
      .filter((entry) => !fillsDay(entry))
      .map((entry) => {
        const drawnInterval = getDrawnInterval(entry.interval, agenda, pageMidnightOffset);
        return {
          id: `${entry.item.id} ${agenda.date}`,
          start: { dateTime: new Date(drawnInterval.start).toISOString() },
          end: { dateTime: new Date(drawnInterval.end).toISOString() },
          entry,
          drawnInterval,
        };
      }),
  );
}
