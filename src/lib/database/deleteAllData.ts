import type { Transaction } from './database';
import { accounts, drafts, groups, items, operations, settings, sources } from './schema';

export async function deleteAllData(transaction: Transaction): Promise<void> {
  for (const table of [accounts, sources, items, operations, groups, settings, drafts]) {
    await transaction.delete(table);
  }
  transaction.markChanged(
    'accounts',
    'sources',
    'items',
    'operations',
    'groups',
    'settings',
    'draft',
  );
}
