import { countDaysBetween, getDayBounds, getEventDateRange, listDates } from '@/lib/date';
import type { CalendarEvent, DateRange, Interval, Item, PlainDate, Task } from '@/lib/model';

import { type Entry, filterByAccount, isTimedEvent, type TimedEvent, toEntries } from './entries';
import { findFreeBlocks, getDaytimeBounds } from './freeBlocks';
import { clipInterval, compareIntervals, getDuration } from './intervals';
import { findOverlappingIds } from './overlaps';
import { selectTasks, sortByPriority } from './tasks';
import { calculateWorkload, type Workload } from './workload';

/** "Day 2 of 3". Both are 1 for an event within one day. */
type DaySpan = { dayNumber: number; dayCount: number };

export type AllDayEntry = Entry<CalendarEvent> & DaySpan;

export type TimedEntry = Entry<TimedEvent> &
  DaySpan & {
    /** The event's time, clipped to the day. */
    interval: Interval;
    /** Lasts from midnight to midnight, as Google's full-day out-of-office events do. */
    coversDay: boolean;
    hasOverlap: boolean;
  };

export type DayAgenda = {
  date: PlainDate;
  bounds: Interval;
  daytimeBounds: Interval;
  allDayEvents: AllDayEntry[];
  /** In start order. */
  timedEvents: TimedEntry[];
  eventCount: number;
  /** Due that day, in priority order. */
  openTasks: Task[];
  /** Due or completed that day. */
  completedTasks: Task[];
  /** The accounts that have an event or an open task that day. */
  accountIds: string[];
  workload: Workload;
  freeBlocks: Interval[];
};

type AgendaOptions = {
  timeZone: string;
  /** Lists only this account's items. Overlaps and free blocks still use every account. */
  accountId?: string | null;
};

function getDaySpan({ startDate, endDate }: DateRange, date: PlainDate): DaySpan {
  return {
    dayNumber: countDaysBetween(startDate, date) + 1,
    dayCount: countDaysBetween(startDate, endDate),
  };
}

function selectAllDayEntries(events: Entry<CalendarEvent>[], date: PlainDate): AllDayEntry[] {
  return events.flatMap((entry) => {
    const { time } = entry.item;
    const isOnDate = time.allDay && time.startDate <= date && date < time.endDate;
    return isOnDate ? { ...entry, ...getDaySpan(time, date) } : [];
  });
}

function selectTimedEntries(
  events: Entry<CalendarEvent>[],
  date: PlainDate,
  timeZone: string,
): TimedEntry[] {
  const bounds = getDayBounds(date, timeZone);
  const clipped = events
    .flatMap(({ item, accountIds }) => {
      if (!isTimedEvent(item)) return [];
      const interval = clipInterval(item.time, bounds);
      return interval ? { item, accountIds, interval } : [];
    })
    .sort((a, b) => compareIntervals(a.item.time, b.item.time));
  const overlappingIds = findOverlappingIds(clipped);

  return clipped.map((entry) => {
    // Only an event that crosses midnight needs a zone conversion, which is slow on Hermes.
    const isWithinDay = getDuration(entry.interval) === getDuration(entry.item.time);
    const span = isWithinDay
      ? { dayNumber: 1, dayCount: 1 }
      : getDaySpan(getEventDateRange(entry.item.time, timeZone), date);
    const coversDay = getDuration(entry.interval) === getDuration(bounds);
    return { ...entry, ...span, coversDay, hasOverlap: overlappingIds.has(entry.item.id) };
  });
}

function isCompletedWithin({ completedAt }: Task, bounds: Interval): boolean {
  return completedAt !== null && completedAt >= bounds.start && completedAt < bounds.end;
}

/** Merges `items` once and returns a function that builds the agenda of any date from them. */
function createAgendaBuilder(
  items: readonly Item[],
  { timeZone, accountId = null }: AgendaOptions,
): (date: PlainDate) => DayAgenda {
  const events = toEntries(items.filter((item) => item.kind === 'event'));
  const tasks = selectTasks(items, accountId);
  const blockedTaskIds = new Set(
    events.flatMap(({ item }) => (isTimedEvent(item) ? item.linkedTaskId : [])),
  );

  return (date) => {
    const bounds = getDayBounds(date, timeZone);
    const daytimeBounds = getDaytimeBounds(date, timeZone);
    const unfilteredTimedEvents = selectTimedEntries(events, date, timeZone);
    const timedEvents = filterByAccount(unfilteredTimedEvents, accountId);
    const allDayEvents = filterByAccount(selectAllDayEntries(events, date), accountId);
    const openTasks = tasks.filter((task) => !task.completed && task.due === date);
    const completedTasks = tasks.filter(
      (task) => task.completed && (task.due === date || isCompletedWithin(task, bounds)),
    );
    const accountIds = new Set([
      ...[...allDayEvents, ...timedEvents].flatMap((entry) => entry.accountIds),
      ...openTasks.map((task) => task.accountId),
    ]);

    return {
      date,
      bounds,
      daytimeBounds,
      allDayEvents,
      timedEvents,
      eventCount: allDayEvents.length + timedEvents.length,
      openTasks: sortByPriority(openTasks, date),
      completedTasks: sortByPriority(completedTasks, date),
      accountIds: [...accountIds],
      workload: calculateWorkload(
        timedEvents.map(({ interval }) => interval),
        openTasks.filter(({ id }) => !blockedTaskIds.has(id)).length,
      ),
      freeBlocks: findFreeBlocks(
        unfilteredTimedEvents.map(({ interval }) => interval),
        daytimeBounds,
      ),
    };
  };
}

export function buildDayAgenda(
  items: readonly Item[],
  date: PlainDate,
  options: AgendaOptions,
): DayAgenda {
  return createAgendaBuilder(items, options)(date);
}

export function buildDayAgendas(
  items: readonly Item[],
  range: DateRange,
  options: AgendaOptions,
): DayAgenda[] {
  return listDates(range).map(createAgendaBuilder(items, options));
}
