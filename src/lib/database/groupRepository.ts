import { eq, sql } from 'drizzle-orm';

import type { Group } from '@/lib/model';

import type { Reader, Transaction } from './database';
import { type GroupRow, groups } from './schema';

export function listGroups(reader: Reader): Promise<Group[]> {
  const { id, name, color, createdAt, archived } = groups;
  return reader
    .select({ id, name, color, createdAt, archived })
    .from(groups)
    .where(eq(groups.deleted, false))
    .orderBy(sql`${name} collate nocase`);
}

/** Includes tombstones. */
export function listGroupRows(reader: Reader): Promise<GroupRow[]> {
  return reader.select().from(groups);
}

export function findGroupRow(reader: Reader, id: string): Promise<GroupRow | undefined> {
  return reader.select().from(groups).where(eq(groups.id, id)).get();
}

export async function saveGroupRow(transaction: Transaction, row: GroupRow): Promise<void> {
  await transaction.insert(groups).values(row).onConflictDoUpdate({ target: groups.id, set: row });
  transaction.markChanged('groups');
  // The items of a deleted group read as ungrouped.
  if (row.deleted) transaction.markChanged('items');
}

/** Makes the next exchange send every group. */
export async function markAllGroupsForBackup(transaction: Transaction): Promise<void> {
  await transaction.update(groups).set({ backedUpAt: null });
}
