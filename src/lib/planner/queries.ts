import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';
import { useStore } from 'zustand';

import type { Topic } from '@/lib/database/database';
import type { RangeItems, SearchQuery, SearchResult } from '@/lib/database/itemQueries';
import type { Draft } from '@/lib/drafts/types';
import type { SummarizedGroup } from '@/lib/groups/groupService';
import type { ActivityEntry } from '@/lib/items/types';
import type {
  Account,
  DateRange,
  Group,
  Instant,
  Item,
  PlainDate,
  Settings,
  Source,
  Task,
} from '@/lib/model';
import { IsTabShownContext } from '@/lib/navigation/tabVisibility';
import type { SyncStatus } from '@/lib/sync/status';

import type { Planner } from './createPlanner';
import { usePlanner } from './PlannerProvider';

type ReadOptions = {
  isEnabled?: boolean;
  /** Whether the previous key's data stays on screen until the new key's has loaded. */
  keepsPreviousData?: boolean;
  /** Whether it also reads while its tab is hidden. */
  readsWhileHidden?: boolean;
};

/** Reads from the planner, and again after every commit that changes one of `topics`. */
export function usePlannerQuery<Data>(
  topics: Topic[],
  queryKey: unknown[],
  read: (planner: Planner) => Promise<Data>,
  { isEnabled = true, keepsPreviousData = true, readsWhileHidden = false }: ReadOptions = {},
): UseQueryResult<Data> {
  const planner = usePlanner();
  return useQuery({
    queryKey,
    queryFn: () => read(planner),
    meta: { topics },
    enabled: isEnabled,
    subscribed: use(IsTabShownContext) || readsWhileHidden,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** While another range loads, the data is the previous range's: see its `range`. */
export function useItemsInRange(range: DateRange, timeZone: string): UseQueryResult<RangeItems> {
  return usePlannerQuery(['items'], ['range', range, timeZone], ({ items }) =>
    items.listInRange(range, timeZone),
  );
}

export function useOlderOverdueTasks(
  today: PlainDate,
  isEnabled: boolean,
  accountId?: string | null,
): UseQueryResult<Task[]> {
  return usePlannerQuery(
    ['items'],
    ['olderOverdue', today, accountId],
    ({ items }) => items.listOlderOverdue(today, accountId),
    { isEnabled },
  );
}

export function useUndatedTasks(
  isEnabled: boolean,
  accountId?: string | null,
): UseQueryResult<Task[]> {
  return usePlannerQuery(
    ['items'],
    ['undated', accountId],
    ({ items }) => items.listUndated(accountId),
    { isEnabled },
  );
}

/** The data is null when the item is gone. */
export function useItem(id: string): UseQueryResult<Item | null> {
  return usePlannerQuery(['items'], ['item', id], ({ items }) => items.get(id), {
    keepsPreviousData: false,
  });
}

export function useSearch(query: SearchQuery): UseQueryResult<SearchResult> {
  return usePlannerQuery(['items'], ['search', query], ({ items }) => items.search(query));
}

export function useDownloadedRange(): UseQueryResult<DateRange> {
  return usePlannerQuery(['sources'], ['downloadedRange'], ({ sync }) => sync.getDownloadedRange());
}

export function useGroups(): UseQueryResult<Group[]> {
  return usePlannerQuery(['groups'], ['groups'], ({ groups }) => groups.list());
}

export function useGroupItems(groupId: string): UseQueryResult<Item[]> {
  return usePlannerQuery(
    ['items'],
    ['groupItems', groupId],
    ({ groups }) => groups.listItems(groupId),
    { keepsPreviousData: false },
  );
}

export function useGroupSummaries(
  now: Instant,
  timeZone: string,
): UseQueryResult<SummarizedGroup[]> {
  return usePlannerQuery(['groups', 'items'], ['groupSummaries', now, timeZone], ({ groups }) =>
    groups.listSummaries(now, timeZone),
  );
}

export function useAccounts(): UseQueryResult<Account[]> {
  return usePlannerQuery(['accounts'], ['accounts'], ({ accounts }) => accounts.list());
}

export function useSources(): UseQueryResult<Source[]> {
  return usePlannerQuery(['sources'], ['sources'], ({ accounts }) => accounts.listSources());
}

export function useSettings(): UseQueryResult<Settings> {
  return usePlannerQuery(['settings'], ['settings'], ({ settings }) => settings.get());
}

export function useOpenDraft(): UseQueryResult<Draft | null> {
  return usePlannerQuery(['draft'], ['openDraft'], ({ drafts }) => drafts.getOpen());
}

export function useSyncActivity(): UseQueryResult<ActivityEntry[]> {
  return usePlannerQuery(['operations', 'items'], ['activity'], ({ activity }) => activity.list());
}

export function usePendingOperationCount(accountId?: string): UseQueryResult<number> {
  return usePlannerQuery(['operations'], ['pendingCount', accountId], ({ activity }) =>
    activity.countPending(accountId),
  );
}

export function useSyncStatus<Selected>(select: (status: SyncStatus) => Selected): Selected {
  return useStore(usePlanner().sync.status, select);
}
