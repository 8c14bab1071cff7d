import { useMemo } from 'react';

import { useTimezone, useToday } from '@/lib/clock';
import { createDateRange } from '@/lib/date';
import type { Item } from '@/lib/model';
import { useCarriedOverTasks, useItemsInRange } from '@/lib/planner';

type TodayItems = {
  /** Undefined while loading. */
  items: Item[] | undefined;
  isError: boolean;
  retry: () => void;
};

/** Today's events and tasks with the carried-over tasks, of every account. */
export function useTodayItems(): TodayItems {
  const today = useToday();
  const dayQuery = useItemsInRange(createDateRange(today, 1), useTimezone());
  const carriedOverQuery = useCarriedOverTasks(today);

  const day = dayQuery.data;
  const carriedOver = carriedOverQuery.data;
  const items = useMemo(
    () =>
      day?.range.startDate === today && carriedOver
        ? [...day.events, ...day.tasks, ...carriedOver]
        : undefined,
    [carriedOver, day, today],
  );

  return {
    items,
    isError: dayQuery.isError || carriedOverQuery.isError,
    retry: () => void Promise.all([dayQuery.refetch(), carriedOverQuery.refetch()]),
  };
}
