import type { Item } from '@/lib/model';

import type { ItemChanges } from './types';
import { getContentFields, serializeChanges } from './wireFormat';

/** Returns every field that an edit can set on `item`, with its current value. */
function getEditableFields(item: Item): ItemChanges {
  const fields = { ...getContentFields(item), groupId: item.groupId, priority: item.priority };
  return item.kind === 'event' && item.reply ? { ...fields, reply: item.reply } : fields;
}

function filterFields(
  changes: ItemChanges,
  isKept: (field: keyof ItemChanges) => boolean,
): ItemChanges {
  return Object.fromEntries(
    Object.entries(changes).filter(([field]) => isKept(field as keyof ItemChanges)),
  );
}

/** Drops the fields that `item` does not have, and those that already have the given value. */
export function selectEffectiveChanges(item: Item, changes: ItemChanges): ItemChanges {
  const current = serializeChanges(getEditableFields(item));
  const next = serializeChanges(changes);
  return filterFields(
    changes,
    (field) =>
      field in current &&
      next[field] !== undefined &&
      JSON.stringify(next[field]) !== JSON.stringify(current[field]),
  );
}

/** Returns the changes that take `item` back to its present state after `changes` are applied. */
export function invertChanges(item: Item, changes: ItemChanges): ItemChanges {
  return filterFields(getEditableFields(item), (field) => field in changes);
}

/** Returns the fields that create a copy of `base` with `changes` applied. */
export function getFieldsOfCopy(base: Item | null, changes: ItemChanges): ItemChanges {
  const fields = { ...(base && getEditableFields(base)), ...changes };
  return filterFields(fields, (field) => field !== 'reply');
}
