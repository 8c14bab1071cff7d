import {
  and,
  eq,
  getTableColumns,
  gt,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  lte,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { Schemas } from '@/lib/api/types';
import {
  buildItemRow,
  combineOperations,
  type ItemState,
  toUtcMidnight,
} from '@/lib/items/projection';
import type { PlainDate } from '@/lib/model';

import { selectInChunks, splitIntoChunks } from './chunks';
import type { Reader, Transaction } from './database';
import { listItemOperations } from './operationRepository';
import { items, type SourceRow } from './schema';

export const itemStateColumns = {
  id: items.id,
  sourceId: items.sourceId,
  kind: items.kind,
  remoteId: items.remoteId,
  focusDate: items.focusDate,
  listingNumber: items.listingNumber,
  isDeletedRemotely: items.isDeletedRemotely,
  pending: items.pending,
  remote: items.remote,
};

const replacementColumns = Object.fromEntries(
  Object.entries(getTableColumns(items)).map(([key, column]) => [
    key,
    sql`excluded.${sql.identifier(column.name)}`,
  ]),
);

/** Each column of `items`, read from a JSON row of `json_each`. */
const jsonRowColumns = sql.join(
  Object.keys(getTableColumns(items)).map((key) => sql`value ->> ${key}`),
  sql`, `,
);

function selectItemStates(reader: Reader, condition: SQL | undefined): Promise<ItemState[]> {
  return reader.select(itemStateColumns).from(items).where(condition);
}

export async function findItemState(reader: Reader, id: string): Promise<ItemState | undefined> {
  const [state] = await selectItemStates(reader, eq(items.id, id));
  return state;
}

export function listItemStates(reader: Reader, ids: string[]): Promise<ItemState[]> {
  return selectInChunks(ids, (chunk) => selectItemStates(reader, inArray(items.id, chunk)));
}

export function listItemStatesByRemoteId(
  reader: Reader,
  sourceId: string,
  remoteIds: string[],
): Promise<ItemState[]> {
  return selectInChunks(remoteIds, (chunk) =>
    selectItemStates(reader, and(eq(items.sourceId, sourceId), inArray(items.remoteId, chunk))),
  );
}

function overlapsRange({ start, end }: Schemas['DateRange']): SQL | undefined {
  return and(gt(items.endAt, toUtcMidnight(start)), lt(items.startAt, toUtcMidnight(end)));
}

export function listEventStatesInRange(
  reader: Reader,
  sourceId: string,
  range: Schemas['DateRange'],
): Promise<ItemState[]> {
  return selectItemStates(
    reader,
    and(eq(items.sourceId, sourceId), isNotNull(items.remote), overlapsRange(range)),
  );
}

/** Lists the items that the source's latest full listing covered and did not hold. */
export function listUnlistedItemStates(reader: Reader, source: SourceRow): Promise<ItemState[]> {
  const isCovered = source.listedRange
    ? or(overlapsRange(source.listedRange), isNotNull(items.groupId))
    : undefined;
  return selectItemStates(
    reader,
    and(
      eq(items.sourceId, source.id),
      lt(items.listingNumber, source.listingNumber),
      isNotNull(items.remote),
      isCovered,
    ),
  );
}

export async function saveItemStates(transaction: Transaction, states: ItemState[]): Promise<void> {
  for (const chunk of splitIntoChunks(states)) {
    // Drizzle takes longer to build a `values` list than SQLite to store it. The `where` tells
    // SQLite's parser that `on conflict` starts no join condition.
    const rows = JSON.stringify(chunk.map(buildItemRow));
    await transaction
      .insert(items)
      .select(sql`select ${jsonRowColumns} from json_each(${rows}) where true`)
      .onConflictDoUpdate({ target: items.id, set: replacementColumns });
    transaction.markChanged('items');
  }
}

export async function deleteItems(transaction: Transaction, ids: string[]): Promise<void> {
  for (const chunk of splitIntoChunks(ids)) {
    await transaction.delete(items).where(inArray(items.id, chunk));
    transaction.markChanged('items');
  }
}

function isGone({ pending, remote, isDeletedRemotely }: ItemState): boolean {
  return pending === null && (remote === null || isDeletedRemotely);
}

/** Stores each state with its item's current pending operations on top, or deletes what is gone. */
export async function reprojectItems(transaction: Transaction, states: ItemState[]): Promise<void> {
  for (const chunk of splitIntoChunks(states)) {
    const operations = await listItemOperations(
      transaction,
      chunk.map((state) => state.id),
    );
    const projected = chunk.map((state) => ({
      ...state,
      pending: combineOperations(operations.filter((operation) => operation.itemId === state.id)),
    }));
    await deleteItems(
      transaction,
      projected.filter(isGone).map((state) => state.id),
    );
    await saveItemStates(
      transaction,
      projected.filter((state) => !isGone(state)),
    );
  }
}

export async function setListingNumber(
  transaction: Transaction,
  ids: string[],
  listingNumber: number,
): Promise<void> {
  for (const chunk of splitIntoChunks(ids)) {
    await transaction.update(items).set({ listingNumber }).where(inArray(items.id, chunk));
  }
}

/** Makes `itemId` the only focus of `date`. Null clears it. */
export async function setFocus(
  transaction: Transaction,
  itemId: string | null,
  date: PlainDate,
): Promise<void> {
  await transaction.update(items).set({ focusDate: null }).where(eq(items.focusDate, date));
  if (itemId) await transaction.update(items).set({ focusDate: date }).where(eq(items.id, itemId));
  transaction.markChanged('items');
}

/** Deletes the ungrouped, unedited events that lie outside the range that `source` syncs. */
export async function evictEvents(transaction: Transaction, source: SourceRow): Promise<void> {
  if (!source.listedRange) return;
  const evicted = await transaction
    .delete(items)
    .where(
      and(
        eq(items.sourceId, source.id),
        or(
          lte(items.endAt, toUtcMidnight(source.listedRange.start)),
          gte(items.startAt, toUtcMidnight(source.listedRange.end)),
        ),
        isNull(items.groupId),
        isNull(items.pending),
        // "Restore my edit" needs the item of a failed operation.
        sql`${items.id} not in (select item_id from operations)`,
      ),
    )
    .returning({ id: items.id });
  if (evicted.length > 0) transaction.markChanged('items');
}
