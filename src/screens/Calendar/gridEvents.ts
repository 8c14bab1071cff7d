import type { DayAgenda, TimedEntry } from '@/lib/agenda';
import { MINUTE_MS } from '@/lib/date';

/** The grid drops an event without a duration. */
const MIN_DURATION_MS = 15 * MINUTE_MS;

/** One day's part of a timed event, in the shape that calendar-kit takes. */
export type GridEvent = {
  id: string;
  start: { dateTime: string };
  end: { dateTime: string };
  entry: TimedEntry;
};

/** True on the days that a longer timed event fills from midnight to midnight. */
export function fillsDay({ dayNumber, dayCount }: TimedEntry): boolean {
  return dayNumber > 1 && dayNumber < dayCount;
}

export function toGridEvents(agendas: readonly DayAgenda[]): GridEvent[] {
  return agendas.flatMap(({ date, bounds, timedEvents }) =>
    timedEvents
      .filter((entry) => !fillsDay(entry))
      .map((entry) => {
        const { start, end } = entry.interval;
        // The grid would draw an event that ends at midnight on the next day too.
        const drawnEnd = Math.min(Math.max(end, start + MIN_DURATION_MS), bounds.end - 1);
        return {
          id: `${entry.item.id} ${date}`,
          start: { dateTime: new Date(start).toISOString() },
          end: { dateTime: new Date(drawnEnd).toISOString() },
          entry,
        };
      }),
  );
}
