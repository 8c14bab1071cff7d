import type { RemoteItem, Schemas } from '@/lib/api/types';
import type { Transaction } from '@/lib/database/database';
import {
  deleteItems,
  findItemState,
  listItemStatesByRemoteId,
  reprojectItems,
  saveItemStates,
} from '@/lib/database/itemRepository';
import {
  deleteOperation,
  findOperation,
  listItemOperations,
  reassignOperations,
  updateOperation,
} from '@/lib/database/operationRepository';
import type { OperationRow, SourceRow } from '@/lib/database/schema';
import { findSourceRow } from '@/lib/database/sourceRepository';
import { combineOperations, type ItemState } from '@/lib/items/projection';

import { attachRemoteVersion, createItemState } from './remoteChanges';

type Failure = { status: 'conflicted' | 'rejected'; reason: Schemas['RejectionReason'] | null };

/**
 * Ends the pending operations of an item that does not exist in Google. They become one failed
 * operation, whose id is returned, unless the user deleted the item as well.
 */
export async function failItemOperations(
  transaction: Transaction,
  itemId: string,
  failure: Failure,
): Promise<string[]> {
  const operations = await listItemOperations(transaction, [itemId]);
  const combined = combineOperations(operations);
  const kept = combined?.type === 'delete' ? undefined : operations[0];
  for (const operation of operations) {
    if (operation !== kept) await deleteOperation(transaction, operation.id);
  }
  await deleteItems(transaction, [itemId]);
  if (!kept) return [];
  await updateOperation(transaction, kept.id, { ...failure, changes: combined?.changes });
  return [kept.id];
}

/** Frees the `remoteId` of a created item when a pull has stored it in another row. */
async function mergeDuplicateRow(
  transaction: Transaction,
  state: ItemState,
  remoteId: string,
): Promise<void> {
  const [duplicate] = await listItemStatesByRemoteId(transaction, state.sourceId, [remoteId]);
  if (!duplicate || duplicate.id === state.id) return;

  const [firstOperation] = await listItemOperations(transaction, [duplicate.id]);
  if (firstOperation?.type === 'create') {
    // That row is another new task with equal content, and waits for its own result.
    await saveItemStates(transaction, [{ ...duplicate, remote: null, remoteId: null }]);
  } else {
    await reassignOperations(transaction, duplicate.id, state.id);
    await deleteItems(transaction, [duplicate.id]);
  }
}

async function settleOperation(
  transaction: Transaction,
  source: SourceRow,
  state: ItemState,
  operation: OperationRow,
  result: Schemas['OperationResult'],
  remote: RemoteItem | undefined,
): Promise<string[]> {
  const isApplied = result.status === 'ok';
  const isRejected = result.status === 'rejected';
  const failure: Failure = {
    status: isRejected ? 'rejected' : 'conflicted',
    reason: result.reason ?? null,
  };
  if (isApplied) await deleteOperation(transaction, operation.id);

  // A rejection carries no version, and says nothing about an item that already existed.
  const isGone = !remote && (!isRejected || operation.type === 'create');
  if (isGone) return failItemOperations(transaction, state.id, failure);

  if (!isApplied) await updateOperation(transaction, operation.id, failure);
  if (remote && operation.type === 'create') {
    await mergeDuplicateRow(transaction, state, remote.remoteId);
  }
  await reprojectItems(transaction, [remote ? attachRemoteVersion(state, source, remote) : state]);
  return isApplied ? [] : [operation.id];
}

/** Stores a result other than `retry`, and returns the ids of the operations that failed. */
export async function storeOperationResult(
  transaction: Transaction,
  result: Schemas['OperationResult'],
  createId: () => string,
): Promise<string[]> {
  // The account can be disconnected while its request is in flight.
  const operation = await findOperation(transaction, result.operationId);
  if (operation?.status !== 'pending') return [];
  const source = await findSourceRow(transaction, operation.sourceId);
  const state = await findItemState(transaction, operation.itemId);
  if (!source || !state) throw new Error(`Pending operation ${operation.id} has no source or item`);

  const remote = result.event ?? result.task;
  const failedIds = await settleOperation(transaction, source, state, operation, result, remote);

  const pulled = operation.type === 'create' && !state.isDeletedRemotely ? state.remote : null;
  if (pulled && pulled.remoteId !== remote?.remoteId) {
    // A pull took this item for the create's result, which it is not.
    const { listingNumber } = state;
    await saveItemStates(transaction, [
      { ...createItemState(createId(), source, pulled), listingNumber },
    ]);
  }
  return failedIds;
}
