import type { Schemas } from '@/lib/api/types';
import type { Transaction } from '@/lib/database/database';
import { listEventStatesInRange } from '@/lib/database/itemRepository';
import type { SourceRow } from '@/lib/database/schema';
import { findSourceRow, listSourceRows } from '@/lib/database/sourceRepository';
import { addDays, getRangeBounds, toPlainDate } from '@/lib/date';
import { toUtcMidnight } from '@/lib/items/projection';
import type { DateRange, Interval } from '@/lib/model';
import type { PlannerContext } from '@/lib/planner/context';

import type { AccountSync } from './accountSync';
import { removeRemotelyDeleted, storeRemoteItems } from './remoteChanges';

const PAST_DAY_COUNT = 60;
const FUTURE_DAY_COUNT = 365;
/** Loaded on both sides of a range, so that paging through days needs few requests. */
const MARGIN_DAY_COUNT = 15;

function containsInterval({ start, end }: Schemas['DateRange'], interval: Interval): boolean {
  return toUtcMidnight(start) <= interval.start && interval.end <= toUtcMidnight(end);
}

/** Loads the events of days outside the synced window. They are kept until the next launch. */
export function createRangeLoader(
  context: PlannerContext,
  getAccountSync: (accountId: string) => AccountSync,
) {
  const { database, api, clock, createId } = context;
  let loadedRanges: { accountId: string; sourceId: string; range: Schemas['DateRange'] }[] = [];

  function getDefaultWindow(): Schemas['DateRange'] {
    const today = toPlainDate(clock.getNow(), clock.getTimezone());
    return { start: addDays(today, -PAST_DAY_COUNT), end: addDays(today, FUTURE_DAY_COUNT) };
  }

  async function listVisibleCalendars(): Promise<SourceRow[]> {
    const sources = await database.read((reader) => listSourceRows(reader));
    return sources.filter((source) => source.visible && source.kind === 'calendar');
  }

  /** The dates that every visible calendar keeps in sync. */
  async function getDownloadedRange(): Promise<DateRange> {
    const defaultWindow = getDefaultWindow();
    const listed = (await listVisibleCalendars()).flatMap((calendar) => calendar.listedRange ?? []);
    return {
      startDate: listed.reduce(
        (latest, { start }) => (start > latest ? start : latest),
        defaultWindow.start,
      ),
      endDate: listed.reduce(
        (earliest, { end }) => (end < earliest ? end : earliest),
        defaultWindow.end,
      ),
    };
  }

  async function listMissingCalendars(range: DateRange, timeZone: string): Promise<SourceRow[]> {
    const interval = getRangeBounds(range, timeZone);
    const defaultWindow = getDefaultWindow();
    return (await listVisibleCalendars()).filter(
      ({ id, listedRange }) =>
        !containsInterval(listedRange ?? defaultWindow, interval) &&
        !loadedRanges.some(
          (loaded) => loaded.sourceId === id && containsInterval(loaded.range, interval),
        ),
    );
  }

  async function storeEvents(
    transaction: Transaction,
    { sourceId, events }: Schemas['CalendarEvents'],
    range: Schemas['DateRange'],
  ): Promise<void> {
    const source = await findSourceRow(transaction, sourceId);
    if (!source) return;
    await storeRemoteItems(transaction, source, events, createId);

    // Google reads an all-day event in its calendar's zone, so the outermost days prove nothing.
    const innerRange = { start: addDays(range.start, 1), end: addDays(range.end, -1) };
    const listedIds = new Set<string | null>(events.map((event) => event.remoteId));
    const stored = await listEventStatesInRange(transaction, sourceId, innerRange);
    await removeRemotelyDeleted(
      transaction,
      stored.filter((state) => !listedIds.has(state.remoteId)),
    );
  }

  async function loadAccountRange(
    accountId: string,
    sourceIds: string[],
    range: Schemas['DateRange'],
  ): Promise<boolean> {
    const { calendars } = await api.listEventsInRange({ accountId, sourceIds, range });
    const readable = calendars.filter((calendar) => !calendar.error);
    for (const calendar of readable) {
      await database.write((transaction) => storeEvents(transaction, calendar, range));
      loadedRanges.push({ accountId, sourceId: calendar.sourceId, range });
    }
    return readable.length === calendars.length;
  }

  /** Resolves to whether every visible calendar's events in `range` (up to 31 days) are stored. */
  async function loadRange(range: DateRange, timeZone: string): Promise<boolean> {
    const missing = await listMissingCalendars(range, timeZone);
    const paddedRange = {
      start: addDays(range.startDate, -MARGIN_DAY_COUNT),
      end: addDays(range.endDate, MARGIN_DAY_COUNT),
    };
    const loads = [...new Set(missing.map((calendar) => calendar.accountId))].map((accountId) => {
      const sourceIds = missing
        .filter((calendar) => calendar.accountId === accountId)
        .map(({ id }) => id);
      return getAccountSync(accountId).runExclusively(() =>
        loadAccountRange(accountId, sourceIds, paddedRange),
      );
    });
    const results = await Promise.allSettled(loads);
    return results.every((result) => result.status === 'fulfilled' && result.value);
  }

  return {
    getDownloadedRange,
    loadRange,
    isRangeDownloaded: async (range: DateRange, timeZone: string) =>
      (await listMissingCalendars(range, timeZone)).length === 0,
    hasLoadedRanges: (sourceId: string) =>
      loadedRanges.some((loaded) => loaded.sourceId === sourceId),
    forgetAccount(accountId: string): void {
      loadedRanges = loadedRanges.filter((loaded) => loaded.accountId !== accountId);
    },
  };
}
