import { useMemo } from 'react';

import { useFirstSyncStatus } from '@/components/useFirstSyncStatus';
import { buildDayAgenda, buildDayAgendas, type DayAgenda } from '@/lib/agenda';
import { useTimezone } from '@/lib/clock';
import { listDates } from '@/lib/date';
import type { DateRange } from '@/lib/model';
import { useItemsInRange, usePlanner, useRangeDownload } from '@/lib/planner';
import { useAccountFilter } from '@/lib/selection';

import { getMidnightOffset, type GridEvent, toGridEvents } from '../gridEvents';
import { containsRange, type DayCount } from '../pages';
import { useReadRange } from './useReadRange';

export type PageStatus = 'ready' | 'reading' | 'downloading' | 'notDownloaded' | 'error';

type CalendarContent = {
  status: PageStatus;
  /** One for each date of the page; empty ones while it is read. */
  agendas: DayAgenda[];
  /** Includes the neighboring pages. */
  gridEvents: GridEvent[];
  retry: () => void;
};

/** Reads only the days around `page`, so the cost of paging does not grow with the database. */
export function useCalendarContent(page: DateRange, dayCount: DayCount): CalendarContent {
  const timeZone = useTimezone();
  const accountId = useAccountFilter();
  const planner = usePlanner();
  const firstSyncStatus = useFirstSyncStatus();
  const download = useRangeDownload(page, timeZone);
  const { data, isError, refetch } = useItemsInRange(useReadRange(page, dayCount), timeZone);

  const loadedAgendas = useMemo(
    () =>
      data
        ? buildDayAgendas([...data.events, ...data.tasks], data.range, { timeZone, accountId })
        : [],
    [data, timeZone, accountId],
  );
  const midnightOffset = getMidnightOffset(page.startDate, timeZone);
  const gridEvents = useMemo(
    () => toGridEvents(loadedAgendas, midnightOffset),
    [loadedAgendas, midnightOffset],
  );
  const agendas = useMemo(
    () =>
      listDates(page).map(
        (date) =>
          loadedAgendas.find((agenda) => agenda.date === date) ??
          buildDayAgenda([], date, { timeZone }),
      ),
    [page, loadedAgendas, timeZone],
  );

  function getStatus(): PageStatus {
    if (isError) return 'error';
    if (download.status === 'loading' || firstSyncStatus === 'syncing') return 'downloading';
    if (download.status === 'unavailable' || firstSyncStatus === 'syncInterrupted') {
      return 'notDownloaded';
    }
    return data && containsRange(data.range, page) ? 'ready' : 'reading';
  }

  function retry(): void {
    if (isError) void refetch();
    if (firstSyncStatus === 'syncInterrupted') void planner.sync.syncAll();
    if (download.status === 'unavailable') download.retry();
  }

  return { status: getStatus(), agendas, gridEvents, retry };
}
