import type { RemoteItem, Schemas } from '@/lib/api/types';

import type { FakeStore } from './store';

function toResultFields(
  item: RemoteItem | undefined,
): Pick<Schemas['OperationResult'], 'event' | 'task'> {
  if (!item) return {};
  return 'time' in item ? { event: item } : { task: item };
}

/** A null in a request clears a field, which a remote item then omits. */
function toRemoteFields(changes: Schemas['ItemFields']): object {
  return Object.fromEntries(
    Object.entries(changes).map(([field, value]) => [field, value ?? undefined]),
  );
}

/** Returns the remote id of the item that `operation` wrote. */
function writeItem(
  store: FakeStore,
  { id, type, sourceId, remoteId = '', changes }: Schemas['Operation'],
): string {
  const fields = toRemoteFields(changes);
  if (type === 'update') store.updateItem(remoteId, fields);
  else if (type === 'delete') store.deleteItem(remoteId);
  else if (changes.time) store.addEvent(sourceId, { ...fields, time: changes.time, remoteId });
  else return store.addTask(sourceId, { ...fields, createOperationId: id }).remoteId;
  return remoteId;
}

/** Applies each operation once. It compares no versions: `forcesConflict` decides. */
export function createOperationHandler(store: FakeStore) {
  const remoteIdsByOperationId = new Map<string, string>();

  return (operation: Schemas['Operation'], forcesConflict: boolean): Schemas['OperationResult'] => {
    const operationId = operation.id;
    let remoteId = remoteIdsByOperationId.get(operationId);
    if (remoteId === undefined) {
      const current = store.findItem(operation.remoteId ?? '');
      if (operation.type !== 'create' && (forcesConflict || !current)) {
        return { operationId, status: 'conflict', ...toResultFields(current) };
      }
      remoteId = writeItem(store, operation);
      remoteIdsByOperationId.set(operationId, remoteId);
    }
    return { operationId, status: 'ok', ...toResultFields(store.findItem(remoteId)) };
  };
}
