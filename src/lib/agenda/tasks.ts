import { addDays, getEventDateRange } from '@/lib/date';
import type { Item, PlainDate, Task } from '@/lib/model';

import { type Entry, filterByAccount, isTask, toEntries } from './entries';

export const CARRY_OVER_DAY_COUNT = 7;

/** The open tasks that neither today nor a later day lists, each in priority order. */
export type Backlog = { carriedOver: Task[]; olderOverdue: Task[]; undated: Task[] };

function compareDueDates(a: PlainDate | null, b: PlainDate | null): number {
  if (a === b) return 0;
  if (a === null) return 1;
  if (b === null) return -1;
  return a < b ? -1 : 1;
}

/** Priority descending, then due date, then the focus of `date`. Ties keep their order. */
export function sortByPriority(tasks: readonly Task[], date: PlainDate): Task[] {
  return [...tasks].sort(
    (a, b) =>
      b.priority - a.priority ||
      compareDueDates(a.due, b.due) ||
      Number(b.focusDate === date) - Number(a.focusDate === date),
  );
}

export function selectTasks(items: readonly Item[], accountId: string | null): Task[] {
  return filterByAccount(toEntries(items.filter(isTask)), accountId).map(({ item }) => item);
}

export function getBacklog(
  items: readonly Item[],
  today: PlainDate,
  accountId: string | null = null,
): Backlog {
  const firstCarriedDate = addDays(today, -CARRY_OVER_DAY_COUNT);
  const openTasks = selectTasks(items, accountId).filter((task) => !task.completed);

  const backlog: Backlog = { carriedOver: [], olderOverdue: [], undated: [] };
  for (const task of sortByPriority(openTasks, today)) {
    if (task.due === null) backlog.undated.push(task);
    else if (task.due < firstCarriedDate) backlog.olderOverdue.push(task);
    else if (task.due < today) backlog.carriedOver.push(task);
  }
  return backlog;
}

function canBeFocus(item: Item, date: PlainDate, timeZone: string): boolean {
  if (isTask(item)) return !item.completed;
  const { startDate, endDate } = getEventDateRange(item.time, timeZone);
  return startDate <= date && date < endDate;
}

/** The open task, or the event on `date`, that is pinned with "Do first" for `date`. */
export function findFocus(items: readonly Item[], date: PlainDate, timeZone: string): Entry | null {
  const focus = toEntries(items).find(
    ({ item }) => item.focusDate === date && canBeFocus(item, date, timeZone),
  );
  return focus ?? null;
}
