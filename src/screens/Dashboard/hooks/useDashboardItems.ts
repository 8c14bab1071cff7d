import type { UseQueryResult } from '@tanstack/react-query';

import { useTimezone, useToday } from '@/lib/clock';
import type { BacklogCounts } from '@/lib/database/itemQueries';
import type { DateRange, Task } from '@/lib/model';
import { type RangeItems, usePlannerQuery } from '@/lib/planner';

type DashboardItems = { loaded: RangeItems; carriedOver: Task[]; counts: BacklogCounts };

/** One query, so that a commit renders the list once and no task shows in two sections meanwhile. */
export function useDashboardItems(
  range: DateRange,
  accountId: string | null,
): UseQueryResult<DashboardItems> {
  const today = useToday();
  const timeZone = useTimezone();
  return usePlannerQuery(
    ['items'],
    ['dashboardItems', range, today, timeZone, accountId],
    async ({ items }) => {
      const [loaded, carriedOver, counts] = await Promise.all([
        items.listInRange(range, timeZone),
        items.listCarriedOver(today),
        items.countBacklog(today, accountId),
      ]);
      return { loaded, carriedOver, counts };
    },
    // Its rows take taps and slide, so they must be current when the tab returns.
    { readsWhileHidden: true },
  );
}
