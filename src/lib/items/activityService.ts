import type { Transaction } from '@/lib/database/database';
import { findItem } from '@/lib/database/itemQueries';
import {
  countPendingOperations,
  deleteOperation,
  findOperation,
  listActivityEntries,
} from '@/lib/database/operationRepository';
import type { OperationRow } from '@/lib/database/schema';
import { listSources } from '@/lib/database/sourceRepository';
import type { PlannerContext } from '@/lib/planner/context';
import { ValidationError } from '@/lib/planner/ValidationError';

import { getFieldsOfCopy } from './changes';
import type { CommitEdit } from './editor';
import { selectWritableSources } from './targetSources';

/** Removes a conflicted or rejected operation and returns it. A pending one is left alone. */
async function takeFailedOperation(
  transaction: Transaction,
  id: string,
): Promise<OperationRow | undefined> {
  const operation = await findOperation(transaction, id);
  if (!operation || operation.status === 'pending') return undefined;
  await deleteOperation(transaction, id);
  return operation;
}

/** The task that the operation's event is a time block for. The link keeps a copy private. */
function getLinkedTaskId({ kind, base, prerequisiteTaskId }: OperationRow): string | null {
  if (kind === 'task') return null;
  return base?.kind === 'event' ? base.linkedTaskId : prerequisiteTaskId;
}

export function createActivityService(
  { database, createId }: PlannerContext,
  commitEdit: CommitEdit,
) {
  /** Applies the edited fields to the current version, or repeats a delete. */
  function restore(id: string): Promise<void> {
    return commitEdit(async ({ transaction, updateItems, deleteItem }) => {
      const operation = await takeFailedOperation(transaction, id);
      if (!operation) return;
      const item = await findItem(transaction, operation.itemId);
      if (operation.type === 'delete') {
        if (item) await deleteItem(item);
      } else if (item) {
        await updateItems([{ base: item, changes: operation.changes }]);
      } else {
        throw new ValidationError(
          'This item no longer exists. You can save your edit as a new one.',
        );
      }
    });
  }

  /** Creates a copy of the edited item in its own account, and returns the copy's id. */
  function saveAsNew(id: string): Promise<string> {
    return commitEdit(async ({ transaction, createItem }) => {
      const operation = await takeFailedOperation(transaction, id);
      if (!operation) throw new ValidationError('This edit was already restored or dismissed.');

      const { kind, accountId, sourceId, base, changes } = operation;
      const candidates = selectWritableSources(await listSources(transaction), kind).filter(
        (source) => source.accountId === accountId,
      );
      const source = candidates.find((candidate) => candidate.id === sourceId) ?? candidates[0];
      if (!source) throw new ValidationError('This account has no calendar or list to save it to.');

      const target = { id: createId(), sourceId: source.id, kind };
      await createItem(target, getFieldsOfCopy(base, changes), getLinkedTaskId(operation));
      return target.id;
    });
  }

  async function dismiss(id: string): Promise<void> {
    await database.write((transaction) => takeFailedOperation(transaction, id));
  }

  return {
    restore,
    saveAsNew,
    dismiss,
    list: () => database.read((reader) => listActivityEntries(reader)),
    countPending: (accountId?: string) =>
      database.read((reader) => countPendingOperations(reader, accountId)),
  };
}
