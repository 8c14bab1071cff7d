import { getDayBounds, getRangeBounds } from '@/lib/date';
import type { Instant, Interval, Item } from '@/lib/model';

import { type Entry, isTask, toEntries } from './entries';

const UNDATED: Interval = { start: Number.MAX_SAFE_INTEGER, end: Number.MAX_SAFE_INTEGER };

export type GroupSections = { before: Entry[]; next: Entry[] };

export type GroupSummary = {
  itemCount: number;
  openTaskCount: number;
  /** The share of items that are completed tasks or ended events, from 0 to 1. */
  progress: number;
  /** The first unfinished item of `next`, else the oldest overdue task. */
  nextItem: Item | null;
};

/** A task sorts after the events of its due date and is past once that date is. */
function getSortInterval(item: Item, timeZone: string): Interval {
  if (!isTask(item)) return item.time.allDay ? getRangeBounds(item.time, timeZone) : item.time;
  if (item.due !== null) {
    const { end } = getDayBounds(item.due, timeZone);
    return { start: end - 1, end };
  }
  if (!item.completed) return UNDATED;
  const completedAt = item.completedAt ?? item.updatedAt;
  return { start: completedAt, end: completedAt };
}

/** Both sections are in date order, with open undated tasks last. An ongoing event is in `next`. */
export function splitGroupItems(
  items: readonly Item[],
  now: Instant,
  timeZone: string,
): GroupSections {
  const sorted = toEntries(items)
    .map((entry) => ({ entry, ...getSortInterval(entry.item, timeZone) }))
    .sort((a, b) => a.start - b.start || b.entry.item.priority - a.entry.item.priority);

  const sections: GroupSections = { before: [], next: [] };
  for (const { entry, end } of sorted) sections[end <= now ? 'before' : 'next'].push(entry);
  return sections;
}

export function summarizeGroup(
  items: readonly Item[],
  now: Instant,
  timeZone: string,
): GroupSummary {
  const { before, next } = splitGroupItems(items, now, timeZone);
  const unfinished = [
    ...next.filter(({ item }) => !isTask(item) || !item.completed),
    ...before.filter(({ item }) => isTask(item) && !item.completed),
  ].map(({ item }) => item);

  const itemCount = before.length + next.length;
  return {
    itemCount,
    openTaskCount: unfinished.filter(isTask).length,
    progress: itemCount === 0 ? 0 : (itemCount - unfinished.length) / itemCount,
    nextItem: unfinished[0] ?? null,
  };
}
