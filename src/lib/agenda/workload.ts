import { HOUR_MS } from '@/lib/date';
import type { Interval } from '@/lib/model';

import { getDuration } from './intervals';

const HOURS_PER_TASK = 0.5;
const MODERATE_MIN_HOURS = 4;
const MODERATE_MAX_HOURS = 7;

export type WorkloadLevel = 'light' | 'moderate' | 'heavy';

export type Workload = {
  eventHours: number;
  /** Excludes a task with a time block, which is in the `eventHours` of the block's day. */
  taskHours: number;
  totalHours: number;
  level: WorkloadLevel;
};

function getWorkloadLevel(totalHours: number): WorkloadLevel {
  if (totalHours < MODERATE_MIN_HOURS) return 'light';
  return totalHours <= MODERATE_MAX_HOURS ? 'moderate' : 'heavy';
}

export function calculateWorkload(
  eventIntervals: readonly Interval[],
  taskCount: number,
): Workload {
  const eventMs = eventIntervals.reduce((sum, interval) => sum + getDuration(interval), 0);
  const eventHours = eventMs / HOUR_MS;
  const taskHours = taskCount * HOURS_PER_TASK;
  const totalHours = eventHours + taskHours;
  return { eventHours, taskHours, totalHours, level: getWorkloadLevel(totalHours) };
}
