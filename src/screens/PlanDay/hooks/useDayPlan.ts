import { useState } from 'react';

import { useSave } from '@/components/useSave';
import { type DayPlan, planDay } from '@/lib/agenda';
import { useNow, useTimezone, useToday } from '@/lib/clock';
import { addDays } from '@/lib/date';
import type { Item } from '@/lib/model';
import { goBack } from '@/lib/navigation';
import { usePlanner } from '@/lib/planner';
import { formatCount } from '@/lib/text';
import { offerUndo } from '@/lib/toast';

type AdjustablePlan = {
  plan: DayPlan;
  removedCount: number;
  setDuration: (taskId: string, minutes: number) => void;
  removeTask: (taskId: string) => void;
  restoreTasks: () => void;
};

/** The proposal for `items` with the user's adjustments. It writes nothing. */
export function useDayPlan(items: Item[]): AdjustablePlan {
  const now = useNow();
  const timeZone = useTimezone();
  const [durationMinutesByTaskId, setDurations] = useState<Record<string, number>>({});
  const [removedTaskIds, setRemovedTaskIds] = useState<string[]>([]);

  return {
    plan: planDay(items, { now, timeZone, durationMinutesByTaskId, removedTaskIds }),
    removedCount: removedTaskIds.length,
    setDuration: (taskId, minutes) =>
      setDurations((durations) => ({ ...durations, [taskId]: minutes })),
    removeTask: (taskId) => setRemovedTaskIds((ids) => [...ids, taskId]),
    restoreTasks: () => setRemovedTaskIds([]),
  };
}

/** Writes the blocks and the moves, closes the sheet and offers one Undo for both. */
export function useSavePlan(plan: DayPlan, movesUnscheduled: boolean): ReturnType<typeof useSave> {
  const planner = usePlanner();
  const timezone = useTimezone();
  const tomorrow = addDays(useToday(), 1);

  const blocks = plan.blocks.map(({ task, interval }) => ({
    task,
    time: { allDay: false as const, timezone, ...interval },
  }));
  const movedTasks = movesUnscheduled ? plan.unscheduled.map(({ task }) => task) : [];

  return useSave(async () => {
    const undo = await planner.items.savePlan(blocks, movedTasks, tomorrow);

    const results = [];
    if (blocks.length > 0) results.push(`${formatCount(blocks.length, 'block')} added`);
    if (movedTasks.length > 0) {
      results.push(`${formatCount(movedTasks.length, 'task')} moved to tomorrow`);
    }

    goBack();
    await offerUndo(results.join(', '), Promise.resolve(undo));
  });
}
