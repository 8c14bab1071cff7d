import { HOUR_MS } from '@/lib/date';
import type { CalendarEvent, Interval, Task } from '@/lib/model';

import { getDuration } from './intervals';

const HOURS_PER_TASK = 0.5;
const MODERATE_MIN_HOURS = 4;
const MODERATE_MAX_HOURS = 7;

export type WorkloadLevel = 'light' | 'moderate' | 'heavy';

export type Workload = {
  eventHours: number;
  /** Excludes a task with a time block that day: the block is in `eventHours`. */
  taskHours: number;
  totalHours: number;
  level: WorkloadLevel;
};

function getWorkloadLevel(totalHours: number): WorkloadLevel {
  if (totalHours < MODERATE_MIN_HOURS) return 'light';
  return totalHours <= MODERATE_MAX_HOURS ? 'moderate' : 'heavy';
}

export function calculateWorkload(
  timedEvents: readonly { item: CalendarEvent; interval: Interval }[],
  openTasks: readonly Task[],
): Workload {
  const eventMs = timedEvents.reduce((sum, { interval }) => sum + getDuration(interval), 0);
  const blockedTaskIds = new Set(timedEvents.map(({ item }) => item.linkedTaskId));

  const eventHours = eventMs / HOUR_MS;
  const taskHours = openTasks.filter(({ id }) => !blockedTaskIds.has(id)).length * HOURS_PER_TASK;
  const totalHours = eventHours + taskHours;
  return { eventHours, taskHours, totalHours, level: getWorkloadLevel(totalHours) };
}
