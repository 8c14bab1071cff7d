import { isApiError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import type { Transaction } from '@/lib/database/database';
import { findItemState } from '@/lib/database/itemRepository';
import { listSendableOperations, updateOperation } from '@/lib/database/operationRepository';
import type { OperationRow } from '@/lib/database/schema';
import { getContentFields, serializeChanges } from '@/lib/items/wireFormat';
import type { PlannerContext } from '@/lib/planner/context';

import { reportFailedEdits } from './failedEdits';
import { storeOperationResult } from './operationResults';

const MAX_BATCH_SIZE = 25;

export type PushOutcome = {
  /** The sources of the operations that ended, whatever their result. */
  settledSourceIds: string[];
  retries: Schemas['OperationResult'][];
};

async function findRemoteId(transaction: Transaction, itemId: string): Promise<string | undefined> {
  return (await findItemState(transaction, itemId))?.remoteId ?? undefined;
}

/** Remote ids are read now, because they may not have existed when the edit was made. */
async function buildRequest(
  transaction: Transaction,
  operation: OperationRow,
): Promise<Schemas['Operation']> {
  const { id, type, kind, sourceId, itemId, base, prerequisiteTaskId } = operation;
  // The link is what makes a time block private, so it is sent even when the task is gone.
  const linkedTaskRemoteId =
    kind === 'event' && prerequisiteTaskId
      ? ((await findRemoteId(transaction, prerequisiteTaskId)) ?? prerequisiteTaskId)
      : undefined;
  return {
    id,
    type,
    sourceId,
    remoteId: await findRemoteId(transaction, itemId),
    etag: base?.etag ?? undefined,
    changes: { ...serializeChanges(operation.changes), linkedTaskRemoteId },
    base: base ? serializeChanges(getContentFields(base)) : undefined,
  };
}

async function prepareBatch(
  transaction: Transaction,
  accountId: string,
  deferredIds: string[],
): Promise<Schemas['Operation'][]> {
  const requests: Schemas['Operation'][] = [];
  for (const operation of await listSendableOperations(
    transaction,
    accountId,
    deferredIds,
    MAX_BATCH_SIZE,
  )) {
    const request = operation.request ?? (await buildRequest(transaction, operation));
    if (!operation.request) await updateOperation(transaction, operation.id, { request });
    requests.push(request);
  }
  return requests;
}

/** Turns a failure of the whole request into results, so that one operation blocks nothing. */
async function sendBatch(
  context: PlannerContext,
  accountId: string,
  operations: Schemas['Operation'][],
): Promise<Schemas['OperationResult'][]> {
  try {
    return (await context.api.applyOperations({ accountId, operations })).results;
  } catch (error) {
    if (isApiError(error, 'internal', 'upstream_unavailable', 'rate_limited')) {
      return operations.map(({ id }) => ({ operationId: id, status: 'retry' }));
    }
    if (!isApiError(error, 'request_invalid', 'request_too_large')) throw error;

    if (operations.length === 1) {
      const reason = error.code === 'request_too_large' ? 'too_long' : 'invalid';
      return operations.map(({ id }) => ({ operationId: id, status: 'rejected', reason }));
    }
    const results: Schemas['OperationResult'][] = [];
    for (const operation of operations) {
      results.push(...(await sendBatch(context, accountId, [operation])));
    }
    return results;
  }
}

/** Sends one batch of the account's operations. Returns null when none can be sent now. */
export async function pushBatch(
  context: PlannerContext,
  accountId: string,
  deferredIds: string[],
): Promise<PushOutcome | null> {
  const { database, createId } = context;
  const operations = await database.write((transaction) =>
    prepareBatch(transaction, accountId, deferredIds),
  );
  if (operations.length === 0) return null;

  const results = await sendBatch(context, accountId, operations);
  const settled = results.filter((result) => result.status !== 'retry');
  const failedIds = await database.write(async (transaction) => {
    const ids: string[] = [];
    for (const result of settled) {
      ids.push(...(await storeOperationResult(transaction, result, createId)));
    }
    return ids;
  });
  await reportFailedEdits(context, failedIds);

  return {
    settledSourceIds: operations
      .filter(({ id }) => settled.some((result) => result.operationId === id))
      .map((operation) => operation.sourceId),
    retries: results.filter((result) => result.status === 'retry'),
  };
}
