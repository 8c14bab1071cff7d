import type { Transaction } from '@/lib/database/database';
import { findItems } from '@/lib/database/itemQueries';
import { findItemState, listItemStates, reprojectItems } from '@/lib/database/itemRepository';
import {
  deleteOperation,
  insertOperations,
  listItemOperations,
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

type Target = Pick<Item, 'id' | 'sourceId' | 'kind'>;
type Update = { changes: ItemChanges; prerequisiteTaskId?: string | null };
type Edit = Update & { target: Target } & Pick<
    OperationRow,
    'type' | 'status' | 'accountId' | 'base'
  >;

export type Editor = ReturnType<typeof createEditor>;

/** Queues operations and updates their items, all in `transaction`. */
function createEditor(context: PlannerContext, transaction: Transaction) {
  const editedAccountIds = new Set<string>();
  const failedOperationIds: string[] = [];

  async function addOperations(edits: Edit[]): Promise<void> {
    const createdAt = context.clock.getNow();
    const rows = edits.map(({ target: { id: itemId, sourceId, kind }, ...fields }) => ({
      id: context.createId(),
      itemId,
      sourceId,
      kind,
      createdAt,
      ...fields,
    }));
    await insertOperations(transaction, rows);
    for (const row of rows) {
      if (row.status === 'pending') editedAccountIds.add(row.accountId);
      else failedOperationIds.push(row.id);
    }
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
    await addOperations([
      {
        target,
        type: 'create',
        status: 'pending',
        accountId: source.accountId,
        base: null,
        changes,
        prerequisiteTaskId: linkedTaskId,
      },
    ]);
    await reprojectItems(transaction, [
      {
        ...target,
        // Google accepts a client's id for an event, which makes repeating the create safe.
        remoteId: target.kind === 'event' ? target.id.replaceAll('-', '') : null,
        focusDate: null,
        listingNumber: source.listingNumber,
        isDeletedRemotely: false,
        pending: null,
        remote: null,
      },
    ]);
  }

  /** `base` is the version that the user saw. An edit of an item that is gone conflicts at once. */
  async function updateItems(updates: (Update & { base: Item })[]): Promise<void> {
    const effective = updates
      .map((update) => ({
        ...update,
        changes: selectEffectiveChanges(update.base, update.changes),
      }))
      .filter(({ changes }) => Object.keys(changes).length > 0);
    const states = await listItemStates(
      transaction,
      effective.map(({ base }) => base.id),
    );
    const existing = states.filter((state) => state.pending?.type !== 'delete');
    const existingIds = new Set(existing.map((state) => state.id));

    await addOperations(
      effective.map((update) => ({
        ...update,
        target: update.base,
        type: 'update',
        status: existingIds.has(update.base.id) ? 'pending' : 'conflicted',
        accountId: update.base.accountId,
      })),
    );
    await reprojectItems(transaction, existing);
  }

  /** Edits whichever versions are stored now, and skips items that are gone. */
  async function updateCurrentItems(updates: (Update & { id: string })[]): Promise<void> {
    const items = await findItems(
      transaction,
      updates.map(({ id }) => id),
    );
    const itemsById = new Map(items.map((item) => [item.id, item]));
    await updateItems(
      updates.flatMap(({ id, ...update }) => {
        const base = itemsById.get(id);
        return base ? { ...update, base } : [];
      }),
    );
  }

  async function deleteItem(base: Item): Promise<void> {
    const state = await findItemState(transaction, base.id);
    if (!state || state.pending?.type === 'delete') return;

    const queued = await listItemOperations(transaction, [base.id]);
    const isUnknownToGoogle = queued[0]?.type === 'create' && queued[0].request === null;
    if (isUnknownToGoogle) {
      for (const operation of queued) await deleteOperation(transaction, operation.id);
    } else {
      const { accountId } = base;
      await addOperations([
        { target: base, type: 'delete', status: 'pending', accountId, base, changes: {} },
      ]);
    }
    await reprojectItems(transaction, [state]);
  }

  return {
    transaction,
    editedAccountIds,
    failedOperationIds,
    createItem,
    updateItems,
    updateCurrentItems,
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
