import { desc, eq, sql } from 'drizzle-orm';

import type { Source } from '@/lib/model';

import type { Reader, Transaction } from './database';
import { accounts, items, type SourceRow, sources } from './schema';

/** In account order, with each account's default calendar and list first. */
export async function listSources(reader: Reader): Promise<Source[]> {
  const rows = await reader
    .select({ source: sources })
    .from(sources)
    .innerJoin(accounts, eq(accounts.id, sources.accountId))
    .orderBy(sql`${accounts}.rowid`, desc(sources.isDefault), sql`${sources.title} collate nocase`);
  return rows.map(({ source: { syncToken, listingNumber, listedRange, ...source } }) => source);
}

export function listSourceRows(reader: Reader, accountId?: string): Promise<SourceRow[]> {
  return reader
    .select()
    .from(sources)
    .where(accountId ? eq(sources.accountId, accountId) : undefined);
}

export function findSourceRow(reader: Reader, id: string): Promise<SourceRow | undefined> {
  return reader.select().from(sources).where(eq(sources.id, id)).get();
}

export async function insertSource(
  transaction: Transaction,
  source: typeof sources.$inferInsert,
): Promise<void> {
  await transaction.insert(sources).values(source);
  transaction.markChanged('sources');
}

export async function updateSource(
  transaction: Transaction,
  id: string,
  changes: Partial<SourceRow>,
): Promise<void> {
  await transaction.update(sources).set(changes).where(eq(sources.id, id));
  transaction.markChanged('sources');
}

export async function deleteSourceWithItems(transaction: Transaction, id: string): Promise<void> {
  await transaction.delete(items).where(eq(items.sourceId, id));
  await transaction.delete(sources).where(eq(sources.id, id));
  transaction.markChanged('sources', 'items');
}
