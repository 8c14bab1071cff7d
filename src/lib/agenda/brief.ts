import { toClockTime, toPlainDate } from '@/lib/date';
import type { Account, Instant, Interval, Item, Settings, Task } from '@/lib/model';

import { buildDayAgenda, type DayAgenda, type TimedEntry } from './dayAgenda';
import { areOverlapping, clipInterval } from './intervals';
import { getBacklog } from './tasks';

const TOP_TASK_COUNT = 3;

export type DayPeriod = 'morning' | 'afternoon' | 'evening';

export type Brief = {
  agenda: DayAgenda;
  dayPeriod: DayPeriod;
  /** The first timed event that starts today. */
  firstEvent: TimedEntry | null;
  topTasks: Task[];
  carriedOver: Task[];
};

function getDayPeriod(now: Instant, timeZone: string): DayPeriod {
  const time = toClockTime(now, timeZone);
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

export function buildBrief(items: readonly Item[], now: Instant, timeZone: string): Brief {
  const today = toPlainDate(now, timeZone);
  const agenda = buildDayAgenda(items, today, { timeZone });
  return {
    agenda,
    dayPeriod: getDayPeriod(now, timeZone),
    firstEvent: agenda.timedEvents.find(({ dayNumber }) => dayNumber === 1) ?? null,
    topTasks: agenda.openTasks.slice(0, TOP_TASK_COUNT),
    carriedOver: getBacklog(items, today).carriedOver,
  };
}

/** The times of one account's events, clipped to `daytimeBounds`, for its timeline bar. */
export function listAccountIntervals(
  { timedEvents, daytimeBounds }: DayAgenda,
  accountId: string,
): Interval[] {
  return timedEvents
    .filter(
      ({ accountIds, interval }) =>
        accountIds.includes(accountId) && areOverlapping(interval, daytimeBounds),
    )
    .flatMap(({ interval }) => clipInterval(interval, daytimeBounds) ?? []);
}

/**
 * Whether a launch or a return to the foreground opens the Brief. On the day that the first account
 * is connected, the day's first launch has already happened.
 */
export function shouldOpenBrief(
  { briefEnabled, lastBriefShownDate }: Pick<Settings, 'briefEnabled' | 'lastBriefShownDate'>,
  accounts: readonly Pick<Account, 'addedAt'>[],
  now: Instant,
  timeZone: string,
): boolean {
  const today = toPlainDate(now, timeZone);
  const hasEarlierAccount = accounts.some(({ addedAt }) => toPlainDate(addedAt, timeZone) < today);
  return briefEnabled && hasEarlierAccount && lastBriefShownDate !== today;
}
