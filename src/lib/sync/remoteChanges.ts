import type { RemoteItem, Schemas } from '@/lib/api/types';
import type { Transaction } from '@/lib/database/database';
import {
  deleteItems,
  findItemState,
  listItemStatesByRemoteId,
  saveItemStates,
  setListingNumber,
} from '@/lib/database/itemRepository';
import { listSourceOperations } from '@/lib/database/operationRepository';
import type { OperationRow, SourceRow } from '@/lib/database/schema';
import type { ItemState } from '@/lib/items/projection';

export function createItemState(id: string, source: SourceRow, remote: RemoteItem): ItemState {
  return {
    id,
    sourceId: source.id,
    kind: source.kind === 'calendar' ? 'event' : 'task',
    remoteId: remote.remoteId,
    focusDate: null,
    listingNumber: source.listingNumber,
    isDeletedRemotely: false,
    pending: null,
    remote,
  };
}

export function attachRemoteVersion(
  state: ItemState,
  source: SourceRow,
  remote: RemoteItem,
): ItemState {
  const { listingNumber } = source;
  return { ...state, remote, remoteId: remote.remoteId, listingNumber, isDeletedRemotely: false };
}

/**
 * A server that failed between Google's insert and its own record cannot name the operation, so
 * equal content counts too. The create's result corrects a wrong match.
 */
function isResultOf(task: Schemas['RemoteTask'], create: OperationRow): boolean {
  if (task.createOperationId) return task.createOperationId === create.id;
  const { title, notes = '', due = null } = create.changes;
  return task.title === title && (task.notes ?? '') === notes && (task.due ?? null) === due;
}

/** Finds the rows of tasks that a pull delivers before their create is acknowledged. */
async function matchUnacknowledgedTasks(
  transaction: Transaction,
  source: SourceRow,
  unknownTasks: Schemas['RemoteTask'][],
): Promise<Map<string, ItemState>> {
  const statesByRemoteId = new Map<string, ItemState>();
  for (const operation of await listSourceOperations(transaction, source.id)) {
    if (operation.type !== 'create' || operation.request === null) continue;
    const task = unknownTasks.find(
      (candidate) => !statesByRemoteId.has(candidate.remoteId) && isResultOf(candidate, operation),
    );
    const state = task && (await findItemState(transaction, operation.itemId));
    if (task && state?.remote === null) statesByRemoteId.set(task.remoteId, state);
  }
  return statesByRemoteId;
}

/** Stores remote versions under any pending edits. Unchanged items are not rewritten. */
export async function storeRemoteItems(
  transaction: Transaction,
  source: SourceRow,
  remoteItems: RemoteItem[],
  createId: () => string,
): Promise<void> {
  // Google can repeat an item that changes during a listing; the later version counts.
  const remotesById = new Map(remoteItems.map((remote) => [remote.remoteId, remote]));
  const known = await listItemStatesByRemoteId(transaction, source.id, [...remotesById.keys()]);
  const statesByRemoteId = new Map(known.map((state) => [state.remoteId, state]));

  const unknown = [...remotesById.values()].filter(
    (remote) => !statesByRemoteId.has(remote.remoteId),
  );
  if (source.kind === 'tasklist' && unknown.length > 0) {
    const matches = await matchUnacknowledgedTasks(
      transaction,
      source,
      unknown as Schemas['RemoteTask'][],
    );
    matches.forEach((state, remoteId) => statesByRemoteId.set(remoteId, state));
  }

  const changedStates: ItemState[] = [];
  const relistedIds: string[] = [];
  for (const remote of remotesById.values()) {
    const state = statesByRemoteId.get(remote.remoteId);
    if (!state) {
      changedStates.push(createItemState(createId(), source, remote));
    } else if (state.isDeletedRemotely || JSON.stringify(state.remote) !== JSON.stringify(remote)) {
      changedStates.push(attachRemoteVersion(state, source, remote));
    } else if (state.listingNumber !== source.listingNumber) {
      relistedIds.push(state.id);
    }
  }
  await saveItemStates(transaction, changedStates);
  await setListingNumber(transaction, relistedIds, source.listingNumber);
}

/** An item with pending edits stays on screen until their results say what became of them. */
export async function removeRemotelyDeleted(
  transaction: Transaction,
  states: ItemState[],
): Promise<void> {
  const edited = states.filter((state) => state.pending !== null);
  const unedited = states.filter((state) => state.pending === null);
  await saveItemStates(
    transaction,
    edited.map((state) => ({ ...state, isDeletedRemotely: true })),
  );
  await deleteItems(
    transaction,
    unedited.map((state) => state.id),
  );
}
