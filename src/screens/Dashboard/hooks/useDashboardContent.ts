import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useFirstSyncStatus } from '@/components/useFirstSyncStatus';
import { useWeekStart } from '@/components/useWeekStart';
import {
  type Backlog,
  buildDayAgenda,
  buildDayAgendas,
  type DayAgenda,
  filterByAccount,
  findFocus,
  getBacklog,
} from '@/lib/agenda';
import { useTimezone, useToday } from '@/lib/clock';
import { createDateRange, getWeekRange } from '@/lib/date';
import type { DateRange, PlainDate } from '@/lib/model';
import {
  useDownloadedRange,
  useOlderOverdueTasks,
  usePlanner,
  useRangeDownload,
  useUndatedTasks,
} from '@/lib/planner';
import { useAccountFilter } from '@/lib/selection';

import { type DashboardContent, type DayStatus, OLDER_OVERDUE_KEY, UNDATED_KEY } from '../rows';
import { useDashboardItems } from './useDashboardItems';

const UPCOMING_DAY_COUNT = 7;
// The week and the days after its last one, so that moving within a week needs no new query.
const LOADED_DAY_COUNT = 7 + UPCOMING_DAY_COUNT;

function includesDate(range: DateRange | undefined, date: PlainDate): boolean {
  return range !== undefined && range.startDate <= date && date < range.endDate;
}

type Dashboard = {
  content: DashboardContent;
  week: DateRange;
  /** The agenda of each loaded day, which includes the week's. */
  agendas: DayAgenda[];
  /** False until the first reads have ended, in success or failure. */
  hasLoaded: boolean;
  retry: () => void;
};

export function useDashboardContent(date: PlainDate, expandedKeys: ReadonlySet<string>): Dashboard {
  const planner = usePlanner();
  const queryClient = useQueryClient();
  const today = useToday();
  const timeZone = useTimezone();
  const accountId = useAccountFilter();
  const { startDate: weekStartDate } = getWeekRange(date, useWeekStart());
  const week = useMemo(() => createDateRange(weekStartDate, 7), [weekStartDate]);
  const range = useMemo(() => createDateRange(weekStartDate, LOADED_DAY_COUNT), [weekStartDate]);

  const downloadedRangeQuery = useDownloadedRange();
  const { status: downloadStatus } = useRangeDownload(range, timeZone);
  const itemsQuery = useDashboardItems(range, accountId);
  const { data: olderTasks } = useOlderOverdueTasks(
    today,
    expandedKeys.has(OLDER_OVERDUE_KEY),
    accountId,
  );
  const { data: undatedTasks } = useUndatedTasks(expandedKeys.has(UNDATED_KEY), accountId);
  const syncedStatus = useFirstSyncStatus();

  const reads = [itemsQuery, downloadedRangeQuery];
  const hasReadError = reads.some((query) => query.isError);
  const hasLoaded = !reads.some((query) => query.isPending);
  const downloadedRange = downloadedRangeQuery.data;
  const { loaded, carriedOver, counts } = itemsQuery.data ?? {};
  const items = useMemo(() => (loaded ? [...loaded.events, ...loaded.tasks] : []), [loaded]);
  const agendas = useMemo(
    () => (loaded ? buildDayAgendas(items, loaded.range, { timeZone, accountId }) : []),
    [loaded, items, timeZone, accountId],
  );

  // A collapsed section keeps its outdated data, so each section is taken from its own query.
  const backlog = useMemo(
    (): Backlog => ({
      carriedOver: getBacklog(carriedOver ?? [], today, accountId).carriedOver,
      olderOverdue: getBacklog(olderTasks ?? [], today, accountId).olderOverdue,
      undated: getBacklog(undatedTasks ?? [], today, accountId).undated,
    }),
    [accountId, carriedOver, olderTasks, today, undatedTasks],
  );

  const content = useMemo((): DashboardContent => {
    function getStatus(day: PlainDate): DayStatus {
      if (hasReadError) return 'error';
      if (!includesDate(loaded?.range, day) || !downloadedRange) return 'loading';
      if (downloadStatus === 'downloaded' || includesDate(downloadedRange, day))
        return syncedStatus;
      return downloadStatus === 'loading' ? 'loading' : 'notDownloaded';
    }

    const status = getStatus(date);
    const focus = findFocus(items, date, timeZone);
    const laterAgendas = status === 'loading' ? [] : agendas.filter((agenda) => agenda.date > date);
    return {
      today,
      status,
      agenda:
        agendas.find((agenda) => agenda.date === date) ?? buildDayAgenda([], date, { timeZone }),
      focus: filterByAccount(focus ? [focus] : [], accountId)[0] ?? null,
      carriedOver: backlog.carriedOver,
      olderOverdue: { count: counts?.olderOverdueCount ?? 0, tasks: backlog.olderOverdue },
      undated: { count: counts?.undatedCount ?? 0, tasks: backlog.undated },
      upcoming: laterAgendas
        .slice(0, UPCOMING_DAY_COUNT)
        .map((agenda) => ({ agenda, status: getStatus(agenda.date) })),
    };
  }, [
    accountId,
    agendas,
    backlog,
    counts,
    date,
    downloadedRange,
    downloadStatus,
    hasReadError,
    items,
    loaded,
    syncedStatus,
    timeZone,
    today,
  ]);

  const retry = useCallback(() => {
    if (syncedStatus === 'syncInterrupted') void planner.sync.syncAll();
    // The range download is a query too, so this repeats it along with the reads.
    void queryClient.refetchQueries({ type: 'active' });
  }, [planner, queryClient, syncedStatus]);

  return { content, week, agendas, hasLoaded, retry };
}
