import {
  and,
  between,
  count,
  eq,
  gt,
  gte,
  inArray,
  isNull,
  lt,
  not,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import { CARRY_OVER_DAY_COUNT } from '@/lib/agenda/tasks';
import { addDays, getRangeBounds } from '@/lib/date';
import { MAX_SHORT_EVENT_MS, projectItem, toUtcMidnight } from '@/lib/items/projection';
import { foldSearchText } from '@/lib/items/searchText';
import type {
  CalendarEvent,
  DateRange,
  Instant,
  Interval,
  Item,
  PlainDate,
  Task,
} from '@/lib/model';

import { selectInChunks } from './chunks';
import type { Reader } from './database';
import { itemStateColumns } from './itemRepository';
import { groups, items, sources } from './schema';

const DEFAULT_SEARCH_LIMIT = 100;

export type RangeItems = { range: DateRange; events: CalendarEvent[]; tasks: Task[] };
export type BacklogCounts = { olderOverdueCount: number; undatedCount: number };
export type SearchResult = { items: Item[]; hasMore: boolean };
export type SearchQuery = {
  text: string;
  kind?: Item['kind'];
  accountId?: string | null;
  groupId?: string | null;
  limit?: number;
};

const isOwnSource = eq(sources.id, items.sourceId);
const isPresent = and(eq(items.isBeingDeleted, false), eq(sources.visible, true));
const isShown = and(isPresent, eq(items.isDeclined, false));
const isTask = eq(items.kind, 'task');
const isOpenTask = and(isTask, eq(items.isCompleted, false));
const BY_DATE = [sql`${items.startAt} nulls last`, sql`${items}.rowid`];

function selectRelatedTask(column: 'id' | 'title'): SQL<string | null> {
  return sql`case when ${items.relatedTaskRemoteId} is not null then (
    select task.${sql.identifier(column)} from sources list cross join items task
    where list.account_id = ${sources.accountId} and list.kind = 'tasklist'
      and task.source_id = list.id and task.remote_id = ${items.relatedTaskRemoteId}
  ) end`;
}

async function selectItems<Selected extends Item = Item>(
  reader: Reader,
  condition: SQL | undefined,
  { order = BY_DATE, limit = -1 } = {},
): Promise<Selected[]> {
  const rows = await reader
    .select({
      ...itemStateColumns,
      accountId: sources.accountId,
      isOwnCopy: sources.isOwned,
      isGroupDeleted: groups.deleted,
      relatedTaskId: selectRelatedTask('id'),
      relatedTaskTitle: selectRelatedTask('title'),
    })
    .from(items)
    // A cross join keeps SQLite from starting at `sources` and scanning all their items.
    .crossJoin(sources)
    .leftJoin(groups, eq(groups.id, items.groupId))
    .where(and(isOwnSource, condition))
    .orderBy(...order)
    .limit(limit);

  return rows.map((row): Item => {
    const content = projectItem(row);
    const joined = {
      accountId: row.accountId,
      groupId: row.isGroupDeleted ? null : content.groupId,
    };
    return content.kind === 'task'
      ? { ...content, ...joined, parentTitle: row.relatedTaskTitle }
      : {
          ...content,
          ...joined,
          isOwnCopy: row.isOwnCopy,
          linkedTaskId: content.linkedTaskId ?? row.relatedTaskId,
        };
  }) as Selected[];
}

async function countItems(reader: Reader, condition: SQL | undefined): Promise<number> {
  const row = await reader
    .select({ itemCount: count() })
    .from(items)
    .crossJoin(sources)
    .where(and(isOwnSource, condition))
    .get();
  return row?.itemCount ?? 0;
}

/** Also finds declined events and the items of hidden sources. */
export function findItems(reader: Reader, ids: string[]): Promise<Item[]> {
  return selectInChunks(ids, (chunk) =>
    selectItems(reader, and(inArray(items.id, chunk), eq(items.isBeingDeleted, false))),
  );
}

export async function findItem(reader: Reader, id: string): Promise<Item | null> {
  const [item] = await findItems(reader, [id]);
  return item ?? null;
}

/** An event without a duration touches the interval that holds its start. */
function touchesInterval({ start, end }: Interval): SQL | undefined {
  return and(lt(items.startAt, end), or(gt(items.endAt, start), gte(items.startAt, start)));
}

/** The time blocks, on any date, of the open tasks that are due in `interval`. */
function isBlockOfTaskDueIn({ start, end }: Interval): SQL | undefined {
  const taskRemoteIds = sql`(
    select remote_id from items task
    where task.kind = 'task' and task.is_completed = 0
      and task.start_at between ${start} and ${end - 1}
  )`;
  return and(inArray(items.relatedTaskRemoteId, taskRemoteIds), not(isTask));
}

const isUnsentBlock = and(
  inArray(items.id, sql`(select item_id from operations)`),
  sql`${items.pending} ->> 'linkedTaskId' is not null`,
);

/**
 * Includes declined events, since the agenda needs one to hide other copies of that meeting, and
 * time blocks outside `range`, since a blocked task counts in the workload of its block's day.
 */
export async function listItemsInRange(
  reader: Reader,
  range: DateRange,
  timeZone: string,
): Promise<RangeItems> {
  const local = getRangeBounds(range, timeZone);
  const utc = { start: toUtcMidnight(range.startDate), end: toUtcMidnight(range.endDate) };
  const earliestEnd = Math.min(local.start, utc.start);
  const latestShortEnd = Math.max(local.end, utc.end) + MAX_SHORT_EVENT_MS;
  const touchesRange = or(
    and(eq(items.isAllDay, false), touchesInterval(local)),
    and(eq(items.isAllDay, true), touchesInterval(utc)),
  );

  // Each alternative is a range of one index, so the cost follows the size of the result.
  const isSelected = or(
    and(eq(items.isLong, false), between(items.endAt, earliestEnd, latestShortEnd), touchesRange),
    and(eq(items.isLong, true), gte(items.endAt, earliestEnd), touchesRange),
    and(
      isTask,
      inArray(items.isCompleted, [false, true]),
      between(items.startAt, utc.start, utc.end - 1),
    ),
    between(items.completedAt, local.start, local.end - 1),
    and(
      between(items.focusDate, range.startDate, addDays(range.endDate, -1)),
      or(isTask, touchesRange),
    ),
    isBlockOfTaskDueIn(utc),
    isUnsentBlock,
  );
  const found = await selectItems(reader, and(isPresent, isSelected));
  return {
    range,
    events: found.filter((item) => item.kind === 'event'),
    tasks: found.filter((item) => item.kind === 'task'),
  };
}

function isInAccount(accountId?: string | null): SQL | undefined {
  return accountId ? eq(sources.accountId, accountId) : undefined;
}

function getCarryOverStart(today: PlainDate): Instant {
  return toUtcMidnight(addDays(today, -CARRY_OVER_DAY_COUNT));
}

function isOlderOverdue(today: PlainDate, accountId?: string | null): SQL | undefined {
  return and(
    isShown,
    isOpenTask,
    lt(items.startAt, getCarryOverStart(today)),
    isInAccount(accountId),
  );
}

function isUndated(accountId?: string | null): SQL | undefined {
  return and(isShown, isOpenTask, isNull(items.startAt), isInAccount(accountId));
}

export function listCarriedOverTasks(reader: Reader, today: PlainDate): Promise<Task[]> {
  const isDue = between(items.startAt, getCarryOverStart(today), toUtcMidnight(today) - 1);
  return selectItems(reader, and(isShown, isOpenTask, isDue));
}

export function listOlderOverdueTasks(
  reader: Reader,
  today: PlainDate,
  accountId?: string | null,
): Promise<Task[]> {
  return selectItems(reader, isOlderOverdue(today, accountId));
}

export function listUndatedTasks(reader: Reader, accountId?: string | null): Promise<Task[]> {
  return selectItems(reader, isUndated(accountId));
}

export async function countBacklog(
  reader: Reader,
  today: PlainDate,
  accountId?: string | null,
): Promise<BacklogCounts> {
  return {
    olderOverdueCount: await countItems(reader, isOlderOverdue(today, accountId)),
    undatedCount: await countItems(reader, isUndated(accountId)),
  };
}

export function listGroupItems(reader: Reader, groupIds: string[]): Promise<Item[]> {
  return selectItems(reader, and(isShown, inArray(items.groupId, groupIds)));
}

/** Includes declined events and the items of hidden sources. */
export function listAllGroupMembers(reader: Reader, groupId: string): Promise<Item[]> {
  return selectItems(reader, and(eq(items.groupId, groupId), eq(items.isBeingDeleted, false)));
}

export async function listSubtasks(reader: Reader, parent: Task): Promise<Task[]> {
  if (parent.remoteId === null) return [];
  const isChild = eq(items.relatedTaskRemoteId, parent.remoteId);
  return selectItems(reader, and(isShown, eq(items.sourceId, parent.sourceId), isChild));
}

export async function findParentTask(reader: Reader, task: Task): Promise<Task | undefined> {
  const parentRemoteId = sql`(select related_task_remote_id from items child where child.id = ${task.id})`;
  const [parent] = await selectItems<Task>(
    reader,
    and(isShown, eq(items.sourceId, task.sourceId), eq(items.remoteId, parentRemoteId)),
  );
  return parent;
}

/** Finds the items that contain every word of `query.text`, nearest to `now` first. */
export async function searchItems(
  reader: Reader,
  { text, kind, accountId, groupId, limit = DEFAULT_SEARCH_LIMIT }: SearchQuery,
  now: Instant,
): Promise<SearchResult> {
  const words = foldSearchText(text).split(/\s+/).filter(Boolean);
  const matchesQuery = and(
    isShown,
    kind && eq(items.kind, kind),
    isInAccount(accountId),
    groupId ? eq(items.groupId, groupId) : undefined,
    // Unlike LIKE, instr has no wildcards.
    ...words.map((word) => sql`instr(${items.searchText}, ${word}) > 0`),
  );
  // An open task without a date is as current as an item can be.
  const distance = sql`abs(coalesce(${items.startAt}, ${items.completedAt}, ${now}) - ${now})`;
  const found = await selectItems(reader, matchesQuery, { order: [distance], limit: limit + 1 });
  return { items: found.slice(0, limit), hasMore: found.length > limit };
}
