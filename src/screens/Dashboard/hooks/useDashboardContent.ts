import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useIsAwaitingFirstPage } from '@/components/useIsAwaitingFirstPage';
import { useWeekStart } from '@/components/useWeekStart';
import {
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
  useBacklogCounts,
  useCarriedOverTasks,
  useDownloadedRange,
  useItemsInRange,
  useOlderOverdueTasks,
  useRangeDownload,
  useUndatedTasks,
} from '@/lib/planner';
import { useAccountFilter } from '@/lib/selection';

import { type DashboardContent, type DayStatus, OLDER_OVERDUE_KEY, UNDATED_KEY } from '../rows';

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
  retry: () => void;
};

export function useDashboardContent(date: PlainDate, expandedKeys: ReadonlySet<string>): Dashboard {
  const queryClient = useQueryClient();
  const today = useToday();
  const timeZone = useTimezone();
  const accountId = useAccountFilter();
  const week = getWeekRange(date, useWeekStart());
  const range = useMemo(() => createDateRange(week.startDate, LOADED_DAY_COUNT), [week.startDate]);

  const itemsQuery = useItemsInRange(range, timeZone);
  const carriedOverQuery = useCarriedOverTasks(today);
  const download = useRangeDownload(range, timeZone);
  const { data: downloadedRange } = useDownloadedRange();
  const { data: counts } = useBacklogCounts(today, accountId);
  const { data: olderTasks } = useOlderOverdueTasks(
    today,
    expandedKeys.has(OLDER_OVERDUE_KEY),
    accountId,
  );
  const { data: undatedTasks } = useUndatedTasks(expandedKeys.has(UNDATED_KEY), accountId);
  const isAwaitingFirstPage = useIsAwaitingFirstPage();

  const loaded = itemsQuery.data;
  const items = useMemo(() => (loaded ? [...loaded.events, ...loaded.tasks] : []), [loaded]);
  const agendas = useMemo(
    () => (loaded ? buildDayAgendas(items, loaded.range, { timeZone, accountId }) : []),
    [loaded, items, timeZone, accountId],
  );

  const isRangeDownloaded = download.status === 'downloaded';

  function getStatus(): DayStatus {
    if (itemsQuery.isError || carriedOverQuery.isError) return 'error';
    if (!includesDate(loaded?.range, date) || !downloadedRange) return 'loading';
    if (isRangeDownloaded || includesDate(downloadedRange, date))
      return isAwaitingFirstPage ? 'syncing' : 'ready';
    return download.status === 'loading' ? 'loading' : 'notDownloaded';
  }
  const status = getStatus();

  const content = useMemo((): DashboardContent => {
    const focus = findFocus(items, date);
    const laterAgendas = status === 'loading' ? [] : agendas.filter((agenda) => agenda.date > date);
    return {
      today,
      status,
      agenda:
        agendas.find((agenda) => agenda.date === date) ?? buildDayAgenda([], date, { timeZone }),
      focus: filterByAccount(focus ? [focus] : [], accountId)[0] ?? null,
      carriedOver: getBacklog(carriedOverQuery.data ?? [], today, accountId).carriedOver,
      olderOverdue: { count: counts?.olderOverdueCount ?? 0, tasks: olderTasks ?? [] },
      undated: { count: counts?.undatedCount ?? 0, tasks: undatedTasks ?? [] },
      upcoming: laterAgendas.slice(0, UPCOMING_DAY_COUNT).map((agenda) => ({
        agenda,
        isDownloaded: isRangeDownloaded || includesDate(downloadedRange, agenda.date),
      })),
    };
  }, [
    accountId,
    agendas,
    carriedOverQuery.data,
    counts,
    date,
    downloadedRange,
    isRangeDownloaded,
    items,
    olderTasks,
    status,
    timeZone,
    today,
    undatedTasks,
  ]);

  // The range download is a query too, so this repeats it along with the reads.
  const retry = useCallback(
    () => void queryClient.refetchQueries({ type: 'active' }),
    [queryClient],
  );

  return { content, week, agendas, retry };
}
