import type { UseQueryResult } from '@tanstack/react-query';

import { useTimezone, useToday } from '@/lib/clock';
import { createDateRange } from '@/lib/date';
import type { Item } from '@/lib/model';
import { usePlannerQuery } from '@/lib/planner';

/** Today's events and tasks with the carried-over tasks, of every account. */
export function useTodayItems(): UseQueryResult<Item[]> {
  const today = useToday();
  const timeZone = useTimezone();
  return usePlannerQuery(
    ['items'],
    ['todayItems', today, timeZone],
    async ({ items }) => {
      const [{ events, tasks }, carriedOver] = await Promise.all([
        items.listInRange(createDateRange(today, 1), timeZone),
        items.listCarriedOver(today),
      ]);
      return [...events, ...tasks, ...carriedOver];
    },
    { keepsPreviousData: false },
  );
}
