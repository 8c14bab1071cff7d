import type { UseQueryResult } from '@tanstack/react-query';

import { CARRY_OVER_DAY_COUNT } from '@/lib/agenda/tasks';
import { useTimezone, useToday } from '@/lib/clock';
import { addDays, createDateRange } from '@/lib/date';
import type { Item, PlainDate } from '@/lib/model';
import { type Planner, usePlannerQuery } from '@/lib/planner';

const FOCUS_LOOKAHEAD_DAY_COUNT = 30;

async function readPlanItems(
  { items }: Planner,
  today: PlainDate,
  timeZone: string,
): Promise<Item[]> {
  // A range includes the time blocks, on any date, of the tasks that are due in it.
  const range = createDateRange(addDays(today, -CARRY_OVER_DAY_COUNT), CARRY_OVER_DAY_COUNT + 1);
  const { events, tasks } = await items.listInRange(range, timeZone);

  const hasFocusOutsideRange = tasks.some(
    ({ focusDate, due }) =>
      focusDate === today && (due === null || due < range.startDate || due > today),
  );
  if (!hasFocusOutsideRange) return [...events, ...tasks];

  const laterRange = createDateRange(range.endDate, FOCUS_LOOKAHEAD_DAY_COUNT);
  const { events: laterEvents } = await items.listInRange(laterRange, timeZone);
  return [...events, ...tasks, ...laterEvents.filter(({ linkedTaskId }) => linkedTaskId !== null)];
}

/** Today's events, the tasks that a plan can hold, and the time blocks that they already have. */
export function usePlanItems(): UseQueryResult<Item[]> {
  const today = useToday();
  const timeZone = useTimezone();
  return usePlannerQuery(
    ['items'],
    ['planItems', today, timeZone],
    (planner) => readPlanItems(planner, today, timeZone),
    { keepsPreviousData: false },
  );
}
