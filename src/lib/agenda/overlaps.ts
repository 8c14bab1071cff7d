import { ceilToQuarterHour, floorToQuarterHour, getDayBounds, listDates } from '@/lib/date';
import type { CalendarEvent, DateRange, Instant, Interval, Item } from '@/lib/model';

import { type Entry, getMergeKey, isTimedEvent, type TimedEvent, toEntries } from './entries';
import { getDaytimeBounds } from './freeBlocks';
import { areOverlapping, compareIntervals, findGaps, getDuration } from './intervals';

type SlotSearchOptions = {
  /** The dates to search. `items` must hold their events. */
  range: DateRange;
  now: Instant;
  timeZone: string;
  /** The event being edited, whose current time does not count. */
  excludedEvent?: CalendarEvent;
};

function selectBusyEntries(
  items: readonly Item[],
  excludedEvent?: CalendarEvent,
): Entry<TimedEvent>[] {
  const excludedKey = excludedEvent && getMergeKey(excludedEvent);
  return toEntries(items.filter(isTimedEvent)).filter(
    ({ item }) => !item.isFree && getMergeKey(item) !== excludedKey,
  );
}

/** The ids of the events that overlap another. `events` must be in start order. */
export function findOverlappingIds(
  events: readonly { item: CalendarEvent; interval: Interval }[],
): Set<string> {
  const ids = new Set<string>();
  // An event overlaps some earlier event exactly when it overlaps the one that ends last.
  let lastEnding: (typeof events)[number] | undefined;
  for (const event of events) {
    if (event.item.isFree) continue;
    if (lastEnding && areOverlapping(lastEnding.interval, event.interval)) {
      ids.add(lastEnding.item.id).add(event.item.id);
    }
    if (!lastEnding || event.interval.end > lastEnding.interval.end) lastEnding = event;
  }
  return ids;
}

/** The events that overlap `interval`, in start order, apart from the copies of `excludedEvent`. */
export function findOverlaps(
  interval: Interval,
  items: readonly Item[],
  excludedEvent?: CalendarEvent,
): Entry<TimedEvent>[] {
  if (excludedEvent?.isFree) return [];
  return selectBusyEntries(items, excludedEvent)
    .filter(({ item }) => areOverlapping(item.time, interval))
    .sort((a, b) => compareIntervals(a.item.time, b.item.time));
}

export function findEventOverlaps(
  event: CalendarEvent,
  items: readonly Item[],
): Entry<TimedEvent>[] {
  if (event.time.allDay || event.reply === 'declined') return [];
  return findOverlaps(event.time, items, event);
}

/** Daytime only, except on a day where `proposed` itself is early or late. */
function listSearchBounds(proposed: Interval, range: DateRange, timeZone: string): Interval[] {
  return listDates(range).map((date) => {
    const day = getDayBounds(date, timeZone);
    const daytime = getDaytimeBounds(date, timeZone);
    const isOutsideDaytime = proposed.start < daytime.start || proposed.end > daytime.end;
    return areOverlapping(proposed, day) && isOutsideDaytime ? day : daytime;
  });
}

/**
 * The slot as long as `proposed` that starts nearest to it, on a quarter hour and not before `now`,
 * and overlaps no event of any account. Of two equally near slots it returns the later.
 */
export function findNearestFreeSlot(
  proposed: Interval,
  items: readonly Item[],
  { range, now, timeZone, excludedEvent }: SlotSearchOptions,
): Interval | null {
  const duration = getDuration(proposed);
  const busyIntervals = selectBusyEntries(items, excludedEvent).map(({ item }) => item.time);
  const gaps = listSearchBounds(proposed, range, timeZone).flatMap((bounds) =>
    findGaps(busyIntervals, bounds),
  );

  let nearest: Interval | null = null;
  for (const gap of gaps) {
    const earliestStart = ceilToQuarterHour(Math.max(gap.start, now));
    const latestStart = floorToQuarterHour(gap.end - duration);
    if (earliestStart > latestStart) continue;

    const start = Math.min(Math.max(ceilToQuarterHour(proposed.start), earliestStart), latestStart);
    if (!nearest || Math.abs(start - proposed.start) <= Math.abs(nearest.start - proposed.start)) {
      nearest = { start, end: start + duration };
    }
  }
  return nearest;
}
