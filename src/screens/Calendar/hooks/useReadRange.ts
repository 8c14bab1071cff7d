import { useEffect, useState } from 'react';

import type { DateRange } from '@/lib/model';

import { containsRange, type DayCount, getPreloadedRange } from '../pages';

const SETTLE_DELAY_MS = 200;

/**
 * Returns the dates to read for `page`. New data makes the grid lay out every event again, so a
 * page that is drawn already scrolls into view first, and its neighbors are read afterwards.
 */
export function useReadRange(page: DateRange, dayCount: DayCount): DateRange {
  const [settledPage, setSettledPage] = useState(page);
  useEffect(() => {
    const timer = setTimeout(() => setSettledPage(page), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [page]);

  const settledRange = getPreloadedRange(settledPage, dayCount);
  return containsRange(settledRange, page) ? settledRange : getPreloadedRange(page, dayCount);
}
