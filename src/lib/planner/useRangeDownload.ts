import type { DateRange } from '@/lib/model';

import { usePlannerQuery, useSyncStatus } from './queries';

export type RangeDownload = {
  status: 'downloaded' | 'loading' | 'unavailable';
  retry(): void;
};

/** Loads the events of a range of up to 31 days when it lies outside the synced window. */
export function useRangeDownload(range: DateRange, timeZone: string): RangeDownload {
  const isOffline = useSyncStatus((status) => status.isOffline);
  const check = usePlannerQuery(['sources'], ['isRangeDownloaded', range, timeZone], ({ sync }) =>
    sync.isRangeDownloaded(range, timeZone),
  );
  const isMissing = check.data === false;
  // Every successful sync changes `sources`, so a failed load is repeated once the server answers.
  const load = usePlannerQuery(
    ['sources'],
    ['loadRange', range, timeZone],
    ({ sync }) => sync.loadRange(range, timeZone),
    { isEnabled: isMissing && !isOffline, keepsPreviousData: false },
  );
  const retry = (): void => void load.refetch();

  if (!isMissing || load.data === true) return { status: 'downloaded', retry };
  return { status: load.isFetching ? 'loading' : 'unavailable', retry };
}
