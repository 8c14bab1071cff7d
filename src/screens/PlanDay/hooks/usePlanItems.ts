import { useTodayItems } from '@/components/useTodayItems';
import { useTimezone, useToday } from '@/lib/clock';
import { addDays, createDateRange } from '@/lib/date';
import { useItemsInRange } from '@/lib/planner';

const LATER_DAY_COUNT = 30;

/** Today's items and the time blocks of the following days, whose tasks need no second block. */
export function usePlanItems(): ReturnType<typeof useTodayItems> {
  const { items, isError, retry } = useTodayItems();
  const laterRange = createDateRange(addDays(useToday(), 1), LATER_DAY_COUNT);
  const laterQuery = useItemsInRange(laterRange, useTimezone());
  const laterBlocks = laterQuery.data?.events.filter((event) => event.linkedTaskId !== null);

  return {
    items: items && laterBlocks && [...items, ...laterBlocks],
    isError: isError || laterQuery.isError,
    retry() {
      retry();
      void laterQuery.refetch();
    },
  };
}
