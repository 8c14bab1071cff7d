import { useMemo, useState } from 'react';

import { type Entry, toEntries } from '@/lib/agenda';
import { useSearch } from '@/lib/planner';

import type { SearchFilters } from '../filters';

const PAGE_SIZE = 50;

type SearchResults = {
  /** Undefined until the first search has finished. */
  entries: Entry[] | undefined;
  hasMore: boolean;
  isError: boolean;
  loadMore: () => void;
  retry: () => void;
};

export function useSearchResults(text: string, filters: SearchFilters): SearchResults {
  const [request, setRequest] = useState({ text, filters, limit: PAGE_SIZE });
  const { data, isFetching, isError, refetch } = useSearch({
    ...request.filters,
    kind: request.filters.kind ?? undefined,
    text: request.text,
    limit: request.limit,
  });

  // One search runs at a time, so fast typing skips searches instead of queueing them.
  const isOutdated = request.text !== text || request.filters !== filters;
  if (isOutdated && !isFetching) setRequest({ text, filters, limit: PAGE_SIZE });

  const entries = useMemo(() => data && toEntries(data.items), [data]);
  const hasMore = data?.hasMore ?? false;

  function loadMore(): void {
    if (hasMore && !isFetching) setRequest({ ...request, limit: request.limit + PAGE_SIZE });
  }

  return { entries, hasMore, isError, loadMore, retry: () => void refetch() };
}
