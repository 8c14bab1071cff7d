import type { Transaction } from '@/lib/database/database';
import { findItem } from '@/lib/database/itemQueries';
import { findItemState, reprojectItem } from '@/lib/database/itemRepository';
import {
  deleteOperation,
  insertOperation,
  listPendingOperations,
} from '@/lib/database/operationRepository';
import type { OperationRow } from '@/lib/database/schema';
import { findSourceRow } from '@/lib/database/sourceRepository';
import type { Item } from '@/lib/model';
import type { PlannerContext } from '@/lib/planner/context';
import { ValidationError } from '@/lib/planner/ValidationError';
import type { SyncEngine } from '@/lib/sync/engine';
import { reportFailedEdits } from '@/lib/sync/failedEdits';

import { selectEffectiveChanges } from './changes';
import type { ItemChanges } from './types';

type Edit = Pick<OperationRow, 'type' | 'changes'> & { prerequisiteTaskId?: string | null };
type Target = Pick<Item, 'id' | 'sourceId' | 'kind'>;

export type Editor = ReturnType<typeof createEditor>;

/** Queues operations and updates their items, all in `transaction`. */
function createEditor(context: PlannerContext, transaction: Transaction) {
  const editedAccountIds = new Set<string>();
  const failedOperationIds: string[] = [];

  async function addOperation(
    { id: itemId, sourceId, kind }: Target,
    fields: Edit & Pick<OperationRow, 'accountId' | 'base' | 'status'>,
  ): Promise<void> {
    const id = context.createId();
    const createdAt = context.clock.getNow();
    await insertOperation(transaction, { id, itemId, sourceId, kind, createdAt, ...fields });
    if (fields.status === 'pending') editedAccountIds.add(fields.accountId);
    else failedOperationIds.push(id);
  }

  async function createItem(
    target: Target,
    changes: ItemChanges,
    linkedTaskId?: string | null,
  ): Promise<void> {
    const source = await findSourceRow(transaction, target.sourceId);
    if (!source?.isWritable || (source.kind === 'calendar') !== (target.kind === 'event')) {
      throw new ValidationError(
        'That calendar or list is no longer available. Choose another one.',
      );
    }
    await addOperation(target, {
      type: 'create',
      status: 'pending',
      accountId: source.accountId,
      base: null,
      changes,
      prerequisiteTaskId: linkedTaskId,
    });
    await reprojectItem(transaction, {
      ...target,
      // Google accepts a client's id for an event, which makes repeating the create safe.
      remoteId: target.kind === 'event' ? target.id.replaceAll('-', '') : null,
      focusDate: null,
      listingNumber: source.listingNumber,
      isDeletedRemotely: false,
      pending: null,
      remote: null,
    });
  }

  /** `base` is the version that the user saw. If the item is gone, the edit conflicts at once. */
  async function updateItem(
    base: Item,
    requestedChanges: ItemChanges,
    prerequisiteTaskId?: string,
  ): Promise<void> {
    const changes = selectEffectiveChanges(base, requestedChanges);
    if (Object.keys(changes).length === 0) return;

    const state = await findItemState(transaction, base.id);
    const exists = state !== undefined && state.pending?.type !== 'delete';
    await addOperation(base, {
      type: 'update',
      status: exists ? 'pending' : 'conflicted',
      accountId: base.accountId,
      base,
      changes,
      prerequisiteTaskId,
    });
    if (exists) await reprojectItem(transaction, state);
  }

  /** Edits whichever version is stored now, and skips an item that is gone. */
  async function updateCurrentItem(
    id: string,
    changes: ItemChanges,
    prerequisiteTaskId?: string,
  ): Promise<void> {
    const item = await findItem(transaction, id);
    if (item) await updateItem(item, changes, prerequisiteTaskId);
  }

  async function deleteItem(base: Item): Promise<void> {
    const state = await findItemState(transaction, base.id);
    if (!state || state.pending?.type === 'delete') return;

    const queued = await listPendingOperations(transaction, { itemId: base.id });
    const isUnknownToGoogle = queued[0]?.type === 'create' && queued[0].request === null;
    if (isUnknownToGoogle) {
      for (const operation of queued) await deleteOperation(transaction, operation.id);
    } else {
      const { accountId } = base;
      await addOperation(base, { type: 'delete', status: 'pending', accountId, base, changes: {} });
    }
    await reprojectItem(transaction, state);
  }

  return {
    transaction,
    editedAccountIds,
    failedOperationIds,
    createItem,
    updateItem,
    updateCurrentItem,
    deleteItem,
  };
}

export type CommitEdit = <Result>(edit: (editor: Editor) => Promise<Result>) => Promise<Result>;

/** Returns the function that commits an edit with its operations and only then starts a push. */
export function createEditCommitter(context: PlannerContext, sync: SyncEngine): CommitEdit {
  return async (edit) => {
    const { editor, result } = await context.database.write(async (transaction) => {
      const editor = createEditor(context, transaction);
      return { editor, result: await edit(editor) };
    });
    editor.editedAccountIds.forEach(sync.pushEdits);
    await reportFailedEdits(context, editor.failedOperationIds);
    return result;
  };
}
