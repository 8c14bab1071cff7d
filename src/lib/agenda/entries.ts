import type { CalendarEvent, Item, Task, TimedEventTime } from '@/lib/model';

export type TimedEvent = CalendarEvent & { time: TimedEventTime };

/** One row on screen: a task, or a meeting with its copies in other calendars merged. */
export type Entry<T extends Item = Item> = {
  /** The copy that replies, deletes and groups act on. */
  item: T;
  /** Each account that holds a copy, starting with the account of `item`. */
  accountIds: string[];
};

export function isTask(item: Item): item is Task {
  return item.kind === 'task';
}

export function isTimedEvent(item: Item): item is TimedEvent {
  return item.kind === 'event' && !item.time.allDay;
}

export function getDisplayTitle(item: Item): string {
  if (item.kind === 'event' && item.isWithheld) return 'Busy';
  return formatTitle(item.title);
}

export function formatTitle(title: string): string {
  return title.trim() || '(No title)';
}

/** Equal for all copies of one occurrence of a meeting. An unsent event has no `iCalUID` yet. */
export function getMergeKey(item: Item): string {
  if (isTask(item) || item.iCalUID === '') return item.id;
  return `${item.iCalUID} ${item.originalStart ?? ''}`;
}

function isOwnCopy(item: Item): boolean {
  return isTask(item) || item.isOwnCopy;
}

function isShown(item: Item): boolean {
  return item.pendingOp !== 'delete' && (isTask(item) || item.reply !== 'declined');
}

/** Lower is preferred: the user's own copy, then an editable one, then one with details. */
function rankCopy(item: Item): number {
  if (isTask(item)) return 0;
  if (item.isOwnCopy) return item.readOnlyReason === null ? 0 : 1;
  return item.isWithheld ? 3 : 2;
}

function hasLocalFields({ groupId, priority }: Item): boolean {
  return groupId !== null || priority > 0;
}

/** Among equal copies, the one with a group or priority is kept when another account brings more. */
function compareCopies(a: Item, b: Item): number {
  return (
    rankCopy(a) - rankCopy(b) ||
    Number(hasLocalFields(b)) - Number(hasLocalFields(a)) ||
    (a.id < b.id ? -1 : 1)
  );
}

function mergeCopies<T extends Item>(copies: T[]): Entry<T> | null {
  // A colleague's copy must not bring back a meeting that the user declined or deleted.
  const ownCopies = copies.filter(isOwnCopy);
  if (ownCopies.length > 0 && !ownCopies.some(isShown)) return null;

  const shownCopies = copies.filter(isShown).sort(compareCopies);
  const [item] = shownCopies;
  if (!item) return null;
  return { item, accountIds: [...new Set(shownCopies.map((copy) => copy.accountId))] };
}

/** Drops declined and deleted items and merges the copies of each meeting, in the order of `items`. */
export function toEntries<T extends Item>(items: readonly T[]): Entry<T>[] {
  const copiesByKey = new Map<string, T[]>();
  for (const item of items) {
    const key = getMergeKey(item);
    const copies = copiesByKey.get(key);
    if (copies) copies.push(item);
    else copiesByKey.set(key, [item]);
  }
  return [...copiesByKey.values()].flatMap((copies) => mergeCopies(copies) ?? []);
}

/** A null `accountId` selects every account. */
export function filterByAccount<T extends Entry>(entries: T[], accountId: string | null): T[] {
  if (accountId === null) return entries;
  return entries.filter((entry) => entry.accountIds.includes(accountId));
}
