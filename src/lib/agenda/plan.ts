import { ceilToQuarterHour, MINUTE_MS, toPlainDate } from '@/lib/date';
import type { Instant, Interval, Item, Task } from '@/lib/model';

import { buildDayAgenda, type DayAgenda } from './dayAgenda';
import { isTask, isTimedEvent } from './entries';
import { findFocus, getBacklog, sortByPriority } from './tasks';

export const DEFAULT_BLOCK_MINUTES = 30;

export type PlannedBlock = { task: Task; interval: Interval; durationMinutes: number };

export type DayPlan = {
  /** In time order, which is also the order of the tasks. */
  blocks: PlannedBlock[];
  /** The tasks that did not fit. */
  unscheduled: { task: Task; durationMinutes: number }[];
};

type PlanOptions = {
  now: Instant;
  timeZone: string;
  durationMinutesByTaskId?: Readonly<Record<string, number>>;
  removedTaskIds?: readonly string[];
};

/** The focus, then carried-over and today's tasks by priority, unless blocked today or later. */
function listCandidateTasks(
  items: readonly Item[],
  { date, openTasks, bounds }: DayAgenda,
  timeZone: string,
): Task[] {
  const tasks = sortByPriority([...getBacklog(items, date).carriedOver, ...openTasks], date);
  const focus = findFocus(items, date, timeZone)?.item;
  const ordered =
    focus && isTask(focus) ? [focus, ...tasks.filter(({ id }) => id !== focus.id)] : tasks;

  const remainingEvents = items.filter(isTimedEvent).filter(({ time }) => time.end > bounds.start);
  const blockedTaskIds = new Set(remainingEvents.map((event) => event.linkedTaskId));
  return ordered.filter(({ id }) => !blockedTaskIds.has(id));
}

export function findFirstSlot(
  freeBlocks: Interval[],
  earliestStart: Instant,
  duration: number,
): Interval | null {
  for (const block of freeBlocks) {
    const start = ceilToQuarterHour(Math.max(block.start, earliestStart));
    if (start + duration <= block.end) return { start, end: start + duration };
  }
  return null;
}

/** Proposes a block for each task in today's remaining free blocks. `items` holds every account. */
export function planDay(
  items: readonly Item[],
  { now, timeZone, durationMinutesByTaskId = {}, removedTaskIds = [] }: PlanOptions,
): DayPlan {
  const agenda = buildDayAgenda(items, toPlainDate(now, timeZone), { timeZone });
  const tasks = listCandidateTasks(items, agenda, timeZone).filter(
    ({ id }) => !removedTaskIds.includes(id),
  );

  const plan: DayPlan = { blocks: [], unscheduled: [] };
  let earliestStart = now;
  for (const task of tasks) {
    const durationMinutes = durationMinutesByTaskId[task.id] ?? DEFAULT_BLOCK_MINUTES;
    const interval = findFirstSlot(agenda.freeBlocks, earliestStart, durationMinutes * MINUTE_MS);
    if (interval) {
      plan.blocks.push({ task, interval, durationMinutes });
      earliestStart = interval.end;
    } else {
      plan.unscheduled.push({ task, durationMinutes });
    }
  }
  return plan;
}
