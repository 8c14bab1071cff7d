import { useState } from 'react';

import { type DayPlan, planDay } from '@/lib/agenda';
import { useNow, useTimezone } from '@/lib/clock';
import type { Item } from '@/lib/model';

export type AdjustablePlan = {
  plan: DayPlan;
  removedCount: number;
  movesUnscheduled: boolean;
  setDuration: (taskId: string, minutes: number) => void;
  removeTask: (taskId: string) => void;
  restoreTasks: () => void;
  setMovesUnscheduled: (movesUnscheduled: boolean) => void;
};

/** The proposal for `items` with the user's adjustments. It writes nothing. */
export function useDayPlan(items: Item[]): AdjustablePlan {
  const now = useNow();
  const timeZone = useTimezone();
  const [durationMinutesByTaskId, setDurations] = useState<Record<string, number>>({});
  const [removedTaskIds, setRemovedTaskIds] = useState<string[]>([]);
  const [movesUnscheduled, setMovesUnscheduled] = useState(false);

  return {
    plan: planDay(items, { now, timeZone, durationMinutesByTaskId, removedTaskIds }),
    removedCount: removedTaskIds.length,
    movesUnscheduled,
    setDuration: (taskId, minutes) =>
      setDurations((durations) => ({ ...durations, [taskId]: minutes })),
    removeTask: (taskId) => setRemovedTaskIds((ids) => [...ids, taskId]),
    restoreTasks: () => setRemovedTaskIds([]),
    setMovesUnscheduled,
  };
}
