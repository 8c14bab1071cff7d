import {
  and,
  count,
  eq,
  inArray,
  isNull,
  lt,
  notExists,
  notInArray,
  type SQL,
  sql,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { ActivityEntry } from '@/lib/items/types';

import { selectInChunks, splitIntoChunks } from './chunks';
import type { Reader, Transaction } from './database';
import { groups, items, type OperationRow, operations } from './schema';

const isPending = eq(operations.status, 'pending');

export function findOperation(reader: Reader, id: string): Promise<OperationRow | undefined> {
  return reader.select().from(operations).where(eq(operations.id, id)).get();
}

function selectPendingOperations(reader: Reader, condition: SQL): Promise<OperationRow[]> {
  return reader
    .select()
    .from(operations)
    .where(and(isPending, condition))
    .orderBy(operations.sequence);
}

/** Lists the pending operations of the given items, each item's oldest first. */
export function listItemOperations(reader: Reader, itemIds: string[]): Promise<OperationRow[]> {
  return selectInChunks(itemIds, (chunk) =>
    selectPendingOperations(reader, inArray(operations.itemId, chunk)),
  );
}

/** Lists the pending operations of a source, oldest first. */
export function listSourceOperations(reader: Reader, sourceId: string): Promise<OperationRow[]> {
  return selectPendingOperations(reader, eq(operations.sourceId, sourceId));
}

/**
 * Lists the operations that wait for nothing: no earlier operation of their item or prerequisite
 * task is pending, and the server knows the group that they assign.
 */
export function listSendableOperations(
  reader: Reader,
  accountId: string,
  excludedIds: string[],
  limit: number,
): Promise<OperationRow[]> {
  const earlier = alias(operations, 'earlier');
  const earlierOperations = reader
    .select({ id: earlier.id })
    .from(earlier)
    .where(
      and(
        inArray(earlier.itemId, sql`(${operations.itemId}, ${operations.prerequisiteTaskId})`),
        eq(earlier.status, 'pending'),
        lt(earlier.sequence, operations.sequence),
      ),
    );
  const unsavedGroup = reader
    .select({ id: groups.id })
    .from(groups)
    .where(
      and(
        eq(groups.id, sql`json_extract(${operations.changes}, '$.groupId')`),
        isNull(groups.backedUpAt),
      ),
    );
  return reader
    .select()
    .from(operations)
    .where(
      and(
        isPending,
        eq(operations.accountId, accountId),
        notInArray(operations.id, excludedIds),
        notExists(earlierOperations),
        notExists(unsavedGroup),
      ),
    )
    .orderBy(operations.sequence)
    .limit(limit);
}

export async function countPendingOperations(reader: Reader, accountId?: string): Promise<number> {
  const row = await reader
    .select({ operationCount: count() })
    .from(operations)
    .where(and(isPending, accountId ? eq(operations.accountId, accountId) : undefined))
    .get();
  return row?.operationCount ?? 0;
}

/** Lists every operation, oldest first, or only those with the given `ids`. */
export async function listActivityEntries(
  reader: Reader,
  ids?: string[],
): Promise<ActivityEntry[]> {
  const rows = await reader
    .select({ operation: operations, existingItemId: items.id })
    .from(operations)
    .leftJoin(items, eq(items.id, operations.itemId))
    .where(ids && inArray(operations.id, ids))
    .orderBy(operations.sequence);
  return rows.map(({ operation, existingItemId }) => {
    const { id, status, type, kind, accountId, itemId, changes, reason, createdAt } = operation;
    const title = changes.title ?? operation.base?.title ?? '';
    const isItemGone = existingItemId === null;
    return {
      id,
      status,
      type,
      kind,
      accountId,
      itemId,
      title,
      changes,
      reason,
      createdAt,
      isItemGone,
    };
  });
}

export async function insertOperations(
  transaction: Transaction,
  rows: (typeof operations.$inferInsert)[],
): Promise<void> {
  for (const chunk of splitIntoChunks(rows)) {
    await transaction.insert(operations).values(chunk);
    transaction.markChanged('operations');
  }
}

export async function updateOperation(
  transaction: Transaction,
  id: string,
  changes: Partial<OperationRow>,
): Promise<void> {
  await transaction.update(operations).set(changes).where(eq(operations.id, id));
  transaction.markChanged('operations');
}

export async function reassignOperations(
  transaction: Transaction,
  fromItemId: string,
  toItemId: string,
): Promise<void> {
  await transaction
    .update(operations)
    .set({ itemId: toItemId })
    .where(eq(operations.itemId, fromItemId));
  transaction.markChanged('operations');
}

export async function deleteOperation(transaction: Transaction, id: string): Promise<void> {
  await transaction.delete(operations).where(eq(operations.id, id));
  transaction.markChanged('operations');
}

export async function deleteAccountOperations(
  transaction: Transaction,
  accountId: string,
): Promise<void> {
  await transaction.delete(operations).where(eq(operations.accountId, accountId));
  transaction.markChanged('operations');
}
