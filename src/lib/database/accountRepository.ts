import { eq, ne, sql } from 'drizzle-orm';

import type { Account } from '@/lib/model';

import type { Reader, Transaction } from './database';
import { accounts } from './schema';

export function listAccounts(reader: Reader): Promise<Account[]> {
  return reader
    .select()
    .from(accounts)
    .where(ne(accounts.status, 'disconnected'))
    .orderBy(sql`rowid`);
}

export function listDisconnectedAccounts(reader: Reader): Promise<Account[]> {
  return reader.select().from(accounts).where(eq(accounts.status, 'disconnected'));
}

export async function findActiveAccount(reader: Reader, id: string): Promise<Account | undefined> {
  const account = await reader.select().from(accounts).where(eq(accounts.id, id)).get();
  return account?.status === 'active' ? account : undefined;
}

export async function insertAccount(transaction: Transaction, account: Account): Promise<void> {
  await transaction.insert(accounts).values(account);
  transaction.markChanged('accounts');
}

export async function updateAccount(
  transaction: Transaction,
  id: string,
  changes: Partial<Account>,
): Promise<void> {
  await transaction.update(accounts).set(changes).where(eq(accounts.id, id));
  transaction.markChanged('accounts');
}

export async function markAllAccountsForReauth(transaction: Transaction): Promise<void> {
  await transaction
    .update(accounts)
    .set({ status: 'needs_reauth' })
    .where(eq(accounts.status, 'active'));
  transaction.markChanged('accounts');
}

export async function deleteAccount(transaction: Transaction, id: string): Promise<void> {
  await transaction.delete(accounts).where(eq(accounts.id, id));
}
