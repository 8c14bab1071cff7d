import type { Schemas } from '@/lib/api/types';
import { findActiveAccount } from '@/lib/database/accountRepository';
import type { Transaction } from '@/lib/database/database';
import { listSourceOperations } from '@/lib/database/operationRepository';
import {
  deleteSourceWithItems,
  insertSource,
  listSourceRows,
  updateSource,
} from '@/lib/database/sourceRepository';

import { failItemOperations } from './operationResults';

const LISTED_FIELDS = ['title', 'isWritable', 'isDefault', 'isOwned'] as const;

async function removeSource(transaction: Transaction, sourceId: string): Promise<string[]> {
  const operations = await listSourceOperations(transaction, sourceId);
  const failedIds: string[] = [];
  for (const itemId of new Set(operations.map((operation) => operation.itemId))) {
    const failure = { status: 'rejected', reason: 'source_not_found' } as const;
    failedIds.push(...(await failItemOperations(transaction, itemId, failure)));
  }
  await deleteSourceWithItems(transaction, sourceId);
  return failedIds;
}

/** Makes the account's sources equal to the listed ones, and keeps the user's visibility choices. */
export async function storeSourceList(
  transaction: Transaction,
  accountId: string,
  response: Schemas['SyncResponse'],
): Promise<{ staleSourceIds: string[]; failedOperationIds: string[] }> {
  const staleSourceIds: string[] = [];
  const failedOperationIds: string[] = [];
  const mentionsSources = response.sources.length > 0 || response.listedKinds.length > 0;
  if (!mentionsSources || !(await findActiveAccount(transaction, accountId))) {
    return { staleSourceIds, failedOperationIds };
  }

  const storedSources = await listSourceRows(transaction, accountId);
  for (const { isVisibleByDefault, ...listed } of response.sources) {
    const stored = storedSources.find((source) => source.id === listed.id);
    if (!stored) {
      await insertSource(transaction, { ...listed, accountId, visible: isVisibleByDefault });
      if (isVisibleByDefault) staleSourceIds.push(listed.id);
    } else if (LISTED_FIELDS.some((field) => stored[field] !== listed[field])) {
      // Whether an event is read-only depends on the access role, and no increment reports that.
      const syncToken = stored.isWritable === listed.isWritable ? stored.syncToken : null;
      await updateSource(transaction, listed.id, { ...listed, syncToken });
      transaction.markChanged('items');
      if (syncToken === null) staleSourceIds.push(listed.id);
    }
  }

  for (const stored of storedSources) {
    const isListed = response.sources.some((listed) => listed.id === stored.id);
    if (!isListed && response.listedKinds.includes(stored.kind)) {
      failedOperationIds.push(...(await removeSource(transaction, stored.id)));
    }
  }
  return { staleSourceIds, failedOperationIds };
}
